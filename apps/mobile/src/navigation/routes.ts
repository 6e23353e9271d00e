import type { Href } from 'expo-router';

export function getSetlistHref(setlistId: string): Href {
  return `/setlists/${setlistId}`;
}

export function getNewSetlistHref(bandId?: string | null): Href {
  return bandId ? `/setlists/new?bandId=${bandId}` : '/setlists/new';
}
