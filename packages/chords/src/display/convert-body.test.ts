import * as fc from 'fast-check';

import { formatChord } from '../chord/parse-chord.ts';
import { listChords } from '../sheet/list-tokens.ts';
import { parseSheet } from '../sheet/parse-sheet.ts';
import { convertToChordsOverLyrics, convertToInlineChords } from './convert-body.ts';

describe('convertToInlineChords', () => {
  test.each([
    ['puts each chord before its syllable', 'C      G\nThe lantern', '[C]The lan[G]tern'],
    ['appends chords that are past the lyrics', 'C      F G\nHome', '[C]Home [F] [G]'],
    ['leaves bar lines outside the brackets', '| C | G | 2x', '| [C] | [G] | 2x'],
    ['writes an instruction as an annotation', 'C G (hold)', '[C] [G] [*(hold)]'],
    ['moves a leading label to its own line', 'Intro: C G', '[Intro]\n[C] [G]'],
    ['keeps CRLF', 'C\r\nHome\r\nAgain', '[C]Home\r\nAgain'],
    ['keeps a chord line above tablature', '   C\ne|--0--3--|', '   C\ne|--0--3--|'],
  ])('%s', (_name, body, expected) => {
    expect(convertToInlineChords(body)).toBe(expected);
  });
});

describe('convertToChordsOverLyrics', () => {
  test.each([
    ['puts each chord over its syllable', '[C]The lan[G]tern', 'C      G\nThe lantern'],
    ['pads between words with spaces', '[Cmaj7]Oh [G]no', 'Cmaj7 G\nOh    no'],
    ['pads inside a word with hyphens', '[Cmaj7]lan[G]tern', 'Cmaj7 G\nlan---tern'],
    ['never pads with one hyphen', '[Am7]Sau[G]dade', 'Am7  G\nSau--dade'],
    ['pads beside a written hyphen with underscores', '[Cmaj7]bem-[G]te', 'Cmaj7 G\nbem-__te'],
    ['keeps a line whose lyric would be read as a label', '[G]Chorus', '[G]Chorus'],
    ['counts a decomposed accent as one column', '[C]Cafe\u0301 [G]frio', 'C    G\nCafé frio'],
    ['separates chords that stand alone from the next lyrics', '[C] [G]\nHome', 'C  G\n\nHome'],
    ['keeps a line whose lyric would be read as a chord', '[G]Em7', '[G]Em7'],
    ['keeps directives and labels', '{key: G}\n[Chorus]', '{key: G}\n[Chorus]'],
  ])('%s', (_name, body, expected) => {
    expect(convertToChordsOverLyrics(body)).toBe(expected);
  });
});

test.each([convertToInlineChords, convertToChordsOverLyrics])(
  '%p keeps the chords and their order',
  async (convertBody) => {
    const line = fc.constantFrom(
      'C   G/B',
      '(Am  F7M) 2x',
      '[Intro] D',
      '| E | A |',
      'Paper boats',
      'Oh',
      '[Dm7]Vem [G]cá',
      '[C][G]',
      '[N.C.]Wait',
      'e|--0--3--|',
      '',
    );
    const listChordNames = (body: string) => listChords(parseSheet(body)).map(formatChord);

    await fc.assert(
      fc.property(fc.array(line), (lines) => {
        const body = lines.join('\n');

        expect(listChordNames(convertBody(body))).toEqual(listChordNames(body));
      }),
      { seed: 7, numRuns: 300 },
    );
  },
);

describe('converting to chords over lyrics and back', () => {
  const convertTwice = (body: string) => convertToInlineChords(convertToChordsOverLyrics(body));

  test.each([
    '[Am7]Sau[G/B]dade do [C7M]ve[F#m7(b5)]lho',
    '[F#m7(b5)]a[B7(b9)]mor [Em]meu',
    '[Am7(11)]E[G]LA',
    '[Am7]bem-[G]te-vi',
    '[Cmaj7]bem[G]-te-vi',
    "[Cmaj7]d'[G]água",
    '[Cmaj7]Oh [G]no',
    '[Cmaj7]Oh[G] no',
    'lan[C][G]tern',
    '[C][G]home',
    '[C] [G]home',
    '[C]Home[G]',
    '[C]Home [G]',
    '[C]sau - [G]da - de',
    '[G]Outro',
  ])('restores %j', (body) => {
    expect(convertTwice(body)).toBe(body);
  });

  test('restores chords on any syllables', async () => {
    const chord = fc.constantFrom('', '[C]', '[Am7]', '[F#m7(b5)]', '[G][D/F#]');
    const syllable = fc.constantFrom('o', 've', 'ção', 'lho ', 'mar, ', 'bem-', "d'", 'guarda');

    await fc.assert(
      fc.property(fc.array(fc.tuple(chord, syllable)), (parts) => {
        const body = `${parts.flat().join('')}[G]luz`;

        expect(convertTwice(body)).toBe(body);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
