import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import { buildMessageEvents, LIVE_EVENT_CHANNEL } from '../apps/server/src/live/live-events.ts';
import { ResponseChecker } from './checks/response-checker.ts';
import { loadServerRows, type ServerRows } from './checks/server-rows.ts';
import { TextTracker } from './checks/text-tracker.ts';
import type { Backup, Cluster } from './cluster.ts';
import { Device } from './device.ts';
import type { EventLog } from './event-log.ts';
import { Network } from './network.ts';
import { Random } from './random.ts';
import { drawScenario } from './scenario.ts';
import { BARRIER_MESSAGE } from './simulated-socket.ts';

/** The state of one run. */
export class World {
  readonly cluster: Cluster;
  readonly log: EventLog;
  readonly random: Random;
  readonly scenario: ReturnType<typeof drawScenario>;
  readonly devices: Device[];
  readonly network: Network = new Network(this);
  readonly responseChecker: ResponseChecker = new ResponseChecker(this);
  readonly texts: TextTracker = new TextTracker(this);
  readonly backups: Backup[] = [];
  /** `bandId:songId` for each song that its owner chose to share with that band. */
  readonly ownerShares = new Set<string>();

  private serverRows: Promise<ServerRows> | undefined;
  private hasPendingNotifications = false;

  constructor(cluster: Cluster, log: EventLog, seed: number) {
    this.cluster = cluster;
    this.log = log;
    this.random = new Random(String(seed));
    this.scenario = drawScenario(this.random);
    this.devices = this.scenario.userNames.map((userName, index) => new Device(this, userName, index));
  }

  /** Call after anything that may have changed the server's database. */
  recordServerWrite() {
    this.serverRows = undefined;
    this.hasPendingNotifications = this.scenario.hasLiveChannel;
  }

  readServerRows() {
    this.serverRows ??= loadServerRows(this.cluster);
    return this.serverRows;
  }

  /** Waits until every app is blocked on the network or a timer, and relaunches those that were killed. */
  async waitUntilIdle() {
    if (this.hasPendingNotifications) await this.waitForNotifications();
    // node:sqlite is synchronous, so an app's work between two requests consists of microtasks only.
    await setImmediate();
    for (const device of this.devices) {
      if (device.app.isKilled) {
        await device.launchApp();
        await setImmediate();
      }
      const isFailureExpected = device.syncFailure !== 'storage' || device.storage.hasInjectedFault;
      assert(isFailureExpected, `the sync loop of ${device.name} threw an error that was not injected`);
    }
    assert.deepEqual(this.cluster.errorLogLines, [], 'a server logged an error');
  }

  private async waitForNotifications() {
    this.hasPendingNotifications = false;
    const userIds = [...new Set(this.devices.map(({ userId }) => userId))];
    const [event] = buildMessageEvents(userIds, BARRIER_MESSAGE);
    await Promise.all([
      ...this.devices.map(({ app }) => app.socket?.waitForMessage(BARRIER_MESSAGE.type)),
      this.cluster.queryRows('select pg_notify($1, $2)', [LIVE_EVENT_CHANNEL, event]),
    ]);
  }
}
