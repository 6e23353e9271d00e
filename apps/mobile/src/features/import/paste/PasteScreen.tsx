import { useRouter } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { buildWebImportHref } from '../../../navigation/routes.ts';
import { useOpenEditor } from '../../../navigation/use-open-editor.ts';
import { useServices } from '../../../services/services-context.tsx';
import { Button } from '../../../ui/Button.tsx';
import { showToast, showUndoToast } from '../../../ui/feedback/toast.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { useUnsavedChangesGuard } from '../../../ui/overlay/use-unsaved-changes-guard.ts';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { RADIUS, SPACING } from '../../../ui/tokens.ts';
import { PastedSummary } from './PastedSummary.tsx';
import { PasteInput } from './PasteInput.tsx';
import { readPastedText } from './read-pasted-text.ts';

export function PasteScreen({ initialText = '' }: { initialText?: string }): ReactElement {
  const translate = useTranslate();
  const router = useRouter();
  const { clipboard } = useServices();
  const openEditor = useOpenEditor();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [text, setText] = useState(initialText);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const deferredText = useDeferredValue(text);
  const shownContent = readPastedText(deferredText);
  const hasText = text.trim() !== '';
  useUnsavedChangesGuard(hasText && shownContent.kind !== 'link' && !isSubmitting);

  async function pasteFromClipboard(): Promise<void> {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === '') showToast(translate('import.paste.emptyClipboard'));
    else setText(clipboardText);
  }

  function clearText(): void {
    setText('');
    showUndoToast(translate('import.paste.cleared'), () => setText(text));
  }

  async function submitText(): Promise<void> {
    const content = readPastedText(text);
    if (content.kind === 'link') router.replace(buildWebImportHref(content.url));
    if (content.kind !== 'song') return;
    setIsSubmitting(true);
    const isOpened = await openEditor({ source: 'paste', song: content.draft, replacesScreen: true });
    if (!isOpened) setIsSubmitting(false);
  }

  const clearButton = hasText && (
    <Button
      variant="text"
      size="compact"
      label={translate('import.paste.clear')}
      onPress={clearText}
      style={styles.clearButton}
    />
  );
  const mainButton = hasText ? (
    <Button
      label={translate(shownContent.kind === 'link' ? 'import.paste.openLink' : 'common.continue')}
      isDisabled={shownContent.kind === 'failure'}
      isLoading={isSubmitting}
      onPress={submitText}
    />
  ) : (
    <Button
      icon={ClipboardPaste}
      label={translate('import.paste.fromClipboard')}
      onPress={pasteFromClipboard}
    />
  );
  // The return key of a multiline input adds a line, and the iPhone's keyboard has no key that hides it.
  const footer = (
    <View style={styles.footer}>
      <View style={styles.mainButton}>{mainButton}</View>
      {isKeyboardVisible && (
        <IconButton
          variant="muted"
          icon={KeyboardOff}
          label={translate('editor.hideKeyboard')}
          onPress={Keyboard.dismiss}
          style={styles.keyboardButton}
        />
      )}
    </View>
  );

  return (
    <Screen
      header={<StackHeader fallbackHref="/" title={translate('import.paste.title')} actions={clearButton} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <PasteInput value={text} onChangeText={setText} />
      {/* The keyboard leaves no room for both the text and a song's summary. */}
      {!(isKeyboardVisible && shownContent.kind === 'song') && <PastedSummary content={shownContent} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
  clearButton: { paddingHorizontal: SPACING.md },
  footer: { flexDirection: 'row', gap: 10 },
  mainButton: { flex: 1 },
  keyboardButton: { width: 52, height: 'auto', borderRadius: RADIUS.button },
});
