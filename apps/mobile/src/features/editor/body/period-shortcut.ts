import { parseSheet } from '@setlist/chords';

function findFirstDifference(firstText: string, secondText: string): number {
  let index = 0;
  while (index < firstText.length && firstText.charCodeAt(index) === secondText.charCodeAt(index)) index++;
  return index;
}

/**
 * Keyboards turn two spaces into a period and a space, and no input prop disables that. Returns `body` with the space
 * restored if the change from `previousBody` is that shortcut in a chord line, where spaces position the chords.
 */
export function undoPeriodShortcut(previousBody: string, body: string): string {
  const index = findFirstDifference(previousBody, body);
  if (body[index] !== '.') return body;
  const head = body.slice(0, index);
  const tail = body.slice(index + 1);
  const previousTail = previousBody.slice(index);
  // iOS replaces the first space; the second arrives with the period or as the next change.
  const hasReplacedSpace =
    previousTail.startsWith(' ') && [previousTail, previousTail.slice(1)].includes(tail);
  // Android deletes the first space in a change of its own.
  const hasInsertedBoth = tail === ` ${previousTail}`;
  const isShortcut = hasReplacedSpace || hasInsertedBoth;
  const [line] = parseSheet(head.slice(head.lastIndexOf('\n') + 1));
  return isShortcut && line?.kind === 'chords' ? `${head} ${tail}` : body;
}
