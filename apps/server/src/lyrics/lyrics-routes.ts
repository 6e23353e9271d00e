import {
  API_PATHS,
  errorResponseSchema,
  lyricsMissSchema,
  lyricsQuerySchema,
  lyricsResponseSchema,
} from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Services } from '../services.ts';
import { findLyrics } from './lyrics-queries.ts';

export const lyricsRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  server.route({
    method: 'GET',
    url: API_PATHS.lyrics,
    schema: {
      summary: "Look up lyrics in the operator's store",
      querystring: lyricsQuerySchema,
      response: { 200: lyricsResponseSchema, 404: lyricsMissSchema, default: errorResponseSchema },
    },
    handler: async (request, reply) => {
      const lyrics = await findLyrics(services.database, request.query);
      return lyrics === undefined ? reply.code(404).send({ error: 'No lyrics found' }) : { lyrics };
    },
  });
};
