import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { LocalSignInScreen } from './LocalSignInScreen.tsx';
import { SignInSteps } from './SignInSteps.tsx';

/** Replaces an expired token, or the lack of one. The open library stays usable until a sign-in succeeds. */
export function SignInAgainScreen(): ReactElement {
  const translate = useTranslate();
  const { email, isLocal } = useAccount();
  if (isLocal) return <LocalSignInScreen purpose="general" />;
  return (
    <SignInSteps
      initialEmail={email}
      header={<StackHeader fallbackHref="/" />}
      introduction={
        <ScreenTitle title={translate('auth.expired.title')} subtitle={translate('auth.expired.message')} />
      }
    />
  );
}
