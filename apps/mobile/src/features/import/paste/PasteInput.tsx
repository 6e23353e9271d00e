import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { TextInput } from '../../../ui/forms/TextInput.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, SPACING, TEXT_PRESETS } from '../../../ui/tokens.ts';

interface PasteInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function PasteInput(inputProps: PasteInputProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <TextInput
      {...inputProps}
      multiline
      aria-label={translate('import.paste.label')}
      placeholder={translate('import.paste.placeholder')}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      style={styles.input}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...TEXT_PRESETS.monospace,
    flex: 1,
    padding: SPACING.lg,
    paddingTop: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    textAlignVertical: 'top',
  },
}));
