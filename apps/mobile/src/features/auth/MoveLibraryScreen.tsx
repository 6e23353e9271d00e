import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount, useAccountStore } from '../../data/account/account-context.ts';
import type { LibraryOffer } from '../../data/local-library/move-library.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Text } from '../../ui/Text.tsx';

/** Asks whether the library that was made without an account moves into the account that has just signed in. */
export function MoveLibraryScreen({ songCount, setlistCount }: LibraryOffer): ReactElement {
  const translate = useTranslate();
  const store = useAccountStore();
  const { email } = useAccount();
  const move = useMutation({ mutationFn: store.moveLocalLibrary });
  const failure = move.data;

  return (
    <Screen>
      <EmptyState
        icon={CloudUpload}
        title={translate('auth.move.title')}
        message={translate('auth.move.message', { songCount, setlistCount, email })}
      >
        {failure && <Banner tone="danger" message={translate(`auth.move.failed.${failure}`)} />}
        <Button
          label={translate(failure ? 'common.retry' : 'auth.move.accept')}
          isLoading={move.isPending}
          onPress={() => move.mutate()}
        />
        <Button
          variant="muted"
          label={translate('auth.move.decline')}
          isDisabled={move.isPending}
          onPress={store.declineLocalLibrary}
        />
        <Text preset="secondary" color="textMuted" style={styles.hint}>
          {translate('auth.move.hint')}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
