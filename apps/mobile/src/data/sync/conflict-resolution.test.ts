import { randomUUID } from 'node:crypto';
import { LIMITS, type Song } from '@setlist/protocol';

import { buildSong, buildSongConflict } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { songs } from '../../database/view-tables.ts';
import { listConflicts, readConflict } from './conflict-queries.ts';
import { buildResolutionMutations, buildUndoMutations, type Resolution } from './conflict-resolution.ts';

const CURRENT_SHEET = { body: 'G D', originalKey: 'G', writtenCapoFret: 0 };
const OTHER_SHEET = { body: 'Am F', originalKey: 'Bm', writtenCapoFret: 2 };

async function createDeviceWithConflict(overrides: Partial<Song> = {}) {
  const song = buildSong({ ...CURRENT_SHEET, ...overrides });
  const conflict = buildSongConflict(song, OTHER_SHEET);
  const device = await createSyncedDevice({ song: [song], songConflict: [conflict] });
  const { database } = device.context;
  return {
    ...device,
    song,
    readConflicts: () => database.read(listConflicts),
    async resolveConflict(resolution: Resolution) {
      const storedConflict = await database.read((executor) => readConflict(executor, conflict.id));
      const copy = { songId: randomUUID(), titleSuffix: ' (other)' };
      await device.commitMutations(...buildResolutionMutations(storedConflict!, resolution, copy));
      return () => device.commitMutations(...buildUndoMutations(storedConflict!, resolution, copy));
    },
  };
}

test.each([
  ['current', [CURRENT_SHEET, { ...OTHER_SHEET, deletedAt: expect.any(Number) }]],
  ['other', [OTHER_SHEET, { ...CURRENT_SHEET, deletedAt: expect.any(Number) }]],
  ['both', [CURRENT_SHEET, { ...OTHER_SHEET, title: 'Rain Road (other)', deletedAt: null }]],
] as const)('keeping %s leaves the expected sheets', async (resolution, expectedSongs) => {
  const device = await createDeviceWithConflict();

  await device.resolveConflict(resolution);

  expect(await device.readRows(songs)).toMatchObject(expectedSongs);
});

test.each(['current', 'other', 'both'] as const)('keeping %s closes the conflict', async (resolution) => {
  const device = await createDeviceWithConflict();

  await device.resolveConflict(resolution);

  expect(await device.readConflicts()).toEqual([]);
});

test.each(['current', 'other'] as const)(
  'undoing keep %s leaves both sheets in the library',
  async (resolution) => {
    const device = await createDeviceWithConflict();
    const undoResolution = await device.resolveConflict(resolution);

    await undoResolution();

    expect(await device.readRows(songs)).toMatchObject([CURRENT_SHEET, { ...OTHER_SHEET, deletedAt: null }]);
  },
);

test('both versions of a song with the longest title can be kept', async () => {
  const device = await createDeviceWithConflict({ title: 'a'.repeat(LIMITS.songTitleLength) });

  await device.resolveConflict('both');

  expect(await device.readRows(songs)).toHaveLength(2);
});

test('the conflict of a deleted song is offered only after a restore', async () => {
  const device = await createDeviceWithConflict({ deletedAt: Date.now() });
  expect(await device.readConflicts()).toEqual([]);

  await device.commitMutations({ name: 'restoreSong', songId: device.song.id });

  expect(await device.readConflicts()).toHaveLength(1);
});
