import { useAccount } from '../../../data/account/account-context.ts';
import {
  readEntryVotes,
  type EntrySummary,
  type EntryVotes,
} from '../../../data/bands/repertoire-queries.ts';
import { useCommitMutations } from '../../../data/use-commit-mutations.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { repertoireVotes } from '../../../database/view-tables.ts';
import { useServices } from '../../../services/services-context.tsx';
import { toggleVote } from './repertoire-rules.ts';

interface LiveEntryVotes {
  votes: EntryVotes;
  /** The entry was removed while the order was frozen, so its row is still shown. */
  isEntryRemoved: boolean;
  castVote: (value: -1 | 1) => Promise<void>;
}

/** Reads the current votes of one row, so that a vote reloads only the rows on screen. */
export function useEntryVotes(entry: EntrySummary): LiveEntryVotes {
  const { haptics } = useServices();
  const { queryClient } = useAccount();
  const commitMutations = useCommitMutations();
  const queryKey = ['entryVotes', entry.id];
  const { data, refetch } = useDatabaseQuery({
    key: queryKey,
    tables: [repertoireVotes],
    read: (executor) => readEntryVotes(executor, entry.id),
  });

  async function castVote(value: -1 | 1): Promise<void> {
    haptics.playEffect('impactLight');
    // The cache changes before the commit, so that a quick second tap toggles the result of the first.
    const nextVotes = toggleVote(queryClient.getQueryData<EntryVotes>(queryKey) ?? entry, value);
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, nextVotes);

    const { bandId, songId } = entry;
    const isSaved = await commitMutations({ name: 'setVote', bandId, songId, value: nextVotes.ownVote });
    if (!isSaved) await refetch();
  }

  return { votes: data ?? entry, isEntryRemoved: data === null, castVote };
}
