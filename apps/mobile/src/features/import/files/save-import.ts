import { getShortestShift } from '@setlist/chords';
import type { MutationInput, SetlistItem, SongPage } from '@setlist/protocol';
import {
  convertDraftToSongFields,
  type ImportError,
  type SetlistDraft,
  type SongDraft,
  type SongViewDraft,
} from '@setlist/song-formats';
import { partition } from 'es-toolkit/array/partition';

import type { OptionalName, ResolvedArtists } from '../../../data/artists/resolve-artist-names.ts';
import type { TaskOptions } from '../../../data/run-steps.ts';
import type { BackupSongView } from '../../../data/song-views/song-view-queries.ts';
import { buildCreationMutations } from '../../../data/songs/song-creation.ts';
import { splitIntoChunks } from '../../../database/chunks.ts';
import type { Ids } from '../../../services/ids.ts';
import { buildLineupMutations, createGuestIdLookup, type GuestIdLookup } from './import-lineup.ts';
import type { ImportCounts, ImportReview, SongCandidate } from './import-review.ts';
import { buildFinalSong, listPendingPageIndexes, storePdfPages, type PageTarget } from './store-pdf-pages.ts';

/** Small enough that the screen handles touches between the statements of a transaction. */
const RECORDS_PER_TRANSACTION = 50;

export interface SaveProgress extends ImportCounts {
  storedPageCount: number;
  /** The number of PDF pages that the whole save renders. */
  totalPageCount: number;
}

interface SaveResult extends ImportCounts {
  /** The PDFs whose pages could not be rendered. */
  failures: ImportError[];
}

export interface ImportTarget extends PageTarget {
  ids: Ids;
  resolveArtists: (names: readonly OptionalName[]) => Promise<ResolvedArtists>;
  commitMutations: (inputs: readonly MutationInput[]) => Promise<void>;
  addSongViews: (views: readonly BackupSongView[]) => Promise<void>;
}

/** The library's song that each draft was saved as, or was skipped for. */
type SavedSongs = Map<
  SongDraft,
  { id: string | undefined; semitonesToDraft: number; rewriteSemitones?: number }
>;

/** Returns the shortest shift that equals `keyOverride` plus `semitones`. Adding 0 keeps `keyOverride` as it is. */
function shiftKeyOverride(keyOverride: number, semitones: number): number {
  return semitones === 0 ? keyOverride : getShortestShift(keyOverride + semitones);
}

/** An item whose song was neither saved nor already in the library is omitted. */
function buildSetlistMutations(
  setlist: SetlistDraft,
  savedSongs: SavedSongs,
  ids: Ids,
  getGuestId: GuestIdLookup,
): MutationInput[] {
  const { name, kind, date, startTime = null, venue = null, notes, items } = setlist;
  const setlistId = ids.createId();
  const savedItems = items.flatMap((item): SetlistItem[] => {
    if (item.kind === 'heading') return [{ ...item, id: ids.createId() }];
    const { song, singerName, ...itemFields } = item;
    const savedSong = savedSongs.get(song);
    if (!savedSong?.id) return [];
    const keyOverride = shiftKeyOverride(item.keyOverride, savedSong.semitonesToDraft);
    return [
      {
        ...itemFields,
        id: ids.createId(),
        songId: savedSong.id,
        singerId: singerName && getGuestId(singerName),
        keyOverride,
        rewriteSemitones: savedSong.rewriteSemitones,
      },
    ];
  });
  return [
    { name: 'createSetlist', setlistId, bandId: null, fields: { name, kind, date, startTime, venue, notes } },
    { name: 'addSetlistItems', setlistId, afterItemId: null, items: savedItems },
    ...buildLineupMutations(setlistId, setlist, getGuestId),
  ];
}

/** Returns a view for the song that it was saved as or skipped for, and for its own id, which a bandmate's song keeps. */
function buildSongViews({ songId, song, view }: SongViewDraft, savedSongs: SavedSongs): BackupSongView[] {
  const savedSong = song && savedSongs.get(song);
  if (!savedSong?.id) return [{ ...view, songId }];
  // A transposition of 0 chooses no key, so it follows the library's song.
  const transpose = view.transpose && shiftKeyOverride(view.transpose, savedSong.semitonesToDraft);
  return [
    { ...view, songId: savedSong.id, transpose },
    { ...view, songId },
  ];
}

