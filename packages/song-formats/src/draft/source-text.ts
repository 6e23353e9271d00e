import { sanitizeText } from '@setlist/protocol';

import { ImportError } from '../import-error.ts';
import type { ImportFile } from '../types.ts';

const LINE_BREAK_PATTERN = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/;
const SPACE_VARIANT_PATTERN = /[\u00a0\u2000-\u200a\u202f]/g;
/** The soft hyphen, the zero-width space, direction marks, the word joiner and the byte order mark. */
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const DOS_END_OF_FILE = '\x1a';
const WHATSAPP_FENCE = '```';
/** Ultimate Guitar's markup. A `[tab]` in a text that never closes one is a section label. */
const CHORD_TAG_PATTERN = /\[\/?ch\]/g;
const CHORD_OR_TAB_TAG_PATTERN = /\[\/?(?:ch|tab)\]/g;

export function decodeUtf8({ fileName, bytes }: ImportFile): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError('notUtf8', fileName, { cause: error });
  }
}

/** Returns `text` with composed accents and plain spaces, so that a character fills one column. */
export function normalizeCharacters(text: string): string {
  return sanitizeText(text)
    .replace(INVISIBLE_PATTERN, '')
    .replaceAll(DOS_END_OF_FILE, '')
    .replace(SPACE_VARIANT_PATTERN, ' ')
    .normalize('NFC');
}

/** Splits `text` into normalized lines that have no site markup and no trailing whitespace. */
export function splitSourceLines(text: string): string[] {
  return normalizeCharacters(text)
    .replace(text.includes('[/tab]') ? CHORD_OR_TAB_TAG_PATTERN : CHORD_TAG_PATTERN, '')
    .replaceAll(WHATSAPP_FENCE, '')
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trimEnd());
}

/** Joins `lines` without the blank ones at either end. The first line keeps its indent, which aligns chords. */
export function joinLines(lines: readonly string[]): string {
  return lines.join('\n').replace(/^\n+/, '').trimEnd();
}
