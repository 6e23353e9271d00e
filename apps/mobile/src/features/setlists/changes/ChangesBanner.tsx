import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BellDot from 'lucide-react-native/icons/bell-dot';
import FilePen from 'lucide-react-native/icons/file-pen';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { useToday } from '../../../components/setlists/use-today.ts';
import { getCalendarDate } from '../../../i18n/calendar-date.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { IconBadge } from '../../../ui/Badge.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { useChangeFormatter } from './use-change-formatter.ts';
import type { SetlistChanges } from './use-setlist-changes.ts';

const CHANGE_ICONS = { added: Plus, removed: Minus, key: Music, sheet: FilePen, moved: ArrowUpDown };

/** Counts the changes since the last visit, and lists them with the removed rows. */
export function ChangesBanner({ changes, seenAt, clearChanges }: SetlistChanges): ReactElement {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const formatChange = useChangeFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const seenDate = getCalendarDate(new Date(seenAt));
  const count = changes.length;
  const message =
    seenDate === today
      ? translate('changes.count', { count })
      : translate('changes.countSince', { count, date: formatDate(seenDate) });

  function dismissChanges(): void {
    setIsOpen(false);
    clearChanges();
  }

  return (
    <>
      <Banner
        icon={BellDot}
        message={message}
        action={{ label: translate('changes.see'), onPress: () => setIsOpen(true) }}
      />
      <BottomSheet
        isOpen={isOpen}
        title={translate('changes.title')}
        subtitle={message}
        footer={<Button label={translate('changes.dismiss')} onPress={dismissChanges} />}
        onClose={() => setIsOpen(false)}
      >
        {changes.map((change) => {
          const [kind = 'moved'] = change.kinds;
          return (
            <ListRow
              key={change.itemId}
              title={change.title ?? translate('changes.untitled')}
              subtitle={formatChange(change)}
              leading={
                <IconBadge icon={CHANGE_ICONS[kind]} tone={kind === 'removed' ? 'danger' : 'accent'} />
              }
              hasDivider={false}
            />
          );
        })}
      </BottomSheet>
    </>
  );
}
