import { getRotatedSize, type SongPage } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { List } from '../../ui/lists/List.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { FullScreenPages } from './FullScreenPages.tsx';
import { fitSize } from './page-layout.ts';
import { PageThumbnail } from './PageThumbnail.tsx';

interface PageListProps {
  pages: SongPage[];
  /** The width of a page. */
  width: number;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A scrolling column of pages, of which only those near the screen are in memory. A tap opens one in full screen. */
export function PageList({ pages, width, header, footer }: PageListProps): ReactElement {
  const translate = useTranslate();
  const [openPageIndex, setOpenPageIndex] = useState<number>();

  function renderPage({ item: page, index }: { item: SongPage; index: number }): ReactElement {
    const bounds = fitSize(getRotatedSize(page), { width, height: Infinity });
    return (
      <Touchable
        accessibilityHint={translate('pages.enlarge')}
        onPress={() => setOpenPageIndex(index)}
        style={styles.row}
      >
        <PageThumbnail page={page} pageNumber={index + 1} bounds={bounds} />
        {pages.length > 1 && (
          <Text aria-hidden preset="caption" color="textMuted">
            {translate('session.page.position', { pageNumber: index + 1, pageCount: pages.length })}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <>
      <List
        testID="page-list"
        data={pages}
        keyExtractor={(page) => page.id}
        renderItem={renderPage}
        // The default first batch would decode twelve pages.
        overrideProps={undefined}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {openPageIndex !== undefined && (
        <FullScreenPages
          pages={pages}
          initialPageIndex={openPageIndex}
          onClose={() => setOpenPageIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', gap: 6, paddingBottom: SPACING.lg } });
