import { buildDisplayLines, getSectionLabel, type DisplayOptions } from '../display/build-display-lines.ts';
import { readBlock, type Block } from '../display/read-block.ts';
import { BRACKET_LABEL_PATTERN } from '../display/segments.ts';
import { getAnchoredSymbols } from '../display/symbols.ts';
import { getSyllableIndexes, getTokenColumns } from '../sheet/columns.ts';
import { getInlineLyrics } from '../sheet/inline-line.ts';
import { parseSheet } from '../sheet/parse-sheet.ts';
import type { ParsedLine } from '../types.ts';
import { CHUNK_ROW_COUNT, joinChunk } from './chunks.ts';
import type { ChordLocation, ChordPosition, EditableRow, EditableSheet } from './types.ts';

type RowContent = Pick<EditableRow, 'labelSource' | 'lyrics' | 'symbols' | 'style'>;

function readChordsAbove(line: ParsedLine, lyrics: string): RowContent {
  const labelToken = line.section && line.tokens[0];
  const columns = getAnchoredSymbols(line, getTokenColumns(line));
  return {
    labelSource: labelToken ? line.text.slice(0, labelToken.col + labelToken.text.length) : '',
    lyrics,
    symbols: getAnchoredSymbols(line, getSyllableIndexes(line, lyrics)).map(({ symbol, anchor }, index) => ({
      ...symbol,
      lyricIndex: anchor,
      column: columns[index]?.anchor,
    })),
    style: 'above',
  };
}

function readInlineChords(line: ParsedLine, hasLabel: boolean): RowContent {
  const { text, syllableIndexes } = getInlineLyrics(line);
  const labelSource = hasLabel
    ? (BRACKET_LABEL_PATTERN.exec(text)?.[0] ?? text.slice(0, syllableIndexes[0]))
    : '';
  return {
    labelSource,
    lyrics: text.slice(labelSource.length),
    symbols: getAnchoredSymbols(line, syllableIndexes).map(({ symbol, anchor }) => ({
      ...symbol,
      lyricIndex: Math.max(0, anchor - labelSource.length),
    })),
    // A chord line cannot go above lyrics that follow a label.
    style: line.kind === 'inline' || hasLabel ? 'inline' : undefined,
  };
}

function readContent([line, lyricLine]: readonly ParsedLine[], { content, section }: Block): RowContent {
  if (!line || (content?.kind !== 'lyrics' && content?.kind !== 'chords'))
    return { labelSource: '', lyrics: content?.kind === 'comment' ? content.text : '', symbols: [] };
  return line.kind === 'chords'
    ? readChordsAbove(line, lyricLine?.text ?? '')
    : readInlineChords(line, section !== undefined);
}

function getRowKind({ content, section }: Block): EditableRow['kind'] {
  if (content && content.kind !== 'section') return content.kind;
  return section ? 'label' : 'hidden';
}

/** Reads `body`, whose lines end in line feeds, as rows that the edit functions change one at a time. */
export function readEditableSheet(body: string, names: Omit<DisplayOptions, 'notation'> = {}): EditableSheet {
  const lines = parseSheet(body);
  const chorusLineIndexes = new Set(
    buildDisplayLines(lines).flatMap((line) => (line.isChorus ? line.sourceLineIndex : [])),
  );
  const rows: EditableRow[] = [];
  let sectionIndex = 0;
  let hasSectionContent = false;
  let lineIndex = 0;
  for (let line = lines[0]; line; line = lines[lineIndex]) {
    const block = readBlock(line, lineIndex, lines, names.directiveNames);
    const blockLines = lines.slice(lineIndex, lineIndex + block.lineCount);
    const kind = getRowKind(block);
    if (block.section || (kind === 'gap' && hasSectionContent)) {
      sectionIndex++;
      hasSectionContent = false;
    }
    if (kind === 'lyrics' || kind === 'chords') hasSectionContent = true;
    rows.push({
      kind,
      source: blockLines.map(({ text }) => text).join('\n'),
      label: block.section && getSectionLabel(block.section, line, names),
      ...readContent(blockLines, block),
      sectionIndex,
      isChorus: chorusLineIndexes.has(lineIndex),
    });
    lineIndex += block.lineCount;
  }
  const style = rows.find(({ kind, symbols }) => kind === 'lyrics' && symbols.length > 0)?.style;
  return {
    body,
    rows,
    chunks: Array.from({ length: Math.ceil(rows.length / CHUNK_ROW_COUNT) }, (_, index) =>
      joinChunk(rows, index),
    ),
    style: style ?? (lines.some(({ kind }) => kind === 'chords') ? 'above' : 'inline'),
  };
}

/** Returns the position of the chord at `location`, or undefined if `sheet` has none there. */
export function findChordPosition(
  { rows }: EditableSheet,
  { lineIndex, chordIndex }: ChordLocation,
): ChordPosition | undefined {
  let rowLineIndex = 0;
  for (const [rowIndex, { source, symbols }] of rows.entries()) {
    if (rowLineIndex === lineIndex) {
      const symbol = symbols.filter(({ chord }) => chord)[chordIndex];
      return symbol && { rowIndex, lyricIndex: symbol.lyricIndex, symbolIndex: symbols.indexOf(symbol) };
    }
    rowLineIndex += source.split('\n').length;
  }
  return undefined;
}
