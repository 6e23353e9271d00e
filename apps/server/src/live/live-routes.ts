import { API_PATHS } from '@setlist/protocol';
import type { FastifyPluginAsync } from 'fastify';

import { findValidAuthTokens } from '../auth/auth-queries.ts';
import { getIpSubject } from '../http/rate-limits.ts';
import { PendingTasks } from '../operations/pending-tasks.ts';
import { schedulePeriodicTask } from '../operations/periodic-task.ts';
import type { Services } from '../services.ts';
import { acceptSocket } from './accept-socket.ts';
import { ConnectionRegistry } from './connection-registry.ts';
import { closeSocket, sendMessage, type Connection } from './connection.ts';
import { startEventListener } from './event-listener.ts';
import { LedSessionBroadcaster } from './led-session-broadcaster.ts';
import type { LiveEvent } from './live-events.ts';
import type { LiveOptions } from './live-options.ts';

async function closeRevokedConnections(
  { database, clock }: Services,
  connections: Connection[],
): Promise<void> {
  if (connections.length === 0) return;
  const tokenHashes = connections.map(({ tokenHash }) => tokenHash);
  const validTokens = await findValidAuthTokens(database, tokenHashes, clock.getTime());
  const validHashes = new Set(validTokens.map(({ tokenHash }) => tokenHash));
  for (const { socket, tokenHash } of connections) {
    if (!validHashes.has(tokenHash)) closeSocket(socket, 'unauthorized');
  }
}

async function handleLiveEvent(
  services: Services,
  registry: ConnectionRegistry,
  broadcaster: LedSessionBroadcaster,
  event: LiveEvent,
): Promise<void> {
  switch (event.type) {
    case 'message':
      for (const { socket } of event.userIds.flatMap((userId) => registry.getUserConnections(userId))) {
        sendMessage(socket, event.message);
      }
      return;
    case 'authTokenRevoked':
      return closeRevokedConnections(services, registry.getUserConnections(event.userId));
    case 'ledSessionsChanged':
      return broadcaster.broadcastBand(event.bandId);
  }
}

async function recoverFromLostEvents(services: Services, registry: ConnectionRegistry): Promise<void> {
  const connections = registry.getAllConnections();
  await closeRevokedConnections(services, connections);
  for (const { socket } of connections) sendMessage(socket, { type: 'manifestChanged' });
}

export const liveRoutes: FastifyPluginAsync<{ services: Services; options: LiveOptions }> = async (
  server,
  { services, options },
) => {
  const registry = new ConnectionRegistry();
  const broadcaster = new LedSessionBroadcaster(services, registry);
  const stopEventListener = await startEventListener(services, {
    reconnectDelayMs: options.reconnectDelayMs,
    pingIntervalMs: options.listenerPingIntervalMs,
    onEvent: (event) => handleLiveEvent(services, registry, broadcaster, event),
    onReconnect: () => recoverFromLostEvents(services, registry),
  });
  const socketTasks = new PendingTasks();
  // A closed socket still writes to the database, which the caller closes after the server.
  server.addHook('onClose', async () => {
    await socketTasks.waitUntilSettled();
    await stopEventListener();
  });

  // Covers a token that expired, and a revocation whose event was lost.
  schedulePeriodicTask(server, {
    name: 'socket token check',
    intervalMs: options.heartbeatIntervalMs,
    run: () => closeRevokedConnections(services, registry.getAllConnections()),
  });

  server.get(
    API_PATHS.live,
    {
      websocket: true,
      // The token arrives in the first message.
      schema: { security: [] },
      onRequest: async (request) =>
        services.rateLimiter.countRequest('socketConnectionsPerIp', getIpSubject(request.ip)),
    },
    (socket) => socketTasks.addTask(acceptSocket(socket, services, registry, broadcaster, options)),
  );
};
