import type { SyncDocument } from './documents.ts';
import type { Song } from './entities.ts';
import { areSheetsEqual, hashSheet } from './sheet-hash.ts';

/**
 * Returns whether `replacement` drops the sheet of `replaced` although no edit of that sheet led to it.
 * Occurrences are counted, because the owner may have replaced the sheet once and then typed it again.
 */
export function isSheetLost(replaced: Song, replacement: Song): boolean {
  if (replaced.isErased || replacement.isErased || areSheetsEqual(replaced, replacement)) return false;
  const sheetHash = hashSheet(replaced);
  const countReplacements = (song: Song): number =>
    song.replacedSheetHashes.filter((hash) => hash === sheetHash).length;
  return countReplacements(replacement) <= countReplacements(replaced);
}

/**
 * Returns whether `tombstone` was erased for a deletion that `song` has since undone. That happens when a
 * restore from backup brings the deletion back.
 */
export function isErasureObsolete(tombstone: Song, song: Song, songUpdatedAt: number): boolean {
  const { isErased, deletedAt } = tombstone;
  if (!isErased || deletedAt === null || song.isErased) return false;
  return song.deletedAt !== deletedAt && songUpdatedAt > deletedAt;
}

/**
 * Returns whether the server has no content for `stored`, an own document that it sent earlier. An older
 * `received` is not lost: the phones that edited it replay their mutations.
 */
export function isLostByServer(stored: SyncDocument, received: SyncDocument | undefined): boolean {
  if (!received) return true;
  // A sign-in creates a missing account again, with a profile that was never updated.
  if (received.kind === 'profile') return received.updatedAt === 0 && stored.updatedAt > 0;
  if (stored.kind !== 'song' || received.kind !== 'song') return false;
  return isErasureObsolete(received.content, stored.content, stored.updatedAt);
}

/** Returns whether `received` lacks the sheet of `stored`, which may then exist on this phone alone. */
export function isSheetLostByServer(stored: SyncDocument, received: SyncDocument | undefined): boolean {
  return stored.kind === 'song' && received?.kind === 'song' && isSheetLost(stored.content, received.content);
}
