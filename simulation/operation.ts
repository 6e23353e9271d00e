import type { Device } from './device/device.ts';
import type { World } from './world.ts';

/** A user action or a fault. */
interface Operation {
  weight: number;
  /** Resolves with a falsy value when it did nothing, as when `device` has no row to act on. */
  run(world: World, device: Device): Promise<boolean | undefined>;
}

export type Operations = Record<string, Operation>;

/** Runs a random one of `operations` on `device`, and returns whether it did something. */
export async function runRandomOperation(
  world: World,
  device: Device,
  category: 'action' | 'fault',
  operations: Operations,
) {
  const weights = Object.entries(operations).map(([name, { weight }]) => [name, weight] as const);
  const name = world.random.pickKey<string>(Object.fromEntries(weights));
  const hasRun = await operations[name]!.run(world, device);
  if (hasRun) world.log.recordEvent(category, name, device.name);
  await world.waitUntilIdle();
  return hasRun;
}
