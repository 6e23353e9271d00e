import { buildUpdateNote, createBandWithSharedSong, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

describe('a private note', () => {
  test("is not readable by the song's owner", async () => {
    const { owner, member, songId } = await createBandWithSharedSong(testServer);

    await owner.applyMutations(buildUpdateNote(songId, 'Too slow'));

    expect(await member.fetchManifest()).not.toHaveProperty([`songNote:${songId}`]);
    expect(await member.fetchContent('songNote', songId)).toBeUndefined();
  });

  test("is separate from a bandmate's note on the same song", async () => {
    const { owner, member, songId } = await createBandWithSharedSong(testServer);

    await owner.applyMutations(buildUpdateNote(songId, 'Too slow'));
    await member.applyMutations(buildUpdateNote(songId, 'Too fast'));

    expect(await owner.fetchContent('songNote', songId)).toEqual({ songId, text: 'Too slow' });
    expect(await member.fetchContent('songNote', songId)).toEqual({ songId, text: 'Too fast' });
  });

  test('stays readable after access to the song ends', async () => {
    const { owner, bandId, songId } = await createBandWithSharedSong(testServer);

    await owner.applyMutations(buildUpdateNote(songId, 'Too slow'), { name: 'deleteBand', bandId });

    expect(await owner.fetchContent('songNote', songId)).toMatchObject({ text: 'Too slow' });
  });

  test('leaves a tombstone when emptied', async () => {
    const client = await testServer.signIn();
    const songId = await createSong(client);

    await client.applyMutations(buildUpdateNote(songId, 'Too slow'), buildUpdateNote(songId, '', 'Too slow'));

    expect(await client.fetchContent('songNote', songId)).toEqual({ songId, text: '' });
  });
});
