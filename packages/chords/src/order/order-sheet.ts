import { getSemitonesBetweenKeys, getWrittenKey, isFlatKey, transposeKey } from '../key/keys.ts';
import { normalizeKey } from '../key/parse-key.ts';
import { createPlainLine } from '../sheet/parse-line.ts';
import { parseSheet } from '../sheet/parse-sheet.ts';
import { createSection } from '../sheet/sections.ts';
import { respellSheet } from '../transform/transpose-sheet.ts';
import type { ParsedLine } from '../types.ts';
import { getFullLabel, getRepeatCount, isPlainLabelLine, removeRepeatMarks } from './labels.ts';
import {
  findSection,
  listSections,
  readSheetParts,
  type SheetPart,
  type SongSection,
} from './read-sections.ts';
import type { Passage } from './split-passages.ts';

/** Repeats multiply a sheet's length. Past this many characters, it stays as written. */
const MAX_PLAYED_LENGTH = 200_000;

export interface OrderOptions {
  /** The song's sounding key. */
  originalKey?: string | null;
  writtenCapoFret?: number;
  /** Section names. Without it, the written order applies. */
  sectionOrder?: readonly string[] | null;
}

export interface PlayedSection {
  section: SongSection;
  /** Consecutive repeats are written once. */
  repeatCount: number;
  /** Of its first line in `OrderedSheet.lines`. */
  startIndex: number;
}

export interface OrderedSheet {
  lines: readonly ParsedLine[];
  playedSections: PlayedSection[];
  /** Each section of the sheet once, in the written order. */
  sections: SongSection[];
  /** The names in `sectionOrder` that the sheet lacks. If there are any, the written order applies. */
  missingNames: string[];
}

interface PlayedPart extends SheetPart {
  repeatCount: number;
}

function isRepeatLabel({ passage, section }: SheetPart): boolean {
  return section !== undefined && !passage.hasMusic;
}

function isWithinLengthLimit(sections: readonly SongSection[]): boolean {
  let length = 0;
  for (const { passage } of sections) {
    for (const { text } of passage.lines) length += text.length + 1;
    if (length > MAX_PLAYED_LENGTH) return false;
  }
  return true;
}

function getWrittenRepeatCount({ labelLine }: Passage): number {
  return labelLine ? getRepeatCount(getFullLabel(labelLine)) : 1;
}

/** Returns the lines of `passage` with `repeatCount` in its label, or after them if the label cannot hold it. */
function markRepeats({ labelLine, lines }: Passage, repeatCount: number, fullLabel?: string): ParsedLine[] {
  const mark = repeatCount > 1 ? `×${repeatCount}` : '';
  if (!labelLine || !isPlainLabelLine(labelLine))
    return mark ? [...lines, ...parseSheet(`{comment: ${mark}}`)] : [...lines];
  const label = `${removeRepeatMarks(fullLabel ?? getFullLabel(labelLine))} ${mark}`.trim();
  const markedLine = { ...createPlainLine('section', `[${label}]`), section: createSection(label) };
  return lines.map((line) => (line === labelLine ? markedLine : line));
}

function transposePassage(passage: Passage, targetKey: string | undefined): Passage {
  const { lines, startKey, endKey } = passage;
  if (!startKey || !endKey || !targetKey) return { ...passage, startKey: targetKey, endKey: targetKey };
  const semitones = getSemitonesBetweenKeys(startKey, targetKey);
  if (semitones === 0) return passage;
  return {
    ...passage,
    lines: respellSheet(lines, { semitones, targetKey, preferFlats: isFlatKey(targetKey) }),
    startKey: targetKey,
    endKey: startKey === endKey ? targetKey : transposeKey(endKey, semitones),
  };
}

