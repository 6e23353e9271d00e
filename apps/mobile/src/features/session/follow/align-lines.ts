import { END_LINE_POSITION } from '@setlist/protocol';

import { listDiffHunks, type DiffHunk } from '../../../components/chord-sheet/diff-hunks.ts';
import { FIRST_IMAGE_POSITION, type LineRange } from './line-range.ts';

/** Bounds the quadratic cost of the comparison. Sheets that differ by more lines are one difference. */
const MAX_EDIT_LINE_COUNT = 200;

/** The start and the end of the song map to themselves. Within a difference, the position is proportional. */
function alignPosition(position: number, hunks: readonly DiffHunk[]): number {
  const firstPosition = position >= FIRST_IMAGE_POSITION ? FIRST_IMAGE_POSITION : 0;
  if (position === firstPosition || position === END_LINE_POSITION) return position;
  let leaderStart = firstPosition;
  let ownStart = firstPosition;
  for (const { firstCount: leaderCount, secondCount: ownCount } of hunks) {
    if (position < leaderStart + leaderCount)
      return ownStart + (position - leaderStart) * (ownCount / leaderCount);
    leaderStart += leaderCount;
    ownStart += ownCount;
  }
  return ownStart + (position - leaderStart);
}

/** Returns the lines or pages of this device's version of a song that `range` denotes in the leader's version. */
export function alignLineRange(
  range: LineRange,
  leaderChecksums: number[],
  ownChecksums: number[],
): LineRange {
  const hunks = listDiffHunks(leaderChecksums, ownChecksums, MAX_EDIT_LINE_COUNT);
  if (hunks.every(({ isDifferent }) => !isDifferent)) return range;
  return { start: alignPosition(range.start, hunks), end: alignPosition(range.end, hunks) };
}
