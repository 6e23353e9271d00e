import { extractLyrics } from './lyrics.ts';

const SEPARATOR_PATTERN = /['’‘´`ʼ~_·.…‐‑–—-]/;
/** Signs between two letters: `cora-ção`, `d'água`, `a...mor`. */
const INNER_SEPARATOR_PATTERN = new RegExp(
  String.raw`(?<=[\p{L}\p{M}])['’‘´\x60ʼ~_·.…‐‑–—-]+(?=\p{L})`,
  'gu',
);
/** A dash with spaces, which may be punctuation too: `sau - da - de`. */
const SPACED_DASH_PATTERN = new RegExp(String.raw`(?<=[\p{L}\p{M}]) ?[~‐‑–—-][ ~‐‑–—-]*(?=\p{L})`, 'gu');

/**
 * Returns the other spellings of `text`, in which its divided words are whole.
 *
 * @example listJoinedSpellings("d'água sau - da - de") // ['dágua sau - da - de', 'dágua saudade']
 */
export function listJoinedSpellings(text: string): string[] {
  if (!SEPARATOR_PATTERN.test(text)) return [];
  const joinedText = text.replace(INNER_SEPARATOR_PATTERN, '');
  const spellings = new Set([joinedText, joinedText.replace(SPACED_DASH_PATTERN, '')]);
  spellings.delete(text);
  return [...spellings];
}

/** Returns the lyrics of `body` and then their joined spellings, so that `chuva` and `guardachuva` both match. */
export function extractSearchText(body: string): string {
  const lyrics = extractLyrics(body);
  return [lyrics, ...new Set(lyrics.split('\n').flatMap(listJoinedSpellings))].join('\n');
}
