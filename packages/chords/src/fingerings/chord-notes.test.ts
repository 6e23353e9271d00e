import { getChordIntervals, getChordNoteNames, parseChord } from '../index.ts';

describe('getChordIntervals', () => {
  test.each([
    ['C', '1 3 5'],
    ['Cm', '1 b3 5'],
    ['C5', '1 5'],
    ['C2', '1 2 5'],
    ['C7(4)', '1 4 5 b7'],
    ['C5+', '1 3 #5'],
    ['C7M', '1 3 5 7'],
    ['Cmaj9', '1 3 5 7 9'],
    ['C6/9', '1 3 5 6 9'],
    ['Cadd9', '1 3 5 9'],
    ['C7(9)', '1 3 5 b7 9'],
    ['C7(13)', '1 3 5 b7 13'],
    ['C7(b13)', '1 3 b7 b13'],
    ['C7(b9,#11)', '1 3 5 b7 b9 #11'],
    ['C7alt', '1 3 #5 b7 #9'],
    ['Cm7(5-)', '1 b3 b5 b7'],
    ['Cdim7', '1 b3 b5 bb7'],
    ['C7(no3)', '1 5 b7'],
  ])('%s is %s in both dialects', (symbol, expected) => {
    expect(getChordIntervals(parseChord(symbol)!, 'brazilian').join(' ')).toBe(expected);
    expect(getChordIntervals(parseChord(symbol)!, 'international').join(' ')).toBe(expected);
  });

  test.each([
    ['C9', '1 3 5 9', '1 3 5 b7 9'],
    ['Cm9', '1 b3 5 9', '1 b3 5 b7 9'],
    ['C13', '1 3 5 13', '1 3 5 b7 9 13'],
    ['C7+', '1 3 5 7', '1 3 #5 b7'],
    ['Cº', '1 b3 b5 bb7', '1 b3 b5'],
  ])(
    '%s is %s in the brazilian dialect and %s in the international one',
    (symbol, brazilian, international) => {
      expect(getChordIntervals(parseChord(symbol)!, 'brazilian').join(' ')).toBe(brazilian);
      expect(getChordIntervals(parseChord(symbol)!, 'international').join(' ')).toBe(international);
    },
  );
});

describe('getChordNoteNames', () => {
  const formatNotes = (symbol) => getChordNoteNames(parseChord(symbol)!, 'international').join(' ');

  test.each([
    ['A', 'A C# E'],
    ['Gm7', 'G Bb D F'],
    ['C#', 'C# E# G#'],
    ['E♭m', 'Eb Gb Bb'],
    ['D7(b9)', 'D F# A C Eb'],
  ])('spells %s as %s', (symbol, expected) => {
    expect(formatNotes(symbol)).toBe(expected);
  });

  test.each([
    ['Cdim7', 'C Eb Gb A'],
    ['D#', 'D# G A#'],
  ])('replaces the double accidental of %s', (symbol, expected) => {
    expect(formatNotes(symbol)).toBe(expected);
  });

  test.each([
    ['D/F#', 'F# D A'],
    ['F/G', 'G F A C'],
  ])('lists the bass of %s first and once', (symbol, expected) => {
    expect(formatNotes(symbol)).toBe(expected);
  });

  test('lists a note that two intervals share once', () => {
    expect(formatNotes('C2(9)')).toBe('C D G');
  });
});
