import { getWrittenKey } from '@setlist/chords';
import { LIMITS } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { OptionGrid } from '../../../ui/forms/OptionGrid.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { getKeyAfterCapoChange } from './written-capo.ts';

/** From no capo up the neck, then the lowered tunings. */
const FRETS = [
  ...Array.from({ length: LIMITS.maxCapoFret + 1 }, (_, index) => index),
  ...Array.from({ length: -LIMITS.minCapoFret }, (_, index) => -index - 1),
];

export function WrittenCapoField({ form }: { form: SongForm }): ReactElement {
  const translate = useTranslate();
  const [originalKey, writtenCapoFret] = useWatch({
    control: form.control,
    name: ['originalKey', 'writtenCapoFret'],
  });
  const options = FRETS.map((fret) => {
    if (fret < 0)
      return { value: fret, label: fret === -1 ? '−½' : '−1', caption: translate('editor.capo.tuning') };
    return { value: fret, label: fret === 0 ? translate('sheet.capo.noneShort') : String(fret) };
  });

  function changeFret(fret: number): void {
    form.setValue('originalKey', getKeyAfterCapoChange(form.getValues(), fret), { shouldDirty: true });
    form.setValue('writtenCapoFret', fret, { shouldDirty: true });
  }

  return (
    <View style={styles.container}>
      <OptionGrid
        label={translate('editor.capo')}
        options={options}
        value={writtenCapoFret}
        onChange={changeFret}
      />
      {originalKey !== null && (
        <Banner
          message={translate('editor.capo.result', {
            key: originalKey,
            shapeKey: getWrittenKey(originalKey, writtenCapoFret),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
