import { buildChanges } from '@setlist/protocol';

import { bands } from '../../apps/mobile/src/database/view-tables.ts';
import type { Device } from '../device/device.ts';
import { wasRolledBack, type Write } from '../model/intent.ts';
import { getBandKey, getMemberKey, getUserKey, PRESENT } from '../model/keys.ts';
import { buildCreationWrites, buildFieldWrites, buildRemovalWrite } from '../model/writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import { callOnlineRoute } from './online-route.ts';
import { restrictWrites } from './role-actions.ts';

function buildMembershipWrite(bandId: string, userId: string): Write {
  return { key: getMemberKey(bandId, userId), value: PRESENT, removedWith: [getUserKey(userId)] };
}

export function createBand({ random, labels }: World, device: Device) {
  const bandId = random.createId();
  const fields = { name: labels.createLabel('Band ') };
  return device.commitIntents({
    mutation: { name: 'createBand', bandId, fields },
    writes: [
      ...buildCreationWrites(getBandKey(bandId), fields, [getUserKey(device.userId)]),
      buildMembershipWrite(bandId, device.userId),
    ],
  });
}

/** Joins with a code that `inviter` shows, which may be out of date. */
export async function joinBand(
  world: World,
  device: Device,
  inviter = world.random.pickItem(world.devices)!,
) {
  const band = await inviter.pickRow(bands);
  const inviteCode = band?.inviteCode;
  if (!inviteCode) return false;
  const hasJoined = await callOnlineRoute(world, device, (backend, token) =>
    backend.joinBand(token, inviteCode),
  );
  if (!hasJoined) return false;

  const { app, userId, installationId } = device;
  const action = world.intents.recordOnlineAction('joinBand', userId, [
    buildMembershipWrite(band.id, userId),
  ]);
  void app.syncAll().then((hasSynced) => {
    if (hasSynced && !wasRolledBack(action)) action.receiptHolderId = installationId;
  });
  return true;
}

// The actions run whatever the user's role, so the server also gets mutations that it must refuse.
export const BAND_ACTIONS: Operations = {
  createBand: { weight: 0.7, run: createBand },
  joinBand: { weight: 4, run: joinBand },
  updateBand: {
    weight: 1.5,
    async run(world, device) {
      const band = await device.pickRow(bands);
      if (!band) return false;
      const edited = { name: world.labels.createLabel('Band ') };
      return device.commitIntents({
        mutation: { name: 'updateBand', bandId: band.id, changes: buildChanges(band, edited) },
        writes: restrictWrites(
          world,
          band.ownerId === device.userId,
          buildFieldWrites(getBandKey(band.id), band, edited),
        ),
      });
    },
  },
  deleteBand: {
    weight: 0.3,
    async run(world, device) {
      const band = await device.pickRow(bands);
      if (!band) return false;
      const key = getBandKey(band.id);
      return device.commitIntents({
        mutation: { name: 'deleteBand', bandId: band.id },
        writes: restrictWrites(world, band.ownerId === device.userId, [buildRemovalWrite(key)]),
        requiredKeys: [key],
      });
    },
  },
  leaveBand: {
    weight: 1.5,
    async run(world, device) {
      const band = await device.pickRow(bands);
      if (!band) return false;
      const key = getMemberKey(band.id, device.userId);
      return device.commitIntents({
        mutation: { name: 'leaveBand', bandId: band.id },
        writes: restrictWrites(world, band.ownerId !== device.userId, [buildRemovalWrite(key)]),
        requiredKeys: [key],
      });
    },
  },
  removeBandMember: {
    weight: 3,
    async run(world, device) {
      const band = await device.pickRow(bands);
      const userId = band && world.random.pickItem(band.members)?.userId;
      if (!userId) return false;
      const key = getMemberKey(band.id, userId);
      return device.commitIntents({
        mutation: { name: 'removeBandMember', bandId: band.id, userId },
        writes: restrictWrites(world, band.ownerId === device.userId && userId !== band.ownerId, [
          buildRemovalWrite(key),
        ]),
        requiredKeys: [key],
      });
    },
  },
  regenerateInviteCode: {
    weight: 0.5,
    async run(world, device) {
      const band = await device.pickRow(bands);
      return (
        band &&
        callOnlineRoute(world, device, (backend, token) => backend.regenerateInviteCode(token, band.id))
      );
    },
  },
};
