import { finished, Readable } from 'node:stream';

import {
  API_PATHS,
  documentQueryResultSchema,
  documentQuerySchema,
  errorResponseSchema,
  lostMutationsQuerySchema,
  lostMutationsSchema,
  manifestSchema,
  mutationBatchSchema,
  mutationResponseSchema,
  type DocumentQueryResult,
} from '@setlist/protocol';
import AsyncLock from 'async-lock';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getPrincipal } from '../auth/authentication.ts';
import { findRestoreTime, REPLAY_PERIOD_MS } from '../restore/restore-queries.ts';
import type { Services } from '../services.ts';
import { createManifestReader } from './manifest-reader.ts';
import { applyMutationBatch } from './mutation-batch.ts';
import { getProtocolVersion, requireSupportedProtocol } from './protocol-version.ts';
import { queryDocuments } from './read-documents.ts';
import { findLostIds } from './result-queries.ts';

/** Each chunk of a response is one task for the thread that compresses it. */
const MIN_CHUNK_LENGTH = 128 * 1024;

function* serializeQueryResult({ documents, missingIds }: DocumentQueryResult): Generator<string> {
  let chunk = '{"documents":[';
  for (const [index, document] of documents.entries()) {
    chunk += (index > 0 ? ',' : '') + JSON.stringify(document);
    if (chunk.length < MIN_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield `${chunk}],"missingIds":${JSON.stringify(missingIds)}}`;
}

/** Resolves when the response is complete or aborted. Awaiting `reply` itself never ends after an abort. */
async function streamQueryResult(reply: FastifyReply, result: DocumentQueryResult): Promise<void> {
  if (reply.raw.destroyed) return;
  reply.type('application/json; charset=utf-8');
  reply.send(Readable.from(serializeQueryResult(result), { objectMode: false }));
  await new Promise((resolve) => finished(reply.raw, resolve));
}

export const syncRoutes: FastifyPluginAsyncZod<{ services: Services }> = async (server, { services }) => {
  const queryLock = new AsyncLock({ maxPending: Infinity });
  const readManifest = createManifestReader(services.database);
  server.addHook('onRequest', requireSupportedProtocol);

  server.route({
    method: 'POST',
    url: API_PATHS.mutations,
    schema: {
      summary: 'Apply a batch of mutations',
      description:
        'Each item is validated alone against the Mutation schema. A retry returns the stored result. The results end before an item that the server cannot process now.',
      body: mutationBatchSchema,
      response: { 200: mutationResponseSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      const { userId } = getPrincipal(request);
      await services.rateLimiter.countRequest('mutationsPerUser', userId, request.body.mutations.length);
      return {
        results: await applyMutationBatch(services, userId, request.body, getProtocolVersion(request)),
      };
    },
  });

  server.route({
    method: 'POST',
    url: API_PATHS.lostMutations,
    schema: {
      summary: 'Find the accepted mutations that a restore from backup has undone',
      body: lostMutationsQuerySchema,
      response: { 200: lostMutationsSchema, default: errorResponseSchema },
    },
    handler: async (request) => {
      const { database, clock } = services;
      return {
        lostIds: await findLostIds(database, getPrincipal(request).userId, request.body.acceptedIds),
        isRecentlyRestored: (await findRestoreTime(database)) > clock.getTime() - REPLAY_PERIOD_MS,
      };
    },
  });

  server.route({
    method: 'GET',
    url: API_PATHS.manifest,
    schema: {
      summary: 'List the version of every readable document',
      description:
        'Answers 304 when If-None-Match is the current ETag, which holds the SHA-256 of the body. The body has sorted keys and no whitespace.',
      response: { 200: manifestSchema, default: errorResponseSchema },
    },
    // The reply is untyped because PostgreSQL has already serialized the manifest.
    handler: async (request, reply: FastifyReply) => {
      const { userId } = getPrincipal(request);
      const { etag, json } = await readManifest(userId, request.headers['if-none-match']);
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
    // A result can hold tens of megabytes, so it is streamed, and a user has only one in memory at a time.
    handler: async (request, reply) => {
      const { userId } = getPrincipal(request);
      await queryLock.acquire(userId, async () => {
        await streamQueryResult(reply, await queryDocuments(services, userId, request.body));
      });
      return reply;
    },
  });
};
