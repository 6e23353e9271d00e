import type { MissingPages, PageAddress } from '@setlist/protocol';

import { BackendError } from '../../services/backend/backend.ts';
import type { SyncContext } from '../sync-context.ts';
import { updatePageFiles } from './page-file-queries.ts';
import type { PageFiles } from './page-files.ts';
import { hasOwnPages, listImageSources } from './transfer-queries.ts';

/** Asks which images of own songs the server lacks, as after a restore from backup, and queues their upload. */
export async function checkMissingPages(context: SyncContext): Promise<MissingPages> {
  const { authToken, backend, database, userId } = context;
  if (!(await database.read((executor) => hasOwnPages(executor, userId))))
    return { hashes: [], freeBytes: 0 };
  const missingPages = await backend.fetchMissingPages(authToken);
  await database.write((executor) => updatePageFiles(executor, missingPages.hashes, { isUploaded: false }));
  return missingPages;
}

export async function recordRefusal(
  { database }: SyncContext,
  hash: string,
  refusal: 'storageFull' | 'invalid',
): Promise<void> {
  await database.write((executor) => updatePageFiles(executor, [hash], { refusal }));
}

export async function uploadImage(
  context: SyncContext,
  files: PageFiles,
  address: PageAddress,
): Promise<void> {
  const { hash } = address;
  const bytes = await files.directory.readFile(hash);
  try {
    await context.backend.uploadPageImage(context.authToken, address, bytes);
  } catch (error) {
    if (error instanceof BackendError && error.isRefusal) await recordRefusal(context, hash, 'invalid');
    if (error instanceof BackendError && error.code === 'limitExceeded')
      await recordRefusal(context, hash, 'storageFull');
    throw error;
  }
  await context.database.write((executor) =>
    updatePageFiles(executor, [hash], { isUploaded: true, refusal: null }),
  );
}

/**
 * Downloads the image `hash` from any song that has it. `isUploaded` is true if that is an own song.
 *
 * @throws BackendError with code `notFound` if the server has the image for none of them.
 */
export async function downloadImage(
  { authToken, backend, database, hashing, userId }: SyncContext,
  hash: string,
): Promise<{ bytes: Uint8Array; isUploaded: boolean }> {
  for (const { songId, ownerId } of await database.read((executor) =>
    listImageSources(executor, userId, hash),
  )) {
    try {
      const bytes = await backend.downloadPageImage(authToken, { songId, hash });
      if ((await hashing.computeBytesSha256(bytes)) !== hash) throw new BackendError('offline');
      return { bytes, isUploaded: ownerId === userId };
    } catch (error) {
      if (!(error instanceof BackendError && error.code === 'notFound')) throw error;
    }
  }
  throw new BackendError('notFound');
}
