import { LIMITS } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { Stepper } from '../../ui/forms/Stepper.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useDialect } from '../diagrams/use-dialect.ts';
import { describeCapo, listSuggestedCapoChoices, type CapoChoice } from './capo-choices.ts';

/** Sets the player's capo: chips for the suggested frets, and a stepper for any fret. A transposing instrument has none. */
export function CapoChips({ sheet }: { sheet: PlayerSheet }): ReactElement | null {
  const translate = useTranslate();
  const { sourceLines, options, updateView } = sheet;
  const { playerCapoFret } = options;
  const dialect = useDialect(sourceLines);
  if (options.instrumentSemitones !== 0) return null;
  const choices = [{ fret: 0 }, ...listSuggestedCapoChoices(sourceLines, options, dialect)];

  function getChipLabel({ fret, shapeKey }: CapoChoice): string {
    if (fret === 0) return translate('sheet.capo.noneShort');
    if (fret > 0 && shapeKey) return translate('sheet.capo.withShapes', { capo: fret, shapeKey });
    return describeCapo({ fret, shapeKey }, translate);
  }

  return (
    <View>
      <SectionHeader title={translate('sheet.capo.title')} />
      <ChipRow>
        {choices.map((choice) => (
          <Chip
            key={choice.fret}
            label={getChipLabel(choice)}
            isSelected={choice.fret === playerCapoFret}
            onPress={() => updateView({ playerCapoFret: choice.fret })}
          />
        ))}
      </ChipRow>
      <View style={styles.fretRow}>
        <View style={styles.fretTexts}>
          <Text preset="bodyStrong">{translate('sheet.capo.anyFret')}</Text>
          <Text preset="secondary" color="textMuted">
            {describeCapo({ fret: playerCapoFret, shapeKey: sheet.shapeKey }, translate)}
          </Text>
        </View>
        <Stepper
          value={playerCapoFret}
          min={LIMITS.minCapoFret}
          max={LIMITS.maxCapoFret}
          decrementLabel={translate('sheet.capo.lower')}
          incrementLabel={translate('sheet.capo.higher')}
          onChange={(fret) => updateView({ playerCapoFret: fret })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fretRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  fretTexts: { flex: 1 },
});
