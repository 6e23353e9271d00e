import { Stack } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTheme } from '../ui/theme.ts';

/**
 * iOS takes the status bar's state from screen options, and ignores <StatusBar> while a stack is shown. It asks only
 * the last navigator that was mounted in a screen, which on a tablet is the tabs, so the inner stack cannot set them.
 */
export function RootStack(): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <Stack
      screenOptions={({ route }) => {
        const isSession = getFocusedRouteNameFromRoute(route) === 'session';
        return {
          headerShown: false,
          autoHideHomeIndicator: isSession,
          statusBarHidden: isSession,
          statusBarStyle: isSession || colorScheme === 'dark' ? 'light' : 'dark',
        };
      }}
    />
  );
}
