import { listChords, parseSheet, suggestCapoFrets } from '../index.ts';

function suggestForBody(body, soundingKey?) {
  return suggestCapoFrets(listChords(parseSheet(body)), { dialect: 'international', soundingKey });
}

test.each([
  ['A E/G# F#m7 D', 'A', 2, 'G'],
  ['Bb F Gm Eb', 'Bb', 3, 'G'],
  ['Eb Ab Bb7', 'Eb', 1, 'D'],
  ['Fm Bbm C7', 'Fm', 1, 'Em'],
])('"%s" in %s is best at fret %i, in %s shapes', (body, soundingKey, fret, shapeKey) => {
  expect(suggestForBody(body, soundingKey)[0]).toEqual({ fret, shapeKey, openShapeRatio: 1 });
});

test('returns three frets, by descending ratio of open shapes', () => {
  expect(suggestForBody('A E F#m D', 'A')).toEqual([
    { fret: 2, shapeKey: 'G', openShapeRatio: 1 },
    { fret: 7, shapeKey: 'D', openShapeRatio: 0.75 },
    { fret: 5, shapeKey: 'E', openShapeRatio: 0.5 },
  ]);
});

test('weights a chord by its occurrences', () => {
  expect(suggestForBody('Bb Bb Bb B')[0]).toMatchObject({ fret: 1, openShapeRatio: 0.75 });
});

test('suggests frets without a shape key if soundingKey is missing', () => {
  expect(suggestForBody('Bb F Gm Eb')[0]).toEqual({ fret: 3, shapeKey: undefined, openShapeRatio: 1 });
});

test('suggests nothing for a song without chords', () => {
  expect(suggestForBody('', 'G')).toEqual([]);
});
