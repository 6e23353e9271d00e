import { buildLastPlaysQuery, type HistoryScope } from '../../data/setlists/history-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { usePlayFormatters } from './play-labels.ts';
import { useScheduleDate } from './use-today.ts';

/** Returns "Played Dec 12 in A · Garden wedding" by song id. `bandId` is as in `HistoryScope`. */
export function useLastPlayedLabels(
  songIds: readonly string[],
  bandId: HistoryScope['bandId'],
): Map<string, string> {
  const translate = useTranslate();
  const scheduleDate = useScheduleDate();
  const { formatPlay } = usePlayFormatters(scheduleDate);
  const { data: plays = [] } = useDatabaseQuery(buildLastPlaysQuery(songIds, { bandId, scheduleDate }));
  return new Map(plays.map((play) => [play.songId, translate('history.played', { play: formatPlay(play) })]));
}
