import type { ReactElement, ReactNode } from 'react';

import { STAGE_THEME, ThemeContext } from './theme.ts';

/** Forces the dark theme on pure black for `children` and their bottom sheets. */
export function StageTheme({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={STAGE_THEME}>{children}</ThemeContext>;
}
