import { openURL } from 'expo-linking';

import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { showErrorToast } from '../../ui/feedback/toast.ts';

/** Returns the action that opens the privacy policy in the browser, or undefined if the build has none. */
export function useOpenPrivacyPolicy(): (() => void) | undefined {
  const translate = useTranslate();
  const { privacyPolicyUrl } = useServices().about;
  if (!privacyPolicyUrl) return undefined;
  return () => openURL(privacyPolicyUrl).catch(() => showErrorToast(translate('sheet.link.failed')));
}
