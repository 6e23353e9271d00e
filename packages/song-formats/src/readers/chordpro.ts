import {
  getSemitonesBetweenKeys,
  normalizeKey,
  parseDirective,
  parseSheet,
  type Directive,
} from '@setlist/chords';

import {
  isFieldName,
  mergeFields,
  normalizeCapoFret,
  parseField,
  type DeclaredFields,
  type SourceSong,
} from '../draft/declared-fields.ts';
import { IMPORT_LIMITS, checkSongCount } from '../import-limits.ts';
import { parseHeaderLine } from './text/header-line.ts';
import { hasChords } from './text/text-header.ts';
import { parseArtistCredit } from './text/title-line.ts';

/** Written beside `{key}` and `{capo}` by our own export, where the chords must not overrule the two. */
export const SOUNDING_KEY_DIRECTIVE = 'x_sounding_key';

const NEW_SONG_PATTERN = /\{ *(?:new_song|ns)(?:[: ][^{}\n]*)?\}/i;
const TITLE_LINE_PATTERN = /^[ \t\ufeff]*\{ *(?:t|title)[: ]/gim;
/** A song can state its title again, for example in a translation. */
const MAX_TITLES_PER_SONG = 4;
const DIRECTIVE_ROW_PATTERN = /^\s*(?:\{[^{}]*\}\s*){2,}$/;
const UNICODE_ESCAPE_PATTERN = /\\u([\da-f]{4})/gi;

function hasTextLine(text: string): boolean {
  return /^[ \t]*[^#{\s]/m.test(text);
}

/** Files that were concatenated have no `{new_song}`, so a title that follows a titled song's text starts a song. */
function splitAtTitles(text: string): string[] {
  const titleIndexes = [...text.matchAll(TITLE_LINE_PATTERN)].map((match) => match.index);
  const startIndexes = titleIndexes.filter(
    (titleIndex, index) => index > 0 && hasTextLine(text.slice(titleIndexes[index - 1], titleIndex)),
  );
  return [0, ...startIndexes].map((startIndex, index) => text.slice(startIndex, startIndexes[index]));
}

export function hasTitleDirective(text: string): boolean {
  return text.search(TITLE_LINE_PATTERN) >= 0;
}

/** Splits `text` into songs, and omits the parts that have neither a title nor text. */
export function splitChordProSongs(text: string, fileName: string): string[] {
  // The split stops one part past the limit. The first and the last part may be empty, so two are not counted.
  const parts = text.split(NEW_SONG_PATTERN, IMPORT_LIMITS.songsPerFile + 3);
  checkSongCount(parts.length - 2, fileName);
  const titleCount =
    text.split(TITLE_LINE_PATTERN, MAX_TITLES_PER_SONG * IMPORT_LIMITS.songsPerFile + 2).length - 1;
  checkSongCount(titleCount / MAX_TITLES_PER_SONG, fileName);
  return parts
    .flatMap(splitAtTitles)
    .filter((songText) => hasTextLine(songText) || hasTitleDirective(songText));
}

function splitDirectiveRow(line: string): string[] {
  return DIRECTIVE_ROW_PATTERN.test(line) ? (line.match(/\{[^{}]*\}/g) ?? []) : [line];
}

function lowerDirectiveName(line: string): string {
  return parseDirective(line) ? line.replace(/[\w-]+/, (name) => name.toLowerCase()) : line;
}

/** Parses `line`, reading `{meta: artist Name}` as `{artist: Name}`. */
function parseMetadata(line: string): Directive | undefined {
  const directive = parseDirective(line);
  if (!directive) return undefined;
  const { name, value } = (directive.name === 'meta' && parseDirective(`{${directive.value}}`)) || directive;
  return {
    name,
    value: value.replace(UNICODE_ESCAPE_PATTERN, (_, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    ),
  };
}

/** Returns whether there are chords both before and after the line at `lineIndex`. */
function isBetweenChords(lines: readonly string[], lineIndex: number): boolean {
  const containsChords = (line: string): boolean => parseSheet(line).some(hasChords);
  return lines.slice(0, lineIndex).some(containsChords) && lines.slice(lineIndex).some(containsChords);
}

/** Sets both keys if `soundingKeyText` agrees with the key and the capo; another editor may have changed those. */
function confirmSoundingKey(fields: DeclaredFields, soundingKeyText: string): DeclaredFields {
  const soundingKey = normalizeKey(soundingKeyText);
  if (!soundingKey || !fields.key) return fields;
  const capoFret = normalizeCapoFret(getSemitonesBetweenKeys(fields.key, soundingKey));
  return capoFret === fields.capoFret ? { ...fields, key: soundingKey, shapeKey: fields.key } : fields;
}

/** Moves the metadata directives into the fields. A key change and a second, different tempo stay. */
export function extractDirectives(song: SourceSong): SourceSong {
  const lines = song.lines.flatMap(splitDirectiveRow).map(lowerDirectiveName);
  const directives = lines.map(parseMetadata);
  const findDirectiveIndex = (name: string): number => directives.findIndex((found) => found?.name === name);
  const hasArtist = findDirectiveIndex('artist') >= 0;
  const keyIndex = findDirectiveIndex('key');
  const soundingKeyIndex = findDirectiveIndex(SOUNDING_KEY_DIRECTIVE);

  /** Before `{artist}` and `{capo}` existed, both were written as subtitles. */
  function readSubtitle(value: string): SourceSong | undefined {
    const headerLine = parseHeaderLine(value);
    if (headerLine) return headerLine.hasRemark ? undefined : { fields: headerLine.fields, lines: [] };
    return hasArtist ? undefined : parseArtistCredit(value);
  }

  /** Returns the fields of a directive, and the lines that replace it. */
  function readDirective({ name, value }: Directive, index: number): SourceSong | undefined {
    if (value === '' && isFieldName(name)) return { fields: {}, lines: [] };
    if (name === 'key' && (index > keyIndex || isBetweenChords(lines, index))) return undefined;
    if (name === 'subtitle') return readSubtitle(value);
    const fields = parseField(name, value);
    return fields && { fields, lines: [] };
  }

  let { fields } = song;
  const remainingLines: string[] = [];
  for (const [index, line] of lines.entries()) {
    const directive = directives[index];
    const content = directive && readDirective(directive, index);
    const mergedFields = content && mergeFields(fields, content.fields);
    fields = mergedFields ?? fields;
    if (mergedFields) remainingLines.push(...content.lines);
    else if (index !== soundingKeyIndex) remainingLines.push(line);
  }
  return {
    fields: confirmSoundingKey(fields, directives[soundingKeyIndex]?.value ?? ''),
    lines: remainingLines,
  };
}
