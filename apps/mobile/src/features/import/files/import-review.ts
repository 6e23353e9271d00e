import { getRelativeMajorKey, getSemitonesBetweenKeys } from '@setlist/chords';
import { foldText, LIMITS, type SetlistFields } from '@setlist/protocol';
import type { SetlistDraft, SongDraft } from '@setlist/song-formats';

import type { Account } from '../../../data/account/account.ts';
import { countOwnSetlists, listSetlistSummaries } from '../../../data/setlists/setlist-queries.ts';
import { listViewedSongIds } from '../../../data/song-views/song-view-queries.ts';
import { listSongsByTitle, type LibrarySong } from '../../../data/songs/duplicate-queries.ts';
import { countSongs } from '../../../data/songs/song-queries.ts';
import { splitIntoChunks } from '../../../database/chunks.ts';
import type { FileContents } from './read-files.ts';

const SONGS_PER_QUERY = 200;

interface SongCandidate {
  kind: 'song';
  /** The same each time that the same files are read. */
  key: string;
  song: SongDraft;
  /** The library's song that `song` duplicates. */
  existingId: string | undefined;
  /** The semitones by which `song` sounds higher than that song. */
  semitonesAboveExisting: number;
  existingRewriteSemitones?: number;
  hasDifferentBody: boolean;
}

interface SetlistCandidate {
  kind: 'setlist';
  key: string;
  setlist: SetlistDraft;
  existingId: string | undefined;
}

export type ImportCandidate = SongCandidate | SetlistCandidate;

export interface ImportCounts {
  songCount: number;
  setlistCount: number;
}

/** `songViews` omits the songs that already have a view on this phone. */
export interface ImportReview extends Omit<FileContents, 'songs' | 'setlists'> {
  candidates: ImportCandidate[];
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

async function buildSongCandidates(
  { database, userId }: Library,
  songs: readonly SongDraft[],
): Promise<SongCandidate[]> {
  const candidates: SongCandidate[] = [];
  for (const chunk of splitIntoChunks(songs, SONGS_PER_QUERY)) {
    const foldedTitles = chunk.map((song) => foldText(song.title));
    const librarySongs = await database.read((executor) => listSongsByTitle(executor, userId, foldedTitles));
    for (const song of chunk) {
      const duplicate = findDuplicate(song, librarySongs);
      const hasDifferentBody = duplicate !== undefined && duplicate.body !== song.body;
      candidates.push({
        kind: 'song',
        key: `song:${candidates.length}`,
        song,
        existingId: duplicate?.id,
        semitonesAboveExisting: duplicate ? getSemitonesAbove(song, duplicate) : 0,
        existingRewriteSemitones: duplicate?.rewriteSemitones,
        hasDifferentBody,
      });
    }
  }
  return candidates;
}

function getSetlistIdentity({ name, date }: SetlistFields): string {
  return `${date}:${foldText(name)}`;
}

async function buildSetlistCandidates(
  { database }: Library,
  setlists: readonly SetlistDraft[],
): Promise<SetlistCandidate[]> {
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
  { songs, setlists, songViews, ...contents }: FileContents,
): Promise<ImportReview> {
  const { database, userId } = library;
  const candidates = [
    ...(await buildSetlistCandidates(library, setlists)),
    ...(await buildSongCandidates(library, songs)),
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
  return candidate.existingId === undefined;
}

function isChangedSong(candidate: ImportCandidate): boolean {
  return candidate.kind === 'song' && candidate.hasDifferentBody;
}

/** Returns the candidates that the library already has. Songs with a different body come first: they need a decision. */
export function listDuplicateCandidates(candidates: readonly ImportCandidate[]): ImportCandidate[] {
  const duplicates = candidates.filter((candidate) => !isNewCandidate(candidate));
  return [
    ...duplicates.filter(isChangedSong),
    ...duplicates.filter((candidate) => !isChangedSong(candidate)),
  ];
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
