import { zodResolver } from '@hookform/resolvers/zod';
import { memo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { useConfirmDiscard } from '../../ui/use-confirm.ts';
import { BodyEditor } from './BodyEditor.tsx';
import { EditorHeader } from './EditorHeader.tsx';
import { FieldSheets, findInvalidSheetName, type FieldSheetName } from './FieldSheets.tsx';
import type { OpenedDraft } from './open-draft.ts';
import { OpenedDraftBanner } from './OpenedDraftBanner.tsx';
import { songFormSchema, type SongForm } from './song-form.ts';
import { SongFields } from './SongFields.tsx';
import { useDraftAutosave } from './use-draft-autosave.ts';
import { useEditorSpace } from './use-editor-space.ts';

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
  const { isKeyboardVisible, isShort } = useEditorSpace();
  const [openSheetName, setOpenSheetName] = useState<FieldSheetName>();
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
      onInvalid={(errors) => setOpenSheetName(findInvalidSheetName(errors))}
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
        onOpenSheet={setOpenSheetName}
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
        onPickKey={() => setOpenSheetName('key')}
      />
      <FieldSheets form={form} openSheetName={openSheetName} onClose={() => setOpenSheetName(undefined)} />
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
