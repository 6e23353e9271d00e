import type { ReactElement } from 'react';
import { AppShell } from '../shell/AppShell.tsx';
import { RootStack } from '../shell/RootStack.tsx';

export default function RootLayout(): ReactElement {
  return (
    <AppShell>
      <RootStack />
    </AppShell>
  );
}
