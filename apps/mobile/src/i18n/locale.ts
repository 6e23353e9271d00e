export type Locale = 'en' | 'pt';
export type LocalePreference = Locale | 'system';

function isLocale(language: string | undefined): language is Locale {
  return language === 'en' || language === 'pt';
}

/**
 * Returns `preference`, or for "system" the first supported language of `deviceLanguageTags`. Defaults to "en".
 *
 * @example resolveLocale('system', ['es-AR', 'pt-BR']) // 'pt'
 */
export function resolveLocale(preference: LocalePreference, deviceLanguageTags: readonly string[]): Locale {
  if (preference !== 'system') return preference;
  return deviceLanguageTags.map((tag) => tag.toLowerCase().split('-')[0]).find(isLocale) ?? 'en';
}
