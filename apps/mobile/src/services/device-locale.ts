import { getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** Returns the BCP 47 tags of the system's languages, most preferred first, e.g. `['pt-BR', 'en-US']`. */
  getLanguageTags(): string[];
}

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};
