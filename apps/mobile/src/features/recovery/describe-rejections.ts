import { LIMITS, type MutationName } from '@setlist/protocol';

import type { RejectionReport } from '../../data/sync/rejection-reports.ts';
import type { Translate } from '../../i18n/use-translate.ts';
import { findNoteText } from '../../sync/rejections/rejected-notes.ts';

const MAX_LISTED_NAME_COUNT = 3;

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

function describeReason({ mutation, rejection, partId }: RejectionReport, translate: Translate): string {
  const { name } = mutation;
  const limitName = LIMITS_BY_MUTATION[name];
  if (rejection === 'limitExceeded' && limitName) {
    return translate(`recovery.limit.${limitName}`, { limit: LIMITS[limitName] });
  }
  if (name === 'createSongSuggestion') return translate('suggestions.rejected');
  if (findNoteText(mutation)) return translate('recovery.rejection.note');
  if (partId === 'tags') return translate('recovery.rejection.tags', { limit: LIMITS.tagsPerSong });
  if (partId && name === 'addSetlistItems') return translate('recovery.rejection.songNotShared');
  if (partId && rejection === 'deleted') return translate('recovery.rejection.itemRemoved');
  if (rejection === 'noAccess') return translate('common.error.accessLost');
  if (name === 'createSong' || name === 'updateSong') return translate('recovery.rejection.songEdit');
  return translate(`recovery.rejection.${rejection}`);
}

function formatNames(names: string[], translate: Translate): string | undefined {
  if (names.length === 0) return undefined;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => `“${name}”`);
  return translate('recovery.rejection.names', {
    names: listedNames.join(', '),
    count: names.length - listedNames.length,
  });
}

/** Returns one message for each distinct reason of `reports`. Its `subject` names what the reason applies to. */
export function describeRejections(
  reports: readonly RejectionReport[],
  translate: Translate,
): { message: string; subject: string | undefined }[] {
  const namesByMessage = new Map<string, Set<string>>();
  for (const report of reports) {
    const message = describeReason(report, translate);
    const names = namesByMessage.get(message) ?? new Set();
    if (report.name) names.add(report.name);
    namesByMessage.set(message, names);
  }
  return [...namesByMessage].map(([message, names]) => ({
    message,
    subject: formatNames([...names], translate),
  }));
}
