import { randomBytes } from 'node:crypto';

import type { ApiClient } from '../dev/api-client.ts';
import { buildPngPage, buildUploadRequest } from '../dev/page-images.ts';
import { createSong } from './builders.ts';

/** Returns a PNG of random pixels, which is about `width` × `height` bytes long. */
export function buildTestImage(width = 8, height = 8) {
  return buildPngPage(randomBytes(width * height), width);
}

export async function createSongWithImage(client: ApiClient, image = buildTestImage()) {
  const songId = await createSong(client, { pages: [image.page] });
  const uploadResponse = await client.sendRequest(buildUploadRequest(songId, image));
  return { songId, image, uploadResponse };
}
