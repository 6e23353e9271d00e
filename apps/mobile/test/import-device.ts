import { resolveArtistNames } from '../src/data/artists/resolve-artist-names.ts';
import { readLibrary } from '../src/data/export/read-library.ts';
import { writeBackup } from '../src/data/export/write-backup.ts';
import { addMissingSongViews } from '../src/data/song-views/song-view-queries.ts';
import {
  buildImportReview,
  isNewCandidate,
  type ImportReview,
} from '../src/features/import/files/import-review.ts';
import { readFiles } from '../src/features/import/files/read-files.ts';
import { saveImport, type ImportTarget } from '../src/features/import/files/save-import.ts';
import type { SongEdits } from '../src/features/import/files/song-edits.ts';
import type { PickedFile } from '../src/services/files/file-picker.ts';
import { PageFiles, type PageImage } from '../src/sync/attachments/page-files.ts';
import { fakeImageEncoder } from './fake-image-services.ts';
import { buildPickedFile } from './fake-import-services.ts';
import { createFakePdfReader } from './fake-pdf-reader.ts';
import { createSyncedDevice, type DocumentsByKind } from './synced-device.ts';

const TASK_OPTIONS = { signal: new AbortController().signal, onProgress: () => {} };
const VERSION_LABELS = {
  conflict: ' (other)',
  rejected: ' (rejected)',
  draft: ' (draft)',
  untitled: 'Untitled',
};

/** Returns a device that has synced `documents`, with the stages of a file import and "Export everything". */
export async function createImportDevice(documents: DocumentsByKind = {}) {
  const device = await createSyncedDevice(documents);
  const { context } = device;
  const { database, userId, ids } = context;
  const pageFiles = new PageFiles(context, device.services.pageStore.openDirectory(userId));
  const readOptions = {
    ...TASK_OPTIONS,
    imageEncoder: fakeImageEncoder,
    storeImage: (image: PageImage) => pageFiles.storeImage(image),
  };
  const pdfReader = createFakePdfReader();
  const target: ImportTarget = {
    pdfReader,
    storeImage: readOptions.storeImage,
    ids,
    resolveArtists: (names) => database.read((executor) => resolveArtistNames(executor, userId, names, ids)),
    commitMutations: (inputs) => device.commitMutations(...inputs),
    addSongViews: (views) => database.write((executor) => addMissingSongViews(executor, views)),
  };
  const reviewEditedFiles = async (files: PickedFile[], edits: SongEdits) =>
    buildImportReview(context, await readFiles(files, pdfReader, readOptions), edits);
  return {
    ...device,
    readLibrary: () => readLibrary(context, VERSION_LABELS),
    pageFiles,
    async exportBackup() {
      const chunks: Uint8Array[] = [];
      const streams = {
        loadImage: (hash: string) => pageFiles.readFile(hash),
        appendBytes: async (bytes: Uint8Array) => void chunks.push(bytes),
      };
      await writeBackup(await readLibrary(context, VERSION_LABELS), streams, TASK_OPTIONS);
      return buildPickedFile('backup.zip', new Uint8Array(Buffer.concat(chunks)));
    },
    pdfReader,
    reviewFiles: (...files: PickedFile[]) => reviewEditedFiles(files, {}),
    reviewEditedFiles,
    saveReview(review: ImportReview, { isSelected = isNewCandidate, taskOptions = TASK_OPTIONS } = {}) {
      const selectedKeys = new Set(review.candidates.filter(isSelected).map((candidate) => candidate.key));
      return saveImport(target, review, selectedKeys, taskOptions);
    },
  };
}

export async function buildBackupFile(documents: DocumentsByKind) {
  return (await createImportDevice(documents)).exportBackup();
}
