import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform, StatusBar } from 'react-native';
import type { ThemePreference } from '../ui/theme.ts';

export interface SystemBars {
  /** Hides the status bar and Android's navigation bar. Returns the function that shows them again. */
  hideBars(): () => void;
  /** Makes Android's navigation buttons and all native dialogs follow `preference`. Returns the unsubscribe function. */
  followTheme(preference: ThemePreference): () => void;
}

function setNavigationBarHidden(isHidden: boolean): void {
  if (Platform.OS === 'android') NavigationBar.setHidden(isHidden);
}

function updateNavigationBarStyle(): void {
  if (Platform.OS === 'android') NavigationBar.setStyle('auto');
}

export const systemBars: SystemBars = {
  followTheme(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    updateNavigationBarStyle();
    const subscription = Appearance.addChangeListener(updateNavigationBarStyle);
    return () => subscription.remove();
  },
  hideBars() {
    // Unlike `StatusBar.setHidden`, a stack entry overrides the props of mounted <StatusBar> components.
    const stackEntry = StatusBar.pushStackEntry({ hidden: true, animated: true });
    setNavigationBarHidden(true);
    return () => {
      StatusBar.popStackEntry(stackEntry);
      setNavigationBarHidden(false);
    };
  },
};
