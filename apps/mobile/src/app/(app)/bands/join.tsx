import type { ReactElement } from 'react';

import { SignInGuard } from '../../../features/auth/LocalSignInScreen.tsx';
import { JoinBandScreen } from '../../../features/bands/invites/JoinBandScreen.tsx';

export default function JoinBandRoute(): ReactElement {
  return (
    <SignInGuard purpose="join">
      <JoinBandScreen />
    </SignInGuard>
  );
}
