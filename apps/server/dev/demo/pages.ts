import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { buildSongChanges, EMPTY_SONG_FIELDS, type SongFields } from '@setlist/protocol';

import type { ApiClient } from '../api-client.ts';
import { buildUploadRequest, type PageWithImage } from '../page-images.ts';
import { deriveDemoId } from './mutations.ts';

const PAGE_SIZE = { width: 1200, height: 1698 };

function readDemoPage(fileName: string): PageWithImage {
  const bytes = readFileSync(new URL(`pages/${fileName}`, import.meta.url));
  const image = { hash: hash('sha256', bytes), byteCount: bytes.length, ...PAGE_SIZE };
  return { bytes, page: { id: deriveDemoId('item', fileName), ...image, rotation: 0 } };
}

export const DEMO_PAGES = ['evening-lantern-1.png', 'evening-lantern-2.png'].map(readDemoPage);
const SKETCH_PAGE = readDemoPage('kitchen-table-sketch.png');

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

async function uploadPages(
  client: ApiClient,
  songId: string,
  images: readonly PageWithImage[],
): Promise<void> {
  for (const image of images) {
    const { statusCode, body } = await client.sendRequest(buildUploadRequest(songId, image));
    if (statusCode >= 300) throw new Error(`The upload of a demo page returned ${statusCode}: ${body}`);
  }
}

/** Creates a song of staff notation for the demo user, and adds a page to a text song. Their other songs must exist. */
export async function seedDemoPages(client: ApiClient): Promise<void> {
  const songId = deriveDemoId('song', SONG_FIELDS.title);
  const sketchId = deriveDemoId('song', 'Kitchen Table Sketch');
  await client.applyMutations(
    { name: 'createSong', songId, source: 'file', fields: SONG_FIELDS },
    {
      name: 'updateSong',
      songId: sketchId,
      changes: buildSongChanges(EMPTY_SONG_FIELDS, { pages: [SKETCH_PAGE.page] }),
    },
  );
  await uploadPages(client, songId, DEMO_PAGES);
  await uploadPages(client, sketchId, [SKETCH_PAGE]);
}
