const POLLING_INTERVAL_MS = 50;

async function isFileLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    // An aborted stream leaves the file unchanged.
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') return true;
    throw error;
  }
}

/**
 * Resolves when no file under `directory` is locked. After a reload, the previous page's SQLite worker keeps
 * its files open until it finishes its statement, and op-sqlite never retries a failed start.
 */
export async function waitUntilFilesUnlocked(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') {
      await waitUntilFilesUnlocked(handle);
      continue;
    }
    while (await isFileLocked(handle))
      await new Promise((resolve) => setTimeout(resolve, POLLING_INTERVAL_MS));
  }
}
