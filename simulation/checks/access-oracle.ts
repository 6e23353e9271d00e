import {
  documentSchema,
  EMPTY_SONG_FIELDS,
  type DocumentKind,
  type Song,
  type SyncDocument,
} from '@setlist/protocol';

import type { ServerRows } from '../server/server-rows.ts';

// A second implementation of read access, in TypeScript. The server's is in SQL.

export function isMember(rows: ServerRows, bandId: string, userId: string) {
  return rows.memberships.some((row) => row.bandId === bandId && row.userId === userId);
}

/** Returns the songs in the band's repertoire or in one of its setlists. */
export function listSharedSongs(rows: ServerRows, bandId: string) {
  const entries = rows.repertoireEntries.filter((entry) => entry.bandId === bandId);
  const items = rows.setlists.filter((setlist) => setlist.bandId === bandId).flatMap(({ items }) => items);
  const references = [...entries, ...items.filter((item) => item.kind === 'song')];
  return rows.songs.filter((song) => references.some(({ songId }) => songId === song.id));
}

function listFormerBandShares(rows: ServerRows, userId: string) {
  return rows.formerMemberships
    .filter((row) => row.userId === userId)
    .map(({ bandId, bandName }) => {
      const ownSongs = listSharedSongs(rows, bandId).filter(({ ownerId }) => ownerId === userId);
      return { bandId, bandName, songIds: ownSongs.map(({ id }) => id).sort() };
    })
    .filter(({ songIds }) => songIds.length > 0)
    .sort((first, second) => first.bandId.localeCompare(second.bandId));
}

function getRole(band: ServerRows['bands'][number], userId: string) {
  if (userId === band.ownerId) return 'owner';
  return band.roleChanges[userId]?.role === 'admin' ? 'admin' : 'member';
}

function listMembers(rows: ServerRows, band: ServerRows['bands'][number]) {
  return rows.memberships
    .filter(({ bandId }) => bandId === band.id)
    .sort((first, second) => first.joinedAt - second.joinedAt || first.userId.localeCompare(second.userId))
    .map((membership) => ({
      ...membership,
      displayName: rows.users.find(({ id }) => id === membership.userId)!.displayName,
      role: getRole(band, membership.userId),
      hasAnsweredShareLinks: membership.shareLinksAnsweredAt !== null,
    }));
}

function countVotes(rows: ServerRows, entry: { bandId: string; songId: string }, userId: string) {
  const votes = rows.votes.filter(({ bandId, songId }) => bandId === entry.bandId && songId === entry.songId);
  return {
    score: votes.reduce((score, { value }) => score + value, 0),
    ownVote: votes.find((vote) => vote.userId === userId)?.value ?? 0,
  };
}

/** Another user's deleted song is a tombstone with no content. */
function redactSong<Row extends Song>(song: Row, userId: string) {
  if (song.ownerId === userId || song.deletedAt === null) return song;
  return {
    ...song,
    ...EMPTY_SONG_FIELDS,
    source: 'manual',
    replacedSheetHashes: [],
    rewriteSemitones: 0,
    rewrites: [],
    isErased: true,
  };
}

/** The schema strips the columns of `row` that are not part of the document. */
function buildDocument<Row extends { version: string }>(kind: DocumentKind, key: string, row: Row) {
  return documentSchema.parse({ ...row, kind, documentId: `${kind}:${key}`, content: row });
}

/** Returns `document` without the fields that only a restore uses, which the intent checks cover by their effects. */
export function omitRestoreFields(document: SyncDocument) {
  const { restoredAt, ...envelope } = document;
  if (envelope.kind !== 'band') return envelope;
  const { membershipReceipt, ...content } = envelope.content;
  return { ...envelope, content };
}

/** Returns every document that `userId` may read, as that user must see it, by document id. */
export function computeReadableDocuments(rows: ServerRows, userId: string) {
  const isOwn = ({ ownerId }: { ownerId: string }) => ownerId === userId;
  const bands = rows.bands.filter(({ id }) => isMember(rows, id, userId));
  const sharedSongs = bands.flatMap(({ id }) => listSharedSongs(rows, id));
  const isSharedArtist = ({ id, ownerId }: ServerRows['artists'][number]) =>
    sharedSongs.some((song) => song.artistId === id && song.ownerId === ownerId && song.deletedAt === null);

  const documents = [
    ...rows.users
      .filter(({ id }) => id === userId)
      .map((user) =>
        buildDocument('profile', userId, { ...user, formerBandShares: listFormerBandShares(rows, userId) }),
      ),
    ...rows.artists
      .filter((artist) => isOwn(artist) || isSharedArtist(artist))
      .map((artist) => buildDocument('artist', artist.id, artist)),
    ...rows.songs
      .filter((song) => isOwn(song) || sharedSongs.includes(song))
      .map((song) => buildDocument('song', song.id, redactSong(song, userId))),
    ...rows.songNotes.filter(isOwn).map((note) => buildDocument('songNote', note.songId, note)),
    ...rows.songConflicts
      .filter(isOwn)
      .map((conflict) => buildDocument('songConflict', conflict.id, conflict)),
    ...bands.map((band) => buildDocument('band', band.id, { ...band, members: listMembers(rows, band) })),
    ...rows.repertoireEntries
      .filter(({ bandId }) => isMember(rows, bandId, userId))
      .map((entry) => ({ ...entry, ...countVotes(rows, entry, userId) }))
      .map((entry) => buildDocument('repertoireEntry', `${entry.bandId}:${entry.songId}`, entry)),
    ...rows.setlists
      .filter((setlist) =>
        setlist.bandId === null ? isOwn(setlist) : isMember(rows, setlist.bandId, userId),
      )
      .map((setlist) => buildDocument('setlist', setlist.id, setlist)),
    ...rows.songSuggestions
      .filter(({ bandId }) => isMember(rows, bandId, userId))
      .filter(({ bandId, songId }) =>
        listSharedSongs(rows, bandId).some(({ id, deletedAt }) => id === songId && deletedAt === null),
      )
      .map((row) => buildDocument('songSuggestion', row.id, { ...row, authorId: row.ownerId })),
  ];
  return new Map(documents.map((document) => [document.documentId, document]));
}
