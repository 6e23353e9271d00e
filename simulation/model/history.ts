import { LIMITS, type MutationResult } from '@setlist/protocol';

import { DAY_MS } from '../../apps/server/src/clock.ts';
import { isBefore, isReported, wasRolledBack, type Action, type RecordedWrite } from './intent.ts';
import { ABSENT, listAncestorKeys } from './keys.ts';

/** The state at the end of a run that decides which writes are required. */
interface FinalState {
  time: number;
  /** The database files that still exist. */
  installationIds: Set<string | undefined>;
  /** The results that the server holds, by mutation id. */
  results: Map<string, Pick<MutationResult, 'rejection' | 'rejectedParts'>>;
}

const REPLAY_PERIOD_MS = LIMITS.replayDays * DAY_MS;

function hasArrivedBefore(first: RecordedWrite, second: RecordedWrite) {
  const [firstTime, secondTime] = [first, second].map(({ action }) => action.receivedAt ?? Infinity);
  const isSameOutbox = first.action.installationId === second.action.installationId;
  return firstTime! < secondTime! || (firstTime === secondTime && isSameOutbox && first.index < second.index);
}

/** Classifies the writes of a finished run. */
export class History {
  readonly writesByKey: Map<string, RecordedWrite[]>;

  private readonly finalState: FinalState;

  constructor(writes: RecordedWrite[], finalState: FinalState) {
    this.finalState = finalState;
    this.writesByKey = Map.groupBy(writes, ({ key }) => key);
  }

  listWrites(key: string) {
    return this.writesByKey.get(key) ?? [];
  }

  /** Returns whether `write` must have taken effect, unless a later one superseded it. */
  isRequired(write: RecordedWrite): boolean {
    return (
      this.isDelivered(write) &&
      !write.isOptional &&
      !this.isRemovedWithOther(write) &&
      !this.isBlocked(write)
    );
  }

  /** Returns the writes of `key` that no required write superseded. The final value must come from one of them. */
  listCandidates(key: string) {
    const writes = this.listWrites(key).filter((write) => !this.isBlocked(write));
    const requiredWrites = writes.filter((write) => this.isRequired(write));
    return writes.filter((write) => !requiredWrites.some((required) => isBefore(write, required)));
  }

  /** Returns whether `key` may be absent although no write removed it. */
  mayBeUnset(key: string) {
    return !this.listWrites(key).some((write) => this.isRequired(write));
  }

  /** Returns whether anything that `write` depends on was ever removed, or may never have existed. */
  hasCauseForRejection({ key, action, requiredKeys = [], mayBeRejected }: RecordedWrite) {
    const keys = [...listAncestorKeys(key), ...requiredKeys, ...(action.requiredKeys ?? [])];
    return (
      mayBeRejected ||
      keys.some(
        (requiredKey) => this.wasEverAbsent(requiredKey) || this.hasReplayPeriodExpired(requiredKey, action),
      )
    );
  }

  /** False if the author was told of a rejection, or if neither the server nor the author's device has the action. */
  isDelivered(write: RecordedWrite) {
    const { installationId, receiptHolderId, madeAt } = write.action;
    if (isReported(write)) return false;
    if (installationId === undefined ? !wasRolledBack(write.action) : this.isAcceptedByServer(write))
      return true;
    const isPastRetention = wasRolledBack(write.action) && this.finalState.time - madeAt > REPLAY_PERIOD_MS;
    return this.finalState.installationIds.has(installationId ?? receiptHolderId) && !isPastRetention;
  }

  private isAcceptedByServer({ action, partId }: RecordedWrite) {
    const results = action.mutationIds.flatMap((id) => this.finalState.results.get(id) ?? []);
    return results.some(
      ({ rejection, rejectedParts }) => !rejection && !rejectedParts?.some((part) => part.partId === partId),
    );
  }

  /** Returns whether a restore had removed `key` for the whole replay period when `action` arrived. */
  private hasReplayPeriodExpired(key: string, action: Action) {
    const periods = [...listAncestorKeys(key), key]
      .flatMap((other) => this.listWrites(other))
      .flatMap((write) => write.action.rolledBackPeriods);
    return periods.some(({ end }) => end + REPLAY_PERIOD_MS < (action.receivedAt ?? Infinity));
  }

  private wasEverAbsent(key: string): boolean {
    const writes = this.listWrites(key);
    const mayRemove = (write: RecordedWrite) =>
      write.value === ABSENT ||
      !this.isDelivered(write) ||
      write.removedWith?.some((other) => this.wasEverAbsent(other));
    return writes.some(mayRemove) || listAncestorKeys(key).some((ancestor) => this.wasEverAbsent(ancestor));
  }

  /** A removal of one of `removedWith` applies to `write`, unless it was undone before `write` was made. */
  private isRemovedWithOther(write: RecordedWrite) {
    return write.removedWith?.some((key) => {
      const writes = this.listWrites(key).filter((other) => !isReported(other));
      const creations = writes.filter((other) => other.value !== ABSENT && this.isDelivered(other));
      // A removal that takes effect also removes what the entity holds, however late it arrives.
      const isUndone = (removal: RecordedWrite) =>
        creations.some(
          (creation) =>
            isBefore(removal, creation) &&
            isBefore(creation, write) &&
            (hasArrivedBefore(removal, write) || hasArrivedBefore(creation, removal)),
        );
      return writes.some((other) => other.value === ABSENT && !isUndone(other));
    });
  }

  /** Returns whether the key `unlessPresent` was certainly present when `write` reached the server. */
  private isBlocked({ unlessPresent, action }: RecordedWrite) {
    if (unlessPresent === undefined || action.receivedAt === undefined) return false;
    const writes = this.listWrites(unlessPresent);
    if ([action, ...writes.map((write) => write.action)].some(wasRolledBack)) return false;
    const arrivedWrites = writes.filter(
      (write) => (write.action.receivedAt ?? Infinity) <= action.receivedAt!,
    );
    return arrivedWrites.some(
      (write) =>
        write.value !== ABSENT &&
        write.action.receivedAt! < action.receivedAt! &&
        this.isAcceptedByServer(write) &&
        arrivedWrites.every((other) => other.value !== ABSENT || isBefore(other, write)),
    );
  }
}
