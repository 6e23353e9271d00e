import Fastify from 'fastify';

import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { sendErrorPage } from './error-page.ts';

const testServer = setUpTestServer();

const FONT_URL = '/fonts/inter-latin-400-normal.woff2';

function requestPage(url: string, headers = {}) {
  return testServer.server.inject({ url, headers: { accept: 'text/html', ...headers } });
}

test.each([
  ['/missing', undefined, 'en'],
  ['/missing', 'pt-BR,pt;q=0.9,en;q=0.8', 'pt-BR'],
  ['/missing', 'pt-PT', 'pt-BR'],
  ['/missing', 'de,pt;q=0.5,en;q=0.7', 'en'],
  ['/missing', 'de', 'en'],
  ['/missing?lang=pt', 'en-US', 'pt-BR'],
  ['/missing?lang=xx', 'pt', 'pt-BR'],
])('%s with Accept-Language %s is in %s', async (url, acceptedLanguages, expectedLocale) => {
  const { body } = await requestPage(url, acceptedLanguages ? { 'accept-language': acceptedLanguages } : {});

  expect(body).toContain(`<html lang="${expectedLocale}">`);
});

test('the language switch keeps the other parameters', async () => {
  const { body } = await requestPage('/missing?notation=lyrics&lang=pt');

  expect(body).toContain('href="?notation=lyrics&#38;lang=en"');
});

test.each([
  ['/missing', 404],
  ['/fonts/missing.woff2', 404],
  ['/fonts/%E0%A4%A', 400],
])('%s is a page with status %i and the security headers', async (url, expectedStatus) => {
  const { statusCode, headers } = await requestPage(url);

  expect(statusCode).toBe(expectedStatus);
  expect(headers).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': expect.stringMatching(/^default-src 'none'; .*frame-ancestors 'none'$/),
    'cache-control': 'private, no-cache',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  });
});

test('a fault of the server is a page without its message', async () => {
  const server = Fastify().setErrorHandler(sendErrorPage);
  server.get('/', () => Promise.reject(new Error('PrivateDetail')));

  const { statusCode, body } = await server.inject({ url: '/' });

  expect(statusCode).toBe(500);
  expect(body).toContain('<h1>Something went wrong</h1>');
  expect(body).not.toContain('PrivateDetail');
});

test('a client that is not a browser gets JSON for an unknown path', async () => {
  const response = await testServer.server.inject({ url: '/api/missing' });

  expect(response.json().code).toBe('notFound');
});

test('a font may be cached', async () => {
  const { headers, rawPayload } = await requestPage(FONT_URL);

  expect(rawPayload.subarray(0, 4).toString()).toBe('wOF2');
  expect(headers['cache-control']).toMatch(/^public/);
});

test('without publicUrl there is no web route and no page', async () => {
  const response = await testServer.runSecondInstance(
    ({ server }) => server.inject({ url: FONT_URL, headers: { accept: 'text/html' } }),
    { publicUrl: undefined },
  );

  expect(response.json().code).toBe('notFound');
});
