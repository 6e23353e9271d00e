import { Stack } from 'expo-router';
import { use, useState, type ReactElement } from 'react';
import { AccountContext } from '../data/account/account-context.ts';
import { PROFILE_QUERY } from '../data/account/use-profile.ts';
import { useDatabaseQuery } from '../data/use-database-query.ts';
import { MoveLibraryScreen } from '../features/auth/MoveLibraryScreen.tsx';
import { NameStep } from '../features/auth/NameStep.tsx';
import { SignInRedirect, useOpenPendingLink } from '../features/auth/PendingLink.tsx';
import { DeletedAccountScreen } from '../features/recovery/DeletedAccountScreen.tsx';
import { ScreenErrorBoundary } from '../features/recovery/RenderErrorScreen.tsx';
import { useRejectionToasts } from '../features/recovery/use-rejection-toasts.ts';
import { StackHeader } from '../ui/screen/StackHeader.tsx';
import { Dimensions } from 'react-native';
import { MIN_TABLET_SIDE } from '../ui/tokens.ts';
import { overrideStackRouter } from './panes/pane-router.ts';
import { PaneLayout, StackScreen } from './panes/PaneLayout.tsx';

/** Reads the display's size, which a split screen or a rotation does not make that of a phone. */
function isTabletDisplay(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

function AppStack(): ReactElement {
  // Read once: a change would remount every screen.
  const [hasPanes] = useState(isTabletDisplay);
  useOpenPendingLink();
  useRejectionToasts();
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: hasPanes ? 'none' : 'default' }}
      layout={hasPanes ? (props) => <PaneLayout {...props} /> : undefined}
      UNSTABLE_router={hasPanes ? overrideStackRouter : undefined}
      screenLayout={({ route, children }) => (
        <StackScreen routeKey={route.key}>
          <ScreenErrorBoundary header={<StackHeader fallbackHref="/" />}>{children}</ScreenErrorBoundary>
        </StackScreen>
      )}
    >
      <Stack.Screen name="(tabs)" />
      {/* A swipe changes the song, so the system's back swipe is off. */}
      <Stack.Screen name="session" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}

function NameStepOrStack(): ReactElement {
  const { data: profile } = useDatabaseQuery(PROFILE_QUERY);
  return profile?.displayName === '' ? <NameStep /> : <AppStack />;
}

/** The navigator of every screen that needs a library: a named account's, or the one with no account. */
export function SignedInStack(): ReactElement {
  const account = use(AccountContext);
  if (!account) return <SignInRedirect />;
  if (account.deletedAccount) return <DeletedAccountScreen {...account.deletedAccount} />;
  if (account.libraryOffer) return <MoveLibraryScreen {...account.libraryOffer} />;
  return account.isLocal ? <AppStack /> : <NameStepOrStack />;
}
