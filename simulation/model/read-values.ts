import { listSharedSongs } from '../checks/access-oracle.ts';
import type { ServerRows } from '../server/server-rows.ts';
import type { Values } from './intent.ts';
import * as keys from './keys.ts';
import { formatKeyAndCapo, getShownPitchClass } from './sheets.ts';

/** The value of a key that no screen can show, which therefore satisfies every write. */
export const HIDDEN = Symbol('hidden');

function setEntity(values: Values, key: string, fields: object = {}) {
  values.set(key, keys.PRESENT);
  for (const [fieldKey, value] of keys.flattenFields(key, fields)) values.set(fieldKey, value);
}

function readSongs(values: Values, rows: ServerRows) {
  for (const song of rows.songs.filter(({ isErased }) => !isErased)) {
    const key = keys.getSongKey(song.id);
    setEntity(values, key, { ...song, keyAndCapo: formatKeyAndCapo(song) });
    // A deleted song keeps its fields, since it can be restored.
    if (song.deletedAt !== null) values.set(key, keys.ABSENT);
    const conflicts = rows.songConflicts.filter(({ songId }) => songId === song.id);
    values.set(`${key}/offeredKeys`, conflicts.map(formatKeyAndCapo));
  }
}

function readSetlists(values: Values, rows: ServerRows) {
  for (const { items, ...setlist } of rows.setlists.filter(({ deletedAt }) => deletedAt === null)) {
    const key = keys.getSetlistKey(setlist.id);
    setEntity(values, key, setlist);
    values.set(
      `${key}/order`,
      items.map(({ id }) => id),
    );
    for (const performer of setlist.lineup)
      setEntity(values, keys.getPerformerKey(setlist.id, performer.id), performer);
    for (const item of items) {
      const itemKey = keys.getItemKey(setlist.id, item.id);
      setEntity(values, itemKey, item);
      if (item.kind !== 'song') continue;
      const song = rows.songs.find(({ id, isErased }) => id === item.songId && !isErased);
      values.set(`${itemKey}/pitchClass`, song ? getShownPitchClass(item, song) : HIDDEN);
    }
  }
}

function readBands(values: Values, rows: ServerRows) {
  for (const band of rows.bands) {
    setEntity(values, keys.getBandKey(band.id), band);
    for (const [userId, { role }] of Object.entries(band.roleChanges))
      if (role === 'admin') values.set(keys.getAdminKey(band.id, userId), keys.PRESENT);
    for (const song of listSharedSongs(rows, band.id)) setEntity(values, keys.getShareKey(band.id, song.id));
  }
  for (const row of rows.memberships) setEntity(values, keys.getMemberKey(row.bandId, row.userId), row);
  for (const row of rows.memberships.filter(({ allowsShareLinks }) => allowsShareLinks))
    values.set(keys.getConsentKey(row.bandId, row.userId), keys.PRESENT);
  for (const row of rows.repertoireEntries) setEntity(values, keys.getEntryKey(row.bandId, row.songId), row);
  for (const row of rows.songSuggestions.filter(({ deletedAt }) => deletedAt === null))
    setEntity(values, keys.getSuggestionKey(row.bandId, row.id), row);
  for (const vote of rows.votes)
    values.set(keys.getVoteKey(vote.bandId, vote.songId, vote.userId), vote.value);
}

/** Returns the value of each key in `rows`. Every column is a field, so a new one needs no change here. */
export function readValues(rows: ServerRows) {
  const values: Values = new Map();
  for (const user of rows.users) setEntity(values, keys.getUserKey(user.id), user);
  for (const artist of rows.artists.filter(({ deletedAt }) => deletedAt === null)) {
    setEntity(values, keys.getArtistKey(artist.id), artist);
  }
  for (const note of rows.songNotes) {
    for (const [key, value] of keys.flattenFields(keys.getNoteKey(note.ownerId, note.songId), note))
      values.set(key, value);
  }
  readSongs(values, rows);
  readSetlists(values, rows);
  readBands(values, rows);
  return values;
}

/**
 * A corrected copy moves values from the keys of one song to those of another, in an order that depends on arrival.
 * This leaves both songs' entries, votes and item songs in that band to the oracle and to the fixed scenarios.
 */
export function hideReplacedValues(
  values: Values,
  rows: ServerRows,
  replacements: { bandId: string; songIds: string[] }[],
) {
  for (const { bandId, songIds } of replacements) {
    const songKeys = songIds.flatMap((songId) => [
      keys.getShareKey(bandId, songId),
      keys.getEntryKey(bandId, songId),
    ]);
    const voteKeys = songIds.flatMap((songId) =>
      rows.users.map(({ id }) => keys.getVoteKey(bandId, songId, id)),
    );
    const itemKeys = rows.setlists
      .filter((setlist) => setlist.bandId === bandId)
      .flatMap(({ id, items }) =>
        items
          .filter((item) => item.kind === 'song' && songIds.includes(item.songId))
          .flatMap((item) =>
            ['songId', 'pitchClass'].map((name) => `${keys.getItemKey(id, item.id)}/${name}`),
          ),
      );
    for (const key of [...songKeys, ...voteKeys, ...itemKeys]) values.set(key, HIDDEN);
  }
  return values;
}
