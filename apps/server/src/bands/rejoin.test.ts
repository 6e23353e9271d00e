import { createBandWithSharedSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { HOUR_MS } from '../clock.ts';

const testServer = setUpTestServer();

test('a member who left offline and entered the invite code again stays, with their votes', async () => {
  const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
  await member.applyMutations({ name: 'setVote', bandId, songId, value: 1 });
  const createdAt = testServer.clock.getTime();
  testServer.clock.advanceTime(HOUR_MS);
  await member.joinBand(bandId, owner);

  await member.applyMutations({ name: 'leaveBand', bandId, createdAt });

  expect(await member.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({ ownVote: 1 });
});

test('a member who entered the invite code again and then left is out', async () => {
  const { owner, member, bandId } = await createBandWithSharedSong(testServer);
  await member.joinBand(bandId, owner);
  testServer.clock.advanceTime(HOUR_MS);

  await member.applyMutations({ name: 'leaveBand', bandId });

  expect(await member.fetchContent('band', bandId)).toBeUndefined();
});
