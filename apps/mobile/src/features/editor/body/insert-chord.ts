import { getTextWidth, getTokenColumns, parseSheet, type ParsedLine } from '@setlist/chords';

import { getLinePosition, getLineStartIndex, type TextRange } from './body-geometry.ts';

export interface BodyEdit {
  body: string;
  cursorIndex: number;
}

interface LineEdit {
  text: string;
  /** The index in `text` after the inserted chord. */
  col: number;
}

function replaceRange(text: string, { start, end }: TextRange, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

/** Inserts `[symbol]` at `col`, or after the bracket that `col` is inside of. */
function insertBracket(lineText: string, col: number, symbol: string): LineEdit {
  const start = col + (/^[^[\]]*\]/.exec(lineText.slice(col))?.[0].length ?? 0);
  const bracket = `[${symbol}]`;
  return { text: replaceRange(lineText, { start, end: start }, bracket), col: start + bracket.length };
}

/** Writes `symbol` over the spaces at `col`, or after the token there, so that later chords keep their columns. */
function overwriteSpaces(lineText: string, col: number, symbol: string): LineEdit {
  const isAfterText = /\S/.test(lineText.charAt(col - 1));
  const splitIndex = isAfterText ? col + lineText.slice(col).search(/\s|$/) : col;
  const head = `${lineText.slice(0, splitIndex)}${isAfterText ? ' ' : ''}${symbol} `;
  const tail = lineText.slice(splitIndex).trimStart();
  if (tail === '') return { text: head, col: head.length };
  const tailColumn = getTextWidth(lineText.slice(0, -tail.length), 0);
  const padding = ' '.repeat(Math.max(0, tailColumn - getTextWidth(head, 0)));
  return { text: head + padding + tail, col: head.length };
}

/** Returns the text of `chordLine`, or of a new one, with `symbol` at `column`. It replaces a chord that starts there. */
function insertAtColumn(chordLine: ParsedLine | undefined, column: number, symbol: string): string {
  const tokenColumns = chordLine ? getTokenColumns(chordLine) : [];
  const spacedText = (chordLine?.tokens ?? []).reduce((text, token, tokenIndex) => {
    const tokenColumn = tokenColumns[tokenIndex] ?? 0;
    return token.chord && tokenColumn === column ? text : text.padEnd(tokenColumn) + token.text;
  }, '');
  return overwriteSpaces(spacedText.padEnd(column), column, symbol).text.trimEnd();
}

function insertInLine(line: ParsedLine, range: TextRange, symbol: string, isInlineBody: boolean): LineEdit {
  const { start: col, end } = range;
  const isTokenSelected = line.tokens.some((token) => token.col === col && token.text.length === end - col);
  switch (line.kind) {
    case 'inline':
      return isTokenSelected
        ? { text: replaceRange(line.text, range, symbol), col: col + symbol.length }
        : insertBracket(line.text, col, symbol);
    case 'lyrics':
      return insertBracket(line.text, col, symbol);
    case 'chords':
      return overwriteSpaces(
        isTokenSelected ? replaceRange(line.text, range, ' '.repeat(end - col)) : line.text,
        col,
        symbol,
      );
    case 'blank':
      return (isInlineBody ? insertBracket : overwriteSpaces)(line.text, col, symbol);
    case 'section':
      return overwriteSpaces(line.text, line.text.length, symbol);
    default:
      return { text: replaceRange(line.text, { start: col, end: col }, symbol), col: col + symbol.length };
  }
}

function isChordLineOverLyrics(lines: readonly ParsedLine[], lineIndex: number): boolean {
  const line = lines[lineIndex];
  return line?.kind === 'chords' && !line.section && lines[lineIndex + 1]?.kind === 'lyrics';
}

/**
 * Adds the chord `symbol` at the start of `selection`, in the form that `body` already uses. In lyrics it goes on the
 * line above if the body has chords over lyrics, else inline. It replaces a selected chord, and never any other text.
 */
export function insertChord(body: string, selection: TextRange, symbol: string): BodyEdit {
  const lines = parseSheet(body);
  const { lineIndex, col } = getLinePosition(body, selection.start);
  const line = lines[lineIndex];
  if (!line) throw new RangeError(`lineIndex must be below ${lines.length}, received ${lineIndex}`);
  const lineStart = getLineStartIndex(body, lineIndex);
  const isInlineBody = lines.some(({ kind }) => kind === 'inline');
  const chordLine = isChordLineOverLyrics(lines, lineIndex - 1) ? lines[lineIndex - 1] : undefined;
  const needsChordLine =
    line.kind === 'lyrics' && !isInlineBody && lines.some((_, index) => isChordLineOverLyrics(lines, index));

  if (line.kind === 'blank' && !isInlineBody && lines[lineIndex + 1]?.kind !== 'lyrics') {
    // The cursor stays below the chord line, so that the lyrics typed next go under it.
    const lineAbove = lines[lineIndex - 1];
    const extendedLine = lineAbove?.kind === 'chords' ? lineAbove : undefined;
    const start = extendedLine ? getLineStartIndex(body, lineIndex - 1) : lineStart;
    const text = `${extendedLine ? `${extendedLine.text.trimEnd()} ` : line.text.slice(0, col)}${symbol}\n`;
    return {
      body: replaceRange(body, { start, end: lineStart + line.text.length }, text),
      cursorIndex: start + text.length,
    };
  }
  if (chordLine || needsChordLine) {
    const start = getLineStartIndex(body, chordLine ? lineIndex - 1 : lineIndex);
    const text = `${insertAtColumn(chordLine, getTextWidth(line.text.slice(0, col), 0), symbol)}\n`;
    return {
      body: replaceRange(body, { start, end: lineStart }, text),
      cursorIndex: start + text.length + col,
    };
  }
  const edit = insertInLine(line, { start: col, end: selection.end - lineStart }, symbol, isInlineBody);
  return {
    body: replaceRange(body, { start: lineStart, end: lineStart + line.text.length }, edit.text),
    cursorIndex: lineStart + edit.col,
  };
}

/** Adds the chord `symbol` on a line after the text, for a body that has no cursor yet. */
export function appendChord(body: string, symbol: string): BodyEdit {
  const text = body === '' || body.endsWith('\n') ? body : `${body}\n`;
  return insertChord(text, { start: text.length, end: text.length }, symbol);
}
