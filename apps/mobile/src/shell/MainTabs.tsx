import { Tabs } from 'expo-router/js-tabs';
import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SyncIndicator } from '../components/sync/SyncIndicator.tsx';
import { ScreenErrorBoundary } from '../features/recovery/RenderErrorScreen.tsx';
import { SessionCards } from '../features/session/SessionCards.tsx';
import { useTranslate } from '../i18n/use-translate.ts';
import { TabBar } from '../ui/screen/TabBar.tsx';
import { createThemedStyles } from '../ui/theme.ts';
import { READABLE_WIDTH, SCREEN_MARGIN } from '../ui/tokens.ts';

const TABS = [
  { name: 'index', titleKey: 'common.tab.library', TabIcon: Library },
  { name: 'setlists', titleKey: 'common.tab.setlists', TabIcon: ListMusic },
  { name: 'bands', titleKey: 'common.tab.bands', TabIcon: Users },
  { name: 'settings', titleKey: 'common.tab.settings', TabIcon: Settings },
] as const;

export function MainTabs(): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={(props) => (
        <>
          <SessionCards />
          <View style={styles.syncStrip}>
            <SyncIndicator style={styles.syncIndicator} />
          </View>
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name, titleKey, TabIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: translate(titleKey),
            tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  syncStrip: { backgroundColor: colors.surfaceMuted },
  syncIndicator: { ...READABLE_WIDTH, paddingHorizontal: SCREEN_MARGIN, borderRadius: 0 },
}));
