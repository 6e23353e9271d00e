import { hash } from 'node:crypto';
import { buildManifestEtag, type Manifest } from '@setlist/protocol';
import type { Hashing } from '../src/services/hashing.ts';

export const nodeHashing: Hashing = {
  computeSha256: async (text) => hash('sha256', text),
  computeBytesSha256: async (bytes) => hash('sha256', bytes),
};

export function computeManifestEtag(manifest: Manifest) {
  return buildManifestEtag(hash('sha256', JSON.stringify(manifest, Object.keys(manifest).sort())));
}
