import { INSTRUMENTS } from '@setlist/chords';
import { useState, type ReactElement } from 'react';

import { describePart } from '../../components/part/part-labels.ts';
import { PartFields } from '../../components/part/PartFields.tsx';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SwitchRow } from '../../ui/forms/SwitchRow.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { OptionBottomSheet } from '../../ui/overlay/OptionBottomSheet.tsx';

export function PartRow(): ReactElement {
  const translate = useTranslate();
  const { notation, instrumentSemitones, updateSettings } = useReadingSettings();
  const [isOpen, setIsOpen] = useState(false);
  const part = { notation, instrumentSemitones };
  return (
    <>
      <ListRow
        title={translate('part.title')}
        value={describePart(part, translate) || translate('sheet.notation.chords')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={translate('part.title')}
        subtitle={translate('part.settingsHint')}
        onClose={() => setIsOpen(false)}
      >
        <PartFields part={part} onChange={updateSettings} />
      </BottomSheet>
    </>
  );
}

export function NoCapoRow(): ReactElement {
  const translate = useTranslate();
  const { prefersNoCapo, updateSettings } = useReadingSettings();
  return (
    <SwitchRow
      title={translate('sheet.capo.none')}
      subtitle={translate('sheet.settings.noCapoHint')}
      value={prefersNoCapo}
      onChange={(value) => updateSettings({ prefersNoCapo: value })}
    />
  );
}

export function DiagramRows(): ReactElement {
  const translate = useTranslate();
  const { instrument, isLeftHanded, updateSettings } = useReadingSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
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
