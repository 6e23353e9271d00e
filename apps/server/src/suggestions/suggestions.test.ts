import { API_PATHS } from '@setlist/protocol';

import { buildCreateSuggestion, createBand, createBandWithSharedSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { DAY_MS, MINUTE_MS } from '../clock.ts';

const testServer = setUpTestServer();

async function createSuggestion() {
  const { owner: author, member: songOwner, bandId, songId } = await createBandWithSharedSong(testServer);
  const creation = buildCreateSuggestion(bandId, songId);
  await author.applyMutations(creation);
  const key = { bandId, songId, suggestionId: creation.suggestionId };
  const fetchSuggestion = (client = author) => client.fetchContent('songSuggestion', key.suggestionId);
  return { author, songOwner, key, fetchSuggestion };
}

test("the song's owner reads a suggestion with its author and message", async () => {
  const { author, songOwner, fetchSuggestion } = await createSuggestion();

  expect(await fetchSuggestion(songOwner)).toMatchObject({
    authorId: author.userId,
    message: 'As on the recording',
    status: 'pending',
  });
});

test('another band that reads the song does not read the suggestion', async () => {
  const { songOwner, key, fetchSuggestion } = await createSuggestion();
  const otherMember = await testServer.signIn();
  const bandId = await createBand(songOwner, otherMember);

  await songOwner.applyMutations({ name: 'addRepertoireEntry', bandId, songId: key.songId });

  expect(await fetchSuggestion(otherMember)).toBeUndefined();
});

test.each(['unshareSong', 'deleteSong'] as const)('%s makes the suggestion unreadable', async (name) => {
  const { songOwner, key, fetchSuggestion } = await createSuggestion();

  await songOwner.applyMutations({ name, ...key, setlistIds: [] });

  expect(await fetchSuggestion()).toBeUndefined();
});

test('the later decision wins although it arrives first', async () => {
  const { songOwner, key, fetchSuggestion } = await createSuggestion();
  testServer.clock.advanceTime(DAY_MS);
  const createdAt = testServer.clock.getTime() - MINUTE_MS;
  await songOwner.applyMutations({ name: 'setSuggestionStatus', ...key, status: 'accepted' });

  await songOwner.applyMutations({ name: 'setSuggestionStatus', ...key, status: 'declined', createdAt });

  expect(await fetchSuggestion()).toMatchObject({ status: 'accepted' });
});

test('a withdrawn suggestion keeps no text', async () => {
  const { author, key, fetchSuggestion } = await createSuggestion();

  await author.applyMutations({ name: 'deleteSongSuggestion', ...key });

  expect(await fetchSuggestion()).toMatchObject({ message: null, proposedSheet: { body: '' } });
});

test('a decision on a suggestion that was withdrawn meanwhile is not rejected', async () => {
  const { author, songOwner, key } = await createSuggestion();
  await author.applyMutations({ name: 'deleteSongSuggestion', ...key });

  expect(await songOwner.tryMutation({ name: 'setSuggestionStatus', ...key, status: 'accepted' })).toBe(
    'accepted',
  );
});

test("deleting the account of the song's owner deletes the suggestion, which holds their sheet", async () => {
  const { songOwner, key } = await createSuggestion();

  await songOwner.sendRequest({ method: 'DELETE', url: API_PATHS.account });

  expect(
    await testServer.queryRows('select from song_suggestions where id = $1', [key.suggestionId]),
  ).toEqual([]);
});
