import type { Dialect, ParsedLine } from '@setlist/chords';

import { getSheetDialect } from '../../data/song-views/dialect.ts';
import { useLocale } from '../../i18n/use-translate.ts';

/** Returns the dialect that the symbols of `lines` are written in, else the one of the interface language. */
export function useDialect(lines: readonly ParsedLine[]): Dialect {
  return getSheetDialect(lines, useLocale());
}
