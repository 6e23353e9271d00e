import { API_PATHS } from '@setlist/protocol';

import { UNLIMITED_RATE_LIMITS } from '../../../dev/dev-server.ts';
import { createBand } from '../../../test/builders.ts';
import { buildFormRequest } from '../../../test/form-request.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { startSmtpReceiver } from '../../../test/smtp-receiver.ts';
import { createEmail, type TestServer } from '../../../test/test-server.ts';
import { createSmtpMailer } from '../../auth/smtp-mailer.ts';
import { MINUTE_MS } from '../../clock.ts';
import { DELETE_ACCOUNT_PATH } from './deletion-pages.ts';

const testServer = setUpTestServer();

function postForm(fields: Record<string, string>, instance = testServer) {
  return instance.server.inject(buildFormRequest(DELETE_ACCOUNT_PATH, fields));
}

async function requestCode(email: string) {
  await postForm({ step: 'sendCode', email });
  return testServer.mailer.findSignInCode(email)!;
}

function submitCode(email: string, code: string) {
  return postForm({ step: 'deleteAccount', email, code });
}

async function hasAccount(email: string) {
  return (await testServer.queryRows('select from users where email = $1', [email])).length > 0;
}

describe('the mailed code', () => {
  test('deletes the account and the band that it owns', async () => {
    const [owner, member] = [await testServer.signIn(), await testServer.signIn()];
    const bandId = await createBand(owner, member);

    const response = await submitCode(owner.email, await requestCode(owner.email));

    expect(response.body).toContain('Deletion complete');
    expect(await hasAccount(owner.email)).toBe(false);
    expect(await member.fetchManifest()).not.toHaveProperty([`band:${bandId}`]);
  });

  test('is accepted in any letter case and with a hyphen, as is the address', async () => {
    const { email } = await testServer.signIn();
    const code = await requestCode(` ${email.toUpperCase()} `);

    await submitCode(email, `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

    expect(await hasAccount(email)).toBe(false);
  });

  test('logs the id that a restore needs, and neither the address nor the code', async () => {
    const { email, userId } = await testServer.signIn();
    const code = await requestCode(email);

    await submitCode(email, code);

    const log = testServer.logLines.join('');
    expect(log).toContain(`"deletedUserId":"${userId}"`);
    expect(log).not.toMatch(new RegExp(`${email}|${code}`));
  });

  test('does not sign in', async () => {
    const { email } = await testServer.signIn();
    const body = { email, code: await requestCode(email) };

    const response = await testServer.server.inject({ method: 'POST', url: API_PATHS.authTokens, body });

    expect(response.json()).toMatchObject({ code: 'wrongCode' });
  });

  test('expires after 10 minutes', async () => {
    const { email } = await testServer.signIn();
    const code = await requestCode(email);
    testServer.clock.advanceTime(10 * MINUTE_MS);

    expect((await submitCode(email, code)).body).toContain('That code has expired');
    expect(await hasAccount(email)).toBe(true);
  });

  test('expires after five wrong attempts', async () => {
    const { email } = await testServer.signIn();
    const code = await requestCode(email);
    for (let index = 0; index < 5; index++) await submitCode(email, 'WRONG');

    expect((await submitCode(email, code)).body).toContain('That code has expired');
  });
});

test('a sign-in code deletes nothing', async () => {
  const { email } = await testServer.signIn();
  const body = { email, language: 'en' };
  await testServer.server.inject({ method: 'POST', url: API_PATHS.signInCodes, body });

  const response = await submitCode(email, testServer.mailer.findSignInCode(email)!);

  expect(response.body).toContain('That code is not right');
  expect(await hasAccount(email)).toBe(true);
});

describe('an address with no account', () => {
  async function readPages(email: string) {
    const codePage = await postForm({ step: 'sendCode', email });
    const wrongPage = await submitCode(email, 'WRONG');
    const donePage = await submitCode(email, testServer.mailer.findSignInCode(email)!);
    return [codePage, wrongPage, donePage].map(({ statusCode, body }) => [
      statusCode,
      body.replaceAll(email, ''),
    ]);
  }

  test('gets the same pages as one with an account', async () => {
    const { email } = await testServer.signIn();

    expect(await readPages(createEmail())).toEqual(await readPages(email));
  });

  test('gets no account', async () => {
    const email = createEmail();

    await readPages(email);

    expect(await hasAccount(email)).toBe(false);
  });
});

test('an invalid address is shown again as text, with its error', async () => {
  const response = await postForm({ step: 'sendCode', email: '"><b>ana' });

  expect(response.statusCode).toBe(400);
  expect(response.body).toContain('Enter a valid email address');
  expect(response.body).toContain('value="&#34;&#62;&#60;b&#62;ana"');
});

test.each([
  ['signInCodesPerEmail', 'sendCode'],
  ['signInCodesPerIp', 'resendCode'],
  ['signInAttemptsPerIp', 'deleteAccount'],
])('%s limits the step %s, and the page says how long', async (name, step) => {
  const rateLimits = { ...UNLIMITED_RATE_LIMITS, [name]: { maxCount: 1, windowSeconds: 900 } };
  const fields = { step, email: createEmail(), code: 'WRONG' };
  await testServer.queryRows('delete from rate_limit_counters');

  const response = await testServer.runSecondInstance(
    async (instance) => {
      await postForm(fields, instance);
      return postForm(fields, instance);
    },
    { rateLimits },
  );

  expect(response.statusCode).toBe(429);
  expect(response.body).toMatch(/Too many tries. Wait \d+ minutes/);
});

describe('over SMTP', () => {
  let receiver: Awaited<ReturnType<typeof startSmtpReceiver>>;
  beforeAll(async () => {
    receiver = await startSmtpReceiver();
  });
  afterAll(() => receiver.close());

  function runWithSmtp<Result>(action: (instance: TestServer) => Promise<Result>) {
    const mailer = createSmtpMailer({ smtpUrl: receiver.smtpUrl, mailFrom: 'codes@example.com' });
    return testServer.runSecondInstance(action, { mailer });
  }

  test.each([
    ['en', 'Confirm the deletion'],
    ['pt', 'Confirme a exclusão'],
  ])('the email in %s says that its code deletes the account, which it does', async (language, subject) => {
    const { email } = await testServer.signIn();
    const request = buildFormRequest(`${DELETE_ACCOUNT_PATH}?lang=${language}`, { email });

    await runWithSmtp((instance) => instance.server.inject(request));
    const message = receiver.emails.at(-1)!;
    await submitCode(email, message.text!.match(/^\w{4} \w{4}$/m)![0]);

    expect(message.subject).toContain(subject);
    expect(await hasAccount(email)).toBe(false);
  });

  test.each([
    ['sendCode', 'Send me a code'],
    ['resendCode', 'Delete for good'],
  ])('a refused email in the step %s keeps the form and the address', async (step, buttonLabel) => {
    const email = createEmail();
    receiver.refusedEmails.add(email);

    const { statusCode, body } = await runWithSmtp((instance) => postForm({ step, email }, instance));

    expect(statusCode).toBe(500);
    for (const text of ['Could not send the email', `value="${email}"`, buttonLabel])
      expect(body).toContain(text);
  });
});
