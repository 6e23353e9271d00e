import type { MutationInput } from '@setlist/protocol';

/** The values on the server, by key. */
export type Values = Map<string, unknown>;

/** The value that a user wants one key to have. */
export interface Write {
  key: string;
  value: unknown;
  /** The id of the setlist item, if the server can reject this write apart from the others of its mutation. */
  partId?: string;
  /** An optional write may take effect, but need not. */
  isOptional?: boolean;
  /** The keys whose removal also removes this value, as leaving a band removes a vote. */
  removedWith?: string[];
  /** The write must have no effect if this key is present when the mutation arrives. */
  unlessPresent?: string;
  /** Added to the intent's `requiredKeys`. */
  requiredKeys?: string[];
  /** Whether the permission depends on state that the author's device may not have. */
  mayBeRejected?: boolean;
  /** A line that its author must still have on the device if the write is rejected. */
  typedLine?: string;
  /** Replaces the comparison with the final value of `key`. A key is settled if all of its writes came before this one. */
  isSatisfied?(values: Values, isSettled: (key: string) => boolean): boolean;
}

/** What a user means by one mutation. */
export interface Intent {
  mutation: MutationInput;
  /** Empty if the user lacks the permission, so that any effect fails the run. */
  writes: Write[];
  /** The keys whose absence justifies a rejection, besides the entities that hold the writes. */
  requiredKeys?: string[];
}

/** An intent that a device has saved, or a request that bypassed the outbox. */
export interface Action extends Pick<Intent, 'requiredKeys'> {
  name: string;
  userId: string;
  /** The database file whose outbox holds the action. Undefined for a request that bypassed it. */
  installationId?: string;
  mutationIds: string[];
  /** For a join: the database file that downloaded the band afterwards, and so can repeat the join after a restore. */
  receiptHolderId?: string;
  madeAt: number;
  /** The server cannot tell `madeAt` from any time up to this one, since it does not know a request's latency. */
  latestTime: number;
  /** When the server answered it. A restore that rolls it back resets this. */
  receivedAt?: number;
  /** The periods in which the server had the action, each ended by a restore. */
  rolledBackPeriods: { start: number; end: number }[];
  /** What the app has told the user: that the whole action was rejected, or the ids of its rejected parts. */
  report?: 'rejected' | string[];
}

export interface RecordedWrite extends Write {
  action: Action;
  /** The index among all writes of the run. */
  index: number;
}

/** Returns whether `first` was certainly made before `second`. If neither precedes the other, either may win. */
export function isBefore(first: RecordedWrite, second: RecordedWrite) {
  const { installationId } = first.action;
  const isSameOutbox = installationId !== undefined && installationId === second.action.installationId;
  return isSameOutbox ? first.index < second.index : first.action.latestTime < second.action.madeAt;
}

export function isReported({ action: { report }, partId }: RecordedWrite) {
  return report === 'rejected' || (report ?? []).some((id) => id === partId);
}

export function wasRolledBack(action: Action) {
  return action.rolledBackPeriods.length > 0;
}
