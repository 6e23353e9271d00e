import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PageThumbnail } from '../../../components/pages/PageThumbnail.tsx';
import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { SPACING } from '../../../ui/tokens.ts';

const MAX_THUMBNAIL_COUNT = 2;
const THUMBNAIL_BOUNDS = { width: 36, height: 48 };

/** The row that opens the pages of `form`. It takes no room while there are none. */
export function PagesSummary({
  form,
  onPress,
}: {
  form: SongForm;
  onPress: () => void;
}): ReactElement | null {
  const translate = useTranslate();
  const pages = useWatch({ control: form.control, name: 'pages' });
  if (pages.length === 0) return null;

  const thumbnails = (
    <View aria-hidden style={styles.thumbnails}>
      {pages.slice(0, MAX_THUMBNAIL_COUNT).map((page, index) => (
        <PageThumbnail key={page.id} page={page} pageNumber={index + 1} bounds={THUMBNAIL_BOUNDS} />
      ))}
    </View>
  );
  return (
    <ListRow
      title={translate('pages.count', { count: pages.length })}
      subtitle={translate('pages.summary')}
      leading={thumbnails}
      hasChevron
      hasDivider={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ thumbnails: { flexDirection: 'row', gap: SPACING.sm } });
