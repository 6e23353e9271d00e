import type { SongPage } from '@setlist/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Overlay } from '../../ui/overlay/Overlay.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../ui/tokens.ts';
import { PageViewer } from './PageViewer.tsx';

const SWIPE_OFFSETS: [number, number] = [-24, 24];

interface FullScreenPagesProps {
  pages: SongPage[];
  initialPageIndex: number;
  onClose: () => void;
}

function FullScreenContent({ pages, initialPageIndex, onClose }: FullScreenPagesProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [chosenIndex, setChosenIndex] = useState(initialPageIndex);
  const lastIndex = pages.length - 1;
  const pageIndex = Math.min(chosenIndex, lastIndex);
  const turnPage = (direction: 1 | -1): void => setChosenIndex(Math.max(0, pageIndex + direction));
  const swipe = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: SWIPE_OFFSETS,
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled) turnPage(translationX < 0 ? 1 : -1);
    },
  });

  return (
    <View
      role="dialog"
      aria-label={translate('pages.title')}
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={styles.bar}>
        <IconButton icon={X} label={translate('common.close')} onPress={onClose} />
        <Text
          preset="bodyStrong"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {translate('session.page.position', { pageNumber: pageIndex + 1, pageCount: pages.length })}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={translate('session.page.previous')}
          isDisabled={pageIndex === 0}
          onPress={() => turnPage(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={translate('session.page.next')}
          isDisabled={pageIndex === lastIndex}
          onPress={() => turnPage(1)}
        />
      </View>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.screen}>
          <PageViewer pages={pages} pageIndex={pageIndex} />
        </View>
      </GestureDetector>
    </View>
  );
}

/** Covers the screen with one page at a time, for a closer look. It is open while it is mounted. */
export function FullScreenPages(props: FullScreenPagesProps): ReactElement {
  return (
    <Overlay isActive onRequestClose={props.onClose}>
      <FullScreenContent {...props} />
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceMuted },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  title: { flex: 1, paddingLeft: SPACING.xs },
}));
