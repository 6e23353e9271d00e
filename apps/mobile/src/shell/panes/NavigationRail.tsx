import { createContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { TABS, type Tab } from '../tabs.ts';
import { RAIL_WIDTH } from './pane-widths.ts';

/** At this scale the longest label still fits `RAIL_WIDTH`. */
const LABEL_FONT_SCALE_LIMIT = 1.2;

/** True while the rail replaces the tab bar. */
export const HasRailContext = createContext(false);

interface NavigationRailProps {
  selectedTab: Tab;
  onTabPress: (tab: Tab) => void;
}

export function NavigationRail({ selectedTab, onTabPress }: NavigationRailProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { top, left } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.rail, { width: RAIL_WIDTH + left, paddingTop: top + SPACING.xl, paddingLeft: left }]}
    >
      {TABS.map((tab) => {
        const isSelected = tab === selectedTab;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-label={translate(tab.titleKey)}
            aria-selected={isSelected}
            onPress={() => onTabPress(tab)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={tab.icon} size={24} color={color} />
            </View>
            <Text
              preset="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
              style={isSelected && styles.selectedLabel}
            >
              {translate(tab.titleKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: {
    flex: 1,
    gap: SPACING.lg,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { alignItems: 'center', gap: SPACING.xs },
  indicator: {
    width: 56,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedIndicator: { backgroundColor: colors.accentMuted },
  selectedLabel: { fontFamily: FONT_FAMILIES.bold },
}));
