// Lucide draws each dot of these icons as a native view of its own. Every list row has one, so here each is one path.
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { GlyphProps } from './Icon.tsx';

/** Returns the outlines of dots with a radius of 2, on Lucide's grid of 24 by 24. */
function buildDotsPath(xValues: readonly number[], yValues: readonly number[]): string {
  return xValues.flatMap((x) => yValues.map((y) => `M${x - 2} ${y}a2 2 0 0 0 4 0a2 2 0 0 0 -4 0`)).join('');
}

const ELLIPSIS_PATH = buildDotsPath([5, 12, 19], [12]);
const GRIP_PATH = buildDotsPath([9, 15], [5, 12, 19]);

function renderDots(path: string, { size, color, style }: GlyphProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={style}>
      <Path d={path} fill={color} />
    </Svg>
  );
}

export function RowMenuIcon(props: GlyphProps): ReactElement {
  return renderDots(ELLIPSIS_PATH, props);
}

export function GripIcon(props: GlyphProps): ReactElement {
  return renderDots(GRIP_PATH, props);
}
