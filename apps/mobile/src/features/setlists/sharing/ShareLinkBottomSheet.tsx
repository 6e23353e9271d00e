import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LiveLink } from '../../../components/share-links/use-link-reader.ts';
import { useShareLinkRequests } from '../../../components/share-links/use-share-link-requests.ts';
import { useAccount } from '../../../data/account/account-context.ts';
import type { SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useSyncStatus } from '../../../data/sync/use-sync-status.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { HiddenSongRows } from './HiddenSongRows.tsx';
import { LinkActions } from './LinkActions.tsx';
import { LinkIntroduction } from './LinkIntroduction.tsx';

interface ShareLinkContentProps {
  setlist: SetlistDetail;
  link: LiveLink | null;
}

function ShareLinkContent({ setlist, link }: ShareLinkContentProps): ReactElement {
  const translate = useTranslate();
  const { userId } = useAccount();
  const isOffline = useSyncStatus().failure === 'offline';
  const { isCreating, isRevoking, createLink, revokeLink } = useShareLinkRequests(setlist);
  return (
    <View style={styles.content}>
      {link ? <LinkActions setlist={setlist} link={link} /> : <LinkIntroduction />}
      <HiddenSongRows setlist={setlist} createdBy={link?.createdBy ?? userId} />
      {isOffline && (
        <Banner
          icon={CloudOff}
          message={translate(link ? 'shareLinks.offline.live' : 'shareLinks.offline.none')}
        />
      )}
      {link ? (
        <Button
          variant="danger"
          icon={Unlink}
          label={translate(isRevoking ? 'shareLinks.revoke.pending' : 'shareLinks.revoke')}
          isLoading={isRevoking}
          onPress={() => revokeLink(link.token)}
        />
      ) : (
        <Button
          icon={Link}
          label={translate(isCreating ? 'shareLinks.create.pending' : 'shareLinks.create')}
          isLoading={isCreating}
          onPress={createLink}
        />
      )}
    </View>
  );
}

interface ShareLinkBottomSheetProps extends ShareLinkContentProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Creates, sends and revokes a setlist's link, and lists the songs whose sheets it does not show. */
export function ShareLinkBottomSheet({
  setlist,
  link,
  ...sheetProps
}: ShareLinkBottomSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <BottomSheet {...sheetProps} title={translate('shareLinks.title')} subtitle={setlist.name}>
      <ShareLinkContent setlist={setlist} link={link} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
});
