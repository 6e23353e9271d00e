import type { SongPage } from './fields.ts';

export const PAGE_FORMATS = [
  { mimeType: 'image/jpeg', extension: 'jpg', signature: [0xff, 0xd8, 0xff] },
  { mimeType: 'image/png', extension: 'png', signature: [0x89, 0x50, 0x4e, 0x47] },
] as const;

/** Returns the format whose signature `bytes` start with, or undefined if a page cannot have that format. */
export function detectPageFormat(bytes: Uint8Array): (typeof PAGE_FORMATS)[number] | undefined {
  return PAGE_FORMATS.find(({ signature }) => signature.every((byte, index) => bytes[index] === byte));
}

/** Returns the size of `page` after its rotation. */
export function getRotatedSize({ width, height, rotation }: SongPage): { width: number; height: number } {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

const NEXT_ROTATIONS = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/** Returns `page` turned clockwise by 90 degrees. Its image stays the same, so nothing is uploaded again. */
export function rotatePage(page: SongPage): SongPage {
  return { ...page, rotation: NEXT_ROTATIONS[page.rotation] };
}
