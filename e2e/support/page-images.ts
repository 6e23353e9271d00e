import { buildPageImagePath, PAGE_UPLOAD_MIME_TYPE } from '@setlist/protocol';
import { buildPngPage, type PageWithImage } from '../../apps/server/dev/page-images.ts';
import type { Account } from './account.ts';
import type { TestServer } from './test-server.ts';

const WIDTH = 600;
const HEIGHT = 840;
const STAFF_HEIGHT = 100;
const LINE_GAP = 10;

/** Returns a page with `staffCount` empty staves. */
export function drawStaves(staffCount: number) {
  const pixels = new Uint8Array(WIDTH * HEIGHT).fill(255);
  for (let lineIndex = 0; lineIndex < 5 * staffCount; lineIndex++) {
    const y = (Math.floor(lineIndex / 5) + 1) * STAFF_HEIGHT + (lineIndex % 5) * LINE_GAP;
    pixels.fill(0, y * WIDTH + 40, (y + 1) * WIDTH - 40);
  }
  return buildPngPage(pixels, WIDTH);
}

export async function uploadImage(server: TestServer, account: Account, songId: string, image: PageWithImage) {
  const response = await fetch(server.url + buildPageImagePath({ songId, hash: image.page.hash }), {
    method: 'PUT',
    headers: { authorization: `Bearer ${account.credential.authToken}`, 'content-type': PAGE_UPLOAD_MIME_TYPE },
    body: new Uint8Array(image.bytes),
  });
  if (!response.ok) throw new Error(`PUT ${response.url} returned ${response.status}`);
}
