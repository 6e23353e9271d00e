import { API_PATHS, errorResponseSchema, okResponseSchema } from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getPrincipal } from '../auth/authentication.ts';
import type { Services } from '../services.ts';
import { deleteOwnAccount } from './delete-account.ts';

export const accountRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  server.route({
    method: 'DELETE',
    url: API_PATHS.account,
    schema: {
      summary: 'Delete the account, its data and the bands that it owns',
      response: { 200: okResponseSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      await deleteOwnAccount(services, getPrincipal(request).userId);
      return { ok: true } as const;
    },
  });
};
