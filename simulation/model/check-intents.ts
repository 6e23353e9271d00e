import assert from 'node:assert/strict';
import { inspect, isDeepStrictEqual } from 'node:util';

import type { EventLog } from '../event-log.ts';
import type { History } from './history.ts';
import { isBefore, isReported, type RecordedWrite, type Values } from './intent.ts';
import { ABSENT, isEntityKey, listAncestorKeys } from './keys.ts';
import { HIDDEN } from './read-values.ts';

function formatWrite(history: History, write: RecordedWrite) {
  const { name, installationId, madeAt, latestTime, receivedAt, report, rolledBackPeriods } = write.action;
  const details = { installationId, madeAt, latestTime, receivedAt, report, rolledBackPeriods };
  const status = history.isRequired(write) ? 'required' : 'optional';
  return `  ${name} wrote ${inspect(write.value)} (${status}) ${JSON.stringify(details)}`;
}

function isSatisfied(history: History, values: Values, write: RecordedWrite) {
  const isSettled = (key: string) => history.listWrites(key).every((other) => isBefore(other, write));
  return write.isSatisfied?.(values, isSettled) ?? isDeepStrictEqual(values.get(write.key), write.value);
}

/** The values inside a removed entity are gone with it. Whether it should be removed is checked on its own key. */
function isVisible(values: Values, key: string) {
  return (
    values.get(key) !== HIDDEN &&
    listAncestorKeys(key)
      .filter(isEntityKey)
      .every((ancestor) => values.has(ancestor))
  );
}

/** Each value must come from a write that no later one superseded, so nothing is lost and nothing is invented. */
export function checkValues(history: History, values: Values, log: EventLog) {
  const keys = new Set([...history.writesByKey.keys(), ...[...values.keys()].filter(isEntityKey)]);
  for (const key of [...keys].filter((key) => isVisible(values, key))) {
    const isExplained =
      history.listCandidates(key).some((write) => isSatisfied(history, values, write)) ||
      (values.get(key) === ABSENT && history.mayBeUnset(key));
    if (!isExplained) {
      const lines = history.listWrites(key).map((write) => formatWrite(history, write));
      assert.fail(
        [`${key} is ${inspect(values.get(key))}, which no current write explains`, ...lines].join('\n'),
      );
    }
    log.countEvent('check', 'value');
  }
}

/** A server that rejected everything would lose nothing unreported, so each rejection needs a cause. */
export function checkRejections(history: History, writes: RecordedWrite[], log: EventLog) {
  for (const write of writes.filter(isReported)) {
    const message = `the write of ${write.key} was rejected with no cause\n${formatWrite(history, write)}`;
    assert(history.hasCauseForRejection(write), message);
    log.countEvent('check', 'rejectedWrite');
  }
}

/** Returns the lines that were typed on `installationId` and rejected, except those deleted there afterwards. */
export function listRejectedLines(history: History, writes: RecordedWrite[], installationId: string) {
  const isOwn = ({ action }: RecordedWrite) => action.installationId === installationId;
  return writes
    .filter((write) => write.typedLine && isOwn(write) && isReported(write))
    .filter(({ key }) => !history.listWrites(key).some((other) => isOwn(other) && other.value === ABSENT))
    .map(({ typedLine }) => typedLine!);
}
