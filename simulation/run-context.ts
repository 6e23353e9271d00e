import type { Cluster } from './server/cluster.ts';
import type { EventLog } from './event-log.ts';
import type { Random } from './random.ts';
import type { Scenario } from './scenario.ts';

/** What every part of a run depends on. */
export interface RunContext {
  cluster: Cluster;
  log: EventLog;
  random: Random;
  scenario: Scenario;
}
