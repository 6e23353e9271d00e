import {
  arrangeSheet,
  listChords,
  normalizeKey,
  orderSheet,
  parseKey,
  parseSheet,
  type ArrangedSheet,
} from '@setlist/chords';

import type { ExportLabels, ExportSong, ExportView } from './types.ts';

export interface ArrangedSong extends ArrangedSheet {
  /** The fret that the shown chords are for. It is 0 for degrees and lyrics, which a capo does not change. */
  capoFret: number;
  /** The names in `sectionOrder` that the sheet lacks. If there are any, the song is in its written order. */
  missingNames: string[];
}

/** Returns the key of the shapes as their tonic chord is spelled: Gb, not F#, above a `Gb` chord. */
function respellShapeKey({ shapeKey, lines }: ArrangedSheet): string | undefined {
  const key = parseKey(shapeKey ?? '');
  const tonicChord = listChords(lines).find((chord) => chord.root === key?.tonic);
  if (!key || !tonicChord) return shapeKey;
  return normalizeKey(tonicChord.rootSpelling + (key.mode === 'minor' ? 'm' : '')) ?? shapeKey;
}

/** Returns `song` in the order that it is played, as `view` shows it. */
export function arrangeSong(
  song: Pick<ExportSong, 'body' | 'originalKey' | 'writtenCapoFret' | 'sectionOrder'>,
  view: ExportView,
): ArrangedSong {
  const { body, originalKey, writtenCapoFret } = song;
  const { lines, missingNames } = orderSheet(parseSheet(body.replaceAll('\r\n', '\n')), song);
  const options = { ...view, originalKey: originalKey ?? undefined, writtenCapoFret };
  const sheet = { ...arrangeSheet(lines, options), missingNames };
  if (sheet.notation !== 'chords') return { ...sheet, capoFret: 0 };
  const shapeKey = respellShapeKey(sheet);
  if (view.instrumentSemitones) return { ...sheet, capoFret: 0, shapeKey, partKey: shapeKey };
  const capoFret = view.playerCapoFret ?? writtenCapoFret;
  return { ...sheet, capoFret, shapeKey, soundingKey: capoFret === 0 ? shapeKey : sheet.soundingKey };
}

/** Returns the sounding key: `G`, `Bb (shapes in G)` with a capo, or `A (concert G)` for a transposing instrument. */
export function formatKeys(song: ArrangedSong, labels: ExportLabels): string {
  const { soundingKey, shapeKey, partKey, capoFret } = song;
  if (!soundingKey) return '';
  if (partKey) return `${partKey} (${labels.concert} ${soundingKey})`;
  return capoFret === 0 ? soundingKey : `${soundingKey} (${labels.shapes} ${shapeKey})`;
}

/** Returns a label and its value: `Capo` and `2`, or `Tuning` and `½ step down` for a `capoFret` of -1. */
export function describeCapo(capoFret: number, labels: ExportLabels): [label: string, value: string] {
  if (capoFret >= 0) return [labels.capo, String(capoFret)];
  return [labels.tuning, capoFret === -1 ? labels.halfStepDown : labels.wholeStepDown];
}
