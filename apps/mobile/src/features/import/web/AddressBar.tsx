import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { FramedInput } from '../../../ui/forms/FramedInput.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { useGoBack } from '../../../ui/screen/use-go-back.ts';
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_SIZE,
  READABLE_WIDTH,
  SCREEN_MARGIN,
  SPACING,
} from '../../../ui/tokens.ts';
import { formatAddress } from './web-address.ts';

interface AddressBarProps {
  url?: string;
  onSubmit: (address: string) => void;
}

export function AddressBar({ url = '', onSubmit }: AddressBarProps): ReactElement {
  const translate = useTranslate();
  const goBack = useGoBack('/');
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? formatAddress(url);

  function submitAddress(): void {
    setTypedText(undefined);
    onSubmit(text);
  }

  return (
    <View style={styles.bar}>
      <IconButton icon={X} label={translate('common.close')} onPress={goBack} />
      <View style={styles.field}>
        <FramedInput
          role="searchbox"
          aria-label={translate('import.web.address')}
          placeholder={translate('import.web.address')}
          icon={Search}
          value={text}
          onChangeText={setTypedText}
          onBlur={url === '' ? undefined : () => setTypedText(undefined)}
          onSubmitEditing={submitAddress}
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="search"
          enterKeyHint="go"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.input}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...READABLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingRight: SCREEN_MARGIN,
  },
  field: { flex: 1 },
  input: { minHeight: MIN_TOUCH_SIZE },
});
