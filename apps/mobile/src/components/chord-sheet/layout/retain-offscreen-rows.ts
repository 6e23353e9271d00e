import type { RowContent, RowRange, SheetLayout } from './types.ts';

const EMPTY_CONTENT: RowContent = { kind: 'gap' };

/**
 * Returns `layout` with the content of `previousLayout` outside `visibleRange`, so that only the visible rows render
 * again. An offscreen row whose height has changed is emptied, because its content could overflow into the viewport.
 */
export function retainOffscreenRows(
  layout: SheetLayout,
  previousLayout: SheetLayout,
  visibleRange: RowRange,
): SheetLayout {
  if (layout === previousLayout) return layout;
  const rows = layout.rows.map((row, index) => {
    if (index >= visibleRange.startIndex && index < visibleRange.endIndex) return row;
    const previousRow = previousLayout.rows[index];
    return { ...row, content: previousRow?.height === row.height ? previousRow.content : EMPTY_CONTENT };
  });
  return { ...layout, rows };
}
