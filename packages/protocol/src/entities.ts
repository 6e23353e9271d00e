import { z } from 'zod';

import {
  artistFieldsSchema,
  attendanceSchema,
  bandFieldsSchema,
  guestNameSchema,
  headingItemFieldsSchema,
  idSchema,
  itemOrderFieldsSchema,
  partSchema,
  profileFieldsSchema,
  semitonesSchema,
  setlistFieldsSchema,
  sheetSchema,
  songFieldsSchema,
  songItemFieldsSchema,
  songNoteFieldsSchema,
  songSourceSchema,
  suggestionFieldsSchema,
  timestampSchema,
} from './fields.ts';
import { LIMITS } from './limits.ts';
import { SHEET_HISTORY_LENGTH, sheetHashSchema } from './sheet-hash.ts';

const lifecycleShape = { id: idSchema, createdAt: timestampSchema, deletedAt: timestampSchema.nullable() };

export const profileSchema = profileFieldsSchema.extend({
  id: idSchema,
  /** Empty until the user gives one at their first sign-in. */
  displayName: profileFieldsSchema.shape.displayName.or(z.literal('')),
  createdAt: timestampSchema,
  /** The user's songs that a band can still read after they left it. `bandName` is as it was then. */
  formerBandShares: z.array(z.object({ bandId: idSchema, bandName: z.string(), songIds: z.array(idSchema) })),
});

export const artistSchema = artistFieldsSchema.extend({ ...lifecycleShape, ownerId: idSchema });

export const REWRITE_HISTORY_LENGTH = 50;

export const rewritesSchema = z
  .array(z.object({ semitones: semitonesSchema, rewrittenAt: timestampSchema }))
  .max(REWRITE_HISTORY_LENGTH);

export const songSchema = songFieldsSchema.extend({
  ...lifecycleShape,
  ownerId: idSchema,
  title: songFieldsSchema.shape.title.or(z.literal('')),
  source: songSourceSchema,
  /** True for a tombstone with no content: another user's deleted song, or one past the restore period. */
  isErased: z.boolean(),
  /** The sum of the intervals by which the sheet was rewritten in other keys; see `resolveShift`. */
  rewriteSemitones: semitonesSchema.default(0),
  /** The latest of those intervals, oldest first. They give the key that the song had on a past date. */
  rewrites: rewritesSchema.default([]),
  /** The latest sheets that the owner replaced in an edit, oldest first, once for each time. */
  replacedSheetHashes: z.array(sheetHashSchema).max(SHEET_HISTORY_LENGTH),
});

/** A note with empty `text` is the tombstone of a deleted note. */
export const songNoteSchema = songNoteFieldsSchema.extend({ songId: idSchema });

/** The sheet that lost a concurrent edit, kept until the song's owner dismisses it. */
export const songConflictSchema = sheetSchema.extend({ ...lifecycleShape, songId: idSchema });

export const suggestionStatusSchema = z.enum(['pending', 'accepted', 'declined']);

/** A member's fix of a bandmate's sheet. A suggestion that its author withdrew is a tombstone with no text. */
export const songSuggestionSchema = suggestionFieldsSchema.extend({
  ...lifecycleShape,
  bandId: idSchema,
  songId: idSchema,
  authorId: idSchema,
  status: suggestionStatusSchema,
});

const songReplacementSchema = z.object({
  songId: idSchema,
  replacementId: idSchema,
  replacedAt: timestampSchema,
});

const bandMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: z.enum(['owner', 'admin', 'member']),
  joinedAt: timestampSchema,
  /** Whether the share links that bandmates create in this band show this member's sheets and pages. */
  allowsShareLinks: z.boolean().default(false),
  /** False until the member has chosen `allowsShareLinks`. A setlist asks only until then. */
  hasAnsweredShareLinks: z.boolean().default(false),
});

export const bandSchema = bandFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  /** Null on the phone while the server has not assigned the code yet. */
  inviteCode: z.string().nullable(),
  createdAt: timestampSchema,
  members: z.array(bandMemberSchema),
  /** The latest songs that a corrected copy replaced in this band, in the order of the replacements. */
  songReplacements: z.array(songReplacementSchema).default([]),
  /** The server's signed record of who joined and left. A phone returns it after a restore from backup. */
  membershipReceipt: z.string().optional(),
});

