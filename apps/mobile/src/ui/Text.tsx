import { Children, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useAnnouncement } from './feedback/use-announcement.ts';
import { useTheme } from './theme.ts';
import { FONT_SCALE_LIMIT, TEXT_PRESETS, type ColorName, type TextPreset } from './tokens.ts';

/** At 200%, one word of a title would be wider than a small phone. */
const TITLE_FONT_SCALE_LIMITS: Partial<Record<TextPreset, number>> = { largeTitle: 1.25, title: 1.6 };

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
}

/** Implements `aria-live` for plain text, since React Native's `Text` ignores it and iOS has no live regions. */
function LiveText(props: NativeTextProps): ReactElement {
  useAnnouncement(Children.toArray(props.children).join(''), { skipsMount: props.role !== 'alert' });
  return <NativeText {...props} />;
}

export function Text({ preset = 'body', color = 'text', style, ...textProps }: TextProps): ReactElement {
  const { colors } = useTheme();
  const Component = textProps['aria-live'] ? LiveText : NativeText;
  return (
    <Component
      maxFontSizeMultiplier={TITLE_FONT_SCALE_LIMITS[preset] ?? FONT_SCALE_LIMIT}
      style={[presetStyles[preset], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const presetStyles = StyleSheet.create(TEXT_PRESETS);
