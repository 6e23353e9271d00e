import { arrangeSheet, buildDisplayLines, parseSheet } from '@setlist/chords';
import { EMPTY_SONG_FIELDS } from '@setlist/protocol';
import { strToU8, zipSync, type ZipOptions } from 'fflate';

import { importSongFile, type ExportSong, type PastedSongDraft } from '../src/index.ts';

export const SHEET_IN_G = [
  'G            D/F#',
  'Walking down the quiet road',
  'Em        C        G',
  'Carry the ladder back home',
].join('\n');

export const ENGLISH_LABELS = {
  key: 'Key',
  capo: 'Capo',
  shapes: 'shapes in',
  concert: 'concert',
  tuning: 'Tuning',
  halfStepDown: '½ step down',
  missingPage: 'This page was not available.',
  fixedKeyPages: 'Pages do not change key.',
  wholeStepDown: '1 step down',
};
export const PORTUGUESE_LABELS = {
  key: 'Tom',
  capo: 'Capotraste',
  shapes: 'forma de',
  concert: 'som real',
  tuning: 'Afinação',
  halfStepDown: '½ tom abaixo',
  wholeStepDown: '1 tom abaixo',
  sectionNames: { chorus: 'Refrão' },
};

type FileContent = string | Uint8Array;

function encodeContent(content: FileContent) {
  return typeof content === 'string' ? Uint8Array.from(strToU8(content)) : content;
}

export function buildFile(fileName: string, content: FileContent) {
  return { fileName, bytes: encodeContent(content) };
}

export function importFile(fileName: string, content: FileContent) {
  return importSongFile(buildFile(fileName, content));
}

export function importFirstSong(fileName: string, content: FileContent) {
  return importFile(fileName, content).songs[0]!;
}

export function buildZip(contentsByPath: Record<string, FileContent>, options: ZipOptions = {}) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [path, encodeContent(content)]);
  return zipSync(Object.fromEntries(entries), options);
}

export function buildDocxParagraphs(text: string) {
  return text
    .split('\n')
    .map((line) => `<w:p><w:r><w:t xml:space="preserve">${line}</w:t></w:r></w:p>`)
    .join('');
}

export function buildDocx(bodyXml: string, otherEntries: Record<string, string> = {}) {
  return buildZip({
    ...otherEntries,
    'word/document.xml': `<?xml version="1.0"?><w:document><w:body>${bodyXml}</w:body></w:document>`,
  });
}

export function buildSong(overrides: Partial<ExportSong> = {}): ExportSong {
  return {
    ...EMPTY_SONG_FIELDS,
    title: 'Rain Road',
    artistName: 'The Ferrymen',
    originalKey: 'G',
    body: SHEET_IN_G,
    ...overrides,
  };
}

export function listChordSymbols(body: string) {
  return parseSheet(body).flatMap((line) =>
    line.tokens.filter((token) => token.chord).map((token) => token.text),
  );
}

/** Returns a row `kind: text` per line that the sheet shows, with each chord as `‹G›` before its syllable. */
export function formatDisplay({ body, originalKey, writtenCapoFret }: PastedSongDraft, transpose = 0) {
  const { lines } = arrangeSheet(parseSheet(body), { originalKey, writtenCapoFret, transpose });
  return buildDisplayLines(lines).map((line) => {
    if (line.kind === 'lyrics') {
      return `lyrics: ${line.segments.map(({ symbol, text }) => (symbol ? `‹${symbol.text}›` : '') + text).join('')}`;
    }
    if (line.kind === 'chords') return `chords: ${line.symbols.map(({ text }) => text).join(' ')}`;
    return 'text' in line ? `${line.kind}: ${line.text}` : line.kind;
  });
}
