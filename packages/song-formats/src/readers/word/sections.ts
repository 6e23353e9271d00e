import type { Element } from 'domhandler';
import { DecodeUTF8 } from 'fflate';

import { ImportError } from '../../import-error.ts';
import { IMPORT_LIMITS } from '../../import-limits.ts';
import { createElementParser } from '../markup.ts';
import { PAGE_BREAK } from '../text/split-songs.ts';
import { alignChords } from './align-chords.ts';
import { readParagraph, type WordLine } from './paragraph.ts';
import { findChild, findDescendants, isSwitchedOn, type Styles } from './styles.ts';

const BYTES_PER_STEP = 32 * 1024;
/** A page with more lines is aligned in parts, so that a step stays short. */
const MAX_PENDING_LINE_COUNT = 200;
const TITLE_STYLE_NAMES = ['title', 'heading 1'];

export interface Section {
  /** Has `PAGE_BREAK` in place of the line feed before each later page and each heading. */
  text: string;
  /** True if the section starts on the page on which the last one ends, as a section of two columns does. */
  isContinuous: boolean;
  /** The relationship id of the header on the section's first page, unless it inherits the last section's. */
  headerId: string | undefined;
}

/** The XML of a document, which can be 70 times as large as the file, as it is unpacked. */
export interface XmlStream {
  chunks: Iterable<Uint8Array>;
  byteCount: number;
}

function readSectionProperties(properties: Element | undefined): Omit<Section, 'text'> {
  const titlePage = findChild('w:titlepg', properties);
  const references = findDescendants('w:headerreference', properties);
  const findHeaderId = (type: string): string | undefined =>
    references.find((reference) => reference.attribs['w:type'] === type)?.attribs['r:id'];
  return {
    isContinuous: findChild('w:type', properties)?.attribs['w:val'] === 'continuous',
    headerId:
      (titlePage && isSwitchedOn(titlePage) ? findHeaderId('first') : undefined) ?? findHeaderId('default'),
  };
}

/** Joins the lines of a page without the empty ones that hold its page breaks. */
function formatPage(texts: readonly string[]): string {
  return texts.join('\n').replace(/^\n|\n$/g, '');
}

/** Reads the document one paragraph at a time, and yields its progress from 0 to 1. */
export function* readSections(
  xml: XmlStream,
  styles: Styles,
  fileName: string,
): Generator<number, Section[]> {
  const sections: Section[] = [];
  let pages: string[] = [];
  let pageTexts: string[] = [];
  let pendingLines: WordLine[] = [];
  let lineCount = 0;
  let isBelowTitle = false;

  function alignPendingLines(): void {
    pageTexts.push(...alignChords(pendingLines));
    pendingLines = [];
  }

  function endPage(): void {
    alignPendingLines();
    pages.push(formatPage(pageTexts));
    pageTexts = [];
  }

  function endSection(properties: Element | undefined): void {
    endPage();
    sections.push({ ...readSectionProperties(properties), text: pages.filter(Boolean).join(PAGE_BREAK) });
    pages = [];
  }

  function addLine(line: WordLine): void {
    if (++lineCount > IMPORT_LIMITS.wordLines) throw new ImportError('tooComplex', fileName);
    const isTitle = TITLE_STYLE_NAMES.includes(line.styleName ?? '');
    if (line.startsPage || (isTitle && !isBelowTitle)) endPage();
    if (line.text !== '') isBelowTitle = isTitle;
    pendingLines.push(line);
    if (pendingLines.length >= (line.text === '' ? 1 : 2) * MAX_PENDING_LINE_COUNT) alignPendingLines();
  }

  const parser = createElementParser(['w:p', 'w:sectpr'], fileName, (element) => {
    if (element.name === 'w:p') readParagraph(element, styles).forEach(addLine);
    const properties = element.name === 'w:p' ? findChild('w:sectpr', findChild('w:ppr', element)) : element;
    if (properties) endSection(properties);
    if (sections.length > IMPORT_LIMITS.wordLines) throw new ImportError('tooComplex', fileName);
  });
  const decoder = new DecodeUTF8((text) => parser.write(text));
  let readByteCount = 0;
  for (const chunk of xml.chunks) {
    for (let offset = 0; offset < chunk.length; offset += BYTES_PER_STEP) {
      if (offset > 0 || readByteCount > 0) yield (readByteCount + offset) / xml.byteCount;
      decoder.push(chunk.subarray(offset, offset + BYTES_PER_STEP));
    }
    readByteCount += chunk.length;
  }
  parser.end();
  endSection(undefined);
  return sections.filter((section) => section.text.trim() !== '');
}
