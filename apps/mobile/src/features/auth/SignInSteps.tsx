import type { Language } from '@setlist/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useAccountStore } from '../../data/account/account-context.ts';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';

interface SignInStepsProps {
  /** The header of the email step. */
  header: ReactNode;
  /** The content above the email field. */
  introduction: ReactNode;
  initialEmail?: string;
  /** The language that the user picked, if they did. */
  language?: Language;
}

export function SignInSteps({
  header,
  introduction,
  initialEmail = '',
  language,
}: SignInStepsProps): ReactElement {
  const store = useAccountStore();
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState(initialEmail);

  function openCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  if (step === 'code') {
    return (
      <CodeStep
        email={email}
        onSignIn={(response) => store.signIn(response, language)}
        onCancel={() => setStep('email')}
      />
    );
  }
  return (
    <EmailStep initialEmail={email} header={header} introduction={introduction} onContinue={openCodeStep} />
  );
}
