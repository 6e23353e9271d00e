import { convertSheetToDegrees, formatSheet, parseSheet, transposeSheet } from '../index.ts';
// Inputs modelled on public bug reports of other readers. The expected values are model-labelled.
import cases from './sheet-cases.json' with { type: 'json' };

test.each(cases)(
  '$name',
  ({ body, writtenKey, semitones, notation, expectedChords, expectedUnchanged = [], expectedColumns }) => {
    const lines =
      notation === 'degrees'
        ? convertSheetToDegrees(parseSheet(body), writtenKey)
        : transposeSheet(parseSheet(body), { writtenKey, semitones });

    const chordTokens = lines.flatMap((line) => line.tokens).filter((token) => token.chord);
    expect(chordTokens.map((token) => token.text)).toEqual(expectedChords);
    for (const text of expectedUnchanged) expect(formatSheet(lines)).toContain(text);
    if (expectedColumns) expect(chordTokens.map((token) => token.col)).toEqual(expectedColumns);
  },
);
