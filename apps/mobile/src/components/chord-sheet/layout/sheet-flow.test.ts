import { buildDisplayLines, parseSheet } from '@setlist/chords';

import { layOutSheet } from './lay-out-sheet.ts';
import { buildSheetFlow, getFlowLinePosition, getFlowOffset } from './sheet-flow.ts';

const VIEWPORT_HEIGHT = 700;
const VERSE = ['[Verse]', ...Array(4).fill('[G]Walking down the [D]road'), ''];

function buildFlow(verseCount: number, columnCount = 2) {
  const lines = buildDisplayLines(parseSheet(Array(verseCount).fill(VERSE).flat().join('\n')));
  const layout = layOutSheet(lines, { width: 330, fontSize: 18, fontScale: 1 });
  return buildSheetFlow(layout, columnCount, VIEWPORT_HEIGHT);
}

test('a sheet of one verse is not split', () => {
  expect(buildFlow(1).pages[0].columns).toHaveLength(1);
});

test('a sheet that would fill one column is shared between two', () => {
  const columnStarts = buildFlow(2).pages[0].columns.map(({ startIndex }) => startIndex);

  expect(columnStarts).toEqual([0, VERSE.length]);
});

test('an odd number of verses is divided between two verses', () => {
  const columnStarts = buildFlow(3).pages[0].columns.map(({ startIndex }) => startIndex);

  expect(columnStarts).toEqual([0, 2 * VERSE.length]);
});

test('every page of a long sheet fits the viewport', () => {
  const heights = buildFlow(30).pages.map(({ height }) => height);

  expect(Math.max(...heights)).toBeLessThan(VIEWPORT_HEIGHT);
});

test.each([1, 2])('an offset converts to its line and back in %i columns', (columnCount) => {
  const flow = buildFlow(30, columnCount);

  expect(getFlowOffset(flow, getFlowLinePosition(flow, 1500))).toBeCloseTo(1500);
});

test("a line at the top of the second column has its page's offset", () => {
  const flow = buildFlow(30);
  const page = flow.pages[1];

  const { sourceLineIndex } = flow.layout.rows[page.columns[1].startIndex];

  expect(getFlowOffset(flow, sourceLineIndex)).toBe(page.offset);
});
