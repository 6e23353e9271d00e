import { buildDisplayLines, parseSheet } from '@setlist/chords';

import { layOutSheet } from './lay-out-sheet.ts';
import { retainOffscreenRows } from './retain-offscreen-rows.ts';
import type { SheetLayout } from './types.ts';

const SECOND_ROW = { startIndex: 1, endIndex: 2 };

function layOutThreeRows(symbol: string, fontSize = 18) {
  const lines = parseSheet(`[${symbol}]One\n[${symbol}]Two\n[${symbol}]Three`);
  return layOutSheet(buildDisplayLines(lines), { width: 350, fontSize, fontScale: 1 });
}

function listRowSymbols({ rows }: SheetLayout) {
  return rows.map(({ content }) => (content.kind === 'segments' ? content.segments[0]?.symbol?.text : null));
}

test('only the visible rows take the new content', () => {
  const layout = retainOffscreenRows(layOutThreeRows('A'), layOutThreeRows('G'), SECOND_ROW);

  expect(listRowSymbols(layout)).toEqual(['G', 'A', 'G']);
});

test('an offscreen row with a new height is empty', () => {
  const layout = retainOffscreenRows(layOutThreeRows('G', 12), layOutThreeRows('G'), SECOND_ROW);

  expect(listRowSymbols(layout)).toEqual([null, 'G', null]);
});
