import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import type { LiveLink } from '../../components/share-links/use-link-reader.ts';
import { useShareLinkRequests } from '../../components/share-links/use-share-link-requests.ts';
import { useAccount } from '../../data/account/account-context.ts';
import type { SongLink } from '../../data/share-links/share-link-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconBadge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';

/** A link that shows the user's song. The user stops their own link by revoking it, and a bandmate's by withdrawing consent. */
export function SongLinkRow({
  setlist,
  bandName,
  isWithdrawalPending,
  link,
}: SongLink & { link: LiveLink }): ReactElement {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const commitMutations = useCommitMutations();
  const { userId } = useAccount();
  const { isRevoking, revokeLink } = useShareLinkRequests(setlist);
  const { bandId, name } = setlist;

  async function stopSharing(): Promise<void> {
    if (bandId === null || link.createdBy === userId) return revokeLink(link.token);
    const isConfirmed = await confirmAction({
      title: translate('shareLinks.withdraw.title', { name: bandName ?? '' }),
      message: translate('shareLinks.withdraw.message'),
      confirmLabel: translate('repertoire.sharing.stop'),
      isDestructive: true,
    });
    if (isConfirmed) await commitMutations({ name: 'setShareLinkConsent', bandId, allowsShareLinks: false });
  }

  return (
    <ListRow
      title={name}
      subtitle={
        isWithdrawalPending
          ? translate('shareLinks.song.pending')
          : translate('shareLinks.song.readers', { date: link.endLabel })
      }
      leading={<IconBadge icon={Link} />}
      hasDivider={false}
      trailing={
        !isWithdrawalPending && (
          <Button
            variant="text"
            size="compact"
            label={translate('repertoire.sharing.stop')}
            accessibilityLabel={translate('shareLinks.song.stop', { name })}
            isLoading={isRevoking}
            onPress={stopSharing}
          />
        )
      }
    />
  );
}
