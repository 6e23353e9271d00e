import { SUFFIX_PARTS, type SuffixPart } from './spellings.ts';

const PARTS_BY_SPELLING = new Map(
  SUFFIX_PARTS.flatMap((part) => part.spellings.map((spelling) => [spelling, part] as const)),
);
const SPELLINGS_BY_INITIAL = new Map<string, string[]>();
for (const spelling of [...PARTS_BY_SPELLING.keys()].sort((first, second) => second.length - first.length)) {
  const initial = spelling.charAt(0);
  SPELLINGS_BY_INITIAL.set(initial, [...(SPELLINGS_BY_INITIAL.get(initial) ?? []), spelling]);
}
const ALTERED_NUMBER_PATTERN = /^\d[-+#b](?:5|9|11|13)/;

/** Returns the longest spelling at `index`. An accidental between numbers alters the second: `9b5` is 9 and b5. */
function findSpelling(suffix: string, index: number): string {
  const initial = suffix.charAt(index);
  const secondCharacter = suffix[index + 1];
  for (const spelling of SPELLINGS_BY_INITIAL.get(initial) ?? []) {
    if (spelling.length === 1 || spelling[1] !== secondCharacter || !suffix.startsWith(spelling, index))
      continue;
    if (!ALTERED_NUMBER_PATTERN.test(suffix.slice(index + spelling.length - 2))) return spelling;
  }
  return initial;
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
