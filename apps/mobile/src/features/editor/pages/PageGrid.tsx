import type { SongPage } from '@setlist/protocol';
import type { FlashListRef } from '@shopify/flash-list';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PageThumbnail } from '../../../components/pages/PageThumbnail.tsx';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { List } from '../../../ui/lists/List.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { MAX_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

const MIN_CELL_WIDTH = 130;
const CELL_PADDING = 10;
const THUMBNAIL_HEIGHT_RATIO = 1.3;

interface PageGridProps {
  pages: SongPage[];
  selectedIndex: number;
  onPagePress: (page: SongPage) => void;
}

export function PageGrid({ pages, selectedIndex, onPagePress }: PageGridProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const gridWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_CELL_WIDTH));
  const width = gridWidth / columnCount - 2 * CELL_PADDING;
  const listRef = useRef<FlashListRef<SongPage>>(null);

  // The toolbar acts on the selected page, so it must be in view.
  useEffect(() => {
    void listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: true });
  }, [selectedIndex]);

  function renderPage({ item: page, index }: { item: SongPage; index: number }): ReactElement {
    const isSelected = index === selectedIndex;
    return (
      <Touchable
        aria-label={translate('pages.page', { pageNumber: index + 1 })}
        accessibilityHint={isSelected ? translate('pages.enlarge') : undefined}
        isSelected={isSelected}
        onPress={() => onPagePress(page)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <PageThumbnail
          page={page}
          pageNumber={index + 1}
          bounds={{ width, height: width * THUMBNAIL_HEIGHT_RATIO }}
        />
        <View style={styles.caption}>
          <Text preset="secondaryStrong" color={isSelected ? 'accent' : 'textMuted'}>
            {index + 1}
          </Text>
          {isSelected && <Icon icon={ZoomIn} size={16} color="accent" />}
        </View>
      </Touchable>
    );
  }

  return (
    <List
      ref={listRef}
      data={pages}
      numColumns={columnCount}
      keyExtractor={(page) => page.id}
      renderItem={renderPage}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
  },
  selectedCell: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
