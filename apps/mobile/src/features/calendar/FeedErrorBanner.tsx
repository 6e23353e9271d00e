import type { ReactElement } from 'react';

import { describeAuthError, hasErrorCode } from '../../components/account/auth-errors.ts';
import { SignInRequiredBanner } from '../../components/account/SignInRequiredBanner.tsx';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';

export function FeedErrorBanner({ error }: { error: Error }): ReactElement {
  const translate = useTranslate();
  if (hasErrorCode(error, 'unauthorized')) {
    return <SignInRequiredBanner message={translate('calendar.error.unauthorized')} />;
  }
  return <Banner tone="danger" message={describeAuthError(error, translate)} />;
}
