import { buildSongChanges, LIMITS, type MutationInput } from '@setlist/protocol';

import type { Conflict } from './conflict-queries.ts';

/** The versions that the user keeps. */
export type Resolution = 'current' | 'other' | 'both';

/** `copy` describes the new song that holds the other sheet when both are kept. */
export function buildResolutionMutations(
  { id, song, otherSheet }: Conflict,
  resolution: Resolution,
  copy: { songId: string; titleSuffix: string },
): MutationInput[] {
  const dismissal: MutationInput = { name: 'dismissSongConflict', conflictId: id };
  switch (resolution) {
    case 'current':
      return [dismissal];
    case 'other':
      return [
        { name: 'updateSong', songId: song.id, changes: buildSongChanges(song, otherSheet) },
        dismissal,
      ];
    case 'both': {
      const title = song.title.slice(0, LIMITS.songTitleLength - copy.titleSuffix.length) + copy.titleSuffix;
      const fields = { ...song, ...otherSheet, title };
      return [{ name: 'createSong', songId: copy.songId, source: song.source, fields }, dismissal];
    }
  }
}
