import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import { buildMessageEvents, LIVE_EVENT_CHANNEL } from '../apps/server/src/live/live-events.ts';
import { Labels } from './actions/labels.ts';
import { Device } from './device/device.ts';
import { isInjectedError } from './device/faulty-storage.ts';
import { BARRIER_MESSAGE } from './device/simulated-socket.ts';
import type { EventLog } from './event-log.ts';
import { IntentLog } from './model/intent-log.ts';
import { getUserKey } from './model/keys.ts';
import { LeakTracker } from './model/leak-tracker.ts';
import { TextTracker } from './model/text-tracker.ts';
import { buildCreationWrites } from './model/writes.ts';
import { Network } from './network/network.ts';
import { Random } from './random.ts';
import type { RunContext } from './run-context.ts';
import { drawScenario, type Scenario } from './scenario.ts';
import type { Backup, Cluster } from './server/cluster.ts';

const DEFAULT_PROFILE = { displayName: '', theme: 'system', preferFlats: false };

/** The state of one run. */
export class World implements RunContext {
  readonly cluster: Cluster;
  readonly log: EventLog;
  readonly random: Random;
  readonly scenario: Scenario;
  readonly devices: Device[];
  readonly network: Network;
  readonly texts: TextTracker;
  readonly backups: Backup[] = [];
  readonly labels: Labels;
  readonly intents = new IntentLog(() => this.cluster.time);
  readonly leaks = new LeakTracker(() => this.cluster.time);
  /** The operator passes them to the restore procedure. */
  readonly deletedUserIds: string[] = [];
  /** Each transfer, with the former and the new owner. */
  readonly transfers: { bandId: string; userIds: string[] }[] = [];
  /** Each attempt to replace a song, with the song and its replacement. */
  readonly replacements: { bandId: string; songIds: string[] }[] = [];
  readonly revokedShareTokens: string[] = [];
  restoreCount = 0;
  faultsEndedAt = Infinity;

  constructor(cluster: Cluster, log: EventLog, seed: number) {
    this.cluster = cluster;
    this.log = log;
    this.random = new Random(String(seed));
    this.scenario = drawScenario(this.random);
    this.labels = new Labels(this.random);
    this.network = new Network(this);
    this.devices = this.scenario.userNames.map((name, index) => new Device(this, this.network, name, index));
    this.texts = new TextTracker(this, this.devices);
  }

  async signIn(device: Device) {
    const previousUserId = device.credential?.userId;
    await device.signIn();
    const { userId } = device;
    if (userId === previousUserId) return;
    // An address has a new user id only if its account was deleted.
    this.texts.releaseTextsOfUser(previousUserId);
    const key = getUserKey(userId);
    if (this.intents.writes.some((write) => write.key === key)) return;
    this.intents.recordOnlineAction('createAccount', userId, buildCreationWrites(key, DEFAULT_PROFILE));
  }

  /** Waits until every app is blocked on the network or a timer, and relaunches those that were killed. */
  async waitUntilIdle() {
    if (this.scenario.hasLiveChannel && this.cluster.hasPendingNotifications)
      await this.waitForNotifications();
    // node:sqlite is synchronous, so an app's work between two requests consists of microtasks only.
    await setImmediate();
    for (const device of this.devices) {
      if (device.app.isKilled) {
        await device.launchApp();
        await setImmediate();
      }
      for (const error of device.app.errors.splice(0)) if (!isInjectedError(error)) throw error;
    }
    assert.deepEqual(this.cluster.errorLogLines, [], 'a server logged an error');
  }

  private async waitForNotifications() {
    this.cluster.hasPendingNotifications = false;
    const userIds = [...new Set(this.devices.map(({ userId }) => userId))];
    const [event] = buildMessageEvents(userIds, BARRIER_MESSAGE);
    await Promise.all([
      ...this.devices.map(({ app }) => app.socket?.waitForMessage(BARRIER_MESSAGE.type)),
      this.cluster.queryRows('select pg_notify($1, $2)', [LIVE_EVENT_CHANNEL, event]),
    ]);
  }
}
