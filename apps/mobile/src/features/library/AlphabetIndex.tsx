import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { Text } from '../../ui/Text.tsx';
import { FONT_FAMILIES, SCREEN_MARGIN } from '../../ui/tokens.ts';
import type { IndexLetter } from './index-letters.ts';

/** The part of the index that is left of the screen margin, which the list must leave free. */
export const INDEX_INSET = 14;
const MAX_LETTER_HEIGHT = 20;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AlphabetIndexProps {
  letters: readonly IndexLetter[];
  onJump: (rowIndex: number) => void;
}

/** A column of letters at the right edge. A tap or a drag jumps to a letter's first song. */
export function AlphabetIndex({ letters, onJump }: AlphabetIndexProps): ReactElement {
  const translate = useTranslate();
  const { haptics } = useServices();
  const [height, setHeight] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(0);

  function selectLetter(index: number): void {
    const letter = letters[index];
    if (!letter) return;
    setSelectedIndex(index);
    haptics.playEffect('selection');
    onJump(letter.rowIndex);
  }

  function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    return clamp(Math.floor((nativeEvent.locationY / height) * letters.length), 0, letters.length - 1);
  }

  function handleMove(event: GestureResponderEvent): void {
    if (getTouchedIndex(event) !== selectedIndex) selectLetter(getTouchedIndex(event));
  }

  return (
    <View style={styles.track}>
      <View
        accessible
        role="slider"
        aria-label={translate('library.index')}
        aria-valuemin={0}
        aria-valuemax={letters.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={letters[selectedIndex]?.label}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectLetter(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => selectLetter(getTouchedIndex(event))}
        onResponderMove={handleMove}
        style={[styles.letters, { maxHeight: letters.length * MAX_LETTER_HEIGHT }]}
      >
        {letters.map(({ label }) => (
          <View key={label} style={styles.cell}>
            <Text allowFontScaling={false} color="textMuted" style={styles.letter}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -SCREEN_MARGIN,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // `locationY` is relative to the touched view, so the letters take no touches.
  letters: { flex: 1, width: SCREEN_MARGIN + INDEX_INSET / 2, pointerEvents: 'box-only' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  letter: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 12 },
});
