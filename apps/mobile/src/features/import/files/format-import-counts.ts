import type { Translate } from '../../../i18n/use-translate.ts';
import type { ImportCounts } from './import-review.ts';

/** Returns "12 songs", "2 setlists" or "12 songs and 2 setlists". */
export function formatImportCounts({ songCount, setlistCount }: ImportCounts, translate: Translate): string {
  const songs = translate('common.songCount', { count: songCount });
  const setlists = translate('import.setlistCount', { count: setlistCount });
  if (setlistCount === 0) return songs;
  return songCount === 0 ? setlists : translate('import.songsAndSetlists', { songs, setlists });
}
