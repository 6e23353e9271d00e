import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text.tsx';
import { createThemedStyles, useTheme } from '../theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, FONT_FAMILIES, READABLE_WIDTH } from '../tokens.ts';
import { Touchable } from '../Touchable.tsx';
import { useStableCallback } from '../use-stable-callback.ts';

interface TabProps extends Pick<BottomTabNavigationOptions, 'title' | 'tabBarIcon'> {
  routeKey: string;
  isSelected: boolean;
  onPress: (routeKey: string, isSelected: boolean) => void;
}

function Tab({ routeKey, title, tabBarIcon, isSelected, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={() => onPress(routeKey, isSelected)}
      style={styles.tab}
    >
      {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
      <Text
        preset="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** The `tabBar` of expo-router's `Tabs`. It reads the `title` and `tabBarIcon` options of each screen. */
export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const pressTab = useStableCallback((routeKey: string, isSelected: boolean) => {
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigateToTab(routeKey);
  });

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key }, index) => (
          <Tab
            key={key}
            routeKey={key}
            title={descriptors[key]?.options.title}
            tabBarIcon={descriptors[key]?.options.tabBarIcon}
            isSelected={index === state.index}
            onPress={pressTab}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...READABLE_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11 },
  selectedLabel: { fontFamily: FONT_FAMILIES.bold },
}));
