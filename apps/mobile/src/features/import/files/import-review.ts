import { getRelativeMajorKey, getSemitonesBetweenKeys } from '@setlist/chords';
import { foldText, LIMITS, type SetlistFields } from '@setlist/protocol';
import { countPages, type SetlistDraft, type SongDraft } from '@setlist/song-formats';
import { compact } from 'es-toolkit/array/compact';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

import type { Account } from '../../../data/account/account.ts';
import {
  countOwnSetlists,
  listSetlistSummaries,
  readSetlist,
} from '../../../data/setlists/setlist-queries.ts';
import { listViewedSongIds } from '../../../data/song-views/song-view-queries.ts';
import {
  listSongsByFirstPage,
  listSongsByTitle,
  type LibrarySong,
} from '../../../data/songs/duplicate-queries.ts';
import { countSongs } from '../../../data/songs/song-queries.ts';
import { splitIntoChunks } from '../../../database/chunks.ts';
import { createRepeatFinder, findDuplicate, isSetlistDifferent, isSongDifferent } from '../duplicates.ts';
import type { FileContents } from './read-files.ts';
import { applyEditedNames, getSongKey, type SavedContent, type SongEdits } from './song-edits.ts';
import { buildSongOrigin, findDoubt, isSongOfPages, type SongDoubt, type SongOrigin } from './song-origin.ts';

const SONGS_PER_QUERY = 200;

export interface SongCandidate {
  kind: 'song';
  /** The same each time that the same files are read. */
  key: string;
  song: SongDraft;
  origin: SongOrigin;
  content: SavedContent;
  doubt: SongDoubt | undefined;
  /** The library's song that `song` duplicates. */
  existingId: string | undefined;
  /** The earlier song of this import that `song` repeats, if the library has neither. */
  earlierSong?: SongDraft;
  /** The semitones by which `song` sounds higher than the song that it duplicates or repeats. */
  semitonesAboveExisting: number;
  existingRewriteSemitones?: number;
  /** True when skipping `song` leaves out something that the song it duplicates or repeats lacks. */
  isDifferent: boolean;
}

export interface SetlistCandidate {
  kind: 'setlist';
  key: string;
  setlist: SetlistDraft;
  existingId: string | undefined;
  isDifferent: boolean;
}

export type ImportCandidate = SongCandidate | SetlistCandidate;

export interface ImportCounts {
  songCount: number;
  setlistCount: number;
}

/** `songViews` omits the songs that already have a view on this phone. */
export interface ImportReview extends Omit<FileContents, 'songs' | 'setlists' | 'origins'> {
  candidates: ImportCandidate[];
  /** How many more songs and setlists the account can hold. */
  capacity: ImportCounts;
}

type Library = Pick<Account, 'database' | 'userId'>;

function getSemitonesAbove(song: SongDraft, duplicate: LibrarySong | SongDraft): number {
  // Equal chords differ only by their capos, whichever key each source declares.
  if (song.body === duplicate.body) return song.writtenCapoFret - duplicate.writtenCapoFret;
  if (!song.originalKey || !duplicate.originalKey) return 0;
  return getSemitonesBetweenKeys(
    getRelativeMajorKey(duplicate.originalKey),
    getRelativeMajorKey(song.originalKey),
  );
}

function getDefaultContent(song: SongDraft): SavedContent {
  if (isSongOfPages(song)) return 'pages';
  return song.pages?.length ? 'textAndPages' : 'text';
}

/** Returns the hash that identifies a scan or picture under any title. A backup is restored as it was. */
function getScanHash(song: SongDraft): string | undefined {
  return isSongOfPages(song) && song.source === undefined ? song.pages?.[0]?.hash : undefined;
}

function findSameScan(
  song: SongDraft,
  { pdf }: SongOrigin,
  librarySongs: readonly LibrarySong[],
): LibrarySong | undefined {
  const hash = getScanHash(song);
  const pageCount = pdf ? countPages(pdf.pageRange) : 1;
  return librarySongs.find(({ pages }) => pages.length === pageCount && pages[0]?.hash === hash);
}

