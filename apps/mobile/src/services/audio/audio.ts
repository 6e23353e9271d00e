import type { AppState } from '../app-state.ts';
import type { SoundContext } from './sound-context.ts';

/** The platform's audio output. */
export interface AudioDriver {
  /** Returns a running context. Rejects if the system refuses the output, as iOS does during a call. */
  activate(): Promise<SoundContext>;
  deactivate(): Promise<void>;
  subscribeToInterruptions(listener: () => void): void;
}

/** After `onInterruption` or `onError` the client no longer holds the output, and is not called again. */
interface AudioClient {
  onReady(context: SoundContext): void;
  /** The system took the output, or the app left the foreground. */
  onInterruption(): void;
  onError(error: unknown): void;
}

export interface Audio {
  /** Keeps the output active for `client` until the returned function is called. */
  acquireOutput(client: AudioClient): () => void;
}

/** Shares `driver` between clients, and keeps it active only while there is one. */
export function createAudio(driver: AudioDriver, appState: AppState): Audio {
  const clients = new Set<AudioClient>();
  let activeContext: SoundContext | undefined;
  // Native calls complete in any order, so each waits for the previous one.
  let lastDriverCall = Promise.resolve();

  async function connectClient(client: AudioClient): Promise<void> {
    activeContext ??= await driver.activate();
    if (clients.has(client)) client.onReady(activeContext);
  }

  async function deactivateIfUnused(): Promise<void> {
    if (clients.size > 0 || !activeContext) return;
    activeContext = undefined;
    // If this fails, the output stays open and silent, which the user need not be told.
    await driver.deactivate().catch(() => undefined);
  }

  function releaseClient(client: AudioClient): void {
    if (clients.delete(client)) lastDriverCall = lastDriverCall.then(deactivateIfUnused);
  }

  function interruptClients(): void {
    for (const client of [...clients]) {
      releaseClient(client);
      client.onInterruption();
    }
  }

  driver.subscribeToInterruptions(interruptClients);
  appState.subscribe((isForeground) => {
    if (!isForeground) interruptClients();
  });

  return {
    acquireOutput(client) {
      clients.add(client);
      lastDriverCall = lastDriverCall
        .then(() => connectClient(client))
        .catch((error: unknown) => {
          if (!clients.has(client)) return;
          releaseClient(client);
          client.onError(error);
        });
      return () => releaseClient(client);
    },
  };
}
