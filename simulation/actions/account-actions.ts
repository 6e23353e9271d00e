import type { Device } from '../device/device.ts';
import { getBandKey, getUserKey } from '../model/keys.ts';
import { buildRemovalWrite } from '../model/writes.ts';
import type { Operations } from '../operation.ts';
import type { World } from '../world.ts';
import { callOnlineRoute } from './online-route.ts';

/** The server closes the sockets of invalid tokens too, but at a time that the seed does not control. */
function closeSocketsOfUser({ devices }: World, userId: string) {
  for (const device of devices) if (device.userId === userId) device.app.socket?.close();
}

async function signInWithEmptyDatabase(world: World, device: Device) {
  await device.deleteDatabase();
  await world.signIn(device);
}

export const ACCOUNT_ACTIONS: Operations = {
  signOutAndIn: {
    weight: 3,
    async run(world, device) {
      if (!(await callOnlineRoute(world, device, (backend, token) => backend.revokeAuthToken(token))))
        return false;
      closeSocketsOfUser(world, device.userId);
      await world.texts.runDestructiveOperation('discardedAtSignOut', () =>
        signInWithEmptyDatabase(world, device),
      );
      return true;
    },
  },
  deleteAccount: {
    weight: 1,
    async run(world, device) {
      if (!(await callOnlineRoute(world, device, (backend, token) => backend.deleteAccount(token))))
        return false;
      // After a restore, either side of a transfer may be the owner with whom the band is deleted.
      const bandRemovals = world.transfers
        .filter(({ userIds }) => userIds.includes(device.userId))
        .map(({ bandId }) => ({ ...buildRemovalWrite(getBandKey(bandId)), isOptional: true }));
      world.intents.recordOnlineAction('deleteAccount', device.userId, [
        buildRemovalWrite(getUserKey(device.userId)),
        ...bandRemovals,
      ]);
      world.deletedUserIds.push(device.userId);
      closeSocketsOfUser(world, device.userId);
      await signInWithEmptyDatabase(world, device);
      return true;
    },
  },
};
