import { formatSymbol, type DisplayLine, type DisplaySymbol } from '@setlist/chords';
import { diffArrays } from 'diff/lib/diff/array.js';

import { compareSheets } from '../../components/chord-sheet/compare-sheets.ts';

/** Bounds the quadratic cost of the comparison. In a larger change no chord is marked. */
const MAX_EDIT_SYMBOL_COUNT = 100;

/** Adjacent lines that a suggestion replaces, adds or removes. */
export interface SheetChange {
  /** The label of the section that the change is in, if it has one. */
  sectionName: string | undefined;
  removedLines: DisplayLine[];
  addedLines: DisplayLine[];
  /** The chords of either side that the other side lacks. */
  changedSymbols: Set<DisplaySymbol>;
  /** True if one of `removedLines` was written after the suggestion's base. */
  isConflict: boolean;
}

function listSymbols(lines: DisplayLine[]): DisplaySymbol[] {
  return lines.flatMap((line) => {
    if (line.kind === 'chords') return line.symbols;
    return line.kind === 'lyrics' ? line.segments.flatMap(({ symbol }) => symbol ?? []) : [];
  });
}

function findChangedSymbols(removedLines: DisplayLine[], addedLines: DisplayLine[]): Set<DisplaySymbol> {
  const differences = diffArrays(listSymbols(removedLines), listSymbols(addedLines), {
    comparator: (first, second) => formatSymbol(first) === formatSymbol(second),
    maxEditLength: MAX_EDIT_SYMBOL_COUNT,
  });
  return new Set(differences?.flatMap(({ added, removed, value }) => (added || removed ? value : [])));
}

function omitGaps(lines: DisplayLine[]): DisplayLine[] {
  return lines.filter((line) => line.kind !== 'gap');
}

/**
 * Returns what a reader sees change from `before` to `after`. Blank lines alone are no change. `base` is what the
 * suggestion was written on.
 */
export function listSheetChanges(
  before: DisplayLine[],
  after: DisplayLine[],
  base: DisplayLine[],
): SheetChange[] {
  const laterLines = new Set(
    compareSheets(base, before).flatMap((hunk) => (hunk.isDifferent ? hunk.other : [])),
  );
  const changes: SheetChange[] = [];
  let sectionName: string | undefined;
  for (const hunk of compareSheets(before, after)) {
    const [removedLines, addedLines] = [omitGaps(hunk.current), omitGaps(hunk.other)];
    const [firstLine] = [...addedLines, ...removedLines];
    if (hunk.isDifferent && firstLine) {
      changes.push({
        sectionName: firstLine.kind === 'section' ? undefined : sectionName,
        removedLines,
        addedLines,
        changedSymbols: findChangedSymbols(removedLines, addedLines),
        isConflict: removedLines.some((line) => laterLines.has(line)),
      });
    }
    for (const line of addedLines) if (line.kind === 'section') sectionName = line.text;
  }
  return changes;
}
