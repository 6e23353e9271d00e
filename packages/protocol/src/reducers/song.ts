import { getShortestShift } from '@setlist/chords';

import { applyChanges, applySongChanges, type SongChanges } from '../changes.ts';
import type { Song, SongConflict, SongNote } from '../entities.ts';
import { EMPTY_SONG_FIELDS } from '../fields.ts';
import { appendRewrite, getRewriteInterval } from '../rewrite.ts';
import type { Reducer } from './reducer.ts';

export const ERASED_SONG_FIELDS = {
  ...EMPTY_SONG_FIELDS,
  source: 'manual',
  replacedSheetHashes: [],
  rewriteSemitones: 0,
  rewrites: [],
  isErased: true,
} satisfies Partial<Song>;

/** Returns the tombstone of the deleted `song`, which holds nothing that its owner wrote. */
export function eraseSong(song: Song): Song {
  return { ...song, ...ERASED_SONG_FIELDS };
}

function updateSong(song: Song, changes: SongChanges, editedAt: number): Song {
  const updated = applySongChanges(song, changes);
  const interval = getRewriteInterval(song, updated);
  return {
    ...updated,
    rewriteSemitones: getShortestShift(song.rewriteSemitones + interval),
    rewrites: appendRewrite(song.rewrites, interval, editedAt),
  };
}

export const reduceSong: Reducer<Song> = (song, mutation, author) => {
  switch (mutation.name) {
    case 'createSong':
      return (
        song ?? {
          ...mutation.fields,
          id: mutation.songId,
          ownerId: author.userId,
          source: mutation.source,
          createdAt: mutation.createdAt,
          deletedAt: null,
          isErased: false,
          rewriteSemitones: mutation.rewriteSemitones ?? 0,
          rewrites: appendRewrite(mutation.rewrites ?? [], mutation.rewriteInterval ?? 0, mutation.createdAt),
          replacedSheetHashes: [],
        }
      );
    case 'updateSong':
      return song && updateSong(song, mutation.changes, mutation.createdAt);
    case 'deleteSong':
      return song && { ...song, deletedAt: song.deletedAt ?? mutation.createdAt };
    case 'restoreSong':
      return song && !song.isErased ? { ...song, deletedAt: null } : song;
    default:
      return song;
  }
};

export const reduceSongNote: Reducer<SongNote> = (note, mutation) => {
  if (mutation.name !== 'updateSongNote') return note;
  return applyChanges(note ?? { songId: mutation.songId, text: '' }, mutation.changes);
};

export const reduceSongConflict: Reducer<SongConflict> = (conflict, mutation) => {
  if (mutation.name !== 'dismissSongConflict') return conflict;
  return conflict && { ...conflict, body: '', deletedAt: conflict.deletedAt ?? mutation.createdAt };
};
