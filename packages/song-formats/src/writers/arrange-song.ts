import {
  arrangeSheet,
  listChords,
  normalizeKey,
  parseKey,
  parseSheet,
  type ArrangedSheet,
} from '@setlist/chords';

import type { ExportLabels, ExportSong, ExportView } from './types.ts';

export interface ArrangedSong extends ArrangedSheet {
  /** The fret that the shown chords are for. It is 0 for degrees and lyrics, which a capo does not change. */
  capoFret: number;
}

/** Returns the key of the shapes as their tonic chord is spelled: Gb, not F#, above a `Gb` chord. */
function respellShapeKey({ shapeKey, lines }: ArrangedSheet): string | undefined {
  const key = parseKey(shapeKey ?? '');
  const tonicChord = listChords(lines).find((chord) => chord.root === key?.tonic);
  if (!key || !tonicChord) return shapeKey;
  return normalizeKey(tonicChord.rootSpelling + (key.mode === 'minor' ? 'm' : '')) ?? shapeKey;
}

export function arrangeSong(song: ExportSong, view: ExportView): ArrangedSong {
  const { body, originalKey, writtenCapoFret } = song;
  const lines = parseSheet(body.replaceAll('\r\n', '\n'));
  const sheet = arrangeSheet(lines, { ...view, originalKey: originalKey ?? undefined, writtenCapoFret });
  if (sheet.notation !== 'chords') return { ...sheet, capoFret: 0 };
  const capoFret = view.playerCapoFret ?? writtenCapoFret;
  const shapeKey = respellShapeKey(sheet);
  return { ...sheet, capoFret, shapeKey, soundingKey: capoFret === 0 ? shapeKey : sheet.soundingKey };
}

/** Returns the sounding key, followed by the key of the shapes when there is a capo: `Bb (shapes in G)`. */
export function formatKeys({ soundingKey, shapeKey, capoFret }: ArrangedSong, labels: ExportLabels): string {
  if (!soundingKey) return '';
  return capoFret === 0 ? soundingKey : `${soundingKey} (${labels.shapes} ${shapeKey})`;
}

/** Returns a label and its value: `Capo` and `2`, or `Tuning` and `½ step down` for a `capoFret` of -1. */
export function describeCapo(capoFret: number, labels: ExportLabels): [label: string, value: string] {
  if (capoFret >= 0) return [labels.capo, String(capoFret)];
  return [labels.tuning, capoFret === -1 ? labels.halfStepDown : labels.wholeStepDown];
}
