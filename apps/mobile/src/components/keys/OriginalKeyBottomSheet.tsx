import { KEY_MODES, listKeys, parseKey, parseSheet, suggestOriginalKey } from '@setlist/chords';
import type { Sheet } from '@setlist/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../data/account/use-profile.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { Action } from '../../ui/action.ts';
import { OptionGrid } from '../../ui/forms/OptionGrid.tsx';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { KeySuggestionBanner } from './KeySuggestionBanner.tsx';

interface OriginalKeyPickerProps {
  song: Sheet;
  onChange: (originalKey: string) => void;
}

function OriginalKeyPicker({ song, onChange }: OriginalKeyPickerProps): ReactElement {
  const translate = useTranslate();
  const { preferFlats } = useProfile();
  const { body, writtenCapoFret } = song;
  const suggestedKey = suggestOriginalKey(parseSheet(body), writtenCapoFret);
  const initialKey = parseKey(song.originalKey ?? suggestedKey ?? '');
  const [mode, setMode] = useState(initialKey?.mode ?? 'major');
  // The index of a key is its tonic. `initialKey` keeps its own spelling, such as C# for Db.
  const keys = listKeys(mode, preferFlats).map((key, tonic) =>
    initialKey?.mode === mode && initialKey.tonic === tonic ? initialKey.name : key,
  );

  return (
    <View style={styles.picker}>
      {suggestedKey && suggestedKey !== song.originalKey ? (
        <KeySuggestionBanner
          suggestedKey={suggestedKey}
          writtenCapoFret={writtenCapoFret}
          onAccept={onChange}
        />
      ) : null}
      <SegmentedControl
        label={translate('sheet.originalKey.mode')}
        options={KEY_MODES.map((value) => ({ value, label: translate(`sheet.originalKey.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <OptionGrid
        label={translate('sheet.originalKey')}
        options={keys.map((key) => ({ value: key, label: key }))}
        value={song.originalKey ? initialKey?.name : undefined}
        onChange={onChange}
      />
    </View>
  );
}

interface OriginalKeyBottomSheetProps extends OriginalKeyPickerProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle: string;
  headerAction?: Action;
}

/** Asks which key `song` sounds in. Unlike `KeyPickerBottomSheet`, the answer transposes nothing. */
export function OriginalKeyBottomSheet({
  song,
  onChange,
  ...sheetProps
}: OriginalKeyBottomSheetProps): ReactElement {
  function pickKey(originalKey: string): void {
    sheetProps.onClose();
    onChange(originalKey);
  }

  return (
    <BottomSheet {...sheetProps}>
      <OriginalKeyPicker song={song} onChange={pickKey} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.md, paddingTop: SPACING.xs } });
