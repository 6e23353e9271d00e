import { useRouter } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { DRAFTS_QUERY, type DraftSummary } from '../../data/drafts/draft-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getNewSongHref, getSongEditorHref } from '../../navigation/routes.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';

/** Leads back to the drafts that were open when the app stopped. */
export function DraftsBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const router = useRouter();
  const translate = useTranslate();
  const [isListOpen, setIsListOpen] = useState(false);
  const { data: drafts = [] } = useDatabaseQuery(DRAFTS_QUERY);
  const [latestDraft] = drafts;
  if (!latestDraft) return null;

  function getTitle({ title }: DraftSummary): string {
    return title || translate('editor.draft.untitled');
  }

  function openEditor({ songId, isNewSong }: DraftSummary): void {
    setIsListOpen(false);
    router.navigate(isNewSong ? getNewSongHref(songId) : getSongEditorHref(songId));
  }

  return (
    <>
      <Banner
        icon={FilePenLine}
        message={translate('editor.draft.banner', { count: drafts.length, title: getTitle(latestDraft) })}
        action={{
          label: translate('common.continue'),
          onPress: () => (drafts.length === 1 ? openEditor(latestDraft) : setIsListOpen(true)),
        }}
        style={style}
      />
      <BottomSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={translate('editor.draft.list')}
      >
        {drafts.map((draft, index) => (
          <ListRow
            key={draft.songId}
            title={getTitle(draft)}
            subtitle={translate(draft.isNewSong ? 'editor.newSong' : 'editor.draft.changes')}
            hasChevron
            hasDivider={index < drafts.length - 1}
            onPress={() => openEditor(draft)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
