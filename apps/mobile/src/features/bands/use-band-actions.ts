import { buildChanges, type Band, type BandMember } from '@setlist/protocol';
import { router } from 'expo-router';

import { useLinkReader } from '../../components/share-links/use-link-reader.ts';
import { useAccount } from '../../data/account/account-context.ts';
import { buildBandLinkStateQuery } from '../../data/share-links/share-link-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showToast } from '../../ui/feedback/toast.ts';
import { useConfirm } from '../../ui/overlay/use-confirm.ts';

interface BandActions {
  renameBand: (name: string) => Promise<boolean>;
  removeMember: (member: BandMember) => Promise<void>;
  setMemberRole: (member: BandMember, role: 'admin' | 'member') => Promise<void>;
  leaveBand: () => Promise<void>;
  deleteBand: () => Promise<void>;
}

/** The actions of Band settings. Each destructive one asks for confirmation. */
export function useBandActions(band: Band): BandActions {
  const translate = useTranslate();
  const confirmAction = useConfirm();
  const commitMutations = useCommitMutations();
  const account = useAccount();
  const readLink = useLinkReader();
  const bandId = band.id;
  const { data: linkState } = useDatabaseQuery(buildBandLinkStateQuery(bandId));

  /** The share links that `userId` created end with their membership, and their holders are not told. */
  function appendLinkWarning(message: string, userId: string): string {
    const setlists = linkState?.linkedSetlists.filter((setlist) => readLink(setlist)?.createdBy === userId);
    if (!setlists?.[0]) return message;
    const values = { count: setlists.length, name: setlists[0].name };
    return `${message} ${translate('shareLinks.endWarning', values)}`;
  }

  function renameBand(name: string): Promise<boolean> {
    return commitMutations({ name: 'updateBand', bandId, changes: buildChanges(band, { name }) });
  }

  async function removeMember({ userId, displayName }: BandMember): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('bands.removeMember.title', { name: displayName }),
      message: appendLinkWarning(translate('bands.removeMember.message'), userId),
      confirmLabel: translate('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await commitMutations({ name: 'removeBandMember', bandId, userId }))) {
      showToast(translate('bands.removeMember.done', { name: displayName }));
    }
  }

  async function setMemberRole({ userId, displayName }: BandMember, role: 'admin' | 'member'): Promise<void> {
    if (await commitMutations({ name: 'setMemberRole', bandId, userId, role })) {
      showToast(translate(`bands.setRole.${role}.done`, { name: displayName }));
    }
  }

  async function leaveBand(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('bands.leave.title', { name: band.name }),
      message: appendLinkWarning(translate('bands.leave.message'), account.userId),
      confirmLabel: translate('bands.leave'),
      isDestructive: true,
    });
    if (isConfirmed && (await commitMutations({ name: 'leaveBand', bandId }))) {
      router.dismissTo('/bands');
      showToast(translate('bands.leave.done', { name: band.name }));
    }
  }

  async function deleteBand(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: translate('bands.delete.title', { name: band.name }),
      message: translate('bands.delete.message'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
      requiredText: band.name,
    });
    if (isConfirmed && (await commitMutations({ name: 'deleteBand', bandId }))) {
      router.dismissTo('/bands');
      showToast(translate('bands.delete.done', { name: band.name }));
    }
  }

  return { renameBand, removeMember, setMemberRole, leaveBand, deleteBand };
}
