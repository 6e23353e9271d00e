import { getPitchClass } from '../chord/pitch.ts';
import { transposeKey } from '../key/keys.ts';
import { parseKey } from '../key/parse-key.ts';
import { isCommentDirective } from '../sheet/directives.ts';
import { KEY_WORDS } from '../sheet/vocabulary.ts';
import type { ParsedLine } from '../types.ts';
import { replaceDirectiveValue } from './directive-lines.ts';

const KEY_WORD = `(?:${KEY_WORDS.join('|')})`;
const KEY_INITIALS = new Set(KEY_WORDS.map((word) => word.charAt(0).toUpperCase()));
/** A line that starts with a key word, or has one in a label. In `sing in the key of C` it is a lyric. */
const KEY_LINE_PATTERN = new RegExp(String.raw`^\W*${KEY_WORD}\b`, 'i');
const KEY_LABEL_PATTERN = new RegExp(String.raw`\b${KEY_WORD}\b[^:]{0,20}:`, 'i');
const KEY_PREFIX = String.raw`\b${KEY_WORD}\b(?:[^:()]{0,20}:|\s?[=–-]|\s(?:de|of)\b)?[\s*]{0,20}`;
const KEY_TEXT = String.raw`[a-zà-ú#♯♭]{1,8}(?: [a-z]{1,9}){0,2}?`;
const KEY_END = String.raw`(?=\s?(?:$|[()[\],;.|/*–-]|capo)|\s\s|\t)`;
/** Group 1 is the label, and group 2 may be a key: `Tom: ` and `Bb`, `key of ` and `G minor`. */
const KEY_MENTION_PATTERN = new RegExp(`(${KEY_PREFIX})(${KEY_TEXT})${KEY_END}`, 'gi');
/** The key of the recording does not follow the chords. */
const ORIGINAL_KEY_PATTERN = new RegExp(`original ${KEY_WORD}|${KEY_WORD} original`, 'i');

function isKeyText(text: string): boolean {
  if (text.includes(':') && KEY_LABEL_PATTERN.test(text)) return true;
  const initial = text[0] ?? '';
  const isOtherWord = initial >= 'A' && initial <= 'Z' && !KEY_INITIALS.has(initial);
  return !isOtherWord && KEY_LINE_PATTERN.test(text);
}

function transposeKeyText(text: string, semitones: number, preferFlats: boolean): string {
  return text.replace(KEY_MENTION_PATTERN, (mention, label: string, keyText: string, index: number) => {
    const key = parseKey(keyText);
    const fullLabel = text.slice(Math.max(0, index - 'original '.length), index) + label;
    if (!key || getPitchClass(semitones) === 0 || ORIGINAL_KEY_PATTERN.test(fullLabel)) return mention;
    return label + transposeKey(key.name, semitones, preferFlats);
  });
}

/** Shifts the key in a line of text such as `Tom: C` or `[Key of G]`. Returns any other `line` as it is. */
export function transposeKeyLine(line: ParsedLine, semitones: number, preferFlats: boolean): ParsedLine {
  const { text, section } = line;
  if (!isKeyText(text)) return line;
  return {
    ...line,
    text: transposeKeyText(text, semitones, preferFlats),
    section: section && { ...section, label: transposeKeyText(section.label, semitones, preferFlats) },
  };
}

/** Shifts the key in a comment such as `{c: Key: Em}`. Returns undefined if `line` names no key. */
export function transposeKeyComment(
  line: ParsedLine,
  semitones: number,
  preferFlats: boolean,
): ParsedLine | undefined {
  const { directive } = line;
  if (!directive || !isCommentDirective(directive) || !isKeyText(directive.value)) return undefined;
  const value = transposeKeyText(directive.value, semitones, preferFlats);
  return value === directive.value ? undefined : replaceDirectiveValue(line, value);
}
