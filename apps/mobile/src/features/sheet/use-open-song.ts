import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '../account/account-context.ts';
import { fetchDatabaseQuery } from '../account/use-database-query.ts';
import { buildSongQuery } from '../library/use-song.ts';
import { buildSongNoteQuery } from './use-song-note.ts';
import { buildSongViewQuery } from './use-song-view.ts';

/** A read can wait behind a long write, as in the first sync. The sheet then opens in its loading state. */
const READ_TIMEOUT_MS = 100;

/** Returns a function that reads a song and then opens its sheet, which skips the sheet's loading state. */
export function useOpenSong(): (song: { id: string }) => Promise<void> {
  const router = useRouter();
  const account = useAccount();
  return useCallback(
    async ({ id: songId }) => {
      Keyboard.dismiss();
      // After a failed read, the sheet reads again and shows the error.
      const reads = Promise.allSettled([
        fetchDatabaseQuery(account, buildSongQuery(songId)),
        fetchDatabaseQuery(account, buildSongViewQuery(songId)),
        fetchDatabaseQuery(account, buildSongNoteQuery(songId)),
      ]);
      await Promise.race([reads, new Promise((resolve) => setTimeout(resolve, READ_TIMEOUT_MS))]);
      router.navigate(`/songs/${songId}`);
    },
    [account, router],
  );
}
