import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';
import type { ThemePreference } from '../ui/theme.ts';

export interface SystemBars {
  /** Hides Android's navigation bar, and returns the function that shows it again. Screen options hide the status bar. */
  hideNavigationBar(): () => void;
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
  hideNavigationBar() {
    setNavigationBarHidden(true);
    return () => setNavigationBarHidden(false);
  },
};
