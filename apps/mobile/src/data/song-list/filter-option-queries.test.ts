import { buildSong, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { buildUsedKeysQuery, buildUsedTagsQuery } from './filter-option-queries.ts';

test('counts spellings of one tag together', async () => {
  const { context } = await createSyncedDevice({
    song: [buildSong({ tags: ['Rock', 'Forró'] }), buildSong({ tags: ['forro'] })],
  });

  expect(await context.database.read((executor) => buildUsedTagsQuery({}).read(executor, USER_ID))).toEqual([
    { value: 'Forró', songCount: 2 },
    { value: 'Rock', songCount: 1 },
  ]);
});

test('counts only library songs that have a key', async () => {
  const { context } = await createSyncedDevice({
    song: [
      buildSong({ originalKey: 'G' }),
      buildSong({ originalKey: null }),
      buildSong({ originalKey: 'A', deletedAt: Date.now() }),
      buildSong({ originalKey: 'B', ownerId: OTHER_USER_ID }),
    ],
  });

  expect(await context.database.read((executor) => buildUsedKeysQuery({}).read(executor, USER_ID))).toEqual([
    { value: 'G', songCount: 1 },
  ]);
});

test('counts enharmonic keys together', async () => {
  const { context } = await createSyncedDevice({
    song: [buildSong({ originalKey: 'Gb' }), buildSong({ originalKey: 'F#' })],
  });

  expect(await context.database.read((executor) => buildUsedKeysQuery({}).read(executor, USER_ID))).toEqual([
    { value: 'F#/Gb', songCount: 2 },
  ]);
});
