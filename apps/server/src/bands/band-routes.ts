import {
  API_PATHS,
  bandTransferRequestSchema,
  okResponseSchema,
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
import { transferBand } from './transfer-band.ts';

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

  server.route({
    method: 'POST',
    url: API_PATHS.bandTransfers,
    schema: {
      summary: 'Hand a band over to another member',
      body: bandTransferRequestSchema,
      response: { 200: okResponseSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      await transferBand(services, getPrincipal(request).userId, request.body);
      // After a restore from backup, this id keeps the band from being deleted with its former owner's account.
      request.log.warn({ transferredBandId: request.body.bandId }, 'band transferred');
      return { ok: true } as const;
    },
  });
};
