import type { DisplayLine } from '@setlist/chords';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Hunk } from '../../components/chord-sheet/compare-sheets.ts';
import { layOutSheet } from '../../components/chord-sheet/layout/lay-out-sheet.ts';
import { SheetRows } from '../../components/chord-sheet/SheetRows.tsx';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ComparisonRow, useCellWidth } from './ComparisonRow.tsx';

const FONT_SIZE = 14;
const MIN_COLLAPSED_LINE_COUNT = 4;

function SheetLines({ lines }: { lines: DisplayLine[] }): ReactElement {
  const translate = useTranslate();
  const width = useCellWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE_LIMIT);
  const layout = layOutSheet(lines, { width, fontSize: FONT_SIZE, fontScale });
  if (lines.some((line) => line.kind !== 'gap')) {
    return <SheetRows layout={layout} startIndex={0} endIndex={layout.rows.length} />;
  }
  return (
    <Text preset="secondary" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
      {lines.length === 0 && translate('recovery.conflict.missingLines')}
    </Text>
  );
}

/** Shows both versions of `hunk`. A long run of equal lines shows only its last line until it is expanded. */
export function HunkRow({ hunk }: { hunk: Hunk }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const { isDifferent, current: lines } = hunk;

  if (isDifferent || isExpanded || lines.length < MIN_COLLAPSED_LINE_COUNT) {
    return (
      <ComparisonRow isDifferent={isDifferent} renderCell={(side) => <SheetLines lines={hunk[side]} />} />
    );
  }
  const hiddenLineCount = lines.slice(0, -1).filter((line) => line.kind !== 'gap').length;
  return (
    <>
      <Touchable onPress={() => setIsExpanded(true)} style={styles.expander}>
        <View style={styles.divider} />
        <Icon icon={ChevronsUpDown} size={16} color="textMuted" />
        <Text preset="secondary" color="textMuted" style={styles.expanderLabel}>
          {translate('recovery.conflict.showEqualLines', { count: hiddenLineCount })}
        </Text>
        <View style={styles.divider} />
      </Touchable>
      <ComparisonRow renderCell={() => <SheetLines lines={lines.slice(-1)} />} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  expander: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  expanderLabel: { flexShrink: 1 },
  divider: { flex: 1, height: 1, backgroundColor: colors.border },
}));
