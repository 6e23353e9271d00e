import {
  API_PATHS,
  errorResponseSchema,
  LIMITS,
  missingPagesSchema,
  okResponseSchema,
  PAGE_FORMATS,
  PAGE_UPLOAD_MIME_TYPE,
  detectPageFormat,
  pageAddressSchema,
} from '@setlist/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getPrincipal } from '../auth/authentication.ts';
import type { Services } from '../services.ts';
import { requireSupportedProtocol } from '../sync/protocol-version.ts';
import { readPageImage, storePageImage } from './page-images.ts';
import { findMissingHashes, measureImages } from './page-queries.ts';

/** A limit of their own, so that transfers never use up the requests of the sync. */
const config = { userRateLimit: 'pageRequestsPerUser' } as const;
const imageSchema = z.instanceof(Buffer).meta({ type: 'string', format: 'binary' });

export const pageRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  server.addHook('onRequest', requireSupportedProtocol);
  server.addContentTypeParser(PAGE_UPLOAD_MIME_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.route({
    method: 'PUT',
    url: API_PATHS.pageImage,
    config,
    bodyLimit: LIMITS.pageBytes,
    schema: {
      summary: 'Upload the image of a page that an own song lists',
      consumes: [PAGE_UPLOAD_MIME_TYPE],
      params: pageAddressSchema,
      body: imageSchema,
      response: { 200: okResponseSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      await storePageImage(services, getPrincipal(request).userId, request.params, request.body);
      return { ok: true as const };
    },
  });

  server.route({
    method: 'GET',
    url: API_PATHS.pageImage,
    config,
    schema: {
      summary: "Download the image of a readable song's page",
      params: pageAddressSchema,
      response: {
        200: {
          content: Object.fromEntries(
            PAGE_FORMATS.map(({ mimeType }) => [mimeType, { schema: imageSchema }]),
          ),
        },
        default: errorResponseSchema,
      },
    },
    handler: async (request, reply) => {
      const bytes = await readPageImage(services.database, getPrincipal(request).userId, request.params);
      return reply.type(detectPageFormat(bytes)?.mimeType ?? PAGE_UPLOAD_MIME_TYPE).send(bytes);
    },
  });

  server.route({
    method: 'GET',
    url: API_PATHS.missingPages,
    config,
    schema: {
      summary: 'List the images that own songs have and the server lacks',
      response: { 200: missingPagesSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      const { userId } = getPrincipal(request);
      const { totalBytes, releasedBytes } = await measureImages(services.database, userId);
      return {
        hashes: await findMissingHashes(services.database, userId),
        freeBytes: LIMITS.pageBytesPerUser - totalBytes + releasedBytes,
      };
    },
  });
};
