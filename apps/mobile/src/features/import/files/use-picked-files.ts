import { useState } from 'react';
import { useTranslate } from '../../../i18n/use-translate.ts';
import type { PickedFile } from '../../../services/files/file-picker.ts';
import { useServices } from '../../../services/services-context.tsx';
import { showErrorToast } from '../../../ui/feedback/toast.ts';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';

interface PickedFiles {
  files: PickedFile[];
  /** Stays true after the picker closes, while the system downloads and copies the files. */
  isPicking: boolean;
  pickFiles: () => void;
  clearFiles: () => void;
}

export function usePickedFiles(): PickedFiles {
  const translate = useTranslate();
  const { filePicker } = useServices();
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [pickFiles, isPicking] = useExclusiveAction(() =>
    filePicker.pickFiles().then(setFiles, () => showErrorToast(translate('import.files.pickFailed'))),
  );
  return { files, isPicking, pickFiles, clearFiles: () => setFiles([]) };
}
