import type { Href } from 'expo-router';

export function getSetlistHref(setlistId: string): Href {
  return `/setlists/${setlistId}`;
}

export function getNewSetlistHref(bandId?: string | null): Href {
  return bandId ? `/setlists/new?bandId=${bandId}` : '/setlists/new';
}

/** Without `itemId`, the session starts at the first item. */
export function getSessionHref(setlistId: string, itemId?: string): Href {
  return { pathname: '/session', params: itemId ? { setlistId, itemId } : { setlistId } };
}
