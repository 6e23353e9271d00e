import type { ProfileFields } from '@setlist/protocol';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { resolveLocale } from '../../i18n/locale.ts';
import { LocaleProvider } from '../../i18n/LocaleProvider.tsx';
import { useServices } from '../../services/services-context.tsx';
import { UiProvider } from '../../ui/UiProvider.tsx';
import { AccountContext, AccountStoreContext } from '../account/account-context.ts';
import { createAccountStore } from '../account/account-store.ts';
import { useDatabaseQuery } from '../account/use-database-query.ts';
import { PROFILE_QUERY } from '../account/use-profile.ts';

type AppearanceProps = PropsWithChildren<Partial<Pick<ProfileFields, 'locale' | 'theme'>>>;

function Appearance({ locale = 'system', theme = 'system', children }: AppearanceProps): ReactNode {
  const { deviceLocale } = useServices();
  return (
    <LocaleProvider locale={resolveLocale(locale, deviceLocale.getLanguageTags())}>
      <UiProvider themePreference={theme}>{children}</UiProvider>
    </LocaleProvider>
  );
}

function ProfileAppearance({ children }: PropsWithChildren): ReactNode {
  const { data: profile, isPending } = useDatabaseQuery(PROFILE_QUERY);
  if (isPending) return null;
  return (
    <Appearance locale={profile?.locale} theme={profile?.theme}>
      {children}
    </Appearance>
  );
}

/** Provides the account, language and theme. A change of account remounts `children`, so no state outlives it. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createAccountStore(services));
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    void store.load();
    return () => void store.unload();
  }, [store]);

  if (state.status === 'failed') throw state.error;
  return (
    <AccountStoreContext value={store}>
      {state.status === 'signedOut' && <Appearance>{children}</Appearance>}
      {state.status === 'signedIn' && (
        <AccountContext key={state.account.instanceId} value={state.account}>
          <QueryClientProvider client={state.account.queryClient}>
            <ProfileAppearance>{children}</ProfileAppearance>
          </QueryClientProvider>
        </AccountContext>
      )}
    </AccountStoreContext>
  );
}
