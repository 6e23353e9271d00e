import { inferDialect, listChords, type Dialect, type ParsedLine } from '@setlist/chords';

import { useLocale } from '../../i18n/use-translate.ts';

/** Returns the dialect that the symbols of `lines` are written in, else the one of the interface language. */
export function useDialect(lines: readonly ParsedLine[]): Dialect {
  const locale = useLocale();
  const inferredDialect = inferDialect(listChords(lines));
  return inferredDialect ?? (locale === 'pt' ? 'brazilian' : 'international');
}
