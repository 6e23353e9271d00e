import { KIND_RULES } from '../document-kinds.ts';
import type { ContentByKind, DocumentKind } from '../documents.ts';
import type { Mutation } from '../mutations.ts';
import type { Author } from './reducer.ts';

/** Returns `content` after `mutations`, each of which must address its document. */
export function replayMutations<Kind extends DocumentKind>(
  kind: Kind,
  content: ContentByKind[Kind] | undefined,
  mutations: readonly Mutation[],
  author: Author,
  documentId?: string,
): ContentByKind[Kind] | undefined {
  return mutations.reduce(
    (current, mutation) => KIND_RULES[kind].reduce(current, mutation, author, documentId),
    content,
  );
}
