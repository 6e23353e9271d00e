import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInButton } from '../../components/account/SignInButton.tsx';
import { NewBandBottomSheet } from '../../components/bands/NewBandBottomSheet.tsx';
import { useAccount } from '../../data/account/account-context.ts';
import { useBands } from '../../data/bands/use-bands.ts';
import { useHasCompletedFirstSync } from '../../data/sync/use-sync-status.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getBandHref } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { TabHeader } from '../../ui/screen/TabHeader.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { BandCard } from './BandCard.tsx';
import { BandIllustration } from './BandIllustration.tsx';
import { BandsDownloadState } from './BandsDownloadState.tsx';

export function BandsScreen(): ReactElement {
  const translate = useTranslate();
  const { data: bands, isError, refetch } = useBands();
  const hasCompletedFirstSync = useHasCompletedFirstSync();
  const { isLocal } = useAccount();
  const [isCreating, setIsCreating] = useState(false);

  const joinButton = (
    <Button
      variant="muted"
      icon={Ticket}
      label={translate('bands.join.withCode')}
      onPress={() => router.navigate('/bands/join')}
    />
  );

  function renderContent(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!bands) return <LoadingState />;
    if (bands.length > 0) {
      return (
        <View style={styles.cards}>
          {bands.map((band) => (
            <BandCard key={band.id} band={band} />
          ))}
          {joinButton}
        </View>
      );
    }
    if (!hasCompletedFirstSync) return <BandsDownloadState />;
    return (
      <EmptyState
        illustration={<BandIllustration />}
        title={translate('bands.empty.title')}
        message={translate(isLocal ? 'auth.local.bands' : 'bands.empty.message')}
      >
        {isLocal ? (
          <SignInButton />
        ) : (
          <Button icon={Plus} label={translate('bands.empty.create')} onPress={() => setIsCreating(true)} />
        )}
        {joinButton}
      </EmptyState>
    );
  }

  const hasBands = Boolean(bands?.length);
  const createButton = hasBands && (
    <IconButton
      variant="filled"
      icon={Plus}
      label={translate('bands.new')}
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <>
      <Screen
        isScrollable={hasBands}
        header={<TabHeader title={translate('common.tab.bands')} actions={createButton} />}
      >
        {renderContent()}
      </Screen>
      <NewBandBottomSheet
        isOpen={isCreating}
        onCreated={(band) => router.navigate(getBandHref(band.id))}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
