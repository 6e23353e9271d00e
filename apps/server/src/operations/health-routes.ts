import { errorResponseSchema, okResponseSchema } from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Services } from '../services.ts';

export const HEALTH_PATH = '/api/health';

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
      await services.database.execute('select 1');
      return { ok: true } as const;
    },
  });
};
