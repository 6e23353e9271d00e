import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { ListRow } from '../../ui/lists/ListRow.tsx';

export function PedalSettingsRow(): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  return (
    <ListRow
      title={translate('session.pedal.title')}
      subtitle={translate('session.pedal.settingsHint')}
      hasChevron
      onPress={() => router.navigate('/settings/pedal')}
    />
  );
}
