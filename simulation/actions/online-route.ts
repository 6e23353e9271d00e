import { BackendError, type Backend } from '../../apps/mobile/src/services/backend/backend.ts';
import type { Device } from '../device/device.ts';
import type { World } from '../world.ts';

/** Calls a route that bypasses the outbox, and returns whether it succeeded. */
export async function callOnlineRoute(
  world: World,
  device: Device,
  request: (backend: Backend, authToken: string) => Promise<unknown>,
) {
  if (!device.isOnline) return false;
  try {
    await request(world.network.pickBackend(), device.credential.authToken);
  } catch (error) {
    if (!(error instanceof BackendError)) throw error;
    world.network.checkRefusal(error.code);
    return false;
  }
  world.cluster.recordWrite();
  return true;
}
