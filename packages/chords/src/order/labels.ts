import { BRACKET_LABEL_PATTERN } from '../display/segments.ts';
import { isCommentDirective } from '../sheet/directives.ts';
import type { ParsedLine } from '../types.ts';

/** `2x`, `(x2)`, `×2`, `2 vezes`. Group 1 or 2 is the count. */
const REPEAT_COUNT_PATTERN = /\(?(?:\b([1-9]) ?(?:x\b|×|vezes\b|times\b)|(?:\bx|×) ?([1-9])\b)\)?/i;
const REPEAT_WORD_PATTERN = /\(?\b(?:repeat|repete|repetir)\b\)?/i;
/** `Parte 1 de 3` numbers the staves of one tablature. */
const STAFF_LABEL_PATTERN = /^parte? \d+ (?:de|of) \d+$/i;
const LETTER_RUN_PATTERN = new RegExp(String.raw`\p{L}+`, 'gu');

/** Returns whether `line` starts a section of the song. Tablature and grids belong to the section that holds them. */
export function isSectionStart({ section, directive }: ParsedLine): boolean {
  if (!section || section.type === 'tablature' || directive?.name === 'start_of_grid') return false;
  return !STAFF_LABEL_PATTERN.test(section.label);
}

/** Returns whether `line` is a label with no chords or lyrics, and opens no ChordPro environment. */
export function isPlainLabelLine({ kind, section, directive }: ParsedLine): boolean {
  return kind === 'section' || Boolean(section && directive && isCommentDirective(directive));
}

/** Returns the label of `line` with what follows its bracket: `Chorus (2x)` for `[Chorus] (2x)`. */
export function getFullLabel({ kind, text, section }: ParsedLine): string {
  const hasRemark = kind === 'section' && BRACKET_LABEL_PATTERN.test(text);
  return `${section?.label ?? ''} ${hasRemark ? text.replace(BRACKET_LABEL_PATTERN, '').trim() : ''}`.trim();
}

export function getRepeatCount(label: string): number {
  const match = REPEAT_COUNT_PATTERN.exec(label);
  return Number(match?.[1] ?? match?.[2] ?? 1);
}

/** Returns `Chorus` for `Chorus 2x` and for `Repeat Chorus`. */
export function removeRepeatMarks(label: string): string {
  return label.replace(REPEAT_COUNT_PATTERN, '').replace(REPEAT_WORD_PATTERN, '').replace(/\s+/g, ' ').trim();
}

function abbreviateLabel(label: string, letterCount: number): string {
  const words = label.match(LETTER_RUN_PATTERN) ?? [];
  const [firstWord = ''] = words;
  const initials = words.slice(0, 3).map((word) => word.charAt(0).toUpperCase());
  const length = /^intro/i.test(firstWord) ? Math.max(2, letterCount) : letterCount;
  const letters = [initials[0], firstWord.slice(1, length).toLowerCase(), ...initials.slice(1)].join('');
  return letters + (label.match(/\d+/g) ?? []).join('.') || label;
}

/**
 * Returns the short form of each of `labels`. Different labels with the same initials get three letters.
 *
 * @example abbreviateLabels(['Intro', 'Verse 1', 'Chorus', 'Coda']) // ['In', 'V1', 'Cho', 'Cod']
 */
export function abbreviateLabels(labels: readonly string[]): string[] {
  const shortLabels = labels.map((label) => abbreviateLabel(label, 1));
  return labels.map((label, index) => {
    const isAmbiguous = labels.some(
      (other, otherIndex) => other !== label && shortLabels[otherIndex] === shortLabels[index],
    );
    return abbreviateLabel(label, isAmbiguous ? 3 : 1);
  });
}
