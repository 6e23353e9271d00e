import { parseSheet, type ParsedLine } from '@setlist/chords';

import { mergeFields, type SourceSong } from '../draft/declared-fields.ts';
import { parseHeaderLine } from './header-line.ts';

const MAX_HEADER_LINE_COUNT = 40;
/** A staff line has a bar or a fret. A row of dashes and a tuning line have neither. */
const STAFF_PATTERN = /-[|\d]/;
/** Cifra Club's text ends with its fingerings, and states their capo on the line after this heading. */
const FINGERINGS_HEADING_PATTERN = /^-+ Acordes -+$/;

export function hasChords(line: ParsedLine): boolean {
  return line.tokens.some((token) => token.chord);
}

export function isMusicLine(line: ParsedLine): boolean {
  return hasChords(line) || (line.kind === 'tablature' && STAFF_PATTERN.test(line.text));
}

/** Parses the lines in which a header can be. */
export function parseLeadingLines(lines: readonly string[]): ParsedLine[] {
  return parseSheet(lines.slice(0, MAX_HEADER_LINE_COUNT).join('\n'));
}

function readFingeringsCapo({ fields, lines }: SourceSong): SourceSong {
  const headingIndex = lines.findIndex((line) => FINGERINGS_HEADING_PATTERN.test(line));
  const capoLine = headingIndex < 0 ? undefined : parseHeaderLine(lines[headingIndex + 1] ?? '');
  return { fields: { ...capoLine?.fields, ...fields }, lines };
}

/** Moves the header lines into the fields. A line that contradicts a known field, or says more, stays. */
export function extractHeaderLines(song: SourceSong): SourceSong {
  let { fields } = song;
  const extractedIndexes = new Set<number>();
  for (const [index, line] of parseLeadingLines(song.lines).entries()) {
    const headerLine = parseHeaderLine(line.text);
    if (!headerLine) {
      // Brazilian sheets often put `Intro: G D` between the title and `Tom: G`.
      if (isMusicLine(line) && line.section?.type !== 'intro') break;
      continue;
    }
    const mergedFields = mergeFields(fields, headerLine.fields);
    if (mergedFields && !headerLine.hasRemark) extractedIndexes.add(index);
    fields = mergedFields ?? fields;
  }
  return readFingeringsCapo({ fields, lines: song.lines.filter((_, index) => !extractedIndexes.has(index)) });
}
