import { getTextWidth } from '../sheet/columns.ts';
import type { Chord, ParsedLine, Token } from '../types.ts';

export type ChordRenamer = (chord: Chord) => Pick<Token, 'text' | 'chord' | 'degree'>;

const IRREGULAR_SPACE_PATTERN = /[\t\u200b-\u200f\u2060\ufeff]/;

/** Replaces the gaps between the tokens of a `chords` line by spaces of the same width. */
function normalizeGaps(line: ParsedLine): ParsedLine {
  let text = '';
  let column = 0;
  let sourceIndex = 0;
  const tokens = line.tokens.map((token) => {
    const gapWidth = getTextWidth(line.text.slice(sourceIndex, token.col), column);
    const col = text.length + gapWidth;
    text += ' '.repeat(gapWidth) + token.text;
    column += gapWidth + getTextWidth(token.text, column + gapWidth);
    sourceIndex = token.col + token.text.length;
    return { ...token, col };
  });
  return { ...line, text: text + line.text.slice(sourceIndex), tokens };
}

function renameInlineChords(line: ParsedLine, renameChord: ChordRenamer): ParsedLine {
  let text = '';
  let sourceIndex = 0;
  const tokens = line.tokens.map((token) => {
    text += line.text.slice(sourceIndex, token.col);
    const renamedToken = { ...(token.chord ? renameChord(token.chord) : token), col: text.length };
    text += renamedToken.text;
    sourceIndex = token.col + token.text.length;
    return renamedToken;
  });
  return { ...line, text: text + line.text.slice(sourceIndex), tokens };
}

/**
 * Keeps each token at its column by resizing the gap before it, down to one space. A token that has to move takes
 * the rest of the line with it, so that padding the lyrics at that point aligns every later chord too.
 */
function renameAlignedChords(line: ParsedLine, renameChord: ChordRenamer): ParsedLine {
  let text = '';
  let sourceIndex = 0;
  let lineOffset = 0;
  const tokens = line.tokens.map((token) => {
    if (token.col > sourceIndex) {
      lineOffset = Math.max(lineOffset, text.length + 1 - token.col);
      text += ' '.repeat(token.col + lineOffset - text.length);
    }
    const renamedToken: Token = { ...(token.chord ? renameChord(token.chord) : token), col: text.length };
    const columnOffset = (token.columnOffset ?? 0) + text.length - token.col;
    if (columnOffset !== 0 || token.columnOffset) renamedToken.columnOffset = columnOffset;
    if (token.chord) lineOffset = Math.max(lineOffset, text.length - token.col);
    text += renamedToken.text;
    sourceIndex = token.col + token.text.length;
    return renamedToken;
  });
  return { ...line, text: text + line.text.slice(sourceIndex), tokens };
}

/** Returns `line` with each chord replaced by the result of `renameChord`. Separate tokens stay separate. */
export function renameChords(line: ParsedLine, renameChord: ChordRenamer): ParsedLine {
  if (line.kind === 'inline') return renameInlineChords(line, renameChord);
  if (line.kind !== 'chords') return line;
  return renameAlignedChords(
    IRREGULAR_SPACE_PATTERN.test(line.text) ? normalizeGaps(line) : line,
    renameChord,
  );
}
