import { API_PATHS, authTokenResponseSchema } from '@setlist/protocol';

import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { createEmail } from '../../test/test-server.ts';
import { DAY_MS, MINUTE_MS } from '../clock.ts';
import { AUTH_TOKEN_LIFETIME_MS } from './auth-tokens.ts';

const testServer = setUpTestServer();

function postCodeRequest(email: string) {
  return testServer.server.inject({
    method: 'POST',
    url: API_PATHS.signInCodes,
    body: { email, language: 'en' },
  });
}

async function requestCode(email = createEmail()) {
  await postCodeRequest(email);
  return { email, code: testServer.mailer.findSignInCode(email)! };
}

function postCode(body: { email: string; code: string }) {
  return testServer.server.inject({ method: 'POST', url: API_PATHS.authTokens, body });
}

async function postWrongCodes(email: string, count: number) {
  const responses = await Promise.all(
    Array.from({ length: count }, () => postCode({ email, code: '00000000' })),
  );
  return responses.map((response) => response.json().code);
}

describe('a sign-in code', () => {
  test('is exchanged for a credential and a profile with no display name', async () => {
    const request = await requestCode();

    const { credential, profile } = authTokenResponseSchema.parse((await postCode(request)).json());

    expect(credential.email).toBe(request.email);
    expect(profile).toMatchObject({
      documentId: `profile:${credential.userId}`,
      content: { displayName: '' },
    });
  });

  test('has 8 unambiguous characters', async () => {
    expect((await requestCode()).code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
  });

  test('is accepted in lower case, with spaces and a hyphen', async () => {
    const { email, code } = await requestCode();

    const response = await postCode({ email, code: ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase() });

    expect(response.statusCode).toBe(200);
  });

  test('works once, also when it is sent twice at the same time', async () => {
    const request = await requestCode();

    const responses = await Promise.all([postCode(request), postCode(request)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
  });

  test.each([
    [10 * MINUTE_MS - 1, undefined],
    [10 * MINUTE_MS, 'expiredCode'],
  ])('after %i ms has the error %s', async (ageMs, expectedCode) => {
    const request = await requestCode();

    testServer.clock.advanceTime(ageMs);

    expect((await postCode(request)).json().code).toBe(expectedCode);
  });

  test.each([
    [4, undefined],
    [5, 'expiredCode'],
  ])('after %i wrong attempts has the error %s', async (count, expectedCode) => {
    const request = await requestCode();

    await postWrongCodes(request.email, count);

    expect((await postCode(request)).json().code).toBe(expectedCode);
  });

  test('is compared with only five of many simultaneous guesses', async () => {
    const { email } = await requestCode();

    const errorCodes = await postWrongCodes(email, 20);

    expect(errorCodes.filter((code) => code === 'wrongCode')).toHaveLength(5);
  });

  test('is replaced by a resend', async () => {
    const firstRequest = await requestCode();

    await requestCode(firstRequest.email);

    expect((await postCode(firstRequest)).json().code).toBe('wrongCode');
  });

  test('does not work for another address', async () => {
    const [{ code }, { email }] = [await requestCode(), await requestCode()];

    expect((await postCode({ email, code })).json().code).toBe('wrongCode');
  });

  test('is not stored, and neither is its address', async () => {
    const { email, code } = await requestCode();

    expect(await testServer.dumpRows()).not.toMatch(new RegExp(`${code}|${email}`));
  });

  test('is requested with the same response whether or not the account exists', async () => {
    const { email } = await testServer.signIn();

    const [known, unknown] = [await postCodeRequest(email), await postCodeRequest(createEmail())];

    expect([known.statusCode, known.body]).toEqual([unknown.statusCode, unknown.body]);
  });

  test.each(['ana', 'ana@example.com, bruno@example.com', 'ana@example.com\r\nBcc: bruno@example.com'])(
    'is not sent to %j',
    async (email) => {
      expect((await postCodeRequest(email)).json().code).toBe('invalidRequest');
    },
  );
});

describe('a user id', () => {
  test('does not depend on the letter case or outer spaces of the address', async () => {
    const { email, userId } = await testServer.signIn();

    expect((await testServer.signIn(` ${email.toUpperCase()} `)).userId).toBe(userId);
  });

  test('is the same for a user who is missing from a restored backup', async () => {
    const { email, userId } = await testServer.signIn();

    await testServer.queryRows('delete from users where id = $1', [userId]);

    expect((await testServer.signIn(email)).userId).toBe(userId);
  });
});

describe('a token', () => {
  const manifestRequest = { url: API_PATHS.manifest };

  test('is not stored', async () => {
    const { authToken } = await testServer.signIn();

    expect(await testServer.dumpRows()).not.toContain(authToken);
  });

  test("is revoked by signing out, unlike the token of the user's other device", async () => {
    const phone = await testServer.signIn();
    const tablet = await testServer.signIn(phone.email);

    await phone.sendRequest({ method: 'DELETE', url: API_PATHS.currentAuthToken });

    expect((await phone.sendRequest(manifestRequest)).statusCode).toBe(401);
    expect((await tablet.sendRequest(manifestRequest)).statusCode).toBe(200);
  });

  test('expires when it is not used', async () => {
    const client = await testServer.signIn();

    testServer.clock.advanceTime(AUTH_TOKEN_LIFETIME_MS);

    expect((await client.sendRequest(manifestRequest)).json().code).toBe('unauthorized');
  });

  test('is extended by use', async () => {
    const client = await testServer.signIn();
    testServer.clock.advanceTime(AUTH_TOKEN_LIFETIME_MS - DAY_MS);
    await client.fetchManifest();

    testServer.clock.advanceTime(AUTH_TOKEN_LIFETIME_MS - DAY_MS);

    expect((await client.sendRequest(manifestRequest)).statusCode).toBe(200);
  });
});
