const DEFAULT_BEAT_COUNT = 4;
/** The fraction of a beat over which its light fades. */
const FADE_RATIO = 0.7;

/** Returns the beats that a musician counts in a bar. A compound meter has one per three eighths: 6/8 has two. */
export function countBeatsPerBar(timeSignature: string | null): number {
  const [noteCount = DEFAULT_BEAT_COUNT, noteValue = 4] = timeSignature?.split('/').map(Number) ?? [];
  const isCompound = noteValue >= 8 && noteCount > 3 && noteCount % 3 === 0;
  return isCompound ? noteCount / 3 : noteCount;
}

/**
 * Returns the fractional beat index in the bar, from 0 to `beatsPerBar`. It depends on the total `elapsedMs`
 * and not on a sum of intervals, so a late frame causes no drift.
 */
export function getBeatPosition(elapsedMs: number, bpm: number, beatsPerBar: number): number {
  'worklet';
  return ((elapsedMs * bpm) / 60_000) % beatsPerBar;
}

/** Returns 1 at the start of beat `beatIndex`, fading to 0 before the next beat. */
export function getBeatIntensity(beatPosition: number, beatIndex: number): number {
  'worklet';
  return beatPosition < beatIndex ? 0 : Math.max(0, 1 - (beatPosition - beatIndex) / FADE_RATIO);
}
