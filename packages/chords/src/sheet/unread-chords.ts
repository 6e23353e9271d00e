import type { ParsedLine, Token } from '../types.ts';
import { locateTokens, readWords } from './chord-line.ts';
import { isPlainText } from './plain-text.ts';
import { AMBIGUOUS_SYMBOLS } from './vocabulary.ts';
import type { WordReader } from './words.ts';

/** What may stand between two chords of a progression. */
const CHORD_GAP_PATTERN = /^[\s|/,>–—-]*$/;

/** Returns whether `run`, which has adjacent chords, cannot be words or spelled letters. */
function isProgression(run: readonly Token[], text: string): boolean {
  const [firstToken] = run;
  if (!firstToken || run.every((token) => AMBIGUOUS_SYMBOLS.has(token.text))) return false;
  const startsLine = firstToken.col === text.search(/[^\s#]/);
  return run.length > 1 || (startsLine && firstToken.text.length > 1);
}

/** Returns the first progression in a line that is shown as text: `G D e volta`, `then play Am7 D7 twice`. */
export function findUnreadChords(
  { kind, text }: ParsedLine,
  readWord: WordReader,
): Pick<Token, 'text' | 'col'> | undefined {
  if ((kind !== 'lyrics' && kind !== 'section' && kind !== 'comment') || isPlainText(text)) return undefined;
  const runs: { tokens: Token[]; col: number; end: number }[] = [];
  for (const token of locateTokens(readWords(text, readWord), text, 0)) {
    if (!token.chord) continue;
    const run = runs.at(-1);
    const end = token.col + token.text.length;
    if (run && CHORD_GAP_PATTERN.test(text.slice(run.end, token.col))) {
      run.tokens.push(token);
      run.end = end;
    } else runs.push({ tokens: [token], col: token.col, end });
  }
  const run = runs.find(({ tokens }) => isProgression(tokens, text));
  return run && { text: text.slice(run.col, run.end), col: run.col };
}
