import type { ParsedLine } from '@setlist/chords';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { ChordSheet } from '../../../components/chord-sheet/ChordSheet.tsx';
import { getOffsetOfLinePosition } from '../../../components/chord-sheet/layout/sheet-position.ts';
import { useSheetLayout } from '../../../components/chord-sheet/use-sheet-layout.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useEditorLayout } from './use-editor-layout.ts';

const FONT_SIZE = 17;
const MIN_HEIGHT = 96;

interface PreviewProps {
  lines: readonly ParsedLine[];
  cursorLineIndex: number;
}

/** Keeps the line that has the cursor near its middle. */
function ScrollingPreview({ lines, cursorLineIndex }: PreviewProps): ReactElement {
  const translate = useTranslate();
  const { width: windowWidth } = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: windowWidth - 2 * SCREEN_MARGIN, height: 0 });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const layout = useSheetLayout({ lines, fontSize: FONT_SIZE, width });
  const scrollOffset = Math.max(0, getOffsetOfLinePosition(layout, cursorLineIndex) - height / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset, scrollRef]);

  return (
    <ChordSheet
      testID="editor-preview"
      layout={layout}
      viewportHeight={Math.max(height, MIN_HEIGHT)}
      scrollRef={scrollRef}
      highlightsFlags
      nestedScrollEnabled
      footer={
        layout.rows.length === 0 && (
          <Text preset="secondary" color="textMuted">
            {translate('editor.preview.empty')}
          </Text>
        )
      }
      contentContainerStyle={styles.previewContent}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    />
  );
}

/** The rendered sheet. On a phone it starts collapsed, which leaves the height to the text. */
export function PreviewPane({
  lines,
  cursorLineIndex,
  action,
}: PreviewProps & { action: ReactNode }): ReactElement {
  const translate = useTranslate();
  const { isWide } = useEditorLayout();
  const [isOpenByChoice, setIsOpenByChoice] = useState(false);
  const isOpen = isWide || isOpenByChoice;
  const title = (
    <Text preset="overline" color="textMuted">
      {translate('editor.preview')}
    </Text>
  );
  return (
    <View style={isWide ? styles.sidePane : isOpen && styles.openPane}>
      <View style={styles.header}>
        {isWide ? (
          title
        ) : (
          <Touchable aria-expanded={isOpen} onPress={() => setIsOpenByChoice(!isOpen)} style={styles.toggle}>
            {title}
            <Icon icon={isOpen ? ChevronDown : ChevronUp} size={16} color="textMuted" />
          </Touchable>
        )}
        {action}
      </View>
      {isOpen && (
        <View style={styles.previewFrame}>
          <ScrollingPreview lines={lines} cursorLineIndex={cursorLineIndex} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  openPane: { flexGrow: 1 },
  sidePane: { flex: 1 },
  previewFrame: { height: MIN_HEIGHT, flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: SPACING.lg,
  },
  previewContent: { paddingBottom: SPACING.lg },
});
