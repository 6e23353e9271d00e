import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';

interface SignInRequiredBannerProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Reports a request that failed as `unauthorized`, and links to the sign-in. */
export function SignInRequiredBanner(bannerProps: SignInRequiredBannerProps): ReactElement {
  const translate = useTranslate();
  return (
    <Banner
      {...bannerProps}
      tone="danger"
      action={{ label: translate('auth.code.submit'), onPress: () => router.navigate('/sign-in-again') }}
    />
  );
}
