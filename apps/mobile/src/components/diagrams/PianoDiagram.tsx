import { getKeyboardLayout, KEYBOARD_SIZE, type PianoKey } from '@setlist/chords';
import type { ReactElement } from 'react';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { useTheme } from '../../ui/theme.ts';
import { FONT_FAMILIES, LIGHT_COLORS } from '../../ui/tokens.ts';

/** The keys keep their colors in the dark theme. */
const WHITE_KEY_COLOR = LIGHT_COLORS.background;
const BLACK_KEY_COLOR = LIGHT_COLORS.text;
const MAX_FONT_SIZE = 14;
const LABEL_BOTTOM_MARGIN = 10;

interface PianoDiagramProps {
  pressedKeys: readonly PianoKey[];
  /** Defaults to the parent's width. */
  width?: number;
}

/** Draws a keyboard with each of `pressedKeys` filled and named. */
export function PianoDiagram({ pressedKeys, width }: PianoDiagramProps): ReactElement {
  const { colors } = useTheme();
  const namesByPitch = new Map(pressedKeys.map((key) => [key.pitch, key.name]));

  return (
    <Svg
      width={width ?? '100%'}
      height={((width ?? KEYBOARD_SIZE.width) * KEYBOARD_SIZE.height) / KEYBOARD_SIZE.width}
      viewBox={`0 0 ${KEYBOARD_SIZE.width} ${KEYBOARD_SIZE.height}`}
    >
      {getKeyboardLayout([...namesByPitch.keys()]).map(({ pitch, isBlack, ...rectangle }) => {
        const name = namesByPitch.get(pitch);
        const releasedColor = isBlack ? BLACK_KEY_COLOR : WHITE_KEY_COLOR;
        return (
          <G key={pitch}>
            <Rect
              {...rectangle}
              rx={3}
              fill={name ? colors.accent : releasedColor}
              stroke={BLACK_KEY_COLOR}
              strokeWidth={isBlack ? 2 : 1}
            />
            {name !== undefined && (
              <Text
                x={rectangle.x + rectangle.width / 2}
                y={rectangle.height - LABEL_BOTTOM_MARGIN}
                textAnchor="middle"
                fontFamily={FONT_FAMILIES.bold}
                fontSize={Math.min(MAX_FONT_SIZE, rectangle.width * 0.58)}
                fill={colors.onAccent}
              >
                {name}
              </Text>
            )}
          </G>
        );
      })}
      <Line x1={0} x2={KEYBOARD_SIZE.width} y1={2} y2={2} stroke={colors.textMuted} strokeWidth={4} />
    </Svg>
  );
}
