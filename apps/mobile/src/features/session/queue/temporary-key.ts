import { isSameShift } from '@setlist/chords';
import { resolveShift } from '@setlist/protocol';
import { z } from 'zod';

import type { QueueSong } from '../../../data/session/queue-items.ts';

export const temporaryKeySchema = z.object({
  semitones: z.int(),
  /** The `semitones` of the item when the key was chosen. */
  baseSemitones: z.int(),
  /** That of the sheet which both shifts count from. */
  rewriteSemitones: z.int(),
});

export type TemporaryKey = z.infer<typeof temporaryKeySchema>;

export function createTemporaryKey(item: QueueSong, semitones: number): TemporaryKey {
  return { semitones, baseSemitones: item.semitones, rewriteSemitones: item.rewriteSemitones ?? 0 };
}

/** Returns the shift of `key`, or that of `item` if its own key has changed since `key` was chosen. */
export function resolveTemporaryKey(item: QueueSong, key: TemporaryKey | undefined): number {
  if (!key) return item.semitones;
  const resolveForItem = (shift: number): number =>
    resolveShift(shift, key.rewriteSemitones, item.rewriteSemitones ?? 0);
  return isSameShift(resolveForItem(key.baseSemitones), item.semitones)
    ? resolveForItem(key.semitones)
    : item.semitones;
}
