import { router, type Href } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../Button.tsx';
import { EmptyState } from './EmptyState.tsx';

interface AccessLostStateProps {
  message: string;
  exitLabel: string;
  exitHref: Href;
}

/** Replaces a song, setlist or band that the user can no longer read. */
export function AccessLostState({ message, exitLabel, exitHref }: AccessLostStateProps): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState icon={Lock} tone="neutral" title={translate('common.error.accessLost')} message={message}>
      <Button variant="muted" label={exitLabel} onPress={() => router.dismissTo(exitHref)} />
    </EmptyState>
  );
}
