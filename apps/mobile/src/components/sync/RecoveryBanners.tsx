import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { CONFLICTS_QUERY } from '../../data/sync/conflict-queries.ts';
import { useUnsentCounts } from '../../data/sync/use-unsent-counts.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getConflictHref } from '../../navigation/routes.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';

interface ConflictBannerProps {
  /** Limits the banner to the conflicts of this song. */
  songId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Offers the oldest open conflict. Renders nothing without one. */
export function ConflictBanner({ songId, style }: ConflictBannerProps): ReactElement | null {
  const translate = useTranslate();
  const { data: conflicts = [] } = useDatabaseQuery(CONFLICTS_QUERY);
  const conflict = conflicts.find((candidate) => songId === undefined || candidate.songId === songId);
  if (!conflict) return null;

  const songCount = new Set(conflicts.map((candidate) => candidate.songId)).size;
  return (
    <Banner
      icon={Columns2}
      message={
        songId
          ? translate('recovery.conflict.songBanner')
          : translate('recovery.conflict.libraryBanner', { count: songCount, title: conflict.title })
      }
      action={{
        label: translate('recovery.conflict.compare'),
        onPress: () => router.navigate(getConflictHref(conflict.id)),
      }}
      style={style}
    />
  );
}

/** Offers the song edits and notes that the server rejected. Renders nothing without any. */
export function RejectedEditsBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const translate = useTranslate();
  const { rejectedEditCount } = useUnsentCounts();
  if (rejectedEditCount === 0) return null;
  return (
    <Banner
      tone="danger"
      message={translate('recovery.rejected.banner', { count: rejectedEditCount })}
      action={{
        label: translate('recovery.rejected.review'),
        onPress: () => router.navigate('/settings/unsent-edits'),
      }}
      style={style}
    />
  );
}
