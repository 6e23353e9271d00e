import type {
  Artist,
  Band,
  Profile,
  RepertoireEntry,
  Setlist,
  Song,
  SongConflict,
  SongNote,
  SongSuggestion,
} from '@setlist/protocol';
import { toCamelCase } from 'drizzle-orm/casing';

type Rows<Content> = (Content & { version: string })[];

/** The server's base tables. The checks use none of its views, queries or derived tables. */
export interface ServerRows {
  users: Rows<Omit<Profile, 'formerBandShares'>>;
  artists: Rows<Artist>;
  songs: Rows<Song>;
  songNotes: Rows<SongNote & { ownerId: string }>;
  songConflicts: Rows<SongConflict & { ownerId: string }>;
  songSuggestions: Rows<Omit<SongSuggestion, 'authorId'> & { ownerId: string }>;
  bands: Rows<Omit<Band, 'members'> & { roleChanges: Record<string, { role: string }> }>;
  memberships: {
    bandId: string;
    userId: string;
    joinedAt: number;
    allowsShareLinks: boolean;
    shareLinksAnsweredAt: number | null;
  }[];
  formerMemberships: { bandId: string; userId: string; bandName: string }[];
  repertoireEntries: Rows<Omit<RepertoireEntry, 'score' | 'ownVote'>>;
  votes: { bandId: string; songId: string; userId: string; value: number }[];
  setlists: Rows<Setlist>;
}

export const BASE_TABLE_NAMES = [
  'users',
  'artists',
  'songs',
  'song_notes',
  'song_conflicts',
  'song_suggestions',
  'bands',
  'memberships',
  'former_memberships',
  'repertoire_entries',
  'votes',
  'setlists',
];

function convertKeysToCamelCase(record: object) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [toCamelCase(key), value]));
}

export function parseServerRows(rowsByTableName: Record<string, object[]>): ServerRows {
  const entries = Object.entries(rowsByTableName).map(([name, rows]) => [
    toCamelCase(name),
    rows.map(convertKeysToCamelCase),
  ]);
  return Object.fromEntries(entries);
}
