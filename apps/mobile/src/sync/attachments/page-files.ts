import { DAY_MS, songPageSchema, type SongPage } from '@setlist/protocol';
import { Mutex } from 'async-mutex';
import { difference } from 'es-toolkit/array/difference';

import type { Executor } from '../../database/database.ts';
import type { PageDirectory } from '../../services/files/page-store.ts';
import type { SyncContext } from '../sync-context.ts';
import {
  deleteEvictableRows,
  deleteFileRows,
  deleteUnusedRows,
  hasUsageChanges,
  listFileHashes,
  readPageFile,
  updatePageFiles,
  updateUnusedSince,
  upsertPageFile,
} from './page-file-queries.ts';

/** A JPEG or PNG within `LIMITS.pageBytes` and `LIMITS.pageSidePixels`. */
export interface PageImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** Keeps the files of `directory` and the rows of `pageFiles` consistent: a row implies its file. */
export class PageFiles {
  readonly directory: PageDirectory;

  private readonly context: SyncContext;
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(context: SyncContext, directory: PageDirectory) {
    this.context = context;
    this.directory = directory;
  }

  /** Stores `image` and returns a new page of it. The file is deleted after a day unless a song or draft has it. */
  async storeImage({ bytes, width, height }: PageImage): Promise<SongPage> {
    const { hashing, ids } = this.context;
    const hash = await hashing.computeBytesSha256(bytes);
    const byteCount = bytes.length;
    const page = songPageSchema.parse({ id: ids.createId(), hash, byteCount, width, height, rotation: 0 });
    await this.saveFile(hash, bytes, { isUploaded: false });
    return page;
  }

  saveFile(hash: string, bytes: Uint8Array, { isUploaded }: { isUploaded: boolean }): Promise<void> {
    return this.runExclusive(async () => {
      await this.directory.writeFile(hash, bytes);
      await this.recordFile({ hash, byteCount: bytes.length, isUploaded });
    });
  }

  /** Returns undefined when the image `hash` is not on this phone. */
  async readFile(hash: string): Promise<Uint8Array | undefined> {
    const file = await this.context.database.read((executor) => readPageFile(executor, hash));
    return file && this.directory.readFile(hash);
  }

  /** Records that the image `hash` is shown, and returns whether it is on this phone. */
  async markUsed(hash: string): Promise<boolean> {
    const { database, getTime } = this.context;
    const file = await database.read((executor) => readPageFile(executor, hash));
    // A write reruns every query of the table, so turning a page usually makes none.
    if (file && getTime() - file.usedAt > DAY_MS)
      await database.write((executor) => updatePageFiles(executor, [hash], { usedAt: getTime() }));
    return file !== undefined;
  }

  /** Deletes those of `hashes` that can be downloaded again. */
  evictFiles(hashes: string[]): Promise<void> {
    return this.deleteFiles((executor) => deleteEvictableRows(executor, this.context.userId, hashes));
  }

  /** Deletes the files that nothing has had for a day. The delay covers an Undo and an import under review. */
  async deleteUnusedFiles(): Promise<void> {
    const now = this.context.getTime();
    if (!(await this.context.database.read((executor) => hasUsageChanges(executor, now - DAY_MS)))) return;
    await this.deleteFiles(async (executor) => {
      await updateUnusedSince(executor, now);
      return deleteUnusedRows(executor, now - DAY_MS);
    });
  }

  /** Corrects the rows after a kill between the two writes, or after the loss of the database or of files. */
  reconcileRows(): Promise<void> {
    const { database } = this.context;
    return this.runExclusive(async () => {
      const fileHashes = await this.directory.listHashes();
      const rowHashes = await database.read(listFileHashes);
      const lostHashes = difference(rowHashes, fileHashes);
      if (lostHashes.length > 0) await database.write((executor) => deleteFileRows(executor, lostHashes));
      for (const hash of difference(fileHashes, rowHashes)) {
        const bytes = await this.directory.readFile(hash);
        await this.recordFile({ hash, byteCount: bytes.length, isUploaded: false });
      }
    });
  }

  /** Waits for the current change and refuses later ones, so that nothing is written after a sign-out. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.waitForUnlock();
  }

  private async recordFile(file: { hash: string; byteCount: number; isUploaded: boolean }): Promise<void> {
    const { database, getTime } = this.context;
    await database.write((executor) => upsertPageFile(executor, { ...file, usedAt: getTime() }));
  }

  private deleteFiles(deleteRows: (executor: Executor) => Promise<string[]>): Promise<void> {
    return this.runExclusive(async () => {
      for (const hash of await this.context.database.write(deleteRows)) await this.directory.deleteFile(hash);
    });
  }

  private runExclusive(change: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new Error('PageFiles is closed');
      return change();
    });
  }
}
