import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { useTranslate } from '../i18n/use-translate.ts';
import { Button } from '../ui/Button.tsx';
import { EmptyState } from '../ui/feedback/EmptyState.tsx';
import { Screen } from '../ui/screen/Screen.tsx';

export function NotFoundScreen(): ReactElement {
  const translate = useTranslate();
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title={translate('recovery.notFound.title')}
        message={translate('recovery.notFound.message')}
      >
        <Button label={translate('recovery.goToLibrary')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
