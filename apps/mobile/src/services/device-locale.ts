import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** Returns the BCP 47 tags of the system's languages, most preferred first, e.g. `['pt-BR', 'en-US']`. */
  getLanguageTags(): string[];
  /** Returns the IANA name of the system's time zone, e.g. `America/Sao_Paulo`. */
  getTimeZone(): string | null;
}

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getTimeZone: () => getCalendars()[0].timeZone,
};
