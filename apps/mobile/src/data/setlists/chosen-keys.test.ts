import { buildSongChanges } from '@setlist/protocol';
import { buildSetlist, buildSong, buildSongItem, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { songViews } from '../../database/local-tables.ts';
import { listSetlistItems } from '../export/export-queries.ts';
import type { SessionSource } from '../session/session-source.ts';
import { buildSourceQuery } from '../session/source-queries.ts';
import { DEFAULT_SONG_VIEW } from '../song-views/use-song-view.ts';
import { readSetlist } from './setlist-queries.ts';

const song = buildSong({ body: 'G C D Em', originalKey: 'G' });
const setlist = buildSetlist({
  items: [buildSongItem(song, { keyOverride: 2 }), buildSongItem(song, { keyOverride: -2 })],
});

/** The setlist has the G song in A and in F, and the player reads it in A. The edit is not sent yet. */
async function editSong(edited: { body?: string; originalKey: string }) {
  const { context, commitMutations } = await createSyncedDevice({ song: [song], setlist: [setlist] });
  const { database } = context;
  await database.write((executor) =>
    executor.insert(songViews).values({ ...DEFAULT_SONG_VIEW, songId: song.id, transpose: 2 }),
  );
  await commitMutations({ name: 'updateSong', songId: song.id, changes: buildSongChanges(song, edited) });
  const readQueue = async (source: SessionSource) =>
    (await database.read((executor) => buildSourceQuery(source, '').read(executor, USER_ID)))?.items;
  return { database, readQueue };
}

describe('after a rewrite in A', () => {
  const rewrite = { body: 'A D E F#m', originalKey: 'A' };

  test('the setlist keeps its keys', async () => {
    const { database } = await editSong(rewrite);

    const detail = await database.read((executor) => readSetlist(executor, setlist.id));

    expect(detail?.items).toMatchObject([{ keyOverride: 0 }, { keyOverride: -4 }]);
  });

  test('an export keeps the keys of the setlist', async () => {
    const { database } = await editSong(rewrite);

    const items = await database.read((executor) => listSetlistItems(executor, setlist.id));

    expect(items).toEqual([
      { ...setlist.items[0], keyOverride: 0 },
      { ...setlist.items[1], keyOverride: -4 },
    ]);
  });

  test('a session keeps the keys of the setlist', async () => {
    const { readQueue } = await editSong(rewrite);

    expect(await readQueue({ kind: 'setlist', id: setlist.id })).toMatchObject([
      { semitones: 0 },
      { semitones: -4 },
    ]);
  });

  test("a session of the song alone keeps the player's key", async () => {
    const { readQueue } = await editSong(rewrite);

    expect(await readQueue({ kind: 'song', id: song.id })).toMatchObject([
      { originalKey: 'A', semitones: 0 },
    ]);
  });
});

test('after only the name of the key is corrected, the setlist keeps its chords', async () => {
  const { database } = await editSong({ originalKey: 'D' });

  const detail = await database.read((executor) => readSetlist(executor, setlist.id));

  expect(detail?.items).toMatchObject([{ keyOverride: 2 }, { keyOverride: -2 }]);
});
