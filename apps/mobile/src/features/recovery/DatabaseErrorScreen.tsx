import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { useAccountStore } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { Screen } from '../../ui/screen/Screen.tsx';

export function DatabaseErrorScreen(): ReactElement {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const store = useAccountStore();

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('recovery.database.reset.title'),
      message: translate('recovery.database.reset.message'),
      confirmLabel: translate('recovery.database.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await store.resetDatabase();
  }

  return (
    <Screen>
      <EmptyState
        tone="danger"
        icon={HardDrive}
        title={translate('recovery.database.title')}
        message={translate('recovery.database.message')}
      >
        <Button icon={RotateCw} label={translate('common.retry')} onPress={store.load} />
        <Button variant="muted" label={translate('recovery.database.reset')} onPress={confirmReset} />
      </EmptyState>
    </Screen>
  );
}
