import * as fc from 'fast-check';

import { parseSheet } from '../sheet/parse-sheet.ts';
import { arrangeSheet, type ArrangeOptions } from '../transform/arrange-sheet.ts';
import { buildDisplayLines } from './build-display-lines.ts';
import { formatSymbol, splitRaisedSuffix } from './symbols.ts';
import type { DisplayLine } from './types.ts';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

function buildLines(body: string, options: ArrangeOptions = {}) {
  const { lines, notation } = arrangeSheet(parseSheet(body), { originalKey: 'C', ...options });
  return buildDisplayLines(lines, { notation });
}

function formatLine(line: DisplayLine) {
  switch (line.kind) {
    case 'lyrics':
      return line.segments
        .map(({ symbol, text }) => (symbol ? `<${formatSymbol(symbol)}>` : '') + text)
        .join('');
    case 'chords':
      return line.symbols.map(formatSymbol).join(' · ');
    case 'tablature':
      return line.lines.map(({ text }) => text).join('\n');
    case 'section':
      return `§ ${line.text}`;
    case 'comment':
      return `// ${line.text}`;
    case 'gap':
      return '';
  }
}

function formatLines(body: string, options?: ArrangeOptions) {
  return buildLines(body, options).map(formatLine);
}

function formatChorusLines(body: string) {
  return buildLines(body)
    .filter((line) => line.isChorus)
    .map(formatLine);
}

