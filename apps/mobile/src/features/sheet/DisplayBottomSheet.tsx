import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SongPartControls } from '../../components/part/SongPartControls.tsx';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';
import type { PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import { FONT_SIZE_RANGE } from '../../data/song-views/use-song-view.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { Stepper } from '../../ui/forms/Stepper.tsx';
import { SwitchRow } from '../../ui/forms/SwitchRow.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';

const SPELLINGS = ['asWritten', 'sharps', 'flats'] as const;

function SpellingField({ sheet }: { sheet: PlayerSheet }): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.field}>
      <Text preset="overline" color="textMuted">
        {translate('sheet.spelling')}
      </Text>
      <SegmentedControl<(typeof SPELLINGS)[number]>
        label={translate('sheet.spelling')}
        options={SPELLINGS.map((value) => ({ value, label: translate(`sheet.accidentals.${value}`) }))}
        value={sheet.view.accidentals ?? 'asWritten'}
        onChange={(value) => sheet.updateView({ accidentals: value === 'asWritten' ? null : value })}
      />
      {sheet.areFlatsForced && sheet.view.accidentals === 'sharps' && (
        <Text preset="secondary" color="textMuted">
          {translate('sheet.accidentals.forced', { key: sheet.shapeKey ?? '' })}
        </Text>
      )}
    </View>
  );
}

interface DisplayBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  sheet: PlayerSheet;
  /** The player chose degrees, and the song has no key. */
  onKeyRequired: () => void;
}

export function DisplayBottomSheet({
  sheet,
  onKeyRequired,
  ...sheetProps
}: DisplayBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const { showsDiagrams, simplifiesChords, updateSettings } = useReadingSettings();
  return (
    <BottomSheet {...sheetProps} title={translate('sheet.display')}>
      <View style={styles.controls}>
        <SongPartControls
          overrides={sheet.view}
          onOverridesChange={sheet.updateView}
          hasKey={sheet.options.originalKey !== undefined}
          onKeyRequired={onKeyRequired}
        />
        <SpellingField sheet={sheet} />
      </View>
      <ListRow
        title={translate('sheet.fontSize')}
        trailing={
          <Stepper
            {...FONT_SIZE_RANGE}
            value={sheet.view.fontSize}
            decrementLabel={translate('sheet.fontSize.smaller')}
            incrementLabel={translate('sheet.fontSize.larger')}
            onChange={(fontSize) => sheet.updateView({ fontSize })}
          />
        }
      />
      <SwitchRow
        title={translate('diagrams.strip')}
        subtitle={translate('diagrams.strip.hint')}
        value={showsDiagrams}
        onChange={(value) => updateSettings({ showsDiagrams: value })}
      />
      <SwitchRow
        title={translate('sheet.simplify')}
        subtitle={translate('sheet.simplify.hint')}
        value={simplifiesChords}
        onChange={(value) => updateSettings({ simplifiesChords: value })}
        hasDivider={false}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, marginBottom: SPACING.sm },
  field: { gap: SPACING.sm },
});
