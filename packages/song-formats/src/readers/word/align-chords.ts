import { parseSheet, type ParsedLine } from '@setlist/chords';

import { findNearestIndex, placeChords } from '../../pdf/place-chords.ts';
import type { PositionedText } from '../../pdf/types.ts';

interface LinePair {
  chordLineIndex: number;
  chords: PositionedText;
  lyrics: PositionedText;
  /** The index of each chord in `chords.text`. */
  chordIndexes: number[];
}

function startsWord(text: string, index: number): boolean {
  return /\S/.test(text.charAt(index)) && /^\s?$/.test(text.charAt(index - 1));
}

/** Returns the index of the lyric character under `x`. Padding with spaces is inexact, so a space yields to its word. */
function findSyllableIndex(lyrics: PositionedText, x: number): number {
  const index = findNearestIndex(lyrics, x, lyrics.fontSize);
  const isBeforeWord = lyrics.text[index] === ' ' && startsWord(lyrics.text, index + 1);
  return isBeforeWord ? index + 1 : index;
}

/**
 * Returns whether the chords start more words when they are counted in columns than where Word draws them. They do
 * in a sheet that was pasted from a site into a proportional font and never aligned again.
 */
function isAlignedInColumns(pairs: readonly LinePair[]): boolean {
  let balance = 0;
  for (const { chords, lyrics, chordIndexes } of pairs) {
    for (const index of chordIndexes) {
      balance += Number(startsWord(lyrics.text, index));
      balance -= Number(startsWord(lyrics.text, findSyllableIndex(lyrics, chords.xs[index] ?? 0)));
    }
  }
  return balance > 0;
}

function placePair({ chords, lyrics, chordIndexes }: LinePair): [string, string] {
  const xs = chords.xs.map((x, index) => {
    const isOverLyrics = chordIndexes.includes(index) && x >= (lyrics.xs[0] ?? 0);
    return isOverLyrics ? (lyrics.xs[findSyllableIndex(lyrics, x)] ?? x) : x;
  });
  return placeChords({ ...chords, xs }, lyrics);
}

function listPairs(lines: readonly PositionedText[], parsedLines: readonly ParsedLine[]): LinePair[] {
  const isMeasured = (line: PositionedText): boolean => line.xs.length === line.text.length;
  return lines.flatMap((chords, chordLineIndex) => {
    const [chordLine, lyricLine] = parsedLines.slice(chordLineIndex, chordLineIndex + 2);
    const lyrics = lines[chordLineIndex + 1];
    if (chordLine?.kind !== 'chords' || lyricLine?.kind !== 'lyrics' || !lyrics) return [];
    const chordIndexes = chordLine.tokens.filter((token) => token.chord).map((token) => token.col);
    return isMeasured(chords) && isMeasured(lyrics) ? { chordLineIndex, chords, lyrics, chordIndexes } : [];
  });
}

/** Returns `lines` as monospace text, with each chord over the syllable that its author put it over. */
export function alignChords(lines: readonly PositionedText[]): string[] {
  const texts = lines.map((line) => line.text);
  if (lines.every((line) => line.xs.length === 0)) return texts;
  const pairs = listPairs(lines, parseSheet(texts.join('\n')));
  const hasTabs = ({ chords, lyrics }: LinePair): boolean => (chords.text + lyrics.text).includes('\t');
  const keepsColumns = isAlignedInColumns(pairs.filter((pair) => !hasTabs(pair)));
  for (const pair of keepsColumns ? pairs.filter(hasTabs) : pairs) {
    texts.splice(pair.chordLineIndex, 2, ...placePair(pair));
  }
  return texts;
}
