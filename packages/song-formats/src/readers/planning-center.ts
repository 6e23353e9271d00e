import { parseDirective } from '@setlist/chords';

import { formatBodyDirective } from '../draft/properties.ts';

const LAYOUT_CODE_PATTERN = /^\s*(?:COLUMN|PAGE)_BREAK$/i;
const NOTE_PATTERN = /^\s*\{\{?([^{}]+)\}\}?$/;
/** A name with an underscore or with a colon after it is a directive, also one that only another app knows. */
const DIRECTIVE_SYNTAX_PATTERN = /^\s*(?:[a-z]+_|[\w-]+\s*:)/i;
const ONE_WORD_DIRECTIVES = new Set([
  ...[
    'title',
    'sorttitle',
    'subtitle',
    'artist',
    'sortartist',
    'composer',
    'lyricist',
    'arranger',
    'copyright',
  ],
  ...['album', 'year', 'key', 'time', 'tempo', 'duration', 'capo', 'tag', 'meta', 'comment', 'highlight'],
  ...['image', 'chorus', 'define', 'chord', 'transpose', 'columns', 'col', 'colb', 'np', 'npp', 'pagetype'],
  ...['diagrams', 'grid', 'g', 'ng', 'titles'],
]);
const STYLE_DIRECTIVE_PATTERN = /.(?:font|size|colou?r)$/;

function isChordProDirective(line: string, content: string): boolean {
  const [name = ''] = parseDirective(line)?.name.split('-') ?? [];
  if (name === '') return false;
  return (
    name.includes('_') ||
    ONE_WORD_DIRECTIVES.has(name) ||
    STYLE_DIRECTIVE_PATTERN.test(name) ||
    DIRECTIVE_SYNTAX_PATTERN.test(content)
  );
}

/** Rewrites Planning Center's additions to ChordPro: `{a note}` becomes a comment, and layout codes are removed. */
export function convertPlanningCenterLine(line: string): string {
  if (LAYOUT_CODE_PATTERN.test(line)) return '';
  const note = NOTE_PATTERN.exec(line)?.[1];
  if (note === undefined || isChordProDirective(line, note)) return line;
  return formatBodyDirective('comment', note.trim());
}
