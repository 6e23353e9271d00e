import {
  buildDisplayLines,
  convertToChordsOverLyrics,
  getTextWidth,
  listChords,
  parseSheet,
  type ParsedLine,
} from '@setlist/chords';

import { joinLines, normalizeCharacters } from '../draft/source-text.ts';
import { declaresCapo } from '../readers/text.ts';
import { arrangeSong, describeCapo, formatKeys } from './arrange-song.ts';
import type { ExportLabels, ExportSong, ExportView } from './types.ts';
import { formatBold, formatItalic, formatMonospace } from './whatsapp.ts';
import { wrapChordLines } from './wrap-chord-lines.ts';

/** A tab has no fixed width in a chat app. */
function expandTabs(line: string): string {
  return line.split('\t').reduce((text, part) => text + ' '.repeat(getTextWidth('\t', text.length)) + part);
}

/** Replaces a directive with the text that the sheet shows for it. Text that would read as chords becomes a `#` line. */
function replaceDirective(
  line: ParsedLine,
  { key, sectionNames, directiveNames }: ExportLabels,
): ParsedLine[] {
  if (!line.directive) return [line];
  if (line.directive.name === 'key') return [{ ...line, text: `${key}: ${line.directive.value}` }];
  const [displayLine] = buildDisplayLines([line], { sectionNames, directiveNames });
  if (displayLine?.kind !== 'section' && displayLine?.kind !== 'comment') {
    return line.directive.name.startsWith('end_of_') ? [{ ...line, text: '' }] : [];
  }
  const text =
    displayLine.kind === 'section'
      ? `[${displayLine.text}]`
      : `(${displayLine.text.replace(/^\((.*)\)$/, '$1')})`;
  const readsAsChords = listChords(parseSheet(text)).length > 0;
  return [{ ...line, text: readsAsChords ? `# ${displayLine.text}` : text }];
}

/** Returns `song` for a chat message: a bold title, its key, and chords over lyrics in a monospace block. */
export function formatSongAsText(song: ExportSong, view: ExportView, labels: ExportLabels): string {
  const body = convertToChordsOverLyrics(
    normalizeCharacters(song.body).split('\n').map(expandTabs).join('\n'),
  );
  const arrangedSong = arrangeSong({ ...song, body }, view);
  const lines = arrangedSong.lines.flatMap((line) => replaceDirective(line, labels));
  const sheet = joinLines(wrapChordLines(lines).map((text) => text.trimEnd())).replace(/\n{3,}/g, '\n\n');
  const { capoFret, notation } = arrangedSong;
  const keys = formatKeys(arrangedSong, labels);
  const header = [
    formatBold(song.title),
    song.artistName && formatItalic(song.artistName),
    keys && `${labels.key}: ${keys}`,
    (capoFret !== 0 || (notation === 'chords' && declaresCapo(sheet))) &&
      describeCapo(capoFret, labels).join(': '),
    song.bpm && `BPM: ${song.bpm}`,
  ];
  const isPlainText = notation === 'lyrics' || sheet === '';
  return `${header.filter(Boolean).join('\n')}\n\n${isPlainText ? sheet : formatMonospace(sheet)}`.trimEnd();
}
