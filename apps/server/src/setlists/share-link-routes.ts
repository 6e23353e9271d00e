import {
  API_PATHS,
  errorResponseSchema,
  okResponseSchema,
  shareLinkRequestSchema,
  shareLinkRevocationSchema,
  shareLinkSchema,
} from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getPrincipal } from '../auth/authentication.ts';
import { ApiError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { createShareLink, revokeShareLink } from './share-links.ts';

export const shareLinkRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (
  server,
  { services },
) => {
  server.route({
    method: 'POST',
    url: API_PATHS.shareLinks,
    schema: {
      summary: "Create a setlist's share link, or get the live one",
      body: shareLinkRequestSchema,
      response: { 200: shareLinkSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      if (!services.publicUrl) throw new ApiError('notFound', 'PUBLIC_URL is not set');
      return createShareLink(services, getPrincipal(request).userId, request.body.setlistId);
    },
  });

  server.route({
    method: 'POST',
    url: API_PATHS.shareLinkRevocations,
    schema: {
      summary: "Revoke a setlist's share link",
      body: shareLinkRevocationSchema,
      response: { 200: okResponseSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      await revokeShareLink(services, getPrincipal(request).userId, request.body);
      return { ok: true } as const;
    },
  });
};
