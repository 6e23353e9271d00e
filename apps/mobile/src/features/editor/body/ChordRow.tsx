import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useEditorLayout } from './use-editor-layout.ts';

interface ChordRowProps {
  symbols: readonly string[];
  onInsert: (symbol: string) => void;
  /** Adds a button that asks for the key, for a song that has none. */
  onPickKey?: () => void;
}

/** The bar of chords at the bottom of the editor, which stays above the keyboard. */
export function ChordRow({ symbols, onInsert, onPickKey }: ChordRowProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const { isKeyboardVisible } = useEditorLayout();
  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom: isKeyboardVisible ? 0 : insets.bottom }]}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
      >
        {onPickKey && (
          <Touchable
            aria-label={translate('sheet.originalKey.set')}
            onPress={onPickKey}
            style={[styles.button, styles.keyButton]}
          >
            <Text preset="secondaryStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {translate('editor.chordRow.pickKey')}
            </Text>
          </Touchable>
        )}
        {symbols.map((symbol) => (
          <Touchable
            key={symbol}
            aria-label={translate('editor.chordRow.insert', { symbol })}
            onPress={() => onInsert(symbol)}
            style={styles.button}
          >
            <Text preset="chord" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {symbol}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      {isKeyboardVisible && (
        <IconButton
          icon={KeyboardOff}
          color="textMuted"
          label={translate('editor.hideKeyboard')}
          onPress={Keyboard.dismiss}
          style={styles.keyboardButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  button: {
    minWidth: 50,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.accentMuted,
  },
  keyButton: { backgroundColor: colors.surfaceMuted },
  keyboardButton: { marginHorizontal: SPACING.xs },
}));
