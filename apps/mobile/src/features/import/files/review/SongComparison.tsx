import { parseSheet } from '@setlist/chords';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SheetPreview } from '../../../../components/chord-sheet/SheetPreview.tsx';
import { useTranslate } from '../../../../i18n/use-translate.ts';
import { SegmentedControl } from '../../../../ui/forms/SegmentedControl.tsx';
import { List } from '../../../../ui/lists/List.tsx';
import { SectionHeader } from '../../../../ui/lists/SectionHeader.tsx';
import { SCREEN_MARGIN, SPACING } from '../../../../ui/tokens.ts';
import { DraftChips } from '../../DraftChips.tsx';
import type { SongCandidate } from '../import-review.ts';
import { countOriginalPages, OriginalPage } from './OriginalPage.tsx';
import type { PdfPreviewer } from './pdf-previewer.ts';

const MIN_SIDE_BY_SIDE_WIDTH = 700;
/** The height of an A4 page for its width. A stored page has its own. */
const A4_ASPECT_RATIO = Math.SQRT2;

interface SongComparisonProps {
  candidate: SongCandidate;
  previewer: PdfPreviewer;
  /** Scrolls with the first pane. */
  notices: ReactNode;
}

function SheetPane({ candidate: { song }, notices }: SongComparisonProps): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sheet}>
      {notices}
      <DraftChips draft={song} />
      <SheetPreview lines={parseSheet(song.body)} />
    </ScrollView>
  );
}

function PagesPane({ candidate, previewer, notices }: SongComparisonProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [firstPage] = candidate.song.pages ?? [];
  const aspectRatio = firstPage ? firstPage.height / firstPage.width : A4_ASPECT_RATIO;
  const bounds = { width, height: width * aspectRatio };
  return (
    <View style={styles.pane} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <List
        tabIndex={0}
        data={width > 0 ? range(countOriginalPages(candidate)) : []}
        extraData={width}
        // The default first batch would render twelve pages.
        overrideProps={undefined}
        ListHeaderComponent={<View style={styles.pagesHeader}>{notices}</View>}
        renderItem={({ item: index }) => (
          <View style={styles.page}>
            <OriginalPage candidate={candidate} index={index} bounds={bounds} previewer={previewer} />
          </View>
        )}
      />
    </View>
  );
}

/** The sheet that was read and the pages that it came from: side by side on a wide screen, and else one at a time. */
export function SongComparison(props: SongComparisonProps): ReactElement {
  const { candidate } = props;
  const translate = useTranslate();
  const { width: windowWidth } = useWindowDimensions();
  const [showsPages, setShowsPages] = useState(candidate.content === 'pages');
  const sheetLabel = translate('pages.view.text');
  const pagesLabel = translate('import.review.originalPages');

  if (countOriginalPages(candidate) === 0) return <SheetPane {...props} />;
  if (candidate.song.body === '') return <PagesPane {...props} />;
  if (windowWidth >= MIN_SIDE_BY_SIDE_WIDTH) {
    return (
      <View style={styles.columns}>
        <View style={styles.pane}>
          <SectionHeader title={sheetLabel} />
          <SheetPane {...props} />
        </View>
        <View style={styles.pane}>
          <SectionHeader title={pagesLabel} />
          <PagesPane {...props} notices={null} />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.pane}>
      <SegmentedControl
        label={translate('pages.view')}
        options={[
          { value: false, label: sheetLabel },
          { value: true, label: pagesLabel },
        ]}
        value={showsPages}
        onChange={setShowsPages}
        style={styles.choice}
      />
      {showsPages ? <PagesPane {...props} notices={null} /> : <SheetPane {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SCREEN_MARGIN },
  pane: { flex: 1 },
  choice: { marginTop: SPACING.xs },
  sheet: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  pagesHeader: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  page: { paddingTop: SPACING.sm },
});
