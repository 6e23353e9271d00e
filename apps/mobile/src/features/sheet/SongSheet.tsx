import type { Notation } from '@setlist/chords';
import { buildSongChanges } from '@setlist/protocol';
import { useRouter } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import type { SongRow } from '../../database/view-tables.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useAccount } from '../account/account-context.ts';
import { useCommitMutations } from '../account/use-commit-mutations.ts';
import { useEditSong } from '../editor/use-edit-song.ts';
import { SongExportMenu } from '../export/SongExportMenu.tsx';
import { buildSessionHref } from '../session/session-source.ts';
import { CapoChips } from './CapoChips.tsx';
import { DisplaySheet } from './DisplaySheet.tsx';
import { KeyPickerSheet } from './KeyPickerSheet.tsx';
import { OriginalKeySheet } from './OriginalKeySheet.tsx';
import { SheetToolbar } from './SheetToolbar.tsx';
import { SongHeader } from './SongHeader.tsx';
import { SongNoteSheet } from './SongNoteSheet.tsx';
import { SongSheetBody } from './SongSheetBody.tsx';
import { SongLoadingScreen } from './SongStateScreens.tsx';
import { SongSummary } from './SongSummary.tsx';
import { usePlayerSheet } from './use-player-sheet.ts';
import { useSongNote } from './use-song-note.ts';

type SheetName = 'key' | 'originalKey' | 'originalKeyForDegrees' | 'display' | 'note' | 'export';

/** The screen of a song that the user can read. */
export function SongSheet({ song }: { song: SongRow }): ReactElement {
  const router = useRouter();
  const translate = useTranslate();
  const commitMutations = useCommitMutations();
  const editSong = useEditSong();
  const isOwnSong = song.ownerId === useAccount().userId;
  const sheet = usePlayerSheet(song);
  const note = useSongNote(song.id);
  const [openSheetName, setOpenSheetName] = useState<SheetName>();
  const navigateToEditor = useCallback(() => editSong(song.id), [editSong, song.id]);
  if (!sheet || note.isLoading) return <SongLoadingScreen />;

  const { options, updateView } = sheet;
  const hasBody = song.body.trim() !== '';
  const closeSheet = (): void => setOpenSheetName(undefined);
  const openEditor = isOwnSong ? navigateToEditor : undefined;

  function changeNotation(notation: Notation): void {
    if (notation === 'degrees' && !options.originalKey) setOpenSheetName('originalKeyForDegrees');
    else updateView({ notation });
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
    if (openSheetName === 'originalKeyForDegrees') updateView({ notation: 'degrees' });
  }

  const header = (
    <SongHeader song={song} hasNote={note.text !== ''} onEdit={openEditor} onOpenSheet={setOpenSheetName} />
  );
  const summary = (
    <SongSummary
      song={song}
      sheet={sheet}
      noteText={note.text}
      onCapoPress={() => setOpenSheetName('key')}
      onNotePress={() => setOpenSheetName('note')}
    />
  );
  return (
    <Screen isFullWidth header={header}>
      <SongSheetBody sheet={sheet} hasBody={hasBody} header={summary} onEdit={openEditor} />
      {hasBody && (
        <SheetToolbar
          sheet={sheet}
          onKeyPress={() => setOpenSheetName('key')}
          onNotationChange={changeNotation}
          onDisplayPress={() => setOpenSheetName('display')}
          onPlay={() => router.navigate(buildSessionHref({ kind: 'song', id: song.id }))}
        />
      )}
      <KeyPickerSheet
        isOpen={openSheetName === 'key'}
        onClose={closeSheet}
        originalKey={options.originalKey ?? null}
        semitones={options.transpose}
        accidentals={options.accidentals}
        onChange={(transpose) => updateView({ transpose })}
      >
        {song.originalKey === null && (
          <Button
            variant="text"
            label={translate('sheet.originalKey.set')}
            onPress={() => setOpenSheetName('originalKey')}
          />
        )}
        <CapoChips sheet={sheet} />
      </KeyPickerSheet>
      <OriginalKeySheet
        isOpen={openSheetName === 'originalKey' || openSheetName === 'originalKeyForDegrees'}
        onClose={closeSheet}
        title={translate('sheet.originalKey.question')}
        subtitle={translate(isOwnSong ? 'sheet.originalKey.ownHint' : 'sheet.originalKey.sharedHint')}
        song={{ ...song, originalKey: options.originalKey ?? null }}
        onChange={saveOriginalKey}
      />
      <DisplaySheet
        isOpen={openSheetName === 'display'}
        onClose={closeSheet}
        sheet={sheet}
        onNotationChange={changeNotation}
      />
      <SongNoteSheet isOpen={openSheetName === 'note'} onClose={closeSheet} note={note} />
      <SongExportMenu isOpen={openSheetName === 'export'} onClose={closeSheet} song={song} view={options} />
    </Screen>
  );
}
