import type { Element } from 'domhandler';

import type { DeclaredFields } from '../../draft/declared-fields.ts';
import { parseHeaderLine } from '../text/header-line.ts';
import { parseArtistCredit, splitTitleLine } from '../text/title-line.ts';
import { readParagraph } from './paragraph.ts';
import { findDescendants, type Styles } from './styles.ts';

const MAX_CELL_LENGTH = 500;
const CELL_SEPARATOR_PATTERN = /\t| {3,}| \| /;
/** A page number or a date. */
const COUNTER_PATTERN = /^(?:(?:page|p[aá]g(?:ina|\.)?) ?)?[\d\s/.-]*(?:(?:of|de) \d+)?$/i;

/** Reads the labelled fields of a page header. Its first two other texts are the title and the artist. */
export function readPageHeader(header: Element, styles: Styles): DeclaredFields {
  const cells = findDescendants('w:p', header)
    .filter((paragraph) => findDescendants('w:p', paragraph).length === 1)
    .flatMap((paragraph) => readParagraph(paragraph, styles))
    .flatMap((line) => line.text.slice(0, MAX_CELL_LENGTH).split(CELL_SEPARATOR_PATTERN))
    .map((cell) => cell.trim())
    .filter((cell) => !COUNTER_PATTERN.test(cell));
  const [title = '', artistName = ''] = new Set(
    cells.filter((cell) => !parseHeaderLine(cell) && !cell.includes(': ')),
  );
  return cells.reduce<DeclaredFields>((fields, cell) => ({ ...fields, ...parseHeaderLine(cell)?.fields }), {
    ...parseArtistCredit(artistName)?.fields,
    ...splitTitleLine(title),
  });
}
