import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { FormHeader } from '../../ui/FormHeader.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { useConfirmDiscard } from '../../ui/use-confirm.ts';
import { useGoBack } from '../../ui/use-go-back.ts';
import { BodyEditor } from './BodyEditor.tsx';
import { FieldChips } from './FieldChips.tsx';
import { FieldSheets, findInvalidSheetName, type FieldSheetName } from './FieldSheets.tsx';
import type { OpenedDraft } from './open-draft.ts';
import { TitleField } from './TitleField.tsx';
import { useEditorSpace } from './use-editor-space.ts';
import { useSongEditor } from './use-song-editor.ts';

interface SongEditorProps {
  openedDraft: OpenedDraft;
  /** Opens the form again, after its restored draft has been discarded. */
  onReopen: () => void;
}

export function SongEditor({ openedDraft, onReopen }: SongEditorProps): ReactElement {
  const { draft, origin } = openedDraft;
  const translate = useTranslate();
  const goBack = useGoBack(draft.base ? `/songs/${draft.songId}` : '/');
  const confirmDiscard = useConfirmDiscard();
  const { form, isSongDeleted, hasWriteFailed, saveSong, removeDraft } = useSongEditor(openedDraft);
  const { isKeyboardVisible, isShort } = useEditorSpace();
  const [openSheetName, setOpenSheetName] = useState<FieldSheetName>();
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const { errors, isSubmitting } = form.formState;
  const isBodyExpanded = isBodyFocused && isKeyboardVisible && isShort;

  async function discardRestoredDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    await removeDraft();
    onReopen();
  }

  const header = (
    <FormHeader
      title={translate(draft.base ? 'editor.editSong' : 'editor.newSong')}
      saveLabel={isSongDeleted ? translate('editor.saveAsNew') : undefined}
      isSaving={isSubmitting}
      onCancel={goBack}
      onSave={form.handleSubmit(saveSong, (fieldErrors) =>
        setOpenSheetName(findInvalidSheetName(fieldErrors)),
      )}
    />
  );
  const fields = (
    <>
      {hasWriteFailed && (
        <Banner tone="danger" message={translate('editor.draft.writeFailed')} style={styles.banner} />
      )}
      <View style={isBodyExpanded && !errors.title && styles.hidden}>
        {isSongDeleted && <Banner message={translate('editor.songDeleted')} style={styles.banner} />}
        {origin === 'restored' && !isSongDeleted && (
          <Banner
            icon={FilePenLine}
            message={translate('editor.draft.restored')}
            action={{ label: translate('common.discard.confirm'), onPress: discardRestoredDraft }}
            style={styles.banner}
          />
        )}
        <View style={styles.fields}>
          <TitleField form={form} />
          <FieldChips form={form} onOpenSheet={setOpenSheetName} />
        </View>
      </View>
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
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
  fields: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  hidden: { display: 'none' },
});
