import type { Href } from 'expo-router';

// The routes that take parameters.

export function getSongHref(songId: string): Href {
  return `/songs/${songId}`;
}

export function getSongEditorHref(songId: string): Href {
  return `/songs/${songId}/edit`;
}

export function getNewSongHref(draftId: string): Href {
  return `/songs/new?draftId=${draftId}`;
}

/** Opens the editor for a new song, on its pages. */
export function getNewPagesSongHref(): Href {
  return '/songs/new?field=pages';
}

export function getConflictHref(conflictId: string): Href {
  return `/conflicts/${conflictId}`;
}

export function getArtistHref(artistId: string): Href {
  return `/artists/${artistId}`;
}

export function getSetlistHref(setlistId: string, screen?: 'edit' | 'duplicate'): Href {
  return screen ? `/setlists/${setlistId}/${screen}` : `/setlists/${setlistId}`;
}

export function getNewSetlistHref(bandId?: string | null): Href {
  return bandId ? `/setlists/new?bandId=${bandId}` : '/setlists/new';
}

export function getBandHref(bandId: string, screen?: 'repertoire' | 'settings'): Href {
  return screen ? `/bands/${bandId}/${screen}` : `/bands/${bandId}`;
}
