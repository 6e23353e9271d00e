import { errorResponseSchema, okResponseSchema } from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import pTimeout from 'p-timeout';

import type { Services } from '../services.ts';

export const HEALTH_PATH = '/api/health';
const HEALTH_TIMEOUT_MS = 3_000;

export const healthRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  server.route({
    method: 'GET',
    url: HEALTH_PATH,
    schema: {
      summary: 'Check that the server can query PostgreSQL',
      security: [],
      response: { 200: okResponseSchema, default: errorResponseSchema },
    },
    handler: async () => {
      await pTimeout(services.database.$client.query('select 1'), { milliseconds: HEALTH_TIMEOUT_MS });
      return { ok: true } as const;
    },
  });
};
