import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LedSessionCards } from '../../../components/session/LedSessionCards.tsx';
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
import { SetlistNotes } from './SetlistNotes.tsx';
import { useRemoveItems } from './use-remove-items.ts';

/** The title, band, totals and notes above a setlist's rows. */
export function SetlistOverview({ setlist }: { setlist: SetlistDetail }): ReactElement {
  const translate = useTranslate();
  const today = useToday();
  const { formatDate } = useFormatters();
  const { formatSummary } = useTimingFormatters();
  const { cleanUpRemovedSongs } = useRemoveItems(setlist);
  const { band, date, items } = setlist;
  const dateLabel = date && formatDate(date, needsYear(date, today) ? 'medium' : 'short');
  const removedCount = listSongItems(items).filter(({ isRemoved }) => isRemoved).length;

  return (
    <View>
      <ScreenTitle
        title={setlist.name}
        overline={joinLabels(translate(`setlists.kind.${setlist.kind}`), dateLabel)}
      />
      <View style={styles.details}>
        <View style={styles.summary}>
          {band && <AvatarStack people={band.members.map((member) => getMemberMark(band.members, member))} />}
          <Text preset="secondary" color="textMuted" style={styles.summaryText}>
            {joinLabels(band?.name ?? translate('setlists.personal'), formatSummary(getTiming(items)))}
          </Text>
        </View>
        {setlist.notes ? <SetlistNotes notes={setlist.notes} /> : null}
        {band && <LedSessionCards bandId={band.id} setlistId={setlist.id} />}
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
