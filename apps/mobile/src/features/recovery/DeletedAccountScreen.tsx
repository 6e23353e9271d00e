import Share from 'lucide-react-native/icons/share';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';

import { ExportProgress } from '../../components/export/ExportProgress.tsx';
import { useLibraryExport } from '../../components/export/use-library-export.ts';
import { useAccount, useAccountStore } from '../../data/account/account-context.ts';
import { runWithUserFile, type DeletedAccount } from '../../data/account/deleted-account.ts';
import { readLibrary } from '../../data/export/read-library.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { Screen } from '../../ui/screen/Screen.tsx';

/** Offers the export of a deleted account's copy before the new account of the same address opens. */
export function DeletedAccountScreen({ userId, unsentCount = 0 }: DeletedAccount): ReactElement {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const services = useServices();
  const store = useAccountStore();
  const { email } = useAccount();
  const [hasExported, setHasExported] = useState(false);
  const { progress, hasFailed, startExport, cancelExport } = useLibraryExport(
    (labels) => runWithUserFile(services, userId, (database) => readLibrary({ database, userId }, labels)),
    // The server has erased the images, so one that is not in the directory is reported as missing.
    (hash) =>
      services.pageStore
        .openDirectory(userId)
        .readFile(hash)
        .catch(() => undefined),
    () => setHasExported(true),
  );

  // The share sheet does not report whether the ZIP was saved, so this asks after an export too.
  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('recovery.deletedAccount.discard.title'),
      message: translate('recovery.deletedAccount.discard.message'),
      confirmLabel: translate('recovery.deletedAccount.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await store.discardDeletedAccount();
  }

  const footer = progress ? (
    <ExportProgress progress={progress} onCancel={cancelExport} />
  ) : (
    <>
      {hasFailed && <Banner tone="danger" message={translate('export.failed')} />}
      <Button
        variant={hasExported ? 'muted' : undefined}
        icon={Share}
        label={translate('export.everything.submit')}
        onPress={startExport}
      />
      <Button
        variant={hasExported ? undefined : 'muted'}
        label={translate('recovery.deletedAccount.continue')}
        onPress={confirmDiscard}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        tone="danger"
        icon={UserX}
        title={translate('recovery.deletedAccount.title')}
        message={translate('recovery.deletedAccount.message', { email, count: unsentCount })}
      />
    </Screen>
  );
}
