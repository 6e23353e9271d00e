import { screen } from '@testing-library/react-native';

import { buildSong } from '../../../../test/builders.ts';
import { renderSignedInApp } from '../../../../test/render-signed-in-app.ts';
import { fillField, pressButton } from '../../../../test/user-actions.ts';

async function renderEditor(fields: Parameters<typeof buildSong>[0]) {
  const song = buildSong(fields);
  await renderSignedInApp({ initialUrl: `/songs/${song.id}/edit`, documents: { song: [song] } });
}

test('one tap corrects a key that contradicts the typed chords', async () => {
  await renderEditor({ body: '', originalKey: 'G', writtenCapoFret: 3 });
  await fillField('Chords and lyrics', 'G C D Em G');
  expect(await screen.findByText('Capo 3: these chords sound in Bb, not in G')).toBeOnTheScreen();

  await pressButton('Use Bb');

  expect(await screen.findByRole('button', { name: /^Key.*Bb$/ })).toBeOnTheScreen();
  expect(screen.queryByText(/these chords sound/)).not.toBeOnTheScreen();
});

test('chords that are read as text are announced', async () => {
  await renderEditor({ body: 'then play G D until the end' });

  expect(await screen.findByText(/^Line 1: “G D” is read as text/)).toBeOnTheScreen();
});
