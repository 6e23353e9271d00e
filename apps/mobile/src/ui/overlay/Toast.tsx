import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../Button.tsx';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { DARK_THEME, ThemeContext } from '../theme.ts';
import { DARK_COLORS, FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '../tokens.ts';

/** Clears a tab bar with its sync notice, a footer or the sheet toolbar. */
const BOTTOM_BAR_CLEARANCE = 108;
const TOAST_ANIMATION = { enter: FadeIn.duration(150), exit: FadeOut.duration(150) };

export interface ToastProps {
  message: string;
  /** What `message` is about, shown above it. */
  subject?: string;
  isError?: boolean;
  onUndo?: () => void;
  /** Replaces the label "Undo". */
  undoLabel?: string;
}

export function Toast({ message, subject, isError = false, onUndo, undoLabel }: ToastProps): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.container}>
      <View style={styles.toast}>
        {isError && <Icon icon={TriangleAlert} size={20} color="danger" />}
        <View style={styles.text}>
          {subject && (
            <Text preset="secondaryStrong" numberOfLines={2}>
              {subject}
            </Text>
          )}
          <Text role={isError ? 'alert' : 'status'} preset={subject ? 'secondary' : 'secondaryStrong'}>
            {message}
          </Text>
        </View>
        {onUndo && (
          <Button
            variant="text"
            size="compact"
            label={undoLabel ?? translate('common.undo')}
            onPress={onUndo}
          />
        )}
      </View>
    </View>
  );
}

/** Shows toasts above the bottom bars and the keyboard. They are dark in both themes. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  // sonner-native keeps its toasts and their timers in a module-level store that outlives the host.
  useEffect(() => () => void toast.dismiss(), []);

  return (
    <ThemeContext value={DARK_THEME}>
      <Toaster
        // The native overlay is modal for VoiceOver, which would hide the screen for as long as a toast shows.
        fullWindowOverlay={false}
        position="bottom-center"
        animation={TOAST_ANIMATION}
        offset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_BAR_CLEARANCE}
        visibleToasts={2}
        gap={SPACING.sm}
        swipeToDismissDirection="left"
      />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SCREEN_MARGIN },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 440,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: DARK_COLORS.surfaceRaised,
    borderRadius: RADIUS.button,
    backgroundColor: DARK_COLORS.surfaceMuted,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
});
