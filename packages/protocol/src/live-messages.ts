import { z } from 'zod';

import { documentIdSchema } from './documents.ts';
import { idSchema } from './fields.ts';
import { leaseSchema, ledSessionSchema, leaderViewSchema, sessionTargetSchema } from './led-sessions.ts';
import { serverFeaturesSchema } from './server-features.ts';

export const clientMessageSchema = z.discriminatedUnion('type', [
  // The first message of a socket. The token is not part of the URL, which proxies log.
  z.object({ type: z.literal('authenticate'), authToken: z.string() }),
  z.object({ type: z.literal('ping') }),
  // Acquires or renews `lease`. The leader sends it after each change, and as a heartbeat.
  z.object({
    type: z.literal('leadSession'),
    target: sessionTargetSchema,
    lease: leaseSchema,
    ...leaderViewSchema.shape,
  }),
  // Counts the sender as a follower. Every member receives the leader's position without it.
  z.object({ type: z.literal('followSession'), target: sessionTargetSchema }),
  // Stops leading or following, as closing the socket does.
  z.object({ type: z.literal('leaveSession') }),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  // The answer to `authenticate`. The socket receives every later change.
  z.object({ type: z.literal('ready'), features: serverFeaturesSchema.optional() }),
  z.object({ type: z.literal('pong') }),
  // `versions` has the version of each of `documentIds`, in the same order, as read after the change.
  z.object({
    type: z.literal('documentsChanged'),
    documentIds: z.array(documentIdSchema),
    versions: z.array(z.string()).optional(),
  }),
  // `isLargeBatch` is true if no access changed, and there were only too many ids to list. More batches may follow.
  z.object({ type: z.literal('manifestChanged'), isLargeBatch: z.boolean().optional() }),
  // Every led session of one band. Sent after each change, and after `ready` for a band that has any.
  z.object({ type: z.literal('ledSessionsChanged'), bandId: idSchema, sessions: z.array(ledSessionSchema) }),
  // The answer to `leadSession` while another lease holds the target.
  z.object({ type: z.literal('leaseRefused'), leaseId: idSchema }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
