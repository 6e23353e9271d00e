import { hash } from 'node:crypto';

import { API_PATHS, buildManifestEtag, type Manifest, type ServerMessage } from '@setlist/protocol';

import {
  buildAddItems,
  buildCreateSong,
  createArtist,
  createBand,
  createSetlist,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { openAuthenticatedSocket } from '../../test/test-socket.ts';

const testServer = setUpTestServer();

/** Adds songs of one artist, which are new to the band, to a setlist. Returns a member's state before and messages after. */
async function shareNewSongs(songCount: number) {
  const [owner, member] = [await testServer.signIn(), await testServer.signIn()];
  const { setlistId } = await createSetlist(owner, await createBand(owner, member));
  const artistId = await createArtist(owner);
  const songs = Array.from({ length: songCount }, () => buildCreateSong({ artistId }));
  await owner.applyMutations(...songs);
  const socket = await openAuthenticatedSocket(testServer, member);
  await socket.drainMessages();
  const manifest = await member.fetchManifest();

  await owner.applyMutations(
    buildAddItems(
      setlistId,
      songs.map(({ songId }) => songId),
    ),
  );
  return { member, manifest, messages: await socket.drainMessages() };
}

/** Returns the ETag of a phone that had `manifest` and has fetched the documents that `messages` name. */
function computeEtag(manifest: Manifest, messages: ServerMessage[]) {
  const namedVersions = messages.flatMap((message) =>
    message.type === 'documentsChanged'
      ? message.documentIds.map((id, index) => [id, message.versions![index]])
      : [],
  );
  const versions = { ...manifest, ...Object.fromEntries(namedVersions) };
  return buildManifestEtag(hash('sha256', JSON.stringify(versions, Object.keys(versions).sort())));
}

test.each([1, 100])(
  'a member who fetches the named documents of %i new songs gets a 304',
  async (songCount) => {
    const { member, manifest, messages } = await shareNewSongs(songCount);

    const headers = { 'if-none-match': computeEtag(manifest, messages) };
    const response = await member.sendRequest({ url: API_PATHS.manifest, headers });

    expect(new Set(messages.map(({ type }) => type))).toEqual(new Set(['documentsChanged']));
    expect(response.statusCode).toBe(304);
  },
);

test('a member is told to compare the manifest after 101 new songs', async () => {
  expect((await shareNewSongs(101)).messages).toEqual([{ type: 'manifestChanged' }]);
});
