import { foldText, type MutationInput } from '@setlist/protocol';

import type { Executor } from '../../database/database.ts';
import type { Ids } from '../../services/ids.ts';
import { findArtistsByName } from './artist-queries.ts';

export type OptionalName = string | null | undefined;

export interface ResolvedArtists {
  /** Returns the id for one of the resolved names, or null for a missing or blank name. */
  getArtistId: (name: OptionalName) => string | null;
  /** Creates the artists that the user does not have yet. Commit these before the songs that use them. */
  mutations: MutationInput[];
}

/** Maps `names` to the artists of `userId`, ignoring case and accents. */
export async function resolveArtistNames(
  executor: Executor,
  userId: string,
  names: readonly OptionalName[],
  ids: Ids,
): Promise<ResolvedArtists> {
  const givenNames = names.flatMap((name) => (name && foldText(name) !== '' ? [name] : []));
  const existingArtists = await findArtistsByName(executor, userId, givenNames);
  const idsByFoldedName = new Map(existingArtists.map(({ id, name }) => [foldText(name), id]));
  const mutations: MutationInput[] = [];
  for (const name of givenNames) {
    if (idsByFoldedName.has(foldText(name))) continue;
    const artistId = ids.createId();
    idsByFoldedName.set(foldText(name), artistId);
    mutations.push({ name: 'createArtist', artistId, fields: { name } });
  }
  return { getArtistId: (name) => idsByFoldedName.get(foldText(name ?? '')) ?? null, mutations };
}
