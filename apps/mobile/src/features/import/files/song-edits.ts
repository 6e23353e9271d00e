import type { SongDraft } from '@setlist/song-formats';

import type { FileContents } from './read-files.ts';

/** What is saved of a song that was read from a PDF. */
export type SavedContent = 'text' | 'textAndPages' | 'pages';

export type SongNames = Pick<SongDraft, 'title' | 'artistName'>;

/** The user's changes to one song in the review. */
export interface SongEdit {
  names?: SongNames;
  content?: SavedContent;
}

/** By `getSongKey`. */
export type SongEdits = Readonly<Record<string, SongEdit>>;

export function getSongKey(songIndex: number): string {
  return `song:${songIndex}`;
}

/** Returns `contents` with the names of `edits`, also in the setlists and views that refer to a renamed song. */
export function applyEditedNames(contents: FileContents, edits: SongEdits): FileContents {
  const renamedSongs = new Map<SongDraft, SongDraft>();
  for (const [index, song] of contents.songs.entries()) {
    const names = edits[getSongKey(index)]?.names;
    if (names) renamedSongs.set(song, { ...song, title: names.title, artistName: names.artistName });
  }
  const getSong = (song: SongDraft): SongDraft => renamedSongs.get(song) ?? song;
  return {
    ...contents,
    songs: contents.songs.map(getSong),
    setlists: contents.setlists.map((setlist) => ({
      ...setlist,
      items: setlist.items.map((item) =>
        item.kind === 'song' ? { ...item, song: getSong(item.song) } : item,
      ),
    })),
    songViews: contents.songViews.map((view) => ({ ...view, song: view.song && getSong(view.song) })),
    origins: new Map([...contents.origins].map(([song, origin]) => [getSong(song), origin])),
  };
}
