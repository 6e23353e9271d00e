import {
  appendSheetHashes,
  areSheetsEqual,
  hashSheet,
  haveSameKeyAndCapo,
  mergeSheets,
  pickSheet,
  type MutationOf,
  type Sheet,
  type SheetChange,
} from '@setlist/protocol';

import type { MutationContext } from '../sync/mutation-context.ts';
import { createSongConflict, dismissReplacedConflicts } from './conflict-mutations.ts';
import type { SongRow } from './song-queries.ts';

interface SheetVersion {
  sheet: Sheet;
  editedAt: number;
}

type ResolvedSheet = SheetVersion & Pick<SongRow, 'replacedSheetHashes'>;

/** Returns when the key and capo of `resolved` were chosen, or 0 if an edit of the body only carried them along. */
export function getKeyEditTime(
  stored: SongRow,
  resolved: Sheet,
  { value, baseSheet = stored }: SheetChange,
  editedAt: number,
): number {
  const storedTime = haveSameKeyAndCapo(resolved, stored) ? (stored.fieldTimes.keyAndCapo ?? 0) : 0;
  const isChosen = !haveSameKeyAndCapo(value, baseSheet) && haveSameKeyAndCapo(value, resolved);
  return isChosen ? Math.max(storedTime, editedAt) : storedTime;
}

/**
 * Returns the sheet that `stored` has after `change`. Concurrent edits are merged. If they cannot be, one of them
 * becomes a conflict: the one that left the body unchanged, or else the earlier one.
 */
export async function resolveSheetEdit(
  context: MutationContext,
  stored: SongRow,
  mutation: MutationOf<'updateSong'>,
  change: SheetChange,
): Promise<ResolvedSheet> {
  const current = { sheet: pickSheet(stored), editedAt: stored.fieldTimes.sheet ?? 0 };
  const edit = { sheet: change.value, editedAt: mutation.createdAt };
  const buildResult = (version: SheetVersion, replacedHash: string): ResolvedSheet => ({
    ...version,
    replacedSheetHashes: appendSheetHashes(
      stored.replacedSheetHashes,
      areSheetsEqual(version.sheet, stored) ? [] : [replacedHash],
    ),
  });
  const isLatestEdit = edit.editedAt >= current.editedAt;
  const isBaseStored = change.base === hashSheet(stored);
  // A later edit may have chosen the key of the base again. Without `notBefore`, this edit's time may be too early.
  const isKeySuperseded =
    !isLatestEdit && mutation.notBefore !== undefined && !haveSameKeyAndCapo(edit.sheet, stored);
  if (isBaseStored && !isKeySuperseded) {
    return buildResult({ ...edit, editedAt: Math.max(edit.editedAt, current.editedAt) }, change.base);
  }
  if (isBaseStored && edit.sheet.body === stored.body) return buildResult(current, change.base);

  const isBaseConflict = await dismissReplacedConflicts(context, mutation);
  const [earlier, later] = isLatestEdit ? [current, edit] : [edit, current];
  if (areSheetsEqual(earlier.sheet, later.sheet)) return buildResult(later, change.base);

  // The stored sheet never had the text of a base that became a conflict, so a merge would drop that text.
  const base = isBaseConflict || isBaseStored ? undefined : change.baseSheet;
  const merged = base && mergeSheets({ base, earlier: earlier.sheet, later: later.sheet });
  if (merged) {
    // A later edit that chose the key of `base` again looks unchanged to the merge.
    const hasLaterKey =
      mutation.notBefore !== undefined && edit.editedAt < (stored.fieldTimes.keyAndCapo ?? 0);
    const sheet = hasLaterKey ? { ...current.sheet, body: merged.body } : merged;
    return buildResult({ ...later, sheet }, hashSheet(stored));
  }

  const isLaterBodyUnchanged = !isBaseStored && later.sheet.body === change.baseSheet?.body;
  const [kept, lost] = isLaterBodyUnchanged ? [earlier, later] : [later, earlier];
  await createSongConflict(context, { ...stored, ...lost.sheet });
  return buildResult(kept, change.base);
}
