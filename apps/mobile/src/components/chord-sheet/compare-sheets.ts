import { formatSymbol, type DisplayLine } from '@setlist/chords';
import { diffArrays } from 'diff/lib/diff/array.js';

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
  const changes = diffArrays(current.map(getLineText), other.map(getLineText), {
    maxEditLength: MAX_EDIT_LINE_COUNT,
  });
  if (!changes) return [{ isDifferent: true, current, other }];

  const remainingCurrent = [...current];
  const remainingOther = [...other];
  const hunks: Hunk[] = [];
  for (const { added, removed, count } of changes) {
    const isDifferent = added || removed;
    let hunk = hunks.at(-1);
    if (hunk?.isDifferent !== isDifferent) {
      hunk = { isDifferent, current: [], other: [] };
      hunks.push(hunk);
    }
    if (!added) hunk.current.push(...remainingCurrent.splice(0, count));
    if (!removed) hunk.other.push(...remainingOther.splice(0, count));
  }
  return hunks;
}
