import {
  copySectionChords,
  deleteChord,
  findChordPosition,
  findNudgeTarget,
  getWrittenSymbol,
  listSyllableStarts,
  moveChord,
  parseChord,
  placeChord,
  readEditableSheet,
  replaceAllChords,
} from '../index.ts';

test.each([
  ['plain lyrics take brackets', 'Walking down', 0, 8, 'Walking [Am]down'],
  ['an inline line stays inline', '[G]Walking down', 0, 3, '[G]Wal[Am]king down'],
  ['a chord line takes the chord', 'G\nWalking down', 0, 8, 'G       Am\nWalking down'],
  ['lyrics get a chord line in a body that has them', 'G\nWalking\nRain', 1, 0, 'G\nWalking\nAm\nRain'],
  ['a long chord widens the space between words', 'Gmaj7\nGo on', 0, 3, 'Gmaj7 Am\nGo    on'],
  ['a long chord stretches its word', 'G7\nalong', 0, 1, 'G7 Am\na__long'],
  ['an intro is extended', '[Intro] G  D', 0, 0, '[Intro] G  D  Am'],
  ['a label stays before its lyrics', '[Chorus] Let it pour', 0, 1, '[Chorus] [Am]Let it pour'],
])('placing a chord: %s', (_description, body, rowIndex, lyricIndex, expectedBody) => {
  expect(placeChord(readEditableSheet(body), { rowIndex, lyricIndex }, 'Am').sheet.body).toBe(expectedBody);
});

const FIRST_CHORD = { rowIndex: 0, lyricIndex: 0, symbolIndex: 0 };

test('a replaced chord keeps its parentheses and the marks of its line', () => {
  const sheet = readEditableSheet('(G)   D  (2x)');

  expect(placeChord(sheet, FIRST_CHORD, 'Em').sheet.body).toBe('(Em)  D  (2x)');
});

test('deleting the only chord of a line removes the chord line', () => {
  expect(deleteChord(readEditableSheet('G\nWalking'), FIRST_CHORD).sheet.body).toBe('Walking');
});

test('lyrics that lose their chord line do not take the chords above it', () => {
  const sheet = readEditableSheet('C D\nG\nWalking');

  expect(deleteChord(sheet, { ...FIRST_CHORD, rowIndex: 1 }).sheet.body).toBe('C D\n\nWalking');
});

test('a chord moves to another line', () => {
  const sheet = readEditableSheet('[G]Walking\nthe road');

  expect(moveChord(sheet, FIRST_CHORD, { rowIndex: 1, lyricIndex: 4 }).sheet.body).toBe(
    'Walking\nthe [G]road',
  );
});

test('a chord that moves onto a later one replaces it', () => {
  const sheet = readEditableSheet('[G]Go [D]on [C]home');
  const target = { rowIndex: 0, lyricIndex: 3, symbolIndex: 1 };

  expect(moveChord(sheet, FIRST_CHORD, target).sheet.body).toBe('Go [G]on [C]home');
});

test('an edit far into a long sheet keeps the lines before and after it', () => {
  const lines = 'Rain\n'.repeat(70);
  const sheet = readEditableSheet(`${lines}Wind\n${lines}`);

  expect(placeChord(sheet, { rowIndex: 70, lyricIndex: 0 }, 'G').sheet.body).toBe(
    `${lines}[G]Wind\n${lines}`,
  );
});

test('a nudge goes to the next syllable', () => {
  expect(findNudgeTarget(readEditableSheet('[G]Walking'), FIRST_CHORD, 1)).toEqual({
    rowIndex: 0,
    lyricIndex: 3,
  });
});

test('a nudge stops at another chord', () => {
  expect(findNudgeTarget(readEditableSheet('[G]Wal[D]king'), FIRST_CHORD, 1)).toBeUndefined();
});

test('replacing all changes only that chord, in each line’s own style', () => {
  const sheet = readEditableSheet('C       C7\nWalking down\n[C]Rain');

  expect(replaceAllChords(sheet, 'C', 'Am7').body).toBe('Am7     C7\nWalking down\n[Am7]Rain');
});

test('copied chords land on the syllables of the same number, line by line', () => {
  const sheet = readEditableSheet('[G]Walking [D]down\n[C]Rain\n\nAll the night\nLong\nAgain');

  expect(copySectionChords(sheet, 0, 1).body).toContain('\n\n[G]All the [D]night\n[C]Long\nAgain');
});

test('a chord is found by its source line and its index', () => {
  const sheet = readEditableSheet('G\nWalking\n| C  D\nUnder rain');

  expect(findChordPosition(sheet, { lineIndex: 2, chordIndex: 1 })).toEqual({
    rowIndex: 1,
    lyricIndex: 5,
    symbolIndex: 2,
  });
});

test.each([
  ['Walking along', [0, 3, 8, 9]],
  ['coração sozinho', [0, 2, 4, 8, 10, 12]],
])('the syllables of "%s" start at %j', (lyrics, expectedStarts) => {
  expect(listSyllableStarts(lyrics)).toEqual(expectedStarts);
});

test.each([
  ['Bm7', 2, 'G', 'Am7'],
  ['C', 2, 'C', 'Bb'],
  ['E/G#', 2, 'G', 'D/F#'],
  ['A#', 0, 'F', 'A#'],
])('%s shown %i higher is written in %s as %s', (symbol, semitones, writtenKey, expectedSymbol) => {
  expect(getWrittenSymbol(parseChord(symbol)!, semitones, writtenKey)).toBe(expectedSymbol);
});
