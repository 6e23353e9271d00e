import { getTextWidth } from '../sheet/columns.ts';
import { formatSymbol } from './symbols.ts';
import type { DisplaySegment, DisplaySymbol } from './types.ts';

// Above the lyrics, a chord that is longer than its syllable needs padding after the syllable. `removeChordPadding`
// is the inverse of `addChordPadding`, so that converting a sheet and converting it back restores its lyrics.

/** One hyphen is spelling, as in `guarda-chuva`. */
const MIN_HYPHEN_COUNT = 2;
const LETTER_PAIR_PATTERN = new RegExp(String.raw`^\p{L}{2}$`, 'u');
const TRAILING_PADDING_PATTERN = /(?:(?<! ) +|(?<!_)_+|(?<!-)-{2,})$/;

/** The characters before and after the text of a segment. The start of the line counts as a space. */
interface Surroundings {
  previousCharacter: string;
  nextCharacter: string;
}

function padText(
  text: string,
  symbol: DisplaySymbol,
  { previousCharacter, nextCharacter }: Surroundings,
): string {
  // The extra column tells `[C] [G]home` from `[C][G]home`.
  const gapWidth = text === ' ' ? 2 : 1;
  const columnCount = formatSymbol(symbol).length + gapWidth - getTextWidth(text, 0);
  if (columnCount <= 0) return text;
  if (LETTER_PAIR_PATTERN.test(text.slice(-1) + nextCharacter)) {
    return text + '-'.repeat(Math.max(MIN_HYPHEN_COUNT, columnCount));
  }
  const isInsideWord = (text.slice(-1) || previousCharacter) !== ' ' && nextCharacter !== ' ';
  return text + (isInsideWord ? '_' : ' ').repeat(columnCount);
}

function unpadText(text: string, symbol: DisplaySymbol, surroundings: Surroundings): string {
  const bareText = text.replace(TRAILING_PADDING_PATTERN, '');
  const candidates = [bareText, `${bareText} `];
  return candidates.find((candidate) => padText(candidate, symbol, surroundings) === text) ?? text;
}

/** Applies `changeText` to each segment that has a symbol and that more lyrics follow. */
function mapInnerSegments(segments: readonly DisplaySegment[], changeText: typeof padText): DisplaySegment[] {
  const lyrics = segments.map((segment) => segment.text).join('');
  let startIndex = lyrics.length;
  let nextCharacter = '';
  return [...segments]
    .reverse()
    .map(({ symbol, text }) => {
      startIndex -= text.length;
      const previousCharacter = lyrics.charAt(startIndex - 1) || ' ';
      const isInner = symbol !== undefined && nextCharacter !== '';
      const changedText = isInner ? changeText(text, symbol, { previousCharacter, nextCharacter }) : text;
      // A segment that is empty on either side of the conversion holds only padding.
      if (text !== '' && changedText !== '') nextCharacter = text.charAt(0);
      return { symbol, text: changedText };
    })
    .reverse();
}

/** Pads each syllable so that the next chord fits: with spaces between words, and hyphens or underscores in one. */
export function addChordPadding(segments: readonly DisplaySegment[]): DisplaySegment[] {
  return mapInnerSegments(segments, padText);
}

/** Removes the padding that `addChordPadding` would add, and keeps any other. */
export function removeChordPadding(segments: readonly DisplaySegment[]): DisplaySegment[] {
  return mapInnerSegments(segments, unpadText);
}
