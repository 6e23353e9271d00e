import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useUnsentCounts } from '../../data/sync/use-unsent-counts.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { ListRow } from '../../ui/lists/ListRow.tsx';

/** The rows of a `RowGroup` in Settings. */
export function RecoverySettingsRows(): ReactElement {
  const translate = useTranslate();
  const { mutationCount, rejectedEditCount, pageCount } = useUnsentCounts();
  const { isLocal } = useAccount();
  const unsentCount = mutationCount + rejectedEditCount + pageCount;
  return (
    <>
      {!isLocal && (
        <ListRow
          title={translate('recovery.unsent.title')}
          subtitle={translate('recovery.unsent.summary', { count: unsentCount })}
          hasChevron
          onPress={() => router.navigate('/settings/unsent-edits')}
        />
      )}
      <ListRow
        title={translate('recovery.deleted.title')}
        hasChevron
        onPress={() => router.navigate('/settings/recently-deleted')}
      />
    </>
  );
}
