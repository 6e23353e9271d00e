import { buildSetlist, buildSong, buildSongItem } from '../../../../test/builders.ts';
import { buildPickedFile } from '../../../../test/fake-import-services.ts';
import { buildBackupFile, createImportDevice } from '../../../../test/import-device.ts';
import { isNewCandidate } from './import-review.ts';

const RENAMING = { 'song:0': { names: { title: 'Slow River' } } };

test('a duplicate that is renamed is new', async () => {
  const device = await createImportDevice({ song: [buildSong({ title: 'Rain Road' })] });
  const file = buildPickedFile('song.cho', '{title: Rain Road}\n[G]Carry me');

  expect((await device.reviewEditedFiles([file], RENAMING)).candidates.map(isNewCandidate)).toEqual([true]);
});

test('a renamed song stays in its setlist', async () => {
  const song = buildSong();
  const backup = await buildBackupFile({
    song: [song],
    setlist: [buildSetlist({ items: [buildSongItem(song)] })],
  });
  const device = await createImportDevice();

  await device.saveReview(await device.reviewEditedFiles([backup], RENAMING));

  const { songs, setlists } = await device.readLibrary();
  expect(songs).toMatchObject([{ title: 'Slow River' }]);
  expect(setlists[0].items).toMatchObject([{ songId: songs[0].id }]);
});
