import { listChords } from '../sheet/list-tokens.ts';
import type { ParsedLine } from '../types.ts';
import { detectKey } from './detect-key.ts';
import { transposeKey } from './keys.ts';
import { normalizeKey } from './parse-key.ts';

/** Returns the key of a `{key}` line that comes before the first chord. */
function findDeclaredKey(lines: readonly ParsedLine[]): string | undefined {
  const line = lines.find(
    ({ directive, tokens }) => directive?.name === 'key' || tokens.some(({ chord }) => chord),
  );
  return line?.directive?.name === 'key' ? normalizeKey(line.directive.value) : undefined;
}

/**
 * Returns the key that `lines` sound in when they are played at `writtenCapoFret`, or undefined if they have no chords.
 *
 * @example suggestOriginalKey(parseSheet('G C D G'), 3) // 'Bb'
 */
export function suggestOriginalKey(
  lines: readonly ParsedLine[],
  writtenCapoFret: number,
): string | undefined {
  const writtenKey = findDeclaredKey(lines) ?? detectKey(listChords(lines));
  return writtenKey && transposeKey(writtenKey, writtenCapoFret);
}
