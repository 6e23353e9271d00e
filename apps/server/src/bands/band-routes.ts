import {
  API_PATHS,
  errorResponseSchema,
  inviteCodeRequestSchema,
  inviteCodeResponseSchema,
  joinBandRequestSchema,
  joinBandResultSchema,
} from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getPrincipal } from '../auth/authentication.ts';
import { getIpSubject } from '../http/rate-limits.ts';
import type { Services } from '../services.ts';
import { joinBand, regenerateInviteCode } from './invitations.ts';

export const bandRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  server.route({
    method: 'POST',
    url: API_PATHS.memberships,
    schema: {
      summary: 'Join a band by its invite code',
      body: joinBandRequestSchema,
      response: { 200: joinBandResultSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      const { userId } = getPrincipal(request);
      await services.rateLimiter.countRequest('joinAttemptsPerUser', userId);
      await services.rateLimiter.countRequest('joinAttemptsPerIp', getIpSubject(request.ip));
      return joinBand(services, userId, request.body.inviteCode);
    },
  });

  server.route({
    method: 'POST',
    url: API_PATHS.inviteCodes,
    schema: {
      summary: "Replace a band's invite code",
      body: inviteCodeRequestSchema,
      response: { 200: inviteCodeResponseSchema, default: errorResponseSchema },
    },
    handler: async (request) => ({
      inviteCode: await regenerateInviteCode(services, getPrincipal(request).userId, request.body.bandId),
    }),
  });
};
