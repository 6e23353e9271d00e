import { INSTRUMENTS } from '@setlist/chords';
import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { SwitchRow } from '../../ui/SwitchRow.tsx';
import { useReadingSettings } from './reading-settings.ts';

/** The rows of a `RowGroup` in Settings. */
export function ReadingSettingsRows(): ReactElement {
  const translate = useTranslate();
  const { prefersNoCapo, instrument, isLeftHanded, updateSettings } = useReadingSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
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
      <OptionSheet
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
