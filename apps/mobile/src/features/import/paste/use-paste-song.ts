import { foldText } from '@setlist/protocol';
import type { PastedSongDraft } from '@setlist/song-formats';
import { useRouter } from 'expo-router';

import { useAccount } from '../../../data/account/account-context.ts';
import { listSongsByTitle } from '../../../data/songs/duplicate-queries.ts';
import { useDatabaseAction } from '../../../data/use-database-action.ts';
import { useOpenEditor } from '../../../navigation/use-open-editor.ts';
import { useServices } from '../../../services/services-context.tsx';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';
import { findDuplicate } from '../duplicates.ts';
import { readPastedText } from './read-pasted-text.ts';

/** Returns an action that opens the editor if the clipboard holds a new song with chords, and else the Paste screen. */
export function usePasteSong(): () => void {
  const router = useRouter();
  const { clipboard } = useServices();
  const { database, userId } = useAccount();
  const openEditor = useOpenEditor();

  async function isNewSong(draft: PastedSongDraft): Promise<boolean> {
    const foldedTitles = [foldText(draft.title ?? '')];
    const songs = await database.read((executor) => listSongsByTitle(executor, userId, foldedTitles));
    return !findDuplicate(draft, songs);
  }

  const openClipboard = useDatabaseAction(async () => {
    const content = readPastedText(await clipboard.readText());
    const song = content.kind === 'song' ? content.draft : undefined;
    if (song?.originalKey && (await isNewSong(song))) await openEditor({ source: 'paste', song });
    else router.navigate('/import/paste');
  }, undefined);

  const [pasteSong] = useExclusiveAction(openClipboard);
  return () => void pasteSong();
}
