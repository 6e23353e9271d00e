import { useGlobalSearchParams, usePathname } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { SignInSteps } from './SignInSteps.tsx';

interface LocalSignInProps {
  purpose: 'general' | 'join' | 'lyrics';
}

/** Signs in from the library with no account. For a specific `purpose`, the current location reopens afterwards. */
export function LocalSignInScreen({ purpose }: LocalSignInProps): ReactElement {
  const translate = useTranslate();
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  return (
    <SignInSteps
      header={<StackHeader fallbackHref="/" />}
      introduction={
        <ScreenTitle
          title={translate(`auth.local.${purpose}.title`)}
          subtitle={translate(`auth.local.${purpose}.message`)}
        />
      }
      returnLink={purpose === 'general' ? { pathname: '/' } : { pathname, params }}
    />
  );
}

/** Shows the sign-in instead of `children`, which need the server, while the library has no account. */
export function SignInGuard({ purpose, children }: PropsWithChildren<LocalSignInProps>): ReactNode {
  return useAccount().isLocal ? <LocalSignInScreen purpose={purpose} /> : children;
}
