import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from './theme.ts';
import type { ColorName } from './tokens.ts';

export interface GlyphProps {
  size: number;
  color: string;
  style: StyleProp<ViewStyle>;
}

interface IconProps {
  /** A Lucide icon, or one of dot-icons.tsx. */
  icon: ComponentType<GlyphProps>;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text next to it carries the meaning for screen readers. */
export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} style={styles.glyph} />;
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
