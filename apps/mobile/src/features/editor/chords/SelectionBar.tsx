import {
  deleteChord,
  findNudgeTarget,
  getSymbolAt,
  moveChord,
  parseChord,
  type ChordPosition,
} from '@setlist/chords';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { useAnnouncement } from '../../../ui/feedback/use-announcement.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { PromptBottomSheet } from '../../../ui/overlay/PromptBottomSheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { getWordAt } from './row-cells.ts';
import { getShownText, type ShownKey } from './shown-key.ts';
import type { ChordEditing } from './use-chord-editing.ts';

interface SelectionBarProps {
  editing: ChordEditing;
  position: ChordPosition;
  shownKey: ShownKey;
  onPick: (symbol: string) => void;
}

/** Names the selection, and nudges, types or deletes its chord. */
export function SelectionBar({ editing, position, shownKey, onPick }: SelectionBarProps): ReactElement {
  const { sheet, applyEdit } = editing;
  const translate = useTranslate();
  const [isTyping, setIsTyping] = useState(false);
  const symbol = getSymbolAt(sheet, position);
  const chordText = symbol ? getShownText(symbol, shownKey) : '';
  const word = getWordAt(sheet.rows[position.rowIndex]?.lyrics ?? '', position.lyricIndex);
  const wordText = word && translate('editor.chords.onWord', { word });
  const description = symbol ? wordText : `${translate('editor.chords.pick')} ${wordText}`.trim();
  useAnnouncement(`${chordText} ${description}`);

  function renderNudgeButton(direction: 1 | -1): ReactElement {
    const target = symbol?.chord && findNudgeTarget(sheet, position, direction);
    return (
      <IconButton
        icon={direction === 1 ? ArrowRight : ArrowLeft}
        variant="muted"
        label={translate(direction === 1 ? 'editor.chords.moveRight' : 'editor.chords.moveLeft')}
        isDisabled={!target}
        onPress={() => target && applyEdit(moveChord(sheet, position, target))}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <Text
        preset="secondary"
        color="textMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.summary}
      >
        {symbol && (
          <Text preset="chord" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {`${chordText} `}
          </Text>
        )}
        {description}
      </Text>
      {symbol && renderNudgeButton(-1)}
      {symbol && renderNudgeButton(1)}
      <IconButton
        icon={KeyboardIcon}
        variant="muted"
        label={translate('editor.chords.type')}
        onPress={() => setIsTyping(true)}
      />
      {symbol && (
        <IconButton
          icon={Trash}
          variant="muted"
          label={translate('editor.chords.delete')}
          onPress={() => applyEdit(deleteChord(sheet, position))}
        />
      )}
      <PromptBottomSheet
        isOpen={isTyping}
        title={translate('editor.chords.type')}
        label={translate('editor.chords.field')}
        placeholder="F#m7"
        initialValue={chordText}
        submitLabel={translate('common.done')}
        autoCapitalize="sentences"
        getError={(text) => (parseChord(text) ? undefined : translate('editor.chords.unknown'))}
        onSubmit={onPick}
        onClose={() => setIsTyping(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.lg,
  },
  summary: { flex: 1 },
});
