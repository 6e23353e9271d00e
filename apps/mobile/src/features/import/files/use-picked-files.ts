import { useTranslate } from '../../../i18n/use-translate.ts';
import type { PickedFile } from '../../../services/file-picker.ts';
import { useServices } from '../../../services/services-context.tsx';
import { showErrorToast } from '../../../ui/feedback/toast.ts';
import { useExclusiveMutation } from '../../../ui/use-exclusive-mutation.ts';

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
  const { data, isPending, mutate, reset } = useExclusiveMutation({
    mutationFn: () => filePicker.pickFiles(),
    onError: () => showErrorToast(translate('import.files.pickFailed')),
  });
  return { files: data ?? [], isPicking: isPending, pickFiles: () => mutate(), clearFiles: reset };
}
