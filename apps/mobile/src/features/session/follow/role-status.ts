import type { Translate } from '../../../i18n/use-translate.ts';
import type { StageState } from '../state/stage-state.ts';

export interface RoleStatus {
  text: string;
  /** True while the position of this device is being published, or is that of the leader. */
  isSynchronized: boolean;
}

/** Returns the status for the header, or undefined when `role` is solo and there is no `ledSession`. */
export function getRoleStatus(
  { role, ledSession, detachment }: StageState,
  translate: Translate,
): RoleStatus | undefined {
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
  const isSynchronized = role.kind === 'follower' && !detachment;
  const messageKey = isSynchronized ? 'session.band.following' : 'session.band.ledBy';
  return { text: translate(messageKey, { name: ledSession.leaderName }), isSynchronized };
}
