import { z } from 'zod';

import {
  artistSchema,
  bandSchema,
  profileSchema,
  repertoireEntrySchema,
  setlistSchema,
  songConflictSchema,
  songNoteSchema,
  songSchema,
  songSuggestionSchema,
} from './entities.ts';
import { timestampSchema } from './fields.ts';

export const documentIdSchema = z.string().max(100);

const envelopeSchema = z.object({
  documentId: documentIdSchema.regex(/^[\w:-]+$/),
  /** Random, and replaced whenever `content` changes. */
  version: z.string().max(64),
  /** The server's time of the last change. It never decreases unless the server is restored from a backup. */
  updatedAt: timestampSchema,
  /** The server's latest restore from backup when this copy was read. Only copies that agree on it share a history. */
  restoredAt: timestampSchema.optional(),
});

/** A document of any kind and content, as a newer server may send. */
export const unreadableDocumentSchema = envelopeSchema.loose();

export const documentSchema = z.discriminatedUnion('kind', [
  envelopeSchema.extend({ kind: z.literal('profile'), content: profileSchema }),
  envelopeSchema.extend({ kind: z.literal('band'), content: bandSchema }),
  envelopeSchema.extend({ kind: z.literal('artist'), content: artistSchema }),
  envelopeSchema.extend({ kind: z.literal('song'), content: songSchema }),
  envelopeSchema.extend({ kind: z.literal('songNote'), content: songNoteSchema }),
  envelopeSchema.extend({ kind: z.literal('songConflict'), content: songConflictSchema }),
  envelopeSchema.extend({ kind: z.literal('repertoireEntry'), content: repertoireEntrySchema }),
  envelopeSchema.extend({ kind: z.literal('setlist'), content: setlistSchema }),
  envelopeSchema.extend({ kind: z.literal('songSuggestion'), content: songSuggestionSchema }),
]);

export type SyncDocument = z.infer<typeof documentSchema>;
export type UnreadableDocument = z.infer<typeof unreadableDocumentSchema>;
export type DocumentKind = SyncDocument['kind'];
export type ContentByKind = { [Document in SyncDocument as Document['kind']]: Document['content'] };
export type DocumentOf<Kind extends DocumentKind> = z.infer<typeof envelopeSchema> & {
  kind: Kind;
  content: ContentByKind[Kind];
};

/** Every kind in the order of `documentSchema`, which lists each after the kinds that it refers to. */
export const DOCUMENT_KINDS: readonly DocumentKind[] = documentSchema.options.map(
  (option) => option.shape.kind.value,
);

/** Parses each of `candidates` alone, so that one from a newer server does not fail the others. */
export function parseDocuments(candidates: readonly UnreadableDocument[]): {
  documents: SyncDocument[];
  unreadableDocuments: UnreadableDocument[];
} {
  const documents: SyncDocument[] = [];
  const unreadableDocuments: UnreadableDocument[] = [];
  for (const candidate of candidates) {
    const document = documentSchema.safeParse(candidate).data;
    if (document) documents.push(document);
    else unreadableDocuments.push(candidate);
  }
  return { documents, unreadableDocuments };
}

/** `id` is the user's id for a profile, the song's id for a note, and otherwise the entity's own id. */
export function buildDocumentId(kind: Exclude<DocumentKind, 'repertoireEntry'>, id: string): string {
  return `${kind}:${id}`;
}

export function buildEntryDocumentId(bandId: string, songId: string): string {
  return `repertoireEntry:${bandId}:${songId}`;
}

/** Returns undefined when `documentId` has no known kind, as one from a newer server may. */
export function getDocumentKind(documentId: string): DocumentKind | undefined {
  return DOCUMENT_KINDS.find((kind) => documentId.startsWith(`${kind}:`));
}

/** Returns `documentId` without its kind: one id, or `bandId:songId` for a repertoire entry. */
export function getDocumentKey(documentId: string): string {
  return documentId.slice(documentId.indexOf(':') + 1);
}
