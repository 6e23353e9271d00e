import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactElement } from 'react';
import { ScreenErrorBoundary } from '../features/recovery/RenderErrorScreen.tsx';
import { useTranslate } from '../i18n/use-translate.ts';
import { TabBar } from '../ui/screen/TabBar.tsx';
import { HasRailContext } from './panes/NavigationRail.tsx';
import { StatusStrip } from './StatusStrip.tsx';
import { TABS } from './tabs.ts';

function BottomBar(props: BottomTabBarProps): ReactElement | null {
  if (use(HasRailContext)) return null;
  return (
    <>
      <StatusStrip />
      <TabBar {...props} />
    </>
  );
}

export function MainTabs(): ReactElement {
  const translate = useTranslate();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={(props) => <BottomBar {...props} />}
    >
      {TABS.map(({ name, titleKey, icon: TabIcon }) => (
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
