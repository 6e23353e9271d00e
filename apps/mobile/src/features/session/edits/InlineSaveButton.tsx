import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { SPACING } from '../../../ui/tokens.ts';

interface InlineSaveButtonProps {
  /** Undefined while there is nothing to save. */
  label: string | undefined;
  savedMessage: string;
  /** Resolves with whether it saved. */
  onSave: () => Promise<boolean>;
  failedMessage?: string;
}

/** A button that shows the result of `onSave` inline, because a session defers every toast until it ends. */
export function InlineSaveButton({
  label,
  savedMessage,
  failedMessage,
  onSave,
}: InlineSaveButtonProps): ReactElement | null {
  const translate = useTranslate();
  const [result, setResult] = useState<'saved' | 'failed'>();

  async function saveChange(): Promise<void> {
    setResult((await onSave()) ? 'saved' : 'failed');
  }

  if (label === undefined)
    return result === 'saved' ? (
      <Banner tone="positive" message={savedMessage} style={styles.container} />
    ) : null;
  return (
    <View style={styles.container}>
      <Button variant="muted" label={label} onPress={saveChange} />
      {result === 'failed' && (
        <Banner tone="danger" message={failedMessage ?? translate('common.error.saveFailed')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm, marginVertical: SPACING.sm } });
