import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SetlistListRow } from '../../components/setlists/SetlistListRow.tsx';
import { useScheduleDate } from '../../components/setlists/use-today.ts';
import { sortBySchedule } from '../../data/setlists/setlist-schedule.ts';
import { useSetlistSummaries } from '../../data/setlists/use-setlist.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getNewSetlistHref, getSetlistHref } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';

/** The rows are not virtualized, and a weekly service adds up to hundreds of setlists. */
const PAGE_SIZE = 20;

/** The setlists section of Band detail. */
export function BandSetlists({ bandId }: { bandId: string }): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const scheduleDate = useScheduleDate();
  const query = useSetlistSummaries();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const setlists = sortBySchedule(
    query.data?.filter((setlist) => setlist.bandId === bandId) ?? [],
    scheduleDate,
  );

  return (
    <View>
      <SectionHeader
        title={translate('common.tab.setlists')}
        action={{
          label: translate('setlists.new'),
          onPress: () => router.navigate(getNewSetlistHref(bandId)),
        }}
      />
      {query.isError && (
        <Banner
          tone="danger"
          message={translate('common.error.loadFailed')}
          action={{ label: translate('common.retry'), onPress: query.refetch }}
        />
      )}
      {query.isSuccess && setlists.length === 0 && (
        <Text preset="secondary" color="textMuted">
          {translate('setlists.band.empty')}
        </Text>
      )}
      {setlists.slice(0, rowLimit).map((setlist) => (
        <SetlistListRow
          key={setlist.id}
          setlist={setlist}
          today={scheduleDate}
          hidesBand
          hasChevron
          onPress={() => router.navigate(getSetlistHref(setlist.id))}
        />
      ))}
      {setlists.length > rowLimit && (
        <Button
          variant="text"
          size="compact"
          label={translate('setlists.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
