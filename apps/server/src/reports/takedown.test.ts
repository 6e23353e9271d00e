import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { createAccessScenario } from '../../test/access-scenario.ts';
import { createBand } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { systemClock } from '../clock.ts';
import { resolveShareLink } from '../setlists/share-link-access.ts';

const COMMAND_PATH = fileURLToPath(new URL('takedown-command.ts', import.meta.url));
// The command has the system's clock, and an unshare must be later than the share.
const testServer = setUpTestServer({ clock: systemClock });

async function runTakedown(...args: string[]) {
  const env = { ...process.env, DATABASE_URL: testServer.databaseUrl, AUTH_SECRET: 'x'.repeat(32) };
  return (await promisify(execFile)(process.execPath, [COMMAND_PATH, ...args], { env })).stdout;
}

test('a song leaves every band, also one that its owner left, and stays in its library', async () => {
  const { clients, songId } = await createAccessScenario(testServer);
  const { owner, member } = clients;
  const bandId = await createBand(member, owner);
  await owner.applyMutations({ name: 'addRepertoireEntry', bandId, songId }, { name: 'leaveBand', bandId });

  expect(await runTakedown('song', songId)).toBe('Removed the song from 2 of 2 bands.\n');

  expect(await member.fetchManifest()).not.toHaveProperty([`song:${songId}`]);
  expect(await owner.fetchContent('song', songId)).toMatchObject({ deletedAt: null });
});

test('a share link stops working', async () => {
  const { clients, bandSetlist } = await createAccessScenario(testServer);
  const token = await clients.member.createShareLink(bandSetlist.setlistId);

  await runTakedown('link', bandSetlist.setlistId);

  expect(await resolveShareLink(testServer.database, token, systemClock.getTime())).toBeUndefined();
});

test('an account is deleted', async () => {
  const { userId } = await testServer.signIn();

  await runTakedown('user', userId);

  expect(await testServer.queryRows('select from users where id = $1', [userId])).toEqual([]);
});

test.each([
  [['song', 'not-an-id'], 'Usage: npm run takedown'],
  [['user', randomUUID()], 'No user has the id'],
])('the arguments %j fail with a message', async (args, expected) => {
  await expect(runTakedown(...args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expected),
  });
});
