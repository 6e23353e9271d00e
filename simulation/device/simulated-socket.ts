import { EventEmitter, once } from 'node:events';

import type { ClientMessage, ServerMessage } from '@setlist/protocol';

import type {
  Backend,
  LiveSocket,
  LiveSocketHandlers,
} from '../../apps/mobile/src/services/backend/backend.ts';

const MESSAGE_TIMEOUT_MS = 60_000;

/** Published behind the servers' notifications, so its arrival proves that they have all arrived. */
export const BARRIER_MESSAGE: ServerMessage = {
  type: 'leaseRefused',
  leaseId: '00000000-0000-4000-8000-000000000000',
};

/** A real WebSocket whose messages wait in `inbox` until the simulation delivers them to the app. */
export class SimulatedSocket {
  inbox: (ServerMessage | { type: 'close' })[] = [];

  private readonly handlers: LiveSocketHandlers;
  private readonly arrivals = new EventEmitter();
  private socket: LiveSocket | undefined;
  private isClosed = false;

  constructor(handlers: LiveSocketHandlers) {
    this.handlers = handlers;
  }

  async open(backend: Backend, authToken: string) {
    if (this.isClosed) return;
    this.socket = backend.openLiveSocket(authToken, {
      onMessage: (message) => {
        if (message.type !== BARRIER_MESSAGE.type) this.inbox.push(message);
        this.arrivals.emit(message.type);
      },
      onClose: () => this.close(),
    });
    await this.waitForMessage('ready');
  }

  /** Drops the undelivered messages. The app learns of the closure at the next `deliverMessage`. */
  close() {
    if (this.isClosed) return;
    this.isClosed = true;
    this.socket?.close();
    this.socket = undefined;
    this.inbox = [{ type: 'close' }];
    for (const type of this.arrivals.eventNames()) if (type !== 'error') this.arrivals.emit(type);
  }

  async sendMessage(message: ClientMessage) {
    this.socket?.sendMessage(message);
    if (message.type === 'ping') await this.waitForMessage('pong');
  }

  /** Also resolves when the socket is not open. */
  async waitForMessage(type: ServerMessage['type']) {
    if (this.socket) await once(this.arrivals, type, { signal: AbortSignal.timeout(MESSAGE_TIMEOUT_MS) });
  }

  /** Passes the oldest message of `inbox` to the app, and returns its type. */
  deliverMessage() {
    const message = this.inbox.shift()!;
    if (message.type === 'close') this.handlers.onClose();
    else this.handlers.onMessage(message);
    return message.type;
  }
}
