import { useRouter } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';

import { useCreateSetlist } from '../../../components/setlists/use-create-setlist.ts';
import { useToday } from '../../../components/setlists/use-today.ts';
import { copySetlistContent, getRepeatDate } from '../../../data/setlists/setlist-copy.ts';
import { listSongItems, type SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { getSetlistHref } from '../../../navigation/routes.ts';
import { useServices } from '../../../services/services-context.tsx';
import { showToast } from '../../../ui/feedback/toast.ts';
import type { MenuAction } from '../../../ui/overlay/ActionMenu.tsx';
import { useExclusiveAction } from '../../../ui/use-exclusive-action.ts';

/** Returns the menu actions that create next week's setlist from `setlist`, and open it. */
export function useRepeatActions(setlist: SetlistDetail): MenuAction[] {
  const translate = useTranslate();
  const router = useRouter();
  const { ids } = useServices();
  const { formatDate } = useFormatters();
  const createSetlist = useCreateSetlist();
  const date = getRepeatDate(setlist.date, useToday());
  const dateValues = { date: formatDate(date) };

  const [repeatSetlist] = useExclusiveAction(async (includesSongs: boolean) => {
    const { name, kind, startTime, venue, bandId } = setlist;
    const { items, lineup } = copySetlistContent(setlist, { bandId, includesSongs, createId: ids.createId });
    const setlistId = await createSetlist(
      { name, kind, date, startTime, venue, notes: null, bandId },
      items,
      lineup,
    );
    if (setlistId === null) return;
    router.replace(getSetlistHref(setlistId));
    showToast(translate('setlists.repeat.done', dateValues));
  });

  const withoutSongs = {
    icon: CalendarPlus,
    label: translate('setlists.repeat'),
    description: translate('setlists.repeat.description', dateValues),
    onPress: () => repeatSetlist(false),
  };
  const withSongs = {
    icon: Repeat,
    label: translate('setlists.repeat.withSongs'),
    description: translate('setlists.repeat.withSongs.description', dateValues),
    onPress: () => repeatSetlist(true),
  };
  return listSongItems(setlist.items).length > 0 ? [withoutSongs, withSongs] : [withoutSongs];
}
