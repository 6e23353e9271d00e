import { getTableName } from 'drizzle-orm';

import { setlists, songPages } from '../../database/view-tables.ts';
import type { Services } from '../../services/services.ts';
import type { LiveChannel } from '../live-channel.ts';
import { POLLING_INTERVAL_MS } from '../sync-client.ts';
import type { SyncContext } from '../sync-context.ts';
import type { PageFiles } from './page-files.ts';
import { PageQueue } from './page-queue.ts';

/** Starts a queue that is driven by changes of songs and setlists, the connection, the foreground state and a timer. */
export function startPageQueue(
  context: SyncContext,
  files: PageFiles,
  liveChannel: LiveChannel,
  { appState, connectivity, monitoring }: Pick<Services, 'appState' | 'connectivity' | 'monitoring'>,
): PageQueue {
  const queue = new PageQueue(context, files, monitoring);
  const retryIf = (isAvailable: boolean): void => void (isAvailable && queue.retryAll());
  const pollingTimer = setInterval(() => void queue.checkServer(), POLLING_INTERVAL_MS);
  const unsubscribers = [
    // The rows of a song are also written when the server accepts its mutation, which allows the upload.
    context.database.subscribe((tableNames) => {
      if (tableNames.has(getTableName(songPages))) void queue.checkServer();
      else if (tableNames.has(getTableName(setlists))) void queue.requestRun();
    }),
    liveChannel.connectionChanges.subscribe(() => retryIf(liveChannel.isConnected)),
    appState.subscribe(retryIf),
    // Fires at once with the current state, which starts the first run.
    connectivity.subscribe(() => void queue.retryAll()),
  ];
  queue.stops.subscribe(() => {
    clearInterval(pollingTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  });
  return queue;
}
