// Hermes has no Intl.PluralRules. The forced polyfill skips a feature detection that is slow on Android.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';

import type { ReactElement, ReactNode } from 'react';
import { IntlProvider } from 'react-intl';

import type { Locale } from './locale.ts';
import { MESSAGES_BY_LOCALE } from './messages.ts';

interface LocaleProviderProps {
  locale: Locale;
  children: ReactNode;
}

export function LocaleProvider({ locale, children }: LocaleProviderProps): ReactElement {
  return (
    <IntlProvider locale={locale} messages={MESSAGES_BY_LOCALE[locale]}>
      {children}
    </IntlProvider>
  );
}
