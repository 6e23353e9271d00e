import { zodResolver } from '@hookform/resolvers/zod';
import { memo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { OpenedDraft } from '../../data/drafts/open-draft.ts';
import { songFormSchema, type SongForm } from '../../data/drafts/song-form.ts';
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
  /** Opens the form again, after its restored draft has been discarded. */
  onReopen: () => void;
}

/** Memoized, because `useForm` renders its caller again after the mount. Each field subscribes by itself. */
const EditorLayout = memo(function EditorLayout({
  form,
  openedDraft,
  onReopen,
}: SongEditorProps & { form: SongForm }): ReactElement {
  const translate = useTranslate();
  const confirmDiscard = useConfirmDiscard();
  const { hasWriteFailed, removeDraft } = useDraftAutosave(form, openedDraft);
  const { isKeyboardVisible, isShort } = useEditorLayout();
  const [openBottomSheetName, setOpenBottomSheetName] = useState<FieldBottomSheetName>();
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
});

export function SongEditor(props: SongEditorProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(songFormSchema),
    defaultValues: props.openedDraft.draft.values,
  });
  return <EditorLayout {...props} form={form} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
});
