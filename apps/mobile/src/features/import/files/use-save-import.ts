import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import { useResolveArtists } from '../../../data/artists/use-resolve-artists.ts';
import { addMissingSongViews } from '../../../data/song-views/song-view-queries.ts';
import { useDatabaseAction } from '../../../data/use-database-action.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import { formatImportCounts } from './format-import-counts.ts';
import type { ImportReview } from './import-review.ts';
import { saveImport, type ImportTarget } from './save-import.ts';

interface SaveRequest {
  review: ImportReview;
  selectedKeys: ReadonlySet<string>;
  controller: AbortController;
}

interface SaveImportState {
  isSaving: boolean;
  savedCount: number;
  /** The selection of the latest save. */
  submittedKeys: ReadonlySet<string> | undefined;
  startSaving: (review: ImportReview, selectedKeys: ReadonlySet<string>) => void;
  stopSaving: () => void;
}

/**
 * Saves an import and then opens the Library, or calls `onInterrupted` after a stop or a failed write.
 * If the user leaves the screen, the save continues and ends with a toast only.
 */
export function useSaveImport(onInterrupted: () => void): SaveImportState {
  const translate = useTranslate();
  const router = useRouter();
  const { ids } = useServices();
  const { database, sync } = useAccount();
  const resolveArtists = useResolveArtists();
  const [savedCount, setSavedCount] = useState(0);
  const target: ImportTarget = {
    ids,
    resolveArtists,
    commitMutations: sync.commitMutations,
    addSongViews: (views) => database.write((executor) => addMissingSongViews(executor, views)),
  };

  /** Resolves with whether the whole selection was saved. */
  const saveSelection = useDatabaseAction(async ({ review, selectedKeys, controller }: SaveRequest) => {
    setSavedCount(0);
    const counts = await saveImport(target, review, selectedKeys, {
      signal: controller.signal,
      onProgress: ({ songCount, setlistCount }) => setSavedCount(songCount + setlistCount),
    });
    const items = formatImportCounts(counts, translate);
    showToast(
      selectedKeys.size > 0
        ? translate('import.files.saved', { items })
        : translate('import.files.viewsSaved'),
    );
    return !controller.signal.aborted;
  }, false);
  const {
    mutateAsync,
    variables,
    isPending,
    data: isComplete = false,
  } = useMutation({ mutationFn: saveSelection, gcTime: 0 });

  // A callback of `mutateAsync` runs only while the screen is mounted.
  const [startSaving] = useExclusiveAction((review: ImportReview, selectedKeys: ReadonlySet<string>) =>
    mutateAsync(
      { review, selectedKeys, controller: new AbortController() },
      { onSuccess: (isSaved) => (isSaved ? router.dismissTo('/') : onInterrupted()) },
    ),
  );

  return {
    // After a complete save the progress stays on screen during the transition to the Library.
    isSaving: isPending || isComplete,
    savedCount,
    submittedKeys: variables?.selectedKeys,
    startSaving,
    stopSaving: () => variables?.controller.abort(),
  };
}
