import { FONT_SIZE_RANGE } from '../../../data/song-views/use-song-view.ts';
import { getMinFontSize, type SessionSettings } from '../session-settings.ts';

export interface SheetSizing {
  isPaged: boolean;
  minFontSize: number;
  maxFontSize: number;
}

/** Returns how a song is shown. Its `ownFontSize` is exact, and leaves only the columns to choose. */
export function getSheetSizing(
  settings: SessionSettings,
  ownFontSize: number | null,
  canPaginate: boolean,
): SheetSizing {
  const isPaged = settings.fitsSongs && canPaginate;
  if (ownFontSize !== null) return { isPaged, minFontSize: ownFontSize, maxFontSize: ownFontSize };
  if (!settings.fitsSongs) return { isPaged, minFontSize: settings.fontSize, maxFontSize: settings.fontSize };
  const minFontSize = getMinFontSize(settings);
  const maxFontSize = isPaged ? FONT_SIZE_RANGE.max : Math.max(minFontSize, settings.fontSize);
  return { isPaged, minFontSize, maxFontSize };
}
