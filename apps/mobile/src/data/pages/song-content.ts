import type { Song } from '@setlist/protocol';

type SongContent = Pick<Song, 'body' | 'pages'>;

export function hasTextAndPages({ body, pages }: SongContent): boolean {
  return pages.length > 0 && body.trim() !== '';
}

/** Returns whether a player reads the pages of `song`, and not its text. */
export function isShownAsPages(song: SongContent, { prefersPages }: { prefersPages: boolean }): boolean {
  return hasTextAndPages(song) ? prefersPages : song.pages.length > 0;
}
