import type { Progress } from '@setlist/song-formats';
import { createBackupWriter, type ExportLibrary } from '@setlist/song-formats/backup';

import { runSteps, type TaskOptions } from '../run-steps.ts';

/** Resolves with undefined for an image that is not available. */
export type PageImageLoader = (hash: string) => Promise<Uint8Array | undefined>;

interface BackupStreams {
  loadImage: PageImageLoader;
  appendBytes: (bytes: Uint8Array) => Promise<void>;
}

/** Writes the ZIP of `library` with one image in memory at a time, and returns how many images it lacks. */
export async function writeBackup(
  library: ExportLibrary,
  { loadImage, appendBytes }: BackupStreams,
  { signal, onProgress }: TaskOptions,
): Promise<number> {
  const writer = createBackupWriter(library);
  const imageCount = writer.pageHashes.length;
  let missingCount = 0;
  for (const [index, hash] of writer.pageHashes.entries()) {
    signal.throwIfAborted();
    onProgress({ completedCount: index, totalCount: imageCount + library.songs.length });
    const bytes = await loadImage(hash);
    if (bytes) await appendBytes(writer.addPageImage(hash, bytes));
    else missingCount += 1;
  }
  const reportProgress = ({ completedCount, totalCount }: Progress): void =>
    onProgress({ completedCount: imageCount + completedCount, totalCount: imageCount + totalCount });
  await appendBytes(await runSteps(writer.finishInSteps(), { signal, onProgress: reportProgress }));
  return missingCount;
}
