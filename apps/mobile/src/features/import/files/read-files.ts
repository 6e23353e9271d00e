import type { SongPage } from '@setlist/protocol';
import {
  buildPagesDraft,
  countPages,
  getFileSizeLimit,
  hasZipExtension,
  IMPORT_LIMITS,
  ImportError,
  importSongFileInSteps,
  importZipInSteps,
  type ImportFile,
  type ImportStep,
  type Progress,
  type SetlistDraft,
  type SetlistItemDraft,
  type SongDraft,
  type SongViewDraft,
} from '@setlist/song-formats';

import { encodeImageFile } from '../../../data/pages/encode-pages.ts';
import { runSteps, type TaskOptions } from '../../../data/run-steps.ts';
import type { PickedFile } from '../../../services/files/file-picker.ts';
import type { ImageEncoder } from '../../../services/images/image-encoder.ts';
import type { PdfReader } from '../../../services/pdf/pdf-reader.ts';
import type { PageImage } from '../../../sync/attachments/page-files.ts';
import { readPdf, type PdfContents } from './read-pdf.ts';
import { buildSongOrigin, type PdfSource, type SongOrigin } from './song-origin.ts';

export interface FileContents {
  songs: SongDraft[];
  /** Each item's `song` is an element of `songs`. */
  setlists: SetlistDraft[];
  artistNames: string[];
  songViews: SongViewDraft[];
  failures: ImportError[];
  /** The songs that were omitted because an earlier one is equal in every field. */
  repeatedSongCount: number;
  /** Has each of `songs`. */
  origins: Map<SongDraft, SongOrigin>;
}

type PdfStep = Extract<ImportStep, { kind: 'pdf' }>;

/** A step that needs an asynchronous service. */
type AsyncStep = Extract<ImportStep, { kind: 'pdf' | 'imageFile' | 'pageImage' }>;

export interface ReadProgress {
  fileName: string;
  songCount: number;
  /** From 0 to 1, over all files. */
  fraction: number;
}

interface ReadOptions extends TaskOptions<ReadProgress> {
  imageEncoder: ImageEncoder;
  storeImage: (image: PageImage) => Promise<SongPage>;
}

/** Returns a function that maps equal songs to the first of them. A backup is restored as it was, copies included. */
function createSongInterner(): (song: SongDraft) => SongDraft {
  const songsByJson = new Map<string, SongDraft>();
  return (song) => {
    const isFromBackup = song.source !== undefined;
    if (isFromBackup) return song;
    const json = JSON.stringify(song);
    const firstSong = songsByJson.get(json) ?? song;
    songsByJson.set(json, firstSong);
    return firstSong;
  };
}

function buildFailureSteps(error: ImportError): ImportStep[] {
  return [{ kind: 'failure', error, fileName: error.fileName, completedCount: 1, totalCount: 1 }];
}

/** Loads `file`, unless its size is over the limit, and returns the steps that parse it. */
async function loadSteps(file: PickedFile): Promise<Iterable<ImportStep>> {
  const { fileName, byteCount, readRange } = file;
  const limit = getFileSizeLimit(fileName);
  if (byteCount > limit) return buildFailureSteps(new ImportError('tooLarge', fileName, { limit }));
  if (readRange && hasZipExtension(fileName) && byteCount > IMPORT_LIMITS.fileBytes)
    return importZipInSteps({ fileName, bytes: { length: byteCount, subarray: readRange } });
  try {
    return importSongFileInSteps({ fileName, bytes: await file.readBytes() });
  } catch (cause) {
    return buildFailureSteps(new ImportError('unreadable', fileName, { cause }));
  }
}

/** Stores the image `file`. Returns a song that has it as its one page, or the reason why it failed. */
async function readImageFile(
  { fileName, bytes }: ImportFile,
  { imageEncoder, storeImage }: ReadOptions,
): Promise<SongDraft | ImportError> {
  try {
    const file = { fileName, byteCount: bytes.length, readBytes: async () => bytes };
    return buildPagesDraft(fileName, [await storeImage(await encodeImageFile(file, imageEncoder))]);
  } catch (cause) {
    return cause instanceof ImportError ? cause : new ImportError('unreadable', fileName, { cause });
  }
}

/** Returns the PDF of `step` for reading later. It is loaded or unpacked again then, and is not held in memory. */
function getSourceFile({ file: { fileName, bytes }, unpack }: PdfStep, pickedFile: PickedFile): PickedFile {
  const byteCount = bytes.length;
  return unpack ? { fileName, byteCount, readBytes: async () => unpack().bytes } : pickedFile;
}

