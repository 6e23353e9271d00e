import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { OpenedDraft } from '../../data/drafts/open-draft.ts';
import { songFormSchema } from '../../data/drafts/song-form.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { useConfirmDiscard } from '../../ui/overlay/use-confirm.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { BodyEditor } from './body/BodyEditor.tsx';
import { useEditorLayout } from './body/use-editor-layout.ts';
import { EditorHeader } from './EditorHeader.tsx';
import {
  FieldBottomSheets,
  findInvalidBottomSheetName,
  type FieldBottomSheetName,
} from './fields/FieldBottomSheets.tsx';
import { SongFields } from './fields/SongFields.tsx';
import { OpenedDraftBanner } from './OpenedDraftBanner.tsx';
import { useDraftAutosave } from './use-draft-autosave.ts';

interface SongEditorProps {
  openedDraft: OpenedDraft;
  initialBottomSheetName?: FieldBottomSheetName;
  /** Opens the form again, after its restored draft has been discarded. */
  onReopen: () => void;
}

export function SongEditor({ openedDraft, initialBottomSheetName, onReopen }: SongEditorProps): ReactElement {
  const form = useForm({ resolver: zodResolver(songFormSchema), defaultValues: openedDraft.draft.values });
  const translate = useTranslate();
  const confirmDiscard = useConfirmDiscard();
  const { hasWriteFailed, removeDraft } = useDraftAutosave(form, openedDraft);
  const { isKeyboardVisible, isShort } = useEditorLayout();
  const [openBottomSheetName, setOpenBottomSheetName] = useState(initialBottomSheetName);
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const isBodyExpanded = isBodyFocused && isKeyboardVisible && isShort;

  async function discardRestoredDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    await removeDraft();
    onReopen();
  }

  const header = (
    <EditorHeader
      form={form}
      openedDraft={openedDraft}
      onClose={removeDraft}
      onInvalid={(errors) => setOpenBottomSheetName(findInvalidBottomSheetName(errors))}
    />
  );
  const draftBanner = (
    <OpenedDraftBanner openedDraft={openedDraft} onDiscard={discardRestoredDraft} style={styles.banner} />
  );
  const fields = (
    <>
      {hasWriteFailed && (
        <Banner tone="danger" message={translate('editor.draft.writeFailed')} style={styles.banner} />
      )}
      <SongFields
        form={form}
        banner={draftBanner}
        isFix={openedDraft.isFix}
        isCollapsed={isBodyExpanded}
        onOpenBottomSheet={setOpenBottomSheetName}
      />
    </>
  );
  return (
    <Screen isFullWidth header={header}>
      <BodyEditor
        form={form}
        header={fields}
        isExpanded={isBodyExpanded}
        onFocusChange={setIsBodyFocused}
        onPickKey={() => setOpenBottomSheetName('key')}
      />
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
