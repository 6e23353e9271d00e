import { arrangeSong } from './arrange-song.ts';
import type { ExportHeadingItem, ExportLabels, ExportSetlist, ExportSong, ExportView } from './types.ts';

export interface SongRow {
  kind: 'song';
  /** From 1; headings are not counted. */
  position: number;
  song: ExportSong;
  view: ExportView;
  /** The sounding key in the setlist. This and the texts below are empty when there is none. */
  key: string;
  capoText: string;
  note: string;
}

export type SetlistRow = SongRow | ExportHeadingItem;

export function buildSetlistRows({ items }: ExportSetlist, labels: ExportLabels): SetlistRow[] {
  let songCount = 0;
  return items.map((item) => {
    if (item.kind === 'heading') return item;
    songCount++;
    const view = { ...item.view, transpose: item.keyOverride };
    // Only the keys are needed, so the body is not parsed.
    const { soundingKey, capoFret } = arrangeSong(
      { ...item.song, body: '' },
      { ...view, notation: 'chords' },
    );
    return {
      kind: 'song',
      position: songCount,
      song: item.song,
      view,
      key: soundingKey ?? '',
      capoText: capoFret === 0 ? '' : `${labels.capo} ${capoFret}`,
      note: item.note?.trim() ?? '',
    };
  });
}

/** Returns the capo and the note of `row` as one text, or an empty string. */
export function formatRemarks({ capoText, note }: SongRow): string {
  return [capoText, note].filter(Boolean).join(' · ');
}
