import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { STAGE_THEME, ThemeContext } from './theme.ts';

/** Forces the dark theme on pure black for `children` and their bottom sheets. */
export function StageTheme({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={STAGE_THEME}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
