import type { ClientMessage } from '@setlist/protocol';

import type { Services } from '../services.ts';
import { closeSocket, sendMessage, type Connection } from './connection.ts';

interface MessageContext {
  services: Services;
  connection: Connection;
}

/** Handles a message of an authenticated socket. A socket's messages are handled one at a time, in order. */
export async function handleClientMessage(
  { connection }: MessageContext,
  message: ClientMessage,
): Promise<void> {
  switch (message.type) {
    case 'ping':
      return sendMessage(connection.socket, { type: 'pong' });
    case 'authenticate':
      return closeSocket(connection.socket, 'invalidMessage');
  }
}
