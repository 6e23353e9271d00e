import { CODE_LENGTH, formatCode, normalizeCode, type JoinBandResult } from '@setlist/protocol';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { hasErrorCode } from '../../../components/account/auth-errors.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import { useBands } from '../../../data/bands/use-bands.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { getBandHref } from '../../../navigation/routes.ts';
import { useServices } from '../../../services/services-context.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import { findInviteCode } from './invite-link.ts';
import { describeJoinError } from './join-errors.ts';

interface JoinForm {
  text: string;
  errorMessage: string | undefined;
  isSignInRequired: boolean;
  isSubmitting: boolean;
  changeText: (text: string) => void;
  pasteCode: () => Promise<void>;
  submitCode: () => void;
}

/** Reduces `text` to its code once it has a whole one, so that a pasted invite works. */
function formatInput(text: string): string {
  const inviteCode = findInviteCode(text);
  return inviteCode ? formatCode(inviteCode) : text;
}

export function useJoinForm(initialText: string): JoinForm {
  const translate = useTranslate();
  const { backend, clipboard } = useServices();
  const { authToken, sync } = useAccount();
  const { data: bands = [] } = useBands();
  const [text, setText] = useState(formatInput(initialText));
  const [errorMessage, setErrorMessage] = useState<string>();
  const joinRequest = useMutation({
    async mutationFn(inviteCode: string) {
      const result = await backend.joinBand(authToken, inviteCode);
      // The server still counts a user as a member while their leaving waits in the outbox.
      const wasMember = result.wasMember && bands.some(({ id }) => id === result.bandId);
      await sync.loop.syncAll();
      return { ...result, wasMember };
    },
  });

  function openBand({ bandId, wasMember }: JoinBandResult): void {
    if (sync.loop.status.failure) {
      showToast(translate('bands.join.joinedNotDownloaded'));
      router.dismissTo('/bands');
    } else {
      showToast(translate(wasMember ? 'bands.join.alreadyMember' : 'bands.join.joined'));
      router.replace(getBandHref(bandId));
    }
  }

  function showJoinError(error: Error): void {
    if (!hasErrorCode(error, 'unauthorized')) setErrorMessage(describeJoinError(error, translate));
  }

  function changeText(nextText: string): void {
    setText(formatInput(nextText));
    setErrorMessage(undefined);
  }

  async function pasteCode(): Promise<void> {
    const inviteCode = findInviteCode(await clipboard.readText());
    if (inviteCode) changeText(inviteCode);
    else setErrorMessage(translate('bands.join.error.notInClipboard'));
  }

  function submitCode(): void {
    if (joinRequest.isPending) return;
    const inviteCode = normalizeCode(text);
    if (inviteCode.length !== CODE_LENGTH) {
      setErrorMessage(translate('bands.join.error.incomplete', { length: CODE_LENGTH }));
      return;
    }
    setErrorMessage(undefined);
    joinRequest.mutate(inviteCode, { onSuccess: openBand, onError: showJoinError });
  }

  return {
    text,
    errorMessage,
    isSignInRequired: hasErrorCode(joinRequest.error, 'unauthorized'),
    isSubmitting: joinRequest.isPending,
    changeText,
    pasteCode,
    submitCode,
  };
}
