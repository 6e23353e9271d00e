import type { ArrangedSheet, InstrumentSemitones } from '@setlist/chords';

import type { Part } from '../../data/song-views/part.ts';
import type { Translate } from '../../i18n/use-translate.ts';

export const INSTRUMENT_KEY_NAMES: Record<InstrumentSemitones, string> = { 0: 'C', 2: 'Bb', 9: 'Eb', 7: 'F' };

/** Returns "A (concert G)", or undefined without a `partKey`. */
export function describePartKey(
  { partKey, soundingKey }: Pick<ArrangedSheet, 'partKey' | 'soundingKey'>,
  translate: Translate,
): string | undefined {
  return partKey && soundingKey ? translate('part.key', { partKey, soundingKey }) : undefined;
}

/** Returns "Lyrics", "Degrees" or "Part in Bb". Chords in C are the sheet itself, and give an empty string. */
export function describePart({ notation, instrumentSemitones }: Part, translate: Translate): string {
  if (notation !== 'chords') return translate(`sheet.notation.${notation}`);
  if (instrumentSemitones === 0) return '';
  return translate('part.inKey', { instrumentKey: INSTRUMENT_KEY_NAMES[instrumentSemitones] });
}

/** Returns `name` with the part, for a file name: "Rain Road - Part in Bb". */
export function formatPartName(name: string, part: Part, translate: Translate): string {
  return [name, describePart(part, translate)].filter(Boolean).join(' - ');
}
