import { ImportError, type ImportErrorCode } from '@setlist/song-formats';

import type { Translate } from '../../i18n/use-translate.ts';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const BYTE_LIMIT_CODES: readonly ImportErrorCode[] = ['tooLarge', 'unpackedTooLarge'];

/** Returns the cause of `error` and its remedy, in the user's language. */
export function describeImportError(error: unknown, translate: Translate): string {
  if (!(error instanceof ImportError)) return translate('common.error.loadFailed');
  const { code, limit = 0 } = error;
  return translate(`import.error.${code}`, {
    limit: BYTE_LIMIT_CODES.includes(code) ? limit / BYTES_PER_MEGABYTE : limit,
  });
}
