import Link from 'lucide-react-native/icons/link';
import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldErrors } from 'react-hook-form';

import { useTranslate } from '../../i18n/use-translate.ts';
import { BottomSheet } from '../../ui/BottomSheet.tsx';
import { Button } from '../../ui/Button.tsx';
import { FormTextField } from '../../ui/FormTextField.tsx';
import { ArtistPickerSheet } from '../artists/ArtistPickerSheet.tsx';
import { TagInput } from '../library/TagInput.tsx';
import { OriginalKeySheet } from '../sheet/OriginalKeySheet.tsx';
import { DurationFields } from './DurationFields.tsx';
import type { SongForm, SongFormValues } from './song-form.ts';
import { TempoFields } from './TempoFields.tsx';
import { WrittenCapoField } from './WrittenCapoField.tsx';

export type FieldSheetName = 'artist' | 'key' | 'tempo' | 'capo' | 'duration' | 'tags' | 'link';

/** Returns the sheet that holds an invalid field, unless the title, which is on the screen, is invalid too. */
export function findInvalidSheetName(errors: FieldErrors<SongFormValues>): FieldSheetName | undefined {
  if (errors.title) return undefined;
  if (errors.artistName) return 'artist';
  if (errors.bpm) return 'tempo';
  if (errors.duration) return 'duration';
  return errors.referenceUrl ? 'link' : undefined;
}

interface FieldSheetsProps {
  form: SongForm;
  openSheetName: FieldSheetName | undefined;
  onClose: () => void;
}

/** The sheets of the optional fields. They edit `form` directly, so closing one loses nothing. */
export function FieldSheets({ form, openSheetName, onClose }: FieldSheetsProps): ReactElement {
  const translate = useTranslate();
  const { control } = form;
  const { field: artistField } = useController({ control, name: 'artistName' });
  const { field: keyField } = useController({ control, name: 'originalKey' });
  const { field: tagsField } = useController({ control, name: 'tags' });

  async function closeIfValid(fieldName: keyof SongFormValues): Promise<void> {
    if (await form.trigger(fieldName)) onClose();
  }

  function getSheetProps(
    sheetName: FieldSheetName,
    fieldName: keyof SongFormValues,
  ): Pick<ComponentProps<typeof BottomSheet>, 'isOpen' | 'onClose' | 'footer'> {
    return {
      isOpen: openSheetName === sheetName,
      onClose,
      footer: <Button label={translate('common.done')} onPress={() => closeIfValid(fieldName)} />,
    };
  }

  function clearKey(): void {
    onClose();
    keyField.onChange(null);
  }

  return (
    <>
      <ArtistPickerSheet
        isOpen={openSheetName === 'artist'}
        onClose={onClose}
        value={artistField.value}
        onChange={artistField.onChange}
      />
      <OriginalKeySheet
        isOpen={openSheetName === 'key'}
        onClose={onClose}
        title={translate('sheet.originalKey')}
        subtitle={translate('editor.key.hint')}
        headerAction={
          keyField.value ? { label: translate('editor.key.clear'), onPress: clearKey } : undefined
        }
        song={form.getValues()}
        onChange={keyField.onChange}
      />
      <BottomSheet {...getSheetProps('tempo', 'bpm')} title={translate('editor.tempo')}>
        <TempoFields form={form} />
      </BottomSheet>
      <BottomSheet
        {...getSheetProps('capo', 'writtenCapoFret')}
        title={translate('editor.capo')}
        subtitle={translate('editor.capo.hint')}
      >
        <WrittenCapoField form={form} />
      </BottomSheet>
      <BottomSheet
        {...getSheetProps('duration', 'duration')}
        title={translate('editor.duration')}
        subtitle={translate('editor.duration.hint')}
      >
        <DurationFields form={form} />
      </BottomSheet>
      <BottomSheet {...getSheetProps('tags', 'tags')} title={translate('editor.tags.title')}>
        <TagInput initialTags={tagsField.value} onChange={tagsField.onChange} />
      </BottomSheet>
      <BottomSheet
        {...getSheetProps('link', 'referenceUrl')}
        title={translate('editor.link.title')}
        subtitle={translate('editor.link.hint')}
      >
        <FormTextField
          control={control}
          name="referenceUrl"
          label={translate('editor.link')}
          icon={Link}
          placeholder="https://"
          invalidMessage={translate('editor.link.invalid')}
          inputMode="url"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => closeIfValid('referenceUrl')}
        />
      </BottomSheet>
    </>
  );
}
