import { NOTATIONS, type Notation } from '@setlist/chords';
import { LIMITS, type SetlistItem } from '@setlist/protocol';
import { z } from 'zod';

const SHIFT_PREFIX = 'key-';
/** The end of a UUID is random in every version. */
const ANCHOR_LENGTH = 8;

const shiftSchema = z.coerce.number().int().min(-LIMITS.maxSemitones).max(LIMITS.maxSemitones).catch(0);

/** How one guest reads a shared setlist. It lives in the page's query, and changes nothing for anyone else. */
export interface GuestView {
  notation: Notation;
  prefersNoCapo: boolean;
  /** Semitones from the setlist's key, by an item's anchor. */
  shifts: Record<string, number>;
  /** The anchor of the first item with a sheet, in a setlist whose sheets do not fit one page. */
  firstAnchor?: string;
}

/** Returns the name of `item` in URLs, which stays the same when the setlist is reordered. */
export function getAnchor(item: SetlistItem): string {
  return item.id.slice(-ANCHOR_LENGTH);
}

/** Reads the view from `query`. An invalid value, or the anchor of a removed item, is ignored. */
export function parseGuestView(query: Record<string, unknown>, items: readonly SetlistItem[]): GuestView {
  const anchors = items.map(getAnchor);
  const shiftedAnchors = anchors.filter((anchor) => SHIFT_PREFIX + anchor in query);
  return {
    notation: NOTATIONS.find((notation) => notation === query.notation) ?? 'chords',
    prefersNoCapo: query.capo === 'off',
    shifts: Object.fromEntries(
      shiftedAnchors.map((anchor) => [anchor, shiftSchema.parse(query[SHIFT_PREFIX + anchor])]),
    ),
    firstAnchor: anchors.find((anchor) => anchor === query.from),
  };
}

/** Returns the query parameters of `view`, without those that have their default value. */
export function formatGuestView({
  notation,
  prefersNoCapo,
  shifts,
  firstAnchor,
}: GuestView): Record<string, string> {
  const shiftEntries = Object.entries(shifts).filter(([, shift]) => shift !== 0);
  return {
    ...(notation !== 'chords' && { notation }),
    ...(prefersNoCapo && { capo: 'off' }),
    ...(firstAnchor && { from: firstAnchor }),
    ...Object.fromEntries(shiftEntries.map(([anchor, shift]) => [SHIFT_PREFIX + anchor, String(shift)])),
  };
}
