import { getBandRole } from '@setlist/protocol';
import { useMutation } from '@tanstack/react-query';
import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { describeAuthError, hasErrorCode } from '../../components/account/auth-errors.ts';
import { SignInRequiredBanner } from '../../components/account/SignInRequiredBanner.tsx';
import { ExportEverythingRow } from '../../components/export/ExportEverythingRow.tsx';
import { useAccount, useAccountStore } from '../../data/account/account-context.ts';
import { useBands } from '../../data/bands/use-bands.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { IconBadge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { RowGroup } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { OwnedBandRows } from './OwnedBandRows.tsx';

const CONSEQUENCES = [
  { name: 'library', icon: Library, tone: 'danger' },
  { name: 'bands', icon: Users, tone: 'danger' },
  { name: 'sharedSongs', icon: Music, tone: 'danger' },
  { name: 'setlists', icon: ListMusic, tone: 'neutral' },
] as const;

function DeletionErrorBanner({ error }: { error: Error }): ReactElement {
  const translate = useTranslate();
  if (hasErrorCode(error, 'unauthorized')) {
    return <SignInRequiredBanner message={translate('settings.deleteAccount.error.unauthorized')} />;
  }
  return <Banner tone="danger" message={describeAuthError(error, translate)} />;
}

export function DeleteAccountScreen(): ReactElement {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const { backend } = useServices();
  const store = useAccountStore();
  const { authToken, email, userId } = useAccount();
  const ownedBands = useBands().data?.filter((band) => getBandRole(band, userId) === 'owner') ?? [];
  const bandValues = { count: ownedBands.length, names: ownedBands.map((band) => band.name).join(', ') };
  const deletion = useMutation({
    mutationFn: async () => {
      await backend.deleteAccount(authToken);
      await store.eraseAccount();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('settings.deleteAccount.confirm.title'),
      message: translate('settings.deleteAccount.intro', { email }),
      requiredText: translate('settings.deleteAccount.confirm.word'),
      confirmLabel: translate('settings.deleteAccount.confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <>
      {deletion.error && <DeletionErrorBanner error={deletion.error} />}
      <Button
        variant="danger"
        label={translate('settings.deleteAccount.action')}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <Screen isScrollable header={<StackHeader fallbackHref="/settings" />} footer={footer}>
      <ScreenTitle
        title={translate('settings.deleteAccount')}
        subtitle={translate('settings.deleteAccount.intro', { email })}
      />
      <OwnedBandRows ownedBands={ownedBands} />
      {CONSEQUENCES.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          leading={<IconBadge icon={icon} tone={tone} />}
          title={translate(`settings.deleteAccount.${name}.title`)}
          subtitle={translate(`settings.deleteAccount.${name}.message`, bandValues)}
          maxLineCount={0}
          hasDivider={false}
        />
      ))}
      <SectionHeader title={translate('settings.deleteAccount.keepCopy')} />
      <RowGroup>
        <ExportEverythingRow />
      </RowGroup>
    </Screen>
  );
}
