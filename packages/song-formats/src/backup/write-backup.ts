import {
  detectPageFormat,
  foldText,
  PAGE_FORMATS,
  type Artist,
  type HeadingItem,
  type SetlistFields,
  type Song,
  type SongFields,
  type SongItem,
  type SongNote,
} from '@setlist/protocol';

import type { Progress } from '../types.ts';
import { buildExportFileName } from '../writers/export-file-name.ts';
import { formatSongAsChordPro } from '../writers/song-chordpro.ts';
import { createZipWriter, type ZipWriter } from '../zip/zip-writer.ts';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPageFileName,
  getPartFileName,
  type BackupPart,
  type BackupRecord,
  type PerformerRecord,
  type SetlistRecord,
  type SongRecord,
  type SongViewFields,
} from './backup-schema.ts';

export type SongVersion = Omit<SongRecord, 'type' | 'id'>;

interface LibrarySetlist extends SetlistFields {
  lineup?: readonly PerformerRecord[];
  items: readonly ((SongItem & { singerName?: string }) | HeadingItem)[];
}

/** All that is given is exported, so the caller leaves deleted entities out. */
export interface ExportLibrary {
  artists: readonly Pick<Artist, 'id' | 'name'>[];
  songs: readonly (SongFields & Pick<Song, 'id' | 'source'>)[];
  songNotes: readonly SongNote[];
  setlists: readonly LibrarySetlist[];
  songViews: readonly (SongViewFields & { songId: string })[];
  /** Text that is not a song's current text, such as a draft. Each is written as a song of its own. */
  versions: readonly SongVersion[];
}

/** The characters in one JSON file, which is compressed and parsed in one step. */
const PART_LENGTH = 250_000;
/** About the length of a record's property names and short values. */
const RECORD_BASE_LENGTH = 250;

function buildSongRecord(id: string, song: SongVersion): SongRecord {
  return {
    type: 'song',
    id,
    title: song.title,
    artistName: song.artistName,
    originalKey: song.originalKey,
    writtenCapoFret: song.writtenCapoFret,
    bpm: song.bpm,
    durationSeconds: song.durationSeconds,
    timeSignature: song.timeSignature,
    tags: song.tags,
    referenceUrl: song.referenceUrl,
    pages: song.pages,
    sectionOrder: song.sectionOrder,
    source: song.source,
    note: song.note || null,
    body: song.body,
  };
}

function buildSongRecords({ artists, songs, songNotes, versions }: ExportLibrary): SongRecord[] {
  const artistNames = new Map<string | null, string>(artists.map((artist) => [artist.id, artist.name]));
  const notes = new Map(songNotes.map((note) => [note.songId, note.text]));
  return [
    ...songs.map((song) => {
      const artistName = artistNames.get(song.artistId) ?? null;
      return buildSongRecord(song.id, { ...song, artistName, note: notes.get(song.id) ?? null });
    }),
    ...versions.map((version, index) => buildSongRecord(`version-${index + 1}`, version)),
  ];
}

/** An item whose song is not exported, such as a removed one, is omitted. */
function buildSetlistRecords({ songs, setlists }: ExportLibrary): SetlistRecord[] {
  const songIds = new Set(songs.map((song) => song.id));
  return setlists.map(({ name, kind, date, startTime, venue, notes, lineup, items }) => ({
    type: 'setlist',
    name,
    kind,
    date,
    startTime,
    venue,
    notes,
    lineup: lineup?.map(({ name, part, attendance }) => ({ name, part, attendance })),
    items: items
      .filter((item) => item.kind === 'heading' || songIds.has(item.songId))
      .map(({ id, ...item }) => {
        if (item.kind === 'heading') return item;
        const { kind, songId, keyOverride, note, singerName, sectionOrder, hasSegue } = item;
        return { kind, songId, keyOverride, note, singerName, sectionOrder, hasSegue };
      }),
  }));
}

function estimateRecordLength(record: BackupRecord): number {
  if (record.type === 'song')
    return RECORD_BASE_LENGTH * (record.pages.length + 1) + record.body.length + (record.note?.length ?? 0);
  return RECORD_BASE_LENGTH * (record.type === 'setlist' ? record.items.length + 1 : 1);
}

function splitParts(records: readonly BackupRecord[]): BackupRecord[][] {
  const parts: BackupRecord[][] = [[]];
  let partLength = 0;
  for (const record of records) {
    if (partLength >= PART_LENGTH) {
      parts.push([]);
      partLength = 0;
    }
    parts.at(-1)?.push(record);
    partLength += estimateRecordLength(record);
  }
  return parts;
}

/** Returns a function that gives each song a path of its own, also on a file system that ignores case. */
function createPathAllocator(): (song: SongRecord) => string {
  const nameCounts = new Map<string, number>();
  return ({ title, artistName }) => {
    // A repeated name gets a number in square brackets, which no other name has.
    const name = buildExportFileName(artistName ? `${title} - ${artistName}` : title)
      .replaceAll('[', '(')
      .replaceAll(']', ')');
    const nameCount = (nameCounts.get(foldText(name)) ?? 0) + 1;
    nameCounts.set(foldText(name), nameCount);
    return nameCount === 1 ? `songs/${name}.cho` : `songs/${name} [${nameCount}].cho`;
  };
}

function* writeTextFiles(zip: ZipWriter, library: ExportLibrary): Generator<Progress, Uint8Array> {
  const songRecords = buildSongRecords(library);
  const records: BackupRecord[] = [
    ...library.artists.map(({ name }) => ({ type: 'artist' as const, name })),
    ...songRecords,
    ...buildSetlistRecords(library),
    ...library.songViews.map((view) => ({ type: 'songView' as const, ...view })),
  ];
  const parts = splitParts(records);
  const totalCount = parts.length + songRecords.length;

  for (const [index, partRecords] of parts.entries()) {
    const part: BackupPart = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      partCount: parts.length,
      recordCount: records.length,
      records: partRecords,
    };
    zip.addText(getPartFileName(index), JSON.stringify(part, null, 2));
    yield { completedCount: index + 1, totalCount };
  }

  const allocatePath = createPathAllocator();
  for (const [index, song] of songRecords.entries()) {
    // An order can omit a section, and a backup omits nothing.
    zip.addText(allocatePath(song), formatSongAsChordPro({ ...song, sectionOrder: null }));
    yield { completedCount: parts.length + index + 1, totalCount };
  }
  return zip.finish();
}

/** The ZIP is the concatenation of what its methods return, so no more than one image is in memory. */
interface BackupWriter {
  /** The images to add, each once. One that is left out is missing in the imported song. */
  pageHashes: string[];
  addPageImage(hash: string, bytes: Uint8Array): Uint8Array;
  /** Writes one text file per step. The caller can pause or stop between steps. */
  finishInSteps(): Generator<Progress, Uint8Array>;
}

export function createBackupWriter(library: ExportLibrary): BackupWriter {
  const zip = createZipWriter();
  const pages = [...library.songs, ...library.versions].flatMap((song) => song.pages);
  return {
    pageHashes: [...new Set(pages.map((page) => page.hash))],
    addPageImage(hash, bytes) {
      zip.addUncompressed(getPageFileName(hash, detectPageFormat(bytes) ?? PAGE_FORMATS[0]), bytes);
      return zip.takeOutput();
    },
    finishInSteps: () => writeTextFiles(zip, library),
  };
}

/** Returns the ZIP of `library` in one call, without page images. */
export function exportLibrary(library: ExportLibrary): Uint8Array {
  const steps = createBackupWriter(library).finishInSteps();
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
