import { parseSheet } from '@setlist/chords';
import { foldText } from '@setlist/protocol';

import { isFieldName } from '../../draft/declared-fields.ts';
import { formatBodyDirective } from '../../draft/properties.ts';
import { parseHeaderLine } from './header-line.ts';
import { MAX_HEADER_LINE_COUNT, findHeaderEnd, parseLeadingLines } from './text-header.ts';

// What a chat app, a site or a licence service adds to a sheet when it is copied.

const DATE = '\\d{1,4}[/.-]\\d{1,2}(?:[/.-]\\d{2,4})?';
const TIME = '\\d{1,2}[:.]\\d\\d(?:[:.]\\d\\d)?(?: ?[ap]\\.? ?m\\.?| da \\p{L}+)?';
const TIMESTAMP = `(?:${DATE},? ${TIME}|${TIME}(?:,? ${DATE})?)`;
/** `[12/03 19:42] Ana: ` in copied messages, and `12/03/2026 19:42 - Ana: ` in an exported chat. */
const CHAT_PREFIX_PATTERN = new RegExp(
  `^(?:\\[${TIMESTAMP}\\]|${DATE},? ${TIME} -) [^:]{1,60}:(?: |$)`,
  'iu',
);
/** `Ana, [12 de mar de 2026 19:42]`, which Telegram puts on a line of its own. */
const CHAT_HEADER_LINE_PATTERN = new RegExp(`^[^[\\]]{1,60}, \\[[^[\\]]{6,30} ${TIME}\\]:?$`, 'iu');
const QUOTE_PREFIX_PATTERN = /^> ?/;
const MAIL_HEADER_LINE_PATTERN =
  /^(?:from|sent|date|to|cc|subject|de|enviad[ao](?: em)?|data|para|assunto): |^-+ (?:forwarded message|mensagem encaminhada) -+$/i;
const CHAT_NOTICE_PATTERN =
  / ?<(?:media omitted|m[ií]dia oculta|this message was edited|mensagem editada)>$|^\[?(?:forwarded|encaminhada)\]?$/i;

/** The controls and counters of Cifra Club and Ultimate Guitar. No song has these lines. */
const SITE_LINES = [
  '(?:favoritar|simplificar|baixar|corrigir|imprimir) (?:a )?cifra$',
  'cifra: (?:principal|simplificada)\\b',
  '(?:auto ?rolagem|auto ?scroll|download pdf|adicionar [aà] lista|add to (?:playlist|favorites))$',
  '[\\d.,]+ (?:exibições|visualizações|views)',
  'author:? .*last edit',
  'difficulty: ?(?:absolute beginner|beginner|novice|intermediate|advanced)$',
];
const SITE_LINE_PATTERN = new RegExp(`^\\s*(?:${SITE_LINES.join('|')})`, 'i');
/** These could be a title or a lyric, so they count only in a text that has one of the lines above. */
const SITE_WORD_PATTERN =
  /^(?:favoritar|imprimir|corrigir|compartilhar|exibir|texto|restaurar|acordes|afinacao|capotraste|metronomo|dicionario|videoaula|cifra club(?: pro)?|edit|print|share|favorite|simplify|transpose|listen|font|chords)$/;

const LABEL_ONLY_PATTERN = new RegExp(String.raw`^\s*([\p{L} ]+):$`, 'u');
const TUNING_LABEL_PATTERN = /^(?:tuning|afinação):$/i;
const SHAPE_KEY_LINE_PATTERN = /^\(.*\b(?:forma|shapes?)\b.*\)$/i;

const LICENCE_LINE_PATTERN =
  /^\s*(?:CCLI[ -](?:song|licen[cs]e)\b|(?:n[uú]mero|licen[cç]a)\b.{0,20}\bCCLI\b)/i;
const CREDIT_LINE_PATTERN =
  /^\s*(?:©|\(c\) \d{4}|copyright (?:©|\(c\)|\d{4})|for use solely with|composi[cç][aã]o(?::| de) )/i;

/** Removes the time and the sender that a chat app puts before each message. A chord line keeps its own indent. */
export function removeChatPrefixes(lines: readonly string[]): string[] {
  return lines.map((line) =>
    line
      .replace(CHAT_HEADER_LINE_PATTERN, '')
      .replace(CHAT_PREFIX_PATTERN, '')
      .replace(CHAT_NOTICE_PATTERN, ''),
  );
}

