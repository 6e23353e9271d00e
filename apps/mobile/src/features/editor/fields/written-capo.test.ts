import { getKeyAfterCapoChange } from './written-capo.ts';

const G_SHAPES = { body: 'G C D G', writtenCapoFret: 0 };

test('a key that matches the shapes rises with the capo', () => {
  expect(getKeyAfterCapoChange({ ...G_SHAPES, originalKey: 'G' }, 3)).toBe('Bb');
});

test('the relative minor of the detected key rises with the capo', () => {
  expect(getKeyAfterCapoChange({ ...G_SHAPES, originalKey: 'Em' }, 2)).toBe('F#m');
});

test('a sounding key that was chosen before the capo is kept', () => {
  expect(getKeyAfterCapoChange({ ...G_SHAPES, originalKey: 'Bb' }, 3)).toBe('Bb');
});

test('a missing key stays missing', () => {
  expect(getKeyAfterCapoChange({ ...G_SHAPES, originalKey: null }, 3)).toBeNull();
});
