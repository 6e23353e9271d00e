import type { Chord, ParsedLine } from '../types.ts';
import { findUnreadChords } from './unread-chords.ts';
import { createWordReader } from './words.ts';

export interface FlaggedToken {
  text: string;
  lineIndex: number;
  col: number;
  /** Set if `text` is valid chords on a line that is read as text, so that they are not transposed. */
  isUnread?: boolean;
}

/** Returns every chord of `lines` in order, with repetitions, as `detectKey` expects them. */
export function listChords(lines: readonly ParsedLine[]): Chord[] {
  return lines.flatMap((line) => line.tokens.flatMap((token) => token.chord ?? []));
}

/** Returns what looks like chords and is not read as chords. `lineIndex` and `col` count from 0. */
export function listFlaggedTokens(lines: readonly ParsedLine[]): FlaggedToken[] {
  const readWord = createWordReader();
  return lines.flatMap((line, lineIndex): FlaggedToken[] => {
    const unreadChords = findUnreadChords(line, readWord);
    if (unreadChords) return [{ ...unreadChords, lineIndex, isUnread: true }];
    return line.tokens.filter((token) => token.isFlagged).map(({ text, col }) => ({ text, lineIndex, col }));
  });
}
