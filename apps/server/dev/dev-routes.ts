import { BlockList, isIPv6 } from 'node:net';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../src/http/errors.ts';
import type { InMemoryMailer } from './in-memory-mailer.ts';

const LOOPBACK_ADDRESSES = new BlockList();
LOOPBACK_ADDRESSES.addSubnet('127.0.0.0', 8);
LOOPBACK_ADDRESSES.addAddress('::1', 'ipv6');

function isLoopbackAddress(address: string): boolean {
  return LOOPBACK_ADDRESSES.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

/** The preview is served from another origin, and a test in another process needs the mailed code. */
export async function addDevRoutes(server: FastifyInstance, mailer: InMemoryMailer): Promise<void> {
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
    maxAge: 3600,
  });
  server.withTypeProvider<ZodTypeProvider>().route({
    method: 'GET',
    url: '/dev/sign-in-code',
    config: { cors: false },
    schema: { hide: true, querystring: z.object({ email: z.string() }) },
    handler: async (request, reply) => {
      // With HOST=0.0.0.0 the whole network reaches this server.
      if (!isLoopbackAddress(request.ip)) return reply.callNotFound();
      const code = mailer.findSignInCode(request.query.email);
      if (!code) throw new ApiError('notFound', 'no code was sent to email');
      return { code };
    },
  });
}
