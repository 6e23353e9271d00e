import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { API_PATHS } from '@setlist/protocol';

import { buildUpload, createBand, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const AUTH_SECRET = 'a test secret of at least 32 characters';
const testServer = setUpTestServer({ authSecret: AUTH_SECRET });

function runCommand(...commandArguments: string[]) {
  const env = { DATABASE_URL: testServer.databaseUrl, AUTH_SECRET };
  const commandPath = 'apps/server/src/restore/finish-restore-command.ts';
  return promisify(execFile)(process.execPath, [commandPath, ...commandArguments], { env });
}

test('the command revokes every token and invite code', async () => {
  const owner = await testServer.signIn();
  const band = await owner.fetchContent('band', await createBand(owner));

  await runCommand();

  const newUser = await testServer.signIn();
  expect((await owner.sendRequest({ url: API_PATHS.manifest })).statusCode).toBe(401);
  expect((await newUser.postJson(API_PATHS.memberships, { inviteCode: band?.inviteCode })).statusCode).toBe(
    404,
  );
});

test('the command turns off every calendar feed', async () => {
  const client = await testServer.signIn();
  const { url } = (await client.postJson(API_PATHS.calendarFeed, { language: 'en', timeZone: null })).json();

  await runCommand();

  expect((await testServer.server.inject(url)).statusCode).toBe(404);
});

test('the command deletes a listed account, whose address then gets another id', async () => {
  const client = await testServer.signIn();
  const songId = await createSong(client);

  await runCommand(client.userId);

  expect(await testServer.dumpRows()).not.toContain(songId);
  expect((await testServer.signIn(client.email)).userId).not.toBe(client.userId);
});

test('the command refuses an argument that is no user id', async () => {
  await expect(runCommand('ana@example.com')).rejects.toMatchObject({
    stderr: expect.stringContaining('Usage'),
  });
});

test('deleting an account logs the id that the command needs', async () => {
  const client = await testServer.signIn();

  await client.sendRequest({ method: 'DELETE', url: API_PATHS.account });

  expect(testServer.logLines.join()).toContain(`"deletedUserId":"${client.userId}"`);
});

test('a membership receipt with an altered user id is refused', async () => {
  const [owner, member, nonMember] = [
    await testServer.signIn(),
    await testServer.signIn(),
    await testServer.signIn(),
  ];
  const bandId = await createBand(owner, member);
  const document = await owner.fetchDocument(`band:${bandId}`);
  const { membershipReceipt } = (await owner.fetchContent('band', bandId))!;
  const alteredContent = { membershipReceipt: membershipReceipt!.replace(member.userId, nonMember.userId) };

  await nonMember.tryMutation(buildUpload(document, alteredContent));

  expect(await nonMember.fetchContent('band', bandId)).toBeUndefined();
});
