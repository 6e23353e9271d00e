import { buildDisplayLines, parseSheet, type DisplayLine } from '@setlist/chords';
import { haveSameKeyAndCapo, mergeSuggestion, pickSheet, type Sheet } from '@setlist/protocol';

import { getDisplayNames } from '../../components/chord-sheet/use-sheet-layout.ts';
import type { SuggestionDetail } from '../../data/suggestions/suggestion-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { listSheetChanges, type SheetChange } from './sheet-changes.ts';

export interface SuggestionReview {
  before: Sheet;
  after: Sheet;
  hasConflict: boolean;
  isKeyChanged: boolean;
  lineChanges: SheetChange[];
  changeCount: number;
}

/** Returns what the suggestion would change in the song as it is now, or what it proposed if it is accepted already. */
export function useSuggestionReview({ suggestion, song }: SuggestionDetail): SuggestionReview {
  const displayNames = getDisplayNames(useTranslate());
  const buildLines = ({ body }: Sheet): DisplayLine[] => buildDisplayLines(parseSheet(body), displayNames);
  const before = suggestion.status === 'accepted' ? suggestion.baseSheet : pickSheet(song);
  const { sheet: after, hasConflict, base } = mergeSuggestion(before, suggestion);
  const lineChanges = listSheetChanges(
    buildLines(before),
    buildLines(after),
    buildLines(hasConflict ? base : before),
  );
  const isKeyChanged = !haveSameKeyAndCapo(before, after);
  const changeCount = lineChanges.length + Number(isKeyChanged);
  return { before, after, hasConflict, isKeyChanged, lineChanges, changeCount };
}
