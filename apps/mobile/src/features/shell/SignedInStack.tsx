import { Stack } from 'expo-router';
import { use, type ReactElement } from 'react';
import { StackHeader } from '../../ui/StackHeader.tsx';
import { AccountContext } from '../account/account-context.ts';
import { useDatabaseQuery } from '../account/use-database-query.ts';
import { PROFILE_QUERY } from '../account/use-profile.ts';
import { NameStep } from '../auth/NameStep.tsx';
import { SignInRedirect, useOpenPendingLink } from '../auth/PendingLink.tsx';
import { ScreenErrorBoundary } from '../recovery/RenderErrorScreen.tsx';
import { useRejectionToasts } from '../recovery/use-rejection-toasts.ts';

function AppStack(): ReactElement {
  useOpenPendingLink();
  useRejectionToasts();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenErrorBoundary header={<StackHeader fallbackHref="/" />}>{children}</ScreenErrorBoundary>
      )}
    >
      <Stack.Screen name="(tabs)" />
      {/* A swipe changes the song, so the system's back swipe is off. */}
      <Stack.Screen
        name="session"
        options={{ animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true }}
      />
    </Stack>
  );
}

function NameStepOrStack(): ReactElement {
  const { data: profile } = useDatabaseQuery(PROFILE_QUERY);
  return profile?.displayName === '' ? <NameStep /> : <AppStack />;
}

/** The navigator of every screen that needs an account with a display name. */
export function SignedInStack(): ReactElement {
  return use(AccountContext) ? <NameStepOrStack /> : <SignInRedirect />;
}
