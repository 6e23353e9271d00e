import { randomUUID } from 'node:crypto';

import { pickSheet, type Sheet } from '@setlist/protocol';
import {
  buildBand,
  buildEntry,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
} from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { songViews } from '../../database/local-tables.ts';
import { repertoireVotes } from '../../database/view-tables.ts';
import { readSetlist } from '../setlists/setlist-queries.ts';
import { DEFAULT_SONG_VIEW } from '../song-views/use-song-view.ts';
import { readSongNote } from '../songs/song-note-queries.ts';
import { readSong } from '../songs/song-queries.ts';
import { planCorrectedCopy } from './corrected-copy.ts';

const band = buildBand();
const song = buildSong({ ownerId: OTHER_USER_ID, body: 'G C D Em', originalKey: 'G' });
const setlist = buildSetlist({ bandId: band.id, items: [buildSongItem(song, { keyOverride: 4 })] });

describe('before it is sent, a corrected copy', () => {
  async function createCopy(changes: Partial<Sheet>) {
    const repertoireEntry = [{ ...buildEntry(band, song), score: 3 }];
    const device = await createSyncedDevice({
      band: [band],
      song: [song],
      setlist: [setlist],
      repertoireEntry,
    });
    const { database } = device.context;
    await database.write((executor) =>
      executor.insert(songViews).values({ ...DEFAULT_SONG_VIEW, songId: song.id, fontSize: 30 }),
    );
    const copyId = randomUUID();
    const mutations = await database.read(async (executor) => {
      const copy = { song: (await readSong(executor, song.id))!, sheet: { ...pickSheet(song), ...changes } };
      return planCorrectedCopy(executor, device.context, { ...copy, bandId: band.id, copyId });
    });
    await device.commitMutations(...mutations);
    return { ...device, database, copyId };
  }

  test('is the only entry, with the votes', async () => {
    const { readRows, copyId } = await createCopy({ body: 'G C D7 Em' });

    expect(await readRows(repertoireVotes)).toMatchObject([{ entryId: `${band.id}:${copyId}`, score: 3 }]);
  });

  test("keeps a setlist's key of B when it rewrites the G song in A", async () => {
    const { database, copyId } = await createCopy({ body: 'A D E F#m', originalKey: 'A' });

    const detail = await database.read((executor) => readSetlist(executor, setlist.id));

    expect(detail?.items).toMatchObject([{ songId: copyId, keyOverride: 2 }]);
  });

  test("has the player's song view", async () => {
    const { readRows, copyId } = await createCopy({ body: 'G C D7 Em' });

    expect(await readRows(songViews)).toContainEqual(
      expect.objectContaining({ songId: copyId, fontSize: 30 }),
    );
  });
});

describe('the private note of a copy of a copy', () => {
  const [firstCopyId, secondCopyId] = [randomUUID(), randomUUID()];
  const songReplacements = [
    { songId: song.id, replacementId: firstCopyId, replacedAt: 1 },
    { songId: firstCopyId, replacementId: secondCopyId, replacedAt: 2 },
  ];

  test.each([
    ['is that of the first song', [], 'Breathe'],
    ['is that of the first copy, if it has one', [{ songId: firstCopyId, text: 'Slower' }], 'Slower'],
    ['stays empty after it is cleared', [{ songId: secondCopyId, text: '' }], ''],
  ])('%s', async (_title, otherNotes, expected) => {
    const { context } = await createSyncedDevice({
      band: [{ ...band, songReplacements }],
      songNote: [{ songId: song.id, text: 'Breathe' }, ...otherNotes],
    });

    expect(await context.database.read((executor) => readSongNote(executor, secondCopyId))).toBe(expected);
  });
});
