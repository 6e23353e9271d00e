import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { LIMITS } from '@setlist/protocol';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './account/account-routes.ts';
import { pageRoutes } from './attachments/page-routes.ts';
import { authRoutes } from './auth/auth-routes.ts';
import { requireAuthentication } from './auth/authentication.ts';
import { bandRoutes } from './bands/band-routes.ts';
import { calendarFeedRoutes } from './calendar/calendar-routes.ts';
import { MINUTE_MS } from './clock.ts';
import { ApiError, sendError } from './http/errors.ts';
import { buildLoggerOptions, RedactingLogController, type LoggingOptions } from './http/logging.ts';
import { OPENAPI_OPTIONS } from './http/openapi.ts';
import { createRateLimiter, type RateLimits } from './http/rate-limits.ts';
import { DEFAULT_LIVE_OPTIONS, type LiveOptions } from './live/live-options.ts';
import { liveRoutes } from './live/live-routes.ts';
import { lyricsRoutes } from './lyrics/lyrics-routes.ts';
import { CLEANUP_INTERVAL_MS, runCleanup } from './operations/cleanup.ts';
import { drainConnectionsOnClose } from './operations/drain-connections.ts';
import { healthRoutes } from './operations/health-routes.ts';
import { schedulePeriodicTask } from './operations/periodic-task.ts';
import { reportRoutes } from './reports/report-routes.ts';
import type { Services } from './services.ts';
import { shareLinkRoutes } from './setlists/share-link-routes.ts';
import { createLockRetrier } from './sync/locks/lock-retries.ts';
import { DEFAULT_STORAGE_LIMITS, type StorageLimits } from './sync/quotas/storage-limits.ts';
import { syncRoutes } from './sync/sync-routes.ts';
import { sendNegotiatedError } from './web/error-page.ts';
import type { PublishedApp } from './web/invite/published-app.ts';
import { webRoutes } from './web/web-routes.ts';

// `closeTimeout` bounds how long an unresponsive client delays the shutdown.
const WEBSOCKET_OPTIONS = { maxPayload: LIMITS.socketMessageBytes, closeTimeout: 2_000 };

export interface ServerDependencies extends Pick<
  Services,
  'database' | 'mailer' | 'clock' | 'authSecret' | 'publicUrl' | 'operatorEmail'
> {
  rateLimits: RateLimits;
  /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  logging: LoggingOptions;
  liveOptions?: Partial<LiveOptions>;
  storageLimits?: StorageLimits;
  publishedApp?: PublishedApp;
}

/** Returns a server that is not listening yet. The caller migrates `database` first and closes it last. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { database, mailer, clock, authSecret, rateLimits, trustedProxies, logging, liveOptions } =
    dependencies;
  const { publicUrl, publishedApp = {} } = dependencies;
  const sendUnroutedError = publicUrl ? sendNegotiatedError : sendError;
  const server = Fastify({
    logger: buildLoggerOptions(logging),
    logController: new RedactingLogController(),
    trustProxy: trustedProxies,
    bodyLimit: LIMITS.requestBytes,
    connectionTimeout: MINUTE_MS,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: sendUnroutedError,
    // A request that arrives during shutdown is served. Fastify's own 503 has another error format.
    return503OnClosing: false,
  });
  const rateLimiter = createRateLimiter(database, rateLimits, authSecret);
  const { storageLimits = DEFAULT_STORAGE_LIMITS } = dependencies;
  const services: Services = {
    database,
    mailer,
    clock,
    authSecret,
    publicUrl,
    operatorEmail: dependencies.operatorEmail,
    rateLimiter,
    runWithLockRetries: createLockRetrier(),
    storageLimits,
    log: server.log,
  };

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) =>
    sendUnroutedError(new ApiError('notFound', 'no route matches the method and path'), request, reply),
  );
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });

  await server.register(swagger, OPENAPI_OPTIONS);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(websocket, { options: WEBSOCKET_OPTIONS });

  await server.register(async (api) => {
    requireAuthentication(api, services);
    for (const routes of [
      healthRoutes,
      authRoutes,
      accountRoutes,
      syncRoutes,
      bandRoutes,
      shareLinkRoutes,
      reportRoutes,
      calendarFeedRoutes,
      lyricsRoutes,
      pageRoutes,
    ]) {
      await api.register(routes, { services });
    }
    await api.register(liveRoutes, { services, options: { ...DEFAULT_LIVE_OPTIONS, ...liveOptions } });
  });
  if (publicUrl) await server.register(webRoutes, { services: { ...services, publicUrl, publishedApp } });
  schedulePeriodicTask(server, {
    name: 'cleanup',
    intervalMs: CLEANUP_INTERVAL_MS,
    run: () => runCleanup(services),
  });
  drainConnectionsOnClose(server);
  return server;
}
