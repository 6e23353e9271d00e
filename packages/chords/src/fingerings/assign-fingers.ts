import type { FingerPosition, Frets } from './types.ts';

type Position = Omit<FingerPosition, 'finger'>;

const FINGER_COUNT = 4;
const RING_FINGER = 3;
const MIN_TREBLE_BARRE_STRING_COUNT = 3;

export function isBarre(position: Position): boolean {
  return position.lastStringIndex > position.firstStringIndex;
}

/**
 * Returns the finger positions for `frets`, or undefined if one hand cannot press them.
 * The thumb is not used.
 */
export function assignFingers(frets: Frets): FingerPosition[] | undefined {
  const positions = listPositions(frets);
  const lowestFret = positions[0]?.fret ?? 0;
  const barredPositions = mergeIntoBarre(positions, frets, lowestFret);
  const separateFingers = isBarrePreferred(frets, lowestFret) ? undefined : numberFingers(positions);

  return separateFingers ?? numberFingers(barredPositions) ?? assignTrebleBarre(barredPositions, frets);
}

/** Returns one position per pressed string, in finger order: by fret, then from the leftmost string. */
export function listPositions(frets: Frets): Position[] {
  const positions: Position[] = [];
  frets.forEach((fret, stringIndex) => {
    if (fret) positions.push({ fret, firstStringIndex: stringIndex, lastStringIndex: stringIndex });
  });
  return positions.sort((a, b) => a.fret - b.fret || a.firstStringIndex - b.firstStringIndex);
}

/** Adjacent strings at `lowestFret` take a barre even if there are fingers to spare, as in `xx0211`. */
function isBarrePreferred(frets: Frets, lowestFret: number): boolean {
  const hasAdjacentStrings = frets.some((fret, index) => fret === lowestFret && frets[index + 1] === fret);
  return hasAdjacentStrings && frets.at(-1) !== null;
}

/** Replaces the positions at `barreFret` with one barre. Returns `positions` if no barre fits there. */
function mergeIntoBarre(positions: Position[], frets: Frets, barreFret: number): Position[] {
  const firstStringIndex = frets.indexOf(barreFret);
  const lastStringIndex = frets.lastIndexOf(barreFret);
  // The finger enters from the last string, so it also covers the strings after `lastStringIndex`.
  const isObstructed = frets.some(
    (fret, index) => index > firstStringIndex && (fret === null ? index < lastStringIndex : fret < barreFret),
  );
  if (isObstructed) return positions;

  return positions
    .filter((position) => position.fret !== barreFret || position.firstStringIndex === firstStringIndex)
    .map((position) => (position.fret === barreFret ? { ...position, lastStringIndex } : position));
}

/** Bars the last three or more strings if they share the highest fret, as in `x32333`. */
function assignTrebleBarre(positions: Position[], frets: Frets): FingerPosition[] | undefined {
  const highestFret = positions.at(-1)?.fret ?? 0;
  const firstStringIndex = frets.findLastIndex((fret) => fret !== highestFret) + 1;
  if (frets.length - firstStringIndex < MIN_TREBLE_BARRE_STRING_COUNT) return undefined;

  const fingerPositions = numberFingers([
    ...positions.filter((position) => position.firstStringIndex < firstStringIndex),
    { fret: highestFret, firstStringIndex, lastStringIndex: frets.length - 1 },
  ]);
  // The little finger can hold a barre only while the middle and ring fingers are free.
  const isPlayable = fingerPositions?.at(-1)?.finger === RING_FINGER || fingerPositions?.length === 2;
  return isPlayable ? fingerPositions : undefined;
}

/** Assigns one finger per fret where enough fingers remain. Returns undefined if a position is out of reach. */
function numberFingers(positions: readonly Position[]): FingerPosition[] | undefined {
  if (positions.length > FINGER_COUNT) return undefined;

  const fingerPositions: FingerPosition[] = [];
  for (const { fret, firstStringIndex, lastStringIndex } of positions) {
    const previous = fingerPositions.at(-1);
    const remainingCount = positions.length - fingerPositions.length - 1;
    const preferredFinger = previous
      ? previous.finger + Math.max(1, fret - previous.fret)
      : getFirstFinger(fret, positions);
    const finger = Math.min(preferredFinger, FINGER_COUNT - remainingCount);
    if (previous && fret - previous.fret > getMaxFretDistance(previous.finger, finger)) return undefined;
    fingerPositions.push({ finger, fret, firstStringIndex, lastStringIndex });
  }
  return fingerPositions;
}

/** A shape of one or two notes within the first three frets uses the finger that has the fret's number. */
function getFirstFinger(lowestFret: number, positions: readonly Position[]): number {
  const isSparseOpenShape =
    positions.length <= 2 && positions.every((position) => position.fret <= 3 && !isBarre(position));
  return isSparseOpenShape ? lowestFret : 1;
}

/** Two fingers stretch one fret past one finger per fret, except for the middle and ring fingers. */
function getMaxFretDistance(lowerFinger: number, higherFinger: number): number {
  const fingerDistance = higherFinger - lowerFinger;
  return higherFinger === RING_FINGER && fingerDistance === 1 ? 1 : fingerDistance + 1;
}
