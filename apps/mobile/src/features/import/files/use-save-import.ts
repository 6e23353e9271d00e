import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import { useResolveArtists } from '../../../data/artists/use-resolve-artists.ts';
import { useReportWriteFailure } from '../../../data/use-report-write-failure.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { useExclusiveMutation } from '../../../ui/use-exclusive-mutation.ts';
import { formatImportCounts } from './format-import-counts.ts';
import type { ImportReview } from './import-review.ts';
import { saveImport } from './save-import.ts';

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
  const { commitMutations } = useAccount().sync;
  const resolveArtists = useResolveArtists();
  const reportWriteFailure = useReportWriteFailure();
  const [savedCount, setSavedCount] = useState(0);

  const { mutate, variables, isPending, isSuccess } = useExclusiveMutation({
    mutationFn: ({ review, selectedKeys, controller }: SaveRequest) =>
      saveImport({ ids, resolveArtists, commitMutations }, review, selectedKeys, {
        signal: controller.signal,
        onProgress: ({ songCount, setlistCount }) => setSavedCount(songCount + setlistCount),
      }),
    onSuccess: (counts) =>
      showToast(translate('import.files.saved', { items: formatImportCounts(counts, translate) })),
    onError: reportWriteFailure,
    gcTime: 0,
  });

  function startSaving(review: ImportReview, selectedKeys: ReadonlySet<string>): void {
    const controller = new AbortController();
    setSavedCount(0);
    mutate(
      { review, selectedKeys, controller },
      {
        onSettled: (_, error) =>
          error || controller.signal.aborted ? onInterrupted() : router.dismissTo('/'),
      },
    );
  }

  // After a complete save the progress stays on screen during the transition to the Library.
  const isComplete = isSuccess && !variables.controller.signal.aborted;
  return {
    isSaving: isPending || isComplete,
    savedCount,
    submittedKeys: variables?.selectedKeys,
    startSaving,
    stopSaving: () => variables?.controller.abort(),
  };
}
