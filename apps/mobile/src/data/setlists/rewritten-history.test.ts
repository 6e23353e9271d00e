import { randomUUID } from 'node:crypto';

import { buildSongChanges } from '@setlist/protocol';
import { buildBand, buildSetlist, buildSong, buildSongItem, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { readSong } from '../songs/song-queries.ts';
import { planCorrectedCopy } from '../suggestions/corrected-copy.ts';
import { listPlays, listSingerKeys } from './history-queries.ts';
import { copySetlistContent } from './setlist-copy.ts';
import { readSetlist } from './setlist-queries.ts';

const SHEET_IN_A = { body: 'A D E F#m', originalKey: 'A', writtenCapoFret: 0 };
const KEY_OF_G = { originalKey: 'A', keyOverride: -2 };

const band = buildBand();
const song = buildSong({ body: 'G C D Em', originalKey: 'G' });
const scope = { bandId: band.id, scheduleDate: '2001-01-01' };

/** Returns a device with a G song that was played with no chosen key, long before any edit of a test. */
async function createDeviceWithShow(itemFields = {}) {
  const show = buildSetlist({
    bandId: band.id,
    date: '2000-06-01',
    items: [buildSongItem(song, itemFields)],
  });
  const device = await createSyncedDevice({ band: [band], song: [song], setlist: [show] });
  return { ...device, show, database: device.context.database };
}

async function rewriteAfterShow(itemFields = {}) {
  const device = await createDeviceWithShow(itemFields);
  const changes = buildSongChanges(song, SHEET_IN_A);
  await device.commitMutations({ name: 'updateSong', songId: song.id, changes });
  return device;
}

describe('after a G song is rewritten in A', () => {
  test('its history says G', async () => {
    const { database } = await rewriteAfterShow();

    const plays = await database.read((executor) => listPlays(executor, [song.id], scope, 1));

    expect(plays).toMatchObject([KEY_OF_G]);
  });

  test("its singer's key is G", async () => {
    const { database } = await rewriteAfterShow({ singerId: USER_ID });
    const filter = { songId: song.id, bandId: band.id, singerIds: [USER_ID], ignoredItemId: '' };

    expect(await database.read((executor) => listSingerKeys(executor, filter))).toMatchObject([KEY_OF_G]);
  });

  test('the past setlist says G', async () => {
    const { database, show } = await rewriteAfterShow();

    const setlist = await database.read((executor) => readSetlist(executor, show.id));

    expect(setlist?.items).toMatchObject([{ keyOverride: -2 }]);
  });

  test('a repeat of the past setlist still has no chosen key', async () => {
    const { database, show } = await rewriteAfterShow();
    const setlist = await database.read((executor) => readSetlist(executor, show.id));

    const copy = copySetlistContent(setlist!, { bandId: band.id, includesSongs: true, createId: randomUUID });

    expect(copy.items).toMatchObject([{ keyOverride: 0 }]);
  });
});

test('the history of a corrected copy in A says G', async () => {
  const { database, context, commitMutations } = await createDeviceWithShow();
  const copy = { sheet: SHEET_IN_A, bandId: band.id, copyId: randomUUID() };
  const mutations = await database.read(async (executor) =>
    planCorrectedCopy(executor, context, { ...copy, song: (await readSong(executor, song.id))! }),
  );
  await commitMutations(...mutations);

  const plays = await database.read((executor) => listPlays(executor, [copy.copyId], scope, 1));

  expect(plays).toMatchObject([KEY_OF_G]);
});
