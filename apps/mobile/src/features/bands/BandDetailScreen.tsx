import { getBandRole, type Band } from '@setlist/protocol';
import { router } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LedSessionCards } from '../../components/session/LedSessionCards.tsx';
import { SuggestionBanner } from '../../components/suggestions/SuggestionBanner.tsx';
import { useAccount } from '../../data/account/account-context.ts';
import type { RepertoireCounts } from '../../data/bands/repertoire-queries.ts';
import { useRepertoireCounts } from '../../data/bands/use-repertoire-counts.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getBandHref } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconBadge } from '../../ui/Badge.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { RowGroup } from '../../ui/lists/Card.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../ui/tokens.ts';
import { BandMainAction } from './BandMainAction.tsx';
import { BandNextEvent } from './BandNextEvent.tsx';
import { BandRoute } from './BandRoute.tsx';
import { BandSetlists } from './BandSetlists.tsx';
import { InviteCard } from './invites/InviteCard.tsx';
import { MemberAvatars } from './MemberAvatars.tsx';
import { MemberRows } from './MemberRows.tsx';

const MAX_LARGE_TITLE_LENGTH = 20;
/** A longer name goes under the avatar, where it has the full width. */
const MAX_INLINE_TITLE_LENGTH = 40;

interface BandOverviewProps {
  band: Band;
  counts: RepertoireCounts | undefined;
}

function BandOverview({ band, counts }: BandOverviewProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const hasRowGraphics = useWindowDimensions().fontScale <= COMPACT_FONT_SCALE_LIMIT;
  const [isMemberListOpen, setIsMemberListOpen] = useState(false);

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
          <Avatar name={band.name} shape="square" size={68} />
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
        <BandNextEvent bandId={band.id} />
        <SuggestionBanner bandId={band.id} />
        <BandMainAction band={band} isRepertoireEmpty={counts?.songCount === 0} />
        <RowGroup>
          <ListRow
            title={translate('repertoire.title')}
            subtitle={counts ? translate('repertoire.summary', { ...counts }) : translate('common.loading')}
            maxLineCount={0}
            leading={hasRowGraphics && <IconBadge icon={Music} />}
            hasChevron
            onPress={() => router.navigate(getBandHref(band.id, 'repertoire'))}
          />
          <ListRow
            title={translate('bands.memberCount', { count: band.members.length })}
            leading={
              hasRowGraphics && (
                <View style={styles.avatars}>
                  <MemberAvatars members={band.members} />
                </View>
              )
            }
            hasChevron
            onPress={() => setIsMemberListOpen(true)}
          />
        </RowGroup>
        <InviteCard band={band} />
      </View>
      <BandSetlists bandId={band.id} />
      <BottomSheet
        isOpen={isMemberListOpen}
        title={translate('bands.members')}
        subtitle={band.name}
        onClose={() => setIsMemberListOpen(false)}
      >
        <MemberRows members={band.members} />
      </BottomSheet>
    </Screen>
  );
}

function BandDetail({ band }: { band: Band }): ReactElement {
  return <BandOverview band={band} counts={useRepertoireCounts(band)} />;
}

export function BandDetailScreen(): ReactElement {
  return <BandRoute component={BandDetail} />;
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  identity: { rowGap: SPACING.md, columnGap: SPACING.lg, paddingBottom: 6 },
  inlineIdentity: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexShrink: 1 },
  avatars: { paddingVertical: 5 },
});
