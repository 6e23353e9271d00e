import {
  buildDisplayLines,
  type DisplayLine,
  type DisplayOptions,
  type Notation,
  type ParsedLine,
} from '@setlist/chords';
import { useWindowDimensions } from 'react-native';

import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import { FONT_SCALE_LIMIT } from '../../ui/tokens.ts';
import { shrinkFontSize } from './layout/fit-font-size.ts';
import { layOutSheet } from './layout/lay-out-sheet.ts';
import type { SheetLayout } from './layout/types.ts';

interface SheetLayoutOptions {
  /** The result of `parseSheet` or `arrangeSheet`. The layout is recomputed when its identity changes. */
  lines: readonly ParsedLine[];
  notation?: Notation;
  fontSize: number;
  /** Lets the text shrink a little, to at least this size, where that saves most lines from wrapping. */
  minFontSize?: number;
  /** Width available to the rows, without the screen's margins. */
  width: number;
}

export function getSectionNames(translate: Translate): DisplayOptions['sectionNames'] {
  return {
    verse: translate('chordSheet.verse'),
    chorus: translate('chordSheet.chorus'),
    bridge: translate('chordSheet.bridge'),
    tablature: translate('chordSheet.tablature'),
  };
}

const NAMED_DIRECTIVES = [
  'title',
  'subtitle',
  'artist',
  'composer',
  'lyricist',
  'arranger',
  'album',
  'year',
  'key',
  'time',
  'tempo',
  'duration',
  'capo',
] as const;

/** Returns the words that a sheet shows in place of ChordPro's English names. */
export function getDisplayNames(translate: Translate): Omit<DisplayOptions, 'notation'> {
  return {
    sectionNames: getSectionNames(translate),
    directiveNames: new Map(
      NAMED_DIRECTIVES.map((name) => [name, translate(`chordSheet.directive.${name}`)]),
    ),
  };
}

export function useDisplayLines({
  lines,
  notation,
}: Pick<SheetLayoutOptions, 'lines' | 'notation'>): DisplayLine[] {
  const translate = useTranslate();
  return buildDisplayLines(lines, { notation, ...getDisplayNames(translate) });
}

export function useSheetFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, FONT_SCALE_LIMIT);
}

export function useSheetLayout({
  lines,
  notation,
  fontSize,
  minFontSize = fontSize,
  width,
}: SheetLayoutOptions): SheetLayout {
  const displayLines = useDisplayLines({ lines, notation });
  const options = { width, fontSize, fontScale: useSheetFontScale() };
  return layOutSheet(displayLines, {
    ...options,
    fontSize: shrinkFontSize(displayLines, options, minFontSize),
  });
}
