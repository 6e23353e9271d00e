import type { LyricsQuery } from '@setlist/protocol';
import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '../../../components/account/auth-errors.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import type { MessageKey } from '../../../i18n/messages.ts';
import { useOpenEditor } from '../../../navigation/use-open-editor.ts';
import { BackendError, type BackendErrorCode } from '../../../services/backend/backend.ts';
import { useServices } from '../../../services/services-context.tsx';

const ERROR_MESSAGE_KEYS: Partial<Record<BackendErrorCode, MessageKey>> = {
  offline: 'import.lyrics.offline',
  timeout: 'import.lyrics.timeout',
};

interface LyricsLookup {
  /** Opens the editor with the lyrics that match `query`, unless the user has left the screen by then. */
  lookUpLyrics: (query: LyricsQuery) => void;
  isPending: boolean;
  /** The latest query, if the store had no lyrics for it. */
  missedQuery: LyricsQuery | undefined;
  isSignInRequired: boolean;
  /** The message for any other failure. */
  errorKey: MessageKey | undefined;
}

function getErrorKey(error: Error): MessageKey {
  return (error instanceof BackendError && ERROR_MESSAGE_KEYS[error.code]) || 'import.lyrics.failed';
}

export function useLyricsLookup(): LyricsLookup {
  const { lyrics } = useServices();
  const { authToken } = useAccount();
  const openEditor = useOpenEditor();
  const lookup = useMutation({ mutationFn: (query: LyricsQuery) => lyrics.findLyrics(authToken, query) });

  function openLyrics(body: string | null, { artist, title }: LyricsQuery): void {
    if (body === null) return;
    void openEditor({
      source: 'lyrics_lookup',
      song: { title, artistName: artist, body },
      replacesScreen: true,
    });
  }

  const isSignInRequired = hasErrorCode(lookup.error, 'unauthorized');
  return {
    lookUpLyrics: (query) => lookup.mutate(query, { onSuccess: openLyrics }),
    isPending: lookup.isPending,
    missedQuery: lookup.data === null ? lookup.variables : undefined,
    isSignInRequired,
    errorKey: lookup.error && !isSignInRequired ? getErrorKey(lookup.error) : undefined,
  };
}
