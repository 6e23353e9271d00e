import { userEvent } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import type { Locale } from '../src/i18n/locale.ts';
import { LocaleProvider } from '../src/i18n/LocaleProvider.tsx';
import { UiProvider } from '../src/ui/UiProvider.tsx';

/** Renders `routes` in a stack under the providers of the shared components, with no services or data. */
export async function renderUi(
  routes: Record<string, () => ReactElement | null>,
  { initialUrl = '/', locale = 'en' as Locale } = {},
) {
  function RootLayout() {
    return (
      <LocaleProvider locale={locale}>
        <UiProvider themePreference="light">
          <Stack screenOptions={{ headerShown: false }} />
        </UiProvider>
      </LocaleProvider>
    );
  }
  const { getPathname } = await renderRouter({ _layout: RootLayout, ...routes }, { initialUrl });
  return { user: userEvent.setup(), getPathname };
}
