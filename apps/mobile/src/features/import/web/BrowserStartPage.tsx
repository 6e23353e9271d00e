import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { RowGroup } from '../../../ui/lists/Card.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../../ui/screen/ScreenTitle.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens.ts';
import { AddressBar } from './AddressBar.tsx';

const CHORD_SITES = [
  { name: 'Cifra Club', domain: 'cifraclub.com.br' },
  { name: 'Ultimate Guitar', domain: 'ultimate-guitar.com' },
];

export function BrowserStartPage({
  onOpenAddress,
}: {
  onOpenAddress: (address: string) => void;
}): ReactElement {
  const translate = useTranslate();
  return (
    <Screen isScrollable header={<AddressBar onSubmit={onOpenAddress} />} contentStyle={styles.content}>
      <ScreenTitle title={translate('import.web.title')} subtitle={translate('import.web.instructions')} />
      <SectionHeader title={translate('import.web.sites')} />
      <RowGroup>
        {CHORD_SITES.map(({ name, domain }) => (
          <ListRow
            key={domain}
            title={name}
            subtitle={domain}
            leading={<Avatar name={name} shape="square" size={MIN_TOUCH_SIZE} />}
            hasChevron
            onPress={() => onOpenAddress(`www.${domain}`)}
          />
        ))}
      </RowGroup>
      <Banner icon={Globe} message={translate('import.web.otherSites')} style={styles.hint} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  hint: { marginTop: SPACING.lg, paddingVertical: SPACING.xs },
});
