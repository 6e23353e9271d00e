import type { ExportLibrary, Progress } from '@setlist/song-formats';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { VersionLabels } from '../../data/export/song-versions.ts';
import { writeBackup, type PageImageLoader } from '../../data/export/write-backup.ts';
import { getCalendarDate } from '../../i18n/calendar-date.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showErrorToast } from '../../ui/feedback/toast.ts';

const INITIAL_PROGRESS: Progress = { completedCount: 0, totalCount: 1 };

interface LibraryExport {
  /** Undefined while no export runs. */
  progress: Progress | undefined;
  hasFailed: boolean;
  startExport: () => void;
  cancelExport: () => void;
}

/** Builds the backup ZIP without blocking the screen, opens the share sheet, then calls `onShared`. */
export function useLibraryExport(
  readLibrary: (labels: VersionLabels) => Promise<ExportLibrary>,
  loadImage: PageImageLoader,
  onShared: () => void,
): LibraryExport {
  const translate = useTranslate();
  const { shareSheet } = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  async function shareBackup({ signal }: AbortController): Promise<void> {
    setProgress(INITIAL_PROGRESS);
    const library = await readLibrary({
      conflict: translate('recovery.conflict.copySuffix'),
      rejected: translate('export.version.rejected'),
      draft: translate('export.version.draft'),
      untitled: translate('editor.draft.untitled'),
    });
    let missingCount = 0;
    await shareSheet.shareStream({
      fileName: `chord-sheet-setlist-${getCalendarDate(new Date())}.zip`,
      mimeType: 'application/zip',
      async writeContent(appendBytes) {
        missingCount = await writeBackup(
          library,
          { loadImage, appendBytes },
          { signal, onProgress: setProgress },
        );
      },
    });
    if (missingCount > 0)
      showErrorToast(translate('export.everything.missingPages', { count: missingCount }));
  }

  const {
    mutate,
    reset,
    variables: controller,
    isPending,
    isError,
  } = useMutation({ mutationFn: shareBackup });
  return {
    progress: isPending ? progress : undefined,
    hasFailed: isError,
    startExport: () => mutate(new AbortController(), { onSuccess: onShared }),
    cancelExport() {
      controller?.abort();
      reset();
    },
  };
}