describe('chords over lyrics', () => {
  test.each([
    ['spaces', 'C       G\nCafé na varanda'],
    ['a tab in the chord line', 'C\tG\nCafé na varanda'],
    ['a tab in the lyrics', 'C       G\nCafé na\tvaranda'],
    ['CRLF', 'C       G\r\nCafé na varanda\r\n'],
    ['no-break spaces', `C${'\u00a0'.repeat(7)}G\nCafé\u00a0na\u00a0varanda`],
    ['zero-width spaces', 'C\u200b       G\nCa\u200b\u200bfé na varanda'],
    ['a decomposed accent', 'C       G\nCafe\u0301 na varanda'],
    ['inline chords', '[C]Café na [G]varanda'],
  ])('anchors each chord to its syllable with %s', (_name, body) => {
    expect(formatLines(body)).toEqual(['<C>Café na <G>varanda']);
  });

  test('keeps the syllables when a transposition lengthens adjacent chords', () => {
    expect(formatLines('C F G\nLa la la', { transpose: 1 })).toEqual(['<Db>La<Gb> l<Ab>a la']);
  });

  test('keeps chords that are past the end of the lyrics', () => {
    expect(formatLines('C        F  G\nHome')).toEqual(['<C>Home<F><G>']);
  });

  test('does not put the chords of an intro over the next line', () => {
    expect(formatLines('Intro: C G\nPaper boats')).toEqual(['§ Intro', 'C · G', 'Paper boats']);
  });

  test('the split of the lyrics is the same in every key and notation', () => {
    const chordLine = fc
      .array(
        fc.tuple(
          fc.constantFrom('C', 'Bb', 'F#m7(b5)', 'G/B', '(Am', 'E7)'),
          fc.constantFrom(' ', '   ', '\t'),
        ),
        { minLength: 1 },
      )
      .map((parts) => `D ${parts.flat().join('')}`);
    const notation = fc.constantFrom('chords', 'degrees');
    const removeSymbols = (lines: string[]) => lines.map((line) => line.replace(/<[^>]*>/g, '|'));

    fc.assert(
      fc.property(chordLine, fc.integer({ min: -11, max: 11 }), notation, (chords, transpose, notation) => {
        const body = `${chords}\nWe count the paper boats that drift along the quay`;

        expect(removeSymbols(formatLines(body, { transpose, notation }))).toEqual(
          removeSymbols(formatLines(body)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('lines without lyrics', () => {
  test.each([
    ['bar lines and repeat marks', '| C | G | (2x)', '| · C · | · G · | · (2x)'],
    ['punctuation that touches a chord', '(Am G)', '(Am · G)'],
    ['an instruction of two words', 'C G (let ring)', 'C · G · (let ring)'],
    ['the marks between inline chords', '| [C] | [G] | x2', '| · C · | · G · | · x2'],
  ])('keeps %s', (_name, body, expected) => {
    expect(formatLines(body)).toEqual([expected]);
  });

  test('raises only a degree suffix that starts with a digit', () => {
    const symbols = buildLines('G7/B Am7', { notation: 'degrees' }).flatMap((line) =>
      line.kind === 'chords' ? line.symbols : [],
    );

    expect(symbols.map(splitRaisedSuffix)).toEqual([{ root: '5', suffix: '7', bass: '/7' }, undefined]);
  });
});

describe('labels, comments and gaps', () => {
  test.each([
    ['[Intro] C G', ['§ Intro', 'C · G']],
    ['[Intro] [C] [G]', ['§ Intro', 'C · G']],
    ['Solo: [C] [G]', ['§ Solo', 'C · G']],
    ['[Refrão] (2x)', ['§ Refrão (2x)']],
    ['[Verse] Paper boats', ['§ Verse', 'Paper boats']],
    ['{soc}', ['§ Chorus']],
    ['{sov: Verse 2}', ['§ Verse 2']],
    ['{c: Slowly}', ['// Slowly']],
    ['# Slowly', ['// Slowly']],
    ['{key: D}', ['// Key: D']],
    ['{new_page}\n{textsize: 12}', []],
    ['{meta: backing: RC}\n{X_Midi: 12}\n{image: cover.png}', []],
    ['{define: G base-fret 1 frets 3 2 0 0 0 3}\n{chord: G}', []],
    ['{composer: Ana Lima}', ['// Composer: Ana Lima']],
  ])('shows %j as %j', (body, expected) => {
    expect(formatLines(body)).toEqual(expected);
  });

  test('uses directiveNames for the label of a directive', () => {
    const lines = buildDisplayLines(parseSheet('{t: Chuva}'), {
      directiveNames: new Map([['title', 'Título']]),
    });

    expect(lines).toMatchObject([{ kind: 'comment', text: 'Título: Chuva' }]);
  });

  test('uses sectionNames for a directive without a label', () => {
    const lines = buildDisplayLines(parseSheet('{soc}'), { sectionNames: { chorus: 'Refrão' } });

    expect(lines.map(formatLine)).toEqual(['§ Refrão']);
  });

  test('reduces blank lines to one gap between stanzas', () => {
    expect(formatLines('\n\nPaper boats\n\n\nDrift away\n\n')).toEqual(['Paper boats', '', 'Drift away']);
  });

  test('puts a gap before a label and none after it', () => {
    expect(formatLines('Paper boats\n[Bridge]\n\nDrift away')).toEqual([
      'Paper boats',
      '',
      '§ Bridge',
      'Drift away',
    ]);
  });

  test('gives each line the index of its first source line', () => {
    const lines = buildLines('[Verse]\nC\nPaper boats\n\n\nG\nDrift away');

    expect(lines.map((line) => line.sourceLineIndex)).toEqual([0, 1, 3, 5]);
  });
});

describe('a chorus', () => {
  test('runs to the next label in a sheet that labels its verses', () => {
    expect(formatChorusLines('[Chorus]\nSail on\n\nSail home\n\n[Verse]\nPaper boats')).toEqual([
      '§ Chorus',
      'Sail on',
      '',
      'Sail home',
    ]);
  });

  test('ends at a blank line in a sheet that labels no verse', () => {
    expect(formatChorusLines('[Refrão]\n\nSail on\n\nPaper boats')).toEqual(['§ Refrão', 'Sail on']);
  });

  test('runs from {soc} to {eoc}', () => {
    expect(formatChorusLines('{soc}\nSail on\n\nSail home\n{eoc}\nPaper boats')).toEqual([
      '§ Chorus',
      'Sail on',
      '',
      'Sail home',
    ]);
  });

  test('that {chorus} repeats does not include the next line', () => {
    expect(formatChorusLines('{chorus}\nPaper boats')).toEqual(['§ Chorus']);
  });
});

describe('tablature', () => {
  const STAFF = 'e|--0--3----1--|\nB|--1--0----1--|';

  test('keeps transposed chords at their columns above the staff', () => {
    expect(formatLines(`    C  G    F\n${STAFF}`, { transpose: 1 })).toEqual([`    Db Ab   Gb\n${STAFF}`]);
  });

  test('raises the digits of a degree suffix', () => {
    expect(formatLines(`    G7\n${STAFF}`, { notation: 'degrees' })).toEqual([`    5⁷\n${STAFF}`]);
  });

  test('includes the strumming arrows under the staff, and not the lyrics', () => {
    expect(formatLines(`${STAFF}\n    ↓  ↑\nPaper boats`)).toEqual([`${STAFF}\n    ↓  ↑`, 'Paper boats']);
  });
});

describe('lyrics notation', () => {
  const BODY = '[Intro] C G\ne|--0--3--|\n\nC        G\n   Paper   bo__ats\n[F]Drift a[C]way';

  test('omits chords, tablature and padding', () => {
    expect(formatLines(BODY, { notation: 'lyrics' })).toEqual(['§ Intro', '', 'Paper boats', 'Drift away']);
  });

  test('keeps the source line indexes', () => {
    expect(buildLines(BODY, { notation: 'lyrics' }).at(-1)?.sourceLineIndex).toBe(5);
  });
});

test('every letter and digit of a body without directives is shown', () => {
  const fragment = fc.constantFrom(
    'C',
    'Am7',
    'Cx9',
    '[G]',
    '[Intro]',
    'Solo:',
    '(2x)',
    'boats',
    'maré',
    'e|--3--',
    ...'[]()|#\t',
    ' ',
    '  ',
    '\n',
    '\r\n',
  );
  const sortCharacters = (text: string) => (text.match(/[\p{L}\d]/gu) ?? []).sort().join('');

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30, size: 'max' }), (fragments) => {
      const body = fragments.join('');

      expect(sortCharacters(formatLines(body).join(''))).toBe(sortCharacters(body));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});
