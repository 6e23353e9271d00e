import type { ArrangeOptions, DisplayOptions, ShapeOptions } from '@setlist/chords';
import type { SongFields } from '@setlist/protocol';

export interface ExportSong extends Omit<SongFields, 'artistId'> {
  artistName?: string | null;
  /** A data URI for each image of `pages`, by hash. Only a printed sheet uses it. */
  pageUris?: ReadonlyMap<string, string>;
}

export interface ExportDiagrams extends ShapeOptions {
  isLeftHanded: boolean;
}

/** How the user sees a song: transposition, capo, spelling and notation. Empty means as written. */
export interface ExportView extends Omit<ArrangeOptions, 'originalKey' | 'writtenCapoFret'> {
  /** If set, a printed sheet in chord notation starts with the diagrams of its chords. */
  diagrams?: ExportDiagrams;
}

/** Words in the user's language. Text imports back only with labels that the text reader knows. */
export interface ExportLabels {
  /** `Key` or `Tom`. */
  key: string;
  /** `Capo` or `Capotraste`. */
  capo: string;
  /** Precedes the key of the shapes: `shapes in` or `forma de`. */
  shapes: string;
  /** Precedes the sounding key in a transposing instrument's part: `concert` or `som real`. */
  concert: string;
  /** These three replace the capo for a guitar tuned down: `Tuning`, `½ step down` and `1 step down`. */
  tuning: string;
  halfStepDown: string;
  wholeStepDown: string;
  /** Printed in place of a page whose image is not available. */
  missingPage: string;
  /** Printed above a song that has pages, if it is transposed or in a transposing instrument's key. */
  fixedKeyPages: string;
  sectionNames?: DisplayOptions['sectionNames'];
  directiveNames?: DisplayOptions['directiveNames'];
}

interface ExportSongItem {
  kind: 'song';
  song: ExportSong;
  keyOverride: number;
  note: string | null;
  /** Formatted by the caller, for example `Bia sings`. */
  singerLabel?: string;
  /** Replaces that of `song`. */
  sectionOrder?: ExportSong['sectionOrder'];
  /** Set by the caller if the next song follows without a pause, for example `Segue →`. */
  segueLabel?: string;
  /** `keyOverride` replaces its `transpose`. */
  view?: ExportView;
}

export interface ExportHeadingItem {
  kind: 'heading';
  title: string;
  /** The length of a break. */
  durationSeconds?: number | null;
}

export interface ExportSetlist {
  name: string;
  /** Formatted by the caller, for example the band and the date. */
  subtitle?: string;
  /** Formatted by the caller: a title such as `Lineup`, and a text for each person. */
  lineup?: { title: string; lines: readonly string[] };
  notes: string | null;
  items: readonly (ExportSongItem | ExportHeadingItem)[];
}
