import { z } from 'zod';

import { normalizeCode } from './codes.ts';
import { documentIdSchema, documentSchema, type UnreadableDocument } from './documents.ts';
import { shareTokenSchema } from './entities.ts';
import {
  artistFieldsSchema,
  emailSchema,
  idSchema,
  languageSchema,
  pageHashSchema,
  songFieldsSchema,
  timestampSchema,
} from './fields.ts';
import { LIMITS } from './limits.ts';
import { sanitizeText } from './text.ts';

/** Increase it with each new mutation, field or enum value that the app can send. */
export const PROTOCOL_VERSION = 2;
/** The server refuses to sync with an older app. A request without the header has version 1. */
export const MIN_PROTOCOL_VERSION = 1;
export const PROTOCOL_VERSION_HEADER = 'protocol-version';

export const API_PATHS = {
  signInCodes: '/api/auth/codes',
  authTokens: '/api/auth/tokens',
  currentAuthToken: '/api/auth/tokens/current',
  account: '/api/account',
  mutations: '/api/mutations',
  lostMutations: '/api/mutations/lost',
  manifest: '/api/manifest',
  documentQuery: '/api/documents/query',
  live: '/api/live',
  memberships: '/api/memberships',
  inviteQuery: '/api/invites/query',
  inviteCodes: '/api/invite-codes',
  bandTransfers: '/api/band-transfers',
  shareLinks: '/api/share-links',
  shareLinkRevocations: '/api/share-links/revocations',
  songReports: '/api/song-reports',
  calendarFeed: '/api/calendar-feed',
  lyrics: '/api/lyrics',
  pageImage: '/api/songs/:songId/pages/:hash',
  missingPages: '/api/pages/missing',
} as const;

const errorCodeSchema = z.enum([
  'invalidRequest',
  'unauthorized',
  'forbidden',
  'notFound',
  'tooLarge',
  'rateLimited',
  'limitExceeded',
  'wrongCode',
  'expiredCode',
  'invalidInviteCode',
  'bandFull',
  'upgradeRequired',
  'serverError',
]);

/** The body of every response with a status of 400 or more, except a lyrics miss. */
export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  error: z.string(),
  retryAfterSeconds: z.number().optional(),
});

/** The body of a response with no data. It tells the server's success from a Wi-Fi login page's 200. */
export const okResponseSchema = z.object({ ok: z.literal(true) });

const codeSchema = z.string().max(64).overwrite(sanitizeText).overwrite(normalizeCode);

/** POST `signInCodes` */
export const signInCodeRequestSchema = z.object({ email: emailSchema, language: languageSchema });

/** POST `authTokens` */
export const authTokenRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export const credentialSchema = z.object({ userId: idSchema, email: z.string(), authToken: z.string() });
export const authTokenResponseSchema = z.object({ credential: credentialSchema, profile: documentSchema });

/** Marks a mutation that the server had accepted, and lost in a restore from backup. */
const replaySchema = z.object({
  /** The `editedAt` of its first result. It replaces the corrected `createdAt`. */
  editedAt: timestampSchema,
  /** Its document as read afterwards. An uploaded copy that descends from that holds its effect already. */
  document: z.object({ updatedAt: timestampSchema, restoredAt: timestampSchema.optional() }).optional(),
  /** The time of a later restore that did not lose it. Every copy with that `restoredAt` holds its effect. */
  survivedRestoreAt: timestampSchema.optional(),
});

/** POST `mutations`. Only ids are checked here, so that one invalid mutation does not fail the batch. */
export const mutationBatchSchema = z.object({
  sentAt: timestampSchema,
  /** The batch fails with `notFound` if a restore from backup has undone this mutation. */
  lastAcceptedId: idSchema.optional(),
  mutations: z
    .array(z.looseObject({ id: idSchema, replay: replaySchema.optional() }))
    .max(LIMITS.mutationsPerBatch),
});

/** `noAccess`: the target is missing or unreadable. `forbidden`: readable, but this user may not do this. */
const rejectionCodeSchema = z.enum([
  'invalid',
  'noAccess',
  'forbidden',
  'deleted',
  'limitExceeded',
  'storageFull',
  // A clean-up found that the song is available again.
  'restored',
]);

/** A part of a mutation that was not applied. `partId` is the id of a setlist item, or the name of a field. */
const rejectedPartSchema = z.object({ partId: z.string(), rejection: rejectionCodeSchema });

const mutationResultSchema = z.object({
  mutationId: idSchema,
  /** Null when the mutation was accepted. */
  rejection: rejectionCodeSchema.nullable(),
  /** If `rejection` is null, the other parts were applied. If not, these parts are its cause. */
  rejectedParts: z.array(rejectedPartSchema).optional(),
  /** The documents that the mutation addressed, except an unshareSong's setlists, and the conflicts that it changed. */
  documentIds: z.array(documentIdSchema),
  /** True if another phone may still replay the mutation's target. The result is not stored: send it again later. */
  isWaiting: z.boolean().optional(),
  /** The time of the edit by the server's clock. */
  editedAt: timestampSchema.optional(),
  /** For an updateSong: its author's recent unshareSong mutations of that song, which a replay must start with. */
  earlierUnshares: z
    .array(z.object({ id: idSchema, createdAt: timestampSchema, bandId: idSchema, songId: idSchema }))
    .optional(),
});

