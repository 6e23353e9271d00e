import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useController } from 'react-hook-form';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { TextInput } from '../../../ui/forms/TextInput.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING, TEXT_PRESETS } from '../../../ui/tokens.ts';
import { getCell, getLinePosition, measureBody, type TextRange } from './body-geometry.ts';
import { appendChord, insertChord } from './insert-chord.ts';
import { useBodyTyping } from './use-body-typing.ts';
import { useRevealScroll } from './use-reveal-scroll.ts';

/** The advance width of JetBrains Mono, in ems. */
const CHARACTER_WIDTH_RATIO = 0.6;
const MIN_HEIGHT = 96;
const PADDING = SPACING.lg;
/** The native text grows before JavaScript resizes the input. These columns keep it from wrapping meanwhile. */
const SPARE_COLUMN_COUNT = 6;
/** Android rounds the font size up to whole pixels, which widens a line by up to this ratio. */
const ROUNDING_WIDTH_RATIO = 1.05;

export interface BodyInputHandle {
  insertChord: (symbol: string) => void;
  selectRange: (range: TextRange) => void;
}

interface Selection extends TextRange {
  /** Set when the app moves the selection. At other times the input owns it: a controlled cursor lags behind typing. */
  isControlled?: boolean;
}

interface BodyInputProps {
  ref: Ref<BodyInputHandle>;
  form: SongForm;
  isInvalid: boolean;
  onFocusChange: (isFocused: boolean) => void;
  onCursorLineChange: (lineIndex: number) => void;
}

/** The monospace text of the sheet. It never wraps: the input is as large as its text and scrolls on both axes. */
export function BodyInput({
  ref,
  form,
  isInvalid,
  onFocusChange,
  onCursorLineChange,
}: BodyInputProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { fontScale } = useWindowDimensions();
  const {
    field: { value: body, onChange: setBody },
  } = useController({ control: form.control, name: 'body' });
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const typing = useBodyTyping(() => form.getValues('body'), setBody);
  const horizontalScroll = useRevealScroll('x');
  const verticalScroll = useRevealScroll('y');
  const [selection, setSelection] = useState<Selection>({ start: 0, end: 0 });
  const hasCursorRef = useRef(false);
  const [isFocused, setIsFocused] = useState(false);

  const fontSize = Math.round(TEXT_PRESETS.monospace.fontSize * fontScale);
  const lineHeight = Math.round(TEXT_PRESETS.monospace.lineHeight * fontScale);
  const characterWidth = fontSize * CHARACTER_WIDTH_RATIO;
  const { columnCount, rowCount } = measureBody(body);
  const size = {
    width: (columnCount * ROUNDING_WIDTH_RATIO + SPARE_COLUMN_COUNT) * characterWidth + PADDING,
    height: Math.max(verticalScroll.viewportLength, (rowCount + 2) * lineHeight + PADDING),
  };

  useImperativeHandle(ref, () => ({
    insertChord(symbol) {
      const edit = hasCursorRef.current ? insertChord(body, selection, symbol) : appendChord(body, symbol);
      hasCursorRef.current = true;
      setBody(edit.body);
      setSelection({ start: edit.cursorIndex, end: edit.cursorIndex, isControlled: true });
    },
    selectRange(range) {
      hasCursorRef.current = true;
      setSelection({ ...range, isControlled: true });
    },
  }));

  const revealSelection = useEffectEvent(() => {
    const length = selection.end - selection.start;
    // Scrolling would move the text under a finger that is dragging a selection handle.
    if (length > 0 && !selection.isControlled) return;
    const { rowIndex, columnIndex } = getCell(body, selection.start);
    verticalScroll.revealRange({
      start: (rowIndex - 1) * lineHeight,
      end: (rowIndex + 2) * lineHeight + PADDING,
    });
    horizontalScroll.revealRange({
      start: (columnIndex - SPARE_COLUMN_COUNT) * characterWidth,
      end: (columnIndex + length) * characterWidth + 2 * PADDING,
    });
    onCursorLineChange(getLinePosition(body, selection.start).lineIndex);
  });

  useEffect(() => {
    if (selection.isControlled) inputRef.current?.focus();
  }, [selection]);
  useEffect(() => {
    if (isFocused || selection.isControlled) revealSelection();
  }, [selection, isFocused, verticalScroll.viewportLength]);

  function changeFocus(hasFocus: boolean): void {
    hasCursorRef.current = true;
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  function changeText(text: string): void {
    typing.handleChange(text);
    setSelection(({ start, end }) => ({ start, end }));
  }

  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame, isInvalid && styles.invalidFrame]}>
      <ScrollView {...verticalScroll.scrollProps}>
        <ScrollView {...horizontalScroll.scrollProps} bounces={false} contentContainerStyle={styles.content}>
          <TextInput
            ref={inputRef}
            aria-label={translate('editor.body')}
            placeholder={translate('editor.body.placeholder')}
            value={body}
            selection={selection.isControlled ? selection : undefined}
            multiline
            scrollEnabled={false}
            allowFontScaling={false}
            disableFullscreenUI
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            // React Native has no prop for smart quotes and dashes; iOS derives them from the keyboard type.
            keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
            onKeyPress={({ nativeEvent }) => typing.handleKey(nativeEvent.key)}
            onChangeText={changeText}
            onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
            onFocus={() => changeFocus(true)}
            onBlur={() => changeFocus(false)}
            style={[styles.input, size, { fontSize, lineHeight }]}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: MIN_HEIGHT,
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  content: { flexGrow: 1 },
  input: {
    flexGrow: 1,
    paddingTop: PADDING,
    paddingLeft: PADDING,
    fontFamily: TEXT_PRESETS.monospace.fontFamily,
    textAlignVertical: 'top',
  },
}));
