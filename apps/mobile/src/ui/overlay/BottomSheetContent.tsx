import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../i18n/use-translate.ts';
import type { Action } from '../action.ts';
import { Button } from '../Button.tsx';
import { useAnnouncement } from '../feedback/use-announcement.ts';
import { IconButton } from '../IconButton.tsx';
import { Text } from '../Text.tsx';
import { SCREEN_MARGIN, SPACING, type ColorName } from '../tokens.ts';

export interface BottomSheetContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  headerAction?: Action;
  /** `IconButton`s before the close button. */
  headerButtons?: ReactNode;
  /** "content" is as tall as its children and scrolls. "list" is nearly full height, for a `List` child. */
  layout?: 'content' | 'list';
  /** Buttons under the children. They stay in view in the "list" layout. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheetContent({
  title,
  titleColor,
  subtitle,
  headerAction,
  headerButtons,
  layout,
  footer,
  onClose,
  children,
}: BottomSheetContentProps): ReactElement {
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  useAnnouncement(title);
  const padding = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SPACING.lg };
  const content = (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" preset="title" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text preset="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {headerAction && <Button variant="text" size="compact" {...headerAction} style={styles.action} />}
        {headerButtons}
        <IconButton
          icon={X}
          color="textMuted"
          label={translate('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      {children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
  if (layout === 'list') {
    // The sheet has no height in its first layout pass. Without `maxHeight` a list would render every row.
    return (
      <View
        role="dialog"
        aria-label={title}
        style={[styles.listLayout, { maxHeight: windowHeight }, padding, !footer && styles.noBottomPadding]}
      >
        {content}
      </View>
    );
  }
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View role="dialog" aria-label={title} style={padding}>
        {content}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs, paddingBottom: SPACING.xs },
  titles: { flex: 1, paddingVertical: SPACING.sm },
  action: { maxWidth: '40%' },
  closeButton: { marginRight: -SPACING.md },
  footer: { gap: 10, paddingTop: SPACING.md },
  listLayout: { flex: 1 },
  noBottomPadding: { paddingBottom: 0 },
});
