import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpBackend } from './backend-http.ts';
import { sendJsonRequest } from './backend-request.ts';

let server: Server;

async function startServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function sendBatchAnsweredWith(status: number, body: string) {
  const url = await startServer((_, response) => response.writeHead(status).end(body));
  return createHttpBackend(url).sendMutations('token', { sentAt: 0, mutations: [] });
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
