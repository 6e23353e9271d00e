import type { Element } from 'domhandler';

import type { DeclaredFields } from '../../draft/declared-fields.ts';
import { checkSongCount } from '../../import-limits.ts';
import { parseXml } from '../markup.ts';
import { PAGE_BREAK, readHeading, splitTextSongs } from '../text/split-songs.ts';
import { readPageHeader } from './page-header.ts';
import { readSections, type Section, type XmlStream } from './sections.ts';
import { findDescendants, readStyles } from './styles.ts';

/** The entry that holds a Word document's text. Word for the web names it `document2.xml`. */
export const DOCX_ENTRY_PATTERN = /^word\/document\d?\.xml$/;

/** A section of so few lines, before one that continues its page, is a heading above columns. */
const MAX_HEADING_LINE_COUNT = 4;

export interface WordDocument {
  fileName: string;
  /** The path of the entry that `xml` streams. */
  path: string;
  xml: XmlStream;
  /** Returns the text of another entry, or undefined if there is none. */
  readEntry: (path: string) => string | undefined;
}

export interface WordSong {
  text: string;
  headerFields?: DeclaredFields;
}

/** Consecutive sections under one page header. */
interface Chapter {
  text: string;
  header: DeclaredFields;
}

function parseEntry({ fileName, readEntry }: WordDocument, path: string): Element | undefined {
  const xml = readEntry(path);
  // An element without children has no end tag, which `parseXml` would take for a truncated file.
  return xml?.includes('</') ? parseXml(xml, fileName) : undefined;
}

function listPathsById(document: WordDocument): Map<string | undefined, string> {
  const root = parseEntry(document, `${document.path.replace('word/', 'word/_rels/')}.rels`);
  return new Map(
    findDescendants('relationship', root).map(({ attribs: { id, target = '' } }) => [
      id,
      target.startsWith('/') ? target.slice(1) : `word/${target}`,
    ]),
  );
}

function isHeadingAboveColumns(section: Section | undefined, nextSection: Section): boolean {
  const lines = section?.text.split(/\n+/, MAX_HEADING_LINE_COUNT + 1) ?? [];
  return nextSection.isContinuous && lines.length <= MAX_HEADING_LINE_COUNT;
}

/** A header describes a song that is alone under it. If that song has a title, the header's names are the book's. */
function applyHeader(
  songTexts: readonly string[],
  { title, artistName, ...details }: DeclaredFields,
): WordSong[] {
  const [text = ''] = songTexts;
  if (songTexts.length !== 1) return songTexts.map((songText) => ({ text: songText }));
  const ownTitle = readHeading(text).fields.title;
  const names = ownTitle === undefined || ownTitle === title ? { title, artistName } : {};
  return [{ text, headerFields: { ...names, ...details } }];
}

/** Returns the songs of a Word document. A long document yields its progress, from 0 to 1. */
export function* splitDocxSongs(document: WordDocument): Generator<number, WordSong[]> {
  const { fileName } = document;
  const styles = readStyles(
    parseEntry(document, 'word/styles.xml'),
    parseEntry(document, 'word/theme/theme1.xml'),
  );
  const pathsById = listPathsById(document);
  const sections = yield* readSections(document.xml, styles, fileName);

  const chapters: Chapter[] = [];
  for (const [index, section] of sections.entries()) {
    const headerPath = section.headerId && pathsById.get(section.headerId);
    const headerRoot = headerPath ? parseEntry(document, headerPath) : undefined;
    const header = headerRoot && readPageHeader(headerRoot, styles);
    const chapter = chapters.at(-1);
    if (!chapter || (header && JSON.stringify(header) !== JSON.stringify(chapter.header))) {
      chapters.push({ text: section.text, header: header ?? {} });
    } else {
      chapter.text +=
        (isHeadingAboveColumns(sections[index - 1], section) ? '\n' : PAGE_BREAK) + section.text;
    }
    if (headerRoot) yield 1;
  }

  const songs: WordSong[] = [];
  for (const { text, header } of chapters) {
    songs.push(...applyHeader(yield* splitTextSongs(text, fileName), header));
    checkSongCount(songs.length, fileName);
    if (chapters.length > 1) yield 1;
  }
  return songs;
}
