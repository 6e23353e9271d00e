import { useIntl } from 'react-intl';

import type { Locale } from './locale.ts';
import type { MessageKey } from './messages.ts';

export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

/** Returns a function that formats a message. Its identity changes only with the locale. */
export function useTranslate(): Translate {
  const intl = useIntl();
  return (key, values) => intl.formatMessage({ id: key }, values);
}

export function useLocale(): Locale {
  return useIntl().locale as Locale;
}
