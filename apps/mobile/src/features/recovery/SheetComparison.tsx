import { buildDisplayLines, parseSheet } from '@setlist/chords';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { compareSheets } from '../../components/chord-sheet/compare-sheets.ts';
import { getDisplayNames } from '../../components/chord-sheet/use-sheet-layout.ts';
import { describeSheetKey } from '../../components/keys/capo-choices.ts';
import type { Conflict } from '../../data/sync/conflict-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { COMPARISON_MARGIN, ComparisonRow } from './ComparisonRow.tsx';
import { HunkRow } from './HunkRow.tsx';

const COLUMN_TITLES_INDEX = 1;

export function SheetComparison({ conflict: { song, otherSheet } }: { conflict: Conflict }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const options = getDisplayNames(translate);
  const hunks = compareSheets(
    buildDisplayLines(parseSheet(song.body), options),
    buildDisplayLines(parseSheet(otherSheet.body), options),
  );
  const keys = { current: describeSheetKey(song, translate), other: describeSheetKey(otherSheet, translate) };
  const isKeyDifferent = keys.current !== keys.other;
  const differenceCount = hunks.filter((hunk) => hunk.isDifferent).length + Number(isKeyDifferent);

  return (
    <ScrollView
      stickyHeaderIndices={[COLUMN_TITLES_INDEX]}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View style={styles.summary}>
        <Text role="heading" preset="title" numberOfLines={2}>
          {song.title}
        </Text>
        <Text preset="secondary" color="textMuted">
          {translate('recovery.conflict.differenceCount', { count: differenceCount })}
        </Text>
      </View>
      <View style={styles.columnTitles}>
        <ComparisonRow
          renderCell={(side) => (
            <Text preset="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {translate(`recovery.conflict.${side}`)}
            </Text>
          )}
        />
      </View>
      <View style={styles.keys}>
        <ComparisonRow
          isDifferent={isKeyDifferent}
          renderCell={(side) => (
            <Text preset="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {keys[side]}
            </Text>
          )}
        />
      </View>
      {hunks.map((hunk, index) => (
        <HunkRow key={index} hunk={hunk} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: COMPARISON_MARGIN, paddingBottom: SPACING.lg },
  summary: { gap: 2, paddingHorizontal: SCREEN_MARGIN - COMPARISON_MARGIN, paddingVertical: SPACING.sm },
  columnTitles: {
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  keys: { paddingVertical: SPACING.sm },
}));
