import { LIMITS } from '@setlist/protocol';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { UNSENT_PAGES_QUERY } from '../../data/pages/page-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import type { Action } from '../../ui/action.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';

const QUOTA_MEGABYTES = LIMITS.pageBytesPerUser / 1_000_000;

/** Says why the server did not take some pages. Renders nothing while it has refused none. */
export function RefusedPagesBanner(props: {
  action?: Action;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const translate = useTranslate();
  const { data: unsentPages = [] } = useDatabaseQuery(UNSENT_PAGES_QUERY);
  const refusal = unsentPages.find((song) => song.refusal !== null)?.refusal;
  if (!refusal) return null;
  return (
    <Banner
      {...props}
      tone="danger"
      message={translate(`recovery.pages.${refusal}`, { limit: QUOTA_MEGABYTES })}
    />
  );
}
