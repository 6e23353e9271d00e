import { parseKey, type Key } from '../key/parse-key.ts';
import type { ParsedLine } from '../types.ts';

/** Returns the key that `line` declares, if it is a directive such as `{key: D}`. */
export function getDeclaredKey({ directive }: ParsedLine): Key | undefined {
  return directive?.name === 'key' ? parseKey(directive.value) : undefined;
}

/** Returns the key directive `line` with `key` as its value. */
export function replaceDeclaredKey(line: ParsedLine, key: string): ParsedLine {
  const value = line.directive?.value ?? '';
  const index = line.text.lastIndexOf(value);
  const text = line.text.slice(0, index) + key + line.text.slice(index + value.length);
  return { ...line, text, directive: { name: 'key', value: key } };
}
