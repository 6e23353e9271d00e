import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { SetlistListRow } from '../../components/setlists/SetlistListRow.tsx';
import { useToday } from '../../components/setlists/use-today.ts';
import type { SetlistSummary } from '../../data/setlists/setlist-queries.ts';
import {
  groupBySchedule,
  SCHEDULE_SECTIONS,
  type ScheduleSection,
} from '../../data/setlists/setlist-schedule.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSetlistHref } from '../../navigation/routes.ts';
import { List } from '../../ui/lists/List.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { NextEventCard } from './NextEventCard.tsx';

type Row = ScheduleSection | SetlistSummary;

/** The next event as a card, then the other `setlists` by section. */
export function ScheduleList({ setlists }: { setlists: readonly SetlistSummary[] }): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const today = useToday();

  const groups = groupBySchedule(setlists, today);
  const [nextEvent, ...upcoming] = groups.upcoming;
  const sections = { ...groups, upcoming };
  const rows = SCHEDULE_SECTIONS.filter((section) => sections[section].length > 0).flatMap(
    (section): Row[] => [section, ...sections[section]],
  );

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (typeof row === 'string') return <SectionHeader title={translate(`setlists.section.${row}`)} />;
    return (
      <SetlistListRow
        setlist={row}
        today={today}
        hasChevron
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
      ListHeaderComponent={nextEvent && <NextEventCard setlist={nextEvent} today={today} />}
    />
  );
}
