import { formatSemitones, formatShiftedKey, isSameShift } from '@setlist/chords';

import { useProfile } from '../../data/account/use-profile.ts';
import { useTranslate } from '../../i18n/use-translate.ts';

/** Returns the warning that page images do not follow a shift of `semitones`, or null when there is none. */
export function useKeyNotice(originalKey: string | null, semitones: number): string | null {
  const translate = useTranslate();
  const { preferFlats } = useProfile();
  if (isSameShift(semitones, 0)) return null;
  const key = formatShiftedKey(originalKey, semitones, preferFlats);
  return originalKey && key
    ? translate('pages.otherKey', { key, originalKey })
    : translate('pages.otherKey.unknown', { shift: formatSemitones(semitones) });
}
