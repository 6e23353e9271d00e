import { AssertionError } from 'node:assert';
import { on } from 'node:events';
import { inspect } from 'node:util';

import { createTemporaryDatabase } from '../apps/server/test/temporary-database.ts';
import { installScopedGlobals } from './device/app-scope.ts';
import { EventLog } from './event-log.ts';
import { runSimulation } from './run-simulation.ts';
import { Cluster } from './server/cluster.ts';
import { World } from './world.ts';

// A child process of main.ts. It answers each seed that it receives with a SeedResult, until the channel closes.

export interface SeedResult {
  /** The failed check, if any. */
  failure?: string;
  trace: string[];
  counts: EventLog['counts'];
}

function formatError(error: unknown) {
  if (!(error instanceof AssertionError)) return inspect(error, { depth: 6 });
  const { message, actual, expected } = error;
  return typeof actual === 'object' ? `${message}\n${inspect({ actual, expected }, { depth: 6 })}` : message;
}

async function runSeed(cluster: Cluster, seed: number): Promise<SeedResult> {
  const log = new EventLog();
  const world = new World(cluster, log, seed);
  log.trace.push(`seed ${seed} ${JSON.stringify(world.scenario)}`);
  try {
    await runSimulation(world);
    return log;
  } catch (error) {
    const hint = world.scenario.hasRaces
      ? '\nThis seed races requests, so it may need several attempts.'
      : '';
    return { ...log, failure: formatError(error) + hint };
  }
}

// A terminal sends SIGINT to the workers too. They exit when the channel closes, and drop their databases.
process.on('SIGINT', () => {});
const messages = on(process, 'message', { close: ['disconnect'] });
installScopedGlobals();
const database = await createTemporaryDatabase();
try {
  const cluster = new Cluster(database.databaseUrl);
  await cluster.start();
  for await (const [seed] of messages) process.send!(await runSeed(cluster, seed));
  await cluster.close();
} finally {
  await database.drop();
}
