import { eraseSong, type Song } from '@setlist/protocol';

import { buildSong, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { listDeletedSongs } from './deleted-song-queries.ts';

const NOW = Date.UTC(2027, 0, 10);
const DAY_MS = 86_400_000;

async function readDeletedSongs(song: Song[]) {
  const { context } = await createSyncedDevice({ song });
  return context.database.read((executor) => listDeletedSongs(executor, USER_ID, NOW));
}

test('only own deleted songs that still have their content are listed', async () => {
  const deletedSongs = await readDeletedSongs([
    buildSong({ title: 'Deleted', deletedAt: NOW }),
    buildSong({ title: 'Not deleted' }),
    buildSong({ title: 'Shared', ownerId: OTHER_USER_ID, deletedAt: NOW }),
    eraseSong(buildSong({ deletedAt: NOW })),
  ]);

  expect(deletedSongs).toMatchObject([{ title: 'Deleted' }]);
});

test.each([
  [0, 30],
  [10.5, 20],
  [29.5, 1],
  [365, 1],
  [-365, 30],
])(
  'a song deleted %d days ago by the phone’s clock has %d left',
  async (elapsedDayCount, remainingDayCount) => {
    const deletedSongs = await readDeletedSongs([buildSong({ deletedAt: NOW - elapsedDayCount * DAY_MS })]);

    expect(deletedSongs).toMatchObject([{ remainingDayCount }]);
  },
);
