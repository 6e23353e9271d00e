import { foldText } from '@setlist/protocol';
import type { PastedSongDraft } from '@setlist/song-formats';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { buildSongsByTitleQuery } from '../../../data/songs/duplicate-queries.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { getSongHref } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { findDuplicate, isSongDifferent } from '../duplicates.ts';

/** Says that the library already has `draft`, and opens that song. Renders nothing for a new song. */
export function DuplicateNotice({ draft }: { draft: PastedSongDraft }): ReactElement | null {
  const translate = useTranslate();
  const router = useRouter();
  const { data: librarySongs = [] } = useDatabaseQuery(buildSongsByTitleQuery(foldText(draft.title ?? '')));
  const duplicate = findDuplicate(draft, librarySongs);
  if (!duplicate) return null;
  return (
    <Banner
      message={translate(
        isSongDifferent(draft, duplicate) ? 'import.paste.otherVersion' : 'import.paste.duplicate',
      )}
      action={{
        label: translate('import.paste.openDuplicate'),
        onPress: () => router.push(getSongHref(duplicate.id)),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });
