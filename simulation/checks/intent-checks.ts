import assert from 'node:assert/strict';

import { rejectedNotes } from '../../apps/mobile/src/database/sync-tables.ts';
import { checkRejections, checkValues, listRejectedLines } from '../model/check-intents.ts';
import { History } from '../model/history.ts';
import { splitLines } from '../model/keys.ts';
import { hideReplacedValues, readValues } from '../model/read-values.ts';
import type { World } from '../world.ts';

async function checkRejectedNotes({ devices, intents }: World, history: History) {
  for (const device of devices) {
    const keptLines = (await device.readRows(rejectedNotes)).flatMap(({ text }) => splitLines(text));
    const rejectedLines = listRejectedLines(history, intents.writes, device.installationId);
    const lostLines = rejectedLines.filter((line) => !keptLines.includes(line));
    assert.deepEqual(lostLines, [], `${device.name} did not keep the lines of a rejected note`);
  }
}

/** Compares the server's final rows with what the users meant. The state checks compare the devices with those rows. */
export async function checkIntents(world: World) {
  const { cluster, devices, intents, leaks, log } = world;
  const history = new History(intents.writes, {
    time: world.faultsEndedAt,
    installationIds: new Set(devices.map(({ installationId }) => installationId)),
    results: await cluster.readResults(),
  });
  const bandIds = [...history.writesByKey.keys()].flatMap((key) => /^band:([^/]+)$/.exec(key)?.[1] ?? []);

  log.countEvent('check', 'download', leaks.checkDownloads(history, bandIds));
  const rows = await cluster.readRows();
  checkValues(history, hideReplacedValues(readValues(rows), rows, world.replacements), log);
  checkRejections(history, intents.writes, log);
  await checkRejectedNotes(world, history);
  await world.texts.checkTextsAreVisible();
}
