import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Linking, StyleSheet, View } from 'react-native';

import { dismissPlainToasts } from '../feedback/toast.ts';
import { useBackButton } from '../screen/use-back-button.ts';
import { ThemeContext, useTheme } from '../theme.ts';

interface OverlayStack {
  topOverlayId: string | undefined;
  /** Pushes `overlayId` and returns the function that removes it. */
  registerOverlay: (overlayId: string) => () => void;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Renders overlays above `children`, and hides everything but the top overlay from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  function registerOverlay(overlayId: string): () => void {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }

  const topOverlayId = overlayIds.at(-1);
  const overlayStack = { topOverlayId, registerOverlay };

  return (
    <OverlayStackContext value={overlayStack}>
      <PortalProvider>
        <View aria-hidden={topOverlayId !== undefined} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps {
  /** False during the exit animation, when the overlay is visible but takes no input. */
  isActive: boolean;
  /** Called for Android's back button, VoiceOver's escape gesture and an incoming link. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer in the `OverlayHost`, with the theme of its caller. React Native's `Modal` is not used
 * because iOS cannot present a second one, a picker or a share sheet while the first is closing.
 */
export function Overlay({ isActive, onRequestClose, children }: OverlayProps): ReactElement {
  const overlayStack = useContext(OverlayStackContext);
  if (!overlayStack) throw new Error('Overlay must be rendered inside UiProvider');
  const { topOverlayId, registerOverlay } = overlayStack;
  const overlayId = useId();
  const theme = useTheme();
  useBackButton(isActive, onRequestClose);

  useEffect(
    () => (isActive ? registerOverlay(overlayId) : undefined),
    [isActive, overlayId, registerOverlay],
  );

  // An incoming link or share opens another screen, which the overlay would cover.
  const handleIncomingUrl = useEffectEvent(onRequestClose);
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = Linking.addEventListener('url', () => handleIncomingUrl());
    return () => subscription.remove();
  }, [isActive]);

  // An earlier toast would cover the buttons of an opening overlay.
  useEffect(() => {
    if (isActive) dismissPlainToasts();
  }, [isActive]);

  // The keyboard would cover an opening overlay and outlive a closing one.
  useEffect(() => Keyboard.dismiss(), [isActive]);

  return (
    <Portal name={overlayId}>
      <ThemeContext key={overlayId} value={theme}>
        <View
          aria-hidden={overlayId !== topOverlayId}
          collapsable={false}
          onAccessibilityEscape={onRequestClose}
          style={[StyleSheet.absoluteFill, !isActive && styles.inactiveLayer]}
        >
          {children}
        </View>
      </ThemeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inactiveLayer: { pointerEvents: 'none' },
});
