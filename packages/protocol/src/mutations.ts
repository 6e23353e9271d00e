import { z } from 'zod';

import { buildChangesSchema, setlistItemChangesSchema, songChangesSchema } from './changes.ts';
import { documentSchema } from './documents.ts';
import {
  performerEditSchema,
  repertoireEntrySchema,
  setlistItemsSchema,
  suggestionStatusSchema,
  voteValueSchema,
  rewritesSchema,
} from './entities.ts';
import {
  artistFieldsSchema,
  attendanceSchema,
  bandFieldsSchema,
  idSchema,
  profileFieldsSchema,
  setlistFieldsSchema,
  songFieldsSchema,
  songNoteFieldsSchema,
  songSourceSchema,
  semitonesSchema,
  suggestionFieldsSchema,
  timestampSchema,
} from './fields.ts';
import { LIMITS } from './limits.ts';

const headerSchema = z.object({
  id: idSchema,
  /** By the phone's clock, which may be wrong. */
  createdAt: timestampSchema,
  /** The latest `updatedAt` of the documents that it was made on, so that it follows every edit that its author saw. */
  notBefore: timestampSchema.optional(),
});

/** Null is the start of the setlist. */
const afterItemId = idSchema.nullable();
/** Makes a removal apply only while the song is deleted or unreadable, since its owner may restore it. */
const isCleanUp = z.boolean().optional();
const entryShape = { bandId: idSchema, songId: idSchema };
const suggestionShape = { ...entryShape, suggestionId: idSchema };

export const mutationSchema = z.discriminatedUnion('name', [
  headerSchema.extend({
    name: z.literal('updateProfile'),
    changes: buildChangesSchema(profileFieldsSchema.shape),
  }),

  headerSchema.extend({ name: z.literal('createArtist'), artistId: idSchema, fields: artistFieldsSchema }),
  headerSchema.extend({
    name: z.literal('updateArtist'),
    artistId: idSchema,
    changes: buildChangesSchema(artistFieldsSchema.shape),
  }),
  headerSchema.extend({ name: z.literal('deleteArtist'), artistId: idSchema }),

  headerSchema.extend({
    name: z.literal('createSong'),
    songId: idSchema,
    source: songSourceSchema,
    fields: songFieldsSchema,
    /** A corrected copy continues the sum of the song that it replaces, so that chosen keys hold for it. */
    rewriteSemitones: semitonesSchema.optional(),
    rewrites: rewritesSchema.optional(),
    /** The part of `rewriteSemitones` by which the copy itself rewrites that song, at the time of this mutation. */
    rewriteInterval: semitonesSchema.optional(),
  }),
  headerSchema.extend({ name: z.literal('updateSong'), songId: idSchema, changes: songChangesSchema }),
  headerSchema.extend({ name: z.literal('deleteSong'), songId: idSchema }),
  headerSchema.extend({ name: z.literal('restoreSong'), songId: idSchema }),
  headerSchema.extend({
    name: z.literal('updateSongNote'),
    songId: idSchema,
    changes: buildChangesSchema(songNoteFieldsSchema.shape),
  }),
  headerSchema.extend({ name: z.literal('dismissSongConflict'), conflictId: idSchema }),

  headerSchema.extend({
    name: z.literal('createSetlist'),
    setlistId: idSchema,
    bandId: idSchema.nullable(),
    fields: setlistFieldsSchema,
  }),
  headerSchema.extend({
    name: z.literal('updateSetlist'),
    setlistId: idSchema,
    changes: buildChangesSchema(setlistFieldsSchema.shape),
  }),
  headerSchema.extend({ name: z.literal('deleteSetlist'), setlistId: idSchema }),
  headerSchema.extend({
    name: z.literal('addSetlistItems'),
    setlistId: idSchema,
    /** Absent is the end of the setlist, whatever other devices have done to it. */
    afterItemId: afterItemId.optional(),
    items: setlistItemsSchema,
  }),
  headerSchema.extend({
    name: z.literal('updateSetlistItem'),
    setlistId: idSchema,
    itemId: idSchema,
    changes: setlistItemChangesSchema,
  }),
  headerSchema.extend({
    name: z.literal('moveSetlistItem'),
    setlistId: idSchema,
    itemId: idSchema,
    afterItemId,
  }),
  headerSchema.extend({
    name: z.literal('removeSetlistItems'),
    setlistId: idSchema,
    itemIds: z.array(idSchema).max(LIMITS.itemsPerSetlist),
    isCleanUp,
  }),
  headerSchema.extend({
    name: z.literal('updateLineup'),
    setlistId: idSchema,
    edits: z.array(performerEditSchema).max(LIMITS.performersPerSetlist),
  }),
  headerSchema.extend({
    name: z.literal('setAttendance'),
    setlistId: idSchema,
    performerId: idSchema,
    attendance: attendanceSchema,
  }),

  headerSchema.extend({ name: z.literal('createBand'), bandId: idSchema, fields: bandFieldsSchema }),
  headerSchema.extend({
    name: z.literal('updateBand'),
    bandId: idSchema,
    changes: buildChangesSchema(bandFieldsSchema.shape),
  }),
  headerSchema.extend({ name: z.literal('deleteBand'), bandId: idSchema }),
  headerSchema.extend({ name: z.literal('leaveBand'), bandId: idSchema }),
  headerSchema.extend({ name: z.literal('removeBandMember'), bandId: idSchema, userId: idSchema }),
  headerSchema.extend({
    name: z.literal('setMemberRole'),
    bandId: idSchema,
    userId: idSchema,
    role: z.enum(['admin', 'member']),
  }),
  headerSchema.extend({
    name: z.literal('setShareLinkConsent'),
    bandId: idSchema,
    allowsShareLinks: z.boolean(),
  }),

  headerSchema.extend({ name: z.literal('addRepertoireEntry'), ...entryShape }),
  headerSchema.extend({ name: z.literal('removeRepertoireEntry'), ...entryShape, isCleanUp }),
  headerSchema.extend({ name: z.literal('setVote'), ...entryShape, value: voteValueSchema }),
  // `setlistIds` are the band's setlists that hold the song on this phone. The server clears all of them.
  headerSchema.extend({
    name: z.literal('unshareSong'),
    ...entryShape,
    setlistIds: z.array(idSchema).max(LIMITS.setlistsPerUser),
  }),
  // `entry` and `setlistIds` are what holds the song on this phone. The server reads its own.
  headerSchema.extend({
    name: z.literal('replaceBandSong'),
    ...entryShape,
    replacementId: idSchema,
    entry: repertoireEntrySchema.optional(),
    setlistIds: z.array(idSchema).max(LIMITS.setlistsPerUser),
  }),

  headerSchema.extend({
    name: z.literal('createSongSuggestion'),
    ...suggestionShape,
    fields: suggestionFieldsSchema,
  }),
  headerSchema.extend({
    name: z.literal('setSuggestionStatus'),
    ...suggestionShape,
    status: suggestionStatusSchema,
  }),
  headerSchema.extend({ name: z.literal('deleteSongSuggestion'), ...suggestionShape }),

  // Uploads the phone's copy of an own document that the server lost in a restore from backup.
  headerSchema.extend({ name: z.literal('uploadDocument'), document: documentSchema }),
]);

export type Mutation = z.infer<typeof mutationSchema>;
export type MutationName = Mutation['name'];
export type MutationOf<Name extends MutationName> = Extract<Mutation, { name: Name }>;

/** A mutation before the outbox gives it an `id` and a `createdAt`. */
export type MutationInput = {
  [Name in MutationName]: Omit<MutationOf<Name>, 'id' | 'createdAt'>;
}[MutationName];
