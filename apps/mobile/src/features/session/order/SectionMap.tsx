import { LIMITS } from '@setlist/protocol';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

import {
  appendRepeatCount,
  getSectionTitle,
  getShortTitles,
} from '../../../components/section-order/section-labels.ts';
import type { QueueSong } from '../../../data/session/queue-items.ts';
import { orderSong } from '../../../data/songs/order-song.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { createThemedStyles } from '../../../ui/theme.ts';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { BarText } from '../controls/BarText.tsx';
import { useLineRange } from '../state/line-range-store.ts';
import { getLeaderLineRange } from '../state/stage-state.ts';
import type { StageController } from '../state/use-stage.ts';
import { findCurrentSectionIndex } from './current-section.ts';

const MIN_SECTION_COUNT = 2;
/** The map scrolls so that this much of it shows before the current section. */
const LEADING_WIDTH = 3 * MIN_TOUCH_SIZE;
const CHIP_INSET = 2;

function SectionChips({
  stage,
  song,
  item,
}: {
  stage: StageController;
  song: SongRow;
  item: QueueSong;
}): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslate();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Record<number, number>>({});
  const { playedSections } = orderSong(song, item);
  const { lineRangeStore } = stage;
  const leaderPosition = getLeaderLineRange(stage)?.start;
  const currentIndex = useLineRange(lineRangeStore, (range) =>
    findCurrentSectionIndex(playedSections, range, lineRangeStore.getJumpPosition() ?? leaderPosition),
  );
  const currentOffset = offsetsByIndex[currentIndex] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, currentOffset - LEADING_WIDTH) });
  }, [currentOffset]);

  if (playedSections.length < MIN_SECTION_COUNT || playedSections.length > LIMITS.sectionsPerOrder)
    return null;
  const shortTitles = getShortTitles([...new Set(playedSections.map(({ section }) => section))], translate);
  const getChipText = (name: string, repeatCount: number): string =>
    appendRepeatCount(shortTitles.get(name) ?? name, repeatCount);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="toolbar"
      aria-label={translate('order.map')}
      showsHorizontalScrollIndicator={false}
      style={styles.map}
      contentContainerStyle={styles.content}
    >
      {playedSections.map(({ section, repeatCount, startIndex }, index) => (
        <Touchable
          key={index}
          aria-label={`${getChipText(section.name, repeatCount)}, ${getSectionTitle(section, translate)}`}
          isSelected={index === currentIndex}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByIndex((offsets) => ({ ...offsets, [index]: layout.x }))
          }
          onPress={() => stage.jumpToLine(startIndex)}
          style={styles.target}
        >
          <View style={[styles.chip, index === currentIndex && styles.currentChip]}>
            <BarText preset="secondaryStrong" color={index === currentIndex ? 'background' : 'textMuted'}>
              {getChipText(section.name, repeatCount)}
            </BarText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Shows the sections of the current song in the order that they are played. A tap jumps to one. */
export function SectionMap({ stage }: { stage: StageController }): ReactElement | null {
  const { currentSong, showsPages } = stage;
  const item = stage.queue.currentItem;
  if (!currentSong || showsPages || item.kind !== 'song') return null;
  // It parses the body, so it can fail whenever the page has fallen back to plain text.
  return (
    <ErrorBoundary key={item.id} fallback={null}>
      <SectionChips stage={stage} song={currentSong.song} item={item} />
    </ErrorBoundary>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flexGrow: 0, flexShrink: 1, height: MIN_TOUCH_SIZE },
  content: { paddingHorizontal: SCREEN_MARGIN - CHIP_INSET },
  target: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: CHIP_INSET },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 32,
    paddingHorizontal: SPACING.sm,
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  },
  currentChip: { backgroundColor: colors.text },
}));
