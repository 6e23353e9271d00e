import { buildShareLinkPath, LIMITS } from '@setlist/protocol';

import { DEV_OPERATOR_EMAIL, UNLIMITED_RATE_LIMITS } from '../../../dev/dev-server.ts';
import { createAccessScenario, type AccessScenario } from '../../../test/access-scenario.ts';
import { buildFormRequest } from '../../../test/form-request.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { REFUSED_EMAIL, startSmtpReceiver } from '../../../test/smtp-receiver.ts';
import { createSmtpMailer } from '../../auth/smtp-mailer.ts';
import type { ServerDependencies } from '../../server.ts';
import { buildReportPath } from './report-pages.ts';

const receiver = await startSmtpReceiver();
const mailer = createSmtpMailer({ smtpUrl: receiver.smtpUrl, mailFrom: 'codes@example.com' });
const testServer = setUpTestServer();
let scenario: AccessScenario;
let token: string;

beforeEach(async () => {
  scenario = await createAccessScenario(testServer);
  token = await scenario.clients.member.createShareLink(scenario.bandSetlist.setlistId);
  receiver.emails.length = 0;
});
afterAll(() => receiver.close());

/** Posts the form to an instance that mails over SMTP. */
function postReport(fields: Record<string, string> = {}, overrides: Partial<ServerDependencies> = {}) {
  const request = buildFormRequest(buildReportPath(token), { reason: 'spam', ...fields });
  return testServer.runSecondInstance((instance) => instance.server.inject(request), {
    mailer,
    ...overrides,
  });
}

test("the operator gets the ids of the setlist, its owner, its band and the link's creator", async () => {
  const { clients, bandId, bandSetlist } = scenario;

  const response = await postReport();

  expect(response.body).toContain('Report sent');
  expect(receiver.emails).toMatchObject([{ to: [{ address: DEV_OPERATOR_EMAIL }] }]);
  expect(receiver.emails[0].text!.trim().split('\n')).toEqual([
    `Shared setlist: ${bandSetlist.setlistId}`,
    `Owner: ${clients.owner.userId}`,
    `Band: ${bandId}`,
    `Link created by: ${clients.member.userId}`,
    'Reason: spam',
  ]);
});

test('the operator can reply to a reporter who gave an address', async () => {
  await postReport({ email: ' Bia@example.com ' });

  expect(receiver.emails).toMatchObject([{ replyTo: [{ address: 'bia@example.com' }] }]);
});

test('the email holds no token, even a pasted one', async () => {
  await postReport({ details: `See https://setlist.example/s/${token}` });

  expect(receiver.emails[0].text).toContain('> See https://setlist.example/s/[token]');
  expect(JSON.stringify(receiver.emails)).not.toContain(token);
});

test('details at the limit are accepted, although a browser sends each line break as CRLF', async () => {
  const response = await postReport({ details: 'x\r\n'.repeat(LIMITS.reportDetailsLength / 2) });

  expect(response.statusCode).toBe(200);
});

test.each([
  [{ reason: '' }, 'Choose a reason'],
  [{ email: 'bia@example.com\r\nBcc: leo@example.com' }, 'Enter a valid email address'],
  [{ details: 'x'.repeat(LIMITS.reportDetailsLength + 1) }, 'Use at most'],
])('an invalid field is named and nothing is mailed: case %#', async (fields, expected) => {
  const { statusCode, body } = await postReport(fields);

  expect([statusCode, receiver.emails]).toEqual([400, []]);
  expect(body).toContain(expected);
});

test('a refused email keeps what was typed, as text', async () => {
  const { statusCode, body } = await postReport(
    { details: '</textarea>Hi' },
    { operatorEmail: REFUSED_EMAIL },
  );

  expect(statusCode).toBe(500);
  expect(body).toContain('Could not send the report');
  expect(body).toContain('>&#60;/textarea&#62;Hi</textarea>');
  expect(body).toMatch(/value="spam"\s+required\s+checked/);
});

test('the reports of one IP address are limited', async () => {
  const rateLimits = { ...UNLIMITED_RATE_LIMITS, reportsPerIp: { maxCount: 1, windowSeconds: 3_600 } };
  await testServer.queryRows('delete from rate_limit_counters');
  await postReport({}, { rateLimits });

  const { statusCode, body } = await postReport({}, { rateLimits });

  expect([statusCode, receiver.emails.length]).toEqual([429, 1]);
  expect(body).toContain('Too many tries');
});

test('a revoked link cannot be reported', async () => {
  await scenario.clients.member.revokeShareLink(scenario.bandSetlist.setlistId, token);

  const { statusCode, body } = await postReport();

  expect([statusCode, receiver.emails]).toEqual([404, []]);
  expect(body).toContain('This link is not active');
});

test('a server with no operator address has no form', async () => {
  const response = await testServer.runSecondInstance(
    (instance) => instance.server.inject(buildReportPath(token)),
    { operatorEmail: undefined },
  );

  expect(response.statusCode).toBe(404);
});

test.each([
  [DEV_OPERATOR_EMAIL, true],
  [undefined, false],
])('with the operator address %s, the shared page links to the form: %s', async (operatorEmail, expected) => {
  const { body } = await testServer.runSecondInstance(
    (instance) => instance.server.inject(buildShareLinkPath(token)),
    { operatorEmail },
  );

  expect(body.includes(`href="${buildReportPath(token)}"`)).toBe(expected);
});
