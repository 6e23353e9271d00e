import {
  API_PATHS,
  documentQueryResultSchema,
  documentQuerySchema,
  errorResponseSchema,
  manifestSchema,
  mutationBatchSchema,
  mutationResponseSchema,
} from '@setlist/protocol';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getPrincipal } from '../auth/authentication.ts';
import type { Services } from '../services.ts';
import { applyMutationBatch } from './mutation-batch.ts';
import { queryDocuments, readManifest } from './read-documents.ts';

export const syncRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  server.route({
    method: 'POST',
    url: API_PATHS.mutations,
    schema: {
      summary: 'Apply a batch of mutations',
      description:
        'Each item is validated alone against the Mutation schema. A retry returns the stored result.',
      body: mutationBatchSchema,
      response: { 200: mutationResponseSchema, default: errorResponseSchema },
    },
    handler: async (request) => ({
      results: await applyMutationBatch(services, getPrincipal(request).userId, request.body),
    }),
  });

  server.route({
    method: 'GET',
    url: API_PATHS.manifest,
    schema: {
      summary: 'List the version of every readable document',
      description: 'Answers 304 when If-None-Match is the current ETag.',
      response: { 200: manifestSchema, default: errorResponseSchema },
    },
    // The reply is untyped because PostgreSQL has already serialized the manifest.
    handler: async (request, reply: FastifyReply) => {
      const { userId } = getPrincipal(request);
      const { etag, json } = await readManifest(services.database, userId, request.headers['if-none-match']);
      reply.header('etag', etag);
      return json === undefined ? reply.code(304).send() : reply.type('application/json').send(json);
    },
  });

  server.route({
    method: 'POST',
    url: API_PATHS.documentQuery,
    schema: {
      summary: 'Fetch documents by id',
      body: documentQuerySchema,
      response: { 200: documentQueryResultSchema, default: errorResponseSchema },
    },
    handler: (request) =>
      queryDocuments(services.database, getPrincipal(request).userId, request.body.documentIds),
  });
};
