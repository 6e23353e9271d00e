import { randomUUID } from 'node:crypto';
import type { SongItem } from '@setlist/protocol';
import { DEMO_SONGS, readDemoSheet } from '../../apps/server/dev/demo/songs.ts';
import type { Account } from './account.ts';
import { seedBand, seedSetlist, seedSong } from './seed.ts';

function seedDemoSong(account: Account, title: string) {
  const { fields } = DEMO_SONGS.find((song) => song.fields.title === title)!;
  return seedSong(account, { ...fields, body: readDemoSheet(title) });
}

/** Creates a band setlist in which Rain Road, which has a section order, precedes Slow River. */
export async function seedOrderedShow(
  account: Account,
  firstItemFields: Partial<SongItem> = {},
  members: Account[] = [],
) {
  const { bandId } = await seedBand(account, { members });
  const setlistId = await seedSetlist(account, { bandId });
  const songId = await seedDemoSong(account, 'Rain Road');
  const item = { kind: 'song', keyOverride: 0, note: null } as const;
  const items = [
    { ...item, id: randomUUID(), songId, ...firstItemFields },
    { ...item, id: randomUUID(), songId: await seedDemoSong(account, 'Slow River') },
  ];
  await account.sendMutations([{ name: 'addSetlistItems', setlistId, afterItemId: null, items }]);
  return { setlistId, songId, sessionPath: `/session?setlistId=${setlistId}` };
}
