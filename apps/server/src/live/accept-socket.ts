import { randomUUID } from 'node:crypto';

import type { WebSocket } from '@fastify/websocket';
import { clientMessageSchema, LIMITS, type ClientMessage } from '@setlist/protocol';

import { verifyAuthToken } from '../auth/auth-tokens.ts';
import type { Services } from '../services.ts';
import type { ConnectionRegistry } from './connection-registry.ts';
import { closeSocket, sendMessage, type Connection } from './connection.ts';
import type { LedSessionBroadcaster } from './led-session-broadcaster.ts';
import { leaveSession } from './led-sessions.ts';
import type { LiveOptions } from './live-options.ts';
import { handleClientMessage } from './message-handlers.ts';

/** Returns undefined unless `text` is the JSON of a client message. */
function parseClientMessage(text: string): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Runs a new socket: authentication, heartbeat, message rate limit and dispatch. Resolves when the socket has
 * closed and left its led session.
 */
export async function acceptSocket(
  socket: WebSocket,
  services: Services,
  registry: ConnectionRegistry,
  broadcaster: LedSessionBroadcaster,
  options: LiveOptions,
): Promise<void> {
  let connection: Connection | undefined;
  let messageQueue = Promise.resolve();
  let messageCount = 0;
  let isAwaitingPong = false;

  const authenticationTimer = setTimeout(
    () => closeSocket(socket, 'authenticationTimeout'),
    options.authenticationTimeoutMs,
  );
  const heartbeatTimer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    messageCount = 0;
    socket.ping();
  }, options.heartbeatIntervalMs);

  async function authenticateSocket(authToken: string): Promise<void> {
    const principal = await verifyAuthToken(services, authToken);
    if (socket.readyState !== socket.OPEN) return;
    if (!principal) return closeSocket(socket, 'unauthorized');
    if (registry.getUserConnections(principal.userId).length >= LIMITS.socketsPerUser) {
      return closeSocket(socket, 'tooManySockets');
    }
    clearTimeout(authenticationTimer);
    connection = { ...principal, id: randomUUID(), socket };
    registry.addConnection(connection);
    const features = { publicUrl: services.publicUrl, canReport: services.operatorEmail !== undefined };
    sendMessage(socket, { type: 'ready', features });
    await broadcaster.broadcastBandsOfUser(principal.userId);
  }

  async function dispatchMessage(text: string): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    const message = parseClientMessage(text);
    if (!message) return closeSocket(socket, 'invalidMessage');
    if (connection) return handleClientMessage({ services, connection }, message);
    if (message.type !== 'authenticate') return closeSocket(socket, 'unauthorized');
    return authenticateSocket(message.authToken);
  }

  socket.on('message', (data) => {
    messageCount += 1;
    if (messageCount > options.maxMessagesPerHeartbeat) return closeSocket(socket, 'rateLimited');
    messageQueue = messageQueue
      .then(() => dispatchMessage(String(data)))
      .catch((error: unknown) => {
        services.log.error({ err: error }, 'handling a socket message failed');
        closeSocket(socket, 'serverError');
      });
  });
  socket.on('pong', () => {
    isAwaitingPong = false;
  });

  // `events.once` would reject on the `error` that precedes the `close` of a failed socket.
  await new Promise((resolve) => socket.once('close', resolve));
  clearTimeout(authenticationTimer);
  clearInterval(heartbeatTimer);
  // After a failure, a session that the socket led ends at its expiry.
  await messageQueue
    .then(() => connection && leaveSession(services, connection))
    .catch((error: unknown) => services.log.warn({ err: error }, 'leaving a led session failed'));
}
