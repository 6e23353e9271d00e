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
} from './entities.ts';
import { timestampSchema } from './fields.ts';

export const documentIdSchema = z.string().max(100);

const envelopeSchema = z.object({
  documentId: documentIdSchema,
  /** Random, and replaced whenever `content` changes. */
  version: z.string().max(64),
  /** The server's time of the last change. It never decreases unless the server is restored from a backup. */
  updatedAt: timestampSchema,
});

export const documentSchema = z.discriminatedUnion('kind', [
  envelopeSchema.extend({ kind: z.literal('profile'), content: profileSchema }),
  envelopeSchema.extend({ kind: z.literal('artist'), content: artistSchema }),
  envelopeSchema.extend({ kind: z.literal('song'), content: songSchema }),
  envelopeSchema.extend({ kind: z.literal('songNote'), content: songNoteSchema }),
  envelopeSchema.extend({ kind: z.literal('songConflict'), content: songConflictSchema }),
  envelopeSchema.extend({ kind: z.literal('band'), content: bandSchema }),
  envelopeSchema.extend({ kind: z.literal('repertoireEntry'), content: repertoireEntrySchema }),
  envelopeSchema.extend({ kind: z.literal('setlist'), content: setlistSchema }),
]);

export type SyncDocument = z.infer<typeof documentSchema>;
export type DocumentKind = SyncDocument['kind'];
export type ContentByKind = { [Document in SyncDocument as Document['kind']]: Document['content'] };

/** Every kind, each after the kinds that it refers to. */
export const DOCUMENT_KINDS: readonly DocumentKind[] = [
  'profile',
  'band',
  'artist',
  'song',
  'songNote',
  'songConflict',
  'repertoireEntry',
  'setlist',
];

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
