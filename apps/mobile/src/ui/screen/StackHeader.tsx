import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../IconButton.tsx';
import { Text } from '../Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../tokens.ts';
import { useGoBack } from './use-go-back.ts';

interface StackHeaderProps {
  /** The destination of the back button when there is no history. */
  fallbackHref: Href;
  /** A small title, for a screen whose content has no `ScreenTitle`. */
  title?: string;
  /** Plain `IconButton`s. */
  actions?: ReactNode;
}

export function StackHeader({ fallbackHref, title, actions }: StackHeaderProps): ReactElement {
  const translate = useTranslate();
  const goBack = useGoBack(fallbackHref);
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={translate('common.back')} onPress={goBack} />
      <View style={styles.title}>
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
  title: { flex: 1 },
});
