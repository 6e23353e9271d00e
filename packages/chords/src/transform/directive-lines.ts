import { parseKey, type Key } from '../key/parse-key.ts';
import type { ParsedLine } from '../types.ts';

/** Returns the key that `line` declares, if it is a directive such as `{key: D}`. */
export function getDeclaredKey({ directive }: ParsedLine): Key | undefined {
  return directive?.name === 'key' ? parseKey(directive.value) : undefined;
}

/** Returns the directive `line` with `value` in place of its own. */
export function replaceDirectiveValue(line: ParsedLine, value: string): ParsedLine {
  const { directive } = line;
  if (!directive) return line;
  const index = line.text.lastIndexOf(directive.value);
  const text = line.text.slice(0, index) + value + line.text.slice(index + directive.value.length);
  return { ...line, text, directive: { ...directive, value } };
}
