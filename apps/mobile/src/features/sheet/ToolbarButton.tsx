import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

/** The labels have only one touch target to grow in. */
export const LABEL_FONT_SCALE_LIMIT = 1.1;

interface ToolbarButtonProps extends Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> {
  caption: string | undefined;
  /** Puts `caption` before the symbol in reading order, to match an accessible name such as "Key G". */
  isCaptionReadFirst?: boolean;
  isHighlighted?: boolean;
  /** The symbol above `caption`. */
  children: ReactNode;
}

export function ToolbarButton({
  caption,
  isCaptionReadFirst,
  isHighlighted,
  children,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        isCaptionReadFirst && styles.reversedButton,
        isHighlighted && styles.highlightedButton,
      ]}
    >
      {!isCaptionReadFirst && children}
      {caption !== undefined && (
        <Text
          preset="caption"
          color={isHighlighted ? 'accent' : 'textMuted'}
          maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
      {isCaptionReadFirst && children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  reversedButton: { flexDirection: 'column-reverse' },
  highlightedButton: { backgroundColor: colors.accentMuted },
  caption: { fontSize: 10, lineHeight: 13 },
}));
