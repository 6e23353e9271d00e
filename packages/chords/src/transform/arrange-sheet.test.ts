import { arrangeSheet, formatSheet, getPlayerCapoFret, parseSheet } from '../index.ts';

function arrangeBody(body, options) {
  const { lines, ...view } = arrangeSheet(parseSheet(body), options);
  return { ...view, text: formatSheet(lines) };
}

describe('a song in Bb written in G shapes', () => {
  test.each([
    ['the written capo', {}, { text: 'D/F#', soundingKey: 'Bb', shapeKey: 'G' }],
    ['no capo', { playerCapoFret: 0 }, { text: 'F/A', soundingKey: 'Bb', shapeKey: 'Bb' }],
    ['capo 1', { playerCapoFret: 1 }, { text: 'E/G#', soundingKey: 'Bb', shapeKey: 'A' }],
    ['a transposition', { transpose: 1 }, { text: 'Eb/G', soundingKey: 'B', shapeKey: 'Ab' }],
    [
      'a capo that cancels the transposition',
      { transpose: 2, playerCapoFret: 5, preferFlats: true },
      { text: 'D/F#', soundingKey: 'C' },
    ],
    ['degrees', { notation: 'degrees', playerCapoFret: 1, transpose: 4 }, { text: '5/7' }],
  ])('with %s', (_name, options, expected) => {
    expect(arrangeBody('D/F#', { originalKey: 'Bb', writtenCapoFret: 3, ...options })).toMatchObject(
      expected,
    );
  });
});

test.each([
  [
    'preferFlats leaves an unshifted sheet as written',
    'F#m',
    { originalKey: 'A', preferFlats: true },
    { text: 'F#m', accidentals: 'sharps' },
  ],
  [
    'the toggle starts at flats on a sheet written with flats',
    'C Bb',
    { originalKey: 'C' },
    { accidentals: 'flats' },
  ],
  [
    'the toggle respells an unshifted sheet',
    'F#m',
    { originalKey: 'A', accidentals: 'flats' },
    { text: 'Gbm' },
  ],
  [
    'the toggle overrides preferFlats',
    'Em',
    { originalKey: 'G', transpose: 2, preferFlats: true, accidentals: 'sharps' },
    { text: 'F#m' },
  ],
  [
    'the toggle renames F# to Gb and stays enabled',
    'F#',
    { originalKey: 'F#', accidentals: 'flats' },
    { text: 'Gb', soundingKey: 'Gb', areFlatsForced: false },
  ],
  [
    'a flat key overrides the toggle',
    'F',
    { originalKey: 'F', transpose: 1, accidentals: 'sharps' },
    { text: 'Gb', accidentals: 'flats', areFlatsForced: true },
  ],
  [
    'degrees fall back to chords with no key',
    'G',
    { notation: 'degrees' },
    { text: 'G', notation: 'chords', soundingKey: undefined },
  ],
  [
    'an invalid key counts as missing',
    'G',
    { originalKey: 'H', transpose: 2 },
    { text: 'A', soundingKey: undefined },
  ],
  [
    'lyrics notation keeps labels and words',
    '[Intro] G\nE|--3--|\n\nC\nSalt\nlan[G]tern',
    { notation: 'lyrics' },
    { text: '[Intro]\n\nSalt\nlantern' },
  ],
])('%s', (_name, body, options, expected) => {
  expect(arrangeBody(body, options)).toMatchObject(expected);
});

test.each([
  [{ playerCapoFret: 1, prefersNoCapo: true }, 1],
  [{ prefersNoCapo: true }, 0],
  [{ prefersNoCapo: false }, 3],
])('with writtenCapoFret 3 and %j the capo is on fret %i', (options, expected) => {
  expect(getPlayerCapoFret({ writtenCapoFret: 3, ...options })).toBe(expected);
});
