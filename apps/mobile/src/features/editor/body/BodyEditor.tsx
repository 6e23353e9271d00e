import { suggestOriginalKey } from '@setlist/chords';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KeySuggestionBanner } from '../../../components/keys/KeySuggestionBanner.tsx';
import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { getTokenRange } from './body-geometry.ts';
import { BodyInput, type BodyInputHandle } from './BodyInput.tsx';
import { BodyProblemBanner } from './BodyProblemBanner.tsx';
import { ChordRow } from './ChordRow.tsx';
import { ConvertButton } from './ConvertButton.tsx';
import { KeyConflictBanner } from './KeyConflictBanner.tsx';
import { PreviewPane } from './PreviewPane.tsx';
import { useChordRowSymbols } from './use-chord-row-symbols.ts';
import { useEditorLayout } from './use-editor-layout.ts';
import { useParsedBody } from './use-parsed-body.ts';

interface BodyEditorProps {
  form: SongForm;
  header: ReactNode;
  /** A new song is saved with its detected key. For any other, that key is only offered. */
  isNewSong: boolean;
  /** Whether the keyboard leaves room only for the text and its problems. */
  isExpanded: boolean;
  onFocusChange: (isFocused: boolean) => void;
  onPickKey: () => void;
}

/** The text of the sheet, with everything that is derived from it: flags, key, preview and chord row. */
export function BodyEditor({
  form,
  header,
  isNewSong,
  isExpanded,
  onFocusChange,
  onPickKey,
}: BodyEditorProps): ReactElement {
  const translate = useTranslate();
  const { isWide } = useEditorLayout();
  const inputRef = useRef<BodyInputHandle>(null);
  const [cursorLineIndex, setCursorLineIndex] = useState(0);
  const [originalKey, writtenCapoFret] = useWatch({
    control: form.control,
    name: ['originalKey', 'writtenCapoFret'],
  });
  const { lines, excessLength } = useParsedBody(form);
  const suggestedKey = originalKey ? undefined : suggestOriginalKey(lines, writtenCapoFret);
  const symbols = useChordRowSymbols(lines, originalKey, writtenCapoFret);
  const insertChord = (symbol: string): void => inputRef.current?.insertChord(symbol);
  const setKey = (key: string): void => form.setValue('originalKey', key, { shouldDirty: true });

  return (
    <>
      {/* Scrolls only when large system text makes the minimum heights overflow. */}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        {header}
        <View style={[styles.panes, isWide && styles.widePanes]}>
          <View style={isWide ? styles.sideInputPane : styles.inputPane}>
            <BodyInput
              ref={inputRef}
              form={form}
              isInvalid={excessLength > 0}
              onFocusChange={onFocusChange}
              onCursorLineChange={setCursorLineIndex}
            />
            <BodyProblemBanner
              lines={lines}
              excessLength={excessLength}
              onShowToken={(token) =>
                inputRef.current?.selectRange(getTokenRange(form.getValues('body'), token))
              }
            />
            {suggestedKey && !isExpanded && isNewSong ? (
              <Banner
                icon={Sparkles}
                message={translate('editor.key.detected', { key: suggestedKey })}
                action={{ label: translate('editor.key.change'), onPress: onPickKey }}
              />
            ) : null}
            {suggestedKey && !isExpanded && !isNewSong ? (
              <KeySuggestionBanner
                suggestedKey={suggestedKey}
                writtenCapoFret={writtenCapoFret}
                onAccept={setKey}
              />
            ) : null}
            {originalKey && !isExpanded ? (
              <KeyConflictBanner
                lines={lines}
                originalKey={originalKey}
                writtenCapoFret={writtenCapoFret}
                onAccept={setKey}
              />
            ) : null}
          </View>
          <PreviewPane
            lines={lines}
            cursorLineIndex={cursorLineIndex}
            action={<ConvertButton form={form} lines={lines} originalKey={originalKey ?? suggestedKey} />}
          />
        </View>
      </ScrollView>
      <ChordRow symbols={symbols} onInsert={insertChord} onPickKey={originalKey ? undefined : onPickKey} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panes: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  widePanes: { flexDirection: 'row', gap: SPACING.xxl, paddingBottom: SPACING.md },
  inputPane: { flexGrow: 1.5, gap: SPACING.sm },
  sideInputPane: { flex: 1.25, gap: SPACING.sm },
});
