import { mergeFields, parseField, type DeclaredFields } from '../../draft/declared-fields.ts';
import { EMOJI_PATTERN, removeDecoration } from './decoration.ts';

export interface HeaderLine {
  fields: DeclaredFields;
  /** True when the line says more than `fields` hold, as in `Capo 2 (live version)`. */
  hasRemark: boolean;
}

const MAX_HEADER_LINE_LENGTH = 500;
/** Most lines have neither a separator nor a bare label, and need no other test. */
const LABEL_HINT_PATTERN = /[:=]|key|tom|capo|tempo|bpm|time/i;
const LABELLED_VALUE_PATTERN = new RegExp(
  String.raw`^[*_]*([\p{L} ]{2,20})[*_]*[:=](?:[*_]+(?= ))?(.+)$`,
  'u',
);
/** The labels that people also write with no colon: `Capo 2`, `Key of G`, `Tempo - 72`. */
const BARE_LABEL_PATTERN = /^(key|tom|capo|capotraste|tempo|bpm|time)(?: of | de | [-–] | |(?=\d))(.+)$/i;
const UNLABELLED_VALUE_PATTERNS = { bpm: /^\d+ ?bpm$/i, capo: /^(?:no capo|sem capo(?:traste)?)$/i };
const ENCLOSED_TEXT_PATTERN = /^[([*_]+([^()[\]*_]+)[)\]*_]+$/;
/** Front matter quotes its values, and brackets a list. */
const QUOTED_VALUE_PATTERN = /^"([^"]+)"$|^'([^']+)'$|^\[([^[\]]+)\]$/;
const FIELD_SEPARATOR_PATTERN =
  /[|·•;]| (?=\(capo)|(?:,| [-–/])? (?=(?:key|tom|capo|capotraste|tempo|bpm|time|compasso) ?:|capo(?:traste)? (?:\d|on|na)|\d+ ?bpm)/i;
/** A bullet, or WhatsApp's mark of a quotation. */
const LEADING_SYMBOLS_PATTERN = /^\s*[-•>] /;
const REMARK_START_PATTERN = /[(,;|]|\. | [-–/] | (?:for|to|para|pra) /i;

function parseHeaderField(text: string): DeclaredFields | undefined {
  const bareText = removeDecoration(text).text.replace(ENCLOSED_TEXT_PATTERN, '$1');
  for (const [name, pattern] of Object.entries(UNLABELLED_VALUE_PATTERNS)) {
    if (pattern.test(bareText)) return parseField(name, bareText);
  }
  const [, name = '', value = ''] =
    LABELLED_VALUE_PATTERN.exec(bareText) ?? BARE_LABEL_PATTERN.exec(bareText) ?? [];
  return parseField(name, removeDecoration(value).text.replace(QUOTED_VALUE_PATTERN, '$1$2$3'));
}

function parseHeaderFields(text: string): DeclaredFields | undefined {
  let fields: DeclaredFields | undefined;
  for (const part of text
    .replace(EMOJI_PATTERN, '|')
    .split(FIELD_SEPARATOR_PATTERN)
    .filter((piece) => piece.trim() !== '')) {
    const addedFields = parseHeaderField(part);
    fields = addedFields && mergeFields(fields ?? {}, addedFields);
    if (!fields) return undefined;
  }
  return fields;
}

/** Reads a line that declares one or more fields: `Tom: G`, `Capotraste na 2ª casa`, `Key: A | Capo 2 | 96 BPM`. */
export function parseHeaderLine(line: string): HeaderLine | undefined {
  if (line.length > MAX_HEADER_LINE_LENGTH || !LABEL_HINT_PATTERN.test(line)) return undefined;
  const text = line.replace(LEADING_SYMBOLS_PATTERN, '');
  const fields = parseHeaderField(text) ?? parseHeaderFields(text);
  if (fields) return { fields, hasRemark: false };
  const [textBeforeRemark = ''] = text.split(REMARK_START_PATTERN);
  const leadingFields = parseHeaderFields(textBeforeRemark);
  return leadingFields && { fields: leadingFields, hasRemark: true };
}
