import { leaseSchema } from '@setlist/protocol';
import { z } from 'zod';

/** The role that the player selected. A disconnection does not change it. */
export const sessionRoleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('solo') }),
  z.object({ kind: z.literal('follower') }),
  z.object({ kind: z.literal('leader'), lease: leaseSchema }),
]);

export type SessionRole = z.infer<typeof sessionRoleSchema>;

export const SOLO_ROLE: SessionRole = { kind: 'solo' };
