export const SECONDS_PER_MINUTE = 60;

/** @example splitDuration(245) // { minutes: '4', seconds: '05' } */
export function splitDuration(durationSeconds: number): { minutes: string; seconds: string } {
  return {
    minutes: String(Math.floor(durationSeconds / SECONDS_PER_MINUTE)),
    seconds: String(durationSeconds % SECONDS_PER_MINUTE).padStart(2, '0'),
  };
}

/** @example formatSongDuration(245) // '4:05' */
export function formatSongDuration(durationSeconds: number): string {
  const { minutes, seconds } = splitDuration(durationSeconds);
  return `${minutes}:${seconds}`;
}
