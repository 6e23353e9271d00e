import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../IconButton.tsx';
import { Text } from '../Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SCREEN_MARGIN, SPACING } from '../tokens.ts';
import { PaneContext } from './pane.ts';
import { useGoBack } from './use-go-back.ts';

interface StackHeaderProps {
  /** The destination of the back button when there is no history. */
  fallbackHref: Href;
  /** A small title, for a screen whose content has no `ScreenTitle`. */
  title?: string;
  /** A `ScreenTitle` in the row of the actions, for a wide pane. */
  largeTitle?: ReactNode;
  /** Plain `IconButton`s. */
  actions?: ReactNode;
}

export function StackHeader({ fallbackHref, title, largeTitle, actions }: StackHeaderProps): ReactElement {
  const translate = useTranslate();
  const goBack = useGoBack(fallbackHref);
  const listToggle = use(PaneContext)?.listToggle;
  return (
    <View style={[styles.header, largeTitle ? styles.largeHeader : null]}>
      {!listToggle && <IconButton icon={ChevronLeft} label={translate('common.back')} onPress={goBack} />}
      <View style={[styles.title, listToggle && styles.leadingTitle]}>
        {largeTitle}
        {title ? (
          <Text
            role="heading"
            preset="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {listToggle && (
        <IconButton
          icon={listToggle.isListHidden ? Minimize2 : Maximize2}
          label={translate(listToggle.isListHidden ? 'panes.showList' : 'panes.hideList')}
          onPress={listToggle.onPress}
        />
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  largeHeader: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: SCREEN_MARGIN - SPACING.sm },
});
