import type { Artist, Profile, Setlist, Song } from '@setlist/protocol';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Executor } from '../../database/database.ts';
import { localValues, songDrafts, songViews } from '../../database/local-tables.ts';
import { serverDocuments } from '../../database/sync-tables.ts';

export interface LocalSong extends Song {
  artistName: string | null;
  note: string;
}

/** All that a library with no account stores, except its page images. */
export interface LibraryContent {
  profile: Profile | undefined;
  artists: Artist[];
  /** Oldest first, with the deleted songs, which can be restored. */
  songs: LocalSong[];
  setlists: Setlist[];
  viewRows: (typeof songViews.$inferSelect)[];
  draftRows: (typeof songDrafts.$inferSelect)[];
  valueRows: (typeof localValues.$inferSelect)[];
}

export function isLive({ deletedAt }: { deletedAt: number | null }): boolean {
  return deletedAt === null;
}

export async function readLibraryContent(executor: Executor): Promise<LibraryContent> {
  const documents = (await executor.select().from(serverDocuments)).map((row) => row.document);
  const artists = documents.flatMap(({ kind, content }) => (kind === 'artist' ? content : [])).filter(isLive);
  const notes = documents.flatMap(({ kind, content }) => (kind === 'songNote' ? content : []));
  const songs = documents.flatMap(({ kind, content }) => (kind === 'song' ? content : []));
  const namesByArtistId = new Map<string | null, string>(artists.map(({ id, name }) => [id, name]));
  const notesBySongId = new Map(notes.map(({ songId, text }) => [songId, text]));
  return {
    profile: documents.find((document) => document.kind === 'profile')?.content,
    artists,
    songs: sortBy(songs, ['createdAt']).map((song) => ({
      ...song,
      artistName: namesByArtistId.get(song.artistId) ?? null,
      note: notesBySongId.get(song.id) ?? '',
    })),
    setlists: documents.flatMap(({ kind, content }) => (kind === 'setlist' ? content : [])).filter(isLive),
    viewRows: await executor.select().from(songViews),
    draftRows: await executor.select().from(songDrafts),
    valueRows: await executor.select().from(localValues),
  };
}
