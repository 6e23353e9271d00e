import { orderSheet, parseDirective, parseSheet } from '@setlist/chords';
import { foldText, sectionOrderSchema } from '@setlist/protocol';

import { formatSectionLabel } from '../readers/section-codes.ts';
import { joinLines } from './source-text.ts';

const FLOW_COMMENT_PATTERN = /^flow:(.*)$/i;
/** `C x2`, `Cx2` and `Chorus (2x)`. Group 1 is the section, and group 2 or 3 the count. */
const REPEATED_ENTRY_PATTERN = /^(.+?) ?\(?(?:x([1-9])| ([1-9])x)\)?$/i;
const SPACE_BETWEEN_CODES_PATTERN = /\s+(?!\(?(?:x\d|\dx))/i;
const WORD_OR_NUMBER_PATTERN = new RegExp(String.raw`\p{L}+|\d+`, 'gu');

/** Reads `{flow: V1 C}`, and the comment that the readers make of a flow or a presentation order. */
function parseFlowLine(line: string): string | undefined {
  const directive = parseDirective(line);
  if (directive?.name === 'flow') return directive.value;
  return directive?.name === 'comment' ? FLOW_COMMENT_PATTERN.exec(directive.value)?.[1] : undefined;
}

/** Returns OnSong's code for a section: `v1` for `Verse 1`, `pc` for `Pre-Chorus`. */
function getSectionCode(name: string): string {
  return (foldText(name).match(WORD_OR_NUMBER_PATTERN) ?? [])
    .map((word) => (/\d/.test(word) ? word : word[0]))
    .join('');
}

function findSectionName(entry: string, names: readonly string[]): string | undefined {
  const code = foldText(entry);
  const expandedName = foldText(formatSectionLabel(entry).slice(1, -1));
  return (
    names.find((name) => foldText(name) === code) ??
    names.find((name) => foldText(name) === expandedName) ??
    names.find((name) => getSectionCode(name) === code) ??
    // The first section of a kind can be named with or without its number.
    names.find((name) => getSectionCode(name) === `${code}1` || `${getSectionCode(name)}1` === code)
  );
}

/** Returns undefined unless every entry of `flow` is one of `names`. */
function resolveFlow(flow: string, names: readonly string[]): string[] | undefined {
  const entries = flow.split(flow.includes(',') ? ',' : SPACE_BETWEEN_CODES_PATTERN);
  const order = entries
    .map((entry) => entry.trim())
    .filter(Boolean)
    .flatMap((entry) => {
      const [, section = entry, countAfter, countBefore] = REPEATED_ENTRY_PATTERN.exec(entry) ?? [];
      return Array.from({ length: Number(countAfter ?? countBefore ?? 1) }, () =>
        findSectionName(section, names),
      );
    });
  return sectionOrderSchema.safeParse(order).data ?? undefined;
}

/** Turns the flow line of `body` into a section order. A flow that names an unknown section stays in the body. */
export function extractSectionOrder(body: string): { body: string; sectionOrder?: string[] } {
  if (!/flow/i.test(body)) return { body };
  const lines = body.split('\n');
  const flowIndex = lines.findIndex((line) => parseFlowLine(line) !== undefined);
  const flow = parseFlowLine(lines[flowIndex] ?? '');
  if (flow === undefined) return { body };
  const remainingBody = joinLines(lines.filter((_, index) => index !== flowIndex));
  const names = orderSheet(parseSheet(remainingBody)).sections.map(({ name }) => name);
  const sectionOrder = resolveFlow(flow, names);
  return sectionOrder ? { body: remainingBody, sectionOrder } : { body };
}
