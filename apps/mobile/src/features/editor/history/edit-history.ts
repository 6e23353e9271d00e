import { areSheetsEqual, type Sheet } from '@setlist/protocol';

/** Changes that follow one another faster than this are one step, unless they are separate edits. */
const MERGE_INTERVAL_MS = 1000;
const MAX_STEP_COUNT = 100;

export interface EditHistory {
  past: readonly Sheet[];
  present: Sheet;
  future: readonly Sheet[];
  /** When `present` last changed. Undefined if the next change must start a step of its own. */
  changedAt?: number;
}

export type EditHistoryAction =
  { type: 'change'; sheet: Sheet; time: number; isSeparateEdit: boolean } | { type: 'undo' | 'redo' };

export function createEditHistory(sheet: Sheet): EditHistory {
  return { past: [], present: sheet, future: [] };
}

export function reduceEditHistory(history: EditHistory, action: EditHistoryAction): EditHistory {
  const { past, present, future, changedAt } = history;
  if (action.type === 'change') {
    if (areSheetsEqual(action.sheet, present)) return history;
    const isMerged = !action.isSeparateEdit && action.time - (changedAt ?? -Infinity) < MERGE_INTERVAL_MS;
    return {
      past: isMerged ? past : [...past, present].slice(-MAX_STEP_COUNT),
      present: action.sheet,
      future: [],
      changedAt: action.isSeparateEdit ? undefined : action.time,
    };
  }
  if (action.type === 'undo') {
    const previous = past.at(-1);
    return previous ? { past: past.slice(0, -1), present: previous, future: [present, ...future] } : history;
  }
  const [next, ...later] = future;
  return next ? { past: [...past, present], present: next, future: later } : history;
}
