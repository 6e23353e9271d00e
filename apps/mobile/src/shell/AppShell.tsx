import type { Language } from '@setlist/protocol';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { AccountContext, AccountStoreContext } from '../data/account/account-context.ts';
import { createAccountStore } from '../data/account/account-store.ts';
import { PROFILE_QUERY } from '../data/account/use-profile.ts';
import { useDatabaseQuery } from '../data/use-database-query.ts';
import { PendingLinkProvider } from '../features/auth/PendingLink.tsx';
import { SignInLanguageContext } from '../features/auth/sign-in-language.ts';
import { DatabaseErrorScreen } from '../features/recovery/DatabaseErrorScreen.tsx';
import { useServices } from '../services/services-context.tsx';
import { useAppFonts } from '../ui/use-app-fonts.ts';
import { Appearance } from './Appearance.tsx';

function SignedOutProviders({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } }),
  );
  const [language, setLanguage] = useState<Language>();
  return (
    <QueryClientProvider client={queryClient}>
      <SignInLanguageContext value={{ language, setLanguage }}>
        <Appearance locale={language}>{children}</Appearance>
      </SignInLanguageContext>
    </QueryClientProvider>
  );
}

function ProfileAppearance({ children }: PropsWithChildren): ReactNode {
  const { data: profile, isFetched } = useDatabaseQuery(PROFILE_QUERY);
  if (!isFetched) return null;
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
  // `UiProvider` waits for the fonts. Here they start to load while the database opens.
  useAppFonts();

  useEffect(() => {
    void store.load();
    return () => void store.unload();
  }, [store]);

  return (
    <AccountStoreContext value={store}>
      <PendingLinkProvider>
        {state.status === 'failed' && (
          <Appearance>
            <DatabaseErrorScreen />
          </Appearance>
        )}
        {state.status === 'signedOut' && <SignedOutProviders>{children}</SignedOutProviders>}
        {state.status === 'signedIn' && (
          <AccountContext key={state.account.instanceId} value={state.account}>
            <QueryClientProvider client={state.account.queryClient}>
              <ProfileAppearance>{children}</ProfileAppearance>
            </QueryClientProvider>
          </AccountContext>
        )}
      </PendingLinkProvider>
    </AccountStoreContext>
  );
}
