import { getSymbolAt, moveChord, type ChordLocation } from '@setlist/chords';
import FileMusic from 'lucide-react-native/icons/file-music';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/feedback/EmptyState.tsx';
import { List } from '../../../ui/lists/List.tsx';
import { READABLE_WIDTH, SCREEN_MARGIN } from '../../../ui/tokens.ts';
import { ChordPanel } from './ChordPanel.tsx';
import { EditableRowView } from './EditableRowView.tsx';
import { getShownText, type ShownKey } from './shown-key.ts';
import { useChordDrag } from './use-chord-drag.ts';
import { useChordEditing } from './use-chord-editing.ts';

/** The rows that stay visible above a chord that the mode opens on. */
const CONTEXT_ROW_COUNT = 3;

interface ChordsEditorProps {
  form: SongForm;
  shownKey: ShownKey;
  initialLocation: ChordLocation | undefined;
  isNewSong: boolean;
  onPickKey: () => void;
  onShowText: () => void;
}

/** The sheet as it is read, on which chords are placed by tapping and dragging. */
export function ChordsEditor({
  form,
  shownKey,
  initialLocation,
  isNewSong,
  onPickKey,
  onShowText,
}: ChordsEditorProps): ReactElement {
  const translate = useTranslate();
  const editing = useChordEditing(form, initialLocation);
  const { sheet, position, selectPosition, applyEdit } = editing;
  const [initialRowIndex] = useState(() => Math.max(0, (position?.rowIndex ?? 0) - CONTEXT_ROW_COUNT));
  const { gesture, registerCell, drag } = useChordDrag(({ from, to }) => {
    selectPosition(from);
    applyEdit(moveChord(sheet, from, to));
  });
  const selection = drag?.to ?? position;
  const draggedSymbol = drag && getSymbolAt(sheet, drag.from);
  const draggedText = draggedSymbol && getShownText(draggedSymbol, shownKey);
  const options = { shownKey, registerCell, onSelect: selectPosition };

  if (sheet.body.trim() === '') {
    return (
      <View style={styles.sheet}>
        <EmptyState
          icon={FileMusic}
          title={translate('editor.chords.empty.title')}
          message={translate('editor.chords.empty.message')}
        >
          <Button variant="muted" label={translate('editor.chords.empty.action')} onPress={onShowText} />
        </EmptyState>
      </View>
    );
  }
  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.sheet}>
          <List
            data={sheet.rows}
            initialScrollIndex={initialRowIndex || undefined}
            getItemType={({ kind }) => kind}
            renderItem={({ item: row, index: rowIndex }) => (
              <EditableRowView
                row={row}
                rowIndex={rowIndex}
                selection={selection?.rowIndex === rowIndex ? selection : undefined}
                draggedText={selection?.rowIndex === rowIndex ? draggedText : undefined}
                options={options}
              />
            )}
          />
        </View>
      </GestureDetector>
      <ChordPanel
        form={form}
        editing={editing}
        shownKey={shownKey}
        isNewSong={isNewSong}
        onPickKey={onPickKey}
      />
    </>
  );
}

const styles = StyleSheet.create({ sheet: { ...READABLE_WIDTH, flex: 1, paddingHorizontal: SCREEN_MARGIN } });
