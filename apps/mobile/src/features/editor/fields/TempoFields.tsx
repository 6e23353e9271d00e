import { LIMITS } from '@setlist/protocol';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { FormTextField } from '../../../ui/forms/FormTextField.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { addTap, getTappedBpm } from './tap-tempo.ts';

const TIME_SIGNATURES = ['4/4', '3/4', '2/4', '6/8', '12/8', '2/2', '5/4', '6/4', '7/4', '7/8', '9/8'];

function TapTempoPad({ onChange }: { onChange: (bpm: number) => void }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { haptics } = useServices();
  const [tapTimes, setTapTimes] = useState<number[]>([]);

  function recordTap(): void {
    const nextTapTimes = addTap(tapTimes, Date.now());
    const bpm = getTappedBpm(nextTapTimes);
    haptics.playEffect('impactLight');
    setTapTimes(nextTapTimes);
    if (bpm !== undefined) onChange(bpm);
  }

  return (
    <Touchable onPress={recordTap} style={styles.pad}>
      <Icon icon={Pointer} color="accent" />
      <Text preset="bodyStrong" color="accent">
        {translate('editor.tapTempo')}
      </Text>
      <Text preset="secondary" color="textMuted" style={styles.hint}>
        {translate(tapTimes.length === 0 ? 'editor.tapTempo.start' : 'editor.tapTempo.continue')}
      </Text>
    </Touchable>
  );
}

export function TempoFields({ form }: { form: SongForm }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { control } = form;
  const {
    field: { value: timeSignature, onChange: setTimeSignature },
  } = useController({ control, name: 'timeSignature' });
  // An imported song can have a time signature that is not listed.
  const [timeSignatures] = useState(() => [...new Set([...TIME_SIGNATURES, timeSignature ?? '4/4'])]);
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="bpm"
        label={translate('editor.bpm')}
        placeholder={`${LIMITS.minBpm}–${LIMITS.maxBpm}`}
        invalidMessage={translate('editor.bpm.invalid', { min: LIMITS.minBpm, max: LIMITS.maxBpm })}
        inputMode="numeric"
      />
      <TapTempoPad
        onChange={(bpm) => form.setValue('bpm', String(bpm), { shouldDirty: true, shouldValidate: true })}
      />
      <View>
        <Text preset="secondaryStrong">{translate('editor.timeSignature')}</Text>
        <View style={styles.chips}>
          {timeSignatures.map((value) => (
            <Chip
              key={value}
              label={value}
              isSelected={value === timeSignature}
              onPress={() => setTimeSignature(value === timeSignature ? null : value)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fields: { gap: SPACING.lg },
  pad: {
    alignItems: 'center',
    gap: 2,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentMuted,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  hint: { textAlign: 'center' },
}));
