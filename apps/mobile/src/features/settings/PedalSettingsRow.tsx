import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { LinkRow } from '../../ui/lists/LinkRow.tsx';

export function PedalSettingsRow(): ReactElement {
  const translate = useTranslate();
  return (
    <LinkRow
      title={translate('session.pedal.title')}
      subtitle={translate('session.pedal.settingsHint')}
      href="/settings/pedal"
    />
  );
}
