import { Redirect, Stack } from 'expo-router';
import { use, type ReactElement } from 'react';
import { AccountContext } from '../account/account-context.ts';

/** The navigator of every screen that needs an account. */
export function SignedInStack(): ReactElement {
  if (!use(AccountContext)) return <Redirect href="/sign-in" />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {/* A swipe changes the song, so the system's back swipe is off. */}
      <Stack.Screen
        name="session"
        options={{ animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true }}
      />
    </Stack>
  );
}
