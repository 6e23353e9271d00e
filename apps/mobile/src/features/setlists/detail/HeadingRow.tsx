import type { HeadingItem } from '@setlist/protocol';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { ListRow } from '../../../ui/ListRow.tsx';
import { SectionHeader } from '../../../ui/SectionHeader.tsx';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useTimingFormatters } from '../setlist-labels.ts';
import type { Timing } from '../setlist-timing.ts';
import { DragHandle } from './DragHandle.tsx';
import { useRowInteractions, type RowCallbacks } from './use-row-interactions.ts';

interface HeadingRowProps extends RowCallbacks {
  heading: HeadingItem;
  /** Of the songs from here to the next heading. */
  timing: Timing;
}

/** A set's title and total, or a break when the heading has a duration. */
export function HeadingRow({ heading, timing, ...callbacks }: HeadingRowProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const { formatTotal, formatSummary } = useTimingFormatters();
  const interactions = useRowInteractions(callbacks);

  if (heading.durationSeconds === null) {
    return (
      <Touchable {...interactions}>
        <SectionHeader title={heading.title} detail={formatTotal(timing) ?? formatSummary(timing)} />
      </Touchable>
    );
  }
  return (
    <ListRow
      {...interactions}
      title={joinLabels(heading.title, formatDuration(heading.durationSeconds))}
      subtitle={
        timing.songCount > 0 && translate('setlists.detail.afterBreak', { summary: formatSummary(timing) })
      }
      leading={<Icon icon={Timer} size={18} color="textMuted" />}
      trailing={<DragHandle />}
      hasDivider={false}
    />
  );
}
