import { UNKNOWN_FINGER, type ChordShape, type Fingering, type PianoKey } from '@setlist/chords';

import type { Translate } from '../../i18n/use-translate.ts';

const ACCIDENTAL_NAMES: Record<string, string> = { '#': 'sharp', b: 'flat' };

/** Returns the screen-reader text of `fingering`. Strings are numbered as players do: 6 to 1 on guitar. */
function describeFingering({ frets, fingerPositions }: Fingering, translate: Translate): string {
  const sentences = frets.flatMap((fret, stringIndex) => {
    const string = frets.length - stringIndex;
    if (fret === null) return translate('diagrams.description.mutedString', { string });
    if (fret === 0) return translate('diagrams.description.openString', { string });

    const position = fingerPositions.find(({ firstStringIndex }) => firstStringIndex === stringIndex);
    // A barre is described once, at its first string.
    if (!position) return [];
    if (position.finger === UNKNOWN_FINGER)
      return translate('diagrams.description.frettedString', { string, fret });
    const lastString = frets.length - position.lastStringIndex;
    const key = lastString === string ? 'diagrams.description.pressedString' : 'diagrams.description.barre';
    return translate(key, { string, lastString, fret, finger: position.finger });
  });
  return sentences.join(' ');
}

/** Returns the screen-reader text of `keys`, with accidentals as words. */
function describePianoKeys(keys: readonly PianoKey[], translate: Translate): string {
  const noteNames = keys.map(({ name }) =>
    translate('diagrams.description.note', {
      letter: name.charAt(0),
      accidental: ACCIDENTAL_NAMES[name.charAt(1)] ?? 'natural',
    }),
  );
  return translate('diagrams.description.piano', { notes: noteNames.join(', ') });
}

export function describeShape(shape: ChordShape, translate: Translate): string {
  return 'keys' in shape
    ? describePianoKeys(shape.keys, translate)
    : describeFingering(shape.fingering, translate);
}
