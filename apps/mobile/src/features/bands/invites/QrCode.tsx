import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { LIGHT_COLORS, RADIUS } from '../../../ui/tokens.ts';

/** The margin that the QR code standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Returns an SVG path with a unit square for each dark module. */
function buildModulePath(modules: boolean[][]): string {
  return modules.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
}

interface QrCodeProps {
  text: string;
  size: number;
  label: string;
}

/** Dark on light in both themes, because some scanners do not read an inverted code. */
export function QrCode({ text, size, label }: QrCodeProps): ReactElement {
  const { data: modules, size: moduleCount } = encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE });
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={buildModulePath(modules)} fill={LIGHT_COLORS.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: LIGHT_COLORS.border,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
