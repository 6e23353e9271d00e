import { getPitchClass, type ChordLocation } from '@setlist/chords';
import type { Href } from 'expo-router';

// The routes that take parameters.

/** The name of a song sheet's route in the navigation state. */
export const SONG_ROUTE = 'songs/[songId]/index';

export function getSongHref(songId: string): Href {
  return `/songs/${songId}`;
}

/** Opens the song in the key of a setlist's item. */
export function getSetlistSongHref(setlistId: string, item: { id: string; songId: string }): Href {
  return `/songs/${item.songId}?setlistId=${setlistId}&itemId=${item.id}`;
}

export function getSongEditorHref(songId: string): Href {
  return `/songs/${songId}/edit`;
}

export type ChordEditorParams = { line?: string; chord?: string; semitones?: string; flats?: string };

/** A chord to select, and how the shown chords differ from the written ones. */
interface ChordEditorTarget {
  location: ChordLocation;
  semitones: number;
  useFlats: boolean;
}

/** Opens the editor in Chords mode. */
export function getChordEditorHref(
  songId: string,
  { location, semitones, useFlats }: ChordEditorTarget,
): Href {
  return `/songs/${songId}/edit?line=${location.lineIndex}&chord=${location.chordIndex}&semitones=${semitones}&flats=${useFlats}`;
}

export function parseChordEditorParams({
  line,
  chord,
  semitones,
  flats,
}: ChordEditorParams): Omit<ChordEditorTarget, 'location'> & { location?: ChordLocation } {
  return {
    location: line === undefined ? undefined : { lineIndex: Number(line), chordIndex: Number(chord) },
    semitones: getPitchClass(Math.trunc(Number(semitones)) || 0),
    useFlats: flats === 'true',
  };
}

export function getNewArtistSongHref(artistName: string): Href {
  return `/songs/new?artistName=${encodeURIComponent(artistName)}`;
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

export function getSuggestionHref(suggestionId: string): Href {
  return `/suggestions/${suggestionId}`;
}

export function getArtistHref(artistId: string): Href {
  return `/artists/${artistId}`;
}

export function getSetlistHref(setlistId: string, screen?: 'edit' | 'duplicate'): Href {
  return screen ? `/setlists/${setlistId}/${screen}` : `/setlists/${setlistId}`;
}

/** Null starts with a personal setlist, and undefined with the band of the user's last one. */
export function getNewSetlistHref(bandId?: string | null): Href {
  return bandId === undefined ? '/setlists/new' : `/setlists/new?bandId=${bandId ?? 'none'}`;
}

export function getBandHref(bandId: string, screen?: 'repertoire' | 'settings'): Href {
  return screen ? `/bands/${bandId}/${screen}` : `/bands/${bandId}`;
}

export function getLicenseHref(licenseIndex: number): Href {
  return `/settings/licenses/${licenseIndex}`;
}

/** Returns the route of the in-app browser, opened at a URL or at a search for `address`. */
export function buildWebImportHref(address: string): string {
  // `useLocalSearchParams` decodes a value a second time, which would remove a URL's own percent-encoding.
  return `/import/web?${new URLSearchParams({ address: encodeURIComponent(address) })}`;
}
