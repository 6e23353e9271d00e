import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme.ts';
import { READABLE_WIDTH, SCREEN_MARGIN, SPACING } from '../tokens.ts';

/** The space kept under the caret, enough for the rest of a field and its error. */
const CARET_CLEARANCE = 56;

interface ScreenProps {
  header?: ReactNode;
  /** Actions that stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Scrolls the content and keeps the focused field visible. Leave it off around a `List`. */
  isScrollable?: boolean;
  /** Removes the margin and the width limit of the content. */
  isFullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  isFullWidth = false,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const columnStyle = !isFullWidth && styles.column;
  const footerBar = footer ? (
    <View style={[styles.footerBar, { paddingBottom: bottomInset }]}>
      <View
        style={[styles.column, styles.footer]}
        onLayout={isScrollable ? (event) => setFooterHeight(event.nativeEvent.layout.height) : undefined}
      >
        {footer}
      </View>
    </View>
  ) : null;
  const headerBar = <View style={!isFullWidth && READABLE_WIDTH}>{header}</View>;
  const screenStyle = [
    styles.screen,
    { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
  ];

  // Not a disabled KeyboardAvoidingView: one that is disabled while the keyboard is open keeps its padding.
  if (isScrollable) {
    return (
      <View style={screenStyle}>
        {headerBar}
        <KeyboardAwareScrollView
          bottomOffset={CARET_CLEARANCE + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            columnStyle,
            { paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
      </View>
    );
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={screenStyle}
    >
      {headerBar}
      <View style={[styles.fixedContent, columnStyle, contentStyle]}>{children}</View>
      {footerBar}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...READABLE_WIDTH, paddingHorizontal: SCREEN_MARGIN },
  fixedContent: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  footerBar: { backgroundColor: colors.background },
  footer: { gap: 10, paddingVertical: SPACING.md },
}));
