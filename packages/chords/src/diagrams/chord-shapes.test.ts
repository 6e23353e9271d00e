import { formatChord, parseChord } from '../chord/parse-chord.ts';
import { parseSheet } from '../sheet/parse-sheet.ts';
import { getShapeKey, getShownShape, listChordShapes, listDistinctChords } from './chord-shapes.ts';
import { listShapeDefinitions } from './shape-definitions.ts';

function findShape(symbol, { body = '', instrument = 'guitar', picks = {} } = {}) {
  const options = { instrument, dialect: 'international' };
  const pickedShapes = Object.fromEntries(
    Object.entries(picks).map(([name, notes]) => [getShapeKey(parseChord(name), options), notes]),
  );
  const definitions = listShapeDefinitions(parseSheet(body));
  return getShownShape(listChordShapes(parseChord(symbol), { ...options, definitions, pickedShapes }));
}

test.each([
  'D = x57775',
  'D=X57775',
  'D = X P5 7 7 7 5',
  'D = x-5-7-7-7-5',
  'G = 320003   D = x57775',
  'G 320003  D x57775',
  '{define: D base-fret 5 frets x 1 3 3 3 1 fingers 0 1 2 3 4 1}',
  '{define D frets N 5 7 7 7 5}',
  '{chord: D base-fret 1 frets -1 5 7 7 7 5}',
])('shows the shape that %j defines', (body) => {
  expect(findShape('D', { body }).notes).toEqual([null, 5, 7, 7, 7, 5]);
});

test.each(['', 'Dm = x57765', 'D = 2220', 'D = xxxxxx', '{define: D}', '{define: D frets x 99 0 2 3 2}'])(
  'shows the most playable shape despite %j',
  (body) => {
    expect(findShape('D', { body }).notes).toEqual([null, null, 0, 2, 3, 2]);
  },
);

test.each([
  ['ukulele', true],
  ['cavaquinho', false],
])('a ukulele definition applies to %s: %s', (instrument, expected) => {
  expect(findShape('C', { body: 'C = 5433', instrument }).isDefinedBySheet).toBe(expected);
});

test('a defined shape that needs the thumb has a position for each pressed string', () => {
  const { fingering } = findShape('F', { body: 'F = 133210' });

  expect(fingering.fingerPositions).toHaveLength(5);
});

test('a picked shape precedes the definition', () => {
  const picks = { D: [10, 12, 12, 11, 10, 10] };

  expect(findShape('D', { body: 'D = x57775', picks }).notes).toEqual(picks.D);
});

test('a picked shape applies to another spelling of its chord', () => {
  const notes = [6, null, 7, 7, 6, null];

  expect(findShape('A#7M', { picks: { Bbmaj7: notes } }).notes).toEqual(notes);
});

test('lists each chord once, in order of first use', () => {
  expect(listDistinctChords(parseSheet('G D G\n[Em]Rain [D]road')).map(formatChord)).toEqual([
    'G',
    'D',
    'Em',
  ]);
});
