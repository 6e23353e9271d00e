import { buildDisplayLines, convertToInlineChords, type ParsedLine } from '@setlist/chords';

import { formatBodyDirective } from '../draft/properties.ts';
import { joinLines } from '../draft/source-text.ts';
import { SOUNDING_KEY_DIRECTIVE } from '../readers/chordpro.ts';
import { declaresCapo } from '../readers/text.ts';
import { arrangeSong } from './arrange-song.ts';
import type { ExportSong, ExportView } from './types.ts';

/** Writes the characters that would end a directive as `\uXXXX` escapes. */
function escapeValue(value: string): string {
  return value.replace(
    /[{}\r\n]|\\(?=u)/gi,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function formatMinutes(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Other apps read `[Verse]` as a chord, so a label becomes a comment. */
function formatLine(line: ParsedLine): string {
  const [label] = line.kind === 'section' ? buildDisplayLines([line]) : [];
  return label?.kind === 'section' ? formatBodyDirective('comment', label.text) : line.text;
}

/** Marks tablature that is not in a tab environment yet, so that other apps set it in a monospace font. */
function formatBody(lines: readonly ParsedLine[]): string {
  const texts: string[] = [];
  let isInTabEnvironment = false;
  for (const [index, line] of lines.entries()) {
    if (line.directive?.name.endsWith('_of_tab')) isInTabEnvironment = line.directive.name === 'start_of_tab';
    const isBareTablature = line.kind === 'tablature' && !isInTabEnvironment;
    if (isBareTablature && lines[index - 1]?.kind !== 'tablature') texts.push('{start_of_tab}');
    texts.push(formatLine(line));
    if (isBareTablature && lines[index + 1]?.kind !== 'tablature') texts.push('{end_of_tab}');
  }
  return joinLines(texts);
}

/** Returns `song` as ChordPro in the key of `view`, always with chord names. `{key}` is the key of the shapes. */
export function formatSongAsChordPro(song: ExportSong, view: ExportView = {}): string {
  const inlineSong = { ...song, body: convertToInlineChords(song.body) };
  const { lines, soundingKey, shapeKey, capoFret } = arrangeSong(inlineSong, { ...view, notation: 'chords' });
  const body = formatBody(lines);
  const directives: (readonly [string, string | null | undefined])[] = [
    ['title', song.title],
    ['artist', song.artistName],
    ['key', shapeKey],
    // ChordPro has no negative capo, which here means a guitar tuned down.
    [capoFret < 0 ? 'x_capo' : 'capo', capoFret !== 0 || declaresCapo(body) ? String(capoFret) : undefined],
    [SOUNDING_KEY_DIRECTIVE, capoFret === 0 ? undefined : soundingKey],
    ['tempo', song.bpm?.toString()],
    ['time', song.timeSignature],
    ['duration', song.durationSeconds ? formatMinutes(song.durationSeconds) : undefined],
    ...song.tags.map((tag) => ['tag', tag] as const),
    ['x_url', song.referenceUrl],
  ];
  const header = directives.flatMap(([name, value]) => (value ? `{${name}: ${escapeValue(value)}}` : []));
  return `${header.join('\n')}\n\n${body}\n`;
}
