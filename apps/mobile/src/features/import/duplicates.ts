import { extractLyrics } from '@setlist/chords';
import { foldText } from '@setlist/protocol';
import {
  convertDraftToSongFields,
  type PastedSongDraft,
  type SetlistDraft,
  type SongDraft,
} from '@setlist/song-formats';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { pick } from 'es-toolkit/object/pick';

import type { SetlistDetail } from '../../data/setlists/setlist-items.ts';
import type { LibrarySong } from '../../data/songs/duplicate-queries.ts';

/** What a backup restores, apart from the names, the body and the note. */
const BACKUP_FIELD_NAMES = [
  'originalKey',
  'writtenCapoFret',
  'bpm',
  'durationSeconds',
  'timeSignature',
  'tags',
  'referenceUrl',
  'pages',
  'sectionOrder',
] as const;

function isFromBackup(song: PastedSongDraft): boolean {
  return song.source !== undefined;
}

function hasOtherPages({ pages = [] }: PastedSongDraft, librarySong: LibrarySong): boolean {
  return pages.some(({ hash }) => !librarySong.pages.some((page) => page.hash === hash));
}

/** Returns whether skipping `song` for `librarySong` leaves out a body, a note, a page or, from a backup, any field. */
export function isSongDifferent(song: PastedSongDraft, librarySong: LibrarySong): boolean {
  if (song.body !== librarySong.body || (song.note && song.note !== librarySong.note)) return true;
  if (!isFromBackup(song)) return hasOtherPages(song, librarySong);
  const fields = convertDraftToSongFields(song, null);
  return !isEqual(pick(fields, BACKUP_FIELD_NAMES), pick(librarySong, BACKUP_FIELD_NAMES));
}

/** A duplicate has the same title, and the same artist or the same body. The most similar one is preferred. */
export function findDuplicate(
  song: PastedSongDraft,
  librarySongs: readonly LibrarySong[],
): LibrarySong | undefined {
  const foldedTitle = foldText(song.title ?? '');
  const foldedArtistName = foldText(song.artistName ?? '');
  const hasSameBody = (candidate: LibrarySong): boolean =>
    candidate.body === song.body && !hasOtherPages(song, candidate);
  const titleMatches = librarySongs.filter((candidate) => candidate.foldedTitle === foldedTitle);
  const artistMatches = titleMatches.filter(
    (candidate) => (candidate.foldedArtistName ?? '') === foldedArtistName,
  );
  return (
    artistMatches.find((candidate) => !isSongDifferent(song, candidate)) ??
    artistMatches.find(hasSameBody) ??
    titleMatches.find(hasSameBody) ??
    artistMatches[0]
  );
}

/** Returns the letters of the lyrics, which are the same in any file format and key, or else the first page. */
function getLyricsKey({ body, pages }: SongDraft): string | undefined {
  return foldText(extractLyrics(body)).replace(/\P{L}/gu, '') || body || pages?.[0]?.hash;
}

/**
 * Returns a function that takes the songs of one import in order, and returns the earlier song that each repeats:
 * one with the same title, and the same artist or the same lyrics. A hymnal has different songs of one title and no
 * artist, so a missing artist is no match. A backup is restored as it was, copies included.
 */
export function createRepeatFinder(): (song: SongDraft) => SongDraft | undefined {
  const firstSongsByTitle = new Map<string, SongDraft>();
  const songsByIdentity = new Map<string, SongDraft>();

  function registerSong(song: SongDraft, title: string): SongDraft | undefined {
    const identities = [foldText(song.artistName ?? ''), getLyricsKey(song)]
      .filter(Boolean)
      .map((text) => `${title}\n${text}`);
    const earlierSong = identities.map((identity) => songsByIdentity.get(identity)).find(Boolean);
    for (const identity of identities) {
      if (!songsByIdentity.has(identity)) songsByIdentity.set(identity, earlierSong ?? song);
    }
    return earlierSong;
  }

  return (song) => {
    if (isFromBackup(song)) return undefined;
    const title = foldText(song.title);
    const firstSong = firstSongsByTitle.get(title);
    // Extracting the lyrics parses the sheet, so it waits until a title occurs again.
    if (!firstSong) {
      firstSongsByTitle.set(title, song);
      return undefined;
    }
    registerSong(firstSong, title);
    return registerSong(song, title);
  };
}

/** Returns the values of each item that an import restores. A removed song is not in a backup. */
function listItemValues({ items }: SetlistDraft | SetlistDetail): unknown[] {
  return items.flatMap((item): unknown[] => {
    if (item.kind === 'heading') return [[item.title, item.durationSeconds]];
    return item.song ? [[foldText(item.song.title), item.keyOverride, item.note]] : [];
  });
}

export function isSetlistDifferent(setlist: SetlistDraft, librarySetlist: SetlistDetail): boolean {
  const hasOtherNotes = Boolean(setlist.notes) && setlist.notes !== librarySetlist.notes;
  return hasOtherNotes || !isEqual(listItemValues(setlist), listItemValues(librarySetlist));
}
