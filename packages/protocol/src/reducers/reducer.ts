import type { Mutation } from '../mutations.ts';

/** The user who made a mutation. */
export interface Author {
  userId: string;
  displayName: string;
}

/**
 * Returns a document's content after `mutation`, which must address that document. Undefined means that
 * the document does not exist. A reducer is pure and idempotent, and checks no permission.
 */
export type Reducer<Content> = (
  content: Content | undefined,
  mutation: Mutation,
  author: Author,
  /** Needed only by a mutation that changes two documents of one kind in different ways. */
  documentId?: string,
) => Content | undefined;
