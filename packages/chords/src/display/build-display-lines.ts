import type { Notation } from '../transform/arrange-sheet.ts';
import { removeChords } from '../transform/remove-chords.ts';
import type { ParsedLine, Section, SectionType } from '../types.ts';
import { normalizeText, removePadding } from './lyrics.ts';
import { formatDirectiveName, readBlock } from './read-block.ts';
import type { DisplayContent, DisplayLine } from './types.ts';

export interface DisplayOptions {
  /** `lyrics` omits chords, tablature and padding. The other notations show the tokens as they are. */
  notation?: Notation;
  /** Labels for directives that have none, such as `{soc}`. The default is the directive's English name. */
  sectionNames?: Partial<Record<SectionType, string>>;
}

/** Where the current chorus ends. */
type ChorusEnd = 'nextSection' | 'nextGap';

function getLyricLines(lines: readonly ParsedLine[]): ParsedLine[] {
  return removeChords(lines).map((line) =>
    line.kind === 'lyrics' ? { ...line, text: removePadding(line.text) } : line,
  );
}

function getSectionLabel(section: Section, { directive }: ParsedLine, options: DisplayOptions): string {
  const label = normalizeText(section.label).trim();
  if (label !== '' || !directive) return label;
  return options.sectionNames?.[section.type] ?? formatDirectiveName(directive);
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

  let lineIndex = 0;
  for (let line = lines[0]; line; line = lines[lineIndex]) {
    const { lineCount, section, content } = readBlock(line, lineIndex, lines);
    const sourceLineIndex = line.sourceLineIndex ?? lineIndex;
    const directiveName = line.directive?.name;
    if (section || directiveName?.startsWith('end_of_')) {
      chorusEnd = undefined;
      requestGap(sourceLineIndex);
    }
    if (section) {
      if (section.type === 'chorus') {
        chorusEnd = hasVerseLabels || directiveName === 'start_of_chorus' ? 'nextSection' : 'nextGap';
      }
      appendLine({ kind: 'section', text: getSectionLabel(section, line, options) }, sourceLineIndex);
    }
    // `{chorus}` stands for a whole repeated chorus, so the lines after it are not part of it.
    if (directiveName === 'chorus') {
      chorusEnd = undefined;
      requestGap(sourceLineIndex);
    }
    if (content?.kind === 'gap') {
      if (displayLines.at(-1)?.kind !== 'section') {
        if (chorusEnd === 'nextGap') chorusEnd = undefined;
        requestGap(sourceLineIndex);
      }
    } else if (content) {
      appendLine(content, sourceLineIndex);
    }
    lineIndex += lineCount;
  }
  return displayLines;
}
