import { listFlaggedTokens, parseSheet } from '@setlist/chords';

const MAX_TOKEN_LENGTH = 14;
const MAX_REPORT_COUNT = 5;

const ROOT = '[A-G][#b♯♭]?';
const QUALITY = 'maj|min|dim|aug|sus|add|alt|omit|[mM]';
/** The only position of an arbitrary letter, so a token cannot spell a word or a longer number. */
const INTERVAL = String.raw`[a-z]?(?:1[0-3]|\d)(?!\d)`;
const BASS = '/[A-Z][#b♯♭]?';
const SIGN = '[-+#♯♭º°øΔ^*/(),]';
const CHORD_SHAPE_PATTERN = new RegExp(`^${ROOT}(?:${QUALITY}|${INTERVAL}|${BASS}|${SIGN})+$`);

/** A flagged token can be a name or a word of the lyrics. Only one that cannot is chord-shaped. */
export function isChordShaped(token: string): boolean {
  return token.length <= MAX_TOKEN_LENGTH && CHORD_SHAPE_PATTERN.test(token);
}

function listUnrecognizedChords(body: string): string[] {
  return listFlaggedTokens(parseSheet(body))
    .filter(({ isUnread }) => !isUnread)
    .map(({ text }) => text)
    .filter(isChordShaped);
}

/** Returns the unrecognized chords to report for a save that replaced `previousBody` with `body`. */
export function listChordsToReport(body: string, previousBody = ''): string[] {
  const tokens = listUnrecognizedChords(body);
  if (tokens.length === 0) return [];
  const previousTokens = new Set(listUnrecognizedChords(previousBody));
  const newTokens = tokens.filter((token) => !previousTokens.has(token));
  return [...new Set(newTokens)].slice(0, MAX_REPORT_COUNT);
}
