import { hashSheet, type Song } from '@setlist/protocol';

import { buildArtist, buildSong, USER_ID } from '../../../test/builders.ts';
import { createNodeSqlite } from '../../../test/node-sqlite.ts';
import { writeReleasedDatabase } from '../../../test/released-database.ts';
import { createSyncedDevice, type DocumentsByKind } from '../../../test/synced-device.ts';
import { openSyncedDatabase } from '../../sync/upgrade-stored-data.ts';
import { writeDraft } from './draft-queries.ts';
import { buildNewSongDraft, type EditorDraft } from './editor-draft.ts';
import { restoreDraft } from './restore-draft.ts';
import { buildFormValues, type SongFormValues } from './song-form.ts';

const song = buildSong({ originalKey: null, body: '[G]One\n\n[D]Two\n\n[C]Three', tags: ['Folk'] });
const artist = buildArtist({ name: 'Lanterns' });

function buildDraft(values: Partial<SongFormValues>, base = { ...song, artistName: null }): EditorDraft {
  return {
    songId: song.id,
    base,
    source: 'manual',
    note: '',
    values: { ...buildFormValues(base), ...values },
  };
}

async function storeAndRestore(draft: EditorDraft, documents: DocumentsByKind) {
  const { database } = (await createSyncedDevice(documents)).context;
  await database.write((executor) => writeDraft(executor, draft, 0));
  return (await database.read((executor) => restoreDraft(executor, USER_ID, draft.songId)))!;
}

function restoreAfterChange(values: Partial<SongFormValues>, changes: Partial<Song>) {
  return storeAndRestore(buildDraft(values), { song: [{ ...song, ...changes }], artist: [artist] });
}

test('typed text gets the key that was set meanwhile, and the current song as its base', async () => {
  const draft = await restoreAfterChange({ body: 'Am F' }, { originalKey: 'G' });

  expect(draft.values).toMatchObject({ body: 'Am F', originalKey: 'G' });
  expect(hashSheet(draft.base!)).toBe(hashSheet({ ...song, originalKey: 'G' }));
});

test('edits of different lines are merged', async () => {
  const draft = await restoreAfterChange(
    { body: song.body.replace('One', 'First') },
    { body: song.body.replace('Three', 'Third') },
  );

  expect(draft.values.body).toBe('[G]First\n\n[D]Two\n\n[C]Third');
});

test('edits of one line keep the typed text and its old base', async () => {
  const body = song.body.replace('One', 'First');

  const draft = await restoreAfterChange({ body }, { body: song.body.replace('One', 'Only') });

  expect(draft.values.body).toBe(body);
  expect(hashSheet(draft.base!)).toBe(hashSheet(song));
});

test('only the fields that were not edited follow the song', async () => {
  const draft = await restoreAfterChange({ title: 'Rain' }, { title: 'Road', bpm: 120 });

  expect(draft.values).toMatchObject({ title: 'Rain', bpm: '120' });
});

test('tags that each side added are kept', async () => {
  const draft = await restoreAfterChange({ tags: ['Folk', 'Slow'] }, { tags: ['Folk', 'Encore'] });

  expect(draft.values.tags).toEqual(['Folk', 'Encore', 'Slow']);
});

test('a typed artist is not replaced by the one that the song got meanwhile', async () => {
  const draft = await restoreAfterChange({ artistName: 'Trio Maré' }, { artistId: artist.id });

  expect(draft.values).toMatchObject({ artistId: null, artistName: 'Trio Maré' });
});

test('the picked artist of a new song shows its current name', async () => {
  const draft = buildNewSongDraft(song.id);
  const values = { ...draft.values, artistId: artist.id, artistName: 'The Lanterns' };

  expect((await storeAndRestore({ ...draft, values }, { artist: [artist] })).values.artistName).toBe(
    'Lanterns',
  );
});

test('a released draft, whose values have no artistId, follows a rename although its song is deleted', async () => {
  const draft = buildDraft(
    { artistId: undefined },
    { ...song, artistId: artist.id, artistName: 'The Lanterns' },
  );

  expect((await storeAndRestore(draft, { artist: [artist] })).values.artistName).toBe('Lanterns');
});

test('a field that the stored draft lacks takes the value of the song', async () => {
  const draft = buildDraft({ body: 'Am F', tags: undefined }, { ...song, artistName: null, tags: undefined });

  expect((await storeAndRestore(draft, { song: [song] })).values).toMatchObject({
    body: 'Am F',
    tags: ['Folk'],
  });
});

test('invalid values are restored as they were typed', async () => {
  const values = { title: '', bpm: 'fast', referenceUrl: 'not a link' };

  expect((await restoreAfterChange(values, {})).values).toMatchObject(values);
});

test('the draft in a released file opens whole', async () => {
  const sqlite = createNodeSqlite();
  await writeReleasedDatabase(sqlite);
  const database = await openSyncedDatabase(sqlite, USER_ID);

  const draft = await database.read((executor) =>
    restoreDraft(executor, USER_ID, '00000000-0000-4000-8000-000000000101'),
  );

  expect(draft?.values).toMatchObject({
    body: 'G Em\nAn unsaved verse',
    artistName: 'The Lanterns',
    // The song got its second tag after the draft was stored.
    tags: ['folk', 'slow'],
  });
});
