import { buildDisplayLines, parseSheet, type Notation } from '@setlist/chords';
import * as fc from 'fast-check';

import { layOutSheet } from './lay-out-sheet.ts';
import { findRowRange, getLinePositionAtOffset, getOffsetOfLinePosition } from './sheet-position.ts';
import type { SheetLayout } from './types.ts';

const VERSE = '[Verse]\nC            G\nWe count the paper boats along the quay\n\n';
const BODY = `${VERSE.repeat(10)}[Bridge]\n${VERSE.repeat(10)}`;

function buildLayout(body: string, fontSize = 18, notation: Notation = 'chords') {
  return layOutSheet(buildDisplayLines(parseSheet(body), { notation }), {
    width: 280,
    fontSize,
    fontScale: 1,
  });
}

function getBridgeOffset({ rows }: SheetLayout) {
  return rows.find(({ content }) => content.kind === 'section' && content.text === 'Bridge')!.offset;
}

test('an offset survives the conversion to a line position and back', () => {
  const layout = buildLayout(BODY);

  fc.assert(
    fc.property(fc.integer({ min: 0, max: layout.height }), (offset) => {
      expect(getOffsetOfLinePosition(layout, getLinePositionAtOffset(layout, offset))).toBeCloseTo(offset);
    }),
    { seed: 7 },
  );
});

test.each([
  ['font size', buildLayout(BODY, 40)],
  ['notation', buildLayout(BODY, 18, 'lyrics')],
])('a line position addresses the same line in another %s', (_name, followerLayout) => {
  const leaderLayout = buildLayout(BODY);

  const linePosition = getLinePositionAtOffset(leaderLayout, getBridgeOffset(leaderLayout));

  expect(getOffsetOfLinePosition(followerLayout, linePosition)).toBe(getBridgeOffset(followerLayout));
});

test('a line position outside the sheet is clamped', () => {
  const layout = buildLayout(BODY);

  expect([-5, 9999].map((position) => getOffsetOfLinePosition(layout, position))).toEqual([0, layout.height]);
});

test('every offset of an empty sheet is line position 0', () => {
  expect(getLinePositionAtOffset(buildLayout(''), 100)).toBe(0);
});

test('findRowRange includes rows that are partly inside the interval', () => {
  const layout = buildLayout(BODY);

  expect(findRowRange(layout, layout.rows[3]!.offset + 1, layout.rows[6]!.offset + 1)).toEqual({
    startIndex: 3,
    endIndex: 7,
  });
});
