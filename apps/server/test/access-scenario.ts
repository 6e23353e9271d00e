import { ApiClient } from '../dev/api-client.ts';
import { buildUploadRequest } from '../dev/page-images.ts';
import {
  buildCreateSuggestion,
  buildUpdateNote,
  createArtist,
  createBand,
  createConflict,
  createSetlist,
  createSong,
} from './builders.ts';
import { buildTestImage } from './test-images.ts';
import type { TestServer } from './test-server.ts';

/** Creates a band whose owner has one document of every kind, and a client for each role. */
export async function createAccessScenario(testServer: TestServer) {
  const [owner, member, removedMember, nonMember] = await Promise.all([
    testServer.signIn(),
    testServer.signIn(),
    testServer.signIn(),
    testServer.signIn(),
  ]);
  const signedOut = new ApiClient(testServer, { userId: owner.userId, email: owner.email, authToken: '' });

  const bandId = await createBand(owner, member, removedMember);
  const artistId = await createArtist(owner);
  const image = buildTestImage();
  const songId = await createSong(owner, { artistId, pages: [image.page] });
  await owner.sendRequest(buildUploadRequest(songId, image));
  const privateArtistId = await createArtist(owner);
  const privateSongId = await createSong(owner, { artistId: privateArtistId });
  const conflictId = await createConflict(owner, songId);
  const bandSetlist = await createSetlist(owner, bandId, [songId]);
  const personalSetlist = await createSetlist(owner, null, [songId]);
  await owner.applyMutations(
    { name: 'addRepertoireEntry', bandId, songId },
    buildUpdateNote(songId, 'Breathe before the bridge'),
    { name: 'removeBandMember', bandId, userId: removedMember.userId },
  );

  const suggestion = buildCreateSuggestion(bandId, songId);
  await member.applyMutations(suggestion);

  const clients = { owner, member, removedMember, nonMember, signedOut };
  return {
    clients,
    bandId,
    inviteCode: (await owner.fetchContent('band', bandId))!.inviteCode,
    artistId,
    songId,
    image,
    privateArtistId,
    privateSongId,
    conflictId,
    suggestionKey: { bandId, songId, suggestionId: suggestion.suggestionId },
    bandSetlist,
    personalSetlist,
    shareToken: await owner.createShareLink(personalSetlist.setlistId),
  };
}

export type AccessScenario = Awaited<ReturnType<typeof createAccessScenario>>;
