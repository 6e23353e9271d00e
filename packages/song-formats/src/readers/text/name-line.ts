import { parseSheet, type ParsedLine } from '@setlist/chords';

import { isMarkedHymnNumber } from '../../draft/hymn-number.ts';
import { removeDecoration, type UndecoratedText } from './decoration.ts';
import { parseHeaderLine } from './header-line.ts';
import { isPhraseOfNoteNames } from './text-header.ts';
import { splitKeySuffix } from './title-line.ts';

const LOWER_CASE_START_PATTERN = new RegExp(String.raw`^\p{Ll}`, 'u');

/** A line that can be a title or an artist's name. */
export interface NameLine extends UndecoratedText {
  /** From 0 to 2: how much the line looks like something else. Only stronger evidence makes it a name. */
  doubt: number;
}

const MAX_NAME_LINE_LENGTH = 500;
const MAX_NAME_WORD_COUNT = 16;
const SHEET_TYPE_SUFFIX_PATTERN = / (?:chords|tabs?|\(?cifra\)?)[ *]*$/i;
const MARKDOWN_HEADING_PATTERN = new RegExp(String.raw`^#{1,3} (?=\p{L})`, 'u');
const BOLD_TITLE_PATTERN = /^\*([^*]+)\*(?= [-–—] )/;
const BOLD_BEFORE_REMARK_PATTERN = /^\*([^*]+)\*(?= [([])/;
/** A remark, a label with its value, a link, an unfinished sentence or a credit. */
const NOT_A_NAME_PATTERN = new RegExp(
  String.raw`^[[{*-]|^\((?!.*\) *\p{L})|(?<!\d): |:\/\/|[,;:]$|^(?:chords|tabbed|transcribed|written) by `,
  'iu',
);
/** A numbered verse, or a remark before lyrics. */
const VERSE_START_PATTERN = /^\(|^\d[.)] /;
/** A sentence that ends, or text after a numbered label. */
const SENTENCE_PATTERN = new RegExp(String.raw`\p{L}{4}\.+$|\d: `, 'u');
/** The words that title case leaves in lower case. */
const CONNECTING_WORDS = new Set(
  [
    'a an and at by for from in of on or the to with chords feat. ft.',
    'à ao as com da das de do dos e em na no o os para por pra part.',
  ].flatMap((words) => words.split(' ')),
);

export function countWords(text: string): number {
  return text.split(/\s+/).length;
}

export function isTitleCase(text: string): boolean {
  const words = text
    .trim()
    .replace(/ \([^()]*\)$/, '')
    .split(' ');
  return words.every(
    (word, index) => !LOWER_CASE_START_PATTERN.test(word) || (index > 0 && CONNECTING_WORDS.has(word)),
  );
}

/** Returns 2 for a line that the sheet reader takes as a label or a chord, and undefined for aligned chords. */
function getKindDoubt(line: ParsedLine | undefined): number | undefined {
  if (!line) return undefined;
  if (line.kind === 'lyrics' || isPhraseOfNoteNames(line) || isMarkedHymnNumber(line.text)) return 0;
  const chordCount = line.tokens.filter((token) => token.chord).length;
  const isOneChord = line.kind === 'chords' && (chordCount <= 1 || !line.text.includes(' '));
  return line.kind === 'section' || isOneChord ? 2 : undefined;
}

export function readNameLine(line: ParsedLine | undefined): NameLine | undefined {
  if (!line || line.kind === 'blank' || line.text.length > MAX_NAME_LINE_LENGTH || parseHeaderLine(line.text))
    return undefined;
  const { text: fullText, decoration } = removeDecoration(line.text.replace(MARKDOWN_HEADING_PATTERN, ''));
  // An exported song has its names in bold and italics, whatever they look like.
  const isEmphasized = decoration === 'bold' || decoration === 'italic';
  const text = isEmphasized
    ? fullText
    : fullText.replace(SHEET_TYPE_SUFFIX_PATTERN, '').replace(BOLD_BEFORE_REMARK_PATTERN, '$1');
  const name = (splitKeySuffix(text)?.name ?? text).replace(BOLD_TITLE_PATTERN, '$1');
  const kindDoubt = getKindDoubt(name === line.text.trim() ? line : parseSheet(name)[0]);
  if (isEmphasized) return { text, decoration, doubt: kindDoubt ?? 2 };

  if (kindDoubt === undefined || countWords(name) > MAX_NAME_WORD_COUNT || NOT_A_NAME_PATTERN.test(name)) {
    return undefined;
  }
  const isUnusual = VERSE_START_PATTERN.test(name) || line.kind === 'comment' || line.kind === 'inline';
  const doubt = Math.max(kindDoubt, isUnusual ? 1 : 0, SENTENCE_PATTERN.test(name) ? 2 : 0);
  return { text, decoration, doubt };
}
