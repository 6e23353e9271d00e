import { buildDisplayLines, parseSheet } from '@setlist/chords';
import * as fc from 'fast-check';

import { layOutSheet } from './lay-out-sheet.ts';
import { findPageIndex, paginateSheet } from './paginate-sheet.ts';
import type { SheetLayout } from './types.ts';

/** Each line is about 70 points high. */
function layOutVerses(lineCounts: number[]) {
  const body = lineCounts.map((count) => `[Verse]${'\n[G]Down the road'.repeat(count)}`).join('\n\n');
  return layOutSheet(buildDisplayLines(parseSheet(body)), { width: 500, fontSize: 24, fontScale: 1 });
}

function paginate(layout: SheetLayout, height: number, headerHeight = 0) {
  return paginateSheet(layout, { height, headerHeight, columnCount: 2 });
}

function listColumnRows(layout: SheetLayout, columnHeight: number, headerHeight = 0) {
  return paginate(layout, columnHeight, headerHeight)
    .flatMap(({ columns }) => columns)
    .map(({ startIndex, endIndex }) => layout.rows.slice(startIndex, endIndex));
}

function countLinesPerColumn(lineCounts: number[], columnHeight: number, headerHeight = 0) {
  return listColumnRows(layOutVerses(lineCounts), columnHeight, headerHeight).map(
    (rows) => rows.filter(({ content }) => content.kind === 'segments').length,
  );
}

test('a section that does not fit the rest of a column starts the next one', () => {
  expect(countLinesPerColumn([4, 4, 1], 500)).toEqual([4, 5]);
});

test('a section is split where that saves a page', () => {
  expect(countLinesPerColumn([4, 4, 4], 500)).toEqual([6, 6]);
});

test('a section taller than a column breaks between its lines', () => {
  expect(countLinesPerColumn([1, 10], 500)).toEqual([6, 5]);
});

test('a section label stays with its first line', () => {
  const [, secondColumn] = listColumnRows(layOutVerses([6, 10]), 500);

  expect(secondColumn[0].content.kind).toBe('section');
});

test('the header takes room from the first page only', () => {
  expect(countLinesPerColumn([2, 2, 2, 2], 400, 200)).toEqual([2, 2, 4]);
});

test('an empty sheet has one page', () => {
  expect(paginate(layOutVerses([]), 500)).toHaveLength(1);
});

describe('for any sheet and column height', () => {
  const layouts = fc.array(fc.integer({ min: 1, max: 15 }), { minLength: 1, maxLength: 8 }).map(layOutVerses);
  const columnHeights = fc.integer({ min: 40, max: 900 });

  test('every row but the gaps is in exactly one column, in order', () => {
    const removeGaps = (rows: SheetLayout['rows']) => rows.filter(({ content }) => content.kind !== 'gap');
    fc.assert(
      fc.property(layouts, columnHeights, fc.nat(40), (layout, columnHeight, headerPercent) => {
        const shownRows = listColumnRows(layout, columnHeight, (columnHeight * headerPercent) / 100).flat();
        expect(removeGaps(shownRows)).toEqual(removeGaps(layout.rows));
      }),
      { seed: 1 },
    );
  });

  test('a column of several rows fits', () => {
    fc.assert(
      fc.property(layouts, columnHeights, (layout, columnHeight) => {
        const columns = paginate(layout, columnHeight).flatMap((page) => page.columns);
        const tallColumns = columns.filter(({ scale }) => scale < 1);
        expect(tallColumns.filter(({ startIndex, endIndex }) => endIndex - startIndex > 1)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  test("a page's line position finds that page", () => {
    fc.assert(
      fc.property(layouts, columnHeights, (layout, columnHeight) => {
        const pages = paginate(layout, columnHeight);
        expect(pages.map(({ linePosition }) => findPageIndex(pages, linePosition))).toEqual([
          ...pages.keys(),
        ]);
      }),
      { seed: 1 },
    );
  });
});
