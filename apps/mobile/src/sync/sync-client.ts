import type { MutationInput, ServerMessage } from '@setlist/protocol';
import { debounce } from 'es-toolkit/function/debounce';
import type { Services } from '../services/services.ts';
import { commitMutations } from './commit-mutations.ts';
import { LedSessionStore } from './led-session-store.ts';
import { LiveChannel } from './live-channel.ts';
import type { SyncContext } from './sync-context.ts';
import { SyncLoop } from './sync-loop.ts';

/** Bounds the delay that a lost notification can cause. */
export const POLLING_INTERVAL_MS = 5 * 60_000;
/** Bounds the delay of a comparison when the socket neither opens nor fails. */
export const MAX_SOCKET_WAIT_MS = 2_000;
/** Longer than the time between two batches of an import on a usable connection. */
export const LARGE_BATCH_DEBOUNCE_MS = 5_000;
/** Longer than the time that a phone takes for one large commit. */
export const LARGE_COMMIT_DEBOUNCE_MS = 2_000;
export const LARGE_COMMIT_MUTATION_COUNT = 50;

export interface SyncClient {
  loop: SyncLoop;
  liveChannel: LiveChannel;
  ledSessions: LedSessionStore;
  /** Resolves when `inputs` are saved on the phone. The loop sends them afterwards. */
  commitMutations(inputs: readonly MutationInput[]): Promise<void>;
  stop(): void;
}

/** Starts syncing, driven by the live channel, the network state, the foreground state and a timer. */
export function startSyncClient(
  context: SyncContext,
  { appState, connectivity, monitoring }: Pick<Services, 'appState' | 'connectivity' | 'monitoring'>,
): SyncClient {
  const loop = new SyncLoop(context, monitoring);
  const liveChannel = new LiveChannel(context.backend, context.authToken);
  const scheduleComparison = debounce(startComparison, LARGE_BATCH_DEBOUNCE_MS);
  const scheduleUpload = debounce(() => loop.requestSync(), LARGE_COMMIT_DEBOUNCE_MS);
  /** Set while a comparison waits for the socket to become ready. */
  let socketWaitTimer: ReturnType<typeof setTimeout> | undefined;

  function startComparison(): void {
    clearTimeout(socketWaitTimer);
    socketWaitTimer = undefined;
    void loop.syncAll();
  }

  function refreshConnection(): void {
    liveChannel.connect();
    // A comparison must begin after a new socket is ready, so one that began earlier would be repeated.
    if (liveChannel.isConnected) startComparison();
    else socketWaitTimer ??= setTimeout(startComparison, MAX_SOCKET_WAIT_MS);
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'documentsChanged') loop.requestSync(message.documentIds, message.versions);
    if (message.type !== 'manifestChanged') return;
    if (message.isLargeBatch) scheduleComparison();
    else startComparison();
  }

  const pollingTimer = setInterval(startComparison, POLLING_INTERVAL_MS);
  const unsubscribers = [
    liveChannel.messages.subscribe(handleMessage),
    // A new socket may have missed changes. After a lost one, the attempt tells whether the phone is offline.
    liveChannel.connectionChanges.subscribe(startComparison),
    // Some networks block WebSockets and allow HTTP.
    liveChannel.failedAttempts.subscribe(() => {
      if (socketWaitTimer !== undefined) startComparison();
    }),
    appState.subscribe((isForeground) => {
      if (isForeground) refreshConnection();
    }),
    // Fires at once with the current state, which starts the first sync.
    connectivity.subscribe((isConnected) => {
      if (!isConnected) liveChannel.disconnect();
      refreshConnection();
    }),
  ];

  return {
    loop,
    liveChannel,
    ledSessions: new LedSessionStore(liveChannel),
    async commitMutations(inputs) {
      await commitMutations(context, inputs);
      // A large commit is usually one of a series that the user waits for, and a sync would slow the others.
      if (inputs.length >= LARGE_COMMIT_MUTATION_COUNT) scheduleUpload();
      else loop.requestSync();
    },
    stop() {
      clearInterval(pollingTimer);
      clearTimeout(socketWaitTimer);
      scheduleComparison.cancel();
      scheduleUpload.cancel();
      for (const unsubscribe of unsubscribers) unsubscribe();
      loop.stop();
      liveChannel.disconnect();
    },
  };
}
