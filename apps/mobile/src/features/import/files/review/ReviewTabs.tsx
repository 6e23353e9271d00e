import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../../i18n/use-translate.ts';
import { Text } from '../../../../ui/Text.tsx';
import { createThemedStyles } from '../../../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING, type ColorName } from '../../../../ui/tokens.ts';
import { Touchable } from '../../../../ui/Touchable.tsx';

export const REVIEW_TABS = ['new', 'duplicate', 'failed'] as const;

export type ReviewTab = (typeof REVIEW_TABS)[number];

const COUNT_COLORS: Record<ReviewTab, ColorName> = { new: 'positive', duplicate: 'text', failed: 'danger' };

interface ReviewTabsProps {
  counts: Record<ReviewTab, number>;
  value: ReviewTab;
  onChange: (tab: ReviewTab) => void;
}

export function ReviewTabs({ counts, value, onChange }: ReviewTabsProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <View role="tablist" style={styles.tabs}>
      {REVIEW_TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          disabled={counts[tab] === 0}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && styles.selectedTab]}
        >
          <Text
            preset="title"
            color={counts[tab] === 0 ? 'textMuted' : COUNT_COLORS[tab]}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {translate('import.review.count', { count: counts[tab] })}
          </Text>
          <Text
            preset="caption"
            color={tab === value ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {translate(`import.review.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.sm },
  tab: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTab: { borderColor: colors.text, backgroundColor: colors.surface },
}));
