import { ACCOUNT_ACTIONS } from './actions/account-actions.ts';
import { BAND_ACTIONS } from './actions/band-actions.ts';
import { ITEM_ACTIONS } from './actions/item-actions.ts';
import { LIBRARY_ACTIONS } from './actions/library-actions.ts';
import { LINEUP_ACTIONS } from './actions/lineup-actions.ts';
import { RECOVERY_ACTIONS } from './actions/recovery-actions.ts';
import { REPERTOIRE_ACTIONS } from './actions/repertoire-actions.ts';
import { ROLE_ACTIONS } from './actions/role-actions.ts';
import { SETLIST_ACTIONS } from './actions/setlist-actions.ts';
import { SHARE_LINK_ACTIONS } from './actions/share-link-actions.ts';
import { SONG_ACTIONS } from './actions/song-actions.ts';
import { SUGGESTION_ACTIONS } from './actions/suggestion-actions.ts';
import type { Device } from './device/device.ts';
import { getFaults } from './faults.ts';
import type { Delivery } from './network/network.ts';
import { runRandomOperation } from './operation.ts';
import type { World } from './world.ts';

const ACTIONS = {
  song: { ...SONG_ACTIONS, ...RECOVERY_ACTIONS },
  library: LIBRARY_ACTIONS,
  setlist: { ...SETLIST_ACTIONS, ...ITEM_ACTIONS, ...LINEUP_ACTIONS, ...SHARE_LINK_ACTIONS },
  repertoire: { ...REPERTOIRE_ACTIONS, ...SUGGESTION_ACTIONS },
  band: { ...BAND_ACTIONS, ...ROLE_ACTIONS },
  account: ACCOUNT_ACTIONS,
};
const STEP_WEIGHTS = {
  action: 44,
  delivery: 32,
  socketMessage: 6,
  delayedDelivery: 3,
  recovery: 7,
  fault: 6,
  backup: 2,
};
const MAX_ACTION_ATTEMPT_COUNT = 5;
const MIN_STEP_DURATION_MS = 10;
const STEP_DURATION_RANGE_MS = 1_000;

async function runRandomAction(world: World, device: Device) {
  for (let attempt = 0; attempt < MAX_ACTION_ATTEMPT_COUNT; attempt++) {
    const actions = ACTIONS[world.random.pickKey(world.scenario.actionWeights)];
    if (await runRandomOperation(world, device, 'action', actions)) return;
  }
}

export async function runRandomDelivery({ random }: World, deliveries: Delivery[]) {
  const [deliver] = deliveries.splice(random.drawInteger(deliveries.length), 1);
  await deliver?.();
}

async function raceDeliveries({ log, network }: World) {
  log.recordEvent('fault', 'racingRequests');
  network.responseChecker.isRacing = true;
  const outcomes = await Promise.allSettled(network.deliveries.splice(0).map((deliver) => deliver()));
  network.responseChecker.isRacing = false;
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

export function deliverSocketMessages({ app }: Device, maxCount = Infinity) {
  for (let count = 0; count < maxCount && app.socket?.inbox.length; count++) app.deliverSocketMessage();
}

export function needsRecovery({ scenario }: World, device: Device) {
  const lacksSocket = scenario.hasLiveChannel && !device.app.client.liveChannel.isConnected;
  return !device.isOnline || device.syncFailure !== null || lacksSocket;
}

/** Does what the user or the passing of time would do next to make `device` sync. */
export async function recoverDevice(world: World, device: Device) {
  if (!device.isOnline) {
    world.log.recordEvent('action', 'goOnline', device.name);
    device.setOnline(true);
  } else if (device.syncFailure === 'unauthorized') {
    world.log.recordEvent('action', 'signInAgain', device.name);
    await world.signIn(device);
  } else if (needsRecovery(world, device)) {
    world.log.recordEvent('action', 'waitForRetry', device.name);
    device.app.scope.fireTimeouts();
    // A refused socket does not tell the app that its token has expired. The next poll does.
    if (device.syncFailure === null) device.app.scope.fireIntervals();
  } else {
    world.log.recordEvent('action', 'enterForeground', device.name);
    device.app.enterForeground();
  }
}

export function advanceTime({ cluster, random }: World) {
  cluster.time += MIN_STEP_DURATION_MS + random.drawInteger(STEP_DURATION_RANGE_MS);
}

export async function runRandomStep(world: World) {
  const { backups, cluster, devices, log, network, random, scenario } = world;
  const device = random.pickItem(devices)!;
  advanceTime(world);
  switch (random.pickKey(STEP_WEIGHTS)) {
    case 'action':
      await runRandomAction(world, device);
      break;
    case 'delivery':
      if (scenario.hasRaces && network.deliveries.length > 1) await raceDeliveries(world);
      else await runRandomDelivery(world, network.deliveries);
      break;
    case 'socketMessage':
      for (const recipient of devices) deliverSocketMessages(recipient, random.drawInteger(3));
      break;
    case 'delayedDelivery':
      await runRandomDelivery(world, network.delayedDeliveries);
      break;
    case 'recovery':
      await recoverDevice(world, random.pickItem(devices.filter(({ syncFailure }) => syncFailure)) ?? device);
      break;
    case 'fault':
      await runRandomOperation(world, device, 'fault', getFaults(world));
      break;
    case 'backup':
      log.recordEvent('action', 'createBackup', String(backups.length));
      backups.push(await cluster.dumpTables());
      break;
  }
  await world.waitUntilIdle();
}
