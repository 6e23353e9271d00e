import type { ClientMessage } from '@setlist/protocol';

import type { Services } from '../services.ts';
import { closeSocket, sendMessage, type Connection } from './connection.ts';
import { followSession, leadSession, leaveSession } from './led-sessions.ts';

interface MessageContext {
  services: Services;
  connection: Connection;
}

/** Handles a message of an authenticated socket. A socket's messages are handled one at a time, in order. */
export async function handleClientMessage(
  { services, connection }: MessageContext,
  message: ClientMessage,
): Promise<void> {
  switch (message.type) {
    case 'ping':
      return sendMessage(connection.socket, { type: 'pong' });
    case 'leadSession':
      return leadSession(services, connection, message);
    case 'followSession':
      return followSession(services, connection, message.target);
    case 'leaveSession':
      return leaveSession(services, connection);
    case 'authenticate':
      return closeSocket(connection.socket, 'invalidMessage');
  }
}
