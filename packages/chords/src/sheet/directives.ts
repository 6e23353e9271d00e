import type { Directive, ParsedLine, Section } from '../types.ts';
import { createSection, parseBareLabel } from './sections.ts';

const DIRECTIVE_PATTERN = /^[\s\u200b]*\{\s*([a-z]\w*(?:-[\w!-]*)?)(?:[:\s]([^}]*))?\}[\s\u200b]*$/i;
const ATTRIBUTES_PATTERN = /^(?:label|shape|align|anchor|flush|scale|width|height|cc)\s*=/;
const LABEL_ATTRIBUTE_PATTERN = /\blabel\s*=\s*(["'])(.*?)\1(?=\s|$)/;
/** The cells of a grid, such as `1+2x4+1`, which can precede its label. */
const GRID_SHAPE_PATTERN = /^(?:\d+\+)?\d+(?:x\d+)?(?:\+\d+)?(?:\s+|$)/;
/** `{define-ukulele}` is for one instrument or singer. A key or a capo keeps its selector, since it is not the song's. */
const SELECTOR_PATTERN =
  /^(define|chord|c[ib]?|comment\w*|[se]o[a-z]|\w+_of_\w+|\w+(?:font|size|colou?r))-!?\w+!?$/;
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

function readValue(name: string, writtenValue: string): string {
  const value = writtenValue.replace(/^\s*:/, '').trim();
  if (ATTRIBUTES_PATTERN.test(value)) return LABEL_ATTRIBUTE_PATTERN.exec(value)?.[2] ?? '';
  return name === 'start_of_grid' ? value.replace(GRID_SHAPE_PATTERN, '') : value;
}

/** Parses a line that is one ChordPro directive: `{c: Slowly}` has name `comment` and value `Slowly`. */
export function parseDirective(text: string): Directive | undefined {
  const [, writtenName, writtenValue = ''] = DIRECTIVE_PATTERN.exec(text) ?? [];
  if (writtenName === undefined) return undefined;
  const baseName = writtenName.toLowerCase().replace(SELECTOR_PATTERN, '$1');
  const name = LONG_NAMES.get(baseName) ?? baseName;
  return { name, value: readValue(name, writtenValue) };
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
