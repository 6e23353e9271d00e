import { hashSheet, type Song } from '@setlist/protocol';

import { buildArtist, buildSong, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice, type DocumentsByKind } from '../../../test/synced-device.ts';
import { buildNewSongDraft, type EditorDraft } from '../../data/drafts/editor-draft.ts';
import { buildFormValues, songFormSchema, type SongFormValues } from '../../data/drafts/song-form.ts';
import { planSave } from './plan-save.ts';

function buildDraft(song: Song, artistName: string | null = null): EditorDraft {
  const base = { ...song, artistName };
  return { songId: song.id, base, source: song.source, note: '', values: buildFormValues(base) };
}

async function planEdit(
  documents: DocumentsByKind,
  draft: EditorDraft,
  values: Partial<SongFormValues> = {},
) {
  const { context } = await createSyncedDevice(documents);
  const editedSong = songFormSchema.parse({ ...draft.values, ...values });
  return context.database.read((executor) =>
    planSave(executor, { userId: USER_ID, ids: context.ids }, draft, editedSong),
  );
}

const song = buildSong();

test('an unchanged song needs no mutation', async () => {
  expect((await planEdit({ song: [song] }, buildDraft(song))).mutations).toEqual([]);
});

test('a field that another device changed meanwhile is not sent', async () => {
  const { mutations } = await planEdit({ song: [{ ...song, bpm: 120, body: 'Am F' }] }, buildDraft(song), {
    title: 'Rain',
  });

  expect(mutations).toEqual([
    { name: 'updateSong', songId: song.id, changes: { title: { value: 'Rain', base: 'Rain Road' } } },
  ]);
});

test('the base of the body is the sheet when the form was opened', async () => {
  const { mutations } = await planEdit({ song: [{ ...song, body: 'Am F' }] }, buildDraft(song), {
    body: 'G C',
  });

  expect(mutations).toMatchObject([{ changes: { sheet: { base: hashSheet(song) } } }]);
});

test('line endings alone do not change the body', async () => {
  const windowsSong = buildSong({ body: 'G\r\nWalking' });

  expect((await planEdit({ song: [windowsSong] }, buildDraft(windowsSong))).mutations).toEqual([]);
});

test('an artist that was renamed meanwhile is not created again', async () => {
  const artist = buildArtist({ name: 'Lanterns' });
  const artistSong = buildSong({ artistId: artist.id });

  const { mutations } = await planEdit(
    { artist: [artist], song: [artistSong] },
    buildDraft(artistSong, 'The Lanterns'),
  );

  expect(mutations).toEqual([]);
});

test('a new song uses its picked artist after a rename', async () => {
  const artist = buildArtist({ name: 'Lanterns' });
  const values = { title: 'Rain Road', artistId: artist.id, artistName: 'The Lanterns' };

  const { mutations } = await planEdit({ artist: [artist] }, buildNewSongDraft(song.id), values);

  expect(mutations).toMatchObject([{ name: 'createSong', fields: { artistId: artist.id } }]);
});

test('a new artist is created before the song uses it', async () => {
  const { mutations } = await planEdit({ song: [song] }, buildDraft(song), { artistName: 'Trio Maré' });

  expect(mutations.map(({ name }) => name)).toEqual(['createArtist', 'updateSong']);
});

test('a song that was deleted meanwhile is saved under a new id', async () => {
  const plan = await planEdit({ song: [{ ...song, deletedAt: Date.now() }] }, buildDraft(song), {
    body: 'G C',
  });

  expect(plan.songId).not.toBe(song.id);
  expect(plan.mutations).toMatchObject([
    { name: 'createSong', songId: plan.songId, fields: { body: 'G C' } },
  ]);
});

test('an import is saved with its source and its note', async () => {
  const { mutations } = await planEdit(
    {},
    buildNewSongDraft(song.id, 'file', { title: 'Rain Road', note: 'Slowly' }),
  );

  expect(mutations).toMatchObject([
    { name: 'createSong', songId: song.id, source: 'file' },
    { name: 'updateSongNote', songId: song.id, changes: { text: { value: 'Slowly' } } },
  ]);
});

test('a draft that outlived the save of its new song creates no duplicate', async () => {
  const draft = buildNewSongDraft(song.id, 'manual', {
    title: song.title,
    body: song.body,
    originalKey: 'G',
  });

  expect(await planEdit({ song: [song] }, draft)).toEqual({ songId: song.id, mutations: [] });
});
