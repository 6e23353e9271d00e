import { randomUUID } from 'node:crypto';
import {
  API_PATHS,
  EMPTY_SONG_FIELDS,
  pickSheet,
  type Sheet,
  type SetlistFields,
  type SongFields,
} from '@setlist/protocol';
import type { Account } from './account.ts';

const DEFAULT_SONG_FIELDS = {
  ...EMPTY_SONG_FIELDS,
  title: 'Rain Road',
  originalKey: 'G',
  body: 'G D/F# Em7 C(add9)',
};
const DEFAULT_SETLIST_FIELDS: SetlistFields = {
  name: 'Friday Show',
  kind: 'show',
  date: null,
  startTime: null,
  venue: null,
  notes: null,
};

/** Creates a song on the server and returns its id. */
export async function seedSong(account: Account, fields: Partial<SongFields> = {}) {
  const songId = randomUUID();
  await account.sendMutations([
    { name: 'createSong', songId, source: 'manual', fields: { ...DEFAULT_SONG_FIELDS, ...fields } },
  ]);
  return songId;
}

/** Suggests the song's sheet with `changes`, and returns the suggestion's id. */
export async function seedSuggestion(
  author: Account,
  {
    bandId,
    songId,
    message = null,
    ...changes
  }: { bandId: string; songId: string; message?: string | null } & Partial<Sheet>,
) {
  const suggestionId = randomUUID();
  const baseSheet = pickSheet((await author.fetchContent('song', songId))!);
  const fields = { baseSheet, proposedSheet: { ...baseSheet, ...changes }, message };
  await author.sendMutations([{ name: 'createSongSuggestion', suggestionId, bandId, songId, fields }]);
  return suggestionId;
}

type SetlistSeed = Partial<SetlistFields> & { bandId?: string | null; songIds?: string[] };

/** Creates a setlist of `songIds` on the server and returns its id. */
export async function seedSetlist(
  account: Account,
  { bandId = null, songIds = [], ...fields }: SetlistSeed = {},
) {
  const setlistId = randomUUID();
  const items = songIds.map((songId) => ({
    id: randomUUID(),
    kind: 'song' as const,
    songId,
    keyOverride: 0,
    note: null,
  }));
  await account.sendMutations([
    { name: 'createSetlist', setlistId, bandId, fields: { ...DEFAULT_SETLIST_FIELDS, ...fields } },
    { name: 'addSetlistItems', setlistId, afterItemId: null, items },
  ]);
  return setlistId;
}

interface BandSeed {
  name?: string;
  members?: Account[];
  /** Songs of the owner to add to the repertoire. */
  songIds?: string[];
}

/** Creates a band on the server and returns its id and invite code. */
export async function seedBand(
  owner: Account,
  { name = 'North', members = [], songIds = [] }: BandSeed = {},
) {
  const bandId = randomUUID();
  await owner.sendMutations([
    { name: 'createBand', bandId, fields: { name } },
    ...songIds.map((songId) => ({ name: 'addRepertoireEntry' as const, bandId, songId })),
  ]);
  const inviteCode = (await owner.fetchContent('band', bandId))!.inviteCode!;
  for (const member of members) await member.postRequest(API_PATHS.memberships, { inviteCode });
  return { bandId, inviteCode };
}
