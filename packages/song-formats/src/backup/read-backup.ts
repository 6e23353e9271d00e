import { songDetailsSchema } from '@setlist/protocol';

import { decodeUtf8 } from '../draft/source-text.ts';
import { ImportError } from '../import-error.ts';
import { buildFailure, type ImportItem, type ImportStep } from '../import-step.ts';
import type { ImportFile, SetlistDraft, SetlistItemDraft, SongDraft } from '../types.ts';
import {
  BACKUP_VERSION,
  formatSchema,
  getPartFileName,
  partSchema,
  recordSchema,
  versionSchema,
  type BackupPart,
  type SetlistRecord,
  type SongRecord,
} from './backup-schema.ts';
import { createPageImageReader } from './read-page-images.ts';

function parsePart(file: ImportFile): BackupPart {
  const json: unknown = JSON.parse(decodeUtf8(file));
  if (!formatSchema.safeParse(json).success) throw new ImportError('notASong', file.fileName);
  if (versionSchema.parse(json).version > BACKUP_VERSION)
    throw new ImportError('newerBackupVersion', file.fileName, { limit: BACKUP_VERSION });
  return partSchema.parse(json);
}

function convertSong({ type, id, ...song }: SongRecord): SongDraft {
  return {
    ...song,
    artistName: song.artistName ?? undefined,
    originalKey: song.originalKey ?? undefined,
    isKeySuggested: false,
    bpm: song.bpm ?? undefined,
    durationSeconds: song.durationSeconds ?? undefined,
    timeSignature: song.timeSignature ?? undefined,
    referenceUrl: song.referenceUrl ?? undefined,
    sectionOrder: song.sectionOrder ?? undefined,
    note: song.note ?? undefined,
  };
}

/** An item is omitted if its song's record is damaged; that record has its own failure. */
function convertSetlist(
  { type, ...setlist }: SetlistRecord,
  songs: ReadonlyMap<string, SongDraft>,
): SetlistDraft {
  const items = setlist.items.flatMap((item): SetlistItemDraft[] => {
    if (item.kind === 'heading') return [item];
    const { songId, ...fields } = item;
    const song = songs.get(songId);
    return song ? [{ ...fields, song }] : [];
  });
  return { ...setlist, items };
}

/** Reads one record, and adds a song to `songs` for the setlists and views that follow. */
function readRecord(json: unknown, songs: Map<string, SongDraft>, fileName: string): ImportItem {
  const { data: record, error } = recordSchema.safeParse(json);
  if (!record) {
    const songTitle = songDetailsSchema.pick({ title: true }).safeParse(json).data?.title;
    return { kind: 'failure', error: new ImportError('damaged', fileName, { songTitle, cause: error }) };
  }
  if (record.type === 'artist') return { kind: 'artist', artistName: record.name };
  if (record.type === 'setlist') return { kind: 'setlist', setlist: convertSetlist(record, songs) };
  if (record.type === 'songView') {
    const { type, songId, ...view } = record;
    return { kind: 'songView', songView: { songId, song: songs.get(songId), view } };
  }
  const song = convertSong(record);
  songs.set(record.id, song);
  return { kind: 'song', song };
}

/** Reads a backup from its first JSON file. `loadFile` returns another file by name, or undefined if it is missing. */
export function* readBackup(
  firstFile: ImportFile,
  loadFile: (path: string) => ImportFile | undefined,
): Generator<ImportStep, void> {
  const { fileName } = firstFile;
  const firstPart = parsePart(firstFile);
  const totalCount = firstPart.recordCount;
  if (totalCount === 0) throw new ImportError('empty', fileName);
  const songs = new Map<string, SongDraft>();
  const readPageImages = createPageImageReader(loadFile, fileName);
  let completedCount = 0;

  function loadRecords(partIndex: number): unknown[] {
    if (partIndex === 0) return firstPart.records;
    const file = loadFile(getPartFileName(partIndex));
    if (!file) throw new ImportError('damaged', getPartFileName(partIndex));
    return parsePart(file).records;
  }

  for (let partIndex = 0; partIndex < firstPart.partCount; partIndex++) {
    let records: unknown[] = [];
    try {
      records = loadRecords(partIndex);
    } catch (error) {
      yield { ...buildFailure(error, fileName), fileName, completedCount, totalCount };
    }
    if (completedCount + records.length > totalCount) throw new ImportError('damaged', fileName);
    for (const record of records) {
      const item = readRecord(record, songs, fileName);
      for (const imageItem of item.kind === 'song' ? readPageImages(item.song) : []) {
        yield { ...imageItem, fileName, completedCount, totalCount };
      }
      completedCount++;
      yield { ...item, fileName, completedCount, totalCount };
    }
  }
}
