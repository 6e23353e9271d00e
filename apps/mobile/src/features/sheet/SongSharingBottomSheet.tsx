import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useLinkReader } from '../../components/share-links/use-link-reader.ts';
import { buildSongSharesQuery, type SongShare } from '../../data/bands/sharing-queries.ts';
import { buildSongLinksQuery } from '../../data/share-links/share-link-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconBadge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { joinLabels } from '../../ui/join-labels.ts';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';
import { SongLinkRow } from './SongLinkRow.tsx';

function describeShare(share: SongShare, translate: Translate): string {
  if (share.isFormerBand) return translate('repertoire.sharing.formerBand');
  const count = share.setlistIds.length;
  return joinLabels(
    share.isInRepertoire && translate('repertoire.title'),
    count > 0 && translate('repertoire.sharing.setlistCount', { count }),
  );
}

function ShareRows({ songId }: { songId: string }): ReactElement {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const commitMutations = useCommitMutations();
  const query = useDatabaseQuery(buildSongSharesQuery(songId));
  const linksQuery = useDatabaseQuery(buildSongLinksQuery(songId));
  const readLink = useLinkReader();
  const liveLinks = linksQuery.data?.flatMap((songLink) => {
    const link = readLink(songLink.setlist);
    return link ? [{ ...songLink, link }] : [];
  });
  const failedQuery = [query, linksQuery].find(({ isError }) => isError);

  async function stopSharing({ bandId, bandName, setlistIds }: SongShare): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('repertoire.sharing.stop.title', { name: bandName }),
      message: translate('repertoire.sharing.stop.message'),
      confirmLabel: translate('repertoire.sharing.stop'),
      isDestructive: true,
    });
    if (isConfirmed) await commitMutations({ name: 'unshareSong', bandId, songId, setlistIds });
  }

  return (
    <>
      {failedQuery && <ErrorState onRetry={failedQuery.refetch} />}
      {query.data?.length === 0 && liveLinks?.length === 0 && (
        <ListRow
          title={translate('repertoire.sharing.private')}
          subtitle={translate('repertoire.sharing.private.message')}
          maxLineCount={0}
          leading={<IconBadge icon={Lock} tone="neutral" />}
          hasDivider={false}
        />
      )}
      {query.data?.map((share) => (
        <ListRow
          key={share.bandId}
          title={share.bandName}
          subtitle={describeShare(share, translate)}
          leading={<Avatar name={share.bandName} shape="square" />}
          hasDivider={false}
          trailing={
            <Button
              variant="text"
              size="compact"
              label={translate('repertoire.sharing.stop')}
              accessibilityLabel={translate('repertoire.sharing.stopWith', { name: share.bandName })}
              onPress={() => stopSharing(share)}
            />
          }
        />
      ))}
      {liveLinks?.map((songLink) => (
        <SongLinkRow key={songLink.setlist.id} {...songLink} />
      ))}
    </>
  );
}

interface SongSharingBottomSheetProps {
  isOpen: boolean;
  /** One of the user's own songs. */
  songId: string;
  onClose: () => void;
}

/** Lists the bands and share links that can read a song, and lets its owner stop sharing it with each. */
export function SongSharingBottomSheet({ songId, ...sheetProps }: SongSharingBottomSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <BottomSheet {...sheetProps} title={translate('repertoire.sharing.title')}>
      <ShareRows songId={songId} />
    </BottomSheet>
  );
}
