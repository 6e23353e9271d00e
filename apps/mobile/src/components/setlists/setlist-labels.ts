import type { PerformerDetail } from '../../data/setlists/lineup.ts';
import type { SetlistItemDetail } from '../../data/setlists/setlist-items.ts';
import type { Timing } from '../../data/setlists/setlist-timing.ts';
import type { SetlistRow } from '../../database/view-tables.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import { joinLabels } from '../../ui/join-labels.ts';
import { useToday } from './use-today.ts';

const NO_BREAK_SPACE = '\u00A0';

export function preventLineBreaks(label: string): string {
  return label.replaceAll(' ', NO_BREAK_SPACE);
}

export function getItemTitle(item: SetlistItemDetail, translate: Translate): string {
  if (item.kind === 'heading') return item.title;
  return (
    item.song?.title ?? translate(item.isRemoved ? 'setlists.item.removed' : 'setlists.item.notDownloaded')
  );
}

export function getPerformerName(
  { id, name }: Pick<PerformerDetail, 'id' | 'name'>,
  userId: string,
  translate: Translate,
): string {
  return id === userId ? translate('lineup.you') : (name ?? translate('lineup.formerMember'));
}

/** A former member's answer no longer holds. */
export function describeAttendance(
  { name, attendance }: PerformerDetail,
  translate: Translate,
): string | undefined {
  return name === null ? undefined : translate(`lineup.status.${attendance}`);
}

/** Returns a function that gives the day and time of an event that has not passed, such as "Tomorrow, 7:00 PM". */
export function useEventDayFormatter(): (setlist: Pick<SetlistRow, 'date' | 'startTime'>) => string {
  const translate = useTranslate();
  const { formatRelativeDay, formatTime } = useFormatters();
  const today = useToday();
  return ({ date, startTime }) => {
    const isAfterMidnight = date !== null && date < today;
    const day = isAfterMidnight
      ? translate('setlists.next.tonight')
      : formatRelativeDay(date ?? today, today);
    return startTime ? `${day}, ${formatTime(startTime)}` : day;
  };
}

interface TimingFormatters {
  /** "52 min", "52 min+" when a song has no duration, or undefined when none has. */
  formatTotal: (timing: Timing) => string | undefined;
  /** "12 songs · 52 min", which wraps only at the separator. */
  formatSummary: (timing: Timing) => string;
}

export function useTimingFormatters(): TimingFormatters {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();

  function formatTotal({ durationSeconds, untimedCount }: Timing): string | undefined {
    if (durationSeconds === 0) return undefined;
    const duration = formatDuration(durationSeconds);
    return untimedCount === 0 ? duration : translate('setlists.durationAtLeast', { duration });
  }

  function formatSummary(timing: Timing): string {
    const labels = [translate('common.songCount', { count: timing.songCount }), formatTotal(timing)];
    return joinLabels(...labels.map((label) => label && preventLineBreaks(label)));
  }

  return { formatTotal, formatSummary };
}
