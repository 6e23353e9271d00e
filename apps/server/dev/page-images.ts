import { hash, randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';

import { buildPageImagePath, PAGE_UPLOAD_MIME_TYPE, type SongPage } from '@setlist/protocol';
import type { InjectOptions } from 'fastify';

export interface PageWithImage {
  page: SongPage;
  bytes: Buffer;
}

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Bit depth 8, grayscale, and the default compression, filter and interlace methods. */
const GRAYSCALE_HEADER = Buffer.from([8, 0, 0, 0, 0]);
const NO_FILTER = Buffer.from([0]);

function encodeInteger(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeInteger(data.length), content, encodeInteger(crc32(content))]);
}

/** Returns a PNG and a page of it. `pixels` holds one gray level for each pixel, row by row. */
export function buildPngPage(pixels: Uint8Array, width: number): PageWithImage {
  const height = pixels.length / width;
  const rows = Array.from({ length: height }, (_, y) => [
    NO_FILTER,
    pixels.subarray(y * width, (y + 1) * width),
  ]);
  const bytes = Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeInteger(width), encodeInteger(height), GRAYSCALE_HEADER])),
    encodeChunk('IDAT', deflateSync(Buffer.concat(rows.flat()))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
  const image = { hash: hash('sha256', bytes), byteCount: bytes.length, width, height };
  return { page: { id: randomUUID(), ...image, rotation: 0 }, bytes };
}

export function buildDownloadRequest(songId: string, { page }: PageWithImage): InjectOptions {
  return { method: 'GET', url: buildPageImagePath({ songId, hash: page.hash }) };
}

export function buildUploadRequest(songId: string, image: PageWithImage): InjectOptions {
  const headers = { 'content-type': PAGE_UPLOAD_MIME_TYPE };
  return { ...buildDownloadRequest(songId, image), method: 'PUT', headers, body: image.bytes };
}
