import type { SyncDocument } from './documents.ts';
import type { Song } from './entities.ts';
import { areSheetsEqual, hashSheet } from './sheet-hash.ts';

/** Returns whether `document` belongs to `userId` alone. Deleting such a document leaves a tombstone. */
export function isOwnDocument(document: SyncDocument, userId: string): boolean {
  switch (document.kind) {
    case 'profile':
      return document.content.id === userId;
    case 'songNote':
    case 'songConflict':
      return true;
    case 'artist':
    case 'song':
      return document.content.ownerId === userId;
    case 'setlist':
      return document.content.ownerId === userId && document.content.bandId === null;
    case 'band':
    case 'repertoireEntry':
      return false;
  }
}

/** Returns whether replacing `replaced` by `replacement` drops a sheet that `replacement` never had. */
export function isSheetLost(replaced: Song, replacement: Song): boolean {
  if (replaced.isErased || replacement.isErased || areSheetsEqual(replaced, replacement)) return false;
  return !replacement.replacedSheetHashes.includes(hashSheet(replaced));
}

/**
 * Returns whether the server has lost changes that `stored`, an own document that it sent earlier, holds.
 * An edit made after a restore advances `updatedAt` again, so a song's sheet history is checked too.
 */
export function isRolledBack(stored: SyncDocument, received: SyncDocument | undefined): boolean {
  if (!received || received.updatedAt < stored.updatedAt) return true;
  return stored.kind === 'song' && received.kind === 'song' && isSheetLost(stored.content, received.content);
}
