import { LIMITS } from '@setlist/protocol';

import { hashAuthToken } from '../apps/server/src/auth/secrets.ts';
import { DAY_MS } from '../apps/server/src/clock.ts';
import { buildRemovalWrite } from './model/writes.ts';
import type { Operations } from './operation.ts';
import type { World } from './world.ts';

/** About the number of SQL statements in one pass of the sync loop. */
const MAX_STATEMENTS_BEFORE_FAULT = 40;

async function runCleanup(world: World) {
  await world.cluster.runCleanup();
  await world.texts.releaseErasedTexts();
}

/** A restore ends every consent to share links, also one that is still in an outbox. */
function recordConsentRemovals({ intents }: World) {
  for (const { key, action } of intents.writes.filter(({ action }) => action.name === 'setShareLinkConsent'))
    intents.recordOnlineAction('finishRestore', action.userId, [buildRemovalWrite(key)]);
}

async function restoreBackup(world: World) {
  const { backups, cluster, devices, intents, network, random, texts } = world;
  const backup = random.drawBoolean(0.7) ? backups.at(-1)! : random.pickItem(backups)!;
  // The instances are stopped for a restore, which closes their sockets, and run the cleanup when they start.
  for (const { app } of devices) app.socket?.close();
  await texts.runDestructiveOperation('noCopyAfterRestore', () => cluster.restoreBackup(backup));
  intents.recordRestore(new Set((await cluster.readResults()).keys()));
  network.responseChecker.clearResults();
  await cluster.finishRestore(
    world.deletedUserIds,
    world.transfers.map(({ bandId }) => bandId),
  );
  recordConsentRemovals(world);
  await runCleanup(world);
  world.restoreCount += 1;
  return true;
}

const FAULTS: Operations = {
  goOffline: {
    weight: 8,
    async run(_world, device) {
      if (!device.isOnline) return false;
      device.setOnline(false);
      return true;
    },
  },
  // It lasts to the end of the run, so the outbox empties only if the app adapts.
  slowDownLink: {
    weight: 2,
    async run(_world, device) {
      device.hasSlowLink = true;
      return true;
    },
  },
  dropSocket: {
    weight: 2,
    async run(_world, { app }) {
      app.socket?.close();
      return app.client.liveChannel.isConnected;
    },
  },
  killBetweenRequests: {
    weight: 3,
    async run(_world, { app }) {
      app.kill();
      return true;
    },
  },
  scheduleStorageFault: {
    weight: 8,
    async run({ log, random }, device) {
      const isKill = random.drawBoolean(0.7);
      device.storage.scheduledFault = {
        statementCount: random.drawInteger(MAX_STATEMENTS_BEFORE_FAULT),
        isPermanent: isKill,
        onTrigger() {
          log.recordEvent('fault', isKill ? 'killBetweenStatements' : 'failedStatement', device.name);
          if (isKill) device.app.kill();
        },
      };
      return true;
    },
  },
  expireToken: {
    weight: 2,
    async run({ cluster }, { credential }) {
      const statement = 'update auth_tokens set expires_at = $1 where token_hash = $2';
      await cluster.queryRows(statement, [cluster.time - 1, hashAuthToken(credential.authToken)]);
      return true;
    },
  },
  restartServer: {
    weight: 1,
    async run(world) {
      await world.cluster.restartInstance(world.random.pickItem(world.cluster.instances)!);
      return true;
    },
  },
  skipRestorePeriod: {
    weight: 1.5,
    async run(world) {
      world.cluster.time += (LIMITS.songRestoreDays + 1) * DAY_MS;
      await runCleanup(world);
      return true;
    },
  },
};

/** Returns the faults of devices and servers. Those of single requests are in network.ts. */
export function getFaults({ scenario }: World): Operations {
  return { ...FAULTS, restoreBackup: { weight: scenario.restoreWeight, run: restoreBackup } };
}
