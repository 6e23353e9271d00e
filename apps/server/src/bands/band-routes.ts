import {
  API_PATHS,
  bandTransferRequestSchema,
  okResponseSchema,
  errorResponseSchema,
  inviteCodeRequestSchema,
  inviteCodeResponseSchema,
  inviteSchema,
  joinBandRequestSchema,
  joinBandResultSchema,
} from '@setlist/protocol';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getPrincipal } from '../auth/authentication.ts';
import { getIpSubject } from '../http/rate-limits.ts';
import type { Services } from '../services.ts';
import { joinBand, readInvite, regenerateInviteCode } from './invitations.ts';
import { transferBand } from './transfer-band.ts';

export const bandRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  /** A lookup tells whether a code exists, so it shares the limits of joining. */
  async function countJoinAttempt(request: FastifyRequest): Promise<void> {
    await services.rateLimiter.countRequest('joinAttemptsPerUser', getPrincipal(request).userId);
    await services.rateLimiter.countRequest('joinAttemptsPerIp', getIpSubject(request.ip));
  }

  server.route({
    method: 'POST',
    url: API_PATHS.inviteQuery,
    schema: {
      summary: 'Look up the band of an invite code, without joining it',
      body: joinBandRequestSchema,
      response: { 200: inviteSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      await countJoinAttempt(request);
      return readInvite(services.database, getPrincipal(request).userId, request.body.inviteCode);
    },
  });

  server.route({
    method: 'POST',
    url: API_PATHS.memberships,
    schema: {
      summary: 'Join a band by its invite code',
      body: joinBandRequestSchema,
      response: { 200: joinBandResultSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      await countJoinAttempt(request);
      return joinBand(services, getPrincipal(request).userId, request.body.inviteCode);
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
