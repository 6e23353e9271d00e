import { buildArtist, buildBand, buildEntry, buildSong, OTHER_USER_ID } from './builders.ts';
import { renderSignedInApp } from './render-signed-in-app.ts';
import type { DocumentsByKind } from './synced-device.ts';

export const band = buildBand({ ownerId: OTHER_USER_ID });
const artist = buildArtist({ ownerId: OTHER_USER_ID });
export const autumn = buildSong({ title: 'Autumn' });
export const blue = buildSong({ title: 'Blue', ownerId: OTHER_USER_ID, artistId: artist.id });
export const unsharedSong = buildSong({ title: 'Anchor' });

/** Renders the app for a member of `band`, whose repertoire has their own `autumn` and the owner's `blue`. */
export function renderBand(initialUrl: string, documents: DocumentsByKind = {}) {
  return renderSignedInApp({
    initialUrl,
    documents: {
      band: [band],
      artist: [artist],
      song: [autumn, blue, unsharedSong],
      repertoireEntry: [buildEntry(band, autumn), buildEntry(band, blue)],
      ...documents,
    },
  });
}
