import { randomUUID } from 'node:crypto';
import {
  EMPTY_SONG_FIELDS,
  type Artist,
  type Band,
  type BandMember,
  type HeadingItem,
  type Profile,
  type RepertoireEntry,
  type Setlist,
  type Song,
  type SongConflict,
  type SongItem,
  type SongPage,
  type ShareLink,
} from '@setlist/protocol';

/** The signed-in user of `renderSignedInApp`, and the default owner of what these functions build. */
export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';

function buildLifecycle() {
  return { id: randomUUID(), createdAt: Date.now(), deletedAt: null };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    displayName: 'Ana',
    locale: 'system',
    theme: 'system',
    preferFlats: false,
    createdAt: Date.now(),
    formerBandShares: [],
    ...overrides,
  };
}

export function buildArtist(overrides: Partial<Artist> = {}): Artist {
  return { ...buildLifecycle(), ownerId: USER_ID, name: 'The Lanterns', ...overrides };
}

export function buildSong(overrides: Partial<Song> = {}): Song {
  return {
    ...EMPTY_SONG_FIELDS,
    ...buildLifecycle(),
    ownerId: USER_ID,
    title: 'Rain Road',
    originalKey: 'G',
    body: 'G D/F# Em7 C(add9)',
    source: 'manual',
    isErased: false,
    rewriteSemitones: 0,
    rewrites: [],
    replacedSheetHashes: [],
    ...overrides,
  };
}

/** Returns a page whose image is neither on the phone nor on the server. */
export function buildPage(overrides: Partial<SongPage> = {}): SongPage {
  const id = randomUUID();
  const hash = id.replaceAll('-', '').repeat(2);
  return { id, hash, byteCount: 1000, width: 600, height: 800, rotation: 0, ...overrides };
}

export function buildSongConflict(song: Song, overrides: Partial<SongConflict> = {}): SongConflict {
  return {
    ...buildLifecycle(),
    songId: song.id,
    body: 'G C D',
    originalKey: 'G',
    writtenCapoFret: 0,
    ...overrides,
  };
}

export function buildSongItem(song: Song, overrides: Partial<SongItem> = {}): SongItem {
  return { id: randomUUID(), kind: 'song', songId: song.id, keyOverride: 0, note: null, ...overrides };
}

export function buildHeadingItem(overrides: Partial<HeadingItem> = {}): HeadingItem {
  return { id: randomUUID(), kind: 'heading', title: 'Set 1', durationSeconds: null, ...overrides };
}

export function buildSetlist(overrides: Partial<Setlist> = {}): Setlist {
  return {
    ...buildLifecycle(),
    ownerId: USER_ID,
    bandId: null,
    name: 'Harbor Festival',
    kind: 'show',
    date: null,
    startTime: null,
    venue: null,
    lineup: [],
    recentEdits: [],
    shareLink: null,
    notes: null,
    items: [],
    ...overrides,
  };
}

export function buildShareLink(overrides: Partial<ShareLink> = {}): ShareLink {
  return { token: 'Zk3vQ8mT1xLp7RbN4wYs2A', createdBy: USER_ID, createdAt: Date.now(), ...overrides };
}

export function buildMember(overrides: Partial<BandMember> = {}): BandMember {
  return {
    userId: OTHER_USER_ID,
    displayName: 'Bruno',
    role: 'member',
    joinedAt: Date.now(),
    allowsShareLinks: false,
    hasAnsweredShareLinks: false,
    ...overrides,
  };
}

/** Both test users are members. Pass `ownerId: OTHER_USER_ID` to make the signed-in user a plain member. */
export function buildBand({ ownerId = USER_ID, ...overrides }: Partial<Band> = {}): Band {
  const members = [buildMember({ userId: USER_ID, displayName: 'Ana' }), buildMember()].map(
    (member): BandMember => ({ ...member, role: member.userId === ownerId ? 'owner' : 'member' }),
  );
  return {
    id: randomUUID(),
    name: 'North',
    ownerId,
    inviteCode: 'K7QD4XNP',
    songReplacements: [],
    createdAt: Date.now(),
    members,
    ...overrides,
  };
}

export function buildEntry(
  band: Band,
  song: Song,
  overrides: Partial<RepertoireEntry> = {},
): RepertoireEntry {
  return {
    bandId: band.id,
    songId: song.id,
    addedBy: song.ownerId,
    addedAt: Date.now(),
    score: 0,
    ownVote: 0,
    ...overrides,
  };
}
