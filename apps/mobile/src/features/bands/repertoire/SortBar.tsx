import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownNarrowWide from 'lucide-react-native/icons/arrow-down-narrow-wide';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowDownZA from 'lucide-react-native/icons/arrow-down-z-a';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RepertoireCounts } from '../../../data/bands/repertoire-queries.ts';
import { REPERTOIRE_SORTS, type RepertoireSort } from '../../../data/bands/repertoire-sort.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Chip } from '../../../ui/Chip.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { OptionBottomSheet } from '../../../ui/overlay/OptionBottomSheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

const SORT_ICONS = {
  votesDescending: ArrowDownWideNarrow,
  votesAscending: ArrowDownNarrowWide,
  titleAscending: ArrowDownAZ,
  titleDescending: ArrowDownZA,
  playedDescending: History,
  playedAscending: Hourglass,
};

interface SortBarProps {
  counts: RepertoireCounts;
  sort: RepertoireSort;
  isOrderOutdated: boolean;
  onSortChange: (sort: RepertoireSort) => void;
}

/** Always one line high, because a change of its height would move the rows under it. */
export function SortBar({ counts, sort, isOrderOutdated, onSortChange }: SortBarProps): ReactElement {
  const translate = useTranslate();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sortLabel = translate(`repertoire.sort.${sort}`);
  return (
    <View style={styles.bar}>
      {isOrderOutdated ? (
        <Touchable onPress={() => onSortChange(sort)} style={styles.updateButton}>
          <Text
            preset="secondaryStrong"
            color="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {translate('repertoire.sort.update')}
          </Text>
        </Touchable>
      ) : (
        <Text
          preset="secondary"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.count}
        >
          {translate('repertoire.summary', { ...counts })}
        </Text>
      )}
      <Chip
        icon={SORT_ICONS[sort]}
        label={sortLabel}
        accessibilityLabel={translate('repertoire.sort.current', { sort: sortLabel })}
        onPress={() => setIsMenuOpen(true)}
      />
      <OptionBottomSheet
        isOpen={isMenuOpen}
        title={translate('repertoire.sort')}
        options={REPERTOIRE_SORTS.map((value) => ({
          value,
          label: translate(`repertoire.sort.${value}`),
          leading: <Icon icon={SORT_ICONS[value]} color={value === sort ? 'accent' : 'textMuted'} />,
        }))}
        value={sort}
        onChange={onSortChange}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  count: { flex: 1 },
  updateButton: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
