import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTheme } from '../ui/theme.ts';

/** iOS takes the status bar's state from the top screen's options, and ignores <StatusBar> while a stack is shown. */
export function RootStack(): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, statusBarStyle: colorScheme === 'dark' ? 'light' : 'dark' }}
    />
  );
}
