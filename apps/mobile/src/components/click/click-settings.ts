import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { CLICK_CHANNELS, CLICK_MODES, VOLUME_RANGE } from './click-track.ts';

const clickSettingsSchema = z.object({
  mode: z.enum(CLICK_MODES),
  volume: z.int().min(VOLUME_RANGE.min).max(VOLUME_RANGE.max),
  channel: z.enum(CLICK_CHANNELS),
});

export const CLICK_SETTINGS: LocalValue<z.infer<typeof clickSettingsSchema>> = {
  key: 'clickSettings',
  schema: clickSettingsSchema,
  defaultValue: { mode: 'continuous', volume: 8, channel: 'both' },
};
