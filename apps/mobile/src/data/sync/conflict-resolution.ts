import { buildSongChanges, pickSheet, type MutationInput } from '@setlist/protocol';

import { appendTitleSuffix } from '../songs/song-titles.ts';
import type { Conflict } from './conflict-queries.ts';

/** The versions that the user keeps. */
export type Resolution = 'current' | 'other' | 'both';

/** The new song that receives the sheet which the conflict's song does not keep. */
interface SongCopy {
  songId: string;
  titleSuffix: string;
}

/** Unless both versions are kept, `copy` is created deleted, so that it can be restored like any deleted song. */
export function buildResolutionMutations(
  { id, song, otherSheet }: Conflict,
  resolution: Resolution,
  copy: SongCopy,
): MutationInput[] {
  const copySheet = resolution === 'other' ? pickSheet(song) : otherSheet;
  const fields = { ...song, ...copySheet, title: appendTitleSuffix(song.title, copy.titleSuffix) };
  const mutations: MutationInput[] = [
    { name: 'createSong', songId: copy.songId, source: song.source, fields },
  ];
  if (resolution !== 'both') mutations.push({ name: 'deleteSong', songId: copy.songId });
  if (resolution === 'other') {
    mutations.push({ name: 'updateSong', songId: song.id, changes: buildSongChanges(song, otherSheet) });
  }
  return [...mutations, { name: 'dismissSongConflict', conflictId: id }];
}

/** A dismissed conflict cannot be opened again, so these mutations give the result of keeping both versions. */
export function buildUndoMutations(
  { song, otherSheet }: Conflict,
  resolution: Exclude<Resolution, 'both'>,
  copy: SongCopy,
): MutationInput[] {
  const restoration: MutationInput = { name: 'restoreSong', songId: copy.songId };
  if (resolution === 'current') return [restoration];
  return [
    restoration,
    { name: 'updateSong', songId: copy.songId, changes: buildSongChanges(song, otherSheet) },
    {
      name: 'updateSong',
      songId: song.id,
      changes: buildSongChanges({ ...song, ...otherSheet }, pickSheet(song)),
    },
  ];
}
