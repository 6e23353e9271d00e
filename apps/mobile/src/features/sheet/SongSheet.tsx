import type { Notation } from '@setlist/chords';
import { buildSongChanges } from '@setlist/protocol';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SongExportMenu } from '../../components/export/SongExportMenu.tsx';
import { CapoChips } from '../../components/keys/CapoChips.tsx';
import { KeyPickerBottomSheet } from '../../components/keys/KeyPickerBottomSheet.tsx';
import { OriginalKeyBottomSheet } from '../../components/keys/OriginalKeyBottomSheet.tsx';
import { SongLoadingScreen } from '../../components/songs/SongStateScreens.tsx';
import { useAccount } from '../../data/account/account-context.ts';
import { isShownAsPages } from '../../data/pages/song-content.ts';
import { useRecordRecentSong } from '../../data/song-list/recent-songs.ts';
import { useSongNote } from '../../data/songs/use-song-note.ts';
import { useCommitMutations } from '../../data/use-commit-mutations.ts';
import type { SongRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { getSongEditorHref } from '../../navigation/routes.ts';
import { buildSessionHref } from '../../navigation/session-route.ts';
import { Button } from '../../ui/Button.tsx';
import { useHasOpened } from '../../ui/overlay/use-has-opened.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenTitle } from '../../ui/screen/ScreenTitle.tsx';
import { DisplayBottomSheet } from './DisplayBottomSheet.tsx';
import { SheetToolbar } from './SheetToolbar.tsx';
import { SongDraftBanner } from './SongDraftBanner.tsx';
import { SongHeader } from './SongHeader.tsx';
import { SongNoteBottomSheet } from './SongNoteBottomSheet.tsx';
import { SongPages } from './SongPages.tsx';
import { SongSheetBody } from './SongSheetBody.tsx';
import { SongSummary } from './SongSummary.tsx';
import { useIsWideSheet } from './use-is-wide-sheet.ts';
import { useSongSheet, type SheetOrigin } from './use-song-sheet.ts';

type BottomSheetName = 'key' | 'originalKey' | 'originalKeyForDegrees' | 'display' | 'note' | 'export';

/** The screen of a song that the user can read. */
export function SongSheet({ song, origin }: { song: SongRow; origin?: SheetOrigin }): ReactElement {
  const router = useRouter();
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const isOwnSong = song.ownerId === useAccount().userId;
  const sheet = useSongSheet(song, origin);
  const note = useSongNote(song.id);
  const [openBottomSheetName, setOpenBottomSheetName] = useState<BottomSheetName>();
  const hasOpenedBottomSheet = useHasOpened(openBottomSheetName !== undefined);
  const isWidePane = useIsWideSheet();
  const navigateToEditor = (): void => router.navigate(getSongEditorHref(song.id));
  useRecordRecentSong(song.id);
  if (!sheet || note.isLoading) return <SongLoadingScreen />;

  const { options, updateView, updatePart } = sheet;
  const hasBody = song.body.trim() !== '';
  const showsPages = isShownAsPages(song, sheet.view);
  const isWide = isWidePane && !showsPages;
  const sessionHref = origin
    ? buildSessionHref({ kind: 'setlist', id: origin.setlistId }, { itemId: origin.itemId })
    : buildSessionHref({ kind: 'song', id: song.id });
  const startSession = (): void => router.navigate(sessionHref);
  const closeBottomSheet = (): void => setOpenBottomSheetName(undefined);
  const openEditor = isOwnSong ? navigateToEditor : undefined;

  function changeNotation(notation: Notation): void {
    if (notation === 'degrees' && !options.originalKey) setOpenBottomSheetName('originalKeyForDegrees');
    else updatePart({ notation });
  }

  function saveOriginalKey(originalKey: string): void {
    if (isOwnSong) {
      void commitMutations({
        name: 'updateSong',
        songId: song.id,
        changes: buildSongChanges(song, { originalKey }),
      });
    } else {
      updateView({ assumedKey: originalKey });
    }
    if (openBottomSheetName === 'originalKeyForDegrees') updatePart({ notation: 'degrees' });
  }

  const header = (
    <SongHeader
      song={song}
      largeTitle={isWide && <ScreenTitle overline={origin?.setlistName} title={song.title} />}
      hasNote={note.text !== ''}
      onEdit={openEditor}
      onOpenBottomSheet={setOpenBottomSheetName}
    />
  );
  const summary = (
    <SongSummary
      song={song}
      sheet={sheet}
      origin={origin}
      isWide={isWide}
      noteText={note.text}
      onCapoPress={() => setOpenBottomSheetName('key')}
      onPartPress={() => setOpenBottomSheetName('display')}
      onNotePress={() => setOpenBottomSheetName('note')}
    />
  );
  return (
    <Screen isFullWidth header={header}>
      <SongDraftBanner songId={song.id} />
      {showsPages ? (
        <SongPages pages={song.pages} header={summary} onPlay={startSession} />
      ) : (
        <SongSheetBody
          songId={song.id}
          sheet={sheet}
          hasBody={hasBody}
          header={summary}
          onEdit={openEditor}
        />
      )}
      {hasBody && !showsPages && (
        <SheetToolbar
          sheet={sheet}
          origin={origin}
          onKeyPress={() => setOpenBottomSheetName('key')}
          onNotationChange={changeNotation}
          onDisplayPress={() => setOpenBottomSheetName('display')}
          onPlay={startSession}
        />
      )}
      {hasOpenedBottomSheet && (
        <>
          <KeyPickerBottomSheet
            isOpen={openBottomSheetName === 'key'}
            onClose={closeBottomSheet}
            originalKey={options.originalKey ?? null}
            semitones={options.transpose}
            accidentals={options.accidentals}
            onChange={(transpose) => updateView({ transpose })}
          >
            {song.originalKey === null && (
              <Button
                variant="text"
                label={translate('sheet.originalKey.set')}
                onPress={() => setOpenBottomSheetName('originalKey')}
              />
            )}
            <CapoChips sheet={sheet} />
          </KeyPickerBottomSheet>
          <OriginalKeyBottomSheet
            isOpen={openBottomSheetName === 'originalKey' || openBottomSheetName === 'originalKeyForDegrees'}
            onClose={closeBottomSheet}
            title={translate('sheet.originalKey.question')}
            subtitle={translate(isOwnSong ? 'sheet.originalKey.ownHint' : 'sheet.originalKey.sharedHint')}
            song={{ ...song, originalKey: options.originalKey ?? null }}
            onChange={saveOriginalKey}
          />
          <DisplayBottomSheet
            isOpen={openBottomSheetName === 'display'}
            onClose={closeBottomSheet}
            sheet={sheet}
            onKeyRequired={() => setOpenBottomSheetName('originalKeyForDegrees')}
          />
          <SongNoteBottomSheet
            isOpen={openBottomSheetName === 'note'}
            onClose={closeBottomSheet}
            note={note}
          />
          <SongExportMenu
            isOpen={openBottomSheetName === 'export'}
            onClose={closeBottomSheet}
            song={song}
            view={options}
            sourceLines={sheet.sourceLines}
          />
        </>
      )}
    </Screen>
  );
}
