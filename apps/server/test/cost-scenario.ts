import { API_PATHS, LIMITS } from '@setlist/protocol';

import type { ApiClient } from '../dev/api-client.ts';
import type { Clock } from '../src/clock.ts';
import { runCleanup } from '../src/operations/cleanup.ts';
import type { Services } from '../src/services.ts';
import { resolveShareLink } from '../src/setlists/share-link-access.ts';
import {
  buildAddItems,
  buildCreateSetlist,
  buildCreateSong,
  buildSetConsent,
  buildUpdateDisplayName,
  buildUpdateNote,
  buildUpdateSong,
  createArtist,
  createBand,
  createSetlist,
  createSong,
} from './builders.ts';
import type { TestServer } from './test-server.ts';

const REPERTOIRE_SIZE = 200;

/** Creates a user with `songCount` songs, of which the first 200 are in the repertoire of a band of two. */
export async function createLibrary(testServer: TestServer, songCount: number) {
  const [client, bandmate] = [await testServer.signIn(), await testServer.signIn()];
  const bandId = await createBand(client, bandmate);
  const artistId = await createArtist(client);
  const songs = Array.from({ length: songCount }, () => buildCreateSong({ artistId }));
  const songIds = songs.map(({ songId }) => songId);
  const sharedIds = songIds.slice(0, REPERTOIRE_SIZE);
  await client.applyMutations(
    ...songs,
    ...sharedIds.map((songId) => ({ name: 'addRepertoireEntry', bandId, songId }) as const),
  );
  const { setlistId } = await createSetlist(client, bandId, songIds.slice(0, 20));
  return { testServer, client, bandmate, bandId, setlistId, songIds, songId: songIds[0]! };
}

export type Library = Awaited<ReturnType<typeof createLibrary>>;

/** Prepares a request, and returns the function that sends it. Only that function is measured. */
type PrepareRequest = (library: Library) => Promise<() => Promise<unknown>>;

async function sendRequest(
  client: ApiClient,
  expectedStatus: number,
  options: Parameters<ApiClient['sendRequest']>[0],
) {
  const response = await client.sendRequest(options);
  if (response.statusCode !== expectedStatus) {
    throw new Error(`expected status ${expectedStatus}, received ${response.statusCode}`);
  }
  return response;
}

async function prepareComparison({ client }: Library) {
  const { headers } = await sendRequest(client, 200, { url: API_PATHS.manifest });
  return () =>
    sendRequest(client, 304, { url: API_PATHS.manifest, headers: { 'if-none-match': headers.etag } });
}

export async function joinNewMember({ testServer, client, bandId }: Library) {
  const member = await testServer.signIn();
  await member.joinBand(bandId, client);
  return member;
}

export const MEASURED_REQUESTS = {
  'Manifest, unchanged': prepareComparison,
  'Saving a note':
    async ({ client, songId }) =>
    () =>
      client.applyMutations(buildUpdateNote(songId, 'Slower')),
  'Manifest, first comparison after an edit': async (library) => {
    const compareManifest = await prepareComparison(library);
    await createSong(library.bandmate);
    return compareManifest;
  },
  'Manifest, whole':
    async ({ client }) =>
    () =>
      client.fetchManifest(),
  "A bandmate's manifest, whole":
    async ({ bandmate }) =>
    () =>
      bandmate.fetchManifest(),
  'Query of 100 shared songs':
    async ({ bandmate, songIds }) =>
    () =>
      bandmate.queryDocuments(songIds.slice(0, LIMITS.documentsPerQuery).map((id) => `song:${id}`)),
  'Query of a band, setlist, entry and profile':
    async ({ client, bandId, setlistId, songId }) =>
    () =>
      client.queryDocuments([
        `band:${bandId}`,
        `setlist:${setlistId}`,
        `repertoireEntry:${bandId}:${songId}`,
        `profile:${client.userId}`,
      ]),
  'A vote':
    async ({ client, bandId, songId }) =>
    () =>
      client.applyMutations({ name: 'setVote', bandId, songId, value: 1 }),
  'Editing a shared song':
    async ({ client, songId }) =>
    () =>
      client.applyMutations(buildUpdateSong(songId, { bpm: 90 })),
  'Batch of 100 new songs':
    async ({ bandmate }) =>
    () =>
      bandmate.applyMutations(...Array.from({ length: LIMITS.mutationsPerBatch }, () => buildCreateSong())),
  'A setlist of 20 shared songs':
    async ({ client, bandId, songIds }) =>
    () => {
      const creation = buildCreateSetlist(bandId);
      return client.applyMutations(creation, buildAddItems(creation.setlistId, songIds.slice(0, 20)));
    },
  'Sharing a song': async ({ bandmate, bandId }) => {
    const songId = await createSong(bandmate);
    return () => bandmate.applyMutations({ name: 'addRepertoireEntry', bandId, songId });
  },
  'Unsharing a song': async ({ bandmate, bandId }) => {
    const songId = await createSong(bandmate);
    await bandmate.applyMutations({ name: 'addRepertoireEntry', bandId, songId });
    return () => bandmate.applyMutations({ name: 'unshareSong', bandId, songId, setlistIds: [] });
  },
  'Creating a share link': async ({ client, bandId, songIds }) => {
    const { setlistId } = await createSetlist(client, bandId, songIds.slice(0, 20));
    return () => client.createShareLink(setlistId);
  },
  'Resolving a share link': async ({ testServer: { database, clock }, client, setlistId }) => {
    const token = await client.createShareLink(setlistId);
    return () => resolveShareLink(database, token, clock.getTime());
  },
  'Revoking a share link': async ({ client, setlistId }) => {
    const token = await client.createShareLink(setlistId);
    return () => client.revokeShareLink(setlistId, token);
  },
  'Allowing share links':
    async ({ bandmate, bandId }) =>
    () =>
      bandmate.applyMutations(buildSetConsent(bandId, true)),
  'A display name':
    async ({ client }) =>
    () =>
      client.applyMutations(buildUpdateDisplayName('Ana')),
  'Signing in':
    async ({ testServer, client }) =>
    () =>
      testServer.signIn(client.email),
  'Joining a band': async ({ testServer, client, bandId }) => {
    const member = await testServer.signIn();
    return () => member.joinBand(bandId, client);
  },
  'Leaving a band': async (library) => {
    const member = await joinNewMember(library);
    return () => member.applyMutations({ name: 'leaveBand', bandId: library.bandId });
  },
  'Deleting an account': async (library) => {
    const member = await joinNewMember(library);
    await createSetlist(member, library.bandId, [await createSong(member)]);
    return () => sendRequest(member, 200, { method: 'DELETE', url: API_PATHS.account });
  },
  'The hourly cleanup':
    async ({ testServer: { database, clock, server } }) =>
    () =>
      runCleanup({ database, clock: clock as Clock, log: server.log } as Services),
} satisfies Record<string, PrepareRequest>;

export type RequestName = keyof typeof MEASURED_REQUESTS;
