import { useRouter } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DRAFTS_QUERY } from '../../data/drafts/draft-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSongEditorHref } from '../../navigation/routes.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';

/** Leads back to the unsaved changes to the song `songId`, if it has any. */
export function SongDraftBanner({ songId }: { songId: string }): ReactElement | null {
  const router = useRouter();
  const translate = useTranslate();
  const { data: drafts = [] } = useDatabaseQuery(DRAFTS_QUERY);
  if (!drafts.some((draft) => draft.songId === songId && !draft.isNewSong)) return null;
  return (
    <Banner
      icon={FilePenLine}
      message={translate('editor.draft.onSheet')}
      action={{
        label: translate('editor.draft.resume'),
        onPress: () => router.navigate(getSongEditorHref(songId)),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm } });
