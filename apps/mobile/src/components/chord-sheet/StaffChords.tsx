import type { MonospaceLine } from '@setlist/chords';
import { Fragment, type ReactElement } from 'react';
import { Text, View, type Insets } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { MONOSPACE_WIDTH_RATIO, TABLATURE_PADDING, type SheetMetrics } from './layout/sheet-metrics.ts';
import type { RowOptions } from './row-options.ts';

interface StaffChordsProps {
  symbols: NonNullable<MonospaceLine['symbols']>;
  options: RowOptions;
}

/** The target grows rightwards and over the staff, so that it never covers the previous chord. */
function getHitSlop(name: string, { tablature }: SheetMetrics): Insets {
  const columnWidth = tablature.fontSize * MONOSPACE_WIDTH_RATIO;
  return {
    left: columnWidth,
    right: Math.max(0, MIN_TOUCH_SIZE - (name.length + 1) * columnWidth),
    top: TABLATURE_PADDING,
    bottom: Math.max(0, MIN_TOUCH_SIZE - TABLATURE_PADDING - tablature.lineHeight),
  };
}

/** The chord line above a staff, in the staff's columns. Each chord opens its diagram. */
export function StaffChords({ symbols, options }: StaffChordsProps): ReactElement {
  const { metrics, styles, onChordPress } = options;

  function renderText(text: string): ReactElement {
    return (
      <Text allowFontScaling={false} style={[styles.tablature, styles.tablatureChords]}>
        {text}
      </Text>
    );
  }

  return (
    <View style={[styles.horizontal, styles.chordButton]}>
      {symbols.map(({ symbol: { chord }, name, column }, index) => {
        const previous = symbols[index - 1];
        const gapLength = column - (previous ? previous.column + previous.name.length : 0);
        return (
          <Fragment key={column}>
            {renderText('\u00a0'.repeat(gapLength))}
            {chord && onChordPress ? (
              <Touchable
                style={styles.chordButton}
                hitSlop={getHitSlop(name, metrics)}
                onPress={() => onChordPress(chord)}
              >
                {renderText(name)}
              </Touchable>
            ) : (
              renderText(name)
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
