import type { Author, Mutation, Reducer, RejectedPart, RejectionCode } from '@setlist/protocol';

import type { FieldTimes } from '../database/schema.ts';
import { findReadableIds } from './access-queries.ts';
import { mergeChanges } from './field-merge.ts';
import { buildRevision, type Revision } from './revision.ts';
import type { WriteContext } from './user-transaction.ts';

/** The user and the bands of `lockBandsOfMutations` are locked while a mutation handler runs. */
export interface MutationContext extends WriteContext {
  author: Author;
  authSecret: string;
  /** The usage that `claimQuota` and `requireStorage` have read in this batch, by quota key. */
  quotaUsage: Map<string, number>;
  /** The `documentIds` of this mutation's result. A handler appends a conflict that it creates. */
  resultDocumentIds: string[];
  /** A handler appends the parts of this mutation that it does not apply. */
  rejectedParts: RejectedPart[];
}

/** Rolls back one mutation and becomes its result. */
export class MutationRejection extends Error {
  readonly code: RejectionCode;
  /** The parts at fault, when none of the mutation's parts could be applied. */
  readonly parts: RejectedPart[] | undefined;

  constructor(code: RejectionCode, parts?: RejectedPart[]) {
    super(`mutation rejected: ${code}`);
    this.code = code;
    this.parts = parts;
  }
}

/** Returns `forbidden` if the user can read `documentId`, and otherwise `noAccess`. */
export async function buildAccessRejection(
  context: WriteContext,
  documentId: string,
): Promise<MutationRejection> {
  const readableIds = await findReadableIds(context.transaction, context.userId, [documentId]);
  return new MutationRejection(readableIds.length > 0 ? 'forbidden' : 'noAccess');
}

/** Returns `row`, the stored form of `documentId`. Rejects the mutation unless the user owns it. */
export async function requireOwnership<Row extends { ownerId: string }>(
  context: WriteContext,
  documentId: string,
  row: Row | undefined,
): Promise<Row> {
  if (row?.ownerId !== context.userId) throw await buildAccessRejection(context, documentId);
  return row;
}

export function rejectIfDeleted(row: { deletedAt: number | null }): void {
  if (row.deletedAt !== null) throw new MutationRejection('deleted');
}

/** Returns the row to save after `mutation`, with a new revision. `stored` is undefined for a create. */
export function reduceRow<Content>(
  context: MutationContext,
  reducer: Reducer<Content>,
  stored: NoInfer<Content & Revision> | undefined,
  mutation: Mutation,
): Content & Revision {
  const content = reducer(stored, mutation, context.author);
  if (!content) throw new TypeError(`reducer returned no content for ${mutation.name}`);
  return { ...content, ...buildRevision(context.now, stored) };
}

/** Like `reduceRow`, with the changes of `mutation` merged with concurrent edits of the same fields. */
export function reduceRowWithMerge<Content>(
  context: MutationContext,
  reducer: Reducer<Content>,
  stored: NoInfer<Content & Revision & { fieldTimes: FieldTimes }> | undefined,
  mutation: Extract<Mutation, { changes: object }>,
): Content & Revision & { fieldTimes: FieldTimes } {
  const { changes, fieldTimes, rejectedParts } = mergeChanges<typeof mutation.changes>(
    { fieldTimes: {}, ...stored },
    mutation,
  );
  context.rejectedParts.push(...rejectedParts);
  return { ...reduceRow(context, reducer, stored, { ...mutation, changes } as Mutation), fieldTimes };
}
