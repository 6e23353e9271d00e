import type { EventLog } from './event-log.ts';
import type { IntentLog } from './model/intent-log.ts';
import type { LeakTracker } from './model/leak-tracker.ts';
import type { Random } from './random.ts';
import type { Scenario } from './scenario.ts';
import type { Cluster } from './server/cluster.ts';

/** What every part of a run depends on. */
export interface RunContext {
  cluster: Cluster;
  intents: IntentLog;
  leaks: LeakTracker;
  log: EventLog;
  random: Random;
  scenario: Scenario;
}
