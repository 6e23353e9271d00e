import type { SongSource } from '@setlist/protocol';
import type { SongDraft } from '@setlist/song-formats';
import { useRouter } from 'expo-router';

import { useAccount } from '../data/account/account-context.ts';
import { writeDraft } from '../data/drafts/draft-queries.ts';
import { buildNewSongDraft } from '../data/drafts/editor-draft.ts';
import { useDatabaseAction } from '../data/use-database-action.ts';
import { useServices } from '../services/services-context.tsx';
import { useExclusiveAction } from '../ui/use-exclusive-action.ts';
import { getNewSongHref } from './routes.ts';

interface OpenEditorOptions {
  source: SongSource;
  song: Partial<SongDraft>;
  /** Removes the calling screen from the history. */
  replacesScreen?: boolean;
}

/**
 * Returns a function that stores `song` as a draft of its own and opens it in the editor. After a failed write it
 * tells the user and resolves with false. A call during the write, as from a double tap, does nothing.
 */
export function useOpenEditor(): (options: OpenEditorOptions) => Promise<boolean | undefined> {
  const router = useRouter();
  const { database } = useAccount();
  const { ids } = useServices();

  const storeAndOpenDraft = useDatabaseAction(async ({ source, song, replacesScreen }: OpenEditorOptions) => {
    const draft = buildNewSongDraft(ids.createId(), source, song);
    await database.write((executor) => writeDraft(executor, draft, Date.now()));
    const href = getNewSongHref(draft.songId);
    if (replacesScreen) router.replace(href);
    else router.push(href);
    return true;
  }, false);

  const [openEditor] = useExclusiveAction(storeAndOpenDraft);
  return openEditor;
}
