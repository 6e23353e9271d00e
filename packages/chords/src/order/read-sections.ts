import { formatDirectiveName } from '../display/read-block.ts';
import { foldText } from '../fold-text.ts';
import type { ParsedLine, SectionType } from '../types.ts';
import { removeRepeatMarks } from './labels.ts';
import { splitPassages, type Passage } from './split-passages.ts';

/** Leaves room for an ordinal within the protocol's limit for a section name. */
const MAX_LABEL_LENGTH = 50;
const UNLABELLED_NAME_PREFIX = '#';

/** A part of a song that a section order can name. */
export interface SongSection {
  /** Unique in its sheet: `Chorus`, `Chorus (2)` for a different one, `#1` for the first part with no label. */
  name: string;
  /** Without repeat marks. Empty for `{soc}` and for a part with no label. */
  label: string;
  /** Undefined for a part with no label. */
  type: SectionType | undefined;
  /** From 1, among the different sections that have this label. */
  ordinal: number;
  passage: Passage;
}

/** A passage, and the section that it holds or repeats. A heading or a remark has none. */
export interface SheetPart {
  passage: Passage;
  section: SongSection | undefined;
}

function getLabel({ labelLine }: Passage): string {
  return removeRepeatMarks(labelLine?.section?.label ?? '')
    .slice(0, MAX_LABEL_LENGTH)
    .trim();
}

function getBaseName(passage: Passage): string {
  const { labelLine } = passage;
  if (!labelLine) return UNLABELLED_NAME_PREFIX;
  return (
    getLabel(passage) ||
    (labelLine.directive ? formatDirectiveName(labelLine.directive) : UNLABELLED_NAME_PREFIX)
  );
}

/** Returns a text that is equal for two passages with the same music in the same key. */
function getMusicText({ lines, startKey }: Passage): string {
  const musicLines = lines.filter(
    ({ kind }) => kind !== 'section' && kind !== 'directive' && kind !== 'blank',
  );
  return [startKey, ...musicLines.map(({ text }) => text.trimEnd())].join('\n');
}

/** Text above the first label is a heading, such as `Tom: G`, unless it has chords. */
function isSection({ startIndex, labelLine, lines, hasMusic }: Passage): boolean {
  if (labelLine || startIndex > 0) return hasMusic;
  return lines.some(({ tokens }) => tokens.some(({ chord }) => chord));
}

/** Returns the parts of a sheet as written. A label with no lines gets the latest earlier section of its name. */
export function readSheetParts(lines: readonly ParsedLine[], writtenKey: string | undefined): SheetPart[] {
  const parts: SheetPart[] = [];
  const latestSectionsByName = new Map<string, SongSection>();
  const latestSectionsByType = new Map<SectionType | undefined, SongSection>();
  const sectionCountsByName = new Map<string, number>();
  const sectionsByContent = new Map<string, SongSection>();

  function addSection(passage: Passage, baseName: string, foldedName: string): SongSection {
    const content = `${foldedName}\n${getMusicText(passage)}`;
    const equalSection = sectionsByContent.get(content);
    if (equalSection) return equalSection;
    const ordinal = (sectionCountsByName.get(foldedName) ?? 0) + 1;
    const labelledName = ordinal === 1 ? baseName : `${baseName} (${ordinal})`;
    const name = baseName === UNLABELLED_NAME_PREFIX ? `${baseName}${ordinal}` : labelledName;
    const section = {
      name,
      label: getLabel(passage),
      type: passage.labelLine?.section?.type,
      ordinal,
      passage,
    };
    sectionCountsByName.set(foldedName, ordinal);
    sectionsByContent.set(content, section);
    return section;
  }

  /** `{chorus}`, and a section with no label of its own such as `{soc}`, match any label of their type. */
  function findLatestOfType(labelLine: ParsedLine): SongSection | undefined {
    const section = latestSectionsByType.get(labelLine.section?.type);
    return labelLine.directive?.name === 'chorus' || section?.label === '' ? section : undefined;
  }

  for (const passage of splitPassages(lines, writtenKey)) {
    const baseName = getBaseName(passage);
    const foldedName = foldText(baseName);
    let section: SongSection | undefined;
    if (isSection(passage)) {
      section = addSection(passage, baseName, foldedName);
      latestSectionsByName.set(foldedName, section);
      latestSectionsByType.set(section.type, section);
    } else if (passage.labelLine) {
      section = latestSectionsByName.get(foldedName) ?? findLatestOfType(passage.labelLine);
    }
    parts.push({ passage, section });
  }
  return parts;
}

/** Returns each section of `parts` once, in the written order. */
export function listSections(parts: readonly SheetPart[]): SongSection[] {
  return [...new Set(parts.flatMap(({ section }) => section ?? []))];
}

/** Letter case and accents are ignored, so correcting them in a label keeps an order valid. */
export function findSection(sections: readonly SongSection[], name: string): SongSection | undefined {
  const foldedName = foldText(name);
  return sections.find((section) => foldText(section.name) === foldedName);
}
