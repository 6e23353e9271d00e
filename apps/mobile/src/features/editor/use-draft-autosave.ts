import { throttle } from 'es-toolkit/function/throttle';
import { areValuesEqual } from '@setlist/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { deleteDraft, writeDraft } from '../../data/drafts/draft-queries.ts';
import type { OpenedDraft } from '../../data/drafts/open-draft.ts';
import type { SongForm } from '../../data/drafts/song-form.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useServices } from '../../services/services-context.tsx';

/** The most typing that a crash can lose. Later keystrokes do not postpone a write. */
const WRITE_DELAY_MS = 300;

interface DraftAutosave {
  /** Whether the latest write failed. The next change tries again. */
  hasWriteFailed: boolean;
  /** Deletes the stored draft and stops writing it. */
  removeDraft: () => Promise<void>;
}

/** Stores the values of `form` after each change, and at once when the app leaves the foreground. */
export function useDraftAutosave(form: SongForm, { draft, origin }: OpenedDraft): DraftAutosave {
  const { database } = useAccount();
  const { appState } = useServices();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const isRemovedRef = useRef(false);
  const { subscribe: subscribeToForm } = form;

  const storeValues = useEffectEvent(() => {
    if (isRemovedRef.current) return;
    const values = form.getValues();
    const isReverted = origin === 'created' && areValuesEqual(values, draft.values);
    database
      .write((executor) =>
        isReverted
          ? deleteDraft(executor, draft.songId)
          : writeDraft(executor, { ...draft, values }, Date.now()),
      )
      .then(
        () => setHasWriteFailed(false),
        () => setHasWriteFailed(true),
      );
  });

  useEffect(() => {
    const scheduleWrite = throttle(() => storeValues(), WRITE_DELAY_MS, { edges: ['trailing'] });
    const unsubscribeFromForm = subscribeToForm({ formState: { values: true }, callback: scheduleWrite });
    const unsubscribeFromAppState = appState.subscribe(scheduleWrite.flush);
    return () => {
      unsubscribeFromForm();
      unsubscribeFromAppState();
      scheduleWrite.flush();
      scheduleWrite.cancel();
    };
  }, [appState, subscribeToForm]);

  async function removeDraft(): Promise<void> {
    isRemovedRef.current = true;
    await database.write((executor) => deleteDraft(executor, draft.songId));
  }

  return { hasWriteFailed, removeDraft: useDatabaseAction(removeDraft, undefined) };
}
