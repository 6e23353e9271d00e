import { isDeepStrictEqual } from 'node:util';

import { API_PATHS, type SyncDocument } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import {
  buildAddItems,
  buildCreateSong,
  buildUpdateDisplayName,
  buildUpdateNote,
  buildUpdateSong,
  createBandWithSharedSong,
  createConflict,
  createSetlist,
  createSong,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { openAuthenticatedSocket } from '../../test/test-socket.ts';
import { MAX_DOCUMENT_IDS_PER_MESSAGE } from './change-notifications.ts';

const testServer = setUpTestServer();

/** Adds a setlist to the band, whose one song belongs to a former member and is in no repertoire. */
async function createScenario() {
  const band = await createBandWithSharedSong(testServer);
  const { owner, member, bandId, songId } = band;
  const formerMember = await testServer.signIn();
  await formerMember.joinBand(bandId, owner);
  const formerSongId = await createSong(formerMember);
  const setlist = await createSetlist(formerMember, bandId, [formerSongId]);
  await formerMember.applyMutations({ name: 'leaveBand', bandId });
  await member.applyMutations({ name: 'setVote', bandId, songId, value: 1 });
  await owner.applyMutations(buildUpdateNote(songId, 'Too slow'));
  return { ...band, ...setlist, formerMember, formerSongId, privateSongId: await createSong(member) };
}

async function fetchDocumentsById(client: ApiClient): Promise<Record<string, SyncDocument>> {
  const { documents } = await client.queryDocuments(Object.keys(await client.fetchManifest()));
  return Object.fromEntries(documents.map((document) => [document.documentId, document]));
}

/** Returns a function that reports the messages of `client` and its changed documents since this call. */
async function observeClient(client: ApiClient) {
  const socket = await openAuthenticatedSocket(testServer, client);
  await socket.drainMessages();
  const before = await fetchDocumentsById(client);
  return async () => {
    const after = await fetchDocumentsById(client);
    const changedIds = Object.keys({ ...before, ...after }).filter(
      (id) => !isDeepStrictEqual(before[id]?.content, after[id]?.content),
    );
    const unversionedIds = changedIds.filter((id) => before[id]?.version === after[id]?.version);
    return { messages: await socket.drainMessages(), changedIds, unversionedIds };
  };
}

/** `idsAndSong` also names the newly shared song, whose owner already has that version. */
type Notification = 'ids' | 'idsAndSong' | 'manifest' | 'none';
type Action = (scenario: Awaited<ReturnType<typeof createScenario>>) => Promise<unknown>;
const DELETE_ACCOUNT = { method: 'DELETE', url: API_PATHS.account } as const;

test.each<[string, Notification[], Action]>([
  [
    'a vote',
    ['ids', 'ids', 'none'],
    ({ owner, bandId, songId }) => owner.applyMutations({ name: 'setVote', bandId, songId, value: 1 }),
  ],
  [
    'editing a shared song',
    ['ids', 'ids', 'none'],
    ({ member, songId }) => member.applyMutations(buildUpdateSong(songId, { bpm: 90 })),
  ],
  [
    'editing a private song',
    ['none', 'ids', 'none'],
    ({ member, privateSongId }) => member.applyMutations(buildUpdateSong(privateSongId, { bpm: 90 })),
  ],
  ['a sheet conflict', ['ids', 'ids', 'none'], ({ member, songId }) => createConflict(member, songId)],
  [
    'a private note',
    ['none', 'ids', 'none'],
    ({ member, songId }) => member.applyMutations(buildUpdateNote(songId, 'Too fast')),
  ],
  [
    'a display name',
    ['ids', 'ids', 'none'],
    ({ member }) => member.applyMutations(buildUpdateDisplayName('Bruno')),
  ],
  [
    'a new invite code',
    ['ids', 'ids', 'none'],
    ({ owner, bandId }) => owner.postJson(API_PATHS.inviteCodes, { bandId }),
  ],
  [
    'a setlist of shared songs',
    ['ids', 'ids', 'none'],
    ({ owner, bandId, songId }) => createSetlist(owner, bandId, [songId]),
  ],
  [
    'a rejected mutation',
    ['none', 'none', 'none'],
    ({ formerMember, bandId }) => formerMember.tryMutation({ name: 'deleteBand', bandId }),
  ],
  [
    'sharing in the repertoire',
    ['ids', 'idsAndSong', 'none'],
    ({ member, bandId, privateSongId }) =>
      member.applyMutations({ name: 'addRepertoireEntry', bandId, songId: privateSongId }),
  ],
  [
    'sharing in a setlist',
    ['ids', 'idsAndSong', 'none'],
    ({ member, setlistId, privateSongId }) =>
      member.applyMutations(buildAddItems(setlistId, [privateSongId])),
  ],
  [
    'removing an entry',
    ['manifest', 'manifest', 'none'],
    ({ owner, bandId, songId }) => owner.applyMutations({ name: 'removeRepertoireEntry', bandId, songId }),
  ],
  [
    "removing a song's last item",
    ['manifest', 'manifest', 'ids'],
    ({ owner, setlistId, itemIds }) =>
      owner.applyMutations({ name: 'removeSetlistItems', setlistId, itemIds }),
  ],
  [
    'deleting a band setlist',
    ['manifest', 'manifest', 'ids'],
    ({ owner, setlistId }) => owner.applyMutations({ name: 'deleteSetlist', setlistId }),
  ],
  [
    'unsharing',
    ['manifest', 'manifest', 'ids'],
    ({ formerMember, bandId, formerSongId }) =>
      formerMember.applyMutations({ name: 'unshareSong', bandId, songId: formerSongId, setlistIds: [] }),
  ],
  [
    "clearing a shared song's artist",
    ['manifest', 'manifest', 'none'],
    ({ member, songId, artistId }) =>
      member.applyMutations(buildUpdateSong(songId, { artistId: null }, { artistId })),
  ],
  [
    'deleting a shared song',
    ['manifest', 'manifest', 'none'],
    ({ member, songId }) => member.applyMutations({ name: 'deleteSong', songId }),
  ],
  [
    'joining',
    ['manifest', 'manifest', 'manifest'],
    ({ owner, formerMember, bandId }) => formerMember.joinBand(bandId, owner),
  ],
  [
    'leaving',
    ['manifest', 'manifest', 'none'],
    ({ member, bandId }) => member.applyMutations({ name: 'leaveBand', bandId }),
  ],
  [
    'deleting the band',
    ['manifest', 'manifest', 'ids'],
    ({ owner, bandId }) => owner.applyMutations({ name: 'deleteBand', bandId }),
  ],
  ["deleting a member's account", ['manifest'], ({ member }) => member.sendRequest(DELETE_ACCOUNT)],
  [
    "deleting a former member's account",
    ['manifest', 'manifest'],
    ({ formerMember }) => formerMember.sendRequest(DELETE_ACCOUNT),
  ],
])(
  '%s versions every change and sends %j to the owner, a member and a former member',
  async (_title, expected, runAction) => {
    const scenario = await createScenario();
    const observers = await Promise.all(
      [scenario.owner, scenario.member, scenario.formerMember].map(observeClient),
    );

    await runAction(scenario);

    for (const [index, notification] of expected.entries()) {
      const { messages, changedIds, unversionedIds } = await observers[index]!();
      const sentIds = messages.flatMap((message) =>
        message.type === 'documentsChanged' ? message.documentIds : [],
      );
      const expectedTypes = {
        ids: ['documentsChanged'],
        idsAndSong: ['documentsChanged'],
        manifest: ['manifestChanged'],
        none: [],
      }[notification];
      expect(messages.map(({ type }) => type)).toEqual(expectedTypes);
      const expectedIds =
        notification === 'idsAndSong' ? [...changedIds, `song:${scenario.privateSongId}`] : changedIds;
      expect(sentIds.sort()).toEqual(notification === 'manifest' ? [] : expectedIds.sort());
      expect(unversionedIds).toEqual([]);
    }
  },
);

test('a removed member is told to refresh, and receives nothing of the band after that', async () => {
  const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
  const socket = await openAuthenticatedSocket(testServer, member);
  await socket.drainMessages();

  await owner.applyMutations({ name: 'removeBandMember', bandId, userId: member.userId });
  await owner.applyMutations({ name: 'setVote', bandId, songId, value: 1 }, buildUpdateDisplayName('Ana'));
  await createSetlist(owner, bandId, [songId, await createSong(owner)]);

  expect(await socket.drainMessages()).toEqual([{ type: 'manifestChanged' }]);
});

test("a notification has the document's new version", async () => {
  const client = await testServer.signIn();
  const socket = await openAuthenticatedSocket(testServer, client);

  const documentId = `song:${await createSong(client)}`;

  const { version } = (await client.fetchDocument(documentId))!;
  expect(await socket.drainMessages()).toEqual([
    { type: 'documentsChanged', documentIds: [documentId], versions: [version] },
  ]);
});

test.each([
  [MAX_DOCUMENT_IDS_PER_MESSAGE, { type: 'documentsChanged' }],
  [MAX_DOCUMENT_IDS_PER_MESSAGE + 1, { type: 'manifestChanged', isLargeBatch: true }],
])('a batch that changes %i of the longest ids sends %j', async (count, expectedMessage) => {
  const { owner, member, bandId } = await createBandWithSharedSong(testServer);
  const songs = Array.from({ length: count }, () => buildCreateSong());
  await owner.applyMutations(
    ...songs,
    ...songs.map(({ songId }) => ({ name: 'addRepertoireEntry', bandId, songId }) as const),
  );
  const socket = await openAuthenticatedSocket(testServer, member);
  await socket.drainMessages();

  await owner.applyMutations(
    ...songs.map(({ songId }) => ({ name: 'setVote', bandId, songId, value: 1 }) as const),
  );

  expect(await socket.drainMessages()).toMatchObject([expectedMessage]);
});
