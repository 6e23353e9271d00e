import { Dimensions } from 'react-native';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';

const MIN_TABLET_SIDE = 600;

/** A tablet is read from a stand, further away than a phone. */
function getDefaultFontSize(): number {
  const { width, height } = Dimensions.get('window');
  return Math.min(width, height) >= MIN_TABLET_SIDE ? 32 : 24;
}

const sessionSettingsSchema = z.object({
  /** The size of every song that has no `sessionFontSize` of its own. */
  fontSize: z.int(),
  /** Derives the auto-scroll rate from the duration of each song that has one. */
  isScrollTimed: z.boolean(),
  showsTempoPulse: z.boolean(),
  pageFit: z.enum(['page', 'width']),
  /** Shows page images as white on black. */
  invertsPages: z.boolean(),
  usesTwoColumns: z.boolean(),
});

export type SessionSettings = z.infer<typeof sessionSettingsSchema>;

export const SESSION_SETTINGS: LocalValue<SessionSettings> = {
  key: 'sessionSettings',
  schema: sessionSettingsSchema,
  defaultValue: {
    fontSize: getDefaultFontSize(),
    isScrollTimed: false,
    showsTempoPulse: false,
    pageFit: 'page',
    invertsPages: true,
    usesTwoColumns: false,
  },
};
