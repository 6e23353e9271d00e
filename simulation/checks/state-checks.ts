import assert from 'node:assert/strict';

import type { SyncDocument } from '@setlist/protocol';

import { outbox, outboxDocuments, serverDocuments } from '../../apps/mobile/src/database/sync-tables.ts';
import { START_TIME } from '../server/cluster.ts';
import type { World } from '../world.ts';
import { computeReadableDocuments, isMember, listSharedSongs } from './access-oracle.ts';
import { checkViews } from './view-checks.ts';

async function checkStoredDocuments(
  world: World,
  phase: string,
  selectValue: (document?: SyncDocument) => unknown,
) {
  for (const device of world.devices) {
    const expected = computeReadableDocuments(await world.cluster.readRows(), device.userId);
    const rows = await device.readRows(serverDocuments);
    const actual = new Map(rows.map(({ documentId, document }) => [documentId, document]));
    for (const id of new Set([...expected.keys(), ...actual.keys()])) {
      const message = `${id} on ${device.name} differs from the oracle after ${phase}`;
      assert.deepEqual(selectValue(actual.get(id)), selectValue(expected.get(id)), message);
    }
    world.log.countEvent('check', `document:${phase}`, expected.size);
  }
}

async function checkServerRows(world: World) {
  const rows = await world.cluster.readRows();
  for (const band of rows.bands) {
    assert(isMember(rows, band.id, band.ownerId), `the owner of band ${band.id} is not a member`);
    for (const song of listSharedSongs(rows, band.id)) {
      assert(world.ownerShares.has(`${band.id}:${song.id}`), `song ${song.id} was not shared by its owner`);
    }
  }
  for (const { bandId, userId } of rows.votes) {
    assert(isMember(rows, bandId, userId), `band ${bandId} has a vote of a user who is not a member`);
  }
  for (const { id, createdAt } of [...rows.songs, ...rows.artists, ...rows.setlists, ...rows.bands]) {
    const isWithinRun = createdAt >= START_TIME && createdAt <= world.cluster.time;
    assert(isWithinRun, `createdAt of ${id} is ${createdAt}, which includes the error of a device clock`);
  }
}

/** Ignores versions, since erasing a song changes the version of a bandmate's tombstone with no notification. */
export function checkStateAfterNotifications(world: World) {
  return checkStoredDocuments(world, 'notifications', (document) => document?.content);
}

export async function checkStateAfterPolling(world: World) {
  await world.texts.checkTextsAreVisible();
  await checkServerRows(world);
  await checkStoredDocuments(world, 'polling', (document) => document);
  for (const device of world.devices) {
    for (const table of [outbox, outboxDocuments]) {
      assert.deepEqual(await device.readRows(table), [], `the outbox of ${device.name} is not empty`);
    }
    const documents = computeReadableDocuments(await world.cluster.readRows(), device.userId);
    await checkViews(device, [...documents.values()]);
  }
}
