import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage, SessionTarget } from '@setlist/protocol';

import type { Principal } from '../auth/auth-tokens.ts';

const MAX_BUFFERED_BYTES = 256 * 1024;

/** A code from 4000 is 4000 plus the matching HTTP status. */
export const CLOSE_CODES = {
  serverError: 1011,
  invalidMessage: 4400,
  unauthorized: 4401,
  authenticationTimeout: 4408,
  tooManySockets: 4409,
  rateLimited: 4429,
} as const;

/** An authenticated socket. */
export interface Connection extends Principal {
  /** Unique across instances. */
  id: string;
  socket: WebSocket;
  /** The one session that the socket leads or follows. */
  sessionTarget?: SessionTarget;
}

export function closeSocket(socket: WebSocket, reason: keyof typeof CLOSE_CODES): void {
  socket.close(CLOSE_CODES[reason], reason);
}

/** Terminates a socket with over `MAX_BUFFERED_BYTES` unsent. Its client compares the manifest on reconnection. */
export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}
