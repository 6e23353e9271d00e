import { INSTRUMENTS } from '@setlist/chords';
import { useState, type ReactElement } from 'react';

import { PartFields } from '../../components/part/PartFields.tsx';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SwitchRow } from '../../ui/forms/SwitchRow.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { OptionBottomSheet } from '../../ui/overlay/OptionBottomSheet.tsx';
import { ControlRow } from './ControlRow.tsx';

/** The rows of a `RowGroup` in Settings. */
export function ReadingSettingsRows(): ReactElement {
  const translate = useTranslate();
  const { notation, instrumentSemitones, prefersNoCapo, instrument, isLeftHanded, updateSettings } =
    useReadingSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ControlRow title={translate('part.title')} subtitle={translate('part.settingsHint')}>
        <PartFields part={{ notation, instrumentSemitones }} onChange={updateSettings} />
      </ControlRow>
      <SwitchRow
        title={translate('sheet.capo.none')}
        subtitle={translate('sheet.settings.noCapoHint')}
        value={prefersNoCapo}
        onChange={(value) => updateSettings({ prefersNoCapo: value })}
      />
      <ListRow
        title={translate('diagrams.instrument')}
        value={translate(`diagrams.instrument.${instrument}`)}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <SwitchRow
        title={translate('diagrams.leftHanded')}
        subtitle={translate('sheet.settings.leftHandedHint')}
        value={isLeftHanded}
        onChange={(value) => updateSettings({ isLeftHanded: value })}
      />
      <OptionBottomSheet
        isOpen={isPickerOpen}
        title={translate('diagrams.instrument')}
        subtitle={translate('sheet.settings.instrumentHint')}
        options={INSTRUMENTS.map((value) => ({ value, label: translate(`diagrams.instrument.${value}`) }))}
        value={instrument}
        onChange={(value) => updateSettings({ instrument: value })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
