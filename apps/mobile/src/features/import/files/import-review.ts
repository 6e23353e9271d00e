import { getRelativeMajorKey, getSemitonesBetweenKeys } from '@setlist/chords';
import { foldText, LIMITS, type SetlistFields } from '@setlist/protocol';
import type { SetlistDraft, SongDraft } from '@setlist/song-formats';

import { splitIntoChunks } from '../../../database/chunks.ts';
import type { Account } from '../../account/account.ts';
import { countSongs } from '../../library/library-queries.ts';
import { countOwnSetlists, listSetlistSummaries } from '../../setlists/setlist-queries.ts';
import { listSongsByTitle, type LibrarySong } from './duplicate-queries.ts';
import type { FileContents } from './read-files.ts';

const SONGS_PER_QUERY = 200;

interface SongEntry {
  kind: 'song';
  /** The same each time that the same files are read. */
  key: string;
  song: SongDraft;
  /** The library's song that `song` duplicates. */
  existingId: string | undefined;
  /** The semitones by which `song` sounds higher than that song. */
  semitonesAboveExisting: number;
  hasDifferentBody: boolean;
}

interface SetlistEntry {
  kind: 'setlist';
  key: string;
  setlist: SetlistDraft;
  existingId: string | undefined;
}

export type ReviewEntry = SongEntry | SetlistEntry;

export interface ImportCounts {
  songCount: number;
  setlistCount: number;
}

export interface ImportReview extends Omit<FileContents, 'songs' | 'setlists'> {
  entries: ReviewEntry[];
  /** How many more songs and setlists the account can hold. */
  capacity: ImportCounts;
}

type Library = Pick<Account, 'database' | 'userId'>;

/** A duplicate has the same title, and the same artist or the same body. One that has both is preferred. */
function findDuplicate(song: SongDraft, librarySongs: readonly LibrarySong[]): LibrarySong | undefined {
  const foldedTitle = foldText(song.title);
  const foldedArtistName = foldText(song.artistName ?? '');
  const hasSameBody = (candidate: LibrarySong): boolean => candidate.body === song.body;
  const titleMatches = librarySongs.filter((candidate) => candidate.foldedTitle === foldedTitle);
  const artistMatches = titleMatches.filter(
    (candidate) => (candidate.foldedArtistName ?? '') === foldedArtistName,
  );
  return artistMatches.find(hasSameBody) ?? titleMatches.find(hasSameBody) ?? artistMatches[0];
}

function getSemitonesAbove(song: SongDraft, duplicate: LibrarySong): number {
  // Equal chords differ only by their capos, whichever key each source declares.
  if (song.body === duplicate.body) return song.writtenCapoFret - duplicate.writtenCapoFret;
  if (!song.originalKey || !duplicate.originalKey) return 0;
  return getSemitonesBetweenKeys(
    getRelativeMajorKey(duplicate.originalKey),
    getRelativeMajorKey(song.originalKey),
  );
}

async function buildSongEntries(
  { database, userId }: Library,
  songs: readonly SongDraft[],
): Promise<SongEntry[]> {
  const entries: SongEntry[] = [];
  for (const chunk of splitIntoChunks(songs, SONGS_PER_QUERY)) {
    const foldedTitles = chunk.map((song) => foldText(song.title));
    const librarySongs = await database.read((executor) => listSongsByTitle(executor, userId, foldedTitles));
    for (const song of chunk) {
      const duplicate = findDuplicate(song, librarySongs);
      const hasDifferentBody = duplicate !== undefined && duplicate.body !== song.body;
      entries.push({
        kind: 'song',
        key: `song:${entries.length}`,
        song,
        existingId: duplicate?.id,
        semitonesAboveExisting: duplicate ? getSemitonesAbove(song, duplicate) : 0,
        hasDifferentBody,
      });
    }
  }
  return entries;
}

function getSetlistIdentity({ name, date }: SetlistFields): string {
  return `${date}:${foldText(name)}`;
}

async function buildSetlistEntries(
  { database }: Library,
  setlists: readonly SetlistDraft[],
): Promise<SetlistEntry[]> {
  const librarySetlists = await database.read(listSetlistSummaries);
  const idsByIdentity = new Map(librarySetlists.map((setlist) => [getSetlistIdentity(setlist), setlist.id]));
  return setlists.map((setlist, index) => ({
    kind: 'setlist',
    key: `setlist:${index}`,
    setlist,
    existingId: idsByIdentity.get(getSetlistIdentity(setlist)),
  }));
}

/** Compares `contents` with the user's library. */
export async function buildImportReview(
  library: Library,
  { songs, setlists, ...contents }: FileContents,
): Promise<ImportReview> {
  const { database, userId } = library;
  const entries = [
    ...(await buildSetlistEntries(library, setlists)),
    ...(await buildSongEntries(library, songs)),
  ];
  const capacity = await database.read(async (executor) => ({
    songCount: Math.max(0, LIMITS.songsPerUser - (await countSongs(executor, userId))),
    setlistCount: Math.max(0, LIMITS.setlistsPerUser - (await countOwnSetlists(executor, userId))),
  }));
  return { ...contents, entries, capacity };
}

export function isNewEntry(entry: ReviewEntry): boolean {
  return entry.existingId === undefined;
}

function isChangedSong(entry: ReviewEntry): boolean {
  return entry.kind === 'song' && entry.hasDifferentBody;
}

/** Returns the entries that the library already has. Songs with a different body come first: they need a decision. */
export function listDuplicateEntries(entries: readonly ReviewEntry[]): ReviewEntry[] {
  const duplicates = entries.filter((entry) => !isNewEntry(entry));
  return [...duplicates.filter(isChangedSong), ...duplicates.filter((entry) => !isChangedSong(entry))];
}

export function countEntries(entries: readonly ReviewEntry[]): ImportCounts {
  const songCount = entries.filter((entry) => entry.kind === 'song').length;
  return { songCount, setlistCount: entries.length - songCount };
}

/** Returns the first songs and the first setlists of `entries` that `capacity` can hold. */
export function limitToCapacity(entries: readonly ReviewEntry[], capacity: ImportCounts): ReviewEntry[] {
  return [
    ...entries.filter((entry) => entry.kind === 'setlist').slice(0, capacity.setlistCount),
    ...entries.filter((entry) => entry.kind === 'song').slice(0, capacity.songCount),
  ];
}
