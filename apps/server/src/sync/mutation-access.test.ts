import { mutationSchema, type MutationInput } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import { createAccessScenario, type AccessScenario } from '../../test/access-scenario.ts';
import {
  buildAddItems,
  buildAnswer,
  buildCreateArtist,
  buildCreateBand,
  buildCreateSetlist,
  buildCreateSong,
  buildCreateSuggestion,
  buildReplaceSong,
  buildSetConsent,
  buildSetRole,
  createSong,
  buildUpdateDisplayName,
  buildUpdateNote,
  buildUpdateSong,
  buildUpload,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

const OWNER_ONLY = {
  owner: 'accepted',
  member: 'forbidden',
  removedMember: 'noAccess',
  nonMember: 'noAccess',
};
const PRIVATE = { ...OWNER_ONLY, member: 'noAccess' };
const NOBODY = { ...OWNER_ONLY, owner: 'forbidden' };
const MEMBERS = { ...OWNER_ONLY, member: 'accepted' };
const AUTHOR_ONLY = { ...MEMBERS, owner: 'forbidden' };
const EVERYONE = { ...MEMBERS, removedMember: 'accepted', nonMember: 'accepted' };
const NAME_CHANGES = { name: { value: 'Renamed', base: '' } };

type MutationBuilder = (
  scenario: AccessScenario,
  sender: ApiClient,
) => MutationInput | Promise<MutationInput>;
type AccessCase = [title: string, expected: typeof OWNER_ONLY, buildMutation: MutationBuilder];

function buildSetlistCases(
  key: 'bandSetlist' | 'personalSetlist',
  expected: typeof OWNER_ONLY,
): AccessCase[] {
  return [
    [
      `updateSetlist of a ${key}`,
      expected,
      ({ [key]: { setlistId } }) => ({ name: 'updateSetlist', setlistId, changes: NAME_CHANGES }),
    ],
    [
      `addSetlistItems to a ${key}`,
      expected,
      ({ [key]: { setlistId }, songId }) => buildAddItems(setlistId, [songId]),
    ],
    [
      `updateSetlistItem of a ${key}`,
      expected,
      ({ [key]: { setlistId, itemIds } }) => ({
        name: 'updateSetlistItem',
        setlistId,
        itemId: itemIds[0]!,
        changes: { keyOverride: { value: 2, base: 0 } },
      }),
    ],
    [
      `moveSetlistItem of a ${key}`,
      expected,
      ({ [key]: { setlistId, itemIds } }) => ({
        name: 'moveSetlistItem',
        setlistId,
        itemId: itemIds[0]!,
        afterItemId: null,
      }),
    ],
    [
      `removeSetlistItems of a ${key}`,
      expected,
      ({ [key]: setlist }) => ({ name: 'removeSetlistItems', ...setlist }),
    ],
    [
      `updateLineup of a ${key}`,
      expected,
      ({ [key]: { setlistId } }, { userId }) => ({
        name: 'updateLineup',
        setlistId,
        edits: [{ id: userId, isListed: true }],
      }),
    ],
    [
      `setAttendance of the sender in a ${key}`,
      expected,
      ({ [key]: { setlistId } }, { userId }) => buildAnswer(setlistId, userId),
    ],
  ];
}

/** Uploads a newer copy of the owner's document, changed to look like the sender's own. */
function uploadAsOwn(getDocumentId: (scenario: AccessScenario) => string): MutationBuilder {
  return async (scenario, sender) => {
    const document = await scenario.clients.owner.fetchDocument(getDocumentId(scenario));
    return buildUpload(
      document,
      {
        ownerId: sender.userId,
        membershipReceipt: undefined,
        ...(document?.kind === 'setlist' && { bandId: null }),
      },
      { updatedAt: document!.updatedAt + 1 },
    );
  };
}

const CASES: AccessCase[] = [
  ['updateProfile of the sender', EVERYONE, () => buildUpdateDisplayName('Ana')],
  ['createArtist with a new id', EVERYONE, () => buildCreateArtist()],
  ['createArtist with a used id', OWNER_ONLY, ({ artistId }) => ({ ...buildCreateArtist(), artistId })],
  [
    'updateArtist of a shared song',
    OWNER_ONLY,
    ({ artistId }) => ({ name: 'updateArtist', artistId, changes: NAME_CHANGES }),
  ],
  ['deleteArtist of a shared song', OWNER_ONLY, ({ artistId }) => ({ name: 'deleteArtist', artistId })],
  [
    'deleteArtist of a private song',
    PRIVATE,
    ({ privateArtistId }) => ({ name: 'deleteArtist', artistId: privateArtistId }),
  ],
  ['createSong with a new id', EVERYONE, () => buildCreateSong()],
  ['createSong with a used id', OWNER_ONLY, ({ songId }) => ({ ...buildCreateSong(), songId })],
  ['updateSong of a shared song', OWNER_ONLY, ({ songId }) => buildUpdateSong(songId, { title: 'Renamed' })],
  [
    'updateSong of a private song',
    PRIVATE,
    ({ privateSongId }) => buildUpdateSong(privateSongId, { body: 'C' }),
  ],
  ['deleteSong of a shared song', OWNER_ONLY, ({ songId }) => ({ name: 'deleteSong', songId })],
  ['restoreSong of a shared song', OWNER_ONLY, ({ songId }) => ({ name: 'restoreSong', songId })],
  ['updateSongNote of the sender', EVERYONE, ({ songId }) => buildUpdateNote(songId, 'Mine')],
  [
    'dismissSongConflict of a shared song',
    PRIVATE,
    ({ conflictId }) => ({ name: 'dismissSongConflict', conflictId }),
  ],
  ['createSetlist with no band', EVERYONE, () => buildCreateSetlist()],
  ['createSetlist in the band', MEMBERS, ({ bandId }) => buildCreateSetlist(bandId)],
  [
    'createSetlist with a used id',
    OWNER_ONLY,
    ({ bandSetlist }) => ({ ...buildCreateSetlist(), ...bandSetlist }),
  ],
  ...buildSetlistCases('bandSetlist', MEMBERS),
  ...buildSetlistCases('personalSetlist', PRIVATE),
  [
    'setAttendance of the member',
    { ...MEMBERS, owner: 'forbidden' },
    ({ bandSetlist, clients }) => buildAnswer(bandSetlist.setlistId, clients.member.userId),
  ],
  [
    'deleteSetlist of a bandSetlist',
    OWNER_ONLY,
    ({ bandSetlist }) => ({ name: 'deleteSetlist', ...bandSetlist }),
  ],
  [
    'deleteSetlist of a personalSetlist',
    PRIVATE,
    ({ personalSetlist }) => ({ name: 'deleteSetlist', ...personalSetlist }),
  ],
  ['createBand with a new id', EVERYONE, () => buildCreateBand()],
  ['createBand with a used id', OWNER_ONLY, ({ bandId }) => ({ ...buildCreateBand(), bandId })],
  ['updateBand', OWNER_ONLY, ({ bandId }) => ({ name: 'updateBand', bandId, changes: NAME_CHANGES })],
  ['deleteBand', OWNER_ONLY, ({ bandId }) => ({ name: 'deleteBand', bandId })],
  ['leaveBand', { ...MEMBERS, owner: 'forbidden' }, ({ bandId }) => ({ name: 'leaveBand', bandId })],
  [
    'removeBandMember of a member',
    OWNER_ONLY,
    ({ bandId, clients }) => ({ name: 'removeBandMember', bandId, userId: clients.member.userId }),
  ],
  [
    'removeBandMember of the owner',
    NOBODY,
    ({ bandId, clients }) => ({ name: 'removeBandMember', bandId, userId: clients.owner.userId }),
  ],
  [
    'addRepertoireEntry of a shared song',
    MEMBERS,
    ({ bandId, songId }) => ({ name: 'addRepertoireEntry', bandId, songId }),
  ],
  [
    'addRepertoireEntry of a private song by its id',
    PRIVATE,
    ({ bandId, privateSongId }) => ({ name: 'addRepertoireEntry', bandId, songId: privateSongId }),
  ],
  [
    'addSetlistItems of a private song by its id',
    PRIVATE,
    ({ bandSetlist, privateSongId }) => buildAddItems(bandSetlist.setlistId, [privateSongId]),
  ],
  [
    'removeRepertoireEntry',
    OWNER_ONLY,
    ({ bandId, songId }) => ({ name: 'removeRepertoireEntry', bandId, songId }),
  ],
  ['setVote', MEMBERS, ({ bandId, songId }) => ({ name: 'setVote', bandId, songId, value: 1 })],
  [
    'unshareSong',
    OWNER_ONLY,
    ({ bandId, songId }) => ({ name: 'unshareSong', bandId, songId, setlistIds: [] }),
  ],
  ['setMemberRole of a member', OWNER_ONLY, ({ bandId, clients }) => buildSetRole(bandId, clients.member)],
  ['setShareLinkConsent of the sender', MEMBERS, ({ bandId }) => buildSetConsent(bandId, true)],
  ['setMemberRole of the owner', NOBODY, ({ bandId, clients }) => buildSetRole(bandId, clients.owner)],
  [
    'replaceBandSong by an own song',
    OWNER_ONLY,
    async ({ bandId, songId }, sender) =>
      buildReplaceSong(bandId, songId, sender.authToken ? await createSong(sender) : songId),
  ],
  [
    'createSongSuggestion for a shared song',
    MEMBERS,
    ({ bandId, songId }) => buildCreateSuggestion(bandId, songId),
  ],
  [
    'createSongSuggestion for a private song',
    { ...PRIVATE, owner: 'noAccess' },
    ({ bandId, privateSongId }) => buildCreateSuggestion(bandId, privateSongId),
  ],
  [
    "createSongSuggestion with a member's id",
    AUTHOR_ONLY,
    ({ bandId, songId, suggestionKey }) => ({ ...buildCreateSuggestion(bandId, songId), ...suggestionKey }),
  ],
  [
    'setSuggestionStatus',
    OWNER_ONLY,
    ({ suggestionKey }) => ({ name: 'setSuggestionStatus', ...suggestionKey, status: 'accepted' }),
  ],
  [
    'deleteSongSuggestion of a member',
    AUTHOR_ONLY,
    ({ suggestionKey }) => ({ name: 'deleteSongSuggestion', ...suggestionKey }),
  ],
  [
    'uploadDocument of a suggestion',
    NOBODY,
    uploadAsOwn(({ suggestionKey }) => `songSuggestion:${suggestionKey.suggestionId}`),
  ],
  ['uploadDocument of a profile', PRIVATE, uploadAsOwn(({ clients }) => `profile:${clients.owner.userId}`)],
  ['uploadDocument of an artist', OWNER_ONLY, uploadAsOwn(({ artistId }) => `artist:${artistId}`)],
  ['uploadDocument of a song', OWNER_ONLY, uploadAsOwn(({ songId }) => `song:${songId}`)],
  ['uploadDocument of a note', EVERYONE, uploadAsOwn(({ songId }) => `songNote:${songId}`)],
  ['uploadDocument of a conflict', PRIVATE, uploadAsOwn(({ conflictId }) => `songConflict:${conflictId}`)],
  [
    'uploadDocument of a personalSetlist',
    PRIVATE,
    uploadAsOwn(({ personalSetlist }) => `setlist:${personalSetlist.setlistId}`),
  ],
  [
    'uploadDocument of a bandSetlist',
    NOBODY,
    uploadAsOwn(({ bandSetlist }) => `setlist:${bandSetlist.setlistId}`),
  ],
  ['uploadDocument of a band with no receipt', NOBODY, uploadAsOwn(({ bandId }) => `band:${bandId}`)],
  [
    'uploadDocument of an entry',
    NOBODY,
    uploadAsOwn(({ bandId, songId }) => `repertoireEntry:${bandId}:${songId}`),
  ],
];

test('the table covers every mutation', () => {
  const coveredNames = new Set(CASES.map(([title]) => title.split(' ')[0]));

  expect(coveredNames).toEqual(new Set(mutationSchema.options.map((option) => option.shape.name.value)));
});

// The roles share a scenario and run from least to most privileged, so a destructive mutation runs last.
describe.each(CASES)('%s', (_title, expected, buildMutation) => {
  let scenario: AccessScenario;
  beforeAll(async () => {
    scenario = await createAccessScenario(testServer);
  });

  test('is unauthorized when signed out', async () => {
    const { signedOut } = scenario.clients;

    const response = await signedOut.postBatch([await buildMutation(scenario, signedOut)]);

    expect(response.statusCode).toBe(401);
  });

  test.each((['nonMember', 'removedMember'] as const).map((role) => [expected[role], role] as const))(
    "is %s for a %s and changes none of the owner's documents",
    async (outcome, role) => {
      const { owner, [role]: sender } = scenario.clients;
      const manifest = await owner.fetchManifest();

      expect(await sender.tryMutation(await buildMutation(scenario, sender))).toBe(outcome);
      expect(await owner.fetchManifest()).toEqual(manifest);
    },
  );

  test.each((['member', 'owner'] as const).map((role) => [expected[role], role] as const))(
    'is %s for the %s',
    async (outcome, role) => {
      const sender = scenario.clients[role];

      expect(await sender.tryMutation(await buildMutation(scenario, sender))).toBe(outcome);
    },
  );
});
