import type { MutationName } from '@setlist/protocol';

import { MutationRejection, type MutationContext } from '../mutation-context.ts';
import type { StorageLimits } from './storage-limits.ts';
import { measureStoredBytes } from './storage-queries.ts';

/** Every other mutation frees space, or writes a small row whose count is limited. */
const LIMITS_BY_MUTATION: Partial<Record<MutationName, keyof StorageLimits>> = {
  createSong: 'newSongs',
  updateSong: 'otherEdits',
  createArtist: 'otherEdits',
  updateSongNote: 'otherEdits',
  createSetlist: 'otherEdits',
  updateSetlist: 'otherEdits',
  addSetlistItems: 'otherEdits',
  updateSetlistItem: 'otherEdits',
  updateLineup: 'otherEdits',
  createSongSuggestion: 'otherEdits',
  uploadDocument: 'otherEdits',
};

const USAGE_KEY = 'storedBytes';

/** Rejects a mutation that is past its limit. A batch measures once, so it can exceed a limit by its own size. */
export async function requireStorage(
  { transaction, userId, quotaUsage }: MutationContext,
  limits: StorageLimits,
  mutationName: MutationName,
): Promise<void> {
  const limitName = LIMITS_BY_MUTATION[mutationName];
  if (!limitName) return;
  const storedBytes = quotaUsage.get(USAGE_KEY) ?? (await measureStoredBytes(transaction, userId));
  quotaUsage.set(USAGE_KEY, storedBytes);
  if (storedBytes >= limits[limitName]) throw new MutationRejection('storageFull');
}
