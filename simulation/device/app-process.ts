import type { Credential, MutationInput, SyncDocument } from '@setlist/protocol';

import type { Database } from '../../apps/mobile/src/database/database.ts';
import {
  BackendError,
  type Backend,
  type LiveSocketHandlers,
} from '../../apps/mobile/src/services/backend.ts';
import { createEmitter } from '../../apps/mobile/src/services/emitter.ts';
import { storeQueryResult } from '../../apps/mobile/src/sync/pull-documents.ts';
import { startSyncClient, type SyncClient } from '../../apps/mobile/src/sync/sync-client.ts';
import { openSyncedDatabase } from '../../apps/mobile/src/sync/upgrade-stored-data.ts';
import { nodeHashing } from '../../apps/mobile/test/node-hashing.ts';
import type { FaultyStorage } from './faulty-storage.ts';
import type { Network } from '../network/network.ts';
import type { Random } from '../random.ts';
import { SimulatedSocket } from './simulated-socket.ts';
import { SimulatedTimers } from './simulated-timers.ts';
import type { RunContext } from '../run-context.ts';

/** The parts of a device that its app uses. */
export interface Platform {
  readonly name: string;
  readonly ids: Random;
  readonly storage: FaultyStorage;
  readonly network: Network;
  readonly isOnline: boolean;
  readonly clockOffsetMs: number;
}

/** The app's real sync client from one launch until it is killed. */
export class AppProcess {
  readonly timers = new SimulatedTimers();
  database!: Database;
  client!: SyncClient;
  socket: SimulatedSocket | undefined;
  isKilled = false;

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
      backend: this.createBackend(credential.userId),
      database: this.database,
      hashing: nodeHashing,
      ids: device.ids,
      getTime: () => this.context.cluster.time + device.clockOffsetMs,
    };
    if (profile) await storeQueryResult(context, { documents: [profile], missingIds: [] });
    this.client = this.timers.runInScope(() => startSyncClient(context, { appState, connectivity }));
    this.reportConnectivity();
  }

  /** Gives the app no chance to clean up: its later statements and requests fail. */
  kill() {
    this.isKilled = true;
    this.socket?.close();
  }

  commitMutations(inputs: MutationInput[]) {
    return this.timers.runInScope(() => this.client.commitMutations(inputs));
  }

  reportConnectivity() {
    this.timers.runInScope(() => this.connectivity.emit(this.device.isOnline));
  }

  enterForeground() {
    this.timers.runInScope(() => this.appState.emit(true));
  }

  deliverSocketMessage() {
    const type = this.timers.runInScope(() => this.socket!.deliverMessage());
    this.context.log.recordEvent('network', `socket:${type}`, this.device.name);
  }

  private createBackend(userId: string): Backend {
    const { network } = this.device;
    const queueRequest = async <Response>(name: string, request: (backend: Backend) => Promise<Response>) => {
      if (this.isKilled || !this.device.isOnline) throw new BackendError('offline');
      return network.queueRequest(this.device.name, name, (backend) =>
        request(network.responseChecker.wrapBackend(backend, userId)),
      );
    };
    return {
      ...network.pickBackend(),
      sendMutations: (...parameters) =>
        queueRequest('sendMutations', (backend) => backend.sendMutations(...parameters)),
      fetchManifest: (...parameters) =>
        queueRequest('fetchManifest', (backend) => backend.fetchManifest(...parameters)),
      queryDocuments: (...parameters) =>
        queueRequest('queryDocuments', (backend) => backend.queryDocuments(...parameters)),
      openLiveSocket: (authToken, handlers) => this.openSocket(authToken, handlers),
    };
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
