/** A word's position in its unwrapped line. */
export interface WordSpan {
  start: number;
  end: number;
  /** False for chords that stand between the lyrics: they do not keep a word from being alone in its row. */
  isCounted: boolean;
  endsPhrase: boolean;
}

// Each cost outweighs the next. The last one, a row's squared unused fraction, is at most 1.
const ROW_COST = 10_000;
const SINGLE_WORD_COST = 100;
const PHRASE_END_BONUS = 0.1;

/**
 * Returns the index of each row's first word. It uses the fewest rows, then leaves the fewest words alone, then
 * makes the rows even. A row after the first has `indent` less than `maxWidth`. A single word always fits a row.
 */
export function chooseBreaks(words: readonly WordSpan[], maxWidth: number, indent: number): number[] {
  // Index `i` describes the best rows for the words from `i` to the end.
  const costs = new Float64Array(words.length + 1).fill(Infinity, 0, words.length);
  const nextStartIndexes = new Uint32Array(words.length);
  for (let startIndex = words.length - 1; startIndex >= 0; startIndex--) {
    const rowStart = (words[startIndex]?.start ?? 0) - (startIndex === 0 ? 0 : indent);
    let wordCount = 0;
    for (let index = startIndex, word = words[index]; word; word = words[++index]) {
      const unusedFraction = 1 - (word.end - rowStart) / maxWidth;
      if (unusedFraction < 0 && index > startIndex) break;
      if (word.isCounted) wordCount += 1;
      const cost =
        ROW_COST +
        (wordCount < 2 ? SINGLE_WORD_COST : 0) +
        unusedFraction * unusedFraction -
        (word.endsPhrase ? PHRASE_END_BONUS : 0) +
        (costs[index + 1] ?? 0);
      if (cost > (costs[startIndex] ?? 0)) continue;
      costs[startIndex] = cost;
      nextStartIndexes[startIndex] = index + 1;
    }
  }

  const startIndexes: number[] = [];
  for (let index = 0; index < words.length; index = nextStartIndexes[index] ?? words.length) {
    startIndexes.push(index);
  }
  return startIndexes;
}
