import { Dimensions } from 'react-native';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { MIN_TABLET_SIDE } from '../../ui/tokens.ts';

const DEFAULT_MIN_FONT_SIZE = 18;

/** A tablet is read from a stand, further away than a phone. */
function getDefaultFontSize(): number {
  const { width, height } = Dimensions.get('window');
  return Math.min(width, height) >= MIN_TABLET_SIDE ? 32 : 24;
}

const sessionSettingsSchema = z.object({
  /** The size of every scrolling song that has no `sessionFontSize` of its own. */
  fontSize: z.int(),
  /** Chooses each song's columns and size on a wide screen, and shrinks it a little on a narrow one. */
  fitsSongs: z.boolean(),
  /** Null until the player sets it. Read it with `getMinFontSize`. */
  minFontSize: z.int().nullable(),
  /** Derives the auto-scroll rate from the duration of each song that has one. */
  isScrollTimed: z.boolean(),
  showsTempoPulse: z.boolean(),
  pageFit: z.enum(['page', 'width']),
  /** Shows page images as white on black. */
  invertsPages: z.boolean(),
  /** Shows two page images side by side. */
  usesTwoColumns: z.boolean(),
});

export type SessionSettings = z.infer<typeof sessionSettingsSchema>;

export const SESSION_SETTINGS: LocalValue<SessionSettings> = {
  key: 'sessionSettings',
  schema: sessionSettingsSchema,
  defaultValue: {
    fontSize: getDefaultFontSize(),
    fitsSongs: true,
    minFontSize: null,
    isScrollTimed: false,
    showsTempoPulse: false,
    pageFit: 'page',
    invertsPages: true,
    usesTwoColumns: false,
  },
};

/** Returns the smallest size of a fitted song. A player who has enlarged all songs keeps that size. */
export function getMinFontSize({ fontSize, minFontSize }: SessionSettings): number {
  if (minFontSize !== null) return minFontSize;
  const isEnlarged = fontSize > SESSION_SETTINGS.defaultValue.fontSize;
  return isEnlarged ? fontSize : Math.min(fontSize, DEFAULT_MIN_FONT_SIZE);
}
