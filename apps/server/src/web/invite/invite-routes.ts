import { INVITE_PATH_PREFIX, joinBandRequestSchema } from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { findBandByInviteCode } from '../../bands/invitations.ts';
import type { WebServices } from '../../services.ts';
import { getLanguage } from '../language.ts';
import { sendPage } from '../page.ts';
import { buildInvitePage, buildUnknownInvitePage } from './invite-page.ts';

// A wildcard, so that a link that was cut short or extended also gets the page for an unknown code.
export const INVITE_PAGE_PATH = `${INVITE_PATH_PREFIX}*`;

export const inviteRoutes: FastifyPluginAsyncZod<{ services: WebServices }> = async (
  server,
  { services },
) => {
  server.route({
    method: 'GET',
    url: INVITE_PAGE_PATH,
    config: { ipRateLimit: 'joinAttemptsPerIp' },
    schema: { params: z.object({ '*': z.string() }) },
    handler: async (request, reply) => {
      const language = getLanguage(request);
      const [linkedCode] = request.params['*'].split('/');
      const inviteCode = joinBandRequestSchema.shape.inviteCode.safeParse(linkedCode).data;
      const band = inviteCode && (await findBandByInviteCode(services.database, inviteCode));
      return band
        ? sendPage(reply, buildInvitePage(band, services.publishedApp, language))
        : sendPage(reply.code(404), buildUnknownInvitePage(language));
    },
  });
};
