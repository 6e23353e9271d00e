import Link from 'lucide-react-native/icons/link';
import type { ComponentProps, ReactElement } from 'react';
import { useController, useWatch, type FieldErrors } from 'react-hook-form';

import { OriginalKeyBottomSheet } from '../../../components/keys/OriginalKeyBottomSheet.tsx';
import { SectionOrderEditor } from '../../../components/section-order/SectionOrderEditor.tsx';
import { TagInput } from '../../../components/songs/TagInput.tsx';
import type { SongForm, SongFormValues } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { FormTextField } from '../../../ui/forms/FormTextField.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { PagesBottomSheet } from '../pages/PagesBottomSheet.tsx';
import { ArtistPickerBottomSheet } from './ArtistPickerBottomSheet.tsx';
import { DurationFields } from './DurationFields.tsx';
import { TempoFields } from './TempoFields.tsx';
import { WrittenCapoField } from './WrittenCapoField.tsx';

export type FieldBottomSheetName =
  'artist' | 'key' | 'tempo' | 'capo' | 'duration' | 'tags' | 'link' | 'pages' | 'order';

/** Returns the sheet that holds an invalid field, unless the title, which is on the screen, is invalid too. */
export function findInvalidBottomSheetName(
  errors: FieldErrors<SongFormValues>,
): FieldBottomSheetName | undefined {
  if (errors.title) return undefined;
  if (errors.artistName) return 'artist';
  if (errors.bpm) return 'tempo';
  if (errors.duration) return 'duration';
  return errors.referenceUrl ? 'link' : undefined;
}

interface FieldBottomSheetsProps {
  form: SongForm;
  openBottomSheetName: FieldBottomSheetName | undefined;
  onClose: () => void;
}

/** The sheets of the optional fields. They edit `form` directly, so closing one loses nothing. */
export function FieldBottomSheets({
  form,
  openBottomSheetName,
  onClose,
}: FieldBottomSheetsProps): ReactElement {
  const translate = useTranslate();
  const { control } = form;
  const { field: artistField } = useController({ control, name: 'artistName' });
  const { field: keyField } = useController({ control, name: 'originalKey' });
  const { field: tagsField } = useController({ control, name: 'tags' });
  const { field: orderField } = useController({ control, name: 'sectionOrder' });
  const [body, writtenCapoFret] = useWatch({ control, name: ['body', 'writtenCapoFret'] });

  async function closeIfValid(fieldName: keyof SongFormValues): Promise<void> {
    if (await form.trigger(fieldName)) onClose();
  }

  function getBottomSheetProps(
    sheetName: FieldBottomSheetName,
    fieldName: keyof SongFormValues,
  ): Pick<ComponentProps<typeof BottomSheet>, 'isOpen' | 'onClose' | 'footer'> {
    return {
      isOpen: openBottomSheetName === sheetName,
      onClose,
      footer: <Button label={translate('common.done')} onPress={() => closeIfValid(fieldName)} />,
    };
  }

  function changeArtist(name: string | null, artistId: string | null): void {
    form.setValue('artistId', artistId);
    artistField.onChange(name);
  }

  function clearKey(): void {
    onClose();
    keyField.onChange(null);
  }

  return (
    <>
      <ArtistPickerBottomSheet
        isOpen={openBottomSheetName === 'artist'}
        onClose={onClose}
        value={artistField.value}
        onChange={changeArtist}
      />
      <OriginalKeyBottomSheet
        isOpen={openBottomSheetName === 'key'}
        onClose={onClose}
        title={translate('sheet.originalKey')}
        subtitle={translate('editor.key.hint')}
        headerAction={
          keyField.value ? { label: translate('editor.key.clear'), onPress: clearKey } : undefined
        }
        song={{ body, writtenCapoFret, originalKey: keyField.value }}
        onChange={keyField.onChange}
      />
      <PagesBottomSheet form={form} isOpen={openBottomSheetName === 'pages'} onClose={onClose} />
      <BottomSheet {...getBottomSheetProps('tempo', 'bpm')} title={translate('editor.tempo')}>
        <TempoFields form={form} />
      </BottomSheet>
      <BottomSheet
        {...getBottomSheetProps('capo', 'writtenCapoFret')}
        title={translate('editor.capo')}
        subtitle={translate('editor.capo.hint')}
      >
        <WrittenCapoField form={form} />
      </BottomSheet>
      <BottomSheet
        {...getBottomSheetProps('duration', 'duration')}
        title={translate('editor.duration')}
        subtitle={translate('editor.duration.hint')}
      >
        <DurationFields form={form} />
      </BottomSheet>
      <BottomSheet
        {...getBottomSheetProps('order', 'sectionOrder')}
        title={translate('order.title')}
        subtitle={translate('order.hint')}
      >
        <SectionOrderEditor
          sheet={{ body, writtenCapoFret, originalKey: keyField.value }}
          inheritedOrder={null}
          initialOrder={orderField.value}
          onChange={orderField.onChange}
        />
      </BottomSheet>
      <BottomSheet {...getBottomSheetProps('tags', 'tags')} title={translate('editor.tags.title')}>
        <TagInput initialTags={tagsField.value} onChange={tagsField.onChange} />
      </BottomSheet>
      <BottomSheet
        {...getBottomSheetProps('link', 'referenceUrl')}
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
