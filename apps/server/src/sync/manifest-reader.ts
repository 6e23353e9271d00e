import { hash } from 'node:crypto';

import { buildManifestEtag } from '@setlist/protocol';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database/database.ts';
import { loadManifestJson } from './access-queries.ts';
import { readManifestFingerprint } from './manifest-fingerprint.ts';
import { readSnapshot } from './read-documents.ts';

/** An entry takes about 400 bytes. */
const MAX_CACHED_ETAG_COUNT = 50_000;

/** Returns the manifest's ETag, and its JSON unless the ETag is `knownEtag`. */
type ManifestReader = (
  userId: string,
  knownEtag: string | undefined,
) => Promise<{ etag: string; json?: string }>;

/** The reader caches each user's ETag, so a 304 reads no document while the manifest's fingerprint is the same. */
export function createManifestReader(database: Database): ManifestReader {
  const cache = new LRUCache<string, { fingerprint: string; etag: string }>({ max: MAX_CACHED_ETAG_COUNT });
  return (userId, knownEtag) =>
    readSnapshot(database, userId, async (snapshot) => {
      const fingerprint = await readManifestFingerprint(snapshot, userId);
      const cached = cache.get(userId);
      if (cached?.fingerprint === fingerprint && cached.etag === knownEtag) return { etag: cached.etag };

      const json = await loadManifestJson(snapshot, userId);
      const etag = buildManifestEtag(hash('sha256', json));
      cache.set(userId, { fingerprint, etag });
      return etag === knownEtag ? { etag } : { etag, json };
    });
}
