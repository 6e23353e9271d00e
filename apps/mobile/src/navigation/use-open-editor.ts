import type { SongSource } from '@setlist/protocol';
import type { SongDraft } from '@setlist/song-formats';
import { useRouter } from 'expo-router';
import { useRef } from 'react';

import { useAccount } from '../data/account/account-context.ts';
import { writeDraft } from '../data/drafts/draft-queries.ts';
import { buildNewSongDraft } from '../data/drafts/editor-draft.ts';
import { useReportWriteFailure } from '../data/use-report-write-failure.ts';
import { useServices } from '../services/services-context.tsx';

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
export function useOpenEditor(): (options: OpenEditorOptions) => Promise<boolean> {
  const router = useRouter();
  const { database } = useAccount();
  const { ids } = useServices();
  const reportWriteFailure = useReportWriteFailure();
  const isWritingRef = useRef(false);

  return async ({ source, song, replacesScreen = false }) => {
    if (isWritingRef.current) return false;
    isWritingRef.current = true;
    const draft = buildNewSongDraft(ids.createId(), source, song);
    try {
      await database.write((executor) => writeDraft(executor, draft, Date.now()));
    } catch (error) {
      reportWriteFailure(error);
      return false;
    } finally {
      isWritingRef.current = false;
    }
    const href = `/songs/new?draftId=${draft.songId}`;
    if (replacesScreen) router.replace(href);
    else router.push(href);
    return true;
  };
}
