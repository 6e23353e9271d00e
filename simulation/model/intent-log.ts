import { mutationSchema, type Mutation, type MutationResult } from '@setlist/protocol';

import type { Action, Intent, RecordedWrite, Write } from './intent.ts';

interface Author {
  userId: string;
  installationId: string;
}

/** A mutation that is sent again under a new id keeps its fingerprint. */
function getFingerprint(userId: string, mutation: Mutation) {
  const { id, createdAt, notBefore, ...content } = mutationSchema.safeParse(mutation).data ?? mutation;
  return userId + JSON.stringify(content);
}

/** Records what the users of one run did, and what the server and the apps answered. It merges nothing. */
export class IntentLog {
  readonly actions: Action[] = [];
  readonly writes: RecordedWrite[] = [];

  private readonly getTime: () => number;
  private readonly actionsById = new Map<string, Action>();
  private readonly actionsByFingerprint = new Map<string, Action>();
  private readonly latestTimesByInstallationId = new Map<string | undefined, number>();

  constructor(getTime: () => number) {
    this.getTime = getTime;
  }

  recordIntent({ userId, installationId }: Author, intent: Intent, mutationId: string) {
    const mutation = { ...intent.mutation, id: mutationId, createdAt: 0 };
    const details = { name: mutation.name, userId, installationId, requiredKeys: intent.requiredKeys };
    const action = this.addAction({ ...details, mutationIds: [mutation.id] }, intent.writes);
    this.actionsById.set(mutation.id, action);
    this.actionsByFingerprint.set(getFingerprint(userId, mutation), action);
  }

  /** Records a successful request that bypassed the outbox. */
  recordOnlineAction(name: string, userId: string, writes: Write[]) {
    return this.addAction({ name, userId, mutationIds: [], receivedAt: this.getTime() }, writes);
  }

  /** Records that the server answered `mutation`, which the app sent at `sentAt`. */
  recordArrival(
    { userId, sentAt }: { userId: string; sentAt: number },
    mutation: Mutation,
    result: MutationResult,
  ) {
    const action = this.findAction(userId, mutation);
    if (!action || action.receivedAt !== undefined) return;
    const now = this.getTime();
    if (!result.isWaiting) action.receivedAt = now;
    if ('replay' in mutation) return;

    // The mutations of one outbox keep their order, so one latency also delays those that follow.
    const previousTime = this.latestTimesByInstallationId.get(action.installationId) ?? 0;
    const latestTime = Math.max(action.latestTime, action.madeAt + now - sentAt, previousTime);
    this.latestTimesByInstallationId.set(action.installationId, latestTime);
    // A removal ends whichever membership it finds, so that joining again cannot defeat it.
    action.latestTime = mutation.name === 'removeBandMember' ? now : latestTime;
  }

  /** Records a rejection that the app shows to its user. */
  recordReport(
    userId: string,
    mutation: Mutation,
    result: Pick<MutationResult, 'rejection' | 'rejectedParts'>,
  ) {
    const action = this.findAction(userId, mutation);
    if (action)
      action.report = result.rejection ? 'rejected' : result.rejectedParts!.map(({ partId }) => partId);
  }

  /** `keptIds` are the mutations whose results the restored backup holds. */
  recordRestore(keptIds: Set<string>) {
    for (const action of this.actions) {
      // The restore procedure deletes accounts again, and a sign-in creates them again.
      if (action.installationId === undefined && action.name !== 'joinBand') continue;
      if (action.mutationIds.some((id) => keptIds.has(id))) {
        action.receivedAt ??= this.getTime();
      } else if (action.receivedAt !== undefined) {
        action.rolledBackPeriods.push({ start: action.receivedAt, end: this.getTime() });
        action.receivedAt = undefined;
      }
    }
  }

  private addAction(details: Omit<Action, 'madeAt' | 'latestTime' | 'rolledBackPeriods'>, writes: Write[]) {
    const madeAt = this.getTime();
    const action: Action = { ...details, madeAt, latestTime: madeAt, rolledBackPeriods: [] };
    this.actions.push(action);
    for (const write of writes) this.writes.push({ ...write, action, index: this.writes.length });
    return action;
  }

  /** Returns undefined for a mutation that the sync made itself, such as an upload. */
  private findAction(userId: string, mutation: Mutation) {
    const action =
      this.actionsById.get(mutation.id) ?? this.actionsByFingerprint.get(getFingerprint(userId, mutation));
    if (action && !action.mutationIds.includes(mutation.id)) action.mutationIds.push(mutation.id);
    return action;
  }
}
