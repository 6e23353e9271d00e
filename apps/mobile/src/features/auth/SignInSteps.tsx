import type { Language } from '@setlist/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useAccountStore } from '../../data/account/account-context.ts';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';
import { usePendingLink, type PendingLink } from './PendingLink.tsx';

interface SignInStepsProps {
  /** The header of the email step. */
  header: ReactNode;
  /** The content above the email field. */
  introduction: ReactNode;
  initialEmail?: string;
  /** The language that the user picked, if they did. */
  language?: Language;
  /** An action under the email step's main button. */
  alternative?: ReactNode;
  /** The location to open after the sign-in. */
  returnLink?: PendingLink;
}

export function SignInSteps({
  header,
  introduction,
  initialEmail = '',
  language,
  alternative,
  returnLink,
}: SignInStepsProps): ReactElement {
  const store = useAccountStore();
  const [, setPendingLink] = usePendingLink();
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState(initialEmail);

  function openCodeStep(recipient: string): void {
    // Saved before the user leaves the app to read the code.
    if (returnLink) setPendingLink(returnLink);
    setEmail(recipient);
    setStep('code');
  }

  if (step === 'code') {
    return (
      <CodeStep
        email={email}
        onSignIn={(response) => void store.signIn(response, language)}
        onCancel={() => setStep('email')}
      />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      header={header}
      introduction={introduction}
      alternative={alternative}
      onContinue={openCodeStep}
    />
  );
}
