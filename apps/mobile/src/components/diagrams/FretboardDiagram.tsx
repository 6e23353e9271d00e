import {
  FRETBOARD_SIZE,
  getFretboardLayout,
  UNKNOWN_FINGER,
  type Fingering,
  type FretboardLayout,
} from '@setlist/chords';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { useTheme } from '../../ui/theme.ts';
import { FONT_FAMILIES } from '../../ui/tokens.ts';

const FINGER_RADIUS = 12;
const MARKER_RADIUS = 5.5;
const MARKER_Y = 9;
const FONT_SIZE = 18;
/** Distance from the vertical center of a digit to its baseline. */
const BASELINE_OFFSET = 6.5;

interface FretboardDiagramProps {
  fingering: Fingering;
  isLeftHanded?: boolean;
  /** The height follows from the aspect ratio. */
  width?: number;
}

/** Draws one shape. It has no accessibility label, so a caller that shows it as information adds one. */
export function FretboardDiagram({
  fingering,
  isLeftHanded = false,
  width = FRETBOARD_SIZE.width,
}: FretboardDiagramProps): ReactElement {
  const layout = getFretboardLayout(fingering, isLeftHanded);
  return (
    <Svg
      width={width}
      height={(width * FRETBOARD_SIZE.height) / FRETBOARD_SIZE.width}
      viewBox={`0 0 ${FRETBOARD_SIZE.width} ${FRETBOARD_SIZE.height}`}
    >
      <Grid fingering={fingering} layout={layout} />
      <PositionMarker layout={layout} />
      <StringMarkers fingering={fingering} layout={layout} />
      <Fingers fingering={fingering} layout={layout} />
    </Svg>
  );
}

interface LayerProps {
  fingering: Fingering;
  layout: FretboardLayout;
}

function Grid({ fingering, layout }: LayerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G stroke={colors.textMuted} strokeWidth={1.5} strokeLinecap="round">
      {layout.fretWireYs.map((y) => (
        <Line key={y} x1={layout.left} x2={layout.right} y1={y} y2={y} strokeOpacity={0.5} />
      ))}
      {fingering.frets.map((_, stringIndex) => {
        const x = layout.getStringX(stringIndex);
        return <Line key={stringIndex} x1={x} x2={x} y1={layout.top} y2={layout.bottom} />;
      })}
    </G>
  );
}

/** Draws the nut, or the number of the start fret for a shape higher up the neck. */
function PositionMarker({ layout }: Pick<LayerProps, 'layout'>): ReactElement {
  const { colors } = useTheme();
  const { startFret, left, right, top } = layout;
  if (startFret === 1) {
    return (
      <Line
        x1={left}
        x2={right}
        y1={top}
        y2={top}
        stroke={colors.text}
        strokeWidth={6}
        strokeLinecap="round"
      />
    );
  }
  return (
    <Text
      x={left - FINGER_RADIUS - 2}
      y={layout.getFretY(startFret) + BASELINE_OFFSET}
      textAnchor="end"
      fontFamily={FONT_FAMILIES.bold}
      fontSize={FONT_SIZE}
      fill={colors.text}
    >
      {startFret}
    </Text>
  );
}

/** Draws a circle over each open string and a cross over each muted one. */
function StringMarkers({ fingering, layout }: LayerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G stroke={colors.textMuted} strokeWidth={1.75} strokeLinecap="round" fill="none">
      {fingering.frets.map((fret, stringIndex) => {
        const x = layout.getStringX(stringIndex);
        if (fret === 0) return <Circle key={stringIndex} cx={x} cy={MARKER_Y} r={MARKER_RADIUS} />;
        if (fret === null)
          return <Path key={stringIndex} d={`M${x} ${MARKER_Y} m-5 -5 l10 10 m0 -10 l-10 10`} />;
        return null;
      })}
    </G>
  );
}

/** Draws each finger as a rounded rectangle over its strings, which is a circle for one string. */
function Fingers({ fingering, layout }: LayerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      {fingering.fingerPositions.map(({ finger, fret, firstStringIndex, lastStringIndex }) => {
        const firstX = layout.getStringX(firstStringIndex);
        const lastX = layout.getStringX(lastStringIndex);
        const y = layout.getFretY(fret);
        return (
          <G key={firstStringIndex}>
            <Rect
              x={Math.min(firstX, lastX) - FINGER_RADIUS}
              y={y - FINGER_RADIUS}
              width={Math.abs(lastX - firstX) + 2 * FINGER_RADIUS}
              height={2 * FINGER_RADIUS}
              rx={FINGER_RADIUS}
              fill={colors.accent}
            />
            <Text
              x={(firstX + lastX) / 2}
              y={y + BASELINE_OFFSET}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.bold}
              fontSize={FONT_SIZE}
              fill={colors.onAccent}
            >
              {finger === UNKNOWN_FINGER ? '' : finger}
            </Text>
          </G>
        );
      })}
    </G>
  );
}
