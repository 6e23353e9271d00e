import { API_PATHS } from '@setlist/protocol';

import { UNLIMITED_RATE_LIMITS } from '../../dev/dev-server.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { startSmtpReceiver } from '../../test/smtp-receiver.ts';
import { createEmail } from '../../test/test-server.ts';
import { DEFAULT_RATE_LIMITS } from '../http/rate-limits.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const { signInCodesPerEmail } = DEFAULT_RATE_LIMITS;
const receiver = await startSmtpReceiver();
const testServer = setUpTestServer({
  mailer: createSmtpMailer({ smtpUrl: receiver.smtpUrl, mailFrom: 'codes@example.com' }),
  rateLimits: { ...UNLIMITED_RATE_LIMITS, signInCodesPerEmail },
});

afterAll(() => receiver.close());

async function postJson(url: string, body: object) {
  return (await testServer.server.inject({ method: 'POST', url, body })).statusCode;
}

/** Returns the status of each request. */
async function requestCodes(email: string, count: number) {
  const statusCodes = [];
  for (let index = 0; index < count; index++) {
    statusCodes.push(await postJson(API_PATHS.signInCodes, { email, language: 'en' }));
  }
  return statusCodes;
}

test("sends that SMTP refuses do not count towards the address's limit", async () => {
  const { maxCount } = signInCodesPerEmail;
  const email = createEmail();
  receiver.refusedEmails.add(email);
  expect(await requestCodes(email, maxCount)).toEqual(Array(maxCount).fill(500));

  receiver.refusedEmails.delete(email);

  expect(await requestCodes(email, maxCount + 1)).toEqual([...Array(maxCount).fill(200), 429]);
});

test('a resend that SMTP refuses leaves the delivered code valid', async () => {
  const email = createEmail();
  await requestCodes(email, 1);
  const code = receiver.emails.at(-1)!.text!.match(/^\w{4} \w{4}$/m)![0];
  receiver.refusedEmails.add(email);

  expect(await requestCodes(email, 1)).toEqual([500]);

  expect(await postJson(API_PATHS.authTokens, { email, code })).toBe(200);
});
