import { useState, type ReactElement } from 'react';

import { useProfile, useUpdateProfile } from '../../data/account/use-profile.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { SegmentedControl } from '../../ui/forms/SegmentedControl.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { OptionBottomSheet } from '../../ui/overlay/OptionBottomSheet.tsx';
import { ControlRow } from './ControlRow.tsx';
import { ThemePicker } from './ThemePicker.tsx';

const LOCALE_PREFERENCES = ['system', 'pt', 'en'] as const;

export function ThemeRow(): ReactElement {
  const translate = useTranslate();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <ControlRow title={translate('settings.theme')}>
      <ThemePicker value={profile.theme} onChange={(theme) => updateProfile({ theme })} />
    </ControlRow>
  );
}

export function LanguageRow(): ReactElement {
  const translate = useTranslate();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <ControlRow title={translate('settings.language')}>
      <SegmentedControl
        label={translate('settings.language')}
        options={LOCALE_PREFERENCES.map((value) => ({
          value,
          label: translate(`settings.language.${value}`),
        }))}
        value={profile.locale}
        onChange={(locale) => updateProfile({ locale })}
      />
    </ControlRow>
  );
}

export function AccidentalsRow(): ReactElement {
  const translate = useTranslate();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={translate('settings.accidentals')}
        subtitle={translate(
          profile.preferFlats ? 'settings.accidentals.flats' : 'settings.accidentals.sharps',
        )}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionBottomSheet
        isOpen={isOpen}
        title={translate('settings.accidentals')}
        subtitle={translate('settings.accidentals.hint')}
        options={[
          { value: false, label: `${translate('settings.accidentals.sharps')} · F#` },
          { value: true, label: `${translate('settings.accidentals.flats')} · Gb` },
        ]}
        value={profile.preferFlats}
        onChange={(preferFlats) => updateProfile({ preferFlats })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
