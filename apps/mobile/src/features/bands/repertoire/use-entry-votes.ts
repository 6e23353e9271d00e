import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useAccount } from '../../../data/account/account-context.ts';
import type { EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { buildEntryVotesQuery, readEntryVotes, type EntryVotes } from '../../../data/bands/vote-queries.ts';
import { useDatabaseAction } from '../../../data/use-database-action.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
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
  const { database, sync } = useAccount();
  const { data } = useDatabaseQuery(buildEntryVotesQuery(entry.id));
  // A quick second tap must read the result of the first.
  const [mutex] = useState(() => new Mutex());

  async function storeVote(value: -1 | 1): Promise<void> {
    const { id, bandId, songId } = entry;
    const { ownVote } = (await database.read((executor) => readEntryVotes(executor, id))) ?? entry;
    await sync.commitMutations([{ name: 'setVote', bandId, songId, value: toggleVote(ownVote, value) }]);
  }

  const castVote = useDatabaseAction((value: -1 | 1) => {
    haptics.playEffect('impactLight');
    return mutex.runExclusive(() => storeVote(value));
  }, undefined);

  return { votes: data ?? entry, isEntryRemoved: data === null, castVote };
}
