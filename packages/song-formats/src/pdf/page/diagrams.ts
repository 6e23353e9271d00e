import { parseChord } from '@setlist/chords';

import { splitBefore } from '../lists.ts';
import { groupRows, hasLyricWord, isChordText } from '../phrases.ts';
import type { PdfPage, Phrase } from '../types.ts';

// A chord diagram is drawn with paths or an image. Its text is a chord name, and often finger numbers below it.

/** Finger numbers, open and muted strings, dots, and a fret position such as `3fr` or `5ª`. */
const MARKS_PATTERN = /^(?:[\dxXoOT×•●○ ]+|\d+ ?(?:fr\.?|[ªº°a]))$/;
const MAX_MARK_SCALE = 0.9;
const DIAGRAM_HEIGHT_EMS = 3.5;
const MAX_MARK_DISTANCE_EMS = 8;
const DIAGRAM_HALF_WIDTH_EMS = 3;
const MIN_PATHS_PER_DIAGRAM = 3;
const MIN_AREA_FRACTION_PER_DIAGRAM = 0.003;
const MIN_SERIES_LENGTH = 3;
const MAX_PITCH_ERROR_EMS = 1;

type Graphics = Pick<PdfPage, 'pathCount' | 'imageAreaFraction'>;

function getCenter({ left, right }: Phrase): number {
  return (left + right) / 2;
}

function isBelow(phrase: Phrase, name: Phrase, heightEms: number): boolean {
  const halfWidth = DIAGRAM_HALF_WIDTH_EMS * name.fontSize;
  return (
    phrase.y > name.y + name.fontSize / 4 &&
    phrase.y < name.y + heightEms * name.fontSize &&
    phrase.right > getCenter(name) - halfWidth &&
    phrase.left < getCenter(name) + halfWidth
  );
}

function isMarkOf(mark: Phrase, name: Phrase): boolean {
  return mark.fontSize < MAX_MARK_SCALE * name.fontSize && isBelow(mark, name, MAX_MARK_DISTANCE_EMS);
}

/** Returns whether `names` are different chords at equal distances, as in a legend of diagrams. */
function isLegend(
  names: readonly Phrase[],
  getPosition: (name: Phrase) => number,
  graphics: Graphics,
): boolean {
  const hasGraphics =
    graphics.imageAreaFraction >= MIN_AREA_FRACTION_PER_DIAGRAM * names.length ||
    graphics.pathCount >= MIN_PATHS_PER_DIAGRAM * names.length;
  if (!hasGraphics || names.length < MIN_SERIES_LENGTH) return false;
  if (new Set(names.map((name) => name.text)).size < names.length) return false;
  const pitches = names.slice(1).map((name, index) => getPosition(name) - getPosition(names[index] ?? name));
  const fontSize = names[0]?.fontSize ?? 0;
  const minPitch = Math.min(...pitches);
  return minPitch > 2.5 * fontSize && Math.max(...pitches) - minPitch < MAX_PITCH_ERROR_EMS * fontSize;
}

/** Returns the chords of `names` that are stacked in the margin to the right of `textRight`. */
function findMarginLegends(names: readonly Phrase[], textRight: number, graphics: Graphics): Phrase[] {
  const marginNames = names
    .filter((name) => name.left > textRight)
    .sort((first, second) => getCenter(first) - getCenter(second));
  return splitBefore(marginNames, (name, previous) => getCenter(name) - getCenter(previous) > name.fontSize)
    .map((stack) => stack.sort((first, second) => first.y - second.y))
    .filter((stack) => isLegend(stack, (name) => name.y, graphics))
    .flat();
}

/** Removes the names and the finger numbers of chord diagrams, which would be read as a line of the song. */
export function removeDiagrams(phrases: readonly Phrase[], graphics: Graphics): readonly Phrase[] {
  const marks = phrases.filter((phrase) => MARKS_PATTERN.test(phrase.text));
  if (marks.length === 0 && graphics.pathCount === 0 && graphics.imageAreaFraction === 0) return phrases;
  const texts = phrases.filter((phrase) => !MARKS_PATTERN.test(phrase.text));
  const candidates = texts.filter(
    (name) => parseChord(name.text) && !texts.some((phrase) => isBelow(phrase, name, DIAGRAM_HEIGHT_EMS)),
  );
  if (candidates.length === 0) return phrases;

  // Without finger numbers, a row is a legend only above the song. Further down it is as likely an interlude.
  const songStartY =
    texts.find((phrase) => isChordText(phrase.text.split(' ')[0] ?? '') && !candidates.includes(phrase))?.y ??
    Infinity;
  const isAloneInRow = (row: readonly [Phrase, ...Phrase[]]): boolean =>
    texts.every((phrase) => Math.abs(phrase.y - row[0].y) > 1 || row.includes(phrase));
  const rowNames = groupRows(candidates).filter(
    (row) =>
      row.some((name) => marks.some((mark) => isMarkOf(mark, name))) ||
      (row[0].y < songStartY && isLegend(row, getCenter, graphics) && isAloneInRow(row)),
  );
  const textRight = texts.filter(hasLyricWord).reduce((right, phrase) => Math.max(right, phrase.right), 0);
  const names = new Set([...rowNames.flat(), ...findMarginLegends(candidates, textRight, graphics)]);
  const nameList = [...names];
  const diagramMarks = new Set(marks.filter((mark) => nameList.some((name) => isMarkOf(mark, name))));
  return phrases.filter((phrase) => !names.has(phrase) && !diagramMarks.has(phrase));
}
