import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { SPACING } from '../../../ui/tokens.ts';

interface InlineSaveButtonProps {
  label: string;
  /** False while there is nothing to save. The button keeps its height, so the controls around it do not move. */
  hasChange: boolean;
  savedMessage: string;
  failedMessage?: string;
  /** Resolves with whether it saved. */
  onSave: () => Promise<boolean>;
}

/** A button that shows the result of `onSave` inline, because a session defers every toast until it ends. */
export function InlineSaveButton({
  label,
  hasChange,
  savedMessage,
  failedMessage,
  onSave,
}: InlineSaveButtonProps): ReactElement {
  const translate = useTranslate();
  const [result, setResult] = useState<'saved' | 'failed'>();

  async function saveChange(): Promise<void> {
    setResult((await onSave()) ? 'saved' : 'failed');
  }

  return (
    <View style={styles.container}>
      {result === 'saved' && !hasChange ? (
        <Banner tone="positive" message={savedMessage} style={styles.savedBanner} />
      ) : (
        <Button variant="muted" label={label} isDisabled={!hasChange} onPress={saveChange} />
      )}
      {result === 'failed' && (
        <Banner tone="danger" message={failedMessage ?? translate('common.error.saveFailed')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginVertical: SPACING.sm },
  savedBanner: { minHeight: 52 },
});
