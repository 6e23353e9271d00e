import { screen } from '@testing-library/react-native';

import { buildSong } from '../../../../test/builders.ts';
import { renderSignedInApp } from '../../../../test/render-signed-in-app.ts';
import { pressButton } from '../../../../test/user-actions.ts';

async function renderChordsMode(body: string, originalKey: string | null = 'G') {
  const song = buildSong({ body, originalKey });
  const { user } = await renderSignedInApp({
    initialUrl: `/songs/${song.id}/edit`,
    documents: { song: [song] },
  });
  await user.press(await screen.findByRole('radio', { name: 'Chords' }));
  return {
    async readBody() {
      await user.press(screen.getByRole('radio', { name: 'Text' }));
      return (await screen.findByLabelText('Chords and lyrics')).props.value;
    },
  };
}

test('a syllable takes a chord, a suffix and a bass note', async () => {
  const { readBody } = await renderChordsMode('Walking along');

  for (const name of ['“long” in “along”', 'Put D', 'Suffix 7', 'Bass note', 'Put D7/F#'])
    await pressButton(name);

  expect(await readBody()).toBe('Walking a[D7/F#]long');
});

test('a song with no key is offered the chords of its detected key', async () => {
  await renderChordsMode('[E]Rain [A]and [B]wind [E]again', null);

  expect(await screen.findByRole('button', { name: 'Put C#m' })).toBeOnTheScreen();
});

test('a replaced chord can be replaced everywhere', async () => {
  const { readBody } = await renderChordsMode('[C]Rain [G]and [C]wind');

  for (const name of ['C, Rain', 'Put Am', 'Replace all C with Am']) await pressButton(name);

  expect(await readBody()).toBe('[Am]Rain [G]and [Am]wind');
});

test('a section takes the chords of another', async () => {
  const { readBody } = await renderChordsMode('[Verse 1]\n[G]Rain and [D]wind\n\n[Verse 2]\nSun and sand');

  for (const name of ['Sun', 'Copy chords from…', /^Verse 1/]) await pressButton(name);

  expect(await readBody()).toContain('[G]Sun and [D]sand');
});

test('undo takes back one chord edit', async () => {
  const { readBody } = await renderChordsMode('[G]Rain and wind');

  for (const name of ['G, Rain', 'Move right', 'Delete chord', 'Undo edit']) await pressButton(name);

  expect(await readBody()).toBe('Rain [G]and wind');
});
