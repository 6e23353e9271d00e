import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { TabHeader } from '../../ui/TabHeader.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useHasCompletedFirstSync } from '../account/use-sync-status.ts';
import { BandCard } from './BandCard.tsx';
import { BandIllustration } from './BandIllustration.tsx';
import { BandsDownloadState } from './BandsDownloadState.tsx';
import { NewBandSheet } from './NewBandSheet.tsx';
import { useBands } from './use-bands.ts';

export function BandsScreen(): ReactElement {
  const translate = useTranslate();
  const { data: bands, isError, refetch } = useBands();
  const hasCompletedFirstSync = useHasCompletedFirstSync();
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
        message={translate('bands.empty.message')}
      >
        <Button icon={Plus} label={translate('bands.empty.create')} onPress={() => setIsCreating(true)} />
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
      <NewBandSheet
        isOpen={isCreating}
        onCreated={(band) => router.navigate(`/bands/${band.id}`)}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
