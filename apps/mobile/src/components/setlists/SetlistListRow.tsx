import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SetlistSummary } from '../../data/setlists/setlist-queries.ts';
import { needsYear } from '../../data/setlists/setlist-schedule.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING } from '../../ui/tokens.ts';
import { preventLineBreaks } from './setlist-labels.ts';

const BADGE_SIZE = 48;

interface DateBadgeProps {
  date: string | null;
  /** Fills the badge with the accent color, for the next event. */
  isHighlighted?: boolean;
}

export function DateBadge({ date, isHighlighted = false }: DateBadgeProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <View style={[styles.badge, isHighlighted && styles.highlightedBadge]}>
      {date === null ? (
        <Icon icon={ListMusic} size={20} color="textMuted" />
      ) : (
        <>
          <Text
            preset="overline"
            color={isHighlighted ? 'onAccent' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatDate(date, 'month')}
          </Text>
          <Text
            preset="chord"
            color={isHighlighted ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.day}
          >
            {formatDate(date, 'day')}
          </Text>
        </>
      )}
    </View>
  );
}

interface SetlistListRowProps {
  setlist: SetlistSummary;
  today: string;
  hidesBand?: boolean;
  hasChevron?: boolean;
  isSelected?: boolean;
  /** A short status at the end of the row. */
  status?: string;
  /** The title of the song that a search found in the setlist. */
  matchingSongTitle?: string | null;
  onPress: () => void;
}

export function SetlistListRow({
  setlist,
  today,
  hidesBand = false,
  status,
  matchingSongTitle,
  ...rowProps
}: SetlistListRowProps): ReactElement {
  const translate = useTranslate();
  const { date } = setlist;
  const subtitle = joinLabels(
    date && needsYear(date, today) && date.slice(0, 4),
    translate(`setlists.kind.${setlist.kind}`),
    !hidesBand && (setlist.bandName ?? translate('setlists.personal')),
    setlist.venue,
    preventLineBreaks(translate('common.songCount', { count: setlist.songCount })),
  );
  return (
    <ListRow
      {...rowProps}
      title={setlist.name}
      subtitle={subtitle}
      detail={
        matchingSongTitle ? (
          <Text preset="secondaryStrong" color="accent" numberOfLines={1}>
            {matchingSongTitle}
          </Text>
        ) : null
      }
      leading={<DateBadge date={date} />}
      value={status}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceMuted,
  },
  highlightedBadge: { backgroundColor: colors.accent },
  day: { fontSize: 18, lineHeight: 20 },
}));
