import { parseField, type SourceSong } from '../draft/declared-fields.ts';
import { formatBodyDirective } from '../draft/properties.ts';
import { parseHeaderLine } from './text/header-line.ts';
import { parseLeadingLines } from './text/text-header.ts';

/** A bracketed key, or a tag that sheets from other sources do not have. */
const ONSONG_TAG_PATTERN = /^(?:key: *\[|(?:flow|keywords|book|ccli):)/i;
const FLOW_TAG_PATTERN = /^flow:/i;
/** A capo tag that is only a number, a label such as `Verse 1:`, and an inline chord before a syllable. */
const ONSONG_LAYOUT_PATTERNS = [
  /^capo: *-?\d+$/i,
  /^[\w -]+:$/,
  new RegExp(String.raw`\[[A-G][^\s[\]]{0,5}\]\p{L}`, 'u'),
];

/** Recognizes OnSong's text where no `.onsong` extension does. */
export function isOnSongText(lines: readonly string[]): boolean {
  const hasLine = (pattern: RegExp): boolean => lines.some((line) => pattern.test(line));
  return hasLine(ONSONG_TAG_PATTERN) || ONSONG_LAYOUT_PATTERNS.every(hasLine);
}

/** Turns `Flow: V1 C B C` into a comment, because its section names would be read as chords. */
export function convertFlowTag(line: string): string {
  return FLOW_TAG_PATTERN.test(line) ? formatBodyDirective('comment', line) : line;
}

/** Moves line 1 into the title and line 2 into the artist, each unless it is a tag, a label or music. */
export function extractOnSongTitle(song: SourceSong): SourceSong {
  const [title = '', artistName = ''] = parseLeadingLines(song.lines.slice(0, 2)).map((line, index) => {
    const isTag = parseHeaderLine(line.text) !== undefined || (index > 0 && /^[\w ]+:/.test(line.text));
    return line.kind === 'lyrics' && !isTag ? line.text : '';
  });
  const titleField = parseField('title', title);
  const hasTitle =
    titleField !== undefined || parseHeaderLine(song.lines[0] ?? '')?.fields.title !== undefined;
  const artistField = hasTitle ? parseField('artist', artistName) : undefined;
  const lineFields = [titleField, artistField];
  return {
    fields: { ...titleField, ...artistField, ...song.fields },
    lines: song.lines.filter((_, index) => !lineFields[index]),
  };
}
