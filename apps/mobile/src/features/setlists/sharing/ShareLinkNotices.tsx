import { sumBy } from 'es-toolkit/math/sumBy';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';

import { useLinkReader, type LiveLink } from '../../../components/share-links/use-link-reader.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import type { SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { listHiddenSongs } from '../../../data/share-links/hidden-songs.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { StyleSheet, View } from 'react-native';
import { useIsAnswerPending } from '../../../components/setlists/use-is-answer-pending.ts';
import { Button } from '../../../ui/Button.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '../../../ui/tokens.ts';
import { ConsentCard } from './ConsentCard.tsx';
import { ShareLinkBottomSheet } from './ShareLinkBottomSheet.tsx';

interface LiveLinkNoticesProps {
  setlist: SetlistDetail;
  link: LiveLink;
  onManagePress: () => void;
}

function LiveLinkNotices({ setlist, link, onManagePress }: LiveLinkNoticesProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const waitingGroups = listHiddenSongs(setlist, link.createdBy).filter(
    ({ member }) => member && !member.hasAnsweredShareLinks,
  );
  // One question at a time: the lineup's comes first.
  const isAnswerPending = useIsAnswerPending(setlist);
  const ownGroup = waitingGroups.find(({ ownerId }) => ownerId === userId);
  const linkLabel = translate('shareLinks.banner', { date: link.endLabel });
  const waitingLabel =
    link.createdBy === userId &&
    waitingGroups.length > 0 &&
    translate('shareLinks.banner.waiting', {
      count: sumBy(waitingGroups, ({ titles }) => titles.length),
      memberCount: waitingGroups.length,
      name: waitingGroups[0]?.member?.displayName ?? '',
    });
  return (
    <>
      <View style={styles.line}>
        <Icon icon={Link} size={14} color="textMuted" />
        <Text
          preset="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {waitingLabel ? `${linkLabel}\n${waitingLabel}` : linkLabel}
        </Text>
        <Button
          variant="text"
          size="compact"
          label={translate('shareLinks.banner.action')}
          onPress={onManagePress}
        />
      </View>
      {setlist.band && ownGroup && !isAnswerPending && (
        <ConsentCard band={setlist.band} titles={ownGroup.titles} />
      )}
    </>
  );
}

/** Shows that the setlist has a link and when it ends, and asks a member whose songs wait for their consent. */
export function ShareLinkNotices({ setlist }: { setlist: SetlistDetail }): ReactElement {
  const readLink = useLinkReader();
  const [isOpen, setIsOpen] = useState(false);
  const link = readLink(setlist);
  return (
    <>
      {link && <LiveLinkNotices setlist={setlist} link={link} onManagePress={() => setIsOpen(true)} />}
      <ShareLinkBottomSheet setlist={setlist} link={link} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The button's touch target overlaps the gaps around the line.
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginVertical: -SPACING.sm },
  label: { flex: 1 },
});
