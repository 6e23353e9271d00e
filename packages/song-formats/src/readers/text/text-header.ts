import { parseSheet, type ParsedLine } from '@setlist/chords';

import { mergeFields, type SourceSong } from '../../draft/declared-fields.ts';
import { parseHeaderLine, type HeaderLine } from './header-line.ts';

export const MAX_HEADER_LINE_COUNT = 40;
export const RULE_PATTERN = /^\s*(?:[-=_*~]{3,}|\+{3})$/;
/** A staff line has a bar or a fret. A row of dashes and a tuning line have neither. */
const STAFF_PATTERN = /-[|\d]/;
/** Cifra Club's text ends with its fingerings, and states their capo on the line after this heading. */
const FINGERINGS_HEADING_PATTERN = /^-+ Acordes -+$/;
/** `A Ponte`, `E Agora?`, `Em Casa`, `Am I Home`: a word that is also a chord, then words with single spaces. */
const NOTE_NAME_PHRASE_PATTERN = new RegExp(
  String.raw`^\s*(?:A|E|Em|Am)(?: [\p{L}'’,]+)* \p{L}{3,}[!?]?(?: \([^()]*\))?$`,
  'u',
);
/** The line that an export has in place of a negative capo. */
const TUNED_DOWN_PATTERN = /^(?:Tuning|Afinação): [½1] (?:step down|tom abaixo)$/;

export function hasChords(line: ParsedLine): boolean {
  return line.tokens.some((token) => token.chord);
}

export function isMusicLine(line: ParsedLine): boolean {
  return hasChords(line) || (line.kind === 'tablature' && STAFF_PATTERN.test(line.text));
}

/** Returns whether `line` reads as a chord and a label, and above a song is more probably a name. */
export function isPhraseOfNoteNames(line: ParsedLine): boolean {
  const [, ...laterTokens] = line.tokens;
  return (
    NOTE_NAME_PHRASE_PATTERN.test(line.text) &&
    laterTokens.every(({ chord, text }) => !chord || /^[AE]$/.test(text))
  );
}

/** Parses the lines in which a header can be. */
export function parseLeadingLines(lines: readonly string[]): ParsedLine[] {
  return parseSheet(lines.slice(0, MAX_HEADER_LINE_COUNT).join('\n'));
}

/** ChordPro files often state their fields in comments: `{comment: Key: Am}`, `# Key: Am`. */
function parseFieldLine({ text, directive }: ParsedLine): HeaderLine | undefined {
  return parseHeaderLine(directive?.name.startsWith('comment') ? directive.value : text.replace(/^#+ /, ''));
}

/** Returns the index of the first line of music. Brazilian sheets often put `Intro: G D` above `Tom: G`. */
export function findHeaderEnd(lines: readonly ParsedLine[]): number {
  const index = lines.findIndex(
    (line) =>
      isMusicLine(line) &&
      line.section?.type !== 'intro' &&
      !isPhraseOfNoteNames(line) &&
      !parseFieldLine(line),
  );
  return index < 0 ? lines.length : index;
}

function readFingeringsCapo({ fields, lines }: SourceSong): SourceSong {
  const headingIndex = lines.findIndex((line) => FINGERINGS_HEADING_PATTERN.test(line));
  const capoLine = headingIndex < 0 ? undefined : parseHeaderLine(lines[headingIndex + 1] ?? '');
  return { fields: { ...capoLine?.fields, ...fields }, lines };
}

/** Returns the indexes of the rules that frame the header, which ends at the first blank line after `lastFieldIndex`. */
function listRuleIndexes(lines: readonly ParsedLine[], lastFieldIndex: number, headerEnd: number): number[] {
  const blankIndex = lines.findIndex((line, index) => index > lastFieldIndex && line.kind === 'blank');
  return lines
    .slice(0, blankIndex < 0 ? headerEnd : Math.min(blankIndex, headerEnd))
    .flatMap((line, index) =>
      RULE_PATTERN.test(line.text) && !STAFF_PATTERN.test(lines[index + 1]?.text ?? '') ? index : [],
    );
}

/** Moves the header lines into the fields. A line that contradicts a known field, or says more, stays. */
export function extractHeaderLines(song: SourceSong): SourceSong {
  let { fields } = song;
  const leadingLines = parseLeadingLines(song.lines);
  const headerEnd = findHeaderEnd(leadingLines);
  const fieldIndexes: number[] = [];
  for (const [index, line] of leadingLines.slice(0, headerEnd).entries()) {
    const headerLine = parseFieldLine(line);
    const mergedFields = headerLine && mergeFields(fields, headerLine.fields);
    const isStatedByKeys =
      fields.shapeKey !== undefined &&
      fieldIndexes.at(-1) === index - 1 &&
      TUNED_DOWN_PATTERN.test(line.text);
    if ((mergedFields && !headerLine.hasRemark) || isStatedByKeys) fieldIndexes.push(index);
    fields = mergedFields ?? fields;
  }
  const hasHeader = Object.keys(fields).length > 0;
  const ruleIndexes = hasHeader ? listRuleIndexes(leadingLines, fieldIndexes.at(-1) ?? -1, headerEnd) : [];
  const removedIndexes = new Set([...fieldIndexes, ...ruleIndexes]);
  return readFingeringsCapo({ fields, lines: song.lines.filter((_, index) => !removedIndexes.has(index)) });
}
