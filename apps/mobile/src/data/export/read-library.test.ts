import { randomUUID } from 'node:crypto';
import { buildSongChanges } from '@setlist/protocol';

import {
  buildSetlist,
  buildShareLink,
  buildSong,
  buildSongConflict,
  OTHER_USER_ID,
} from '../../../test/builders.ts';
import { createImportDevice } from '../../../test/import-device.ts';
import type { DocumentsByKind } from '../../../test/synced-device.ts';
import { songViews } from '../../database/local-tables.ts';
import { pushMutations } from '../../sync/push-mutations.ts';
import { writeDraft } from '../drafts/draft-queries.ts';
import { buildNewSongDraft } from '../drafts/editor-draft.ts';
import { DEFAULT_SONG_VIEW } from '../song-views/use-song-view.ts';

type Device = Awaited<ReturnType<typeof createImportDevice>>;

const song = buildSong();

async function importBackup(source: Device, target: Device) {
  await target.saveReview(await target.reviewFiles(await source.exportBackup()));
  return target.readLibrary();
}

test('the exported library holds no token of a share link', async () => {
  const shareLink = buildShareLink();
  const device = await createImportDevice({ setlist: [buildSetlist({ shareLink })] });

  const library = await device.readLibrary();

  expect(library.setlists).toHaveLength(1);
  expect(JSON.stringify(library)).not.toContain(shareLink.token);
});

describe('a backup imports as an extra song', () => {
  test('the other version of a conflict', async () => {
    const conflict = buildSongConflict(song, { body: 'Am F', originalKey: 'Am' });
    const source = await createImportDevice({ song: [song], songConflict: [conflict] });

    expect((await importBackup(source, await createImportDevice())).songs).toMatchObject([
      { title: 'Rain Road', body: song.body },
      { title: 'Rain Road (other)', body: 'Am F', originalKey: 'Am' },
    ]);
  });

  test('a rejected edit', async () => {
    const source = await createImportDevice({ song: [song] });
    source.server.getRejection = () => 'storageFull';
    const changes = buildSongChanges(song, { body: 'Am F' });
    await source.commitMutations({ name: 'updateSong', songId: song.id, changes });
    await pushMutations(source.context);

    expect((await importBackup(source, await createImportDevice())).songs).toMatchObject([
      { title: 'Rain Road', body: song.body },
      { title: 'Rain Road (rejected)', body: 'Am F' },
    ]);
  });

  test('a rejected note', async () => {
    const source = await createImportDevice({ song: [song] });
    source.server.getRejection = () => 'storageFull';
    const changes = { text: { value: 'Come in late', base: '' } };
    await source.commitMutations({ name: 'updateSongNote', songId: song.id, changes });
    await pushMutations(source.context);

    expect((await importBackup(source, await createImportDevice())).songs).toMatchObject([
      { title: 'Rain Road' },
      { title: 'Rain Road (rejected)', body: 'Come in late' },
    ]);
  });

  test('a draft, without its invalid fields', async () => {
    const source = await createImportDevice();
    const draft = buildNewSongDraft(randomUUID(), 'paste', { artistName: 'North', body: 'Am F', bpm: 9000 });
    await source.context.database.write((executor) => writeDraft(executor, draft, 0));

    expect((await importBackup(source, await createImportDevice())).songs).toMatchObject([
      { title: 'Untitled (draft)', artistName: 'North', body: 'Am F', bpm: null },
    ]);
  });
});

describe('a song view in a backup', () => {
  async function createDeviceWithView(documents: DocumentsByKind, transpose = 2) {
    const device = await createImportDevice(documents);
    const view = { ...DEFAULT_SONG_VIEW, songId: song.id, transpose, playerCapoFret: 0 };
    await device.context.database.write((executor) => executor.insert(songViews).values(view));
    return device;
  }

  test('follows its song into an empty account', async () => {
    const library = await importBackup(
      await createDeviceWithView({ song: [song] }),
      await createImportDevice(),
    );

    expect(library.songViews).toMatchObject([
      { songId: library.songs[0].id, transpose: 2, playerCapoFret: 0 },
    ]);
  });

  test.each([
    ['an own song', song],
    ['a bandmate’s song', { ...song, ownerId: OTHER_USER_ID }],
  ])('returns to %s on a new phone, with no copy', async (_description, viewedSong) => {
    const target = await createImportDevice({ song: [viewedSong] });

    const library = await importBackup(await createDeviceWithView({ song: [viewedSong] }), target);

    expect(library.songViews).toMatchObject([{ songId: song.id, transpose: 2 }]);
  });

  test('keeps its key when the library’s song is written in another', async () => {
    const target = await createImportDevice({ song: [{ ...song, originalKey: 'C', body: 'C G/B Am7 F' }] });

    const library = await importBackup(await createDeviceWithView({ song: [song] }), target);

    expect(library.songViews).toMatchObject([{ transpose: -3 }]);
  });

  test('keeps the key that was chosen before its song was rewritten', async () => {
    const documents = { song: [{ ...song, rewriteSemitones: 5 }] };

    const library = await importBackup(
      await createDeviceWithView(documents),
      await createImportDevice(documents),
    );

    expect(library.songViews).toMatchObject([{ transpose: -3 }]);
  });

  test('does not replace the view that the phone has', async () => {
    const target = await createDeviceWithView({ song: [song] }, 5);

    const library = await importBackup(await createDeviceWithView({ song: [song] }), target);

    expect(library.songViews).toMatchObject([{ transpose: 5 }]);
  });
});
