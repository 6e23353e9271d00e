import { randomUUID } from 'node:crypto';
import { LIMITS, type SetlistItem, type SongItem } from '@setlist/protocol';
import { DEMO_SONGS, readDemoSheet } from '../../apps/server/dev/demo/songs.ts';
import type { Account } from './account.ts';
import { seedBand, seedSetlist, seedSong } from './seed.ts';

async function seedSongItem(account: Account, title: string, fields = {}): Promise<SongItem> {
  const song = DEMO_SONGS.find((demoSong) => demoSong.fields.title === title)!;
  const songId = await seedSong(account, { ...song.fields, body: readDemoSheet(title) });
  return { id: randomUUID(), kind: 'song', songId, keyOverride: 0, note: null, ...fields };
}

/** Creates a band setlist with every kind of item. Returns the path of its session, at its second song. */
export async function seedShow(account: Account, members: Account[] = []) {
  const { bandId } = await seedBand(account, { members });
  const setlistId = await seedSetlist(account, { name: 'Harbor Festival', bandId });
  const removedSongId = await seedSong(account);
  const lastItem = await seedSongItem(account, 'Compass Rose', {
    note: 'Thank the crew before the last chorus',
  });
  const items: SetlistItem[] = [
    { id: randomUUID(), kind: 'heading', title: 'Set 1', durationSeconds: null },
    await seedSongItem(account, 'Samba do Último Ônibus'),
    await seedSongItem(account, 'Rain Road', { keyOverride: 2, note: 'Guitar alone until the first chorus' }),
    await seedSongItem(account, 'Slow River'),
    { id: randomUUID(), kind: 'heading', title: 'Break', durationSeconds: 900 },
    { id: randomUUID(), kind: 'heading', title: 'Set 2', durationSeconds: null },
    { id: randomUUID(), kind: 'song', songId: removedSongId, keyOverride: 0, note: null },
    lastItem,
  ];
  await seedSongItem(account, 'Café e Saudade');
  await account.sendMutations([
    { name: 'addSetlistItems', setlistId, afterItemId: null, items },
    { name: 'deleteSong', songId: removedSongId },
    {
      name: 'updateSongNote',
      songId: lastItem.songId,
      changes: { text: { base: '', value: 'Low harmony in the verses. Watch Sam for the ending.' } },
    },
  ]);
  return `/session?setlistId=${setlistId}&itemId=${items[2]!.id}`;
}

/** Creates a band setlist for tomorrow, with each text and the item count at their limits. Returns its id. */
export async function seedLongestShow(account: Account) {
  const repeatText = (text: string, length: number) => ''.padEnd(length, `${text} `).trim();
  const { bandId } = await seedBand(account, {
    name: repeatText('The Riverside Community Orchestra', LIMITS.bandNameLength),
  });
  const songId = await seedSong(account, {
    title: repeatText('The Long Way Home Across the Northern Valley', LIMITS.songTitleLength),
    originalKey: 'F#m',
    body: readDemoSheet('Rain Road'),
    bpm: LIMITS.maxBpm,
    durationSeconds: 305,
  });
  const setlistId = await seedSetlist(account, {
    bandId,
    name: repeatText('Twentieth anniversary concert at the old harbor warehouse', LIMITS.setlistNameLength),
    notes: repeatText('Load in by the north gate, and bring the long cables.', LIMITS.setlistNotesLength),
    date: new Date(Date.now() + 86_400_000).toISOString().slice(0, 10),
    songIds: Array.from({ length: LIMITS.itemsPerSetlist - 3 }, () => songId),
  });
  const title = repeatText('Words of welcome and thanks to the sponsors', LIMITS.headingTitleLength);
  const note = repeatText('Watch the drummer for the stop.', LIMITS.setlistItemNoteLength);
  const items: SetlistItem[] = [
    { id: randomUUID(), kind: 'song', songId, keyOverride: 2, note },
    { id: randomUUID(), kind: 'heading', title, durationSeconds: 90 * 60 },
    { id: randomUUID(), kind: 'heading', title, durationSeconds: null },
  ];
  await account.sendMutations([{ name: 'addSetlistItems', setlistId, afterItemId: null, items }]);
  return setlistId;
}