async function buildSongCandidates(
  { database, userId }: Library,
  { songs, origins }: Pick<FileContents, 'songs' | 'origins'>,
  edits: SongEdits,
): Promise<SongCandidate[]> {
  const candidates: SongCandidate[] = [];
  const findEarlierSong = createRepeatFinder();
  for (const chunk of splitIntoChunks(songs, SONGS_PER_QUERY)) {
    const foldedTitles = chunk.map((song) => foldText(song.title));
    const librarySongs = await database.read((executor) => listSongsByTitle(executor, userId, foldedTitles));
    const scanHashes = compact(chunk.map(getScanHash));
    const libraryScans = await database.read((executor) =>
      listSongsByFirstPage(executor, userId, scanHashes),
    );
    for (const song of chunk) {
      const key = getSongKey(candidates.length);
      const origin = origins.get(song) ?? buildSongOrigin(song, '');
      const duplicate = findSameScan(song, origin, libraryScans) ?? findDuplicate(song, librarySongs);
      const earlierSong = duplicate ? undefined : findEarlierSong(song);
      const original = duplicate ?? earlierSong;
      candidates.push({
        kind: 'song',
        key,
        song,
        origin,
        content: edits[key]?.content ?? getDefaultContent(song),
        doubt: findDoubt(song, origin),
        existingId: duplicate?.id,
        earlierSong,
        semitonesAboveExisting: original ? getSemitonesAbove(song, original) : 0,
        existingRewriteSemitones: duplicate?.rewriteSemitones,
        isDifferent: duplicate
          ? isSongDifferent(song, duplicate)
          : earlierSong !== undefined && earlierSong.body !== song.body,
      });
    }
  }
  return candidates;
}

function getSetlistIdentity({ name, date }: Pick<SetlistFields, 'name' | 'date'>): string {
  return `${date}:${foldText(name)}`;
}

async function buildSetlistCandidates(
  { database }: Library,
  setlists: readonly SetlistDraft[],
): Promise<SetlistCandidate[]> {
  const librarySetlists = await database.read(listSetlistSummaries);
  const summariesByIdentity = groupBy(librarySetlists, getSetlistIdentity);
  const candidates: SetlistCandidate[] = [];
  for (const [index, setlist] of setlists.entries()) {
    const summaries = summariesByIdentity[getSetlistIdentity(setlist)] ?? [];
    const duplicates = compact(
      await database.read((executor) => Promise.all(summaries.map(({ id }) => readSetlist(executor, id)))),
    );
    candidates.push({
      kind: 'setlist',
      key: `setlist:${index}`,
      setlist,
      existingId: duplicates[0]?.id,
      isDifferent:
        duplicates.length > 0 && duplicates.every((duplicate) => isSetlistDifferent(setlist, duplicate)),
    });
  }
  return candidates;
}

/** Compares `fileContents`, changed by `edits`, with the user's library. */
export async function buildImportReview(
  library: Library,
  fileContents: FileContents,
  edits: SongEdits = {},
): Promise<ImportReview> {
  const { songs, origins, setlists, songViews, ...contents } = applyEditedNames(fileContents, edits);
  const { database, userId } = library;
  const candidates = [
    ...(await buildSetlistCandidates(library, setlists)),
    ...(await buildSongCandidates(library, { songs, origins }, edits)),
  ];
  const capacity = await database.read(async (executor) => ({
    songCount: Math.max(0, LIMITS.songsPerUser - (await countSongs(executor, userId))),
    setlistCount: Math.max(0, LIMITS.setlistsPerUser - (await countOwnSetlists(executor, userId))),
  }));
  const viewedSongIds = await database.read(listViewedSongIds);
  const newSongViews = songViews.filter(({ songId }) => !viewedSongIds.has(songId));
  return { ...contents, songViews: newSongViews, candidates, capacity };
}

export function isNewCandidate(candidate: ImportCandidate): boolean {
  return candidate.existingId === undefined && !(candidate.kind === 'song' && candidate.earlierSong);
}

/** Returns the candidates that are skipped by default. Those that differ come first: they need a decision. */
export function listDuplicateCandidates(candidates: readonly ImportCandidate[]): ImportCandidate[] {
  const duplicates = candidates.filter((candidate) => !isNewCandidate(candidate));
  return partition(duplicates, (candidate) => candidate.isDifferent).flat();
}

export function countCandidates(candidates: readonly ImportCandidate[]): ImportCounts {
  const songCount = candidates.filter((candidate) => candidate.kind === 'song').length;
  return { songCount, setlistCount: candidates.length - songCount };
}

/** Returns the first songs and the first setlists of `candidates` that `capacity` can hold. */
export function limitToCapacity(
  candidates: readonly ImportCandidate[],
  capacity: ImportCounts,
): ImportCandidate[] {
  return [
    ...candidates.filter((candidate) => candidate.kind === 'setlist').slice(0, capacity.setlistCount),
    ...candidates.filter((candidate) => candidate.kind === 'song').slice(0, capacity.songCount),
  ];
}
