import { randomUUID } from 'node:crypto';
import { LIMITS } from '@setlist/protocol';
import {
  buildBand,
  buildEntry,
  buildProfile,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/builders.ts';
import { createSyncedDevice, type DocumentsByKind } from '../../../test/synced-device.ts';
import { listSongShares, planAddition } from './sharing-queries.ts';

const band = buildBand();
const ownSong = buildSong();
const bandmateSong = buildSong({ ownerId: OTHER_USER_ID });

async function createDatabase(documents: DocumentsByKind) {
  const { context } = await createSyncedDevice({ band: [band], song: [ownSong, bandmateSong], ...documents });
  return context.database;
}

describe('planAddition', () => {
  async function getPlan(songIds: string[], documents: DocumentsByKind = {}) {
    const database = await createDatabase(documents);
    return database.read((executor) => planAddition(executor, USER_ID, band.id, songIds));
  }

  test('skips the songs that the repertoire has', async () => {
    const plan = await getPlan([bandmateSong.id, ownSong.id], {
      repertoireEntry: [buildEntry(band, bandmateSong)],
    });

    expect(plan).toEqual({ songIds: [ownSong.id], refusal: null });
  });

  test('refuses a duplicate', async () => {
    const plan = await getPlan([ownSong.id], { repertoireEntry: [buildEntry(band, ownSong)] });

    expect(plan).toEqual({ songIds: [], refusal: 'alreadyAdded' });
  });

  test("refuses another user's song that the band cannot read", async () => {
    expect(await getPlan([bandmateSong.id])).toEqual({ songIds: [], refusal: 'notShareable' });
  });

  test("accepts another user's song from a setlist of the band", async () => {
    const setlist = buildSetlist({ bandId: band.id, items: [buildSongItem(bandmateSong)] });

    expect(await getPlan([bandmateSong.id], { setlist: [setlist] })).toEqual({
      songIds: [bandmateSong.id],
      refusal: null,
    });
  });

  test('refuses more songs than a repertoire holds', async () => {
    const songIds = Array.from({ length: LIMITS.entriesPerRepertoire + 1 }, () => randomUUID());

    expect(await getPlan(songIds)).toEqual({ songIds: [], refusal: 'full' });
  });
});

describe('listSongShares', () => {
  async function getShares(documents: DocumentsByKind) {
    const database = await createDatabase(documents);
    return database.read((executor) => listSongShares(executor, ownSong.id));
  }

  test('ignores a personal setlist', async () => {
    expect(await getShares({ setlist: [buildSetlist({ items: [buildSongItem(ownSong)] })] })).toEqual([]);
  });

  test('lists a band setlist once although it repeats the song', async () => {
    const setlist = buildSetlist({
      bandId: band.id,
      items: [buildSongItem(ownSong), buildSongItem(ownSong)],
    });

    expect(await getShares({ setlist: [setlist] })).toMatchObject([
      { bandName: 'North', isInRepertoire: false, setlistIds: [setlist.id] },
    ]);
  });

  describe('while leaving a band waits in the outbox', () => {
    async function leaveBand() {
      const device = await createSyncedDevice({
        band: [band],
        song: [ownSong],
        repertoireEntry: [buildEntry(band, ownSong)],
      });
      await device.commitMutations({ name: 'leaveBand', bandId: band.id });
      const readShares = () =>
        device.context.database.read((executor) => listSongShares(executor, ownSong.id));
      return { ...device, readShares };
    }

    test('lists that band', async () => {
      const { readShares } = await leaveBand();

      expect(await readShares()).toMatchObject([{ bandName: 'North', isFormerBand: true }]);
    });

    test('omits that band once the song is unshared', async () => {
      const { commitMutations, readShares } = await leaveBand();

      await commitMutations({ name: 'unshareSong', bandId: band.id, songId: ownSong.id, setlistIds: [] });

      expect(await readShares()).toEqual([]);
    });
  });

  test('lists a band that the user left', async () => {
    const formerBandShares = [
      { bandId: randomUUID(), bandName: 'South', songIds: [ownSong.id] },
      { bandId: randomUUID(), bandName: 'West', songIds: [randomUUID()] },
    ];

    expect(await getShares({ profile: [buildProfile({ formerBandShares })] })).toMatchObject([
      { bandName: 'South', isFormerBand: true },
    ]);
  });
});
