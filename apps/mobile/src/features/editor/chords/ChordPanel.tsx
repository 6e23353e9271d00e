import {
  getSymbolAt,
  getWrittenKey,
  getWrittenSymbol,
  isFlatKey,
  parseChord,
  placeChord,
  suggestOriginalKey,
  transposeKey,
} from '@setlist/chords';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDialect } from '../../../components/diagrams/use-dialect.ts';
import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Chip } from '../../../ui/Chip.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { MIN_TOUCH_SIZE, READABLE_WIDTH, SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { DEFAULT_KEY } from '../body/chord-row-symbols.ts';
import { useChordRowSymbols } from '../body/use-chord-row-symbols.ts';
import { useParsedBody } from '../body/use-parsed-body.ts';
import { CopyChordsButton, ReplaceAllButton } from './BulkEditButtons.tsx';
import { ChordPalette } from './ChordPalette.tsx';
import { SelectionBar } from './SelectionBar.tsx';
import { getShownChord, getShownText, type ShownKey } from './shown-key.ts';
import type { ChordEditing } from './use-chord-editing.ts';

interface ChordPanelProps {
  form: SongForm;
  editing: ChordEditing;
  shownKey: ShownKey;
  isNewSong: boolean;
  onPickKey: () => void;
}

/** The controls under the sheet. They show chords in `shownKey`, and write each pick in the body's own key. */
export function ChordPanel({ form, editing, shownKey, isNewSong, onPickKey }: ChordPanelProps): ReactElement {
  const { sheet, position, applyEdit } = editing;
  const styles = useStyles();
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const [originalKey, writtenCapoFret] = useWatch({
    control: form.control,
    name: ['originalKey', 'writtenCapoFret'],
  });
  const { lines } = useParsedBody(form);
  const dialect = useDialect(lines);
  const soundingKey = originalKey ?? suggestOriginalKey(lines, writtenCapoFret);
  const writtenKey = soundingKey ? getWrittenKey(soundingKey, writtenCapoFret) : DEFAULT_KEY;
  const isShifted = shownKey.semitones !== 0;
  const symbols = useChordRowSymbols(lines, originalKey, writtenCapoFret).map((text) =>
    getShownText({ text, chord: parseChord(text) }, shownKey),
  );
  const selectedChord = position && getSymbolAt(sheet, position)?.chord;

  function pickChord(symbol: string): void {
    const chord = parseChord(symbol);
    if (position && chord)
      applyEdit(placeChord(sheet, position, getWrittenSymbol(chord, shownKey.semitones, writtenKey)));
  }

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <View style={styles.content}>
        {isShifted && (
          <Text preset="caption" color="textMuted" style={styles.keyNote}>
            {translate('editor.chords.shownKey', {
              shownKey: transposeKey(writtenKey, shownKey.semitones, shownKey.useFlats),
              writtenKey,
            })}
          </Text>
        )}
        {position ? (
          <>
            {position.symbolIndex === undefined ? (
              <CopyChordsButton editing={editing} position={position} />
            ) : (
              <ReplaceAllButton editing={editing} position={position} shownKey={shownKey} />
            )}
            <SelectionBar editing={editing} position={position} shownKey={shownKey} onPick={pickChord} />
          </>
        ) : (
          <View style={styles.hintBar}>
            <Text preset="secondary" color="textMuted" style={styles.hint}>
              {translate('editor.chords.hint')}
            </Text>
            <Chip
              label={translate('sheet.key')}
              value={isNewSong ? soundingKey : (originalKey ?? undefined)}
              onPress={onPickKey}
            />
          </View>
        )}
        <ChordPalette
          symbols={[...new Set(symbols)]}
          chord={selectedChord && getShownChord(selectedChord, shownKey)}
          dialect={dialect}
          useFlats={isShifted ? shownKey.useFlats : isFlatKey(writtenKey)}
          onPick={position && pickChord}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { ...READABLE_WIDTH, gap: SPACING.sm },
  keyNote: { paddingHorizontal: SCREEN_MARGIN },
  hintBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.lg,
  },
  hint: { flex: 1 },
}));
