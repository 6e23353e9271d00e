import type { ProfileFields } from '@setlist/protocol';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RenderErrorScreen } from '../features/recovery/RenderErrorScreen.tsx';
import { resolveLocale } from '../i18n/locale.ts';
import { LocaleProvider } from '../i18n/LocaleProvider.tsx';
import { useServices } from '../services/services-context.tsx';
import { UiProvider } from '../ui/UiProvider.tsx';

/** Mounts with the first screen, once the account, the profile and the fonts have loaded. */
function SplashScreenDismissal(): null {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return null;
}

type AppearanceProps = PropsWithChildren<Partial<Pick<ProfileFields, 'locale' | 'theme'>>>;

/** Provides the language and the theme. Catches render errors outside a screen, such as in a sheet. */
export function Appearance({ locale = 'system', theme = 'system', children }: AppearanceProps): ReactElement {
  const { deviceLocale, monitoring, systemBars } = useServices();
  useEffect(() => systemBars.followTheme(theme), [systemBars, theme]);

  function renderThemed(content: ReactNode): ReactElement {
    return (
      <UiProvider themePreference={theme}>
        {content}
        <SplashScreenDismissal />
      </UiProvider>
    );
  }

  return (
    <LocaleProvider locale={resolveLocale(locale, deviceLocale.getLanguageTags())}>
      <ErrorBoundary
        onError={monitoring.reportError}
        fallbackRender={({ resetErrorBoundary }) =>
          renderThemed(<RenderErrorScreen onRetry={resetErrorBoundary} />)
        }
      >
        {renderThemed(children)}
      </ErrorBoundary>
    </LocaleProvider>
  );
}
