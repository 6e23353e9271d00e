import type { ReactElement } from 'react';

import { useSignOut } from '../../components/account/use-sign-out.ts';
import { ExportEverythingRow } from '../../components/export/ExportEverythingRow.tsx';
import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { RowGroup } from '../../ui/lists/Card.tsx';
import { LinkRow } from '../../ui/lists/LinkRow.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { TabHeader } from '../../ui/screen/TabHeader.tsx';
import { AboutRows } from './about/AboutRows.tsx';
import { CalendarSettingsRow } from './CalendarSettingsRow.tsx';
import { LocalLibraryCard } from './LocalLibraryCard.tsx';
import { PedalSettingsRow } from './PedalSettingsRow.tsx';
import { AccidentalsRow, LanguageRow, ThemeRow } from './PreferenceRows.tsx';
import { ProfileRow } from './ProfileRow.tsx';
import { DiagramRows, NoCapoRow, PartRow } from './ReadingSettingsRows.tsx';
import { RecoverySettingsRows } from './RecoverySettingsRows.tsx';

export function SettingsScreen(): ReactElement {
  const translate = useTranslate();
  const signOut = useSignOut();
  const { isLocal } = useAccount();
  return (
    <Screen isScrollable header={<TabHeader title={translate('common.tab.settings')} />}>
      {isLocal ? (
        <LocalLibraryCard />
      ) : (
        <RowGroup>
          <ProfileRow />
        </RowGroup>
      )}

      <SectionHeader title={translate('settings.section.appearance')} />
      <RowGroup>
        <ThemeRow />
        <LanguageRow />
      </RowGroup>

      <SectionHeader title={translate('settings.section.playing')} />
      <RowGroup>
        <PartRow />
        <AccidentalsRow />
        <NoCapoRow />
        <DiagramRows />
        <PedalSettingsRow />
      </RowGroup>

      <SectionHeader title={translate('settings.section.data')} />
      <RowGroup>
        <CalendarSettingsRow />
        <ExportEverythingRow />
        <RecoverySettingsRows />
      </RowGroup>

      <SectionHeader title={translate('about.section')} />
      <RowGroup>
        <AboutRows />
      </RowGroup>

      {!isLocal && (
        <>
          <SectionHeader title={translate('settings.section.account')} />
          <RowGroup>
            <ListRow title={translate('settings.signOut')} onPress={signOut} />
            <LinkRow
              title={translate('settings.deleteAccount')}
              titleColor="danger"
              href="/settings/delete-account"
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
