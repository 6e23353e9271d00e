import { API_PATHS, errorResponseSchema, okResponseSchema, songReportSchema } from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getPrincipal } from '../auth/authentication.ts';
import type { Services } from '../services.ts';
import { reportSong } from './send-reports.ts';

export const reportRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  server.route({
    method: 'POST',
    url: API_PATHS.songReports,
    schema: {
      summary: "Report a bandmate's song to the operator",
      body: songReportSchema,
      response: { 200: okResponseSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      await reportSong(services, getPrincipal(request).userId, request.body);
      return { ok: true } as const;
    },
  });
};
