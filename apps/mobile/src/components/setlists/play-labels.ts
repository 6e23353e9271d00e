import { formatSemitones, formatShiftedKey } from '@setlist/chords';

import { useProfile } from '../../data/account/use-profile.ts';
import type { Play } from '../../data/setlists/history-queries.ts';
import { needsYear } from '../../data/setlists/setlist-schedule.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { joinLabels } from '../../ui/join-labels.ts';

interface PlayFormatters {
  /** The sounding key, or the shift of a song that has no key. Undefined when it has neither. */
  formatKey: (play: Pick<Play, 'originalKey' | 'keyOverride'>) => string | undefined;
  /** "Dec 12", with the year if it is far from `scheduleDate`. */
  formatPlayDate: (date: string) => string;
  /** "Dec 12 in A · Garden wedding" */
  formatPlay: (play: Play) => string;
}

export function usePlayFormatters(scheduleDate: string): PlayFormatters {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const { preferFlats } = useProfile();

  const formatKey: PlayFormatters['formatKey'] = ({ originalKey, keyOverride }) =>
    formatShiftedKey(originalKey, keyOverride, preferFlats) ??
    (keyOverride === 0 ? undefined : formatSemitones(keyOverride));

  function formatPlayDate(date: string): string {
    return formatDate(date, needsYear(date, scheduleDate) ? 'medium' : 'dayAndMonth');
  }

  function formatPlay(play: Play): string {
    const key = formatKey(play);
    const date = play.date ? formatPlayDate(play.date) : '';
    return joinLabels(
      key ? translate('history.dateInKey', { date, key }) : date,
      play.venue ?? play.setlistName,
    );
  }

  return { formatKey, formatPlayDate, formatPlay };
}
