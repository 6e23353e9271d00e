import type { SetlistItemDetail } from '../../data/setlists/setlist-items.ts';
import type { Timing } from '../../data/setlists/setlist-timing.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import { joinLabels } from '../../ui/join-labels.ts';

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
