import { formatSemitones } from '@setlist/chords';

import { arrangeSong, describeCapo } from './arrange-song.ts';
import type { ExportHeadingItem, ExportLabels, ExportSetlist, ExportSong, ExportView } from './types.ts';

export interface SongRow {
  kind: 'song';
  /** From 1; headings are not counted. */
  position: number;
  song: ExportSong;
  view: ExportView;
  /** The sounding key in the setlist, or the shift of a song without a key. This and the texts below can be empty. */
  key: string;
  capoText: string;
  /** The singer, the item's note and its segue. */
  note: string;
}

export type SetlistRow = SongRow | ExportHeadingItem;

export function buildSetlistRows({ items }: ExportSetlist, labels: ExportLabels): SetlistRow[] {
  let songCount = 0;
  return items.map((item) => {
    if (item.kind === 'heading') return item;
    songCount++;
    const view = { ...item.view, transpose: item.keyOverride };
    const { soundingKey, capoFret } = arrangeSong(item.song, { ...view, notation: 'chords' });
    return {
      kind: 'song',
      position: songCount,
      song: { ...item.song, sectionOrder: item.sectionOrder ?? item.song.sectionOrder },
      view,
      key: soundingKey ?? (item.keyOverride === 0 ? '' : formatSemitones(item.keyOverride)),
      capoText: capoFret === 0 ? '' : describeCapo(capoFret, labels).join(' '),
      note: [item.singerLabel, item.note?.trim(), item.segueLabel].filter(Boolean).join(' · '),
    };
  });
}

/** Returns the capo and the note of `row` as one text, or an empty string. */
export function formatRemarks({ capoText, note }: SongRow): string {
  return [capoText, note].filter(Boolean).join(' · ');
}

/** Returns the title of `heading`, with the length of a break: `Break · 15 min`. */
export function formatHeading({ title, durationSeconds }: ExportHeadingItem): string {
  return durationSeconds ? `${title} · ${Math.ceil(durationSeconds / 60)} min` : title;
}

/** Returns the lineup on one line, or an empty string: `Lineup: Ana (Guitar), Bia (Vocals)`. */
export function formatLineup({ lineup }: ExportSetlist): string {
  return lineup?.lines.length ? `${lineup.title}: ${lineup.lines.join(', ')}` : '';
}
