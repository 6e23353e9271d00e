import type { AuthTokenResponse, Language } from '@setlist/protocol';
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
  /** An action under the email step's main button. */
  alternative?: ReactNode;
  /** Called after the server has accepted the code, before the account opens. */
  onSignIn?: () => void;
}

export function SignInSteps({
  header,
  introduction,
  initialEmail = '',
  language,
  alternative,
  onSignIn,
}: SignInStepsProps): ReactElement {
  const store = useAccountStore();
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState(initialEmail);

  function openCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  function signIn(response: AuthTokenResponse): void {
    onSignIn?.();
    void store.signIn(response, language);
  }

  if (step === 'code') {
    return <CodeStep email={email} onSignIn={signIn} onCancel={() => setStep('email')} />;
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
