import { isInstrumental } from '../sheet/sections.ts';
import type { Notation } from '../transform/arrange-sheet.ts';
import { removeChords } from '../transform/remove-chords.ts';
import type { ParsedLine, Section, SectionType } from '../types.ts';
import { normalizeText, removePadding } from './lyrics.ts';
import { formatDirectiveName, readBlock, type DirectiveNames } from './read-block.ts';
import type { DisplayContent, DisplayLine } from './types.ts';

export interface DisplayOptions {
  /** `lyrics` omits chords, tablature and padding. The other notations show the tokens as they are. */
  notation?: Notation;
  /** Labels for directives that have none, such as `{soc}`. The default is the directive's English name. */
  sectionNames?: Partial<Record<SectionType, string>>;
  /** Labels for directives such as `{key: G}`, by long name. The default is that name, capitalized. */
  directiveNames?: DirectiveNames;
}

/** Where the current chorus ends. */
type ChorusEnd = 'nextSection' | 'nextGap';

function getLyricLines(lines: readonly ParsedLine[]): ParsedLine[] {
  return removeChords(lines).map((line) =>
    line.kind === 'lyrics' ? { ...line, text: removePadding(line.text) } : line,
  );
}

export function getSectionLabel(
  section: Section,
  { directive }: ParsedLine,
  options: Pick<DisplayOptions, 'sectionNames'>,
): string {
  const label = normalizeText(section.label).trim();
  if (label !== '' || !directive) return label;
  return options.sectionNames?.[section.type] ?? formatDirectiveName(directive);
}

/** `{chorus}` stands for a whole repeated chorus, and an intro or a solo has no content in lyrics notation. */
function isLabelOnly(section: Section, { directive }: ParsedLine, { notation }: DisplayOptions): boolean {
  return directive?.name === 'chorus' || (notation === 'lyrics' && isInstrumental(section));
}

/**
 * Returns what a sheet shows, independent of font and width. One gap separates stanzas and precedes each section
 * label; none follows a label, starts the sheet or ends it.
 */
export function buildDisplayLines(
  parsedLines: readonly ParsedLine[],
  options: DisplayOptions = {},
): DisplayLine[] {
  const lines = options.notation === 'lyrics' ? getLyricLines(parsedLines) : parsedLines;
  // In a sheet that labels only its choruses, the stanza after a chorus is a verse.
  const hasVerseLabels = lines.some((line) => line.section?.type === 'verse');
  const displayLines: DisplayLine[] = [];
  let chorusEnd: ChorusEnd | undefined;
  let pendingGap: DisplayLine | undefined;

  function appendLine(content: DisplayContent, sourceLineIndex: number): void {
    if (pendingGap && displayLines.length > 0) displayLines.push(pendingGap);
    pendingGap = undefined;
    displayLines.push({ sourceLineIndex, isChorus: chorusEnd !== undefined, ...content });
  }

  function requestGap(sourceLineIndex: number): void {
    pendingGap = {
      kind: 'gap',
      sourceLineIndex: pendingGap?.sourceLineIndex ?? sourceLineIndex,
      isChorus: chorusEnd !== undefined,
    };
  }

  function endSection(sourceLineIndex: number): void {
    chorusEnd = undefined;
    requestGap(sourceLineIndex);
  }

  function startSection(section: Section, line: ParsedLine, sourceLineIndex: number): void {
    endSection(sourceLineIndex);
    if (section.type === 'chorus') {
      chorusEnd = hasVerseLabels || line.directive?.name === 'start_of_chorus' ? 'nextSection' : 'nextGap';
    }
    const text = getSectionLabel(section, line, options);
    appendLine({ kind: 'section', text, ...(section.isSegue && { isSegue: true }) }, sourceLineIndex);
    if (isLabelOnly(section, line, options)) endSection(sourceLineIndex);
  }

  function endStanza(sourceLineIndex: number): void {
    if (displayLines.at(-1)?.kind === 'section') return;
    if (chorusEnd === 'nextGap') chorusEnd = undefined;
    requestGap(sourceLineIndex);
  }

  let lineIndex = 0;
  for (let line = lines[0]; line; line = lines[lineIndex]) {
    const { lineCount, section, content } = readBlock(line, lineIndex, lines, options.directiveNames);
    const sourceLineIndex = line.sourceLineIndex ?? lineIndex;
    if (line.directive?.name.startsWith('end_of_')) endSection(sourceLineIndex);
    if (section) startSection(section, line, sourceLineIndex);
    if (content?.kind === 'gap') endStanza(sourceLineIndex);
    else if (content) appendLine(content, sourceLineIndex);
    lineIndex += lineCount;
  }
  return displayLines;
}
