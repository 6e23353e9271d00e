import * as fc from 'fast-check';
import { SUFFIX_PARTS } from './chord/spellings.ts';
import {
  arrangeSheet,
  convertSheetToDegrees,
  detectKey,
  formatSheet,
  getSyllableIndexes,
  listChords,
  listKeys,
  parseSheet,
  transposeKey,
  transposeSheet,
} from './index.ts';

const PARAMETERS = { seed: 1, numRuns: 500 };
const FRAGMENTS = [
  ...'[](){}|/-:#=*\t\r\n   x27e\u00a0\u200b\u0303',
  '--',
  'Intro',
  'N.C.',
  'xx0232',
  'amor',
  '🎸',
  '\n{key: Eb}\n',
  '{c:',
  '{sot}',
];

const notes = fc.constantFrom(...listKeys('major'), 'C#', 'A#', 'Cb', 'B♭');
const suffixes = fc.oneof(
  fc.constantFrom('', 'm', '7', 'm7(5-)', '6/9', '7(b9,#11)'),
  // A leading accidental would belong to the root.
  fc.constantFrom(
    ...SUFFIX_PARTS.flatMap((part) => part.spellings).filter((spelling) => !/^[#b]/.test(spelling)),
  ),
);
const symbols = fc
  .tuple(notes, suffixes, fc.option(notes, { freq: 2 }))
  .map(([root, suffix, bass]) => root + suffix + (bass ? `/${bass}` : ''));
const chordLines = fc
  .array(fc.tuple(symbols, fc.constantFrom(' ', ' ', '  ', '     ', '\t')), { minLength: 1, maxLength: 5 })
  .map((parts) => parts.flat().join(''));
const bodies = fc.oneof(
  fc.string({ unit: fc.oneof(symbols, fc.constantFrom(...FRAGMENTS), chordLines), maxLength: 30 }),
  fc.string({ unit: 'binary' }),
);
const keys = fc.constantFrom(...listKeys('major'), ...listKeys('minor'));
const shifts = fc.integer({ min: -11, max: 11 });

const listPitches = (lines) =>
  listChords(lines).map(({ root, bass, quality, extensions }) => [root, bass, quality, extensions]);
const listDegrees = (lines) => lines.flatMap((line) => line.tokens.flatMap((token) => token.degree ?? []));

test('formatting a parsed body returns it exactly', async () => {
  await fc.assert(
    fc.property(bodies, (body) => {
      expect(formatSheet(parseSheet(body))).toBe(body);
    }),
    PARAMETERS,
  );
});

test('no body throws', async () => {
  await fc.assert(
    fc.property(
      bodies,
      shifts,
      fc.constantFrom('chords', 'degrees', 'lyrics'),
      (body, transpose, notation) => {
        expect(() => {
          const lines = parseSheet(body);
          formatSheet(
            arrangeSheet(lines, { originalKey: detectKey(listChords(lines)), transpose, notation }).lines,
          );
        }).not.toThrow();
      },
    ),
    PARAMETERS,
  );
});

test('every token is at its col in the text of its line', async () => {
  await fc.assert(
    fc.property(bodies, shifts, (body, semitones) => {
      for (const line of transposeSheet(parseSheet(body), { semitones })) {
        for (const { text, col } of line.tokens) expect(line.text.slice(col, col + text.length)).toBe(text);
      }
    }),
    PARAMETERS,
  );
});

test('shifting by n and then by -n restores every pitch', async () => {
  await fc.assert(
    fc.property(bodies, keys, shifts, (body, writtenKey, semitones) => {
      const shiftedLines = transposeSheet(parseSheet(body), { writtenKey, semitones });

      expect(listPitches(transposeSheet(shiftedLines, { semitones: -semitones }))).toEqual(
        listPitches(parseSheet(body)),
      );
    }),
    PARAMETERS,
  );
});

test('degrees do not depend on transposition', async () => {
  await fc.assert(
    fc.property(bodies, keys, shifts, (body, writtenKey, semitones) => {
      const lines = parseSheet(body);
      const shiftedLines = transposeSheet(lines, { writtenKey, semitones });

      expect(listDegrees(convertSheetToDegrees(shiftedLines, transposeKey(writtenKey, semitones)))).toEqual(
        listDegrees(convertSheetToDegrees(lines, writtenKey)),
      );
    }),
    PARAMETERS,
  );
});

test('every symbol of a chord line is read', async () => {
  await fc.assert(
    fc.property(chordLines, (text) => {
      expect(listChords(parseSheet(text))).toHaveLength(text.trim().split(/\s+/).length);
    }),
    PARAMETERS,
  );
});

test('the text of a transposed chord line reads back as the same chords', async () => {
  await fc.assert(
    fc.property(chordLines, shifts, (text, semitones) => {
      const lines = transposeSheet(parseSheet(text), { semitones });

      expect(listPitches(parseSheet(formatSheet(lines)))).toEqual(listPitches(lines));
    }),
    PARAMETERS,
  );
});

test('in the text of a transposed sheet each chord is over its letter', async () => {
  const lyricText = 'abcdefg hij klmnopqrs tu vwxyz'.repeat(5);
  const listLetters = (body) => {
    const [chordLine, { text }] = parseSheet(body);
    return getSyllableIndexes(chordLine, text)
      .filter((_, tokenIndex) => chordLine.tokens[tokenIndex].chord)
      .map((index) => text[index]);
  };

  await fc.assert(
    fc.property(chordLines, shifts, (chordText, semitones) => {
      const body = `${chordText}\n${lyricText}`;

      expect(listLetters(formatSheet(transposeSheet(parseSheet(body), { semitones })))).toEqual(
        listLetters(body),
      );
    }),
    PARAMETERS,
  );
});
