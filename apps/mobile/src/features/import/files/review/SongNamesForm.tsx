import { zodResolver } from '@hookform/resolvers/zod';
import { artistFieldsSchema, LIMITS, sanitizeText, songFieldsSchema } from '@setlist/protocol';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useTranslate } from '../../../../i18n/use-translate.ts';
import { Button } from '../../../../ui/Button.tsx';
import { FormTextField } from '../../../../ui/forms/FormTextField.tsx';
import { SPACING } from '../../../../ui/tokens.ts';
import type { SongNames } from '../song-edits.ts';

const typedTextSchema = z.string().transform((text) => sanitizeText(text).trim());
const namesSchema = z.object({
  title: typedTextSchema.pipe(songFieldsSchema.shape.title),
  artistName: typedTextSchema.pipe(artistFieldsSchema.shape.name.or(z.literal(''))),
});

interface SongNamesFormProps {
  names: SongNames;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (names: SongNames) => void;
  onCancel: () => void;
}

export function SongNamesForm({
  names,
  onDirtyChange,
  onSubmit,
  onCancel,
}: SongNamesFormProps): ReactElement {
  const translate = useTranslate();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(namesSchema),
    defaultValues: { title: names.title, artistName: names.artistName ?? '' },
  });
  const submitNames = handleSubmit(({ title, artistName }) =>
    onSubmit({ title, artistName: artistName || undefined }),
  );

  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="title"
        label={translate('editor.title')}
        maxLength={LIMITS.songTitleLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('artistName')}
      />
      <FormTextField
        control={control}
        name="artistName"
        label={translate('import.lyrics.artist')}
        maxLength={LIMITS.artistNameLength}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitNames()}
      />
      <View style={styles.buttons}>
        <Button variant="muted" label={translate('common.cancel')} onPress={onCancel} style={styles.button} />
        <Button label={translate('common.save')} onPress={submitNames} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingBottom: SPACING.lg },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
