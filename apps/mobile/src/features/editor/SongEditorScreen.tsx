import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SongErrorScreen, SongLoadingScreen } from '../../components/songs/SongStateScreens.tsx';
import { openDraft, type EditorParams } from '../../data/drafts/open-draft.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { getSongHref, parseChordEditorParams, type ChordEditorParams } from '../../navigation/routes.ts';
import { useServices } from '../../services/services-context.tsx';
import { SongEditor } from './SongEditor.tsx';

export function SongEditorScreen(): ReactElement {
  const { songId, draftId, artistName, field, ...chordParams } = useLocalSearchParams<
    EditorParams & ChordEditorParams & { field?: 'pages' }
  >();
  const { location, ...shownKey } = parseChordEditorParams(chordParams);
  const { ids } = useServices();
  // Identifies one opening of the form, and is the id of a new song.
  const [formId, setFormId] = useState(() => ids.createId());
  const {
    data: openedDraft,
    isError,
    refetch,
  } = useDatabaseQuery({
    key: ['openedDraft', formId, songId, draftId],
    // Read once: a later change to the song must not replace what the user types, nor its base.
    tables: [],
    read: (executor, userId) => openDraft(executor, userId, { songId, draftId, artistName }, formId),
  });

  if (openedDraft === undefined)
    return isError ? <SongErrorScreen onRetry={refetch} /> : <SongLoadingScreen />;
  // The song sheet shows why: the song is removed, or not shared any more.
  if (openedDraft === null) return <Redirect href={songId ? getSongHref(songId) : '/'} />;
  return (
    <SongEditor
      key={`${formId} ${openedDraft.draft.songId}`}
      openedDraft={openedDraft}
      // The sheet would cover the banner that explains a restored draft.
      initialBottomSheetName={openedDraft.origin === 'restored' ? undefined : field}
      // The lines of a restored draft may differ from those that the location counts.
      chordLocation={openedDraft.origin === 'restored' ? undefined : location}
      shownKey={shownKey}
      onReopen={() => setFormId(ids.createId())}
    />
  );
}
