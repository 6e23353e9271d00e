import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { Sheet } from './fields.ts';

const HASH_BYTE_COUNT = 8;
export const SHEET_HISTORY_LENGTH = 50;

export const sheetHashSchema = z.hex().length(HASH_BYTE_COUNT * 2);

/** Returns only the sheet fields of a song or a conflict. */
export function pickSheet({ body, originalKey, writtenCapoFret }: Sheet): Sheet {
  return { body, originalKey, writtenCapoFret };
}

export function areSheetsEqual(first: Sheet, second: Sheet): boolean {
  return (
    first.body === second.body &&
    first.originalKey === second.originalKey &&
    first.writtenCapoFret === second.writtenCapoFret
  );
}

export function hashSheet({ body, originalKey, writtenCapoFret }: Sheet): string {
  const digest = sha256(utf8ToBytes(JSON.stringify([originalKey, writtenCapoFret, body])));
  return bytesToHex(digest.subarray(0, HASH_BYTE_COUNT));
}

/** Returns `history` with `hashes` at its end, cut to `SHEET_HISTORY_LENGTH`. */
export function appendSheetHashes(history: readonly string[], hashes: readonly string[]): string[] {
  return [...history, ...hashes].slice(-SHEET_HISTORY_LENGTH);
}
