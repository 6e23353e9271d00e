import type { HeadingItem, SetlistFields, SongItem, SongPage, SongSource } from '@setlist/protocol';

import type { PerformerRecord, SongViewFields } from './backup/backup-schema.ts';

export interface ImportFile {
  fileName: string;
  bytes: Uint8Array;
}

/** A ZIP, which is read by ranges and so need not be in memory. An `ImportFile` is one. */
export interface ZipFile {
  fileName: string;
  bytes: { length: number; subarray(start: number, end: number): Uint8Array };
}

/** A song that was read and is not saved yet. Every value is valid for the protocol's field schemas. */
export interface SongDraft {
  title: string;
  artistName?: string;
  /** The sounding key. Missing only when the source has neither a key nor chords, or is a backup. */
  originalKey?: string;
  /** True when the source declares no key, so `originalKey` was detected from the chords. */
  isKeySuggested: boolean;
  writtenCapoFret: number;
  bpm?: number;
  durationSeconds?: number;
  timeSignature?: string;
  tags: string[];
  referenceUrl?: string;
  /** Their images are stored on the phone before the song is saved. */
  pages?: SongPage[];
  sectionOrder?: string[];
  body: string;
  /** The user's private note. */
  note?: string;
  /** Set by a backup only: how the song was first created. */
  source?: SongSource;
}

/** Pasted text has no file name to fall back on, so its title can be missing. */
export type PastedSongDraft = Omit<SongDraft, 'title'> & { title?: string };

export type SetlistItemDraft =
  | (Omit<SongItem, 'id' | 'songId' | 'singerId'> & {
      /** The same object as one of the songs read earlier from this file. */
      song: SongDraft;
      singerName?: string;
    })
  | (Omit<HeadingItem, 'id'> & {
      /** Set if the item is a song in the PDF at `path` of the same archive. The caller replaces it with that song. */
      pdfSong?: { path: string; note: string | null };
    });

export interface SetlistDraft extends Omit<SetlistFields, 'startTime' | 'venue'> {
  startTime?: string | null;
  venue?: string | null;
  lineup?: PerformerRecord[];
  items: SetlistItemDraft[];
}

export interface SongViewDraft {
  /** The id that the song had when the backup was written. */
  songId: string;
  /** The same object as one of the songs read earlier from this file, if the backup holds the song. */
  song: SongDraft | undefined;
  view: SongViewFields;
}

export interface Progress {
  completedCount: number;
  totalCount: number;
}
