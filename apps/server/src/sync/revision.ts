import { randomBytes } from 'node:crypto';

import { sql, type Column, type SQL } from 'drizzle-orm';

export interface Revision {
  version: string;
  updatedAt: number;
}

/** A phone's copy of an own document, sent after the server was restored from a backup. */
export interface Upload<Content> {
  documentId: string;
  updatedAt: number;
  content: Content;
}

function generateVersion(): string {
  return randomBytes(9).toString('base64url');
}

/** Returns the revision that follows `previous`. `updatedAt` increases even if the clock went backwards. */
export function buildRevision(now: number, previous?: Revision): Revision {
  return { version: generateVersion(), updatedAt: previous ? Math.max(now, previous.updatedAt + 1) : now };
}

/** Like `buildRevision`, for an UPDATE of rows that were not loaded. */
export function buildRevisionUpdate(
  table: { updatedAt: Column },
  now: number,
): { version: string; updatedAt: SQL } {
  return { version: generateVersion(), updatedAt: sql`greatest(${now}, ${table.updatedAt} + 1)` };
}

export function isUploadNewer(upload: Upload<unknown>, stored: Revision | undefined): boolean {
  return !stored || upload.updatedAt > stored.updatedAt;
}

/** Keeps the uploaded `updatedAt`, so that a device with a still newer copy also detects the restore. */
export function buildUploadRevision(upload: Upload<unknown>, now: number, stored?: Revision): Revision {
  return buildRevision(Math.min(upload.updatedAt, now), stored);
}
