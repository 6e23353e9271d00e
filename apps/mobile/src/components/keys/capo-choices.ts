import {
  arrangeSheet,
  listChords,
  suggestCapoFrets,
  type ArrangeOptions,
  type Dialect,
  type ParsedLine,
} from '@setlist/chords';
import type { Sheet } from '@setlist/protocol';

import type { Translate } from '../../i18n/use-translate.ts';
import { joinLabels } from '../../ui/join-labels.ts';

export interface CapoChoice {
  fret: number;
  /** The key of the shapes that the sheet shows at `fret`. Undefined for a song with no key. */
  shapeKey?: string;
}

/** Returns the written fret, if there is one, and then the frets with the most open shapes in the sounding key. */
export function listSuggestedCapoChoices(
  sourceLines: readonly ParsedLine[],
  options: ArrangeOptions,
  dialect: Dialect,
): CapoChoice[] {
  const { lines, soundingKey } = arrangeSheet(sourceLines, {
    ...options,
    playerCapoFret: 0,
    notation: 'chords',
  });
  const suggestions = suggestCapoFrets(listChords(lines), { dialect, soundingKey });
  const frets = new Set([options.writtenCapoFret ?? 0, ...suggestions.map(({ fret }) => fret)]);
  frets.delete(0);
  return [...frets].map((fret) => ({
    fret,
    shapeKey: arrangeSheet([], { ...options, playerCapoFret: fret }).shapeKey,
  }));
}

/** Returns "No capo", "Capo 3 · G shapes" or, for a negative `fret`, "½ step down · E shapes". */
export function describeCapo({ fret, shapeKey }: CapoChoice, translate: Translate): string {
  if (fret === 0) return translate('sheet.capo.none');
  const capo =
    fret > 0
      ? translate('sheet.capo.fret', { fret })
      : translate('sheet.capo.tunedDown', { semitones: -fret });
  return shapeKey ? translate('sheet.capo.withShapes', { capo, shapeKey }) : capo;
}

/** @example 'Key Bb · Capo 3' */
export function describeSheetKey({ originalKey, writtenCapoFret }: Sheet, translate: Translate): string {
  const key = originalKey
    ? translate('recovery.conflict.key', { key: originalKey })
    : translate('recovery.conflict.noKey');
  return joinLabels(key, writtenCapoFret !== 0 && describeCapo({ fret: writtenCapoFret }, translate));
}
