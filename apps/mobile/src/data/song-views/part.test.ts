import { buildPartOverrides, resolvePart } from './part.ts';

const defaults = { notation: 'lyrics', instrumentSemitones: 2 } as const;

test('a song with no overrides follows the defaults', () => {
  expect(resolvePart({ notation: null, instrumentSemitones: null }, defaults)).toEqual(defaults);
});

test('a song can override the defaults with chords in C', () => {
  const part = { notation: 'chords', instrumentSemitones: 0 } as const;

  expect(resolvePart(buildPartOverrides(part, defaults), defaults)).toEqual(part);
});

test('choosing the default value clears only that override', () => {
  expect(buildPartOverrides({ notation: 'lyrics' }, defaults)).toEqual({ notation: null });
});
