import { getBandRole, type Band } from '@setlist/protocol';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LedSessionCards } from '../../components/session/LedSessionCards.tsx';
import { useIsAnswerPending } from '../../components/setlists/use-is-answer-pending.ts';
import { useScheduleDate } from '../../components/setlists/use-today.ts';
import { SuggestionBanner } from '../../components/suggestions/SuggestionBanner.tsx';
import { useAccount } from '../../data/account/account-context.ts';
import { groupBySchedule } from '../../data/setlists/setlist-schedule.ts';
import { useSetlistSummaries } from '../../data/setlists/use-setlist.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getBandHref } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { RowGroup } from '../../ui/lists/Card.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { BandMembersRow } from './BandMembersRow.tsx';
import { BandNextEvent } from './BandNextEvent.tsx';
import { BandRepertoireRow } from './BandRepertoireRow.tsx';
import { BandRoute } from './BandRoute.tsx';
import { BandSetlists } from './BandSetlists.tsx';

const MAX_LARGE_TITLE_LENGTH = 20;
/** A longer name goes under the avatar, where it has the full width. */
const MAX_INLINE_TITLE_LENGTH = 40;

function BandDetail({ band }: { band: Band }): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const scheduleDate = useScheduleDate();
  const { data: setlists = [] } = useSetlistSummaries();
  const lineupSetlists = setlists.filter(({ bandId, lineup }) => bandId === band.id && lineup.length > 0);
  const [nextEvent] = groupBySchedule(lineupSetlists, scheduleDate).upcoming;
  const isAnswerPending = useIsAnswerPending(nextEvent);

  const settingsButton = (
    <IconButton
      icon={Settings}
      label={translate('bands.settings')}
      onPress={() => router.navigate(getBandHref(band.id, 'settings'))}
    />
  );
  return (
    <Screen isScrollable header={<StackHeader fallbackHref="/bands" actions={settingsButton} />}>
      <View style={styles.overview}>
        <View style={[styles.identity, band.name.length <= MAX_INLINE_TITLE_LENGTH && styles.inlineIdentity]}>
          <Avatar name={band.name} shape="square" size={56} />
          <View style={styles.titles}>
            <Text role="heading" preset={band.name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}>
              {band.name}
            </Text>
            <Text preset="secondary" color="textMuted">
              {translate(`bands.ownRole.${getBandRole(band, userId)}`)}
            </Text>
          </View>
        </View>
        <LedSessionCards bandId={band.id} />
        {nextEvent && <BandNextEvent setlist={nextEvent} />}
        <SuggestionBanner bandId={band.id} />
        <RowGroup>
          <BandRepertoireRow band={band} isMainAction={!isAnswerPending} />
          <BandMembersRow band={band} />
        </RowGroup>
      </View>
      <BandSetlists bandId={band.id} />
    </Screen>
  );
}

export function BandDetailScreen(): ReactElement {
  return <BandRoute component={BandDetail} />;
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  identity: { rowGap: SPACING.md, columnGap: SPACING.lg, paddingBottom: SPACING.xs },
  inlineIdentity: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexShrink: 1 },
});
