import type { Chord, ChordLocation, DisplaySymbol } from '@setlist/chords';
import type { TextStyle } from 'react-native';

import type { Translate } from '../../i18n/use-translate.ts';
import type { SheetMetrics } from './layout/sheet-metrics.ts';
import type { SheetStyles } from './sheet-styles.ts';

export type ChordPressHandler = (chord: Chord) => void;

export type ChordLongPressHandler = (location: ChordLocation) => void;

/** What all the rows of one sheet share. */
export interface RowOptions {
  metrics: SheetMetrics;
  styles: SheetStyles;
  translate: Translate;
  highlightsFlags: boolean;
  onChordPress: ChordPressHandler | undefined;
  /** Set for each row on its own. */
  onSymbolLongPress?: (symbol: DisplaySymbol) => void;
  /** Returns a style that marks one chord. It must not change the chord's size. */
  getChordStyle?: (symbol: DisplaySymbol) => TextStyle | undefined;
}