export const voteValueSchema = z.literal([-1, 0, 1]);

export const repertoireEntrySchema = z.object({
  bandId: idSchema,
  songId: idSchema,
  /** Null after that user deleted their account. */
  addedBy: idSchema.nullable(),
  addedAt: timestampSchema,
  score: z.int(),
  ownVote: voteValueSchema,
});

const songItemSchema = songItemFieldsSchema.extend({
  ...itemOrderFieldsSchema.partial().shape,
  id: idSchema,
  kind: z.literal('song'),
  songId: idSchema,
  /** The song's `rewriteSemitones` when `keyOverride` was set. Absent means 0. Read with `resolveItemKey`. */
  rewriteSemitones: semitonesSchema.optional(),
  /** Whether `keyOverride` was chosen by hand. Absent means that it was, unless it is 0. */
  isKeyManual: z.boolean().optional(),
  /** A band member's user id, or the id of a guest in the lineup. */
  singerId: idSchema.nullish(),
});
const headingItemSchema = headingItemFieldsSchema.extend({ id: idSchema, kind: z.literal('heading') });

export const setlistItemsSchema = z
  .array(z.discriminatedUnion('kind', [songItemSchema, headingItemSchema]))
  .max(LIMITS.itemsPerSetlist)
  .refine((items) => new Set(items.map((item) => item.id)).size === items.length, 'item ids must be unique');

/** A person in a lineup. A member's `id` is their user id, and their name is read from the band. */
const performerSchema = z.object({
  id: idSchema,
  guestName: guestNameSchema.nullable(),
  part: partSchema.nullable(),
  attendance: attendanceSchema,
});

/** Sets the fields that it has. `isListed` adds the performer to the lineup, or removes them. */
export const performerEditSchema = z.object({
  id: idSchema,
  isListed: z.boolean().optional(),
  guestName: guestNameSchema.optional(),
  part: partSchema.nullable().optional(),
});

const recentEditSchema = z.object({
  mutationId: idSchema,
  userId: idSchema,
  kind: z.enum(['add', 'move', 'remove', 'key']),
  itemIds: z.array(idSchema),
});

/** 128 random bits in base64url. */
export const shareTokenSchema = z.string().regex(/^[\w-]{22}$/);

/** Only the server creates and removes a link. It may have expired: read it with `getLiveShareLink`. */
export const shareLinkSchema = z.object({
  token: shareTokenSchema,
  createdBy: idSchema,
  createdAt: timestampSchema,
});

export const setlistSchema = setlistFieldsSchema.extend({
  ...lifecycleShape,
  ownerId: idSchema,
  bandId: idSchema.nullable(),
  items: setlistItemsSchema,
  lineup: z.array(performerSchema).max(LIMITS.performersPerSetlist).default([]),
  /** Who made the latest edits of a band setlist's items, oldest first. */
  recentEdits: z.array(recentEditSchema).max(LIMITS.recentEditsPerSetlist).default([]),
  shareLink: shareLinkSchema.nullable().default(null),
});

export type Profile = z.infer<typeof profileSchema>;
export type Artist = z.infer<typeof artistSchema>;
export type Song = z.infer<typeof songSchema>;
export type Rewrite = Song['rewrites'][number];
export type SongNote = z.infer<typeof songNoteSchema>;
export type SongConflict = z.infer<typeof songConflictSchema>;
export type SuggestionStatus = z.infer<typeof suggestionStatusSchema>;
export type SongSuggestion = z.infer<typeof songSuggestionSchema>;
export type SongReplacement = z.infer<typeof songReplacementSchema>;
export type BandMember = z.infer<typeof bandMemberSchema>;
export type Band = z.infer<typeof bandSchema>;
export type VoteValue = z.infer<typeof voteValueSchema>;
export type RepertoireEntry = z.infer<typeof repertoireEntrySchema>;
export type SongItem = z.infer<typeof songItemSchema>;
export type HeadingItem = z.infer<typeof headingItemSchema>;
export type SetlistItem = SongItem | HeadingItem;
export type Performer = z.infer<typeof performerSchema>;
export type PerformerEdit = z.infer<typeof performerEditSchema>;
export type RecentEdit = z.infer<typeof recentEditSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type Setlist = z.infer<typeof setlistSchema>;
