import { execFile, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { API_PATHS, type Language } from '@setlist/protocol';
import pg from 'pg';

import { buildCreateSetlist } from '../test/builders.ts';
import { MAIN_PATH, startProductionProcess } from '../test/production-process.ts';
import { startSmtpReceiver } from '../test/smtp-receiver.ts';
import { createTemporaryDatabase, type TemporaryDatabase } from '../test/temporary-database.ts';
import { createEmail } from '../test/test-server.ts';
import { openSocket } from '../test/test-socket.ts';
import { waitUntil } from '../test/wait-until.ts';

test('the server refuses to start without valid settings, and names each one but not its value', async () => {
  const env = { AUTH_SECRET: 'short-secret', SMTP_URL: '', PORT: 'http', TRUSTED_PROXIES: 'all' };

  const { code, stderr } = await promisify(execFile)(process.execPath, [MAIN_PATH], { env }).catch(
    (error) => error,
  );

  expect(code).toBe(1);
  expect(stderr.match(/[A-Z_]+(?=: must)/g)).toEqual([
    'DATABASE_URL',
    'AUTH_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'PORT',
    'TRUSTED_PROXIES',
  ]);
  expect(stderr).not.toContain('short-secret');
});

describe('the production process', () => {
  let temporaryDatabase: TemporaryDatabase;
  let receiver: Awaited<ReturnType<typeof startSmtpReceiver>>;
  let url: string;
  const processes: ChildProcess[] = [];

  async function startProcess() {
    const instance = await startProductionProcess({
      DATABASE_URL: temporaryDatabase.databaseUrl,
      SMTP_URL: receiver.smtpUrl,
      TZ: 'Pacific/Kiritimati',
      NODE_OPTIONS: '--max-old-space-size=256',
    });
    processes.push(instance.child);
    return instance;
  }

  async function postJson(requestUrl: string, body: object, authToken = '') {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${authToken}` };
    const response = await fetch(requestUrl, { method: 'POST', headers, body: JSON.stringify(body) });
    return JSON.parse(await response.text());
  }

  async function requestEmail(language: Language) {
    const email = createEmail();
    await postJson(url + API_PATHS.signInCodes, { email, language });
    return { email, message: receiver.emails.at(-1)! };
  }

  async function signIn() {
    const { email, message } = await requestEmail('en');
    const code = message.text!.match(/^\w{4} \w{4}$/m)![0];
    return (await postJson(url + API_PATHS.authTokens, { email, code })).credential;
  }

  beforeAll(async () => {
    [temporaryDatabase, receiver] = await Promise.all([createTemporaryDatabase(), startSmtpReceiver()]);
    ({ url } = await startProcess());
  });

  afterAll(async () => {
    for (const child of processes) child.kill('SIGKILL');
    await Promise.all([temporaryDatabase.drop(), receiver.close()]);
  });

  test.each([
    ['en', 'Your Chord Sheet Setlist sign-in code', 'expires in 10 minutes'],
    ['pt', 'Seu código de acesso ao Chord Sheet Setlist', 'única vez e expira em 10 minutos'],
  ] as const)('mails the code by SMTP in the language %s', async (language, subject, phrase) => {
    const { email, message } = await requestEmail(language);

    expect(message).toMatchObject({
      from: { address: 'codes@example.com' },
      to: [{ address: email }],
      subject,
      text: expect.stringContaining(phrase),
    });
  });

  test('accepts the code as the email shows it', async () => {
    expect(await signIn()).toMatchObject({ authToken: expect.any(String) });
  });

  test("keeps a setlist's date in a time zone far from UTC", async () => {
    const { authToken } = await signIn();
    const creation = buildCreateSetlist(null, { date: '2030-01-01' });
    const mutations = [{ ...creation, id: creation.setlistId, createdAt: 0 }];
    await postJson(url + API_PATHS.mutations, { sentAt: 0, mutations }, authToken);

    const { documents } = await postJson(
      url + API_PATHS.documentQuery,
      { documentIds: [`setlist:${creation.setlistId}`] },
      authToken,
    );

    expect(documents[0].content.date).toBe('2030-01-01');
  });

  test('rejects a mutation with 900,000 invalid values within a heap of 256 MB', async () => {
    const { userId, authToken } = await signIn();
    const changes = { tags: { value: [], base: Array(900_000).fill(0) } };
    const mutations = [{ id: userId, createdAt: 0, name: 'updateSong', songId: userId, changes }];

    const { results } = await postJson(url + API_PATHS.mutations, { sentAt: 0, mutations }, authToken);

    expect(results).toMatchObject([{ rejection: 'invalid' }]);
  });

  test('has no route that reveals a code', async () => {
    const { email } = await requestEmail('en');

    expect((await fetch(`${url}/dev/sign-in-code?email=${email}`)).status).toBe(404);
  });

  test('on SIGTERM closes its sockets, finishes a request in progress and exits with status 0', async () => {
    const instance = await startProcess();
    const socket = await openSocket(instance);
    const lockHolder = new pg.Client(temporaryDatabase.databaseUrl);
    await lockHolder.connect();
    await lockHolder.query('begin; lock table sign_in_codes');
    const response = postJson(instance.url + API_PATHS.authTokens, { email: createEmail(), code: 'unknown' });
    await waitUntil(async () => {
      const waiters = await lockHolder.query(
        `select from pg_locks where mode = 'RowShareLock' and not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
      );
      return waiters.rows.length > 0;
    });
    const exit = once(instance.child, 'exit');

    instance.child.kill('SIGTERM');
    await socket.closeCode;
    await lockHolder.end();

    expect(await response).toMatchObject({ code: 'expiredCode' });
    expect(await exit).toEqual([0, null]);
  });

  test('on SIGTERM does not wait for a socket that has stopped answering', async () => {
    const instance = await startProcess();
    const { webSocket } = await openSocket(instance);
    webSocket.pause();

    instance.child.kill('SIGTERM');
    const exit = await once(instance.child, 'exit');

    webSocket.terminate();
    expect(exit).toEqual([0, null]);
  });
});
