import type { ImportError } from '@setlist/song-formats';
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
import { saveImport, type ImportTarget, type SaveProgress } from './save-import.ts';

const NO_PROGRESS: SaveProgress = { songCount: 0, setlistCount: 0, storedPageCount: 0, totalPageCount: 0 };

interface SaveRequest {
  review: ImportReview;
  selectedKeys: ReadonlySet<string>;
  controller: AbortController;
}

interface SaveImportState {
  isSaving: boolean;
  progress: SaveProgress;
  /** The files that failed in the latest save. */
  failures: ImportError[];
  /** The selection of the latest save. */
  submittedKeys: ReadonlySet<string> | undefined;
  startSaving: (review: ImportReview, selectedKeys: ReadonlySet<string>) => void;
  stopSaving: () => void;
}

/**
 * Saves an import and then opens the Library, or calls `onInterrupted` after a stop, a failed file or a failed write.
 * If the user leaves the screen, the save continues and ends with a toast only.
 */
export function useSaveImport(onInterrupted: () => void): SaveImportState {
  const translate = useTranslate();
  const router = useRouter();
  const { ids, pdfReader } = useServices();
  const { database, sync, pageFiles } = useAccount();
  const resolveArtists = useResolveArtists();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [failures, setFailures] = useState<ImportError[]>([]);
  const target: ImportTarget = {
    ids,
    pdfReader,
    storeImage: (image) => pageFiles.storeImage(image),
    resolveArtists,
    commitMutations: sync.commitMutations,
    addSongViews: (views) => database.write((executor) => addMissingSongViews(executor, views)),
  };

  /** Resolves with whether the whole selection was saved. */
  const saveSelection = useDatabaseAction(async ({ review, selectedKeys, controller }: SaveRequest) => {
    setProgress(NO_PROGRESS);
    setFailures([]);
    const result = await saveImport(target, review, selectedKeys, {
      signal: controller.signal,
      onProgress: setProgress,
    });
    setFailures(result.failures);
    if (result.songCount + result.setlistCount > 0)
      showToast(translate('import.files.saved', { items: formatImportCounts(result, translate) }));
    else if (selectedKeys.size === 0) showToast(translate('import.files.viewsSaved'));
    return !controller.signal.aborted && result.failures.length === 0;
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
    progress,
    failures,
    submittedKeys: variables?.selectedKeys,
    startSaving,
    stopSaving: () => variables?.controller.abort(),
  };
}
