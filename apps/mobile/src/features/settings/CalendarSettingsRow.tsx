import type { ReactElement } from 'react';

import { useServerFeatures } from '../../data/account/use-server-features.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { LinkRow } from '../../ui/lists/LinkRow.tsx';

export function CalendarSettingsRow(): ReactElement | null {
  const translate = useTranslate();
  const { publicUrl } = useServerFeatures();
  if (!publicUrl) return null;
  return (
    <LinkRow
      title={translate('calendar.title')}
      subtitle={translate('calendar.settingsHint')}
      href="/settings/calendar"
    />
  );
}
