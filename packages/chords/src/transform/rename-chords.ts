import { getTextWidth } from '../sheet/columns.ts';
import { isCommentDirective } from '../sheet/directives.ts';
import { parseComment } from '../sheet/parse-comment.ts';
import type { Chord, ParsedLine, Token } from '../types.ts';
import { replaceDirectiveValue } from './directive-lines.ts';

/** Returns the token that replaces `chord`, at index `col` of the new line. */
export type ChordRenamer = (chord: Chord, col: number) => Token;

/** The usual gaps between chords, by width. */
const GAPS = Array.from({ length: 40 }, (_, width) => ' '.repeat(width));
/** Text in which each character fills one column. */
const REGULAR_SPACING_PATTERN = /^[ -\u00ac\u00ae-ÿ]*\r?$/;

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
    const renamedToken = token.chord ? renameChord(token.chord, text.length) : { ...token, col: text.length };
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
  const tokens: Token[] = [];
  for (const token of line.tokens) {
    const { col, chord, columnOffset = 0 } = token;
    if (col > sourceIndex) {
      if (col + lineOffset <= text.length) lineOffset = text.length + 1 - col;
      const gapWidth = col + lineOffset - text.length;
      text += GAPS[gapWidth] ?? ' '.repeat(gapWidth);
    }
    const offset = text.length - col;
    if (chord && offset > lineOffset) lineOffset = offset;
    const renamedToken = chord ? renameChord(chord, text.length) : { ...token, col: text.length };
    if (offset !== 0 || columnOffset !== 0) renamedToken.columnOffset = columnOffset + offset;
    text += renamedToken.text;
    sourceIndex = col + token.text.length;
    tokens.push(renamedToken);
  }
  if (sourceIndex < line.text.length) text += line.text.slice(sourceIndex);
  return { kind: 'chords', text, tokens, section: line.section };
}

/** Renames the chords in a comment directive: `{c: Intro: G D}`, `{c: end on G}`. */
function renameCommentChords(line: ParsedLine, comment: string, renameChord: ChordRenamer): ParsedLine {
  const commentLine = parseComment(comment);
  return replaceDirectiveValue(line, renameChords(commentLine, renameChord).text);
}

/** Returns `line` with each chord replaced by the result of `renameChord`. Separate tokens stay separate. */
export function renameChords(line: ParsedLine, renameChord: ChordRenamer): ParsedLine {
  if (line.kind === 'chords') {
    return renameAlignedChords(
      REGULAR_SPACING_PATTERN.test(line.text) ? line : normalizeGaps(line),
      renameChord,
    );
  }
  if (line.kind === 'inline') return renameInlineChords(line, renameChord);
  if (line.directive && !line.section && isCommentDirective(line.directive))
    return renameCommentChords(line, line.directive.value, renameChord);
  return line;
}
