import { LIMITS } from '@setlist/protocol';

import { describeAuthError } from '../../../components/account/auth-errors.ts';
import type { Translate } from '../../../i18n/use-translate.ts';
import { BackendError } from '../../../services/backend/backend.ts';

/** Returns the message for a failed request to join a band. */
export function describeJoinError(error: Error, translate: Translate): string {
  const code = error instanceof BackendError ? error.code : undefined;
  switch (code) {
    case 'invalidInviteCode':
    case 'offline':
    case 'unauthorized':
      return translate(`bands.join.error.${code}`);
    case 'bandFull':
      return translate('bands.join.error.bandFull', { limit: LIMITS.membersPerBand });
    case 'limitExceeded':
      return translate('bands.limit', { limit: LIMITS.bandsPerUser });
    default:
      return describeAuthError(error, translate);
  }
}
