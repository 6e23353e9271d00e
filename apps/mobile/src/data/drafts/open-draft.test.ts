import { buildSong, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice, type DocumentsByKind } from '../../../test/synced-device.ts';
import { writeDraft } from './draft-queries.ts';
import { buildNewSongDraft, type EditorDraft } from './editor-draft.ts';
import { openDraft, type EditorParams } from './open-draft.ts';

/** `drafts` are stored in order, so the last one is the latest. */
async function openEditor(params: EditorParams, drafts: EditorDraft[], documents: DocumentsByKind = {}) {
  const { database } = (await createSyncedDevice(documents)).context;
  for (const [index, draft] of drafts.entries())
    await database.write((executor) => writeDraft(executor, draft, index));
  return database.read((executor) => openDraft(executor, USER_ID, params, 'new-song-id'));
}

const typedDraft = buildNewSongDraft('typed', 'manual', { title: 'Rain Road' });
const importedDraft = buildNewSongDraft('imported', 'paste', { body: 'Am F C G' });

test('a new song starts empty, whatever drafts are stored', async () => {
  expect(await openEditor({}, [importedDraft, typedDraft])).toEqual({
    draft: buildNewSongDraft('new-song-id'),
    origin: 'created',
  });
});

test('a new song by an artist has nothing to discard yet', async () => {
  expect(await openEditor({ artistName: 'The Lanterns' }, [])).toMatchObject({
    draft: { values: { artistName: 'The Lanterns' } },
    origin: 'created',
  });
});

test('an import keeps the draft that was there before it', async () => {
  expect(await openEditor({ draftId: 'typed' }, [typedDraft, importedDraft])).toEqual({
    draft: typedDraft,
    origin: 'requested',
  });
});

test('an existing song ignores the draft of a new song', async () => {
  const song = buildSong({ title: 'Slow River' });

  const openedDraft = await openEditor({ songId: song.id }, [typedDraft], { song: [song] });

  expect(openedDraft).toMatchObject({ origin: 'created', draft: { values: { title: 'Slow River' } } });
});

test.each([
  ['another user’s song that no band holds', buildSong({ ownerId: OTHER_USER_ID })],
  ['a deleted song', buildSong({ deletedAt: Date.now() })],
])('%s cannot be opened', async (_description, song) => {
  expect(await openEditor({ songId: song.id }, [], { song: [song] })).toBeNull();
});

test('a key that an import only suggests is not set', () => {
  const draft = buildNewSongDraft('imported', 'paste', { originalKey: 'G', isKeySuggested: true });

  expect(draft.values.originalKey).toBeNull();
});
