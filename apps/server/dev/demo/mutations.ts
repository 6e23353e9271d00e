import { EMPTY_SONG_FIELDS, type MutationInput, type SetlistItem } from '@setlist/protocol';
import { NIL as NIL_UUID, v5 as createNameBasedUuid } from 'uuid';

import type { DemoItem, DemoPerformer, DemoSetlist } from './setlists.ts';
import { readDemoSheet, type DemoSong } from './songs.ts';
import type { DemoUserName } from './users.ts';

export type DemoUserIds = Record<DemoUserName, string>;

/** Ids are derived from names, so that repeating an interrupted seed creates nothing twice. */
export function deriveDemoId(
  kind: 'artist' | 'song' | 'band' | 'setlist' | 'item' | 'guest' | 'suggestion',
  name: string,
): string {
  return createNameBasedUuid(`${kind}:${name}`, NIL_UUID);
}

export function buildSongMutations({ owner, artistName, fields }: DemoSong): MutationInput[] {
  const artistId = deriveDemoId('artist', `${owner}:${artistName}`);
  return [
    { name: 'createArtist', artistId, fields: { name: artistName } },
    {
      name: 'createSong',
      songId: deriveDemoId('song', fields.title),
      source: 'manual',
      fields: { ...EMPTY_SONG_FIELDS, ...fields, artistId, body: readDemoSheet(fields.title) },
    },
  ];
}

function buildItem(id: string, item: DemoItem, userIds: DemoUserIds): SetlistItem {
  if (typeof item === 'string') return buildItem(id, { title: item }, userIds);
  if ('heading' in item)
    return { id, kind: 'heading', title: item.heading, durationSeconds: item.durationSeconds ?? null };
  const { title, keyOverride = 0, note = null, singer, hasSegue, sectionOrder } = item;
  return {
    id,
    kind: 'song',
    songId: deriveDemoId('song', title),
    keyOverride,
    note,
    singerId: singer && userIds[singer],
    hasSegue,
    sectionOrder,
  };
}

/** Returns the local calendar date that is `dayCount` days after `now`, as YYYY-MM-DD. */
function formatRelativeDate(now: number, dayCount: number): string {
  const today = new Date(now);
  return new Date(Date.UTC(today.getFullYear(), today.getMonth(), today.getDate() + dayCount))
    .toISOString()
    .slice(0, 10);
}

export function getPerformerId(performer: DemoPerformer, userIds: DemoUserIds): string {
  return 'member' in performer ? userIds[performer.member] : deriveDemoId('guest', performer.guestName);
}

export function buildSetlistMutations(
  setlist: DemoSetlist,
  userIds: DemoUserIds,
  now: number,
): MutationInput[] {
  const {
    name,
    kind,
    bandName,
    daysFromToday,
    startTime = null,
    venue = null,
    lineup = [],
    notes = null,
  } = setlist;
  const setlistId = deriveDemoId('setlist', name);
  const bandId = bandName ? deriveDemoId('band', bandName) : null;
  const date = daysFromToday === undefined ? null : formatRelativeDate(now, daysFromToday);
  const items = setlist.items.map((item, index) =>
    buildItem(deriveDemoId('item', `${name}:${index}`), item, userIds),
  );
  const edits = lineup.map((performer) => ({
    id: getPerformerId(performer, userIds),
    isListed: true,
    guestName: 'guestName' in performer ? performer.guestName : undefined,
    part: performer.part,
  }));
  return [
    {
      name: 'createSetlist',
      setlistId,
      bandId,
      fields: { name, kind, date, startTime, venue, notes },
    },
    { name: 'addSetlistItems', setlistId, afterItemId: null, items },
    { name: 'updateLineup', setlistId, edits },
  ];
}