/** Removes the `>` of a reply or a forwarded mail, if every line of text has one. */
export function removeQuotePrefixes(lines: readonly string[]): readonly string[] {
  const isQuoted = lines.every((line) => line === '' || QUOTE_PREFIX_PATTERN.test(line));
  return isQuoted ? lines.map((line) => line.replace(QUOTE_PREFIX_PATTERN, '')) : lines;
}

/** Removes the header of a copied mail. An address tells it from a song's own `From:` or `Date:` line. */
export function removeMailHeader(lines: readonly string[]): readonly string[] {
  const bodyIndex = lines.findIndex((line) => line !== '' && !MAIL_HEADER_LINE_PATTERN.test(line));
  const hasAddress = bodyIndex > 0 && lines.slice(0, bodyIndex).some((line) => line.includes('@'));
  return hasAddress ? lines.slice(bodyIndex) : lines;
}

/** Joins `Tom:` with the value on the next line, as a page's table is copied. A chord above lyrics is no value. */
function joinLabelsWithValues(lines: readonly string[]): string[] {
  const joinedLines = [...lines];
  for (let index = 0; index < Math.min(joinedLines.length, MAX_HEADER_LINE_COUNT); index++) {
    const [label = '', value = '', nextLine = ''] = joinedLines.slice(index, index + 3);
    const name = LABEL_ONLY_PATTERN.exec(label)?.[1];
    const isTuning = TUNING_LABEL_PATTERN.test(label) && value !== '';
    if (!name || !(isTuning || isFieldName(name)) || LABEL_ONLY_PATTERN.test(value)) continue;
    const parts = SHAPE_KEY_LINE_PATTERN.test(nextLine) ? [label, value, nextLine] : [label, value];
    const isAboveLyrics =
      parts.length === 2 &&
      parseSheet(value)[0]?.kind === 'chords' &&
      parseSheet(nextLine)[0]?.kind === 'lyrics' &&
      !nextLine.includes(':') &&
      !parseHeaderLine(nextLine);
    if (!isAboveLyrics && (isTuning || parseHeaderLine(parts.join(' '))))
      joinedLines.splice(index, parts.length, parts.join(' '));
  }
  return joinedLines;
}

function isSiteLine(line: string): boolean {
  return SITE_LINE_PATTERN.test(line);
}

/** Returns `lines` with a copied page's header as a person would type it. */
export function removeSiteControls(lines: readonly string[]): string[] {
  if (!lines.slice(0, MAX_HEADER_LINE_COUNT).some(isSiteLine)) return joinLabelsWithValues(lines);
  const joinedLines = joinLabelsWithValues(lines.filter((line) => !isSiteLine(line)));
  const headerEnd = findHeaderEnd(parseLeadingLines(joinedLines));
  return joinedLines.filter(
    (line, index) => index === 0 || index >= headerEnd || !SITE_WORD_PATTERN.test(foldText(line)),
  );
}

/** Turns copyright and licence lines into comments, with the authors that SongSelect names in the same paragraph. */
export function convertCredits(lines: readonly string[]): string[] {
  const creditIndexes = new Set<number>();
  for (const [index, line] of lines.entries()) {
    if (CREDIT_LINE_PATTERN.test(line)) creditIndexes.add(index);
    if (!LICENCE_LINE_PATTERN.test(line) || creditIndexes.has(index)) continue;
    const isAuthorLine = lines[index - 2] === '' && parseSheet(lines[index - 1] ?? '')[0]?.kind === 'lyrics';
    const isInFooter = index > 2 && (isAuthorLine || lines[index - 1] === '');
    creditIndexes.add(index);
    if (!isInFooter) continue;
    if (isAuthorLine) creditIndexes.add(index - 1);
    for (
      let nextIndex = index + 1;
      lines[nextIndex] && parseSheet(lines[nextIndex] ?? '')[0]?.kind === 'lyrics';
      nextIndex++
    ) {
      creditIndexes.add(nextIndex);
    }
  }
  return lines.map((line, index) =>
    creditIndexes.has(index) ? formatBodyDirective('comment', line.trim()) : line,
  );
}
