import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../Button.tsx';
import { useAnnouncement } from '../feedback/use-announcement.ts';
import { TextField } from '../forms/TextField.tsx';
import { Text } from '../Text.tsx';
import { createThemedStyles } from '../theme.ts';
import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '../tokens.ts';
import { Backdrop } from './Backdrop.tsx';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Text that the user must type to enable the confirm button. */
  requiredText?: string;
}

/** Removes the differences that a phone keyboard introduces: letter case, smart quotes and spacing. */
function normalizeTypedText(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  requiredText = '',
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const [typedText, setTypedText] = useState('');
  useAnnouncement(title);
  const hasField = requiredText !== '';
  // The buttons stay in view under a long message. With a field they scroll, to leave it room above the keyboard.
  const actions = (
    <View style={styles.actions}>
      <Button
        variant={isDestructive ? 'danger' : 'filled'}
        label={confirmLabel}
        isDisabled={normalizeTypedText(typedText) !== normalizeTypedText(requiredText)}
        onPress={() => onAnswer(true)}
      />
      <Button
        variant="muted"
        label={cancelLabel ?? translate('common.cancel')}
        onPress={() => onAnswer(false)}
      />
    </View>
  );
  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.layer}>
      <KeyboardAvoidingView behavior="padding" style={styles.centeredLayer}>
        <Backdrop onPress={() => onAnswer(false)} />
        <View
          role="alertdialog"
          aria-label={title}
          style={[styles.dialog, { marginVertical: insets.top + SPACING.sm }]}
        >
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            <View style={styles.content}>
              <Text role="heading" preset="title" numberOfLines={4}>
                {title}
              </Text>
              {message ? <Text color="textMuted">{message}</Text> : null}
              {hasField && (
                <TextField
                  label={translate('common.confirm.typeText', { text: requiredText })}
                  value={typedText}
                  onChangeText={setTypedText}
                  placeholder={requiredText}
                  autoCapitalize="none"
                  autoCorrect={false}
                  containerStyle={styles.field}
                />
              )}
            </View>
            {hasField && actions}
          </ScrollView>
          {!hasField && actions}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { flex: 1 },
  centeredLayer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.sm, padding: SPACING.xxl, paddingBottom: SPACING.sm },
  field: { marginTop: SPACING.sm },
  actions: { gap: SPACING.sm, padding: SPACING.xxl, paddingTop: SPACING.md },
}));
