import {
  buildCreateSuggestion,
  buildReplaceSong,
  createBandWithSharedSong,
  createSong,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { MINUTE_MS } from '../clock.ts';

const testServer = setUpTestServer();

/** The band's owner writes both the suggestion and the copy. */
async function createBandWithCopy() {
  const band = await createBandWithSharedSong(testServer);
  const { owner, bandId, songId } = band;
  const copyId = await createSong(owner);
  const creation = buildCreateSuggestion(bandId, songId);
  return {
    ...band,
    copyId,
    creation,
    replacement: buildReplaceSong(bandId, songId, copyId),
    fetchSuggestion: () => owner.fetchContent('songSuggestion', creation.suggestionId),
  };
}

test('a suggestion follows the corrected copy of its song', async () => {
  const { owner, copyId, creation, replacement, fetchSuggestion } = await createBandWithCopy();

  await owner.applyMutations(creation, replacement);

  expect(await fetchSuggestion()).toMatchObject({ ...creation.fields, songId: copyId, status: 'pending' });
});

test("the copy's owner decides a suggestion that followed it", async () => {
  const { owner, bandId, copyId, creation, replacement, fetchSuggestion } = await createBandWithCopy();
  await owner.applyMutations(creation, replacement);

  const key = { bandId, songId: copyId, suggestionId: creation.suggestionId };
  await owner.applyMutations({ name: 'setSuggestionStatus', ...key, status: 'accepted' });

  expect(await fetchSuggestion()).toMatchObject({ status: 'accepted' });
});

test('a suggestion that arrives after the replacement reaches the copy', async () => {
  const { owner, copyId, creation, replacement, fetchSuggestion } = await createBandWithCopy();

  await owner.applyMutations(replacement, creation);

  expect(await fetchSuggestion()).toMatchObject({ songId: copyId });
});

test('a late replacement leaves a later suggestion on a song that was shared again', async () => {
  const { owner, member, bandId, songId, creation, replacement } = await createBandWithCopy();
  const createdAt = testServer.clock.getTime();
  testServer.clock.advanceTime(MINUTE_MS);
  await member.applyMutations({ name: 'addRepertoireEntry', bandId, songId }, creation);

  await owner.applyMutations({ ...replacement, createdAt });

  expect(
    await testServer.queryRows('select song_id from song_suggestions where id = $1', [creation.suggestionId]),
  ).toEqual([{ song_id: songId }]);
});
