import { LIMITS, type MutationName, type RejectionCode } from '@setlist/protocol';

import type { Translate } from '../../i18n/use-translate.ts';

type CountLimit =
  | 'songsPerUser'
  | 'artistsPerUser'
  | 'setlistsPerUser'
  | 'itemsPerSetlist'
  | 'bandsPerUser'
  | 'entriesPerRepertoire';

const LIMITS_BY_MUTATION: Partial<Record<MutationName, CountLimit>> = {
  createSong: 'songsPerUser',
  restoreSong: 'songsPerUser',
  createArtist: 'artistsPerUser',
  createSetlist: 'setlistsPerUser',
  addSetlistItems: 'itemsPerSetlist',
  createBand: 'bandsPerUser',
  addRepertoireEntry: 'entriesPerRepertoire',
};

export function describeRejection(
  name: MutationName,
  rejection: RejectionCode,
  translate: Translate,
): string {
  if (rejection === 'noAccess') return translate('common.error.accessLost');
  const limitName = LIMITS_BY_MUTATION[name];
  if (rejection === 'limitExceeded' && limitName) {
    return translate(`recovery.limit.${limitName}`, { limit: LIMITS[limitName] });
  }
  if (name === 'createSong' || name === 'updateSong') return translate('recovery.rejection.songEdit');
  return translate(`recovery.rejection.${rejection}`);
}
