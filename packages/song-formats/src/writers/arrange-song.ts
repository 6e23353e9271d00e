import { arrangeSheet, parseSheet, type ArrangedSheet } from '@setlist/chords';

import type { ExportLabels, ExportSong, ExportView } from './types.ts';

export interface ArrangedSong extends ArrangedSheet {
  /** The fret that the shown chords are for. It is 0 for degrees and lyrics, which a capo does not change. */
  capoFret: number;
}

export function arrangeSong(song: ExportSong, view: ExportView): ArrangedSong {
  const { body, originalKey, writtenCapoFret } = song;
  const lines = parseSheet(body.replaceAll('\r\n', '\n'));
  const sheet = arrangeSheet(lines, { ...view, originalKey: originalKey ?? undefined, writtenCapoFret });
  return { ...sheet, capoFret: sheet.notation === 'chords' ? (view.playerCapoFret ?? writtenCapoFret) : 0 };
}

/** Returns the sounding key, followed by the key of the shapes when there is a capo: `Bb (shapes in G)`. */
export function formatKeys({ soundingKey, shapeKey, capoFret }: ArrangedSong, labels: ExportLabels): string {
  if (!soundingKey) return '';
  return capoFret === 0 ? soundingKey : `${soundingKey} (${labels.shapes} ${shapeKey})`;
}
