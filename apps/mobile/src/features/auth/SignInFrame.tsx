import { use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { PaneContext } from '../../ui/screen/pane.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { MIN_TABLET_SIDE, SPACING } from '../../ui/tokens.ts';
import { Headline } from './Headline.tsx';

const FORM_WIDTH = 460;

/** Returns whether the step fills a tablet's window, where the headline has a panel of its own. */
export function useHasHeadlinePanel(): boolean {
  const { width, height } = useWindowDimensions();
  return use(PaneContext) === undefined && Math.min(width, height) >= MIN_TABLET_SIDE;
}

interface SignInFrameProps {
  header: ReactNode;
  footer: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The screen of a sign-in step. On a tablet the form is centered beside or under the headline, with `footer` in it. */
export function SignInFrame({ header, footer, contentStyle, children }: SignInFrameProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const hasPanel = useHasHeadlinePanel();
  const isLandscape = width > height;
  return (
    <View style={[styles.frame, isLandscape && styles.landscapeFrame]}>
      {hasPanel && (
        <View style={[styles.panel, !isLandscape && styles.topPanel]}>
          <Headline isLarge />
        </View>
      )}
      <View style={styles.frame}>
        <Screen
          isScrollable
          header={header}
          footer={!hasPanel && footer}
          contentStyle={[contentStyle, hasPanel && styles.form]}
        >
          {children}
          {hasPanel && <View style={styles.actions}>{footer}</View>}
        </Screen>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  landscapeFrame: { flexDirection: 'row' },
  panel: { flex: 1, alignItems: 'center', backgroundColor: colors.accentMuted },
  topPanel: { flex: 0.75 },
  form: { maxWidth: FORM_WIDTH, justifyContent: 'center', paddingBottom: 2 * SPACING.xxxl },
  actions: { gap: 10, marginTop: SPACING.sm },
}));
