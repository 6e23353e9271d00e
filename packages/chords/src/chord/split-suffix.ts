import { SUFFIX_PARTS, type SuffixPart } from './spellings.ts';

const PARTS_BY_SPELLING = new Map(
  SUFFIX_PARTS.flatMap((part) => part.spellings.map((spelling) => [spelling, part] as const)),
);
const MAX_SPELLING_LENGTH = Math.max(...[...PARTS_BY_SPELLING.keys()].map((spelling) => spelling.length));
const ALTERED_NUMBER_PATTERN = /^\d[-+#b](?:5|9|11|13)/;

/** Returns the longest spelling at `index`. An accidental between numbers alters the second: `9b5` is 9 and b5. */
function findSpelling(suffix: string, index: number): string {
  for (let end = Math.min(suffix.length, index + MAX_SPELLING_LENGTH); end > index + 1; end--) {
    const spelling = suffix.slice(index, end);
    if (PARTS_BY_SPELLING.has(spelling) && !ALTERED_NUMBER_PATTERN.test(suffix.slice(end - 2)))
      return spelling;
  }
  return suffix.charAt(index);
}

/** Splits `m7(5-)` into the parts for `m`, `7` and `5-`. Returns undefined for an unknown or malformed `suffix`. */
export function splitSuffix(suffix: string): SuffixPart[] | undefined {
  const parts: SuffixPart[] = [];
  let isInParentheses = false;
  let isPartRequired = false;
  for (let index = 0; index < suffix.length;) {
    const spelling = findSpelling(suffix, index);
    const part = PARTS_BY_SPELLING.get(spelling);
    if (part) parts.push(part);
    else if (spelling === '(' && !isInParentheses) isInParentheses = true;
    else if (spelling === ')' && isInParentheses && !isPartRequired) isInParentheses = false;
    else if (spelling !== '/' && spelling !== ',') return undefined;
    isPartRequired = !part && spelling !== ')';
    index += spelling.length;
  }
  return isInParentheses || isPartRequired ? undefined : parts;
}
