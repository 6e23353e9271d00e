import type { Band } from '@setlist/protocol';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../data/account/account-context.ts';
import { getMemberMark } from '../../../data/bands/member-marks.ts';
import type { SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { listHiddenSongs, type HiddenSongs } from '../../../data/share-links/hidden-songs.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { IconBadge } from '../../../ui/Badge.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { joinLabels } from '../../../ui/join-labels.ts';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens.ts';
import { useConsentAnswer } from './use-consent-answer.ts';

function OwnerRow({ band, hiddenSongs }: { band: Band; hiddenSongs: HiddenSongs }): ReactElement {
  const translate = useTranslate();
  const saveAnswer = useConsentAnswer(band.id);
  const { ownerId, member, titles } = hiddenSongs;
  const isOwn = ownerId === useAccount().userId;

  function getTitle(): string {
    if (isOwn) return translate('shareLinks.hidden.own');
    if (!member) return translate('shareLinks.hidden.formerMember');
    const values = { name: member.displayName };
    return translate(
      member.hasAnsweredShareLinks ? 'shareLinks.hidden.declined' : 'shareLinks.hidden.waiting',
      values,
    );
  }

  return (
    <ListRow
      title={getTitle()}
      subtitle={joinLabels(...titles)}
      maxLineCount={0}
      leading={
        member ? (
          <Avatar {...getMemberMark(band.members, member)} size={MIN_TOUCH_SIZE} />
        ) : (
          <IconBadge icon={UserRoundX} tone="neutral" />
        )
      }
      hasDivider={false}
      trailing={
        isOwn && (
          <Button
            variant="text"
            size="compact"
            label={translate('shareLinks.consent.allow')}
            onPress={() => saveAnswer(true)}
          />
        )
      }
    />
  );
}

interface HiddenSongRowsProps {
  setlist: SetlistDetail;
  /** The user id of the link's creator. */
  createdBy: string;
}

/** Lists the songs whose sheets the link does not show, and for whom they wait. */
export function HiddenSongRows({ setlist, createdBy }: HiddenSongRowsProps): ReactElement | null {
  const translate = useTranslate();
  const { band } = setlist;
  const groups = listHiddenSongs(setlist, createdBy);
  if (groups.length === 0) return null;
  if (!band) {
    const titles = joinLabels(...groups.flatMap((group) => group.titles));
    return <Banner message={translate('shareLinks.hidden.personal', { titles })} style={styles.banner} />;
  }
  return (
    <View>
      <SectionHeader title={translate('shareLinks.hidden.title')} />
      {groups.map((group) => (
        <OwnerRow key={group.ownerId} band={band} hiddenSongs={group} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.md },
});
