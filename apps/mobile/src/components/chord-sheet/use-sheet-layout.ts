import { buildDisplayLines, type DisplayOptions, type Notation, type ParsedLine } from '@setlist/chords';
import { useWindowDimensions } from 'react-native';

import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import { FONT_SCALE_LIMIT } from '../../ui/tokens.ts';
import { layOutSheet } from './layout/lay-out-sheet.ts';
import type { SheetLayout } from './layout/types.ts';

interface SheetLayoutOptions {
  /** The result of `parseSheet` or `arrangeSheet`. The layout is recomputed when its identity changes. */
  lines: readonly ParsedLine[];
  notation?: Notation;
  fontSize: number;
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

export function useSheetLayout({ lines, notation, fontSize, width }: SheetLayoutOptions): SheetLayout {
  const translate = useTranslate();
  const fontScale = Math.min(useWindowDimensions().fontScale, FONT_SCALE_LIMIT);
  const displayLines = buildDisplayLines(lines, { notation, sectionNames: getSectionNames(translate) });
  return layOutSheet(displayLines, { width, fontSize, fontScale });
}
