import { listFlaggedTokens, parseSheet } from '@setlist/chords';
import { foldText } from '@setlist/protocol';
import { countPages, type PageRange, type SongDraft } from '@setlist/song-formats';

import type { PickedFile } from '../../../services/files/file-picker.ts';

/** Few single songs are longer, even in staff notation. */
const MAX_USUAL_PAGE_COUNT = 8;
const DEVICE_WORDS =
  'adobe|at|camscanner|copia|copy|de|digitalizacao|digitalizado|digitalizar|doc|document|documento|dsc|file|foto|image|imagem|img|new|novo|page|pagina|pdf|photo|pxl|scan|scanned|screenshot|sem|titulo|untitled|wa|whatsapp';
const DEVICE_WORD_PATTERN = new RegExp(`^(?:${DEVICE_WORDS})$`);
const WORD_PATTERN = new RegExp(String.raw`[\p{L}\d]+`, 'gu');
const LETTER_RUN_PATTERN = new RegExp(String.raw`\p{L}+`, 'gu');

export interface PdfSource {
  file: PickedFile;
  pageRange: PageRange;
  isWholeFile: boolean;
}

/** Where a song of an import came from. */
export interface SongOrigin {
  fileName: string;
  /** The title as it was read, before any edit. */
  title: string;
  unrecognizedChordCount: number;
  pdf?: PdfSource;
}

export type SongDoubt = 'unrecognizedChords' | 'namedAfterFile' | 'manyPages' | 'noChords';

export function buildSongOrigin(song: SongDraft, fileName: string, pdf?: PdfSource): SongOrigin {
  const isFromBackup = song.source !== undefined;
  const unrecognizedChordCount = isFromBackup ? 0 : listFlaggedTokens(parseSheet(song.body)).length;
  return { fileName, title: song.title, unrecognizedChordCount, pdf };
}

export function isSongOfPages({ body, pages = [] }: SongDraft): boolean {
  return body === '' && pages.length > 0;
}

function listWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Returns whether `title` is a name that a scanner, camera or messenger gave to the file, such as `scan_0042`. */
function isGeneratedName({ title, fileName }: SongOrigin): boolean {
  const fileWords = listWords(fileName);
  const letterRuns = foldText(title).match(LETTER_RUN_PATTERN) ?? [];
  return (
    letterRuns.every((letters) => DEVICE_WORD_PATTERN.test(letters)) &&
    listWords(title).every((word) => fileWords.includes(word))
  );
}

/** Returns the first reason to check `song` before it is saved. A backup is restored as it was. */
export function findDoubt(song: SongDraft, origin: SongOrigin): SongDoubt | undefined {
  const { pdf } = origin;
  if (song.source !== undefined) return undefined;
  if (origin.unrecognizedChordCount > 0) return 'unrecognizedChords';
  const isPartialScan = isSongOfPages(song) && pdf?.isWholeFile === false;
  if (song.title === origin.title && (isPartialScan || isGeneratedName(origin))) return 'namedAfterFile';
  if (!pdf) return undefined;
  if (countPages(pdf.pageRange) > MAX_USUAL_PAGE_COUNT) return 'manyPages';
  // A key is detected from any chords, so a text without a key has none. They may be drawn as pictures.
  return song.body !== '' && song.originalKey === undefined ? 'noChords' : undefined;
}
