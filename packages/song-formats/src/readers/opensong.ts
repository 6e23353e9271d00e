import { convertToInlineChords } from '@setlist/chords';
import type { Element } from 'domhandler';

import { formatBodyDirective, readProperties } from '../draft/properties.ts';
import { buildDraft, ensureTitle } from '../draft/song-draft.ts';
import { joinLines, splitSourceLines } from '../draft/source-text.ts';
import { checkSourceLength } from '../import-limits.ts';
import type { SongDraft } from '../types.ts';
import { findText, findTexts } from './markup.ts';
import { formatSectionLabel } from './section-codes.ts';

interface OpenSongSection {
  /** Empty for the lines before the first label. */
  code: string;
  lines: string[];
}

const SECTION_PATTERN = /^\[([^\]]*)\](.*)$/;
const LAYOUT_CODE_PATTERN = /^(?:---|-!!|-__)$/;

function splitSections(lines: readonly string[]): OpenSongSection[] {
  const sections: OpenSongSection[] = [{ code: '', lines: [] }];
  for (const line of lines) {
    const [, code, remark] = SECTION_PATTERN.exec(line) ?? [];
    if (code !== undefined) sections.push({ code: code.trim(), lines: remark ? [`;${remark}`] : [] });
    else if (!LAYOUT_CODE_PATTERN.test(line)) sections.at(-1)?.lines.push(line);
  }
  return sections;
}

function getVerseNumber(line: string): string | undefined {
  return /^\d/.exec(line)?.[0];
}

/** Returns one section per numbered verse of `section`, each with its own copy of the shared chord lines. */
function expandVerses(section: OpenSongSection): OpenSongSection[] {
  const verseNumbers = new Set(section.lines.flatMap((line) => getVerseNumber(line) ?? []));
  if (verseNumbers.size === 0) return [section];
  return [...verseNumbers].map((verseNumber) => ({
    code: `${section.code.replace(/ ?\d+$/, '') || 'V'} ${verseNumber}`,
    lines: section.lines.filter((line) => (getVerseNumber(line) ?? verseNumber) === verseNumber),
  }));
}

function convertLine(line: string): string {
  if (line.startsWith('.')) return line.slice(1);
  if (line.startsWith(';')) return formatBodyDirective('comment', line.slice(1).trim());
  // A bar breaks the line on a projection slide. A space in its place keeps the chords aligned.
  return line
    .replace(/^[ \d]/, '')
    .replaceAll('|', ' ')
    .trimEnd();
}

function convertSection({ code, lines }: OpenSongSection): string {
  const sheetLines = code ? [formatSectionLabel(code)] : [];
  for (const [index, line] of lines.entries()) {
    const isPaddedLyric = line.includes('_') && !/^[.;]/.test(line) && lines[index - 1]?.startsWith('.');
    if (isPaddedLyric) {
      // Inline chords stay on their syllables when the padding is removed.
      const chordLine = sheetLines.pop();
      sheetLines.push(convertToInlineChords(`${chordLine}\n${convertLine(line)}`).replaceAll('_', ''));
    } else {
      sheetLines.push(convertLine(line));
    }
  }
  return joinLines(sheetLines);
}

export function readOpenSong(song: Element, fileName: string): SongDraft {
  const presentation = findText('presentation', song).trim();
  const { fields, lines } = readProperties({
    title: findText('song > title', song),
    artist: findText('author', song),
    key: findText('key', song),
    capo: findText('capo', song),
    tempo: findText('tempo', song),
    time: findText('time_sig, timesig', song),
    tag: findTexts('theme, alttheme', song).filter(Boolean).join(';'),
    copyright: findText('copyright', song),
    ccli: findText('ccli', song),
    comment: presentation && `Flow: ${presentation}`,
  });
  const lyrics = findText('lyrics', song);
  checkSourceLength(lyrics, fileName, fields.title);
  const sections = splitSections(splitSourceLines(lyrics)).flatMap(expandVerses);
  const sheet = sections.map(convertSection).filter(Boolean).join('\n\n');
  return ensureTitle(buildDraft({ fields, lines: [sheet, '', ...lines] }, 'viewCapo', fileName), fileName);
}
