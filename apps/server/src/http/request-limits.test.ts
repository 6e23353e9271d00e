import { randomUUID } from 'node:crypto';

import { API_PATHS, errorResponseSchema, LIMITS } from '@setlist/protocol';
import type { InjectOptions } from 'fastify';

import { UNLIMITED_RATE_LIMITS } from '../../dev/dev-server.ts';
import { buildCreateSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { createEmail } from '../../test/test-server.ts';
import type { RateLimits } from './rate-limits.ts';

const PROXY_ADDRESS = '192.0.2.1';
const testServer = setUpTestServer();

describe('a refused request', () => {
  const postOptions = {
    method: 'POST',
    url: API_PATHS.mutations,
    headers: { 'content-type': 'application/json' },
  } as const;
  const mutation = { id: buildCreateSong().songId };

  test.each<[string, number, string, InjectOptions]>([
    [
      'a body past the limit',
      413,
      String(LIMITS.requestBytes),
      { ...postOptions, body: ' '.repeat(LIMITS.requestBytes + 1) },
    ],
    [
      'a batch past the limit',
      400,
      '<=100',
      { ...postOptions, body: { sentAt: 0, mutations: Array(LIMITS.mutationsPerBatch + 1).fill(mutation) } },
    ],
    [
      'a query past the limit',
      400,
      '<=100',
      {
        ...postOptions,
        url: API_PATHS.documentQuery,
        body: { documentIds: Array(LIMITS.documentsPerQuery + 1).fill('id') },
      },
    ],
    [
      'a million invalid mutations',
      400,
      '<=100',
      { ...postOptions, body: { sentAt: 0, mutations: Array(1_000_000).fill(0) } },
    ],
    ['malformed JSON', 400, 'not valid JSON', { ...postOptions, body: '{' }],
    ['a malformed URL', 400, 'not a valid url', { url: '/api/%E0%A4%A' }],
    ['an unknown path', 404, 'no route', { url: '/api/unknown' }],
  ])(
    'with %s gets status %i and a short message with the cause',
    async (_title, statusCode, cause, options) => {
      const response = await (await testServer.signIn()).sendRequest(options);

      expect(response.statusCode).toBe(statusCode);
      expect(response.body.length).toBeLessThan(500);
      expect(errorResponseSchema.parse(response.json()).error).toContain(cause);
    },
  );
});

describe('rate limits', () => {
  beforeEach(() => testServer.queryRows('delete from rate_limit_counters'));

  /** Sends `requests` as one user to a new instance that allows two for the limit `name`. */
  async function sendLimitedRequests(name: keyof RateLimits, requests: InjectOptions[]) {
    const { authToken } = await testServer.signIn();
    const rateLimits = { ...UNLIMITED_RATE_LIMITS, [name]: { maxCount: 2, windowSeconds: 600 } };
    return testServer.runSecondInstance(
      async ({ server }) => {
        const responses = [];
        for (const request of requests) {
          const headers = { authorization: `Bearer ${authToken}`, ...request.headers };
          responses.push(await server.inject({ remoteAddress: '198.51.100.1', ...request, headers }));
        }
        return responses;
      },
      { rateLimits, trustedProxies: [PROXY_ADDRESS] },
    );
  }

  function buildCodeRequest(email = createEmail()): InjectOptions {
    return { method: 'POST', url: API_PATHS.signInCodes, body: { email, language: 'en' } };
  }
  const joinRequest = { method: 'POST', url: API_PATHS.memberships, body: { inviteCode: 'wrong' } } as const;
  const invalidTokenRequest = { url: API_PATHS.manifest, headers: { authorization: 'Bearer wrong' } };

  test.each<[keyof RateLimits, (index: number) => InjectOptions]>([
    [
      'signInCodesPerEmail',
      (index) => ({ ...buildCodeRequest('ana@example.com'), remoteAddress: `203.0.113.${index}` }),
    ],
    ['signInCodesPerIp', () => buildCodeRequest()],
    [
      'signInAttemptsPerIp',
      () => ({ method: 'POST', url: API_PATHS.authTokens, body: { email: createEmail(), code: 'wrong' } }),
    ],
    ['joinAttemptsPerUser', (index) => ({ ...joinRequest, remoteAddress: `203.0.113.${index}` })],
    ['joinAttemptsPerIp', () => joinRequest],
    ['socketConnectionsPerIp', () => ({ url: API_PATHS.live })],
    ['invalidTokensPerIp', () => invalidTokenRequest],
    ['requestsPerUser', () => ({ url: API_PATHS.manifest })],
  ])('%s refuses the first request past it, and says when to retry', async (name, buildRequest) => {
    const responses = await sendLimitedRequests(name, [1, 2, 3].map(buildRequest));

    expect(responses.map(({ statusCode }) => statusCode === 429)).toEqual([false, false, true]);
    expect(responses[2]!.json()).toMatchObject({
      code: 'rateLimited',
      retryAfterSeconds: Number(responses[2]!.headers['retry-after']),
    });
  });

  test('invalid tokens do not lock out a valid one at the same address', async () => {
    const requests = [...Array(3).fill(invalidTokenRequest), { url: API_PATHS.manifest }];

    expect((await sendLimitedRequests('invalidTokensPerIp', requests))[3]).toMatchObject({ statusCode: 200 });
  });

  test('requests after the first refusal write no counter', async () => {
    await sendLimitedRequests('invalidTokensPerIp', Array(5).fill(invalidTokenRequest));

    expect(await testServer.queryRows('select max(points) from rate_limit_counters')).toEqual([{ max: 3 }]);
  });

  test.each([
    ['signInCodesPerIp', API_PATHS.signInCodes],
    ['signInAttemptsPerIp', API_PATHS.authTokens],
  ] as const)('%s counts malformed requests', async (name, url) => {
    const responses = await sendLimitedRequests(name, Array(3).fill({ method: 'POST', url, body: {} }));

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([400, 400, 429]);
  });

  test('mutationsPerUser counts each mutation of a batch', async () => {
    const requests = [0, 2, 1].map((length): InjectOptions => {
      const mutations = Array.from({ length }, () => ({ id: randomUUID() }));
      return { method: 'POST', url: API_PATHS.mutations, body: { sentAt: 0, mutations } };
    });

    const responses = await sendLimitedRequests('mutationsPerUser', requests);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 429]);
  });

  test('instances share their counters', async () => {
    await sendLimitedRequests('signInCodesPerIp', [buildCodeRequest(), buildCodeRequest()]);

    expect(await sendLimitedRequests('signInCodesPerIp', [buildCodeRequest()])).toMatchObject([
      { statusCode: 429 },
    ]);
  });

  test.each<[string, number, (index: number) => InjectOptions]>([
    [
      'three clients behind the trusted proxy',
      200,
      (index) => ({ remoteAddress: PROXY_ADDRESS, headers: { 'x-forwarded-for': `203.0.113.${index}` } }),
    ],
    [
      'one client that forges X-Forwarded-For',
      429,
      (index) => ({ headers: { 'x-forwarded-for': `203.0.113.${index}` } }),
    ],
    [
      'one client that forges it through the proxy',
      429,
      (index) => ({
        remoteAddress: PROXY_ADDRESS,
        headers: { 'x-forwarded-for': `203.0.113.${index}, 198.51.100.1` },
      }),
    ],
    ['one IPv6 network', 429, (index) => ({ remoteAddress: `2001:db8::${index}` })],
    ['three IPv4-mapped addresses', 200, (index) => ({ remoteAddress: `::ffff:203.0.113.${index}` })],
  ])('the third request from %s gets status %i', async (_title, statusCode, buildOrigin) => {
    const requests = [1, 2, 3].map((index) => ({ ...buildCodeRequest(), ...buildOrigin(index) }));

    expect((await sendLimitedRequests('signInCodesPerIp', requests))[2]).toMatchObject({ statusCode });
  });
});
