import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';

/** Opens the sign-in from the library with no account. `onPress` is called first. */
export function SignInButton({ onPress }: { onPress?: () => void }): ReactElement {
  const translate = useTranslate();

  function openSignIn(): void {
    onPress?.();
    router.navigate('/sign-in-again');
  }

  return <Button label={translate('auth.local.signIn')} onPress={openSignIn} />;
}
