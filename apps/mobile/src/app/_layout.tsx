import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppShell } from '../shell/AppShell.tsx';

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
    </AppShell>
  );
}
