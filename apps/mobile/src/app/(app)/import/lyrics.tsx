import type { ReactElement } from 'react';

import { SignInGuard } from '../../../features/auth/LocalSignInScreen.tsx';
import { LyricsLookupScreen } from '../../../features/import/lyrics/LyricsLookupScreen.tsx';

export default function LyricsLookupRoute(): ReactElement {
  return (
    <SignInGuard purpose="lyrics">
      <LyricsLookupScreen />
    </SignInGuard>
  );
}
