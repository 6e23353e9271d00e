import { once } from 'node:events';

import { API_PATHS } from '@setlist/protocol';
import Fastify from 'fastify';
import { WebSocket } from 'ws';

import { buildCreateSetlist, buildCreateSong, createBand } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { REFUSED_EMAIL, startSmtpReceiver } from '../../test/smtp-receiver.ts';
import { openAuthenticatedSocket } from '../../test/test-socket.ts';
import { createSmtpMailer } from '../auth/smtp-mailer.ts';
import { buildLoggerOptions, RedactingLogController } from './logging.ts';

const testServer = setUpTestServer();

test('the log of normal use holds no title, lyric, address, code or token', async () => {
  const client = await testServer.signIn();
  const bandId = await createBand(client);
  await client.joinBand(bandId, client);
  await client.applyMutations(buildCreateSong({ title: 'PrivateTitle', body: 'PrivateLyric' }));
  await client.sendRequest({
    url: API_PATHS.lyrics,
    query: { artist: 'PrivateArtist', title: 'PrivateTitle' },
  });
  await openAuthenticatedSocket(testServer, client);

  const { inviteCode } = (await client.fetchContent('band', bandId))!;
  const secrets = [
    'Private',
    client.email,
    client.authToken,
    testServer.mailer.findSignInCode(client.email),
    inviteCode,
  ];
  expect(testServer.logLines.join()).toContain(`"route":"${API_PATHS.lyrics}"`);
  expect(testServer.logLines.join()).not.toMatch(new RegExp(secrets.join('|')));
});

test('the log of refused requests holds none of their text', async () => {
  const client = await testServer.signIn();

  await client.sendRequest({ url: '/PrivatePath?title=PrivateTitle' });
  await client.sendRequest({ url: '/PrivatePath%E0%A4%A' });
  for (const url of ['/s/PrivateToken/x', '/fonts/PrivateToken%E0', `/fonts/${'PrivateToken'.repeat(20)}`]) {
    await client.sendRequest({ url: `${url}?lang=PrivateQuery`, headers: { accept: 'text/html' } });
  }
  await client.sendRequest({
    method: 'POST',
    url: API_PATHS.mutations,
    headers: { 'content-type': 'application/json' },
    body: 'PrivateLyric',
  });
  await once(new WebSocket(`${testServer.url}/api/health?title=PrivateTitle`), 'close');

  expect(testServer.logLines.join()).not.toContain('Private');
});

test('the warning about a second reply does not hold the URL', async () => {
  const logLines: string[] = [];
  const server = Fastify({
    logger: buildLoggerOptions({ level: 'warn', stream: { write: (line) => logLines.push(line) } }),
    logController: new RedactingLogController(),
  });
  server.get('/:token', (_request, reply) => void reply.send('first').send('second'));

  await server.inject({ url: '/PrivateToken' });

  expect(logLines.join()).toContain('already sent');
  expect(logLines.join()).not.toContain('Private');
});

test('a failed query is logged with its SQLSTATE and stack, and without its parameters', async () => {
  const client = await testServer.signIn();

  await client.tryMutation(
    buildCreateSetlist(null, { notes: 'PrivateNote\n    at PrivateVenue', date: '0000-01-01' }),
  );

  const line = testServer.logLines.find((text) => text.includes('mutation failed'))!;
  expect(JSON.parse(line).err).toMatchObject({
    stack: expect.stringContaining('insertSetlist'),
    cause: { code: '22008' },
  });
  expect(line).not.toMatch(/Private|0000-01-01/);
});

test('a refused email is a server error that is logged without its address', async () => {
  const receiver = await startSmtpReceiver();
  const mailer = createSmtpMailer({ smtpUrl: receiver.smtpUrl, mailFrom: 'codes@example.com' });

  await testServer
    .runSecondInstance(
      async ({ server, logLines }) => {
        const response = await server.inject({
          method: 'POST',
          url: API_PATHS.signInCodes,
          body: { email: REFUSED_EMAIL, language: 'en' },
        });

        expect(response.json().code).toBe('serverError');
        expect(logLines.join()).toContain('EENVELOPE');
        expect(logLines.join()).not.toContain(REFUSED_EMAIL);
      },
      { mailer },
    )
    .finally(receiver.close);
});
