import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AttendanceButtons } from '../../components/setlists/AttendanceButtons.tsx';
import { ChangeCount } from '../../components/setlists/ChangeCount.tsx';
import { LineupStrip } from '../../components/setlists/LineupStrip.tsx';
import { useEventDayFormatter } from '../../components/setlists/setlist-labels.ts';
import { DateBadge } from '../../components/setlists/SetlistListRow.tsx';
import type { SetlistSummary } from '../../data/setlists/setlist-queries.ts';
import { getSetlistHref } from '../../navigation/routes.ts';
import { joinLabels } from '../../ui/join-labels.ts';
import { Card } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SPACING } from '../../ui/tokens.ts';

/** An event with its lineup, which asks for the user's answer. */
export function BandNextEvent({ setlist }: { setlist: SetlistSummary }): ReactElement {
  const router = useRouter();
  const formatEventDay = useEventDayFormatter();
  const openSetlist = (): void => router.navigate(getSetlistHref(setlist.id));
  return (
    <Card style={styles.card}>
      <ListRow
        title={setlist.name}
        subtitle={joinLabels(formatEventDay(setlist), setlist.venue)}
        detail={<ChangeCount setlistId={setlist.id} />}
        leading={<DateBadge date={setlist.date} isHighlighted />}
        hasChevron
        hasDivider={false}
        onPress={openSetlist}
      />
      <LineupStrip setlist={setlist} backgroundColor="surface" onPress={openSetlist} />
      <AttendanceButtons setlist={setlist} isMainAction />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingTop: SPACING.xs } });
