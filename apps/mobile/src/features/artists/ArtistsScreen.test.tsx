import { screen, waitFor } from '@testing-library/react-native';

import { buildArtist, buildSong } from '../../../test/builders.ts';
import { failDatabaseStatements } from '../../../test/database-fault.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { doublePressButton } from '../../../test/user-actions.ts';

const duplicateArtists = [buildArtist({ name: 'Trio Maré' }), buildArtist({ name: 'Trio Maré' })];
const north = buildArtist({ name: 'North' });
const documents = {
  artist: [...duplicateArtists, north],
  song: [
    buildSong({ title: 'Vento Sul', artistId: duplicateArtists[0].id }),
    buildSong({ title: 'Maré Cheia', artistId: duplicateArtists[1].id }),
    buildSong({ title: 'Slow River', artistId: north.id }),
  ],
};

async function renderArtists() {
  const app = await renderSignedInApp({ initialUrl: '/artists', documents });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  const enterName = async (name: string) => app.user.paste(await screen.findByLabelText('Artist name'), name);
  const listServerNames = () =>
    app.server
      .listContents('artist')
      .filter((artist) => artist.deletedAt === null)
      .map((artist) => artist.name);
  return { ...app, pressButton, enterName, listServerNames };
}

test('a new artist is listed with no songs', async () => {
  const { pressButton, enterName } = await renderArtists();

  await pressButton('New artist');
  await enterName('Os Faróis');
  await pressButton('Create');

  expect(await screen.findByRole('button', { name: /Os Faróis\s*0 songs/ })).toBeOnTheScreen();
});

test('creating an existing name adds no artist', async () => {
  const { pressButton, enterName, server } = await renderArtists();

  await pressButton('New artist');
  await enterName('north');
  await pressButton('Create');

  expect(await screen.findByText('You already have this artist')).toBeOnTheScreen();
  expect(server.receivedMutations).toEqual([]);
});

test('an artist opens the songs of every artist with that name', async () => {
  const { pressButton } = await renderArtists();

  await pressButton(/Trio Maré\s*2 songs/);

  expect(await screen.findByText('Vento Sul')).toBeOnTheScreen();
  expect(screen.getByText('Maré Cheia')).toBeOnTheScreen();
  expect(screen.queryByText('Slow River')).not.toBeOnTheScreen();
});

test('renaming changes every artist with that name', async () => {
  const { pressButton, enterName, listServerNames } = await renderArtists();

  await pressButton('More options for Trio Maré');
  await pressButton('Rename');
  await enterName('Quarteto Maré');
  await pressButton('Save');

  await waitFor(() => expect(listServerNames()).toEqual(['Quarteto Maré', 'Quarteto Maré', 'North']));
});

test('renaming to the name of another artist joins their songs', async () => {
  const { pressButton, enterName } = await renderArtists();

  await pressButton('More options for North');
  await pressButton('Rename');
  await enterName('Trio Maré');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Trio Maré\s*3 songs/ })).toBeOnTheScreen();
});

test('deleting removes every artist with that name', async () => {
  const { pressButton, listServerNames } = await renderArtists();

  await pressButton('More options for Trio Maré');
  await pressButton('Delete');
  await screen.findByText('Their 2 songs stay in your library, with no artist.');
  await pressButton('Delete');

  await waitFor(() => expect(listServerNames()).toEqual(['North']));
});

test('a deletion that cannot read the database is reported', async () => {
  const { pressButton } = await renderArtists();
  await pressButton('More options for North');
  await pressButton('Delete');
  await screen.findByRole('heading', { name: 'Delete “North”?' });
  const fault = failDatabaseStatements();

  await pressButton('Delete');

  expect(await screen.findByText('Could not save. Try again.')).toBeOnTheScreen();
  fault.mockRestore();
});

test('an open artist that another device deletes shows as not found', async () => {
  const { server } = await renderSignedInApp({ initialUrl: `/artists/${north.id}`, documents });
  await screen.findByText('Slow River');

  server.putDocument('artist', { ...north, deletedAt: Date.now() });

  expect(await screen.findByText('Artist not found')).toBeOnTheScreen();
});

test('Cancel leaves an untouched new song at once, also after a double tap on New song', async () => {
  const { user } = await renderSignedInApp({
    initialUrl: `/artists/${north.id}`,
    documents: { artist: [north] },
  });
  await doublePressButton('New song');
  await screen.findByRole('button', { name: 'Artist: North' });

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
});
