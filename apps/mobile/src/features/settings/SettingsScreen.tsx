import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { TabHeader } from '../../ui/TabHeader.tsx';
import { useSignOut } from '../auth/use-sign-out.ts';
import { ExportEverythingRow } from '../export/ExportEverythingRow.tsx';
import { RecoverySettingsRows } from '../recovery/RecoverySettingsRows.tsx';
import { PedalSettingsRow } from '../session/pedal/PedalSettingsRow.tsx';
import { ReadingSettingsRows } from '../sheet/ReadingSettingsRows.tsx';
import { AccidentalsRow, LanguageRow, ThemeRow } from './PreferenceRows.tsx';
import { ProfileRow } from './ProfileRow.tsx';

export function SettingsScreen(): ReactElement {
  const translate = useTranslate();
  const signOut = useSignOut();
  return (
    <Screen isScrollable header={<TabHeader title={translate('common.tab.settings')} />}>
      <RowGroup>
        <ProfileRow />
      </RowGroup>

      <SectionHeader title={translate('settings.section.appearance')} />
      <RowGroup>
        <ThemeRow />
        <LanguageRow />
      </RowGroup>

      <SectionHeader title={translate('settings.section.playing')} />
      <RowGroup>
        <AccidentalsRow />
        <ReadingSettingsRows />
        <PedalSettingsRow />
      </RowGroup>

      <SectionHeader title={translate('settings.section.data')} />
      <RowGroup>
        <ExportEverythingRow />
        <RecoverySettingsRows />
      </RowGroup>

      <SectionHeader title={translate('settings.section.account')} />
      <RowGroup>
        <ListRow title={translate('settings.signOut')} onPress={signOut} />
        <ListRow
          title={translate('settings.deleteAccount')}
          titleColor="danger"
          hasChevron
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowGroup>
    </Screen>
  );
}
