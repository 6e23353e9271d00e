import { zodResolver } from '@hookform/resolvers/zod';
import type { ChordLocation } from '@setlist/chords';
import { useState, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { OpenedDraft } from '../../data/drafts/open-draft.ts';
import { songFormSchema, type SongFormValues } from '../../data/drafts/song-form.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { useConfirmDiscard } from '../../ui/overlay/use-confirm.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { BodyEditor } from './body/BodyEditor.tsx';
import { useEditorLayout } from './body/use-editor-layout.ts';
import { ChordsEditor } from './chords/ChordsEditor.tsx';
import type { ShownKey } from './chords/shown-key.ts';
import { EditorHeader } from './EditorHeader.tsx';
import {
  FieldBottomSheets,
  findInvalidBottomSheetName,
  type FieldBottomSheetName,
} from './fields/FieldBottomSheets.tsx';
import { SongFields } from './fields/SongFields.tsx';
import { ModeBar, type EditorMode } from './ModeBar.tsx';
import { OpenedDraftBanner } from './OpenedDraftBanner.tsx';
import { useDraftAutosave } from './use-draft-autosave.ts';

interface SongEditorProps {
  openedDraft: OpenedDraft;
  initialBottomSheetName?: FieldBottomSheetName;
  /** Opens Chords mode with this chord selected. */
  chordLocation: ChordLocation | undefined;
  shownKey: ShownKey;
  /** Opens the form again, after its restored draft has been discarded. */
  onReopen: () => void;
}

export function SongEditor({
  openedDraft,
  initialBottomSheetName,
  chordLocation,
  shownKey,
  onReopen,
}: SongEditorProps): ReactElement {
  const form = useForm({ resolver: zodResolver(songFormSchema), defaultValues: openedDraft.draft.values });
  const translate = useTranslate();
  const confirmDiscard = useConfirmDiscard();
  const { hasWriteFailed, removeDraft } = useDraftAutosave(form, openedDraft);
  const { isKeyboardVisible, isShort } = useEditorLayout();
  const [openBottomSheetName, setOpenBottomSheetName] = useState(initialBottomSheetName);
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  // Undefined until the user switches modes.
  const [chosenMode, setChosenMode] = useState<EditorMode>();
  const isNewSong = openedDraft.draft.base === null;
  const isLookedUp = isNewSong && openedDraft.draft.source === 'lyrics_lookup';
  const mode = chosenMode ?? (chordLocation || isLookedUp ? 'chords' : 'text');
  const isBodyExpanded = isBodyFocused && isKeyboardVisible && isShort;
  const pickKey = (): void => setOpenBottomSheetName('key');

  function changeMode(nextMode: EditorMode): void {
    if (nextMode === mode) return;
    setChosenMode(nextMode);
    setIsBodyFocused(false);
  }

  function showErrors(errors: FieldErrors<SongFormValues>): void {
    if (errors.title || errors.body) changeMode('text');
    setOpenBottomSheetName(findInvalidBottomSheetName(errors));
  }

  async function discardRestoredDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    await removeDraft();
    onReopen();
  }

  const header = (
    <EditorHeader
      form={form}
      openedDraft={openedDraft}
      showsSongTitle={mode === 'chords'}
      onClose={removeDraft}
      onInvalid={showErrors}
    />
  );
  const draftBanner = (
    <OpenedDraftBanner openedDraft={openedDraft} onDiscard={discardRestoredDraft} style={styles.banner} />
  );
  const fields = (
    <SongFields
      form={form}
      banner={draftBanner}
      isFix={openedDraft.isFix}
      isCollapsed={isBodyExpanded}
      onOpenBottomSheet={setOpenBottomSheetName}
    />
  );
  return (
    <Screen isFullWidth header={header}>
      <ModeBar form={form} mode={mode} onModeChange={changeMode} />
      {hasWriteFailed && (
        <Banner tone="danger" message={translate('editor.draft.writeFailed')} style={styles.banner} />
      )}
      {mode === 'text' ? (
        <BodyEditor
          form={form}
          header={fields}
          isNewSong={isNewSong}
          isExpanded={isBodyExpanded}
          onFocusChange={setIsBodyFocused}
          onPickKey={pickKey}
        />
      ) : (
        <>
          {draftBanner}
          <ChordsEditor
            form={form}
            shownKey={shownKey}
            initialLocation={chosenMode ? undefined : chordLocation}
            isNewSong={isNewSong}
            onPickKey={pickKey}
            onShowText={() => changeMode('text')}
          />
        </>
      )}
      <FieldBottomSheets
        form={form}
        openBottomSheetName={openBottomSheetName}
        onClose={() => setOpenBottomSheetName(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
});
