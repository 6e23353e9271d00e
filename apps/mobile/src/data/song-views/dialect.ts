import { inferDialect, listChords, type Dialect, type ParsedLine } from '@setlist/chords';

import type { Locale } from '../../i18n/locale.ts';

/** Returns the dialect that the symbols of `lines` are written in, else the one of `locale`. */
export function getSheetDialect(lines: readonly ParsedLine[], locale: Locale): Dialect {
  return inferDialect(listChords(lines)) ?? (locale === 'pt' ? 'brazilian' : 'international');
}
