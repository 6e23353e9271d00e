import { formatRemarks, type SetlistRow } from '../setlist-rows.ts';

// The print engine runs no script, so the type size is computed here. Lengths are in ems unless stated.

export const SONG_HEIGHT = 1.4;
export const REMARKS_HEIGHT = 0.55;
export const HEADING_HEIGHT = 1.25;
export const COLUMN_GAP = 0.9;
export const KEY_WIDTH = 2.5;
const DIGIT_WIDTH = 0.36;
const POSITION_PADDING = 0.35;

const MAX_FONT_POINTS = 46;
const COLUMN_COUNTS = [1, 2, 3, 4, 5];
/** Upper estimates for a bold sans-serif font. */
const WIDE_CHARACTER_WIDTH = 0.78;
const NARROW_CHARACTER_WIDTH = 0.32;
const CHARACTER_WIDTH = 0.6;
/** The share of titles that fit at full size. The others shrink, so one long title does not shrink the list. */
const FULL_SIZE_TITLE_SHARE = 0.75;
const MAX_TITLE_WIDTH = 16;
const WIDE_CHARACTER_PATTERN = new RegExp(String.raw`[\p{Lu}mw]`, 'u');

export interface FloorLayout {
  columns: SetlistRow[][];
  fontPoints: number;
  positionWidth: number;
  titleWidth: number;
}

export function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => {
    if (/[ fijlrtí.,'!()-]/.test(character)) return width + NARROW_CHARACTER_WIDTH;
    return width + (WIDE_CHARACTER_PATTERN.test(character) ? WIDE_CHARACTER_WIDTH : CHARACTER_WIDTH);
  }, 0);
}

function sumHeights(rows: readonly SetlistRow[]): number {
  return rows.reduce((height, row) => {
    if (row.kind === 'heading') return height + HEADING_HEIGHT;
    return height + SONG_HEIGHT + (formatRemarks(row) ? REMARKS_HEIGHT : 0);
  }, 0);
}

/** Splits `rows` into columns of similar height. A heading stays with the song after it. */
function splitColumns(rows: readonly SetlistRow[], columnCount: number): SetlistRow[][] {
  const columnHeight = sumHeights(rows) / columnCount;
  const columns: SetlistRow[][] = [[]];
  let offset = 0;
  for (const [index, row] of rows.entries()) {
    const rowHeight = sumHeights([row]);
    const followsHeading = row.kind === 'song' && rows[index - 1]?.kind === 'heading';
    if (offset + rowHeight / 2 > columns.length * columnHeight && index > 0 && !followsHeading)
      columns.push([]);
    columns.at(-1)?.push(row);
    offset += rowHeight;
  }
  return columns;
}

/** Returns the layout with the largest type that fits `rows` in an area given in points. */
export function layOutFloorList(
  rows: readonly SetlistRow[],
  widthPoints: number,
  heightPoints: number,
): FloorLayout {
  const titleWidths = rows
    .flatMap((row) =>
      row.kind === 'song' ? Math.min(MAX_TITLE_WIDTH, estimateTextWidth(row.song.title)) : [],
    )
    .sort((first, second) => first - second);
  const typicalTitleWidth = titleWidths[Math.ceil(titleWidths.length * FULL_SIZE_TITLE_SHARE) - 1] ?? 0;
  const positionWidth = String(titleWidths.length).length * DIGIT_WIDTH + POSITION_PADDING;

  const layouts = COLUMN_COUNTS.map((columnCount): FloorLayout => {
    const columns = splitColumns(rows, columnCount);
    const fixedWidth = columns.length * (positionWidth + KEY_WIDTH) + (columns.length - 1) * COLUMN_GAP;
    const fontPoints = Math.min(
      MAX_FONT_POINTS,
      heightPoints / Math.max(...columns.map(sumHeights)),
      widthPoints / (fixedWidth + columns.length * typicalTitleWidth),
    );
    return {
      columns,
      fontPoints,
      positionWidth,
      titleWidth: (widthPoints / fontPoints - fixedWidth) / columns.length,
    };
  });
  return layouts.reduce((best, layout) => (layout.fontPoints > best.fontPoints ? layout : best));
}
