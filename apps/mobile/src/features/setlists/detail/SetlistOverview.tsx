import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LedSessionCards } from '../../../components/session/LedSessionCards.tsx';
import { AttendanceButtons } from '../../../components/setlists/AttendanceButtons.tsx';
import { LineupStrip } from '../../../components/setlists/LineupStrip.tsx';
import { useTimingFormatters } from '../../../components/setlists/setlist-labels.ts';
import { useToday } from '../../../components/setlists/use-today.ts';
import { getMemberMark } from '../../../data/bands/member-marks.ts';
import { listSongItems, type SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { needsYear } from '../../../data/setlists/setlist-schedule.ts';
import { getTiming } from '../../../data/setlists/setlist-timing.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { AvatarStack } from '../../../ui/Avatar.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { ScreenTitle } from '../../../ui/screen/ScreenTitle.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { ChangesBanner } from '../changes/ChangesBanner.tsx';
import type { SetlistChanges } from '../changes/use-setlist-changes.ts';
import { ShareLinkNotices } from '../sharing/ShareLinkNotices.tsx';
import { SetlistNotes } from './SetlistNotes.tsx';
import { useRemoveItems } from './use-remove-items.ts';

interface SetlistOverviewProps {
  setlist: SetlistDetail;
  unseen: SetlistChanges | undefined;
  onLineupPress: () => void;
}

/** The title, totals, lineup, notes and notices above a setlist's rows. */
export function SetlistOverview({ setlist, unseen, onLineupPress }: SetlistOverviewProps): ReactElement {
  const translate = useTranslate();
  const today = useToday();
  const { formatDate, formatTime } = useFormatters();
  const { formatSummary } = useTimingFormatters();
  const { cleanUpRemovedSongs } = useRemoveItems(setlist);
  const { band, date, startTime, venue, lineup, items } = setlist;
  const dateLabel = date && formatDate(date, needsYear(date, today) ? 'medium' : 'short');
  const removedCount = listSongItems(items).filter(({ isRemoved }) => isRemoved).length;

  return (
    <View>
      <ScreenTitle
        title={setlist.name}
        overline={joinLabels(
          translate(`setlists.kind.${setlist.kind}`),
          dateLabel,
          startTime && formatTime(startTime),
        )}
      />
      <View style={styles.details}>
        <View style={styles.summary}>
          {band && lineup.length === 0 && (
            <AvatarStack people={band.members.map((member) => getMemberMark(band.members, member))} />
          )}
          <Text preset="secondary" color="textMuted" style={styles.summaryText}>
            {joinLabels(band?.name ?? translate('setlists.personal'), venue, formatSummary(getTiming(items)))}
          </Text>
        </View>
        {band && <LedSessionCards bandId={band.id} setlistId={setlist.id} />}
        <LineupStrip setlist={setlist} backgroundColor="background" onPress={onLineupPress} />
        <AttendanceButtons setlist={setlist} />
        {unseen && <ChangesBanner {...unseen} />}
        {setlist.notes ? <SetlistNotes notes={setlist.notes} /> : null}
        <ShareLinkNotices setlist={setlist} />
        {removedCount > 0 && (
          <Banner
            message={translate('setlists.cleanUp.message', { count: removedCount })}
            action={{ label: translate('setlists.cleanUp.action'), onPress: cleanUpRemovedSongs }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingBottom: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summaryText: { flex: 1 },
});
