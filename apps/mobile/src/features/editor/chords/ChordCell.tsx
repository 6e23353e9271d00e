import { formatSymbol, type ChordPosition, type PlacedSymbol } from '@setlist/chords';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import type { Cell } from './row-cells.ts';
import { getShownText, type ShownKey } from './shown-key.ts';
import type { CellRegistrar } from './use-chord-drag.ts';

const FONT_SIZE = 20;
const LINE_HEIGHT = 26;
const CELL_PADDING = 3;
const BADGE_PADDING = 5;
const MAX_SYMBOL_WIDTH = 280;
const END_CELL_WIDTH = 28;
const NO_BREAK_SPACE = '\u00a0';

/** What all the cells of the sheet share. */
export interface CellOptions {
  shownKey: ShownKey;
  registerCell: CellRegistrar;
  onSelect: (position: ChordPosition) => void;
}

interface ChordCellProps {
  cell: Cell;
  rowIndex: number;
  word: string;
  hasLyrics: boolean;
  isSelected: boolean;
  /** The chord that is being dragged over this cell. */
  draggedText: string | undefined;
  options: CellOptions;
}

function formatShownSymbol(symbol: PlacedSymbol, shownKey: ShownKey): string {
  return formatSymbol({ ...symbol, text: getShownText(symbol, shownKey) });
}

/** A syllable under its chord, as one button. */
export function ChordCell({
  cell: { lyricIndex, text, symbol, symbolIndex },
  rowIndex,
  word,
  hasLyrics,
  isSelected,
  draggedText,
  options: { shownKey, registerCell, onSelect },
}: ChordCellProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const position = { rowIndex, lyricIndex, symbolIndex };
  const symbolText = symbol && formatShownSymbol(symbol, shownKey);
  const syllable = text.replaceAll('_', '').trim();
  const placeholder = isSelected || !hasLyrics ? '+' : undefined;
  const chordText = (isSelected ? draggedText : undefined) ?? symbolText ?? placeholder;
  const markColor = symbol?.isFlagged ? 'danger' : 'textMuted';
  const symbolColor = symbol?.chord ? 'accent' : markColor;

  function getLabel(): string {
    if (syllable === '') return symbolText ?? translate('editor.chords.lineEnd');
    const target = syllable === word ? word : translate('editor.chords.syllable', { syllable, word });
    return symbolText ? translate('editor.chords.chordOn', { chord: symbolText, target }) : target;
  }

  return (
    <View
      ref={(view) => registerCell(view, position)}
      style={[symbol && styles.symbolCell, isSelected && styles.selectedCell]}
    >
      <Touchable
        aria-label={getLabel()}
        isSelected={isSelected}
        onPress={() => onSelect(position)}
        style={[styles.cell, text === '' && styles.emptyCell, !hasLyrics && styles.chordOnlyCell]}
      >
        {chordText !== undefined && (
          // Drawn over the cell, so that it can extend over the next ones and selecting moves no text.
          <View style={[styles.overlay, !hasLyrics && styles.chordOnlyOverlay]}>
            <View
              ref={(view) => (symbol ? registerCell(view, position) : undefined)}
              style={[styles.badge, isSelected && styles.selectedBadge]}
            >
              <Text
                preset="chord"
                color={isSelected ? 'onAccent' : symbolColor}
                numberOfLines={1}
                style={styles.text}
              >
                {chordText}
              </Text>
            </View>
            {isSelected && hasLyrics && <View style={styles.caret} />}
          </View>
        )}
        <Text style={styles.text}>{NO_BREAK_SPACE}</Text>
        {hasLyrics && (
          <Text style={styles.text}>{text.replace(/\s/g, NO_BREAK_SPACE) || NO_BREAK_SPACE}</Text>
        )}
      </Touchable>
    </View>
  );
}

/** Takes the width of `symbol` and no height, so that the next symbol cannot overlap it. */
export function SymbolSpacer({
  symbol,
  shownKey,
}: {
  symbol: PlacedSymbol;
  shownKey: ShownKey;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.spacer}>
      <Text preset="chord" style={styles.text}>
        {formatShownSymbol(symbol, shownKey)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { paddingVertical: CELL_PADDING },
  symbolCell: { zIndex: 1 },
  selectedCell: { zIndex: 2 },
  emptyCell: { minWidth: END_CELL_WIDTH },
  chordOnlyCell: { minWidth: MIN_TOUCH_SIZE, paddingVertical: (MIN_TOUCH_SIZE - LINE_HEIGHT) / 2 },
  text: { fontSize: FONT_SIZE, lineHeight: LINE_HEIGHT },
  spacer: { height: 0, overflow: 'hidden', paddingRight: SPACING.md },
  overlay: {
    position: 'absolute',
    zIndex: 1,
    top: CELL_PADDING,
    bottom: CELL_PADDING,
    left: -BADGE_PADDING,
    width: MAX_SYMBOL_WIDTH,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  chordOnlyOverlay: { justifyContent: 'center' },
  badge: { paddingHorizontal: BADGE_PADDING, borderRadius: 7 },
  selectedBadge: { backgroundColor: colors.accent },
  caret: { flexGrow: 1, width: 2, marginLeft: BADGE_PADDING - 1, backgroundColor: colors.accent },
}));
