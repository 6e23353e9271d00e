import { songFieldsSchema, type SongSource } from '@setlist/protocol';
import type { SongDraft } from '@setlist/song-formats';

import type { SongRow } from '../../database/view-tables.ts';
import { buildFormValues, type EditedSong, type SongFormValues } from './song-form.ts';

/** The state of one editor, which is stored until it is saved or discarded. */
export interface EditorDraft {
  /** The edited song, or the id that a new song will get. */
  songId: string;
  /** The song that `values` were typed over. Null for a new song. */
  base: EditedSong | null;
  source: SongSource;
  /** An imported private note, which is saved with the new song. */
  note: string;
  values: SongFormValues;
}

/** A key that `song` only suggests is left unset, so that it follows the chords until the song is saved. */
export function buildNewSongDraft(
  songId: string,
  source: SongSource = 'manual',
  song: Partial<SongDraft> = {},
): EditorDraft {
  const originalKey = song.isKeySuggested ? null : song.originalKey;
  return {
    songId,
    base: null,
    source,
    note: song.note ?? '',
    values: buildFormValues({ ...song, originalKey }),
  };
}

export function buildDraftBase(song: SongRow): EditedSong {
  return { ...songFieldsSchema.parse(song), artistName: song.artistName };
}

export function buildExistingSongDraft(song: SongRow): EditorDraft {
  const base = buildDraftBase(song);
  return { songId: song.id, base, source: song.source, note: '', values: buildFormValues(base) };
}
