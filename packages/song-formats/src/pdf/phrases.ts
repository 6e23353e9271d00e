import { parseChord } from '@setlist/chords';

import { splitBefore } from './lists.ts';
import type { Phrase, Word } from './types.ts';

// Distances are in ems: multiples of the font size.

/** Kerning and rounding stay below this gap, and the narrowest space is about 0.22. */
export const MIN_SPACE_EMS = 0.15;
const BASELINE_TOLERANCE_EMS = 0.25;
const MIN_PHRASE_GAP_EMS = 0.9;
const TWO_LETTERS_PATTERN = /[A-Za-zÀ-ÿ\u0100-\u1fff\u3040-\ud7ff]{2}/;
const PUNCTUATION_AROUND_CHORD_PATTERN = /^[([|]+|[)\]|,*]+$/g;

/** Joins `words`, which are on one baseline and sorted from left to right. */
export function joinWords(words: readonly [Word, ...Word[]]): Phrase {
  const [firstWord] = words;
  let longestWord = firstWord;
  let text = '';
  let right = firstWord.left;
  const xs: number[] = [];
  for (const word of words) {
    if (word.left - right > MIN_SPACE_EMS * word.fontSize) {
      text += ' ';
      xs.push(right);
    }
    text += word.text;
    for (const x of word.xs) xs.push(x);
    right = Math.max(right, word.right);
    if (word.text.length > longestWord.text.length) longestWord = word;
  }
  const { y, fontSize, fontName } = longestWord;
  const { left, drawIndex } = firstWord;
  // As in `buildWords`, a copy drops the spare capacity of an array.
  return {
    text,
    xs: words.length === 1 ? firstWord.xs : xs.slice(),
    right,
    fontSize,
    left,
    y,
    fontName,
    drawIndex,
    words: words.slice(),
  };
}

/** Groups `words` by baseline from the top, and sorts each row from the left. */
export function groupRows<Item extends Word>(
  words: readonly Item[],
  toleranceEms = BASELINE_TOLERANCE_EMS,
): [Item, ...Item[]][] {
  const sortedWords = [...words].sort((first, second) => first.y - second.y);
  return splitBefore(sortedWords, (word, _, row) => word.y - row[0].y > toleranceEms * word.fontSize).map(
    (row) => row.sort((first, second) => first.left - second.left),
  );
}

/** Splits a row of words at each gap that is wider than a few spaces. */
export function splitPhrases(row: readonly Word[]): Phrase[] {
  return splitBefore(
    row,
    (word, previous) =>
      word.left - previous.right > MIN_PHRASE_GAP_EMS * Math.min(word.fontSize, previous.fontSize),
  ).map(joinWords);
}

/** Returns whether `text` is one chord, with or without brackets or bar lines around it. */
export function isChordText(text: string): boolean {
  return (parseChord(text) ?? parseChord(text.replace(PUNCTUATION_AROUND_CHORD_PATTERN, ''))) !== undefined;
}

/** Returns whether `phrase` has a word that is not a chord, a number or a mark. */
export function hasLyricWord(phrase: Phrase): boolean {
  return phrase.text.split(' ').some((text) => TWO_LETTERS_PATTERN.test(text) && !isChordText(text));
}

export function hasSameFont(first: Word, second: Word): boolean {
  return first.fontName === second.fontName && Math.abs(first.fontSize - second.fontSize) < 0.3;
}
