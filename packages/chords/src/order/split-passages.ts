import { isInstrumental } from '../sheet/sections.ts';
import { getDeclaredKey } from '../transform/directive-lines.ts';
import type { ParsedLine } from '../types.ts';
import { isSectionStart } from './labels.ts';

/** Consecutive lines of a sheet: a label and what it covers, or the lines between two such passages. */
export interface Passage {
  /** Of its first line in the sheet. */
  startIndex: number;
  /** The line of `lines` that names the passage. */
  labelLine: ParsedLine | undefined;
  /** Without the `{key}` lines outside its music, and without blank lines at either end. */
  lines: readonly ParsedLine[];
  /** Whether it has chords, lyrics or tablature. */
  hasMusic: boolean;
  /** The key in force at its first line of music, or at its label if it has none. */
  startKey: string | undefined;
  /** The key in force at its last line of music. */
  endKey: string | undefined;
}

interface LineGroup {
  startIndex: number;
  labelLine: ParsedLine | undefined;
  lines: ParsedLine[];
  hasMusic: boolean;
  /** The directive that closes the group's ChordPro environment. */
  endDirectiveName: string | undefined;
}

function isMusic({ kind }: ParsedLine): boolean {
  return kind === 'chords' || kind === 'lyrics' || kind === 'inline' || kind === 'tablature';
}

function getEndDirectiveName({ directive }: ParsedLine): string | undefined {
  return directive?.name.startsWith('start_of_') ? directive.name.replace('start', 'end') : undefined;
}

/** `{c: Chorus}` and an adjacent `{soc}`, in either order, start one section. */
function isSecondLabel({ labelLine, lines, endDirectiveName }: LineGroup, line: ParsedLine): boolean {
  if (lines.length !== 1 || !labelLine || isMusic(labelLine)) return false;
  const hasEnvironment = (endDirectiveName ?? getEndDirectiveName(line)) !== undefined;
  return hasEnvironment && labelLine.section?.type === line.section?.type;
}

/** `[Dedilhado - Primeira Parte]` directly under `[Primeira Parte]` belongs to it. */
function isSubheading({ labelLine, hasMusic }: LineGroup, line: ParsedLine): boolean {
  const label = labelLine?.section?.label;
  return !hasMusic && label !== undefined && line.section?.label.endsWith(` - ${label}`) === true;
}

function isLastLine(group: LineGroup, line: ParsedLine, hasVerseLabels: boolean): boolean {
  if (group.endDirectiveName) return line.directive?.name === group.endDirectiveName;
  if (line.directive?.name === 'chorus') return true;
  // In a sheet that labels no verse, the stanza after a chorus, an intro or a solo is a verse.
  const section = group.labelLine?.section;
  const endsAtGap = !hasVerseLabels && (section?.type === 'chorus' || isInstrumental(section));
  return endsAtGap && group.hasMusic && line.kind === 'blank';
}

function groupLines(lines: readonly ParsedLine[]): LineGroup[] {
  const hasVerseLabels = lines.some((line) => isSectionStart(line) && line.section?.type === 'verse');
  const groups: LineGroup[] = [];
  let group: LineGroup | undefined;
  for (const [startIndex, line] of lines.entries()) {
    const isLabel = isSectionStart(line);
    if (!group || (isLabel && !isSecondLabel(group, line) && !isSubheading(group, line))) {
      group = { startIndex, labelLine: undefined, lines: [], hasMusic: false, endDirectiveName: undefined };
      groups.push(group);
    }
    if (isLabel && !group.labelLine?.section?.label) group.labelLine = line;
    if (isLabel) group.endDirectiveName ??= getEndDirectiveName(line);
    group.lines.push(line);
    group.hasMusic ||= isMusic(line);
    if (isLastLine(group, line, hasVerseLabels)) group = undefined;
  }
  return groups;
}

function findLastKey(lines: readonly ParsedLine[]): string | undefined {
  const keyLine = lines.findLast((line) => getDeclaredKey(line) !== undefined);
  return keyLine && getDeclaredKey(keyLine)?.name;
}

function trimBlankLines(lines: readonly ParsedLine[]): ParsedLine[] {
  const isFilled = ({ kind }: ParsedLine): boolean => kind !== 'blank';
  return lines.slice(Math.max(0, lines.findIndex(isFilled)), lines.findLastIndex(isFilled) + 1);
}

/** Splits a sheet at its labels. `writtenKey` is in force until the first `{key}` line. */
export function splitPassages(sheetLines: readonly ParsedLine[], writtenKey: string | undefined): Passage[] {
  let currentKey = writtenKey;
  return groupLines(sheetLines).map(({ startIndex, labelLine, lines, hasMusic }) => {
    const musicStartIndex = Math.max(0, lines.findIndex(isMusic));
    const musicEndIndex = lines.findLastIndex(isMusic) + 1;
    const startKey = findLastKey(lines.slice(0, musicStartIndex)) ?? currentKey;
    const endKey = findLastKey(lines.slice(0, musicEndIndex)) ?? currentKey;
    currentKey = findLastKey(lines) ?? currentKey;
    const keptLines = lines.filter(
      (line, index) => (index >= musicStartIndex && index < musicEndIndex) || !getDeclaredKey(line),
    );
    return { startIndex, labelLine, lines: trimBlankLines(keptLines), hasMusic, startKey, endKey };
  });
}
