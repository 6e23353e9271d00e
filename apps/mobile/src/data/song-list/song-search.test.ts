import { buildSong, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { listSongs } from './song-list-queries.ts';

async function searchSong(fields: { title?: string; body?: string }, searchText: string) {
  const { context } = await createSyncedDevice({ song: [buildSong(fields)] });
  return context.database.read((executor) => listSongs(executor, USER_ID, { searchText }, 30));
}

test.each([
  ['coracao', 'Meu cora-ção dorme'],
  ['meu coracao dorme', 'Meu cora-[G]ção dorme'],
  ['saudade', 'C     G\nsau - da - de'],
  ['dagua', "Copo d'água"],
  ['agua', "Copo d'água"],
  ["copo d'água", 'Copo dágua'],
  ['dont', 'We don’t sleep'],
  ['guarda chuva', 'Meu guarda-chuva'],
  ['e a vida', 'C    G\nE A VIDA'],
])('%j finds the lyrics %j', async (searchText, body) => {
  expect(await searchSong({ body }, searchText)).toHaveLength(1);
});

test('a title is found without its hyphens', async () => {
  expect(await searchSong({ title: 'Meu Bem-te-vi' }, 'bemtevi')).toHaveLength(1);
});

test('a match of a divided word shows the whole word', async () => {
  const [song] = await searchSong({ body: 'Meu cora-ção' }, 'coracao');

  expect(song?.matchingLine).toEqual([
    { text: 'Meu ', isMatch: false },
    { text: 'coração', isMatch: true },
  ]);
});
