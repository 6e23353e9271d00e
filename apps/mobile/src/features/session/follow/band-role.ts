import { leaseSchema, type LedSession } from '@setlist/protocol';
import { z } from 'zod';

import type { Translate } from '../../../i18n/use-translate.ts';

/** What the player chose. It outlasts a lost connection, so leading or following continues after it. */
export const bandRoleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alone') }),
  z.object({ kind: z.literal('follower') }),
  z.object({ kind: z.literal('leader'), lease: leaseSchema }),
]);

export type BandRole = z.infer<typeof bandRoleSchema>;

export interface BandStatus {
  text: string;
  /** True while this screen and the band's move together. */
  isSynchronized: boolean;
}

/** Returns the status for the header, or undefined when the player is alone and nobody leads. */
export function getBandStatus(
  {
    role,
    ledSession,
    isDetached,
  }: { role: BandRole; ledSession: LedSession | undefined; isDetached: boolean },
  translate: Translate,
): BandStatus | undefined {
  if (role.kind === 'leader') {
    return ledSession?.leaseId === role.lease.id
      ? { text: translate('session.band.leading', { count: ledSession.followerCount }), isSynchronized: true }
      : { text: translate('session.band.connecting'), isSynchronized: false };
  }
  if (!ledSession) {
    return role.kind === 'follower'
      ? { text: translate('session.band.alone'), isSynchronized: false }
      : undefined;
  }
  const isSynchronized = role.kind === 'follower' && !isDetached;
  const messageKey = isSynchronized ? 'session.band.following' : 'session.band.ledBy';
  return { text: translate(messageKey, { name: ledSession.leaderName }), isSynchronized };
}
