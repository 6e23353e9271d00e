import { parseSheet } from '../sheet/parse-sheet.ts';
import { removeChords } from '../transform/remove-chords.ts';
import { BRACKET_LABEL_PATTERN } from './segments.ts';

/** Matches a character that is not printable Latin-1, which most lines have none of. */
const IRREGULAR_CHARACTER_PATTERN = /[^ -~À-ÿ]/;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u2060\ufeff]/g;
/** Underscores or several hyphens that stretch a word under its chords: `ho___me`. */
const WORD_PADDING_PATTERN = new RegExp(String.raw`(?<=\p{L})(?:_+|-{2,}(?=\p{L}))`, 'gu');

/** Composes accents, removes invisible characters and replaces every kind of white space by a space. */
export function normalizeText(text: string): string {
  if (!IRREGULAR_CHARACTER_PATTERN.test(text)) return text;
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s/g, ' ').normalize('NFC');
}

/** Removes what the author typed only to align the lyrics with their chords. */
export function removePadding(lyrics: string): string {
  const text = normalizeText(lyrics).replace(/ {2,}/g, ' ').trim();
  return text.includes('_') || text.includes('--') ? text.replace(WORD_PADDING_PATTERN, '') : text;
}

/** Returns the lyric lines of `body`, without chords, labels, tablature or padding, joined by line feeds. */
export function extractLyrics(body: string): string {
  return removeChords(parseSheet(body))
    .filter((line) => line.kind === 'lyrics')
    .map((line) => removePadding(line.text.replace(BRACKET_LABEL_PATTERN, '')))
    .filter((text) => text !== '')
    .join('\n');
}
