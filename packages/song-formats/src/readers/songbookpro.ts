import { getShortestShift, transposeKey } from '@setlist/chords';
import { LIMITS, sanitizeText, setlistFieldsSchema } from '@setlist/protocol';
import { z } from 'zod';

import { getTitleFromFileName } from '../draft/file-name.ts';
import { collapseWhitespace, readProperties } from '../draft/properties.ts';
import { chooseWrittenKey } from '../draft/resolve-key.ts';
import { ensureTitle } from '../draft/song-draft.ts';
import { ImportError } from '../import-error.ts';
import { checkSongCount } from '../import-limits.ts';
import type { ImportItem, ItemReader } from '../import-step.ts';
import type { ImportFile, SetlistDraft, SetlistItemDraft, SongDraft } from '../types.ts';
import { jsonTextSchema } from './json-text.ts';
import { readSongText } from './text.ts';

export const SONGBOOKPRO_ENTRY_NAME = 'dataFile.txt';

// The format is undocumented, so a missing or null value counts as an empty one.
const textSchema = z.string().catch('');
const numberSchema = z.number().catch(0);
/** A boolean on songs, and an integer on sets. */
const deletedSchema = z.coerce.boolean().catch(false);

const songSchema = z.object({
  Id: numberSchema,
  name: textSchema,
  SyncId: textSchema,
  subTitle: textSchema,
  author: textSchema,
  content: textSchema,
  key: z.int().min(0).max(23).optional().catch(undefined),
  Capo: numberSchema,
  TempoInt: numberSchema,
  timeSig: textSchema,
  Duration: numberSchema,
  Url: textSchema,
  Copyright: textSchema,
  NotesText: textSchema,
  _tags: jsonTextSchema.pipe(z.array(z.string())).catch([]),
  _folders: jsonTextSchema.pipe(z.array(z.number())).catch([]),
});
const setItemSchema = z.object({
  Order: numberSchema,
  SongId: numberSchema,
  keyOfset: z.int().catch(0),
  NotesText: textSchema,
  Deleted: deletedSchema,
});
const setSchema = z.object({
  details: z.object({ name: textSchema, date: textSchema, Deleted: deletedSchema }),
  contents: z.array(setItemSchema).default([]),
});
const dataSchema = z.object({
  songs: z.array(z.looseObject({ Id: numberSchema, name: textSchema, Deleted: deletedSchema })),
  sets: z.array(setSchema).default([]),
  folders: z.array(z.object({ Id: numberSchema, Name: textSchema, Deleted: deletedSchema })).catch([]),
});

type SongRecord = z.infer<typeof songSchema>;
type SetItemRecord = z.infer<typeof setItemSchema>;
type SetRecord = z.infer<typeof setSchema>;

/** A PDF in the archive. `unpack` gives the result the name `fileName`. */
interface ArchivedPdf {
  path: string;
  unpack: (fileName: string) => ImportFile;
}

const FIRST_MINOR_KEY_INDEX = 12;
const DEFAULT_SET_NAME = 'SongbookPro';

/** `key` counts semitones from A. A minor key counts from its relative major or its tonic; the chords decide. */
function getKey({ key, content }: SongRecord): string {
  if (key === undefined) return '';
  if (key < FIRST_MINOR_KEY_INDEX) return transposeKey('A', key);
  return chooseWrittenKey(content, transposeKey('F#m', key), transposeKey('Am', key));
}

/** Shortens `text` to `maxLength`, and marks the cut with an ellipsis. */
function shortenText(text: string, maxLength: number): string {
  const line = collapseWhitespace(text);
  return line.length <= maxLength ? line : `${sanitizeText(line.slice(0, maxLength - 1))}…`;
}

/** A song that is a PDF or an image has no text, or only the name of its file. */
function hasSheetText({ content }: SongRecord): boolean {
  return !/^(?:.*\.(?:pdf|jpe?g|png))?$/i.test(content.trim());
}

/** How a record refers to its file is not known, so each of its values that could name one is tried. */
function findPdf(record: SongRecord, pdfsByName: ReadonlyMap<string, ArchivedPdf>): ArchivedPdf | undefined {
  const names = [record.content, record.SyncId, String(record.Id), record.name];
  if (hasSheetText(record)) return undefined;
  return names.map((name) => pdfsByName.get(getTitleFromFileName(name.trim()))).find(Boolean);
}

