import type { ReactElement } from 'react';

import { buildChangeCountQuery } from '../../data/setlists/seen-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../../ui/Text.tsx';

/** Says how many rows others have changed since the user last opened the setlist, if any. */
export function ChangeCount({ setlistId }: { setlistId: string }): ReactElement | null {
  const translate = useTranslate();
  const { data: count } = useDatabaseQuery(buildChangeCountQuery(setlistId));
  if (!count) return null;
  return (
    <Text preset="secondaryStrong" color="accent">
      {translate('changes.count', { count })}
    </Text>
  );
}
