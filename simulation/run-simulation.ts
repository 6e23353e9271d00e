import assert from 'node:assert/strict';

import { LIMITS } from '@setlist/protocol';

import { outbox } from '../apps/mobile/src/database/sync-tables.ts';
import { DAY_MS } from '../apps/server/src/clock.ts';
import { createBand, joinBand } from './actions/band-actions.ts';
import { createArtist } from './actions/library-actions.ts';
import { addRepertoireEntry } from './actions/repertoire-actions.ts';
import { createSetlist } from './actions/setlist-actions.ts';
import { createSong } from './actions/song-actions.ts';
import { checkIntents } from './checks/intent-checks.ts';
import { checkStateAfterNotifications, checkStateAfterPolling } from './checks/state-checks.ts';
import {
  advanceTime,
  deliverSocketMessages,
  needsRecovery,
  recoverDevice,
  runRandomDelivery,
  runRandomStep,
} from './steps.ts';
import type { World } from './world.ts';

const STEP_COUNT = 110;
const YEAR_MS = 365 * DAY_MS;
/** Far more than a correct sync needs, so exceeding either means that it never ends. */
const MAX_DELIVERY_ROUND_COUNT = 200;
const MAX_ROUND_COUNT = 10;

/** Delivers requests and socket messages until none is left. */
async function drainNetwork(world: World) {
  const { devices, network } = world;
  network.deliveries.push(...network.delayedDeliveries.splice(0));
  for (let round = 0; round < MAX_DELIVERY_ROUND_COUNT; round++) {
    await world.waitUntilIdle();
    for (const device of devices) deliverSocketMessages(device);
    await world.waitUntilIdle();
    if (network.deliveries.length === 0) return;
    for (let count = network.deliveries.length; count > 0; count--) {
      advanceTime(world);
      await runRandomDelivery(world, network.deliveries);
    }
  }
  assert.fail(`devices still send requests after ${MAX_DELIVERY_ROUND_COUNT} rounds of deliveries`);
}

/** Gives each user an artist, a song and a setlist, and makes all users members of one band. */
async function setUpUsers(world: World) {
  const { backups, cluster, devices, log, random } = world;
  backups.push(await cluster.dumpTables());
  for (const device of devices) {
    device.clockOffsetMs = random.pickItem([0, 0, -YEAR_MS, YEAR_MS])!;
    if (device.clockOffsetMs !== 0) log.recordEvent('fault', 'clockOffByOneYear', device.name);
    await world.signIn(device);
  }
  await world.waitUntilIdle();

  const firstDevices = [...Map.groupBy(devices, ({ userId }) => userId).values()].map(([device]) => device!);
  const bandOwner = random.pickItem(firstDevices)!;
  await createBand(world, bandOwner);
  for (const device of firstDevices) {
    for (const createRow of [createArtist, createSong, createSetlist]) await createRow(world, device);
  }
  await addRepertoireEntry(world, bandOwner);
  await drainNetwork(world);
  for (const device of firstDevices) if (device !== bandOwner) await joinBand(world, device, bandOwner);
  for (const { app } of devices) app.scope.fireIntervals();
  await world.waitUntilIdle();
  backups.push(await cluster.dumpTables());
}

/** Ends all faults and lets failed devices retry. A device that has not failed is not prompted to sync. */
async function recoverFromFaults(world: World) {
  world.network.hasFaults = false;
  for (const { storage } of world.devices) storage.scheduledFault = undefined;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const { resultCount } = world.network.responseChecker;
    await drainNetwork(world);
    // A slow link times out whenever the app tries a larger batch, so only retries without progress count.
    if (world.network.responseChecker.resultCount > resultCount) round = 0;
    const failedDevices = world.devices.filter((device) => needsRecovery(world, device));
    if (failedDevices.length === 0) return;
    for (const device of failedDevices) {
      await recoverDevice(world, device);
      await world.waitUntilIdle();
    }
  }
  const failures = world.devices.map(({ name, syncFailure }) => `${name}: ${syncFailure}`);
  assert.fail(`a device still fails to sync after ${MAX_ROUND_COUNT} retries (${failures.join(', ')})`);
}

/** Fires the polling timers until a round in which no device fails or sends a mutation. */
async function pollUntilStable(world: World) {
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const { resultCount } = world.network.responseChecker;
    for (const { app } of world.devices) app.scope.fireIntervals();
    await recoverFromFaults(world);
    if (world.network.responseChecker.resultCount === resultCount) return;
  }
  assert.fail(`devices still send mutations after ${MAX_ROUND_COUNT} polls`);
}

/** After a restore, a mutation whose target no phone brings back waits for the whole replay period. */
async function expireWaitingMutations(world: World) {
  const rows = await Promise.all(world.devices.map((device) => device.readRows(outbox)));
  if (rows.flat().length === 0 || world.restoreCount === 0) return;
  world.log.recordEvent('check', 'expiredReplayPeriod');
  world.cluster.time += (LIMITS.replayDays + 1) * DAY_MS;
  await pollUntilStable(world);
}

/** Runs one seed, and throws at the first failed check. */
export async function runSimulation(world: World) {
  await world.cluster.reset();
  try {
    await setUpUsers(world);
    world.network.hasFaults = true;
    for (let step = 0; step < STEP_COUNT; step++) await runRandomStep(world);

    world.log.recordEvent('check', world.scenario.hasLiveChannel ? 'run:live' : 'run:pollingOnly');
    world.faultsEndedAt = world.cluster.time;
    await recoverFromFaults(world);
    if (world.scenario.hasLiveChannel) await checkStateAfterNotifications(world);
    await pollUntilStable(world);
    await expireWaitingMutations(world);
    await checkIntents(world);
    await checkStateAfterPolling(world);
  } finally {
    for (const device of world.devices) device.app?.kill();
    for (const { storage } of world.devices) await storage.deleteFiles();
  }
}
