import { z } from 'zod';

import type { LocalValue } from '../../../database/local-values.ts';
import type { Translate } from '../../../i18n/use-translate.ts';

export const PEDAL_ACTIONS = [
  'forward',
  'back',
  'toggleScroll',
  'toggleClick',
  'nextSong',
  'previousSong',
] as const;

export type PedalAction = (typeof PEDAL_ACTIONS)[number];
/** The action of each assigned key. */
export type PedalKeys = Record<string, PedalAction>;

/** The keys that page turners send in their usual modes. */
const DEFAULT_PEDAL_KEYS = {
  ArrowDown: 'forward',
  ArrowRight: 'forward',
  PageDown: 'forward',
  Space: 'forward',
  Enter: 'forward',
  ArrowUp: 'back',
  ArrowLeft: 'back',
  PageUp: 'back',
} satisfies PedalKeys;

export const PEDAL_KEYS: LocalValue<PedalKeys> = {
  key: 'pedalKeys',
  schema: z.record(z.string(), z.enum(PEDAL_ACTIONS)),
  defaultValue: DEFAULT_PEDAL_KEYS,
};

export function listAssignedKeys(pedalKeys: PedalKeys, action: PedalAction): string[] {
  return Object.keys(pedalKeys).filter((key) => pedalKeys[key] === action);
}

export function removeKey(pedalKeys: PedalKeys, removedKey: string): PedalKeys {
  return Object.fromEntries(Object.entries(pedalKeys).filter(([key]) => key !== removedKey));
}

export function hasDefaultKeys(pedalKeys: PedalKeys): boolean {
  const { defaultValue } = PEDAL_KEYS;
  return Object.keys({ ...pedalKeys, ...defaultValue }).every((key) => pedalKeys[key] === defaultValue[key]);
}

function isDefaultKey(key: string): key is keyof typeof DEFAULT_PEDAL_KEYS {
  return key in DEFAULT_PEDAL_KEYS;
}

/** Returns the name of `key` as a keyboard shows it: "KeyB" is "B". */
export function getKeyLabel(key: string, translate: Translate): string {
  if (isDefaultKey(key)) return translate(`session.pedal.key.${key}`);
  if (/^\d+$/.test(key)) return translate('session.pedal.key.unnamed', { code: key });
  return key.replace(/^(Key|Digit)/, '');
}
