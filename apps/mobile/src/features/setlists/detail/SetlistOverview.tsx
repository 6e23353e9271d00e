import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { AvatarStack } from '../../../ui/Avatar.tsx';
import { Banner } from '../../../ui/Banner.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { ScreenTitle } from '../../../ui/ScreenTitle.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { LiveNow } from '../../session/follow/LiveNow.tsx';
import { listSongEntries, type SetlistDetail } from '../setlist-entries.ts';
import { useTimingFormatters } from '../setlist-labels.ts';
import { needsYear } from '../setlist-schedule.ts';
import { getTiming } from '../setlist-timing.ts';
import { useToday } from '../use-today.ts';
import { SetlistNotes } from './SetlistNotes.tsx';
import { useRemoveEntries } from './use-remove-entries.ts';

/** The title, band, totals and notes above a setlist's rows. */
export function SetlistOverview({ setlist }: { setlist: SetlistDetail }): ReactElement {
  const translate = useTranslate();
  const today = useToday();
  const { formatDate } = useFormatters();
  const { formatSummary } = useTimingFormatters();
  const { cleanUpRemovedSongs } = useRemoveEntries(setlist);
  const { band, date, entries } = setlist;
  const dateLabel = date && formatDate(date, needsYear(date, today) ? 'medium' : 'short');
  const removedCount = listSongEntries(entries).filter(({ isRemoved }) => isRemoved).length;

  return (
    <View>
      <ScreenTitle
        title={setlist.name}
        overline={joinLabels(translate(`setlists.kind.${setlist.kind}`), dateLabel)}
      />
      <View style={styles.details}>
        <View style={styles.summary}>
          {band && <AvatarStack names={band.members.map((member) => member.displayName)} />}
          <Text preset="secondary" color="textMuted" style={styles.summaryText}>
            {joinLabels(band?.name ?? translate('setlists.personal'), formatSummary(getTiming(entries)))}
          </Text>
        </View>
        {setlist.notes ? <SetlistNotes notes={setlist.notes} /> : null}
        {band && <LiveNow bandId={band.id} setlistId={setlist.id} />}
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
