import { LIMITS } from '@setlist/protocol';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Globe from 'lucide-react-native/icons/globe';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconBadge } from '../../../ui/Badge.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';

const TOPICS = [
  { name: 'readers', icon: Globe },
  { name: 'updates', icon: RefreshCw },
  { name: 'expiry', icon: CalendarClock },
] as const;
const EXPIRY_VALUES = { dayCount: LIMITS.shareLinkDaysAfterDate, minDayCount: LIMITS.shareLinkMinDays };

/** Says what a link does, before the setlist has one. */
export function LinkIntroduction(): ReactElement {
  const translate = useTranslate();
  return (
    <View>
      {TOPICS.map(({ name, icon }) => (
        <ListRow
          key={name}
          title={translate(`shareLinks.about.${name}`)}
          subtitle={translate(`shareLinks.about.${name}.detail`, EXPIRY_VALUES)}
          maxLineCount={0}
          leading={<IconBadge icon={icon} />}
          hasDivider={false}
        />
      ))}
    </View>
  );
}
