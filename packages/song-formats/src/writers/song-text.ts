import {
  buildDisplayLines,
  convertToChordsOverLyrics,
  listChords,
  parseSheet,
  type ParsedLine,
} from '@setlist/chords';

import { joinLines, normalizeCharacters } from '../draft/source-text.ts';
import { declaresCapo } from '../readers/text.ts';
import { arrangeSong, formatKeys } from './arrange-song.ts';
import type { ExportLabels, ExportSong, ExportView } from './types.ts';
import { formatBold, formatItalic, formatMonospace } from './whatsapp.ts';
import { wrapChordLines } from './wrap-chord-lines.ts';

/** Replaces a directive with the text that the sheet shows for it. A key change stays, so that it imports back. */
function replaceDirective(line: ParsedLine, { sectionNames }: ExportLabels): ParsedLine[] {
  if (!line.directive || line.directive.name === 'key') return [line];
  const [displayLine] = buildDisplayLines([line], { sectionNames });
  if (displayLine?.kind !== 'section' && displayLine?.kind !== 'comment') {
    return line.directive.name.startsWith('end_of_') ? [{ ...line, text: '' }] : [];
  }
  const text =
    displayLine.kind === 'section'
      ? `[${displayLine.text}]`
      : `(${displayLine.text.replace(/^\((.*)\)$/, '$1')})`;
  const readsAsChords = listChords(parseSheet(text)).length > 0;
  return [readsAsChords ? line : { ...line, text }];
}

/** Returns `song` for a chat message: a bold title, its key, and chords over lyrics in a monospace block. */
export function formatSongAsText(song: ExportSong, view: ExportView, labels: ExportLabels): string {
  const body = convertToChordsOverLyrics(normalizeCharacters(song.body));
  const arrangedSong = arrangeSong({ ...song, body }, view);
  const lines = arrangedSong.lines.flatMap((line) => replaceDirective(line, labels));
  const sheet = joinLines(wrapChordLines(lines).map((text) => text.trimEnd())).replace(/\n{3,}/g, '\n\n');
  const { capoFret, notation } = arrangedSong;
  const keys = formatKeys(arrangedSong, labels);
  const header = [
    formatBold(song.title),
    song.artistName && formatItalic(song.artistName),
    keys && `${labels.key}: ${keys}`,
    (capoFret !== 0 || (notation === 'chords' && declaresCapo(sheet))) && `${labels.capo}: ${capoFret}`,
    song.bpm && `BPM: ${song.bpm}`,
  ];
  const isPlainText = notation === 'lyrics' || sheet === '';
  return `${header.filter(Boolean).join('\n')}\n\n${isPlainText ? sheet : formatMonospace(sheet)}`.trimEnd();
}
