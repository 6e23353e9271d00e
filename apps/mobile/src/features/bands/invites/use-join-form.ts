import { CODE_LENGTH, formatCode, normalizeCode, type JoinBandResult } from '@setlist/protocol';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '../../../components/account/auth-errors.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { getInviteSignInHref } from '../../../navigation/invite-routes.ts';
import { getBandHref } from '../../../navigation/routes.ts';
import { useServices } from '../../../services/services-context.tsx';
import type { Action } from '../../../ui/action.ts';
import { showToast } from '../../../ui/feedback/toast.ts';
import { findInviteCode } from './invite-link.ts';
import { describeJoinError } from './join-errors.ts';
import { useInviteLookup, type InviteLookup } from './use-invite-lookup.ts';

interface JoinForm {
  text: string;
  lookup: InviteLookup;
  errorMessage: string | undefined;
  isBusy: boolean;
  mainAction: Action;
  changeText: (text: string) => void;
  pasteCode: () => Promise<void>;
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
  const [text, setText] = useState(formatInput(initialText));
  const [inputError, setInputError] = useState<string>();
  const inviteCode = findInviteCode(text);
  const [currentLookup, retryLookup] = useInviteLookup(inviteCode);
  const joinRequest = useMutation({
    async mutationFn(request: { inviteCode: string; lookup: InviteLookup }) {
      const result = await backend.joinBand(authToken, request.inviteCode);
      await sync.loop.syncAll();
      return result;
    },
  });
  // The band is downloaded before this screen closes, which would show "already a member" for a moment.
  const lookup =
    joinRequest.isPending || joinRequest.isSuccess ? joinRequest.variables.lookup : currentLookup;
  const requestError = lookup.status === 'failed' ? lookup.error : joinRequest.error;
  const isBusy = lookup.status === 'loading' || joinRequest.isPending;

  function openJoinedBand({ bandId }: JoinBandResult): void {
    if (sync.loop.status.failure) {
      showToast(translate('bands.join.joinedNotDownloaded'));
      router.dismissTo('/bands');
    } else {
      showToast(translate('bands.join.joined'));
      router.replace(getBandHref(bandId));
    }
  }

  function changeText(nextText: string): void {
    if (joinRequest.isPending) return;
    setText(formatInput(nextText));
    setInputError(undefined);
    joinRequest.reset();
    // The keyboard would cover the band's name.
    if (findInviteCode(nextText)) Keyboard.dismiss();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = findInviteCode(await clipboard.readText());
    if (pastedCode) changeText(pastedCode);
    else setInputError(translate('bands.join.error.notInClipboard'));
  }

  function submitCode(): void {
    if (isBusy) return;
    if (inviteCode) {
      setInputError(undefined);
      joinRequest.mutate({ inviteCode, lookup }, { onSuccess: openJoinedBand });
    } else if (normalizeCode(text).length === CODE_LENGTH) {
      setInputError(translate('bands.join.error.invalidInviteCode'));
    } else {
      setInputError(translate('bands.join.error.incomplete', { length: CODE_LENGTH }));
    }
  }

  function getMainAction(): Action {
    if (lookup.status === 'member') {
      return {
        label: translate('bands.join.open'),
        onPress: () => router.replace(getBandHref(lookup.bandId)),
      };
    }
    if (inviteCode && hasErrorCode(requestError, 'unauthorized')) {
      return {
        label: translate('auth.code.submit'),
        onPress: () => router.navigate(getInviteSignInHref(inviteCode)),
      };
    }
    if (lookup.status === 'failed' || (lookup.status === 'found' && lookup.invite.isFull)) {
      return { label: translate('common.retry'), onPress: retryLookup };
    }
    return { label: translate('bands.join.submit'), onPress: submitCode };
  }

  return {
    text,
    lookup,
    errorMessage: inputError ?? (requestError ? describeJoinError(requestError, translate) : undefined),
    isBusy,
    mainAction: getMainAction(),
    changeText,
    pasteCode,
  };
}
