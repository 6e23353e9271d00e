import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { List } from '../../ui/List.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { NextEventCard } from './NextEventCard.tsx';
import type { SetlistSummary } from './setlist-queries.ts';
import { useOpenSetlist } from './use-open-setlist.ts';
import { groupBySchedule, SCHEDULE_SECTIONS, type ScheduleSection } from './setlist-schedule.ts';
import { SetlistListRow } from './SetlistListRow.tsx';
import { useToday } from './use-today.ts';

type Row = ScheduleSection | SetlistSummary;

/** The next event as a card, then the other `setlists` by section. */
export function ScheduleList({ setlists }: { setlists: readonly SetlistSummary[] }): ReactElement {
  const translate = useTranslate();
  const openSetlist = useOpenSetlist();
  const today = useToday();

  const groups = groupBySchedule(setlists, today);
  const [nextEvent, ...upcoming] = groups.upcoming;
  const sections = { ...groups, upcoming };
  const rows = SCHEDULE_SECTIONS.filter((section) => sections[section].length > 0).flatMap(
    (section): Row[] => [section, ...sections[section]],
  );

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (typeof row === 'string') return <SectionHeader title={translate(`setlists.section.${row}`)} />;
    return <SetlistListRow setlist={row} today={today} hasChevron onPress={() => openSetlist(row.id)} />;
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
