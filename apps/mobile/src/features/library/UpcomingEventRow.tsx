import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeCount } from '../../components/setlists/ChangeCount.tsx';
import { useEventDayFormatter } from '../../components/setlists/setlist-labels.ts';
import { DateBadge } from '../../components/setlists/SetlistListRow.tsx';
import { useScheduleDate } from '../../components/setlists/use-today.ts';
import { buildFirstEventQuery } from '../../data/setlists/setlist-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { addDays } from '../../i18n/calendar-date.ts';
import { getSetlistHref } from '../../navigation/routes.ts';
import { joinLabels } from '../../ui/join-labels.ts';
import { RowGroup } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SPACING } from '../../ui/tokens.ts';

const WEEK_DAY_COUNT = 7;

/** The next event, while it is at most a week away. */
export function UpcomingEventRow(): ReactElement | null {
  const formatEventDay = useEventDayFormatter();
  const scheduleDate = useScheduleDate();
  const { data: setlist } = useDatabaseQuery(
    buildFirstEventQuery(scheduleDate, addDays(scheduleDate, WEEK_DAY_COUNT)),
  );
  if (!setlist) return null;
  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          title={setlist.name}
          subtitle={joinLabels(formatEventDay(setlist), setlist.venue)}
          detail={<ChangeCount setlistId={setlist.id} />}
          leading={<DateBadge date={setlist.date} />}
          hasChevron
          onPress={() => router.navigate(getSetlistHref(setlist.id))}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: SPACING.sm } });