/** Gives a label with no lines the lines of its section, in the key in force at the label. */
function writeOutRepeat(part: PlayedPart): PlayedPart {
  const { passage, section, repeatCount } = part;
  const { labelLine } = passage;
  if (!section || !labelLine || passage.hasMusic) return part;
  const fullLabel = isPlainLabelLine(labelLine) ? getFullLabel(labelLine) : undefined;
  const remarks = passage.lines.filter(
    (line) => !line.section && !line.directive?.name.startsWith('end_of_'),
  );
  const lines = [...markRepeats(section.passage, repeatCount, fullLabel), ...remarks];
  return { ...part, passage: transposePassage({ ...section.passage, lines }, passage.startKey) };
}

/** The heading stays first, and a remark between two sections stays after the one that it follows. */
function reorderParts(parts: readonly PlayedPart[], order: readonly SongSection[]): PlayedPart[] {
  function listRemarksFrom(startIndex: number): PlayedPart[] {
    const laterParts = parts.slice(startIndex);
    const endIndex = laterParts.findIndex(({ section }) => section);
    return endIndex === -1 ? laterParts : laterParts.slice(0, endIndex);
  }

  const orderedParts = listRemarksFrom(0);
  let repeatCount = 0;
  for (const [index, section] of order.entries()) {
    repeatCount++;
    if (order[index + 1] === section) continue;
    const passage = { ...section.passage, lines: markRepeats(section.passage, repeatCount) };
    const writtenIndex = parts.findIndex((part) => part.section === section);
    orderedParts.push({ passage, section, repeatCount }, ...listRemarksFrom(writtenIndex + 1));
    repeatCount = 0;
  }
  return orderedParts;
}

/** Joins `parts`, with a `{key}` line before each one whose key differs from the key in force. */
function joinParts(
  parts: readonly PlayedPart[],
  writtenKey: string | undefined,
): Pick<OrderedSheet, 'lines' | 'playedSections'> {
  const lines: ParsedLine[] = [];
  const playedSections: PlayedSection[] = [];
  let currentKey = writtenKey;
  for (const { passage, section, repeatCount } of parts) {
    if (passage.lines.length === 0) continue;
    if (lines.length > 0) lines.push(createPlainLine('blank', ''));
    if (section) playedSections.push({ section, repeatCount, startIndex: lines.length });
    if (passage.hasMusic) {
      if (passage.startKey && passage.startKey !== currentKey)
        lines.push(...parseSheet(`{key: ${passage.startKey}}`));
      currentKey = passage.endKey;
    }
    for (const line of passage.lines) lines.push({ ...line });
  }
  return { lines, playedSections };
}

/**
 * Returns a sheet as it is played: in `sectionOrder`, or else as written with each empty label written out.
 * The result is the input of `arrangeSheet`.
 */
export function orderSheet(lines: readonly ParsedLine[], options: OrderOptions = {}): OrderedSheet {
  const originalKey = normalizeKey(options.originalKey ?? '');
  const writtenKey = originalKey && getWrittenKey(originalKey, options.writtenCapoFret ?? 0);
  const parts = readSheetParts(lines, writtenKey).map((part) => ({
    ...part,
    repeatCount: getWrittenRepeatCount(part.passage),
  }));
  const sections = listSections(parts);
  const names = options.sectionOrder ?? [];
  const missingNames = [...new Set(names)].filter((name) => !findSection(sections, name));
  const order = names.flatMap((name) => findSection(sections, name) ?? []);

  if (order.length > 0 && missingNames.length === 0 && isWithinLengthLimit(order)) {
    return { ...joinParts(reorderParts(parts, order), writtenKey), sections, missingNames };
  }
  if (parts.some(isRepeatLabel) && isWithinLengthLimit(parts.flatMap(({ section }) => section ?? [])))
    return { ...joinParts(parts.map(writeOutRepeat), writtenKey), sections, missingNames };
  const playedSections = parts.flatMap(({ passage: { startIndex }, section, repeatCount }) =>
    section ? { section, repeatCount, startIndex } : [],
  );
  return { lines, playedSections, sections, missingNames };
}
