import { listChords, parseKey, parseSheet } from '@setlist/chords';
import { foldText } from '@setlist/protocol';

import { parseField, type DeclaredFields, type SourceSong } from '../../draft/declared-fields.ts';
import { isHymnNumber, isMarkedHymnNumber } from '../../draft/hymn-number.ts';
import { formatBodyDirective } from '../../draft/properties.ts';
import { parseFileName, scoreAsTitle } from '../../pdf/song/title-text.ts';
import { parseHeaderLine } from './header-line.ts';

const CHORDS_BY_ARTIST_PATTERN = /^(?<title>.+?) (?:chords|tabs?)(?: \(ver \d+\))? by (?<artist>.+)$/i;
/** The quotes or the bold type show which part is the title. */
const MARKED_TITLE_PATTERN = /^["“*](?<title>.+)["”*] (?:[-–—]|by) _?(?<artist>.+?)_?$/;
const DASH_PATTERN = /^(.+?) [-–—] (.+)$/;
/** The last part of `Rain Road (Am)`, `Rain Road [G]` and `Rain Road - Key of G`. */
const TITLE_SUFFIX_PATTERN = /^(.+?) ?(?:[([](?:in |em )?([^()[\]]+)[)\]]| [-–—|] ([^-–—|]+))$/;
const KEY_NAME_PATTERN = /^[A-G][#b♯♭]?m?$/;
const VERSION_SUFFIX_PATTERN = /(?:[([]|[-–—] )[A-G][)\]]?$/;
const CREDIT_PREFIX_PATTERN = /^(?:(?:as )?(?:performed|recorded|sung|words (?:and|&) music) )?by:? /i;
const YEAR = '(?:19|20)\\d\\d';
/** `The 1975` is a name, so a year that only a space sets apart must follow two words. */
const ARTIST_WITH_YEAR_PATTERN = new RegExp(
  `^(.+?)(?: [-–—] |,? (?:©|\\(c\\)) ?|, | ?[([]|(?<=\\S \\S+) )(${YEAR})[)\\]]?$`,
);

/** Reads `by The Ferrymen (1974)`. The year is returned as a line for the body. */
export function parseArtistCredit(text: string): SourceSong | undefined {
  const credit = text.replace(/^\(([^()]+, \d{4})\)$/, '$1').replace(CREDIT_PREFIX_PATTERN, '');
  const [, name = credit, year] = ARTIST_WITH_YEAR_PATTERN.exec(credit) ?? [];
  const fields = isHymnNumber(name) ? undefined : parseField('artist', name);
  return fields && { fields, lines: year ? [formatBodyDirective('year', year)] : [] };
}

/** Returns undefined unless both names are valid. */
export function parseNames(title: string, artistName?: string): DeclaredFields | undefined {
  const titleField = parseField('title', title);
  const artistField = artistName === undefined ? {} : parseField('artist', artistName);
  return titleField && artistField && { ...titleField, ...artistField };
}

/** Reads `Rain Road chords by The Ferrymen`, the form of Ultimate Guitar's titles. */
export function parseChordsByArtist(text: string): DeclaredFields | undefined {
  const { title, artist } = CHORDS_BY_ARTIST_PATTERN.exec(text)?.groups ?? {};
  return title ? parseNames(title, artist) : undefined;
}

/** Splits `Rain Road (Am)` into the name and the key or capo. */
export function splitKeySuffix(text: string): { name: string; fields: DeclaredFields } | undefined {
  const [, name, enclosedSuffix, dashSuffix = ''] = TITLE_SUFFIX_PATTERN.exec(text) ?? [];
  const suffix = enclosedSuffix ?? dashSuffix;
  const headerLine = parseHeaderLine(KEY_NAME_PATTERN.test(suffix) ? `key: ${suffix}` : suffix);
  if (!name || !headerLine || headerLine.hasRemark) return undefined;
  const { fields } = headerLine;
  return (fields.key ?? fields.capoFret) ? { name, fields } : undefined;
}

export interface NameContext {
  fileName: string;
  /** The song's lines below the heading. */
  bodyLines: readonly string[];
}

/** Returns by how much the file name and the lyrics favour `first` over `second` as the title. */
function compareAsTitles(first: string, second: string, { fileName, bodyLines }: NameContext): number {
  const file = parseFileName(fileName);
  const foldedLyrics = foldText(bodyLines.join('\n'));
  return scoreAsTitle(first, file, foldedLyrics) - scoreAsTitle(second, file, foldedLyrics);
}

/** Reads a title that may share its line with the artist. `A - B` has the artist first, as Cifra Club's files do. */
export function splitTitleLine(text: string, context?: NameContext): DeclaredFields | undefined {
  const { title, artist } = MARKED_TITLE_PATTERN.exec(text)?.groups ?? {};
  const markedNames = parseChordsByArtist(text) ?? (title && parseNames(title, artist));
  if (markedNames) return markedNames;

  const name = splitKeySuffix(text)?.name ?? text;
  const keySuffix = text.slice(name.length);
  const [, first, second = ''] = DASH_PATTERN.exec(name) ?? [];
  if (!first || isHymnNumber(first) || isMarkedHymnNumber(second)) {
    return parseNames(text);
  }
  const isTitleFirst = context !== undefined && compareAsTitles(first, second, context) > 0;
  return isTitleFirst ? parseNames(first + keySuffix, second) : parseNames(second + keySuffix, first);
}

/** Reads a title and the line under it. Only the file name is evidence enough for the opposite order. */
export function readNamePair(first: string, second: string, context: NameContext): SourceSong | undefined {
  if (isMarkedHymnNumber(first)) {
    const fields = parseNames(`${first} - ${second}`);
    return fields && { fields, lines: [] };
  }
  const [title, credit] = compareAsTitles(second, first, context) > 1 ? [second, first] : [first, second];
  const titleField = parseNames(title);
  const artist = parseArtistCredit(credit);
  return titleField && artist && { fields: { ...titleField, ...artist.fields }, lines: artist.lines };
}

/** Moves a key or a capo from the end of the title into the fields. `(B)` names a version unless the song has a B chord. */
export function extractTitleKey(song: SourceSong): SourceSong {
  const suffix = song.fields.key ? undefined : splitKeySuffix(song.fields.title ?? '');
  if (!suffix) return song;
  const fields = { ...suffix.fields, ...song.fields, title: suffix.name };
  const tonic = parseKey(fields.key ?? '')?.tonic;
  const isPlayed = listChords(parseSheet(song.lines.join('\n'))).some((chord) => chord.root === tonic);
  const isVersion = VERSION_SUFFIX_PATTERN.test(song.fields.title ?? '') && !isPlayed && !fields.capoFret;
  return isVersion ? song : { fields, lines: song.lines };
}
