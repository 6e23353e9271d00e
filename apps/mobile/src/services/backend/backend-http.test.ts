import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buildProfile, USER_ID } from '../../../test/builders.ts';
import { createHttpBackend } from './backend-http.ts';
import { sendJsonRequest } from './backend-request.ts';

let server: Server;

async function startServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function createBackendAnswering(status: number, body: string, headers = {}) {
  return createHttpBackend(await startServer((_, response) => response.writeHead(status, headers).end(body)));
}

async function sendBatchAnsweredWith(status: number, body: string, headers = {}) {
  const backend = await createBackendAnswering(status, body, headers);
  return backend.sendMutations('token', { sentAt: 0, mutations: [] });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test.each([200, 401, 403, 511])('a Wi-Fi login page with status %i counts as offline', async (status) => {
  await expect(sendBatchAnsweredWith(status, '<html>Log in</html>')).rejects.toMatchObject({
    code: 'offline',
  });
});

test("a reverse proxy's error page counts as a server error", async () => {
  await expect(sendBatchAnsweredWith(502, 'Bad Gateway')).rejects.toMatchObject({ code: 'serverError' });
});

test("the server's error keeps its code and retry delay", async () => {
  const body = JSON.stringify({ code: 'rateLimited', error: 'Too many requests', retryAfterSeconds: 7 });

  await expect(sendBatchAnsweredWith(429, body)).rejects.toMatchObject({
    code: 'rateLimited',
    retryAfterSeconds: 7,
  });
});

test('a response body that never ends is a timeout', async () => {
  const url = await startServer((_, response) => void response.write('{'));

  await expect(sendJsonRequest(url, { method: 'GET', timeoutMs: 50 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test.each([403, 413])("a proxy's status %i may be caused by the request's content", async (status) => {
  await expect(sendBatchAnsweredWith(status, '<html></html>')).rejects.toMatchObject({ isRefusal: true });
});

test.each([429, 503])("a proxy's status %i keeps its Retry-After", async (status) => {
  await expect(sendBatchAnsweredWith(status, '', { 'Retry-After': '90' })).rejects.toMatchObject({
    retryAfterSeconds: 90,
  });
});

describe('from a newer server', () => {
  const profile = {
    documentId: `profile:${USER_ID}`,
    version: '1',
    updatedAt: 0,
    kind: 'profile',
    content: buildProfile(),
  };
  const newerProfile = { ...profile, content: { ...profile.content, theme: 'sepia' } };

  test('an unknown rejection code is still a rejection', async () => {
    const results = [{ mutationId: USER_ID, rejection: 'archived', documentIds: [] }];

    expect(await sendBatchAnsweredWith(200, JSON.stringify({ results }))).toMatchObject([
      { rejection: 'invalid' },
    ]);
  });

  test('an unknown error code is a server error', async () => {
    const body = JSON.stringify({ code: 'maintenance', error: 'Try later' });

    await expect(sendBatchAnsweredWith(409, body)).rejects.toMatchObject({ code: 'serverError' });
  });

  test('a document with an unknown value is set apart', async () => {
    const body = JSON.stringify({ documents: [newerProfile, profile], missingIds: [] });

    expect(await (await createBackendAnswering(200, body)).queryDocuments('token', [])).toEqual({
      documents: [profile],
      unreadableDocuments: [newerProfile],
      missingIds: [],
    });
  });

  test('an unreadable profile at sign-in asks for an update', async () => {
    const credential = { userId: USER_ID, email: 'ana@example.com', authToken: 'token' };
    const backend = await createBackendAnswering(200, JSON.stringify({ credential, profile: newerProfile }));

    await expect(backend.createAuthToken({ email: credential.email, code: 'CODE' })).rejects.toMatchObject({
      code: 'upgradeRequired',
    });
  });
});

test('a server of protocol version 1, which lacks the route, reports no lost mutation', async () => {
  const backend = await createBackendAnswering(404, JSON.stringify({ code: 'notFound', error: 'no route' }));

  expect(await backend.findLostMutations('token', [USER_ID])).toMatchObject({ lostIds: [] });
});
