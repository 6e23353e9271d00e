import { useBands } from '../../data/bands/use-bands.ts';
import { RECENT_SONG_IDS } from '../../data/song-list/recent-songs.ts';
import type { SongScope } from '../../data/song-list/song-filter.ts';
import { useLocalValue } from '../../data/use-local-value.ts';
import { useTranslate } from '../../i18n/use-translate.ts';

/** A shorter list is quicker to scroll than to narrow. */
const MIN_SONG_COUNT_FOR_RECENT = 15;

export interface LibraryScope {
  id: string;
  label: string;
  scope: SongScope;
}

/** Returns the scopes that apply to this user, All first. */
export function useLibraryScopes(songCount: number): [LibraryScope, ...LibraryScope[]] {
  const translate = useTranslate();
  const [songIds] = useLocalValue(RECENT_SONG_IDS);
  // React Compiler cannot memoize the result if another hook follows this default value.
  const { data: bands = [] } = useBands();
  const recent = {
    id: 'recent',
    label: translate('library.scope.recent'),
    scope: { includesSharedSongs: true, songIds },
  };
  const own = { id: 'own', label: translate('library.scope.own'), scope: {} };
  return [
    {
      id: 'all',
      label: translate('library.scope.all', { count: songCount }),
      scope: { includesSharedSongs: true },
    },
    ...(songIds.length > 0 && songCount >= MIN_SONG_COUNT_FOR_RECENT ? [recent] : []),
    ...(bands.length > 0 ? [own] : []),
    ...bands.map(({ id, name }) => ({ id, label: name, scope: { bandId: id } })),
  ];
}
