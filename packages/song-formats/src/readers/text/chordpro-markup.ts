import {
  formatSheet,
  normalizeKey,
  parseDirective,
  parseSheet,
  transposeKey,
  transposeSheet,
} from '@setlist/chords';

import type { SourceSong } from '../../draft/declared-fields.ts';
import { formatBodyDirective } from '../../draft/properties.ts';
import { hasChords } from './text-header.ts';

// The parts of ChordPro that instruct its typesetter. A stored sheet has none, so they are applied here.

/** Pango's tags, ChordPro's own, and Planning Center's `<t>`. */
const MARKUP_TAG_PATTERN = /<\/?(?:[biust]|big|small|su[bp]|tt|span|strut|sym|img)(?: [^<>]*)?\/?>/gi;
const INLINE_CHORD_PATTERN = /\[[A-G][^[\]\s]*\]/;
/** Tablature and strumming patterns use the backslash too, and have no words. */
const WORD_PATTERN = new RegExp(String.raw`\p{L}\p{Ll}{2}`, 'u');
const SOFT_BREAK_PATTERN = new RegExp(String.raw` ?\\ +(?=\p{L}|\[[^\]]*\] ?\p{L})`, 'gu');
const CONTINUATION_PATTERN = /^[^\\|]{1,1000}\\$/;
/** `%{name}`, `%{name|text if set}` and `%{name|text if set|text if not}`, where `%{}` is the value. */
const SUBSTITUTION_PATTERN = /%\{([\w.]+)(?:\|((?:%\{\w*\}|[^{}|])*)(?:\|([^{}]*))?)?\}/g;
const TRANSPOSE_VALUE_PATTERN = /^([+-]?\d{1,2})([sf])?$/;

/** Removes formatting tags and soft line breaks, and joins a line that ends in a backslash with the next. */
export function removeMarkup(lines: readonly string[]): string[] {
  const plainLines: string[] = [];
  let lineStart = '';
  for (const [index, line] of lines.entries()) {
    const text = (lineStart ? lineStart + line.trimStart() : line).replace(MARKUP_TAG_PATTERN, '').trimEnd();
    const hasEscapes =
      text.includes('\\') &&
      WORD_PATTERN.test(text) &&
      (INLINE_CHORD_PATTERN.test(text) || text.startsWith('{'));
    const plainText = hasEscapes ? text.replace(SOFT_BREAK_PATTERN, ' ') : text;
    const isContinued = hasEscapes && CONTINUATION_PATTERN.test(plainText) && Boolean(lines[index + 1]);
    lineStart = isContinued ? plainText.slice(0, -1) : '';
    if (!isContinued) plainLines.push(plainText);
  }
  return plainLines;
}

/** Replaces `%{artist}` with the value of that directive. A key in a comment becomes a chord, so that it transposes. */
export function substituteMetadata(lines: readonly string[]): readonly string[] {
  if (!lines.some((line) => line.includes('%{'))) return lines;
  const values = new Map<string, string>();
  for (const directive of lines.map(parseDirective)) {
    const { name = '', value = '' } =
      (directive?.name === 'meta' ? parseDirective(`{${directive.value}}`) : directive) ?? {};
    if (!values.has(name)) values.set(name, value);
  }
  return lines.map((line) => {
    const isComment = parseDirective(line.replace(SUBSTITUTION_PATTERN, ''))?.name.startsWith('comment');
    return line.replace(SUBSTITUTION_PATTERN, (_, name: string, textIfSet = '%{}', textIfUnset = '') => {
      const isKey = /^_?key(?:_actual)?$/.test(name);
      const value = values.get(isKey ? 'key' : name);
      if (!value) return String(textIfUnset);
      return String(textIfSet).replace(/%\{\w*\}/g, () => (isKey && isComment ? `[${value}]` : value));
    });
  });
}

/**
 * Applies each `{transpose}` to the lines after it. Shifts add up, and a directive without a value undoes the last.
 * Above the first chord it changes the song's key, and further down it becomes a key change.
 */
export function applyTranspositions(song: SourceSong): SourceSong {
  if (!song.lines.some((line) => /\{\s*transpose/.test(line))) return song;
  const { key, shapeKey } = song.fields;
  const writtenKey = normalizeKey(shapeKey ?? key ?? '');
  const shifts: number[] = [];
  const lines: string[] = [];
  let initialShift: number | undefined;
  let preferFlats = false;
  for (const line of parseSheet(song.lines.join('\n'))) {
    const value = line.directive?.name === 'transpose' ? line.directive.value : undefined;
    const [, shiftText, spelling] = TRANSPOSE_VALUE_PATTERN.exec(value ?? '') ?? [];
    if (value === '') shifts.pop();
    if (shiftText) shifts.push((shifts.at(-1) ?? 0) + Number(shiftText));
    const semitones = shifts.at(-1) ?? 0;
    if (value === '' || shiftText) {
      preferFlats = spelling === 'f';
      if (initialShift !== undefined && writtenKey) {
        lines.push(formatBodyDirective('key', transposeKey(writtenKey, semitones, preferFlats)));
      }
    } else {
      if (hasChords(line)) initialShift ??= semitones;
      lines.push(formatSheet(transposeSheet([line], { writtenKey, semitones, preferFlats })));
    }
  }
  const shiftKey = (name: string | undefined): string | undefined =>
    name && transposeKey(name, initialShift ?? 0);
  return {
    fields: {
      ...song.fields,
      ...(key && { key: shiftKey(key) }),
      ...(shapeKey && { shapeKey: shiftKey(shapeKey) }),
    },
    lines,
  };
}
