import { API_PATHS, LIMITS } from '@setlist/protocol';

import { ApiClient } from '../../dev/api-client.ts';
import { DEV_OPERATOR_EMAIL, UNLIMITED_RATE_LIMITS } from '../../dev/dev-server.ts';
import { createAccessScenario, type AccessScenario } from '../../test/access-scenario.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { startSmtpReceiver } from '../../test/smtp-receiver.ts';
import { createSmtpMailer } from '../auth/smtp-mailer.ts';
import type { ServerDependencies } from '../server.ts';

const receiver = await startSmtpReceiver();
const mailer = createSmtpMailer({ smtpUrl: receiver.smtpUrl, mailFrom: 'codes@example.com' });
const testServer = setUpTestServer();
let scenario: AccessScenario;

beforeEach(async () => {
  scenario = await createAccessScenario(testServer);
  receiver.emails.length = 0;
  receiver.refusedEmails.clear();
});
afterAll(() => receiver.close());

/** Sends the member's report to an instance that mails over SMTP, and returns the status. */
function sendReport(fields: object = {}, overrides: Partial<ServerDependencies> = {}) {
  const body = { songId: scenario.songId, reason: 'copyright', details: '', ...fields };
  return testServer.runSecondInstance(
    async (instance) => {
      const client = new ApiClient(instance, scenario.clients.member);
      return (await client.sendRequest({ method: 'POST', url: API_PATHS.songReports, body })).statusCode;
    },
    { mailer, ...overrides },
  );
}

test('the operator gets the ids of the song, its owner and the reporter, and can reply', async () => {
  const { owner, member } = scenario.clients;

  await sendReport({ details: 'Não é dele' });

  expect(receiver.emails).toMatchObject([
    {
      to: [{ address: DEV_OPERATOR_EMAIL }],
      replyTo: [{ address: member.email }],
      subject: `Report (copyright): Song ${scenario.songId}`,
    },
  ]);
  expect(receiver.emails[0].text!.trim().split('\n')).toEqual([
    `Song: ${scenario.songId}`,
    `Owner: ${owner.userId}`,
    `Reporter: ${member.userId}`,
    'Reason: copyright',
    '',
    'The reporter wrote:',
    '> Não é dele',
  ]);
});

test('details that resemble headers, fields or HTML stay quoted text', async () => {
  await sendReport({ details: 'one\r\nBcc: bia@example.com\rOwner: 1\u2028<b>two</b>\n.\nend' });

  const [{ text, html, bcc }] = receiver.emails;
  expect(text).toContain('> one\n> Bcc: bia@example.com\n> Owner: 1\n> <b>two</b>\n> .\n> end');
  expect([html, bcc]).toEqual([undefined, undefined]);
});

test.each([
  ['an unknown reason', () => ({ reason: 'boring' }), 400],
  ['details past the limit', () => ({ details: 'x'.repeat(LIMITS.reportDetailsLength + 1) }), 400],
  ["a bandmate's private song", () => ({ songId: scenario.privateSongId }), 404],
])('a report with %s is refused', async (_name, buildFields, expected) => {
  expect(await sendReport(buildFields())).toBe(expected);
  expect(receiver.emails).toEqual([]);
});

test('a server with no operator address takes no report', async () => {
  expect(await sendReport({}, { operatorEmail: undefined })).toBe(404);
});

test("a user's reports are limited, and one that SMTP refuses is not counted", async () => {
  const rateLimits = { ...UNLIMITED_RATE_LIMITS, reportsPerUser: { maxCount: 1, windowSeconds: 3_600 } };
  receiver.refusedEmails.add(DEV_OPERATOR_EMAIL);
  const refusedStatus = await sendReport({}, { rateLimits });
  receiver.refusedEmails.clear();

  const statuses = [
    refusedStatus,
    await sendReport({}, { rateLimits }),
    await sendReport({}, { rateLimits }),
  ];

  expect(statuses).toEqual([500, 200, 429]);
});
