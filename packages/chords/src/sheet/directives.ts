import type { Directive, ParsedLine, Section } from '../types.ts';
import { createSection, parseBareLabel } from './sections.ts';

const DIRECTIVE_PATTERN = /^[\s\u200b]*\{\s*([a-z][\w-]*)(?:[:\s]([^}]*))?\}[\s\u200b]*$/i;
const LABEL_ATTRIBUTE_PATTERN = /^label\s*=\s*["'](.*)["']$/;
const SECTION_START_PREFIX = 'start_of_';

const LONG_NAMES = new Map(
  Object.entries({
    t: 'title',
    st: 'subtitle',
    c: 'comment',
    ci: 'comment_italic',
    cb: 'comment_box',
    soc: 'start_of_chorus',
    eoc: 'end_of_chorus',
    sov: 'start_of_verse',
    eov: 'end_of_verse',
    sob: 'start_of_bridge',
    eob: 'end_of_bridge',
    sot: 'start_of_tab',
    eot: 'end_of_tab',
    sog: 'start_of_grid',
    eog: 'end_of_grid',
    ns: 'new_song',
  }),
);

/** Parses a line that is one ChordPro directive: `{c: Slowly}` has name `comment` and value `Slowly`. */
export function parseDirective(text: string): Directive | undefined {
  const [, writtenName, writtenValue = ''] = DIRECTIVE_PATTERN.exec(text) ?? [];
  if (writtenName === undefined) return undefined;
  const name = writtenName.toLowerCase();
  const value = writtenValue.replace(/^\s*:/, '').trim().replace(LABEL_ATTRIBUTE_PATTERN, '$1');
  return { name: LONG_NAMES.get(name) ?? name, value };
}

export function isCommentDirective({ name }: Directive): boolean {
  return name.startsWith('comment') || name === 'highlight';
}

function getDirectiveSection({ name, value }: Directive): Section | undefined {
  if (name.startsWith('comment')) return parseBareLabel(value);
  if (name !== 'chorus' && !name.startsWith(SECTION_START_PREFIX)) return undefined;
  return { label: value, type: createSection(name === 'start_of_part' ? value : name).type };
}

export function parseDirectiveLine(text: string): ParsedLine | undefined {
  const directive = parseDirective(text);
  return (
    directive && { kind: 'directive', text, tokens: [], directive, section: getDirectiveSection(directive) }
  );
}
