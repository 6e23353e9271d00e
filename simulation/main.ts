import { inspect } from 'node:util';

import { z } from 'zod';

import { createTemporaryDatabase } from '../apps/server/test/temporary-database.ts';
import { Cluster } from './cluster.ts';
import { EventLog } from './event-log.ts';
import { runSimulation } from './run-simulation.ts';
import { installSimulatedTimers } from './simulated-timers.ts';
import { World } from './world.ts';

const QUICK_RUN_COUNT = 12;
const RUNS_PER_PROGRESS_LINE = 25;

const environmentSchema = z.object({
  /** The first seed. The runs use consecutive seeds. */
  SIMULATION_SEED: z.coerce.number().int().optional(),
  SIMULATION_RUN_COUNT: z.coerce.number().int().positive().optional(),
  SIMULATION_TRACE: z.stringbool().default(false),
});

function readOptions() {
  const { data, error } = environmentSchema.safeParse(process.env);
  if (error) {
    console.error(z.prettifyError(error));
    process.exit(1);
  }
  const defaultRunCount = data.SIMULATION_SEED === undefined ? QUICK_RUN_COUNT : 1;
  return {
    firstSeed: data.SIMULATION_SEED ?? 1,
    runCount: data.SIMULATION_RUN_COUNT ?? defaultRunCount,
    shouldPrintTrace: data.SIMULATION_TRACE,
  };
}

/** Returns whether the run passed. */
async function runSeed(cluster: Cluster, log: EventLog, seed: number) {
  const world = new World(cluster, log, seed);
  log.trace = [`seed ${seed} ${JSON.stringify(world.scenario)}`];
  try {
    await runSimulation(world);
    return true;
  } catch (error) {
    console.log(`Seed ${seed} failed: ${inspect(error, { depth: 6 })}`);
    console.log(`Reproduce it with: SIMULATION_SEED=${seed} SIMULATION_TRACE=1 npm run test:simulation`);
    if (world.scenario.hasRaces) console.log('This seed races requests, so it may need several attempts.');
    return false;
  }
}

const { firstSeed, runCount, shouldPrintTrace } = readOptions();
const log = new EventLog();
const failedSeeds: number[] = [];
let passedCount = 0;
let isInterrupted = false;

// The current run finishes first, so that the temporary database is dropped.
process.on('SIGINT', () => (isInterrupted = true));
installSimulatedTimers();
const database = await createTemporaryDatabase();
try {
  const cluster = new Cluster(database.databaseUrl);
  await cluster.start();
  console.log(`Running seeds ${firstSeed} to ${firstSeed + runCount - 1}`);
  for (let seed = firstSeed; seed < firstSeed + runCount && !isInterrupted; seed++) {
    if (await runSeed(cluster, log, seed)) passedCount += 1;
    else failedSeeds.push(seed);
    if (shouldPrintTrace) console.log(log.trace.join('\n'));
    if (seed % RUNS_PER_PROGRESS_LINE === 0) console.log(`Finished seed ${seed}`);
  }
  await cluster.close();
} finally {
  await database.drop();
}

console.log(`\n${log.formatCounts()}\n`);
if (failedSeeds.length > 0) console.log(`Failed seeds: ${failedSeeds.join(', ')}`);
console.log(`${passedCount} passed, ${failedSeeds.length} failed`);
process.exitCode = passedCount === runCount ? 0 : 1;
