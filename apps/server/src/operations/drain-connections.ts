import type { FastifyInstance } from 'fastify';

const DRAIN_INTERVAL_MS = 100;

/**
 * Closes each keep-alive connection that becomes idle while `server` is closing. Node closes only those that
 * are idle at the start, so one request in progress would delay the exit by the whole keep-alive timeout.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  server.addHook('preClose', async () => {
    timer = setInterval(() => server.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
}
