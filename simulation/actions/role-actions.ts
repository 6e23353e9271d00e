import { bands } from '../../apps/mobile/src/database/view-tables.ts';
import type { Write } from '../model/intent.ts';
import { ABSENT, getAdminKey, getMemberKey, PRESENT } from '../model/keys.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import { callOnlineRoute } from './online-route.ts';

/**
 * Returns the writes of an action that needs a role. Where roles change, the one that counts is the user's when the
 * mutation arrives, so any user's action may apply or be rejected.
 */
export function restrictWrites({ scenario }: World, isPermitted: boolean, writes: Write[]): Write[] {
  if (scenario.hasRoleChanges) return writes.map((write) => ({ ...write, mayBeRejected: true }));
  return isPermitted ? writes : [];
}

export const ROLE_ACTIONS: Operations = {
  setMemberRole: {
    weight: 6,
    async run(world, device) {
      const band = world.scenario.hasRoleChanges ? await device.pickRow(bands) : undefined;
      const member = band && world.random.pickItem(band.members);
      if (!member) return false;
      const { userId } = member;
      const role = member.role === 'admin' ? 'member' : 'admin';
      const write = {
        key: getAdminKey(band.id, userId),
        value: role === 'admin' ? PRESENT : ABSENT,
        removedWith: [getMemberKey(band.id, userId)],
        mayBeRejected: true,
      };
      return device.commitIntents({
        mutation: { name: 'setMemberRole', bandId: band.id, userId, role },
        writes: [write],
      });
    },
  },
  transferBand: {
    weight: 12,
    async run(world, device) {
      const band = world.scenario.hasRoleChanges ? await device.pickRow(bands) : undefined;
      const ownerId = band && world.random.pickItem(band.members)?.userId;
      if (!ownerId) return false;
      const [bandId, { userId }] = [band.id, device];
      const isTransferred = await callOnlineRoute(world, device, (backend, token) =>
        backend.transferBand(token, { bandId, ownerId }),
      );
      if (!isTransferred) return false;

      world.transfers.push({ bandId, userIds: [userId, ownerId] });
      // They are optional because a restore undoes a transfer that no phone has received.
      world.intents.recordOnlineAction('transferBand', userId, [
        { key: getAdminKey(bandId, userId), value: PRESENT, isOptional: true },
        { key: getAdminKey(bandId, ownerId), value: ABSENT, isOptional: true },
      ]);
      return true;
    },
  },
};
