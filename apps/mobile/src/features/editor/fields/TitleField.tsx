import { LIMITS } from '@setlist/protocol';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { TextInput } from '../../../ui/forms/TextInput.tsx';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, TEXT_PRESETS } from '../../../ui/tokens.ts';

/** A longer title is set smaller, so that more of it fits the line. */
const MAX_LARGE_TITLE_LENGTH = 18;

export function TitleField({ form }: { form: SongForm }): ReactElement {
  const translate = useTranslate();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'title' });
  const errorMessage =
    error &&
    (error.type === 'too_big'
      ? translate('editor.title.tooLong', { limit: LIMITS.songTitleLength })
      : translate('editor.title.required'));
  return (
    <View>
      <TextInput
        ref={ref}
        aria-label={translate('editor.title')}
        accessibilityHint={errorMessage}
        placeholder={translate('editor.title.placeholder')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.input, value.length > MAX_LARGE_TITLE_LENGTH && styles.longTitleInput]}
      />
      {errorMessage ? (
        <Text role="alert" aria-live="polite" preset="secondary" color="danger">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TEXT_PRESETS.largeTitle.fontFamily,
    fontSize: TEXT_PRESETS.largeTitle.fontSize,
    letterSpacing: TEXT_PRESETS.largeTitle.letterSpacing,
  },
  longTitleInput: { fontSize: TEXT_PRESETS.title.fontSize, letterSpacing: TEXT_PRESETS.title.letterSpacing },
});
