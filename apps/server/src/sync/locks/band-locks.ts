import type { Mutation, MutationName } from '@setlist/protocol';
import { inArray } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { setlists } from '../../database/schema.ts';
import type { WriteContext } from '../user-transaction.ts';
import { lockBandsOfUser } from './lock-queries.ts';

/** These change only the user's own rows, which the user's lock protects, also when a band can read them. */
const PERSONAL_MUTATION_NAMES: ReadonlySet<MutationName> = new Set([
  'createArtist',
  'updateArtist',
  'deleteArtist',
  'createSong',
  'updateSong',
  'deleteSong',
  'restoreSong',
  'updateSongNote',
  'dismissSongConflict',
]);

/** The band of each setlist, which never changes, by setlist id. It is null for a personal setlist. */
type SetlistBandIds = Map<string, string | null>;

async function findSetlistBandIds(executor: Executor, mutations: Mutation[]): Promise<SetlistBandIds> {
  const setlistIds = mutations.flatMap((mutation) => ('setlistId' in mutation ? [mutation.setlistId] : []));
  if (setlistIds.length === 0) return new Map();
  const storedSetlists = await executor
    .select({ setlistId: setlists.id, bandId: setlists.bandId })
    .from(setlists)
    .where(inArray(setlists.id, setlistIds));
  const creations = mutations.filter((mutation) => mutation.name === 'createSetlist');
  return new Map([...creations, ...storedSetlists].map(({ setlistId, bandId }) => [setlistId, bandId]));
}

/** Returns the one band that `mutation` can change, null for none, or undefined if it may change any. */
function getChangedBandId(mutation: Mutation, setlistBandIds: SetlistBandIds): string | null | undefined {
  if (PERSONAL_MUTATION_NAMES.has(mutation.name)) return null;
  // A band document holds the display names of its members.
  if (mutation.name === 'updateProfile') return mutation.changes.displayName ? undefined : null;
  if ('bandId' in mutation) return mutation.bandId;
  if ('setlistId' in mutation) return setlistBandIds.get(mutation.setlistId);
  return undefined;
}

/** Locks the bands that `mutations` can change. Call it before the first handler reads a row. */
export async function lockBandsOfMutations(
  { transaction, userId }: WriteContext,
  mutations: Mutation[],
): Promise<void> {
  const setlistBandIds = await findSetlistBandIds(transaction, mutations);
  const changedIds = mutations.map((mutation) => getChangedBandId(mutation, setlistBandIds));
  const bandIds = changedIds.includes(undefined)
    ? undefined
    : changedIds.filter((id) => typeof id === 'string');
  await lockBandsOfUser(transaction, userId, bandIds);
}
