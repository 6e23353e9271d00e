import type { Band } from '@setlist/protocol';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useServerFeatures } from '../../data/account/use-server-features.ts';
import { buildBandLinkStateQuery } from '../../data/share-links/share-link-queries.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconBadge } from '../../ui/Badge.tsx';
import { SwitchRow } from '../../ui/forms/SwitchRow.tsx';
import { RowGroup } from '../../ui/lists/Card.tsx';

/** Changes whether the band's links show the user's sheets. Renders nothing until the band uses links. */
export function ShareLinkConsentSection({ band }: { band: Band }): ReactElement | null {
  const translate = useTranslate();
  const { userId } = useAccount();
  const { publicUrl } = useServerFeatures();
  const commitMutations = useCommitMutations();
  const { data: linkState } = useDatabaseQuery(buildBandLinkStateQuery(band.id));
  const member = band.members.find((candidate) => candidate.userId === userId);
  const hasShareLink = Boolean(linkState?.linkedSetlists.length);
  if (!publicUrl || !member || !(member.hasAnsweredShareLinks || hasShareLink)) return null;

  const isWithdrawalPending = !member.allowsShareLinks && linkState?.isAllowedOnServer;
  return (
    <RowGroup>
      <SwitchRow
        title={translate('shareLinks.setting')}
        subtitle={translate(isWithdrawalPending ? 'shareLinks.setting.pending' : 'shareLinks.setting.hint')}
        leading={<IconBadge icon={Link} />}
        value={member.allowsShareLinks}
        onChange={(allowsShareLinks) =>
          commitMutations({ name: 'setShareLinkConsent', bandId: band.id, allowsShareLinks })
        }
      />
    </RowGroup>
  );
}
