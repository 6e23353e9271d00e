import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLocale } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';

/** Returns the request that mails a sign-in code to an address, in the interface language. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const { backend } = useServices();
  const language = useLocale();
  return useMutation({ mutationFn: (email) => backend.requestSignInCode({ email, language }) });
}
