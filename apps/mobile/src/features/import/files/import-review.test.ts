import { LIMITS, type MutationInput } from '@setlist/protocol';

import {
  buildArtist,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
} from '../../../../test/builders.ts';
import { buildPickedFile } from '../../../../test/fake-import-services.ts';
import { buildBackupFile, createImportDevice } from '../../../../test/import-device.ts';
import { isNewCandidate, limitToCapacity, listDuplicateCandidates } from './import-review.ts';

const artist = buildArtist({ name: 'Trio Maré' });
const song = buildSong({ title: 'Maré Cheia', artistId: artist.id, body: '[G]Sobe a maré' });

function buildChordProFile({ title = song.title, artistName = artist.name, body = song.body } = {}) {
  return buildPickedFile('song.cho', `{title: ${title}}\n{artist: ${artistName}}\n${body}`);
}

test.each([
  [
    'other case and accents',
    { title: 'MARE CHEIA', artistName: 'trio mare' },
    { existingId: song.id, isDifferent: false },
  ],
  ['another body', { body: '[A]Sobe a maré' }, { existingId: song.id, isDifferent: true }],
  ['no artist', { artistName: '' }, { existingId: song.id }],
  ['another artist and body', { artistName: 'North', body: '[A]High tide' }, { existingId: undefined }],
  ['another title', { title: 'Vento Sul' }, { existingId: undefined }],
])('compares a song that has %s with the library', async (_, fields, expectedCandidate) => {
  const device = await createImportDevice({ artist: [artist], song: [song] });

  const { candidates } = await device.reviewFiles(buildChordProFile(fields));

  expect(candidates).toMatchObject([expectedCandidate]);
});

test.each([
  ['a deleted song', { deletedAt: Date.now() }],
  ["a bandmate's song", { ownerId: OTHER_USER_ID }],
])('%s is not a duplicate', async (_, overrides) => {
  const device = await createImportDevice({ song: [{ ...song, ...overrides }] });

  const { candidates } = await device.reviewFiles(buildChordProFile());

  expect(candidates).toMatchObject([{ existingId: undefined }]);
});

test('a setlist is a duplicate only with the same name and date', async () => {
  const setlist = buildSetlist({ name: 'Sunday', date: '2027-01-10' });
  const backup = await buildBackupFile({
    setlist: [setlist, buildSetlist({ name: 'Sunday', date: '2027-01-17' })],
  });
  const device = await createImportDevice({ setlist: [setlist] });

  const { candidates } = await device.reviewFiles(backup);

  expect(candidates.filter((candidate) => candidate.existingId)).toMatchObject([
    { setlist: { date: '2027-01-10' } },
  ]);
});

test('a duplicate with another body is listed before an equal one', async () => {
  const device = await createImportDevice({ artist: [artist], song: [song] });

  const { candidates } = await device.reviewFiles(
    buildChordProFile(),
    buildChordProFile({ body: '[A]Desce' }),
  );

  expect(listDuplicateCandidates(candidates)).toMatchObject([{ isDifferent: true }, { isDifferent: false }]);
});

test('the capacity is the account limit less the songs in the library', async () => {
  const device = await createImportDevice({ song: [song] });

  const { capacity } = await device.reviewFiles(buildChordProFile());

  expect(capacity.songCount).toBe(LIMITS.songsPerUser - 1);
});

test('a selection over the capacity is limited to its first songs', async () => {
  const device = await createImportDevice({});
  const { candidates } = await device.reviewFiles(
    buildChordProFile(),
    buildChordProFile({ title: 'Vento Sul' }),
  );

  expect(limitToCapacity(candidates, { songCount: 1, setlistCount: 0 })).toMatchObject([
    { song: { title: 'Maré Cheia' } },
  ]);
});

describe('a song that is twice in one import', () => {
  const buildTextFile = (text: string) => buildPickedFile('song.txt', text);

  test.each([
    ['in another format', buildTextFile('Title: Maré cheia\n\nG\nSobe a maré')],
    ['in another version', buildChordProFile({ body: '[A]Desce a maré' })],
  ])('is new only once when the second is %s', async (_, secondFile) => {
    const device = await createImportDevice();

    const { candidates } = await device.reviewFiles(buildChordProFile(), secondFile);

    expect(candidates.map(isNewCandidate)).toEqual([true, false]);
  });

  test('is not two songs that share only their title', async () => {
    const device = await createImportDevice();

    const { candidates } = await device.reviewFiles(
      buildTextFile('Title: Santo\n\n[G]Sobe a maré'),
      buildTextFile('Title: Santo\n\n[G]Vento na varanda'),
    );

    expect(candidates.map(isNewCandidate)).toEqual([true, true]);
  });
});

describe('a backup in its own account', () => {
  const setlist = buildSetlist({ items: [buildSongItem(song, { keyOverride: 2 })] });
  const documents = { artist: [artist], song: [song], setlist: [setlist] };

  async function listDifferentKinds(mutation?: MutationInput) {
    const device = await createImportDevice(documents);
    await device.commitMutations({
      name: 'updateSongNote',
      songId: song.id,
      changes: { text: { value: 'Start slowly', base: '' } },
    });
    const backup = await device.exportBackup();
    if (mutation) await device.commitMutations(mutation);
    const { candidates } = await device.reviewFiles(backup);
    return candidates.filter((candidate) => candidate.isDifferent).map((candidate) => candidate.kind);
  }

  test('has no differences when nothing changed', async () => {
    expect(await listDifferentKinds()).toEqual([]);
  });

  test('marks a song whose note was erased', async () => {
    expect(
      await listDifferentKinds({
        name: 'updateSongNote',
        songId: song.id,
        changes: { text: { value: '', base: 'Start slowly' } },
      }),
    ).toEqual(['song']);
  });

  test('marks a setlist that was emptied', async () => {
    const itemIds = setlist.items.map((item) => item.id);

    expect(await listDifferentKinds({ name: 'removeSetlistItems', setlistId: setlist.id, itemIds })).toEqual([
      'setlist',
    ]);
  });
});
