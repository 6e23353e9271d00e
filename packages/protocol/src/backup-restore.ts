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
 * Returns whether the server may have lost changes that `stored`, an own document that it sent earlier, holds.
 * A change made after a restore advances `updatedAt` again, so a song's content is checked too. That includes
 * a sheet that lost a concurrent edit, since only the server knows whether it still has that conflict.
 */
export function isRolledBack(stored: SyncDocument, received: SyncDocument | undefined): boolean {
  if (!received || received.updatedAt < stored.updatedAt) return true;
  if (stored.kind !== 'song' || received.kind !== 'song') return false;
  return (
    isSheetLost(stored.content, received.content) ||
    isErasureObsolete(received.content, stored.content, stored.updatedAt)
  );
}
