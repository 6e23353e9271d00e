import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { buildSongCopyQuery } from '../../data/suggestions/corrected-copy.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSongHref } from '../../navigation/routes.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';

interface CorrectedCopyBannerProps {
  songId: string;
  style?: StyleProp<ViewStyle>;
}

/** Says that a band plays a corrected copy in place of this song. Renders nothing otherwise. */
export function CorrectedCopyBanner({ songId, style }: CorrectedCopyBannerProps): ReactElement | null {
  const translate = useTranslate();
  const { data: copy } = useDatabaseQuery(buildSongCopyQuery(songId));
  if (!copy) return null;
  return (
    <Banner
      icon={Copy}
      message={translate('suggestions.copy.banner', { bandName: copy.bandName })}
      action={{
        label: translate('suggestions.copy.open'),
        onPress: () => router.push(getSongHref(copy.replacementId)),
      }}
      style={style}
    />
  );
}
