import type { HeadingItem } from '@setlist/protocol';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { useTimingFormatters } from '../../../../components/setlists/setlist-labels.ts';
import type { Timing } from '../../../../data/setlists/setlist-timing.ts';
import { useFormatters } from '../../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../../i18n/use-translate.ts';
import { Icon } from '../../../../ui/Icon.tsx';
import { joinLabels } from '../../../../ui/join-labels.ts';
import { ListRow } from '../../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../../ui/lists/SectionHeader.tsx';
import { Touchable } from '../../../../ui/Touchable.tsx';
import { DragHandle } from './DragHandle.tsx';
import { RowFrame } from './RowFrame.tsx';
import { useRowInteractions, type RowCallbacks } from './use-row-interactions.ts';

/** The `Timing` is that of the songs from `heading` to the next heading. */
interface HeadingRowProps extends RowCallbacks, Timing {
  heading: HeadingItem;
  /** What a bandmate has changed since the user's last visit. */
  changeLabel: string | undefined;
}

/** A set's title and total, or a break when the heading has a duration. */
export function HeadingRow({
  heading,
  changeLabel,
  onPress,
  onMove,
  ...timing
}: HeadingRowProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const { formatTotal, formatSummary } = useTimingFormatters();
  const interactions = useRowInteractions(heading.id, { onPress, onMove });

  if (heading.durationSeconds === null) {
    return (
      <RowFrame>
        <Touchable {...interactions}>
          <SectionHeader
            title={heading.title}
            detail={joinLabels(changeLabel, formatTotal(timing) ?? formatSummary(timing))}
          />
        </Touchable>
      </RowFrame>
    );
  }
  return (
    <RowFrame isBreak>
      <ListRow
        {...interactions}
        title={heading.title}
        value={formatDuration(heading.durationSeconds)}
        subtitle={joinLabels(
          changeLabel,
          timing.songCount > 0 && translate('setlists.detail.afterBreak', { summary: formatSummary(timing) }),
        )}
        leading={<Icon icon={Timer} size={18} color="textMuted" />}
        trailing={<DragHandle />}
        hasDivider={false}
      />
    </RowFrame>
  );
}
