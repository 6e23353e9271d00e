import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { EMPTY_SONG_FIELDS, type SongFields } from '@setlist/protocol';

import type { ApiClient } from '../api-client.ts';
import { buildUploadRequest, type PageWithImage } from '../page-images.ts';
import { deriveDemoId } from './mutations.ts';

const PAGE_SIZE = { width: 1200, height: 1698 };

export const DEMO_PAGES: PageWithImage[] = ['evening-lantern-1.png', 'evening-lantern-2.png'].map(
  (fileName) => {
    const bytes = readFileSync(new URL(`pages/${fileName}`, import.meta.url));
    const image = { hash: hash('sha256', bytes), byteCount: bytes.length, ...PAGE_SIZE };
    return { bytes, page: { id: deriveDemoId('item', fileName), ...image, rotation: 0 } };
  },
);

const SONG_FIELDS: SongFields = {
  ...EMPTY_SONG_FIELDS,
  title: 'Evening Lantern',
  artistId: deriveDemoId('artist', 'demo:Millbrook Choir'),
  originalKey: 'G',
  bpm: 72,
  timeSignature: '4/4',
  tags: ['Worship'],
  pages: DEMO_PAGES.map(({ page }) => page),
};

/** Creates a song of staff notation for the demo user, whose artists must exist. */
export async function seedDemoPages(client: ApiClient): Promise<void> {
  const songId = deriveDemoId('song', SONG_FIELDS.title);
  await client.applyMutations({ name: 'createSong', songId, source: 'file', fields: SONG_FIELDS });
  for (const image of DEMO_PAGES) {
    const { statusCode, body } = await client.sendRequest(buildUploadRequest(songId, image));
    if (statusCode >= 300) throw new Error(`The upload of a demo page returned ${statusCode}: ${body}`);
  }
}
