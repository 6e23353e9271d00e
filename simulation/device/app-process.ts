import type { Credential, MutationInput, SyncDocument } from '@setlist/protocol';

import type { Database } from '../../apps/mobile/src/database/database.ts';
import { type Backend, type LiveSocketHandlers } from '../../apps/mobile/src/services/backend/backend.ts';
import { createEmitter } from '../../apps/mobile/src/services/emitter.ts';
import { disabledMonitoring } from '../../apps/mobile/src/services/monitoring/monitoring.ts';
import { storeQueryResult } from '../../apps/mobile/src/sync/pull-documents.ts';
import { startSyncClient, type SyncClient } from '../../apps/mobile/src/sync/sync-client.ts';
import { openSyncedDatabase } from '../../apps/mobile/src/sync/upgrade-stored-data.ts';
import { nodeHashing } from '../../apps/mobile/test/node-hashing.ts';
import type { AppRequest } from '../network/messages.ts';
import type { Network } from '../network/network.ts';
import type { RunContext } from '../run-context.ts';
import { AppScope } from './app-scope.ts';
import type { FaultyStorage } from './faulty-storage.ts';
import { SimulatedSocket } from './simulated-socket.ts';

/** The parts of a device that its app uses. */
export interface Platform {
  readonly name: string;
  readonly userId: string;
  readonly installationId: string;
  readonly storage: FaultyStorage;
  readonly network: Network;
  readonly hasSlowLink: boolean;
  readonly isOnline: boolean;
  readonly clockOffsetMs: number;
  createId(): string;
}

/** The app's real sync client from one launch until it is killed. */
export class AppProcess {
  readonly scope = new AppScope((url, init) => this.queueRequest(url, init));
  database!: Database;
  client!: SyncClient;
  socket: SimulatedSocket | undefined;
  isKilled = false;
  /** What the app reported to monitoring. */
  readonly errors: unknown[] = [];

  private readonly context: RunContext;
  private readonly device: Platform;
  private readonly appState = createEmitter<boolean>();
  private readonly connectivity = createEmitter<boolean>();

  constructor(context: RunContext, device: Platform) {
    this.context = context;
    this.device = device;
  }

  /** `profile` is the document that a sign-in has just returned. */
  async start(credential: Credential, profile?: SyncDocument) {
    const { device, appState, connectivity } = this;
    this.database = await openSyncedDatabase(device.storage, credential.userId);
    const context = {
      ...credential,
      backend: { ...device.network.pickBackend(), openLiveSocket: this.openSocket.bind(this) },
      database: this.database,
      hashing: nodeHashing,
      ids: { createId: () => device.createId() },
      getTime: () => this.context.cluster.time + device.clockOffsetMs,
    };
    if (profile) await storeQueryResult(context, { documents: [profile], missingIds: [] });
    const monitoring = { ...disabledMonitoring, reportError: (error: unknown) => this.errors.push(error) };
    this.client = this.scope.runInScope(() =>
      startSyncClient(context, { appState, connectivity, monitoring }),
    );
    this.client.loop.rejections.subscribe((outcomes) => {
      for (const outcome of outcomes)
        this.context.intents.recordReport(credential.userId, outcome.mutation, outcome);
    });
    this.reportConnectivity();
  }

  /** Gives the app no chance to clean up: its later statements and requests fail. */
  kill() {
    this.isKilled = true;
    this.socket?.close();
  }

  commitMutations(inputs: MutationInput[]) {
    return this.scope.runInScope(() => this.client.commitMutations(inputs));
  }

  /** Resolves when the sync is idle, with whether it succeeded. */
  async syncAll() {
    await this.scope.runInScope(() => this.client.loop.syncAll());
    return this.client.loop.status.failure === null && !this.isKilled;
  }

  reportConnectivity() {
    this.scope.runInScope(() => this.connectivity.emit(this.device.isOnline));
  }

  enterForeground() {
    this.scope.runInScope(() => this.appState.emit(true));
  }

  deliverSocketMessage() {
    const type = this.scope.runInScope(() => this.socket!.deliverMessage());
    this.context.log.recordEvent('network', `socket:${type}`, this.device.name);
  }

  private async queueRequest(url: string, { method, headers, body, signal }: RequestInit) {
    const { userId, installationId, network, isOnline } = this.device;
    if (this.isKilled || !isOnline) throw new TypeError('the device is offline');
    const request = {
      userId,
      installationId,
      method,
      path: new URL(url).pathname,
      headers,
      body: body && JSON.parse(body as string),
      sentAt: this.context.cluster.time,
    } as AppRequest;
    // The app starts the timer of a request right before it calls fetch.
    const timeoutTimer = [...this.scope.pendingTimers].at(-1)!;
    const { promise, resolve, reject } = Promise.withResolvers<Response>();
    signal!.addEventListener('abort', () => reject(signal!.reason));
    network.queueRequest(this.device, request, (outcome) => {
      if (outcome === 'timeout') this.scope.runInScope(timeoutTimer.callback);
      else if (outcome === 'offline') reject(new TypeError('the connection was lost'));
      else resolve(new Response(JSON.stringify(outcome.body), { status: outcome.status }));
    });
    return promise;
  }

  private openSocket(authToken: string, handlers: LiveSocketHandlers): ReturnType<Backend['openLiveSocket']> {
    const { network } = this.device;
    const socket = new SimulatedSocket(handlers);
    this.socket = socket;
    if (this.context.scenario.hasLiveChannel && this.device.isOnline) {
      network.deliveries.push(() => socket.open(network.pickBackend(), authToken));
    } else {
      socket.close();
    }
    return {
      sendMessage: (message) => network.deliveries.push(() => socket.sendMessage(message)),
      close: () => {
        socket.close();
        this.socket = undefined;
      },
    };
  }
}
