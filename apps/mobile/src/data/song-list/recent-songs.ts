import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { useLocalValue } from '../use-local-value.ts';

const MAX_RECENT_SONG_COUNT = 30;

/** The songs whose sheet was opened on this phone, the latest first. */
export const RECENT_SONG_IDS: LocalValue<string[]> = {
  key: 'recentSongIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function useRecordRecentSong(songId: string): void {
  const [, updateSongIds] = useLocalValue(RECENT_SONG_IDS);
  const recordSong = useEffectEvent(() =>
    updateSongIds((songIds) => [...new Set([songId, ...songIds])].slice(0, MAX_RECENT_SONG_COUNT)),
  );
  useEffect(() => recordSong(), [songId]);
}
