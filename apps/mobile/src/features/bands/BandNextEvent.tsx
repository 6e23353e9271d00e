import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AttendanceButtons } from '../../components/setlists/AttendanceButtons.tsx';
import { ChangeCount } from '../../components/setlists/ChangeCount.tsx';
import { LineupStrip } from '../../components/setlists/LineupStrip.tsx';
import { useEventDayFormatter } from '../../components/setlists/setlist-labels.ts';
import { DateBadge } from '../../components/setlists/SetlistListRow.tsx';
import { useScheduleDate } from '../../components/setlists/use-today.ts';
import { groupBySchedule } from '../../data/setlists/setlist-schedule.ts';
import { useSetlistSummaries } from '../../data/setlists/use-setlist.ts';
import { getSetlistHref } from '../../navigation/routes.ts';
import { joinLabels } from '../../ui/join-labels.ts';
import { Card } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SPACING } from '../../ui/tokens.ts';

/** The band's next event that has a lineup. Renders nothing when there is none. */
export function BandNextEvent({ bandId }: { bandId: string }): ReactElement | null {
  const router = useRouter();
  const scheduleDate = useScheduleDate();
  const formatEventDay = useEventDayFormatter();
  const { data: setlists = [] } = useSetlistSummaries();
  const candidates = setlists.filter((setlist) => setlist.bandId === bandId && setlist.lineup.length > 0);
  const [setlist] = groupBySchedule(candidates, scheduleDate).upcoming;
  if (!setlist) return null;

  const openSetlist = (): void => router.navigate(getSetlistHref(setlist.id));
  return (
    <Card style={styles.card}>
      <ListRow
        title={setlist.name}
        subtitle={joinLabels(formatEventDay(setlist), setlist.venue)}
        detail={<ChangeCount setlistId={setlist.id} />}
        leading={<DateBadge date={setlist.date} />}
        hasChevron
        hasDivider={false}
        onPress={openSetlist}
      />
      <LineupStrip setlist={setlist} backgroundColor="surface" onPress={openSetlist} />
      <AttendanceButtons setlist={setlist} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingTop: SPACING.xs } });
