import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../IconButton.tsx';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE } from '../tokens.ts';
import { FramedInput } from './FramedInput.tsx';
import type { TextInputProps } from './TextInput.tsx';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Read by screen readers. Defaults to "Search". */
  label?: string;
  /** A button at the end of the field. */
  action?: ReactElement;
}

export function SearchField({
  value,
  onChangeText,
  label,
  action,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const translate = useTranslate();
  return (
    <FramedInput
      role="searchbox"
      aria-label={label ?? translate('common.search')}
      icon={Search}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
      trailing={
        <>
          {value !== '' && (
            <IconButton
              icon={X}
              color="textMuted"
              label={translate('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          )}
          {action}
        </>
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE } });
