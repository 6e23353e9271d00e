import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LiveLink } from '../../../components/share-links/use-link-reader.ts';
import { useShareLinkRequests } from '../../../components/share-links/use-share-link-requests.ts';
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

function OfflineBanner({ hasLink }: { hasLink: boolean }): ReactElement | null {
  const translate = useTranslate();
  if (useSyncStatus().failure !== 'offline') return null;
  return (
    <Banner
      icon={CloudOff}
      message={translate(hasLink ? 'shareLinks.offline.live' : 'shareLinks.offline.none')}
    />
  );
}

interface ShareLinkBottomSheetProps {
  setlist: SetlistDetail;
  link: LiveLink | null;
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
  const { isCreating, isRevoking, createLink, revokeLink } = useShareLinkRequests(setlist);
  const footer = link ? (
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
  );
  return (
    <BottomSheet
      {...sheetProps}
      title={translate('shareLinks.title')}
      subtitle={setlist.name}
      footer={footer}
    >
      <View style={styles.content}>
        <OfflineBanner hasLink={link !== null} />
        {link ? <LinkActions setlist={setlist} link={link} /> : <LinkIntroduction />}
      </View>
      {link && <HiddenSongRows setlist={setlist} createdBy={link.createdBy} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
});
