import { createContext, useContext } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import type { ConfirmOptions } from './ConfirmDialog.tsx';

export type ConfirmAction = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<ConfirmAction | null>(null);

/** Returns a function that shows the confirmation dialog and resolves to whether the user confirmed. */
export function useConfirm(): ConfirmAction {
  const confirmAction = useContext(ConfirmContext);
  if (!confirmAction) throw new Error('useConfirm must be called inside UiProvider');
  return confirmAction;
}

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirmAction = useConfirm();
  const translate = useTranslate();
  return () =>
    confirmAction({
      title: translate('common.discard.title'),
      message: translate('common.discard.message'),
      confirmLabel: translate('common.discard.confirm'),
      cancelLabel: translate('common.discard.cancel'),
      isDestructive: true,
    });
}
