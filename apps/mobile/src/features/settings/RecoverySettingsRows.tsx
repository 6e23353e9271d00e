import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useUnsentCounts } from '../../data/sync/use-unsent-counts.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { LinkRow } from '../../ui/lists/LinkRow.tsx';

/** The rows of a `RowGroup` in Settings. */
export function RecoverySettingsRows(): ReactElement {
  const translate = useTranslate();
  const { mutationCount, rejectedEditCount, pageCount } = useUnsentCounts();
  const { isLocal } = useAccount();
  const unsentCount = mutationCount + rejectedEditCount + pageCount;
  return (
    <>
      {!isLocal && (
        <LinkRow
          title={translate('recovery.unsent.title')}
          subtitle={translate('recovery.unsent.summary', { count: unsentCount })}
          href="/settings/unsent-edits"
        />
      )}
      <LinkRow title={translate('recovery.deleted.title')} href="/settings/recently-deleted" />
    </>
  );
}
