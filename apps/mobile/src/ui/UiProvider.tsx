import {
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalHost } from './overlay/ModalHost.tsx';
import { ToastHost } from './overlay/Toast.tsx';
import { DARK_THEME, LIGHT_THEME, ThemeContext, type Theme, type ThemePreference } from './theme.ts';
import { useAppFonts } from './use-app-fonts.ts';

function buildNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

interface UiProviderProps {
  themePreference: ThemePreference;
  children: ReactNode;
}

/**
 * Provides the theme, fonts, gestures, safe area and keyboard, and hosts sheets, dialogs and toasts.
 * Sheet content renders here, so every provider that it reads must be an ancestor of this component.
 */
export function UiProvider({ themePreference, children }: UiProviderProps): ReactElement | null {
  const systemColorScheme = useColorScheme();
  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const navigationTheme = buildNavigationTheme(theme);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <NavigationThemeProvider value={navigationTheme}>
            <ThemeContext value={theme}>
              <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
              <ModalHost>{children}</ModalHost>
              <ToastHost />
            </ThemeContext>
          </NavigationThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
