import { getQuantile } from '../lists.ts';
import { formatPositionedText, placeChords } from '../place-chords.ts';
import type { Line } from '../types.ts';

/** Most lines are within a stanza, so this quantile of the leadings is that of lines with no blank between them. */
const USUAL_LEADING_QUANTILE = 0.3;
const MIN_BLANK_LINE_EMS = 0.6;

function canBeUnderChords(line: Line): boolean {
  return line.parsed.kind === 'lyrics' || line.parsed.kind === 'tablature';
}

/** Returns a test for a blank line above `line`. Chords are often closer to their lyrics than other lines are. */
function createBlankLineTest(lines: readonly Line[]): (line: Line, previous: Line) => boolean {
  const isPair = (line: Line, previous: Line | undefined): boolean =>
    previous?.parsed.kind === 'chords' && canBeUnderChords(line);
  const getUsualLeading = (isInPair: boolean): number => {
    const leadings = lines.flatMap((line, index) =>
      isPair(line, lines[index - 1]) === isInPair ? (line.leading ?? []) : [],
    );
    return getQuantile(leadings, USUAL_LEADING_QUANTILE) ?? Infinity;
  };
  const pairLeading = getUsualLeading(true);
  const otherLeading = Math.min(getUsualLeading(false), 2 * pairLeading - 1);
  return (line, previous) => {
    if (line.leading === undefined) return line.parsed.section !== undefined;
    const usualLeading = isPair(line, previous) ? pairLeading : otherLeading;
    return line.leading > usualLeading + MIN_BLANK_LINE_EMS * line.fontSize;
  };
}

/** Returns `lines` as monospace text, with each chord over its syllable and a blank line between stanzas. */
export function formatBody(lines: readonly Line[]): string[] {
  const hasBlankLineAbove = createBlankLineTest(lines);
  const texts: string[] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    if (previous && hasBlankLineAbove(line, previous)) {
      texts.push('', formatPositionedText(line));
    } else if (previous?.parsed.kind === 'chords' && canBeUnderChords(line)) {
      texts.splice(-1, 1, ...placeChords(previous, line));
    } else {
      texts.push(formatPositionedText(line));
    }
  });
  return texts;
}
