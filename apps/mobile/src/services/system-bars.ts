import { NavigationBar } from 'expo-navigation-bar';
import { Platform, StatusBar } from 'react-native';

export interface SystemBars {
  /** Hides the status bar and Android's navigation bar. Returns the function that shows them again. */
  hideBars(): () => void;
}

function setNavigationBarHidden(isHidden: boolean): void {
  if (Platform.OS === 'android') NavigationBar.setHidden(isHidden);
}

export const systemBars: SystemBars = {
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
