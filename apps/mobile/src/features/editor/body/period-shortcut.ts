import { parseSheet } from '@setlist/chords';

function findFirstDifference(firstText: string, secondText: string): number {
  let index = 0;
  while (index < firstText.length && firstText.charCodeAt(index) === secondText.charCodeAt(index)) index++;
  return index;
}

/**
 * iOS turns two spaces into a period and a space, and no input prop disables that. Returns `body` with the space
 * restored if the change from `previousBody` is that shortcut in a chord line, where spaces position the chords.
 */
export function undoPeriodShortcut(previousBody: string, body: string): string {
  const index = findFirstDifference(previousBody, body);
  if (previousBody[index] !== ' ' || body[index] !== '.') return body;
  const head = body.slice(0, index);
  const tail = body.slice(index + 1);
  // The second space arrives with the period or as the next change.
  const isShortcut = tail === previousBody.slice(index) || tail === previousBody.slice(index + 1);
  const [line] = parseSheet(head.slice(head.lastIndexOf('\n') + 1));
  return isShortcut && line?.kind === 'chords' ? `${head} ${tail}` : body;
}
