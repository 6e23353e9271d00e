import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { NextEventCard } from '../../components/setlists/NextEventCard.tsx';
import { SetlistListRow } from '../../components/setlists/SetlistListRow.tsx';
import { useScheduleDate } from '../../components/setlists/use-today.ts';
import type { SetlistSummary } from '../../data/setlists/setlist-queries.ts';
import {
  groupBySchedule,
  SCHEDULE_SECTIONS,
  type ScheduleSection,
} from '../../data/setlists/setlist-schedule.ts';
import type { SetlistMatches } from '../../data/setlists/setlist-search.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSetlistHref } from '../../navigation/routes.ts';
import { List } from '../../ui/lists/List.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { useSelectedRoute } from '../../ui/screen/pane.ts';

type Row = ScheduleSection | SetlistSummary;

interface ScheduleListProps {
  setlists: readonly SetlistSummary[];
  /** Present during a search, whose results have no card. */
  matches?: SetlistMatches;
}

/** The next event as a card, then the other `setlists` by section. */
export function ScheduleList({ setlists, matches }: ScheduleListProps): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const selectedSetlistId = useSelectedRoute()?.params?.setlistId;
  const scheduleDate = useScheduleDate();

  const groups = groupBySchedule(setlists, scheduleDate);
  const nextEvent = matches ? undefined : groups.upcoming[0];
  const sections = { ...groups, upcoming: groups.upcoming.filter((setlist) => setlist !== nextEvent) };
  const rows = SCHEDULE_SECTIONS.filter((section) => sections[section].length > 0).flatMap(
    (section): Row[] => [section, ...sections[section]],
  );

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (typeof row === 'string') return <SectionHeader title={translate(`setlists.section.${row}`)} />;
    return (
      <SetlistListRow
        setlist={row}
        today={scheduleDate}
        matchingSongTitle={matches?.get(row.id)}
        hasChevron
        isSelected={row.id === selectedSetlistId}
        onPress={() => router.navigate(getSetlistHref(row.id))}
      />
    );
  }

  return (
    <List
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={renderRow}
      ListHeaderComponent={
        nextEvent && <NextEventCard setlist={nextEvent} isSelected={nextEvent.id === selectedSetlistId} />
      }
    />
  );
}
