import { foldText } from '@setlist/protocol';

import { parseField, type DeclaredFields } from '../../draft/declared-fields.ts';
import { getTitleFromFileName } from '../../draft/file-name.ts';
import { isMarkedHymnNumber } from '../../draft/hymn-number.ts';
import { parseHeaderLine } from '../../readers/text/header-line.ts';
import { countMatches } from '../lists.ts';

/** A title line or a file name, split at its dashes, without the key and capo that it states. */
export interface TitleText {
  names: string[];
  fields: DeclaredFields;
  /** True when the wording shows that the first name is the title. */
  isOrderKnown?: boolean;
}

const KEY = '([A-G][#b♯♭]?m?)';
/** `Tom: E`, `Key of B`, `(F)`, `[G, 72 bpm]`, `(C#m Capo 2)` and a last `- D`. */
const KEY_PATTERNS = [
  new RegExp(
    `[([]?\\b(?:[Tt]om|TOM|[Kk]ey|KEY|[Tt]ono)(?: of| de| OF| DE)?[ :-]+${KEY}(?![\\p{L}#])[)\\]]?`,
    'u',
  ),
  new RegExp(`[([](?:in |em )?${KEY}(?:,[^()[\\]]*| *)[)\\]]`),
  new RegExp(` [-–—] ${KEY}$`),
];
const CAPO_PATTERN = /\(capo:? ?(\d+)\)|,? ?\bcapo:? ?(\d+)/i;
const SEPARATOR_PATTERN = /(?:^| )[-–—|•·]+(?: |$)(?![^()]*\))|[–—]/;
/** A title can have the word `by`, so it separates the artist only after `chords` or a quote, or before two names. */
const BY_ARTIST_PATTERNS = [
  /^(.+?)(?: (?:chords|tabs?)(?: \(ver \d+\))?|["”],?) by (.+)$/i,
  new RegExp(String.raw`^(.+?) by (?!(?:Me|You|My|Your|His|Night|Day)\b)(\p{Lu}\S* \p{Lu}.*)$`, 'u'),
];
const NUMBER_OR_PUNCTUATION_PATTERN = new RegExp(String.raw`^\d+ |[^\p{L}\d]`, 'gu');
const CAPITALIZED_NAME_PATTERN = new RegExp(String.raw`^\(?[\p{Lu}\d].*[\p{L}\d]`, 'u');
const LETTER_PATTERN = new RegExp(String.raw`\p{L}`, 'u');
const LONG_WORD_PATTERN = new RegExp(String.raw`\p{L}{4,}`, 'gu');
const NUMBER_PREFIX_PATTERN = /^(?:#|n[º°.] ?)?\d{1,4}(?:[.)] ?(?!\d)|[-:] ?(?=\D))|^0\d+ /i;
const SITE_PATTERN =
  /\bcifras?\b|^(?:chords?|tabs?|lyrics|acordes|letra|ultimate.guitar.*)$|\.(?:com|org|net)\b/i;
const SUFFIX_PATTERN = / \(?(?:chords|tabs?|cifra|chord chart)\)?$|, (?:19|20)\d\d$| \((?:19|20)\d\d\)$/i;
const EDGE_PUNCTUATION_PATTERN = /^[\s"“,*-]+|[\s"”,*-]+$/g;
const TITLE_HINT_PATTERN = /\((?:part|feat|ft|ao vivo|live|ac[uú]stic)/i;
const ARTIST_HINT_PATTERN =
  /^(?:the \w+s|minist[eé]rio .*|banda .*|grupo .*|trio .*|quarteto .*|comunidade .*|coral .*)$|\b(?:music|worship|band|united)$| & /i;

/** Credits, playing notes and labels, which stay in the body. */
const NOT_AN_ARTIST_PATTERN =
  /: |\d\/\d|[.!?…]{2}|[,;!?]$|\b(?:by|por|words|lyrics|letra|m[uú]sica|capo\w*|tuning|afina\S+|strum\w*|intro\w*|ritmo|tempo|bpm|hino|traditional|ccli|version|vers[aã]o|live|vivo|ukulele|baritone)\b/i;

function findMatch(patterns: readonly RegExp[], text: string): RegExpExecArray | undefined {
  return patterns.map((pattern) => pattern.exec(text)).find((match) => match !== null);
}

function cleanName(text: string): string {
  return text
    .replace(EDGE_PUNCTUATION_PATTERN, '')
    .replace(SUFFIX_PATTERN, '')
    .replace(EDGE_PUNCTUATION_PATTERN, '');
}

/** A hymn number is a part of the title, so the name beside it is not an artist. */
function joinHymnNumber(names: string[]): string[] {
  const titleParts = names.slice(0, 2);
  return titleParts.some(isMarkedHymnNumber) ? [titleParts.join(' - '), ...names.slice(2)] : names;
}

/** Returns `text` in a form in which a file name and a title compare equal: letters and digits only. */
function getNameKey(text: string): string {
  return foldText(text.replace(/\([^()]*\)/g, '')).replace(NUMBER_OR_PUNCTUATION_PATTERN, '');
}

export function isSameName(first: string, second: string): boolean {
  return getNameKey(first) === getNameKey(second);
}

export function hasName({ names }: TitleText, name: string): boolean {
  return name !== '' && names.some((candidate) => isSameName(candidate, name));
}

export function isArtistName(name: string): boolean {
  return (
    CAPITALIZED_NAME_PATTERN.test(name) && LETTER_PATTERN.test(name) && !NOT_AN_ARTIST_PATTERN.test(name)
  );
}

/** @example parseTitleText('12. Rain Road - The Ferrymen (G)') // names: ['Rain Road', 'The Ferrymen'], key: G */
export function parseTitleText(text: string): TitleText {
  const capoMatch = CAPO_PATTERN.exec(text);
  const textWithoutCapo = text.replace(CAPO_PATTERN, '').trim();
  const keyMatch = findMatch(KEY_PATTERNS, textWithoutCapo);
  const fields: DeclaredFields = {
    ...parseField('key', keyMatch?.[1] ?? ''),
    ...parseField('capo', capoMatch?.[1] ?? capoMatch?.[2] ?? ''),
  };
  const nameText = textWithoutCapo.replace(keyMatch?.[0] ?? '', '').replace(NUMBER_PREFIX_PATTERN, '');
  const byParts = findMatch(BY_ARTIST_PATTERNS, nameText)?.slice(1);
  const parts = (byParts ?? nameText.split(SEPARATOR_PATTERN)).map(cleanName).filter(Boolean);
  const names: string[] = [];
  for (const part of parts) {
    const key = parseHeaderLine(part)?.fields.key;
    if (key) fields.key = key;
    else if (!SITE_PATTERN.test(part) && (parts.length === 1 || LETTER_PATTERN.test(part))) names.push(part);
  }
  const isArtistFirst = /^cifra club$/i.test(parts[0] ?? '');
  return {
    names: joinHymnNumber(isArtistFirst ? names.reverse() : names),
    fields,
    isOrderKnown: isArtistFirst || byParts !== undefined,
  };
}

/** Reads a file name, which can end with a copy number, a second extension or, without spaces, a key. */
export function parseFileName(fileName: string): TitleText {
  const baseName = getTitleFromFileName(fileName).replace(/\.(?:pdf|docx?|txt)$| ?\(\d\)$/i, '');
  const isSlug = !fileName.slice(fileName.lastIndexOf('/') + 1).includes(' ');
  return parseTitleText(
    isSlug ? baseName.replaceAll('-', ' ').replace(new RegExp(` ${KEY}$`), ' ($1)') : baseName,
  );
}

/** Returns the evidence that `name` is the title and not the artist. A title is usually sung. */
export function scoreAsTitle(name: string, file: TitleText, foldedLyrics: string): number {
  const words = foldText(name.replace(/\(.*/, '')).match(LONG_WORD_PATTERN) ?? [];
  const sungShare = countMatches(words, (word) => foldedLyrics.includes(word)) / (words.length || 1);
  const isFileName = file.names.length === 1 && hasName(file, name);
  return (
    2 * Number(isFileName) +
    Number(sungShare > 0.6) +
    Number(TITLE_HINT_PATTERN.test(name)) -
    Number(ARTIST_HINT_PATTERN.test(name))
  );
}
