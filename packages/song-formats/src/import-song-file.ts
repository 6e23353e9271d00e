import { ImportError } from './import-error.ts';
import { catchFailure, type ImportStep } from './import-step.ts';
import { readPickedFile, readPickedZip } from './readers/zip.ts';
import type { ImportFile, SetlistDraft, SongDraft, SongViewDraft, ZipFile } from './types.ts';

export interface ImportResult {
  songs: SongDraft[];
  setlists: SetlistDraft[];
  /** The artists of a backup, including those that have no song. */
  artistNames: string[];
  /** How the player of a backup reads each song. */
  songViews: SongViewDraft[];
  /** The entries and songs that could not be read. */
  failures: ImportError[];
}

/**
 * Reads one song, setlist or failure per step, and never throws. The caller can pause between steps to keep
 * the screen responsive, and cancels by leaving the loop.
 */
export function importSongFileInSteps(file: ImportFile): Generator<ImportStep, void> {
  return catchFailure(file.fileName, () => readPickedFile(file));
}

/** Like `importSongFileInSteps`, with only one entry of `zip` in memory at a time. */
export function importZipInSteps(zip: ZipFile): Generator<ImportStep, void> {
  return catchFailure(zip.fileName, () => readPickedZip(zip));
}

/**
 * Reads all of `file` in one call. A PDF is a failure here: extract its pages and call `importPdfPages`.
 * An image file is a failure too, and the page images of a backup are left out.
 *
 * @throws ImportError, the first failure, if nothing in `file` could be read.
 */
export function importSongFile(file: ImportFile): ImportResult {
  const result: ImportResult = { songs: [], setlists: [], artistNames: [], songViews: [], failures: [] };
  for (const step of importSongFileInSteps(file)) {
    if (step.kind === 'song') result.songs.push(step.song);
    else if (step.kind === 'setlist') result.setlists.push(step.setlist);
    else if (step.kind === 'songView') result.songViews.push(step.songView);
    else if (step.kind === 'artist') result.artistNames.push(step.artistName);
    else if (step.kind === 'pdf') result.failures.push(new ImportError('unsupportedFormat', step.fileName));
    else if (step.kind === 'imageFile') result.failures.push(new ImportError('notASong', step.fileName));
    else if (step.kind === 'failure') result.failures.push(step.error);
  }
  const [firstFailure] = result.failures;
  const itemCount = result.songs.length + result.setlists.length + result.artistNames.length;
  if (firstFailure && itemCount === 0) throw firstFailure;
  return result;
}
