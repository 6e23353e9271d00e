import assert from 'node:assert/strict';
import { once } from 'node:events';

import { API_PATHS, type ServerMessage } from '@setlist/protocol';
import { WebSocket } from 'ws';

import type { ApiClient } from '../dev/api-client.ts';
import { buildMessageEvents, LIVE_EVENT_CHANNEL } from '../src/live/live-events.ts';
import type { TestServer } from './test-server.ts';
import { waitUntil } from './wait-until.ts';

const BARRIER_MESSAGE: ServerMessage = { type: 'documentsChanged', documentIds: [] };

function isBarrier(message: ServerMessage) {
  return message.type === 'documentsChanged' && message.documentIds.length === 0;
}

export async function openSocket(testServer: Pick<TestServer, 'url'>, options?: WebSocket.ClientOptions) {
  const webSocket = new WebSocket(`${testServer.url}${API_PATHS.live}`, options);
  const messages: ServerMessage[] = [];
  webSocket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));
  await once(webSocket, 'open');

  return {
    webSocket,
    messages,
    closeCode,
    sendMessage: (message: unknown) => webSocket.send(JSON.stringify(message)),
    async receiveMessage() {
      await waitUntil(() => messages.length > 0);
      return messages.shift();
    },
  };
}

export async function openAuthenticatedSocket(
  testServer: TestServer,
  client: ApiClient,
  options?: WebSocket.ClientOptions,
) {
  const socket = await openSocket(testServer, options);
  socket.sendMessage({ type: 'authenticate', authToken: client.authToken });
  assert.equal((await socket.receiveMessage())?.type, 'ready');

  return {
    ...socket,
    /** Returns all messages published so far. NOTIFY keeps their order, so a barrier marks their end. */
    async drainMessages() {
      const [event] = buildMessageEvents([client.userId], BARRIER_MESSAGE);
      await testServer.queryRows('select pg_notify($1, $2)', [LIVE_EVENT_CHANNEL, JSON.stringify(event)]);
      await waitUntil(() => socket.messages.some(isBarrier));
      return socket.messages.splice(0).filter((message) => !isBarrier(message));
    },
  };
}
