import { randomUUID } from 'node:crypto';

import {
  buildSongChanges,
  EMPTY_SONG_FIELDS,
  pickSheet,
  type MutationInput,
  type SetlistFields,
  type SongFields,
  type SongItem,
  type SyncDocument,
} from '@setlist/protocol';

import type { ApiClient } from '../dev/api-client.ts';
import type { TestServer } from './test-server.ts';

export const SONG_FIELDS: SongFields = {
  ...EMPTY_SONG_FIELDS,
  title: 'Rain Road',
  body: 'G D/F# Em7 C(add9)',
  originalKey: 'G',
};

export function buildCreateSong(fields?: Partial<SongFields>) {
  return {
    name: 'createSong',
    songId: randomUUID(),
    source: 'manual',
    fields: { ...SONG_FIELDS, ...fields },
  } satisfies MutationInput;
}

/** Returns the edit of a form that was opened with the values `base`. */
export function buildUpdateSong(songId: string, edited: Partial<SongFields>, base?: Partial<SongFields>) {
  return {
    name: 'updateSong',
    songId,
    changes: buildSongChanges({ ...SONG_FIELDS, ...base }, edited),
  } satisfies MutationInput;
}

export function buildUpdateNote(songId: string, value: string, base = '') {
  return { name: 'updateSongNote', songId, changes: { text: { value, base } } } satisfies MutationInput;
}

export function buildUpdateDisplayName(value: string) {
  return { name: 'updateProfile', changes: { displayName: { value, base: '' } } } satisfies MutationInput;
}

export function buildCreateArtist(name = 'The Lanterns') {
  return { name: 'createArtist', artistId: randomUUID(), fields: { name } } satisfies MutationInput;
}

export function buildCreateBand() {
  return { name: 'createBand', bandId: randomUUID(), fields: { name: 'North' } } satisfies MutationInput;
}

export function buildCreateSetlist(bandId: string | null = null, fields?: Partial<SetlistFields>) {
  return {
    name: 'createSetlist',
    setlistId: randomUUID(),
    bandId,
    fields: {
      name: 'Harbor Festival',
      kind: 'show',
      date: null,
      startTime: null,
      venue: null,
      notes: null,
      ...fields,
    },
  } satisfies MutationInput;
}

export function buildSongItem(songId: string = randomUUID()): SongItem {
  return { id: randomUUID(), kind: 'song', songId, keyOverride: 0, note: null };
}

export function buildAddItems(setlistId: string, songIds: string[], afterItemId: string | null = null) {
  return {
    name: 'addSetlistItems',
    setlistId,
    afterItemId,
    items: songIds.map((songId) => buildSongItem(songId)),
  } satisfies MutationInput;
}

export function buildAnswer(setlistId: string, performerId: string) {
  return { name: 'setAttendance', setlistId, performerId, attendance: 'accepted' } satisfies MutationInput;
}

/** Returns the upload of `document` with `content` and `envelope` values replaced. */
export function buildUpload(document: SyncDocument | undefined, content?: object, envelope?: object) {
  const uploaded = {
    ...document,
    ...envelope,
    content: { ...document!.content, ...content },
  } as SyncDocument;
  return { name: 'uploadDocument', document: uploaded } satisfies MutationInput;
}

export async function createSong(client: ApiClient, fields?: Partial<SongFields>): Promise<string> {
  const mutation = buildCreateSong(fields);
  await client.applyMutations(mutation);
  return mutation.songId;
}

export async function createArtist(client: ApiClient, name?: string): Promise<string> {
  const mutation = buildCreateArtist(name);
  await client.applyMutations(mutation);
  return mutation.artistId;
}

/** Edits the sheet from a stale base, and returns the id of the conflict that holds the replaced sheet. */
export async function createConflict(client: ApiClient, songId: string) {
  const [result] = await client.sendBatch([buildUpdateSong(songId, { body: 'Am F' }, { body: 'stale' })]);
  return result!.documentIds[1]!.replace('songConflict:', '');
}

export async function createSetlist(client: ApiClient, bandId: string | null = null, songIds: string[] = []) {
  const creation = buildCreateSetlist(bandId);
  const addition = buildAddItems(creation.setlistId, songIds);
  await client.applyMutations(creation, addition);
  return { setlistId: creation.setlistId, itemIds: addition.items.map(({ id }) => id) };
}

export async function createBand(owner: ApiClient, ...members: ApiClient[]): Promise<string> {
  const mutation = buildCreateBand();
  await owner.applyMutations(mutation);
  for (const member of members) await member.joinBand(mutation.bandId, owner);
  return mutation.bandId;
}

/** Creates a band of two in whose repertoire `member` has put a song with an artist. */
export async function createBandWithSharedSong(testServer: TestServer) {
  const [owner, member] = await Promise.all([testServer.signIn(), testServer.signIn()]);
  const bandId = await createBand(owner, member);
  const artistId = await createArtist(member);
  const songId = await createSong(member, { artistId });
  await member.applyMutations({ name: 'addRepertoireEntry', bandId, songId });
  return { owner, member, bandId, artistId, songId, entryDocumentId: `repertoireEntry:${bandId}:${songId}` };
}

export function buildCreateSuggestion(bandId: string, songId: string, body = 'G D/F# Em7 Am7') {
  const baseSheet = pickSheet(SONG_FIELDS);
  return {
    name: 'createSongSuggestion',
    suggestionId: randomUUID(),
    bandId,
    songId,
    fields: { baseSheet, proposedSheet: { ...baseSheet, body }, message: 'As on the recording' },
  } satisfies MutationInput;
}

export function buildReplaceSong(bandId: string, songId: string, replacementId: string) {
  return { name: 'replaceBandSong', bandId, songId, replacementId, setlistIds: [] } satisfies MutationInput;
}

export function buildSetRole(
  bandId: string,
  { userId }: { userId: string },
  role: 'admin' | 'member' = 'admin',
) {
  return { name: 'setMemberRole', bandId, userId, role } satisfies MutationInput;
}

export function buildSetConsent(bandId: string, allowsShareLinks: boolean) {
  return { name: 'setShareLinkConsent', bandId, allowsShareLinks } satisfies MutationInput;
}

export async function fetchItemIds(client: ApiClient, setlistId: string) {
  return (await client.fetchContent('setlist', setlistId))!.items.map(({ id }) => id);
}

export async function fetchConflictBodies(client: ApiClient) {
  const documentIds = Object.keys(await client.fetchManifest()).filter((id) =>
    id.startsWith('songConflict:'),
  );
  const { documents } = await client.queryDocuments(documentIds);
  return documents.flatMap((document) => (document.kind === 'songConflict' ? [document.content.body] : []));
}
