import assert from 'node:assert/strict';

import type { SyncDocument } from '@setlist/protocol';

import { outbox, outboxDocuments, serverDocuments } from '../../apps/mobile/src/database/sync-tables.ts';
import type { Device } from '../device/device.ts';
import { isUnreadable } from '../network/newer-server.ts';
import { START_TIME } from '../server/cluster.ts';
import type { World } from '../world.ts';
import { computeReadableDocuments, isMember, omitRestoreFields } from './access-oracle.ts';
import { checkViews } from './view-checks.ts';

/** Of a document that its app cannot read, a device keeps the last readable copy, if it had one. */
async function readExpectedDocuments({ cluster, scenario }: World, device: Device) {
  const documents = computeReadableDocuments(await cluster.readRows(), device.userId);
  const unreadableIds = [...documents.keys()].filter(
    (id) => scenario.hasNewerServer && isUnreadable(documents.get(id)),
  );
  for (const id of unreadableIds) documents.delete(id);
  for (const { documentId, document } of await device.readRows(serverDocuments)) {
    if (unreadableIds.includes(documentId)) documents.set(documentId, omitRestoreFields(document));
  }
  return documents;
}

async function checkStoredDocuments(
  world: World,
  phase: string,
  selectValue: (document?: SyncDocument) => unknown,
) {
  for (const device of world.devices) {
    const expected = await readExpectedDocuments(world, device);
    const rows = await device.readRows(serverDocuments);
    const actual = new Map(rows.map(({ documentId, document }) => [documentId, omitRestoreFields(document)]));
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
  }
  for (const { bandId, userId } of rows.votes) {
    assert(isMember(rows, bandId, userId), `band ${bandId} has a vote of a user who is not a member`);
  }
  for (const { id, bandId, ownerId, shareLink } of rows.setlists) {
    if (!shareLink) continue;
    const hasAccess = bandId ? isMember(rows, bandId, shareLink.createdBy) : ownerId === shareLink.createdBy;
    assert(hasAccess, `setlist ${id} has a share link whose creator cannot read it`);
    assert(!world.revokedShareTokens.includes(shareLink.token), `setlist ${id} has a revoked share link`);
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
  await checkServerRows(world);
  await checkStoredDocuments(world, 'polling', (document) => document);
  for (const device of world.devices) {
    for (const table of [outbox, outboxDocuments]) {
      assert.deepEqual(await device.readRows(table), [], `the outbox of ${device.name} is not empty`);
    }
    const documents = await readExpectedDocuments(world, device);
    await checkViews(device, [...documents.values()]);
  }
}
