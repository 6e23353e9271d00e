import { CODE_LENGTH, formatCode, normalizeCode, type AuthTokenResponse } from '@setlist/protocol';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { describeAuthError, hasErrorCode } from '../../components/account/auth-errors.ts';
import { findSignInCode } from '../../components/account/sign-in-code.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { useCodeRequest } from './use-code-request.ts';

interface CodeForm {
  text: string;
  errorMessage: string | undefined;
  /** The server did not validate the code, so sending it again may succeed. */
  canRetry: boolean;
  isCodeExpired: boolean;
  isSubmitting: boolean;
  isResending: boolean;
  isResent: boolean;
  /** Submits as soon as `text` holds a whole code. */
  changeText: (text: string) => void;
  submitCode: () => void;
  pasteCode: () => Promise<void>;
  resendCode: () => void;
}

export function useCodeForm(email: string, onSignIn: (response: AuthTokenResponse) => void): CodeForm {
  const translate = useTranslate();
  const { backend, clipboard } = useServices();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const codeRequest = useCodeRequest();
  const tokenRequest = useMutation({
    mutationFn: (code: string) => backend.createAuthToken({ email, code }),
  });

  function showRequestError(error: Error): void {
    setErrorMessage(describeAuthError(error, translate));
  }

  function requestToken(code: string): void {
    if (tokenRequest.isPending) return;
    setErrorMessage(undefined);
    codeRequest.reset();
    tokenRequest.mutate(code, { onSuccess: onSignIn, onError: showRequestError });
  }

  function changeText(nextText: string): void {
    const code = findSignInCode(nextText);
    setText(code ? formatCode(code) : nextText);
    setErrorMessage(undefined);
    if (code) requestToken(code);
  }

  function submitCode(): void {
    const code = normalizeCode(text);
    if (code.length === CODE_LENGTH) requestToken(code);
    else setErrorMessage(translate('auth.code.incomplete', { length: CODE_LENGTH }));
  }

  async function pasteCode(): Promise<void> {
    const code = findSignInCode(await clipboard.readText());
    if (code) changeText(code);
    else setErrorMessage(translate('auth.code.notInClipboard'));
  }

  function resendCode(): void {
    setText('');
    setErrorMessage(undefined);
    tokenRequest.reset();
    codeRequest.mutate(email, { onError: showRequestError });
  }

  return {
    text,
    errorMessage,
    canRetry: tokenRequest.isError && !hasErrorCode(tokenRequest.error, 'wrongCode', 'expiredCode'),
    isCodeExpired: hasErrorCode(tokenRequest.error, 'expiredCode'),
    isSubmitting: tokenRequest.isPending,
    isResending: codeRequest.isPending,
    isResent: codeRequest.isSuccess,
    changeText,
    submitCode,
    pasteCode,
    resendCode,
  };
}
