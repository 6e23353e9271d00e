import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';

const sessionSettingsSchema = z.object({
  /** The size of every song that has no `sessionFontSize` of its own. */
  fontSize: z.int(),
  /** Paces auto-scroll by the duration of each song that has one. */
  isScrollTimed: z.boolean(),
  showsTempoPulse: z.boolean(),
  usesTwoColumns: z.boolean(),
});

export type SessionSettings = z.infer<typeof sessionSettingsSchema>;

export const SESSION_SETTINGS: LocalValue<SessionSettings> = {
  key: 'sessionSettings',
  schema: sessionSettingsSchema,
  defaultValue: { fontSize: 24, isScrollTimed: false, showsTempoPulse: false, usesTwoColumns: false },
};