/** Reads `files` one at a time without blocking the screen. A file that fails becomes one of `failures`. */
export async function readFiles(
  files: readonly PickedFile[],
  pdfReader: PdfReader,
  options: ReadOptions,
): Promise<FileContents> {
  const { signal, onProgress, storeImage } = options;
  const contents: FileContents = {
    songs: [],
    setlists: [],
    artistNames: [],
    songViews: [],
    failures: [],
    repeatedSongCount: 0,
    origins: new Map(),
  };
  const internSong = createSongInterner();
  /** The first song of each PDF that a setlist can refer to. */
  const songsByPdfPath = new Map<string, SongDraft>();

  function addSong(song: SongDraft, fileName: string, pdf?: PdfSource): void {
    if (internSong(song) === song) {
      contents.songs.push(song);
      contents.origins.set(song, buildSongOrigin(song, fileName, pdf));
    } else {
      contents.repeatedSongCount += 1;
    }
  }

  function resolveItem(item: SetlistItemDraft): SetlistItemDraft {
    if (item.kind === 'song') return { ...item, song: internSong(item.song) };
    const { pdfSong, ...heading } = item;
    const song = pdfSong && songsByPdfPath.get(pdfSong.path);
    return song ? { kind: 'song', song: internSong(song), keyOverride: 0, note: pdfSong.note } : heading;
  }

  function addSetlist(setlist: SetlistDraft): void {
    contents.setlists.push({ ...setlist, items: setlist.items.map(resolveItem) });
  }

  function* collectPdf(
    file: PickedFile,
    { songs, failures, pageCount }: PdfContents,
    path: string | undefined,
  ): Generator<Progress, void> {
    contents.failures.push(...failures);
    if (path) songsByPdfPath.delete(path);
    for (const [index, { pageRange, ...song }] of songs.entries()) {
      addSong(song, file.fileName, { file, pageRange, isWholeFile: countPages(pageRange) === pageCount });
      if (path && index === 0) songsByPdfPath.set(path, song);
      yield { completedCount: index + 1, totalCount: songs.length };
    }
  }

  /** Collects `steps` up to the next PDF or image, and returns that step. Returns undefined at their end. */
  function* collectSteps(steps: Iterator<ImportStep>): Generator<Progress, AsyncStep | undefined> {
    for (let result = steps.next(); !result.done; result = steps.next()) {
      const step = result.value;
      if (step.kind === 'pdf' || step.kind === 'imageFile' || step.kind === 'pageImage') return step;
      if (step.kind === 'song') addSong(step.song, step.fileName);
      else if (step.kind === 'setlist') addSetlist(step.setlist);
      else if (step.kind === 'songView') contents.songViews.push(step.songView);
      else if (step.kind === 'artist') contents.artistNames.push(step.artistName);
      else if (step.kind === 'failure') contents.failures.push(step.error);
      yield step;
    }
    return undefined;
  }

  for (const [fileIndex, file] of files.entries()) {
    const reportProgress = ({ completedCount, totalCount }: Progress): void =>
      onProgress({
        fileName: file.fileName,
        songCount: contents.songs.length,
        fraction: (fileIndex + completedCount / totalCount) / files.length,
      });
    reportProgress({ completedCount: 0, totalCount: 1 });
    const steps = (await loadSteps(file))[Symbol.iterator]();
    for (;;) {
      const step = await runSteps(collectSteps(steps), { signal, onProgress: reportProgress });
      if (!step) break;
      if (step.kind === 'pageImage') {
        reportProgress(step);
        await storeImage(step);
        continue;
      }
      if (step.kind === 'imageFile') {
        const result = await readImageFile(step.file, options);
        if (result instanceof ImportError) contents.failures.push(result);
        else addSong(result, step.fileName);
        reportProgress(step);
        continue;
      }
      const { completedCount, totalCount } = step;
      const reportFraction = (fraction: number): void =>
        reportProgress({ completedCount: completedCount - 1 + fraction, totalCount });
      const pdf = await readPdf(step.file, pdfReader, { signal, onProgress: reportFraction, storeImage });
      await runSteps(collectPdf(getSourceFile(step, file), pdf, step.path), {
        signal,
        onProgress: () => reportFraction(1),
      });
    }
  }
  return contents;
}
