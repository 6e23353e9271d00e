import type { MutationInput, ServerMessage } from '@setlist/protocol';
import type { Services } from '../services/services.ts';
import { commitMutations } from './commit-mutations.ts';
import { LedSessionStore } from './led-session-store.ts';
import { LiveChannel } from './live-channel.ts';
import type { SyncContext } from './sync-context.ts';
import { SyncLoop } from './sync-loop.ts';

/** Bounds the delay that a lost notification can cause. */
export const POLLING_INTERVAL_MS = 5 * 60_000;

export interface SyncClient {
  loop: SyncLoop;
  liveChannel: LiveChannel;
  ledSessions: LedSessionStore;
  /** Resolves when `inputs` are saved on the phone. The loop sends them afterwards. */
  commitMutations(inputs: readonly MutationInput[]): Promise<void>;
  /** Like `commitMutations`, but starts no sync. The caller of a long series requests one after the last. */
  commitWithoutSync(inputs: readonly MutationInput[]): Promise<void>;
  stop(): void;
}

/** Starts syncing, driven by the live channel, the network state, the foreground state and a timer. */
export function startSyncClient(
  context: SyncContext,
  { appState, connectivity }: Pick<Services, 'appState' | 'connectivity'>,
): SyncClient {
  const loop = new SyncLoop(context);
  const liveChannel = new LiveChannel(context.backend, context.authToken);

  function refreshConnection(): void {
    liveChannel.connect();
    void loop.syncAll();
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'documentsChanged') loop.requestSync(message.documentIds);
    if (message.type === 'manifestChanged') void loop.syncAll();
  }

  const pollingTimer = setInterval(() => void loop.syncAll(), POLLING_INTERVAL_MS);
  const unsubscribers = [
    liveChannel.messages.subscribe(handleMessage),
    // A new socket may have missed changes. After a lost one, the attempt tells whether the phone is offline.
    liveChannel.connectionChanges.subscribe(() => void loop.syncAll()),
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
      loop.requestSync();
    },
    commitWithoutSync: (inputs) => commitMutations(context, inputs),
    stop() {
      clearInterval(pollingTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
      loop.stop();
      liveChannel.disconnect();
    },
  };
}
