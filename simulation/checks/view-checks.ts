import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { ContentByKind, DocumentKind, SyncDocument } from '@setlist/protocol';
import { getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as views from '../../apps/mobile/src/database/view-tables.ts';
import { labelMembers } from '../../apps/mobile/src/sync/views/member-labels.ts';
import type { Device } from '../device/device.ts';

function isNotDeleted({ deletedAt }: { deletedAt: number | null }) {
  return deletedAt === null;
}

/** Returns the rows that each view table must hold, computed without the app's view writers. */
function computeExpectedViews(documents: SyncDocument[]): [SQLiteTable, object[]][] {
  const listContents = <Kind extends DocumentKind>(kind: Kind) =>
    documents
      .filter((document) => document.kind === kind)
      .map(({ content, updatedAt }) => ({ ...(content as ContentByKind[Kind]), updatedAt }));

  const artists = listContents('artist').filter(isNotDeleted);
  const setlists = listContents('setlist').filter(isNotDeleted);
  const songs = listContents('song').map((song) => {
    const artist = artists.find(({ id, ownerId }) => id === song.artistId && ownerId === song.ownerId);
    return { ...song, artistName: artist?.name ?? null };
  });
  const tags = songs
    .filter(isNotDeleted)
    .flatMap((song) => song.tags.map((tag) => ({ songId: song.id, tag })));
  const items = setlists.flatMap((setlist) =>
    setlist.items.map((item, position) => {
      return { setlistId: setlist.id, position, item, songId: item.kind === 'song' ? item.songId : null };
    }),
  );
  return [
    [views.profiles, listContents('profile')],
    [views.artists, artists],
    [views.songs, songs],
    [views.songTags, tags],
    [views.songNotes, listContents('songNote')],
    [views.songConflicts, listContents('songConflict').filter(isNotDeleted)],
    [views.songSuggestions, listContents('songSuggestion').filter(isNotDeleted)],
    [views.bands, listContents('band').map((band) => ({ ...band, members: labelMembers(band.members) }))],
    [views.repertoireEntries, listContents('repertoireEntry')],
    [views.setlists, setlists],
    [views.setlistItems, items],
  ];
}

/** Compares the fields that both have: a view omits some fields of a document and adds derived columns. */
function isMatchingRow(row: Record<string, unknown>, expectedRow: object) {
  return Object.entries(expectedRow).every(
    ([name, value]) => !(name in row) || isDeepStrictEqual(row[name], value),
  );
}

/** Checks that the tables that screens read hold exactly `documents`. */
export async function checkViews(device: Device, documents: SyncDocument[]) {
  for (const [table, expected] of computeExpectedViews(documents)) {
    const actual = await device.readRows(table);
    const hasAllRows = expected.every((expectedRow) => actual.some((row) => isMatchingRow(row, expectedRow)));
    if (!hasAllRows || actual.length !== expected.length) {
      const message = `the view ${getTableName(table)} of ${device.name} differs from the oracle`;
      throw new assert.AssertionError({ message, actual, expected });
    }
  }
  // With rank 1, FTS5 compares the search index with the `songs` table and throws if they differ.
  await device.readDatabase((executor) =>
    executor.run(sql`insert into song_search (song_search, rank) values ('integrity-check', 1)`),
  );
}