/** The server stops at a mutation that it cannot process now. That one and those after it have no result. */
export const mutationResponseSchema = z.object({ results: z.array(mutationResultSchema) });

const knownRejectionSchema = rejectionCodeSchema.catch('invalid');

/** As the app reads `mutationResponseSchema`: a rejection code that only a newer server knows is `invalid`. */
export const receivedMutationResponseSchema = z.object({
  results: z.array(
    mutationResultSchema.extend({
      rejection: knownRejectionSchema.nullable(),
      rejectedParts: z.array(rejectedPartSchema.extend({ rejection: knownRejectionSchema })).optional(),
    }),
  ),
});

/** POST `lostMutations` */
export const lostMutationsQuerySchema = z.object({
  acceptedIds: z.array(idSchema).max(LIMITS.mutationsPerLossQuery),
});
export const lostMutationsSchema = z.object({
  /** Those of `acceptedIds` that the server no longer has, in the same order. */
  lostIds: z.array(idSchema),
  isRecentlyRestored: z.boolean(),
});

/** GET `manifest`: the version of every document that the user may read, by `documentId`. */
export const manifestSchema = z.record(z.string(), z.string());

/**
 * Returns the ETag of a manifest. `sha256` is the hexadecimal digest of its JSON, with sorted keys and no
 * whitespace, so that a phone can compute the ETag of the documents that it stores.
 */
export function buildManifestEtag(sha256: string): string {
  return `W/"${sha256}"`;
}

/** POST `documentQuery` */
export const documentQuerySchema = z.object({
  documentIds: z.array(documentIdSchema).max(LIMITS.documentsPerQuery),
  /** The query fails with `notFound` if a restore from backup has undone one of these mutations. */
  acceptedMutationIds: z.array(idSchema).max(LIMITS.mutationsPerBatch).optional(),
});
export const documentQueryResultSchema = z.object({
  documents: z.array(documentSchema),
  missingIds: z.array(documentIdSchema),
});

/** POST `memberships` and `inviteQuery` */
export const joinBandRequestSchema = z.object({ inviteCode: codeSchema });
export const joinBandResultSchema = z.object({ bandId: idSchema, wasMember: z.boolean() });

/** POST `inviteCodes` */
export const inviteCodeRequestSchema = z.object({ bandId: idSchema });
export const inviteCodeResponseSchema = z.object({ inviteCode: z.string() });

/** POST `bandTransfers`. `ownerId` is the member who becomes the owner. */
export const bandTransferRequestSchema = z.object({ bandId: idSchema, ownerId: idSchema });

/** POST `shareLinks`. The response is a `shareLinkSchema`. */
export const shareLinkRequestSchema = z.object({ setlistId: idSchema });

/** POST `shareLinkRevocations` */
export const shareLinkRevocationSchema = z.object({ setlistId: idSchema, token: shareTokenSchema });

/** GET `lyrics` */
export const lyricsQuerySchema = z.object({
  artist: artistFieldsSchema.shape.name,
  title: songFieldsSchema.shape.title,
});
export const lyricsResponseSchema = z.object({ lyrics: z.string() });
export const lyricsMissSchema = z.object({ error: z.literal('No lyrics found') });

/** GET and PUT `pageImage`. The body is the image. */
export const pageAddressSchema = z.object({ songId: idSchema, hash: pageHashSchema });
export const PAGE_UPLOAD_MIME_TYPE = 'application/octet-stream';

export function buildPageImagePath({ songId, hash }: PageAddress): string {
  return API_PATHS.pageImage.replace(':songId', songId).replace(':hash', hash);
}

/** GET `missingPages` */
export const missingPagesSchema = z.object({
  hashes: z.array(pageHashSchema),
  /** What is left of the user's quota of page images. */
  freeBytes: z.int(),
});

export type PageAddress = z.infer<typeof pageAddressSchema>;
export type MissingPages = z.infer<typeof missingPagesSchema>;
export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;
export type AuthTokenRequest = z.infer<typeof authTokenRequestSchema>;
export type Credential = z.infer<typeof credentialSchema>;
export type AuthTokenResponse = z.infer<typeof authTokenResponseSchema>;
export type MutationBatch = z.infer<typeof mutationBatchSchema>;
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;
export type RejectedPart = z.infer<typeof rejectedPartSchema>;
export type MutationResult = z.infer<typeof mutationResultSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type DocumentQuery = z.infer<typeof documentQuerySchema>;
export type DocumentQueryResult = z.infer<typeof documentQueryResultSchema> & {
  /** Set by the app: the received documents that it could not parse. */
  unreadableDocuments?: UnreadableDocument[];
};
export type Replay = z.infer<typeof replaySchema>;
export type LostMutations = z.infer<typeof lostMutationsSchema>;
export type JoinBandResult = z.infer<typeof joinBandResultSchema>;
export type BandTransferRequest = z.infer<typeof bandTransferRequestSchema>;
export type ShareLinkRevocation = z.infer<typeof shareLinkRevocationSchema>;
export type LyricsQuery = z.infer<typeof lyricsQuerySchema>;