function readSong(record: SongRecord, folderNames: ReadonlyMap<number, string>, fileName: string): SongDraft {
  if (!hasSheetText(record)) throw new ImportError('empty', fileName, { songTitle: record.name });
  const note = sanitizeText(record.NotesText).trim();
  const isNoteTooLong = note.length > LIMITS.songNoteLength;
  const { fields, lines } = readProperties({
    title: record.name,
    artist: record.author,
    subtitle: record.subTitle,
    key: getKey(record),
    capo: String(record.Capo || ''),
    tempo: String(record.TempoInt || ''),
    time: record.timeSig,
    duration: String(record.Duration || ''),
    tag: [...record._tags, ...record._folders.flatMap((id) => folderNames.get(id) ?? [])].join(';'),
    x_url: record.Url,
    copyright: record.Copyright,
    comment: isNoteTooLong ? note : '',
  });
  const draft = readSongText([record.content.trimEnd(), '', ...lines].join('\n'), {
    fileName,
    fields,
    convention: 'viewCapo',
  });
  return ensureTitle(note === '' || isNoteTooLong ? draft : { ...draft, note }, fileName);
}

/** A song that could not be read, or that the caller reads from a PDF. It stays in the running order, as a heading. */
interface UnreadSong {
  heading: string;
  pdfPath?: string;
}

function readSetItem(item: SetItemRecord, song: SongDraft | UnreadSong): SetlistItemDraft {
  const note = shortenText(item.NotesText, LIMITS.setlistItemNoteLength) || null;
  if (!('heading' in song)) return { kind: 'song', song, keyOverride: getShortestShift(item.keyOfset), note };
  const pdfSong = song.pdfPath ? { path: song.pdfPath, note } : undefined;
  return { kind: 'heading', title: song.heading, durationSeconds: null, pdfSong };
}

function readSet(
  set: SetRecord,
  songs: ReadonlyMap<number, SongDraft | UnreadSong>,
  fileName: string,
): SetlistDraft {
  const items = set.contents
    .filter((item) => !item.Deleted)
    .sort((first, second) => first.Order - second.Order)
    .flatMap((item) => {
      const song = songs.get(item.SongId);
      return song ? readSetItem(item, song) : [];
    });
  if (items.length > LIMITS.itemsPerSetlist) {
    throw new ImportError('tooManySongs', fileName, { limit: LIMITS.itemsPerSetlist });
  }
  const date = setlistFieldsSchema.shape.date.safeParse(set.details.date.split(/[T ]/)[0]).data ?? null;
  const name = shortenText(set.details.name, LIMITS.setlistNameLength) || (date ?? DEFAULT_SET_NAME);
  return { name, kind: 'show', date, notes: null, items };
}

function unpackPdf(pdf: ArchivedPdf, fileName: string): ImportItem {
  return { kind: 'pdf', file: pdf.unpack(fileName), unpack: () => pdf.unpack(fileName), path: pdf.path };
}

/** Returns a reader per song, per PDF of no song, and per set of `dataText`, which is a version line followed by JSON. */
export function listSongbookProReaders(
  dataText: string,
  pdfs: readonly ArchivedPdf[],
  fileName: string,
): ItemReader[] {
  const data = dataSchema.parse(JSON.parse(dataText.slice(dataText.indexOf('{'))));
  const records = data.songs.filter((record) => !record.Deleted);
  checkSongCount(records.length, fileName);
  const folderNames = new Map(
    data.folders.filter((folder) => !folder.Deleted).map(({ Id, Name }) => [Id, Name]),
  );
  const songs = new Map<number, SongDraft | UnreadSong>();

  const pdfsByName = new Map(pdfs.map((pdf) => [getTitleFromFileName(pdf.path), pdf]));
  const findRecordPdf = (record: unknown): ArchivedPdf | undefined =>
    pdfs.length > 0 ? findPdf(songSchema.parse(record), pdfsByName) : undefined;

  const songReaders = records.map((record) => (): ImportItem => {
    const heading = shortenText(record.name, LIMITS.headingTitleLength);
    const unreadSong: UnreadSong = { heading };
    songs.set(record.Id, unreadSong);
    const pdf = findRecordPdf(record);
    unreadSong.pdfPath = pdf?.path;
    if (pdf) return unpackPdf(pdf, record.name ? `${record.name.replaceAll('/', '-')}.pdf` : pdf.path);
    const song = readSong(songSchema.parse(record), folderNames, fileName);
    songs.set(record.Id, song);
    return { kind: 'song', song };
  });
  // The PDF of a deleted song stays out too.
  const songPdfs = new Set(data.songs.map(findRecordPdf));
  const pdfReaders = pdfs
    .filter((pdf) => !songPdfs.has(pdf))
    .map((pdf) => (): ImportItem => unpackPdf(pdf, pdf.path));
  const setReaders = data.sets
    .filter((set) => !set.details.Deleted)
    .map((set) => (): ImportItem => ({ kind: 'setlist', setlist: readSet(set, songs, fileName) }));
  return [...songReaders, ...pdfReaders, ...setReaders];
}
