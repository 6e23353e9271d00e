import { once } from 'node:events';
import { request } from 'node:http';
import { PassThrough } from 'node:stream';

import Fastify from 'fastify';

import { sendError } from './errors.ts';

test('a disconnection before the first byte of a streamed response is not logged as an error', async () => {
  const logLines: string[] = [];
  const server = Fastify({ logger: { level: 'error', stream: { write: (line) => logLines.push(line) } } });
  const responseStream = new PassThrough();
  server.setErrorHandler(sendError).post('/', (_request, reply) => reply.send(responseStream));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const pendingRequest = request(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  }).end('{}');
  await once(responseStream, 'resume');

  await Promise.all([once(pendingRequest.destroy(), 'error'), once(responseStream, 'close')]);
  await server.close();

  expect(logLines).toEqual([]);
});
