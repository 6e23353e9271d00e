import { useIsFocused } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import type { PickedFile } from '../../../services/files/file-picker.ts';
import { ErrorState } from '../../../ui/feedback/ErrorState.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { useBackButton } from '../../../ui/screen/use-back-button.ts';
import { ImportProgress } from './ImportProgress.tsx';
import { ReviewScreen } from './review/ReviewScreen.tsx';
import { useImportReview } from './use-import-review.ts';
import { useSaveImport } from './use-save-import.ts';

interface FileImportProps {
  /** Read once, on mount. */
  files: readonly PickedFile[];
  onCancel: () => void;
}

/** The three stages of an import of files: reading, review and saving. */
export function FileImport({ files, onCancel }: FileImportProps): ReactElement {
  const translate = useTranslate();
  const { review, isReading, isOutdated, progress, editSong, rebuildReview } = useImportReview(files);
  const saving = useSaveImport(rebuildReview);
  const { isSaving, submittedKeys, startSaving, stopSaving } = saving;
  useBackButton(useIsFocused() && !isSaving, onCancel);

  if (isReading) {
    return (
      <ImportProgress
        icon={FolderOpen}
        title={translate('import.files.reading')}
        message={progress.fileName}
        status={translate('import.files.foundCount', { count: progress.songCount })}
        fraction={progress.fraction}
        action={{ label: translate('common.cancel'), onPress: onCancel }}
      />
    );
  }
  if (isSaving && submittedKeys) {
    const { songCount, setlistCount, storedPageCount, totalPageCount } = saving.progress;
    const savedCount = songCount + setlistCount;
    return (
      <ImportProgress
        icon={Download}
        title={translate('import.files.saving')}
        message={joinLabels(
          totalPageCount > 0 && translate('import.files.storedPages', { storedPageCount, totalPageCount }),
          translate('import.files.keepOpen'),
        )}
        status={translate('import.files.savedCount', { savedCount, totalCount: submittedKeys.size })}
        fraction={(savedCount + storedPageCount) / Math.max(1, submittedKeys.size + totalPageCount)}
        action={{ label: translate('import.files.stop'), onPress: stopSaving }}
      />
    );
  }
  if (!review) {
    return (
      <Screen header={<StackHeader fallbackHref="/" />}>
        <ErrorState onRetry={rebuildReview} />
      </Screen>
    );
  }
  return (
    <ReviewScreen
      review={review}
      isOutdated={isOutdated}
      previousKeys={submittedKeys}
      saveFailures={saving.failures}
      onEditSong={editSong}
      onSubmit={(selectedKeys) => startSaving(review, selectedKeys)}
      onCancel={onCancel}
    />
  );
}
