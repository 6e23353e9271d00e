import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { JOIN_BAND_PATH } from '../../navigation/invite-routes.ts';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { LocalSignInScreen } from './LocalSignInScreen.tsx';
import { SignInSteps } from './SignInSteps.tsx';

/** Replaces an expired token, or the lack of one. The open library stays usable until a sign-in succeeds. */
export function SignInAgainScreen(): ReactElement {
  const translate = useTranslate();
  const { email, isLocal } = useAccount();
  const { inviteCode } = useLocalSearchParams();
  if (isLocal) return <LocalSignInScreen purpose="general" />;
  return (
    <SignInSteps
      initialEmail={email}
      returnLink={inviteCode ? { pathname: JOIN_BAND_PATH, params: { code: inviteCode } } : undefined}
      header={<StackHeader fallbackHref="/" />}
      introduction={
        <ScreenTitle title={translate('auth.expired.title')} subtitle={translate('auth.expired.message')} />
      }
    />
  );
}
