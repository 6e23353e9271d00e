import { once } from 'node:events';
import { createServer as createTcpServer, type AddressInfo } from 'node:net';

import type { LogLevel } from 'fastify';

import { systemClock, type Clock } from '../src/clock.ts';
import { closeDatabase, openDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../src/http/rate-limits.ts';
import { createServer } from '../src/server.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { seedDemoData } from './demo/seed.ts';
import { addDevRoutes } from './dev-routes.ts';
import { createInMemoryMailer, type MailListeners } from './in-memory-mailer.ts';

const LOOPBACK_HOST = '127.0.0.1';

export const DEV_AUTH_SECRET = 'development-only';
export const DEV_OPERATOR_EMAIL = 'operator@example.com';

export const UNLIMITED_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, { maxCount: 1_000_000_000, windowSeconds: 60 }]),
) as RateLimits;

export interface DevServerOptions extends MailListeners {
  databaseUrl: string;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to the server's own address. */
  publicUrl?: string;
  shouldSeedDemoData?: boolean;
  clock?: Clock;
  rateLimits?: RateLimits;
  logLevel?: LogLevel;
}

export interface DevServer {
  url: string;
  port: number;
  findSignInCode(email: string): string | undefined;
  close(): Promise<void>;
}

/** The port is part of the public URL, which the server needs before it listens. */
async function findFreePort(host: string): Promise<number> {
  const server = createTcpServer().listen(0, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Creates and migrates the database, then listens with a mailer that sends nothing. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host = LOOPBACK_HOST, clock = systemClock } = options;
  await createDatabaseIfMissing(databaseUrl);
  const database = openDatabase(databaseUrl);
  await migrateDatabase(database);

  // The demo users sign in before the server listens, and their codes are not reported.
  const mailer = createInMemoryMailer({
    onCode(message) {
      if (server.server.listening) options.onCode?.(message);
    },
    onReport: options.onReport,
  });
  const port = options.port || (await findFreePort(host));
  const server = await createServer({
    database,
    mailer,
    clock,
    authSecret: DEV_AUTH_SECRET,
    publicUrl: options.publicUrl ?? `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${port}`,
    operatorEmail: DEV_OPERATOR_EMAIL,
    publishedApp: {
      appStoreUrl: 'https://apps.example/setlist',
      playStoreUrl: 'https://play.example/setlist',
    },
    rateLimits: options.rateLimits ?? UNLIMITED_RATE_LIMITS,
    trustedProxies: [],
    logging: { level: options.logLevel ?? 'error' },
  });

  async function closeServer(): Promise<void> {
    const closing = server.close();
    // A browser keeps unused connections open, which would delay the shutdown.
    server.server.closeAllConnections();
    for (const socket of server.websocketServer.clients) socket.terminate();
    await closing;
    await closeDatabase(database);
  }

  try {
    await addDevRoutes(server, mailer);
    if (options.shouldSeedDemoData) await seedDemoData({ server, mailer, clock }, database);
    const url = await server.listen({ host, port });
    return {
      url,
      port,
      findSignInCode: mailer.findSignInCode,
      close: closeServer,
    };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
