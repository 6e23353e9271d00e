import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import type { LyricsQuery } from '@setlist/protocol';

import type { Executor } from '../database/database.ts';
import { parseLyricsPath, parseLyricsText } from './lyrics-file.ts';
import { buildLyricsKey, saveLyrics } from './lyrics-queries.ts';

const MAX_FILE_BYTES = 1024 * 1024;

interface ImportReport {
  importedCount: number;
  failures: { relativePath: string; reason: string }[];
}

/** Returns the sorted relative paths of the files under `directory`, without hidden ones such as .DS_Store. */
async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .filter((relativePath) => !relativePath.split(path.sep).some((segment) => segment.startsWith('.')))
    .sort();
}

async function readLyricsFile(
  directory: string,
  relativePath: string,
): Promise<{ song: LyricsQuery; text: string } | { reason: string }> {
  const filePath = path.join(directory, relativePath);
  try {
    const song = parseLyricsPath(relativePath);
    const stats = await stat(filePath);
    if (!stats.isFile()) return { reason: 'not a regular file' };
    if (stats.size > MAX_FILE_BYTES)
      return { reason: `${stats.size} bytes exceed the limit of ${MAX_FILE_BYTES}` };
    return { song, text: parseLyricsText(await readFile(filePath)) };
  } catch (error) {
    return { reason: error instanceof Error ? error.message : String(error) };
  }
}

/** Adds or replaces the lyrics of every file under `directory`. An invalid file is reported and skipped. */
export async function importLyrics(executor: Executor, directory: string): Promise<ImportReport> {
  const importedPathsByKey = new Map<string, string>();
  const failures: ImportReport['failures'] = [];
  for (const relativePath of await listFiles(directory)) {
    const file = await readLyricsFile(directory, relativePath);
    if ('reason' in file) {
      failures.push({ relativePath, reason: file.reason });
      continue;
    }
    const key = JSON.stringify(buildLyricsKey(file.song));
    const importedPath = importedPathsByKey.get(key);
    if (importedPath) {
      failures.push({ relativePath, reason: `same artist and title as "${importedPath}"` });
      continue;
    }
    await saveLyrics(executor, file.song, file.text);
    importedPathsByKey.set(key, relativePath);
  }
  return { importedCount: importedPathsByKey.size, failures };
}
