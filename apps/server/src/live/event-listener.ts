import type pg from 'pg';

import { createDedicatedClient } from '../database/database.ts';
import { PendingTasks } from '../operations/pending-tasks.ts';
import type { Services } from '../services.ts';
import { LIVE_EVENT_CHANNEL, liveEventSchema, type LiveEvent } from './live-events.ts';

interface EventListenerOptions {
  reconnectDelayMs: number;
  pingIntervalMs: number;
  onEvent(event: LiveEvent): Promise<void>;
  /** Called after a lost connection is replaced. Events that were published in between are lost. */
  onReconnect(): Promise<void>;
}

// A ping fails when its connection ends, which the client's `error` and `end` listeners handle.
function ignorePingError(): void {}

/** Receives the events of all instances on a dedicated connection. Returns the function that stops it. */
export async function startEventListener(
  { database, log }: Services,
  options: EventListenerOptions,
): Promise<() => Promise<void>> {
  let activeClient: pg.Client | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let pingTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnection: Promise<void> | undefined;
  let isStopped = false;
  const eventHandlers = new PendingTasks();

  async function handleNotification({ payload = '' }: pg.Notification): Promise<void> {
    try {
      await options.onEvent(liveEventSchema.parse(JSON.parse(payload)));
    } catch (error) {
      log.error({ err: error }, 'handling a live event failed');
    }
  }

  function schedulePing(client: pg.Client): void {
    pingTimer = setTimeout(() => {
      client.query('select 1').then(() => schedulePing(client), ignorePingError);
    }, options.pingIntervalMs);
  }

  async function openConnection(onListening?: () => Promise<void>): Promise<void> {
    const client = createDedicatedClient(database, { application_name: LIVE_EVENT_CHANNEL });
    client.on('error', (error) => log.warn({ err: error }, 'LISTEN connection lost'));
    client.on('notification', (notification) => eventHandlers.addTask(handleNotification(notification)));
    try {
      await client.connect();
      await client.query(`listen ${LIVE_EVENT_CHANNEL}`);
      client.once('end', scheduleReconnect);
      client.once('end', () => clearTimeout(pingTimer));
      schedulePing(client);
      activeClient = client;
      await onListening?.();
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => {
      reconnection = openConnection(options.onReconnect).catch((error: unknown) => {
        log.warn({ err: error }, 'LISTEN reconnection failed');
        scheduleReconnect();
      });
    }, options.reconnectDelayMs);
  }

  await openConnection();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await reconnection;
    await activeClient?.end();
    await eventHandlers.waitUntilSettled();
  };
}
