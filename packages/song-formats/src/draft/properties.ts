import { mergeFields, parseField, type DeclaredFields, type SourceSong } from './declared-fields.ts';
import { normalizeCharacters } from './source-text.ts';

/** Returns a directive for a song body. A brace would end it early, so braces become parentheses. */
export function formatBodyDirective(name: string, value: string): string {
  return `{${name}: ${value.replaceAll('{', '(').replaceAll('}', ')')}}`;
}

export function collapseWhitespace(text: string): string {
  return normalizeCharacters(text).replace(/\s+/g, ' ').trim();
}

/**
 * Reads the metadata of a structured format, given by ChordPro directive name. A value that becomes no field
 * is returned as a directive line, so that it stays in the body.
 */
export function readProperties(properties: Record<string, string>): SourceSong {
  let fields: DeclaredFields = {};
  const lines: string[] = [];
  for (const [name, text] of Object.entries(properties)) {
    const value = collapseWhitespace(text);
    const addedFields = parseField(name, value);
    const mergedFields = addedFields && mergeFields(fields, addedFields);
    if (mergedFields) fields = mergedFields;
    else if (value !== '') lines.push(formatBodyDirective(name, value));
  }
  return { fields, lines };
}
