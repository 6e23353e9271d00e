import type { Translate } from '../../i18n/use-translate.ts';
import { BackendError, type BackendErrorCode } from '../../services/backend/backend.ts';

export function hasErrorCode(error: unknown, ...codes: BackendErrorCode[]): boolean {
  return error instanceof BackendError && codes.includes(error.code);
}

/** Returns the message for a failed sign-in or account request. */
export function describeAuthError(error: unknown, translate: Translate): string {
  if (!(error instanceof BackendError)) return translate('auth.error.server');
  switch (error.code) {
    case 'wrongCode':
    case 'expiredCode':
    case 'offline':
    case 'timeout':
    case 'upgradeRequired':
      return translate(`auth.error.${error.code}`);
    case 'rateLimited':
      return translate('auth.error.rateLimited', {
        minuteCount: Math.max(1, Math.ceil((error.retryAfterSeconds ?? 0) / 60)),
      });
    default:
      return translate('auth.error.server');
  }
}
