import type { ReactElement } from 'react';

import { SignInGuard } from '../../../features/auth/LocalSignInScreen.tsx';
import { CalendarScreen } from '../../../features/calendar/CalendarScreen.tsx';

export default function CalendarRoute(): ReactElement {
  return (
    <SignInGuard purpose="general">
      <CalendarScreen />
    </SignInGuard>
  );
}
