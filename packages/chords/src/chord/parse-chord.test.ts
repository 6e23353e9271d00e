import { formatChord, parseChord } from './parse-chord.ts';
import { SUFFIX_PARTS } from './spellings.ts';

test('reads the root, suffix and bass of a slash chord', () => {
  expect(parseChord('F#m7(5-)/A')).toEqual({
    root: 6,
    rootSpelling: 'F#',
    quality: 'm',
    extensions: ['7', 'b5'],
    suffix: 'm7(5-)',
    bass: 9,
    bassSpelling: 'A',
  });
});

test.each([
  ['E#', 5],
  ['Cb', 11],
  ['B#', 0],
  ['B♭', 10],
  ['F♯', 6],
])('%s has root pitch %i', (symbol, root) => {
  expect(parseChord(symbol)?.root).toBe(root);
});

describe.each([
  ['maj', '', 'C CM Cmaj C* C(II)'],
  ['m', '', 'Cm Cmin C-'],
  ['dim', '', 'Cdim Cº C° C0 C#o'],
  ['dim', '7', 'Cdim7 Cº7 Co7'],
  ['aug', '', 'Caug C+ C5+ C(#5)'],
  ['aug', '7', 'C+7 Caug7'],
  ['sus2', '', 'Csus2 C2'],
  ['sus4', '', 'Csus4 Csus C4'],
  ['sus4', '7', 'C7sus4 C7/4 C4/7 C7(4) C74'],
  ['sus4', '7 9', 'C7(4/9) C4(7/9) C7(4)(9) C7sus4(9)'],
  ['sus4', '9', 'C9sus4'],
  ['sus4', 'add9', 'C4(9) Csus24'],
  ['5', '', 'C5'],
  ['5', 'add9', 'C5(9)'],
  ['maj', '9', 'C9'],
  ['maj', 'add9', 'Cadd9 C(9) C(add9) Cadd2'],
  ['maj', '7 9', 'C7(9) C7/9 C79 C9/7'],
  ['maj', '6 9', 'C6/9 C69 C6(9)'],
  ['maj', '7+', 'C7+'],
  ['maj', '7+ 9', 'C7+/9 C7+(9)'],
  ['maj', 'maj7', 'C7M CM7 Cmaj7 CΔ CΔ7 C^7'],
  ['maj', 'maj7 9', 'Cmaj9 C7M(9) CΔ9'],
  ['maj', '7 #5', 'C7(5+) C7#5 C7+5 C5+/7 C5+7'],
  ['maj', '7 b9', 'C7(b9) C7(9-) C7/9- C7b9 C7-9 C7♭9'],
  ['maj', '7 b9 #11', 'C7(b9,#11) C7(9-/11+)'],
  ['maj', 'b5 9', 'C9b5'],
  ['maj', 'b9 13', 'C13b9'],
  ['m', '9', 'Cm9 C-9'],
  ['m', 'maj7', 'Cm7M CmM7 Cm(maj7) Cmmaj7'],
  ['m', '7 b5', 'Cø Cø7 Cm7b5 Cm7(5-) Cm5-/7 Cm7-5'],
  ['m', '7 11', 'Cm7(11) Cm7(4)'],
  ['m', 'add11', 'Cm4'],
])('quality %s with extensions [%s]', (quality, extensions, symbols) => {
  test.each(symbols.split(' '))('is written %s', (symbol) => {
    expect(parseChord(symbol)).toMatchObject({ quality, extensions: extensions.split(' ').filter(Boolean) });
  });
});

test.each(['Bad', 'Do', 'Go', 'Com', 'Amo', 'Ama', 'Amor', 'Add', 'Dom', 'Ebb', 'FACE'])(
  'the word %s is not a chord',
  (word) => {
    expect(parseChord(word)).toBeUndefined();
  },
);

test.each(['', 'H7', 'am', 'Cx9', 'C8', 'Amm', 'G77', 'C7(9', 'C7)', 'C()', 'C/', 'C/H', 'C7,', 'C G'])(
  'the malformed symbol "%s" is not a chord',
  (symbol) => {
    expect(parseChord(symbol)).toBeUndefined();
  },
);

test('every spelling in the table is accepted and written back unchanged', () => {
  const symbols = SUFFIX_PARTS.flatMap((part) => part.spellings).map((spelling) => `F#${spelling}/A`);

  expect(symbols.map((symbol) => formatChord(parseChord(symbol)!))).toEqual(symbols);
});

test('no spelling is in two rows of the table', () => {
  const spellings = SUFFIX_PARTS.flatMap((part) => part.spellings);

  expect(spellings).toEqual([...new Set(spellings)]);
});
