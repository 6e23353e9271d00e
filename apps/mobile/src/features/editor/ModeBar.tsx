import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SongForm } from '../../data/drafts/song-form.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { useEditHistory } from './history/use-edit-history.ts';

const EDITOR_MODES = ['text', 'chords'] as const;
const MAX_CONTROL_WIDTH = 360;

export type EditorMode = (typeof EDITOR_MODES)[number];

interface ModeBarProps {
  form: SongForm;
  mode: EditorMode;
  onModeChange: (mode: EditorMode) => void;
}

/** Switches the mode, and holds the history of both, so that a keystroke renders only this bar. */
export function ModeBar({ form, mode, onModeChange }: ModeBarProps): ReactElement {
  const translate = useTranslate();
  const { canUndo, canRedo, restoreStep } = useEditHistory(form, mode === 'text');
  return (
    <View style={styles.bar}>
      <SegmentedControl
        label={translate('editor.mode')}
        options={EDITOR_MODES.map((value) => ({ value, label: translate(`editor.mode.${value}`) }))}
        value={mode}
        onChange={onModeChange}
        style={styles.control}
      />
      <View style={styles.buttons}>
        <IconButton
          icon={Undo2}
          label={translate('editor.undo')}
          isDisabled={!canUndo}
          onPress={() => restoreStep('undo')}
        />
        <IconButton
          icon={Redo2}
          label={translate('editor.redo')}
          isDisabled={!canRedo}
          onPress={() => restoreStep('redo')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  control: { flex: 1, maxWidth: MAX_CONTROL_WIDTH },
  buttons: { flexDirection: 'row' },
});
