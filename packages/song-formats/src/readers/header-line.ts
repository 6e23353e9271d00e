import { mergeFields, parseField, type DeclaredFields } from '../draft/declared-fields.ts';

export interface HeaderLine {
  fields: DeclaredFields;
  /** True when the line says more than `fields` hold, as in `Capo 2 (live version)`. */
  hasRemark: boolean;
}

const MAX_HEADER_LINE_LENGTH = 500;
const LABELLED_VALUE_PATTERN = /^[*_]*([\p{L} ]{2,20})[*_]*[:=](?:[*_]+(?= ))?(.+)$/u;
/** The labels that people also write with no colon: `Capo 2`, `Key of G`, `Tempo - 72`. */
const BARE_LABEL_PATTERN = /^(key|tom|capo|capotraste|tempo|bpm|time)(?: of | de | [-–] | |(?=\d))(.+)$/i;
const UNLABELLED_VALUE_PATTERNS = { bpm: /^\d+ ?bpm$/i, capo: /^(?:no capo|sem capo(?:traste)?)$/i };
const ENCLOSED_TEXT_PATTERN = /^[([*_]+([^()[\]*_]+)[)\]*_]+$/;
const FIELD_SEPARATOR_PATTERN =
  /[|·•;]| (?=\(capo)|(?:,| [-–/])? (?=(?:key|tom|capo|capotraste|tempo|bpm|time|compasso) ?:|capo(?:traste)? (?:\d|on|na)|\d+ ?bpm)/i;
const REMARK_START_PATTERN = /[(,;|]|\. | [-–/] | (?:for|to|para|pra) /i;

function parseHeaderField(text: string): DeclaredFields | undefined {
  const bareText = text.trim().replace(ENCLOSED_TEXT_PATTERN, '$1');
  for (const [name, pattern] of Object.entries(UNLABELLED_VALUE_PATTERNS)) {
    if (pattern.test(bareText)) return parseField(name, bareText);
  }
  const [, name = '', value = ''] =
    LABELLED_VALUE_PATTERN.exec(bareText) ?? BARE_LABEL_PATTERN.exec(bareText) ?? [];
  return parseField(name, value);
}

function parseHeaderFields(text: string): DeclaredFields | undefined {
  let fields: DeclaredFields | undefined;
  for (const part of text.split(FIELD_SEPARATOR_PATTERN).filter((piece) => piece.trim() !== '')) {
    const addedFields = parseHeaderField(part);
    fields = addedFields && mergeFields(fields ?? {}, addedFields);
    if (!fields) return undefined;
  }
  return fields;
}

/** Reads a line that declares one or more fields: `Tom: G`, `Capotraste na 2ª casa`, `Key: A | Capo 2 | 96 BPM`. */
export function parseHeaderLine(text: string): HeaderLine | undefined {
  if (text === '' || text.length > MAX_HEADER_LINE_LENGTH) return undefined;
  const fields = parseHeaderField(text) ?? parseHeaderFields(text);
  if (fields) return { fields, hasRemark: false };
  const [textBeforeRemark = ''] = text.split(REMARK_START_PATTERN);
  const leadingFields = parseHeaderFields(textBeforeRemark);
  return leadingFields && { fields: leadingFields, hasRemark: true };
}
