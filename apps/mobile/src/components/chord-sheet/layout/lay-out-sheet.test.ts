import { buildDisplayLines, parseSheet, type DisplaySegment } from '@setlist/chords';
import * as fc from 'fast-check';

import { layOutSheet, type LayoutOptions } from './lay-out-sheet.ts';
import { measureSymbol, measureText } from './text-width.ts';
import type { SegmentsContent, SheetLayout } from './types.ts';

function buildLayout(body: string, options: Partial<LayoutOptions> = {}) {
  return layOutSheet(buildDisplayLines(parseSheet(body)), {
    width: 350,
    fontSize: 18,
    fontScale: 1,
    ...options,
  });
}

function getSegmentRows({ rows }: SheetLayout) {
  return rows.flatMap(({ content }) => (content.kind === 'segments' ? content : []));
}

function formatSegments(segments: readonly DisplaySegment[]) {
  return segments.map(({ symbol, text }) => (symbol ? `[${symbol.text}]` : '') + text).join('');
}

function formatRows(body: string, options?: Partial<LayoutOptions>) {
  return getSegmentRows(buildLayout(body, options)).map(({ segments }) => formatSegments(segments));
}

/** Adds up the columns of a row as flexbox does. */
function measureRow({ segments, symbolSpacing, indent }: SegmentsContent, { metrics }: SheetLayout) {
  return segments.reduce((width, { symbol, symbolScale, text, hasJoiner }, index) => {
    const spacing = index === segments.length - 1 ? 0 : symbolSpacing;
    const symbolWidth = symbol ? measureSymbol(symbol, metrics) * symbolScale + spacing : 0;
    const textWidth = measureText(text, 'regular', metrics.lyrics.fontSize);
    return width + Math.max(symbolWidth, textWidth + (hasJoiner ? metrics.minJoinerWidth : 0));
  }, indent);
}

test('a chord wraps with its word', () => {
  expect(formatRows('[C]We count the [G]paper boats', { width: 150 })).toEqual([
    '[C]We count the',
    '[G]paper boats',
  ]);
});

test('a word with a chord inside wraps as a whole', () => {
  expect(formatRows('We carry the lan[G]tern', { width: 150 })).toEqual(['We carry', 'the lan[G]tern']);
});

test('the rows of a wrapped line are even', () => {
  expect(formatRows('We count the paper boats along the quay', { width: 320 })).toEqual([
    'We count the paper',
    'boats along the quay',
  ]);
});

test('a line wraps at a comma near its middle', () => {
  expect(formatRows('We count the paper boats, along the quay', { width: 320 })).toEqual([
    'We count the paper boats,',
    'along the quay',
  ]);
});

test('a long last word is not left alone', () => {
  expect(formatRows('We go on so unquestionably', { width: 190 })).toEqual(['We go on', 'so unquestionably']);
});

test('the rows after the first are indented', () => {
  const layout = buildLayout('We count the paper boats', { width: 150 });

  expect(getSegmentRows(layout).map(({ indent }) => indent)).toEqual([0, layout.metrics.wrappedRowIndent]);
});

test('a word that fits only without the indent is not split', () => {
  expect(formatRows('Oh unquestionably', { width: 140 })).toEqual(['Oh', 'unquestionably']);
});

test('a word wider than the row is split', () => {
  expect(formatRows('Inconstitucional', { width: 200, fontSize: 40 })).toEqual(['Inconstitu', 'cional']);
});

test('chords after the lyrics wrap with the last word', () => {
  expect(formatRows('We count the boats[Am][G]', { width: 180 })).toEqual(['We count', 'the boats[Am][G]']);
});

test('a long chord overhangs the next words of a wrapped row', () => {
  const [row] = getSegmentRows(buildLayout('[C#m7(b5)]I go on counting paper boats at sea', { width: 170 }));

  expect(row?.segments.map((segment) => segment.text)).toEqual(['I go on']);
});

test.each([
  ['chords that would touch inside a word', '[C#m7(b5)]lan[G]tern', true],
  ['chords that would touch between words', '[C#m7(b5)]Oh [G]no', false],
  ['chords with room inside a word', '[C]lan[G]tern', false],
])('hasJoiner for %s', (_name, body, expected) => {
  expect(getSegmentRows(buildLayout(body))[0]?.segments[0]?.hasJoiner).toBe(expected);
});

test('a row without chords has no room for them', () => {
  const { rows, metrics } = buildLayout('[C]Paper boats\nDrift away');

  expect(rows[0]!.height - rows[1]!.height).toBe(metrics.chord.lineHeight);
});

test('the system font scale wraps lyrics as a larger font size does', () => {
  const body = '[C]We count the [G]paper boats along the [F]quay';

  expect(formatRows(body, { fontSize: 18, fontScale: 2 })).toEqual(formatRows(body, { fontSize: 36 }));
});

test.each([
  [10, false],
  [80, true],
])('tablature of %i columns stays in one row, with isWiderThanRow %s', (columnCount, isWiderThanRow) => {
  const { rows } = buildLayout(`e|${'-'.repeat(columnCount)}|\nB|${'-'.repeat(columnCount)}|`);

  expect(rows).toMatchObject([{ content: { kind: 'tablature', isWiderThanRow } }]);
});

test('a section starts at the first row and after each gap', () => {
  const { rows } = buildLayout('Paper boats\nDrift away\n[Chorus]\nSail on\n\nSail home');

  expect(rows.filter((row) => row.isSectionStart).map((row) => row.sourceLineIndex)).toEqual([0, 2, 5]);
});

describe('at any width and font size', () => {
  const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };
  const fragment = fc.constantFrom(
    '[C]',
    '[F#m7(b5)/C#]',
    '[Am]',
    'a',
    'lantern',
    'coração',
    ', ',
    ' ',
    ' ',
    '    ',
  );
  const line = fc
    .array(fragment, { maxLength: 30, size: 'max' })
    .map((fragments) => `Oh${fragments.join('')}`);
  const options = fc.record({
    width: fc.integer({ min: 240, max: 800 }),
    fontSize: fc.integer({ min: 12, max: 40 }),
    fontScale: fc.constantFrom(1, 1.3, 2),
  });

  test('no row is wider than the sheet', () => {
    fc.assert(
      fc.property(line, options, (body, options) => {
        const layout = buildLayout(body, options);

        for (const row of getSegmentRows(layout))
          expect(measureRow(row, layout)).toBeLessThanOrEqual(layout.width);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('wrapping keeps every chord before the same letter', () => {
    fc.assert(
      fc.property(line, options, (body, options) => {
        expect(formatRows(body, options).join('').replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('each row starts where the previous one ends', () => {
    fc.assert(
      fc.property(line, options, (body, options) => {
        const { rows, height } = buildLayout(`[Verse]\n${body}\n\n${body}`, options);

        expect([...rows.map((row) => row.offset), height]).toEqual([
          0,
          ...rows.map((row) => row.offset + row.height),
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