/**
 * Saves the candidates of `review` that have one of `selectedKeys`, songs before setlists, in many transactions.
 * A song is saved only after all its pages are stored. After an abort or a failed write the finished transactions stay,
 * and a new review finds them as duplicates.
 */
export async function saveImport(
  target: ImportTarget,
  review: ImportReview,
  selectedKeys: ReadonlySet<string>,
  { signal, onProgress }: TaskOptions<SaveProgress>,
): Promise<SaveResult> {
  const { ids, resolveArtists, commitMutations, addSongViews } = target;
  const songCandidates = review.candidates.filter((candidate) => candidate.kind === 'song');
  const setlistCandidates = review.candidates.filter((candidate) => candidate.kind === 'setlist');
  const isSelected = (candidate: { key: string }): boolean => selectedKeys.has(candidate.key);
  const savedSongs: SavedSongs = new Map(
    songCandidates.map(({ song, existingId, semitonesAboveExisting, existingRewriteSemitones }) => [
      song,
      {
        id: existingId,
        semitonesToDraft: semitonesAboveExisting,
        rewriteSemitones: existingRewriteSemitones,
      },
    ]),
  );
  const [pdfCandidates, readyCandidates] = partition(
    songCandidates.filter(isSelected),
    (candidate) => listPendingPageIndexes(candidate).length > 0,
  );
  const totalPageCount = pdfCandidates.flatMap(listPendingPageIndexes).length;
  const progress: SaveProgress = { songCount: 0, setlistCount: 0, storedPageCount: 0, totalPageCount };

  function advanceProgress(name: keyof SaveProgress, count: number): void {
    progress[name] += count;
    onProgress({ ...progress });
  }

  async function saveSongs(candidates: readonly SongCandidate[], storedPages?: SongPage[]): Promise<void> {
    const { getArtistId, mutations } = await resolveArtists(candidates.map(({ song }) => song.artistName));
    for (const candidate of candidates) {
      const songId = ids.createId();
      savedSongs.set(candidate.song, { id: songId, semitonesToDraft: 0 });
      const song = buildFinalSong(candidate, storedPages);
      const fields = convertDraftToSongFields(song, getArtistId(song.artistName));
      mutations.push(...buildCreationMutations({ songId, source: song.source ?? 'file', fields }, song.note));
    }
    await commitMutations(mutations);
    advanceProgress('songCount', candidates.length);
  }

  for (const chunk of splitIntoChunks(readyCandidates, RECORDS_PER_TRANSACTION)) {
    if (signal.aborted) return { ...progress, failures: [] };
    await saveSongs(chunk);
  }
  const failures = await storePdfPages(target, pdfCandidates, {
    signal,
    onPageStored: () => advanceProgress('storedPageCount', 1),
    saveSong: (candidate, pages) => saveSongs([candidate], pages),
  });

  for (const { song, earlierSong, semitonesAboveExisting } of songCandidates) {
    if (!earlierSong || savedSongs.get(song)?.id) continue;
    savedSongs.set(song, { id: savedSongs.get(earlierSong)?.id, semitonesToDraft: semitonesAboveExisting });
  }

  const getGuestId = createGuestIdLookup(ids);
  for (const { setlist } of setlistCandidates.filter(isSelected)) {
    if (signal.aborted) return { ...progress, failures };
    await commitMutations(buildSetlistMutations(setlist, savedSongs, ids, getGuestId));
    advanceProgress('setlistCount', 1);
  }

  await addSongViews(review.songViews.flatMap((songView) => buildSongViews(songView, savedSongs)));

  const songArtistNames = new Set(songCandidates.map(({ song }) => song.artistName));
  const unusedArtistNames = review.artistNames.filter((name) => !songArtistNames.has(name));
  for (const chunk of splitIntoChunks(unusedArtistNames, RECORDS_PER_TRANSACTION)) {
    await commitMutations((await resolveArtists(chunk)).mutations);
  }
  return { ...progress, failures };
}
