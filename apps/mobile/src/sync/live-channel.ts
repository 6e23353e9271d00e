import type { ClientMessage, ServerMessage } from '@setlist/protocol';
import type { Backend, LiveSocket } from '../services/backend/backend.ts';
import { createEmitter } from '../services/emitter.ts';
import { getBackoffDelayMs } from './backoff.ts';

export const HEARTBEAT_INTERVAL_MS = 20_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

/** Keeps one socket to the server open: it reconnects with backoff, and detects a dead socket by heartbeat. */
export class LiveChannel {
  /** Emits `ready` first on every connection. */
  readonly messages = createEmitter<ServerMessage>();
  readonly connectionChanges = createEmitter<boolean>();
  /** Emits when a socket closes or times out before it is ready. */
  readonly failedAttempts = createEmitter<undefined>();
  isConnected = false;

  private readonly backend: Backend;
  private readonly authToken: string;
  private socket: LiveSocket | undefined;
  private failureCount = 0;
  /** The one pending step: a reconnection, a ping or a response timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(backend: Backend, authToken: string) {
    this.backend = backend;
    this.authToken = authToken;
  }

  /** Opens the socket without waiting for the backoff, or checks that an open one is still alive. */
  connect(): void {
    if (this.isConnected) this.sendPing();
    if (this.socket) return;
    this.scheduleStep(() => this.handleDisconnection(), RESPONSE_TIMEOUT_MS);
    this.socket = this.backend.openLiveSocket(this.authToken, {
      onMessage: (message) => this.handleMessage(message),
      onClose: () => this.handleDisconnection(),
    });
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = undefined;
    this.setConnected(false);
  }

  /** Drops `message` while disconnected. A caller that holds state sends it again on the next `ready`. */
  sendMessage(message: ClientMessage): void {
    if (this.isConnected) this.socket?.sendMessage(message);
  }

  private handleMessage(message: ServerMessage): void {
    this.scheduleStep(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    if (message.type === 'ready') {
      this.failureCount = 0;
      this.setConnected(true);
    }
    this.messages.emit(message);
  }

  private sendPing(): void {
    this.scheduleStep(() => this.handleDisconnection(), RESPONSE_TIMEOUT_MS);
    this.sendMessage({ type: 'ping' });
  }

  private handleDisconnection(): void {
    if (!this.isConnected) this.failedAttempts.emit(undefined);
    this.disconnect();
    this.failureCount += 1;
    this.scheduleStep(() => this.connect(), getBackoffDelayMs(this.failureCount));
  }

  private scheduleStep(runStep: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(runStep, delayMs);
  }

  private setConnected(isConnected: boolean): void {
    if (this.isConnected === isConnected) return;
    this.isConnected = isConnected;
    this.connectionChanges.emit(isConnected);
  }
}
