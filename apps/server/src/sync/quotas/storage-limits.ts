/**
 * The stored bytes of a user at which mutations are rejected. New songs stop first, and a phone keeps those, which
 * reserves the remaining bytes for song edits, notes and setlists.
 */
export const DEFAULT_STORAGE_LIMITS = { newSongs: 200_000_000, otherEdits: 250_000_000 };

export type StorageLimits = typeof DEFAULT_STORAGE_LIMITS;
