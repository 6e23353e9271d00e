import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';

const MAX_PAGER_WIDTH = 400;

interface ShapePage {
  drawing: ReactElement;
  /** Read by screen readers in place of `drawing`. */
  description: string;
  onPlay: () => void;
}

interface ShapePagerProps {
  pages: readonly ShapePage[];
  /** Gives the drawing the whole row, and moves the buttons beside the counter. */
  isFullWidth?: boolean;
}

/** Shows one of `pages` at a time. Change its `key` to return to the first page. */
export function ShapePager({ pages, isFullWidth = false }: ShapePagerProps): ReactElement {
  const translate = useTranslate();
  const [pageIndex, setPageIndex] = useState(0);
  const page = pages[pageIndex];

  function showPage(index: number): void {
    setPageIndex(index);
    AccessibilityInfo.announceForAccessibility(pages[index]?.description ?? '');
  }

  const drawing = (
    <View accessible role="img" aria-label={page?.description} style={styles.drawing}>
      {page?.drawing}
    </View>
  );
  const caption = (
    <View style={styles.caption}>
      {pages.length > 1 && (
        <Text preset="secondary" color="textMuted" style={styles.counter}>
          {translate('diagrams.shapePosition', { position: pageIndex + 1, count: pages.length })}
        </Text>
      )}
      <IconButton
        icon={Volume2}
        color="accent"
        label={translate('click.hearChord')}
        onPress={() => page?.onPlay()}
      />
    </View>
  );
  if (pages.length === 1) {
    return (
      <View style={styles.pager}>
        {drawing}
        {caption}
      </View>
    );
  }

  return (
    <View style={styles.pager}>
      {isFullWidth && drawing}
      <View style={styles.buttonRow}>
        <IconButton
          icon={ChevronLeft}
          variant="muted"
          label={translate('diagrams.previousShape')}
          isDisabled={pageIndex === 0}
          onPress={() => showPage(pageIndex - 1)}
        />
        {isFullWidth ? caption : drawing}
        <IconButton
          icon={ChevronRight}
          variant="muted"
          label={translate('diagrams.nextShape')}
          isDisabled={pageIndex === pages.length - 1}
          onPress={() => showPage(pageIndex + 1)}
        />
      </View>
      {!isFullWidth && caption}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { width: '100%', maxWidth: MAX_PAGER_WIDTH, alignSelf: 'center', gap: SPACING.xs },
  buttonRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  drawing: { flexShrink: 1, alignItems: 'center' },
  caption: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  counter: { flexShrink: 1, textAlign: 'center' },
});
