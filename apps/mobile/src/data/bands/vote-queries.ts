import type { RepertoireEntry } from '@setlist/protocol';
import { getTableName } from 'drizzle-orm';

import type { Database, Executor } from '../../database/database.ts';
import { isInList, prepareSelect } from '../../database/prepared-statements.ts';
import { repertoireVotes } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';

export type EntryVotes = Pick<RepertoireEntry, 'score' | 'ownVote'>;

export const VOTE_COLUMNS = { score: repertoireVotes.score, ownVote: repertoireVotes.ownVote };

/** Prepared, because each vote runs it for every row on screen. */
const selectVotes = prepareSelect((executor) =>
  executor.select(VOTE_COLUMNS).from(repertoireVotes).where(isInList(repertoireVotes.entryId)),
);

/** Returns null when the entry no longer exists. */
export async function readEntryVotes(executor: Executor, entryId: string): Promise<EntryVotes | null> {
  const [votes] = await selectVotes(executor, [entryId]);
  return votes ?? null;
}

export function buildEntryVotesQuery(entryId: string): DatabaseQuery<EntryVotes | null> {
  return {
    key: ['entryVotes', entryId],
    tables: [repertoireVotes],
    read: (executor) => readEntryVotes(executor, entryId),
  };
}

/** Calls `listener` after each commit that changes a vote, and returns the function that unsubscribes. */
export function subscribeToVotes(database: Database, listener: () => void): () => void {
  return database.subscribe((tableNames) => {
    if (tableNames.has(getTableName(repertoireVotes))) listener();
  });
}
