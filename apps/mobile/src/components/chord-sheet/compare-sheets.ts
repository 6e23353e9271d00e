import { formatSymbol, type DisplayLine } from '@setlist/chords';

import { listDiffHunks } from './diff-hunks.ts';

/** Bounds the quadratic cost of the comparison. Sheets that differ by more lines are one difference. */
const MAX_EDIT_LINE_COUNT = 500;

/** A run of lines that are all the same, or all different, in two versions of a sheet. */
export interface Hunk {
  isDifferent: boolean;
  current: DisplayLine[];
  other: DisplayLine[];
}

/** Returns what `line` shows, so that inline chords equal the same chords typed over the lyrics. */
function getLineText(line: DisplayLine): string {
  switch (line.kind) {
    case 'lyrics':
      return line.segments
        .map(({ symbol, text }) => (symbol ? `[${formatSymbol(symbol)}]${text}` : text))
        .join('');
    case 'chords':
      return line.symbols.map(formatSymbol).join(' ');
    case 'tablature':
      return line.lines.map(({ text }) => text).join('\n');
    case 'section':
    case 'comment':
      return line.text;
    case 'gap':
      return '';
  }
}

/** Splits both versions into hunks that can be shown side by side. Every line is in exactly one hunk. */
export function compareSheets(current: DisplayLine[], other: DisplayLine[]): Hunk[] {
  const hunks = listDiffHunks(current.map(getLineText), other.map(getLineText), MAX_EDIT_LINE_COUNT);
  const remainingCurrent = [...current];
  const remainingOther = [...other];
  return hunks.map(({ isDifferent, firstCount, secondCount }) => ({
    isDifferent,
    current: remainingCurrent.splice(0, firstCount),
    other: remainingOther.splice(0, secondCount),
  }));
}
