import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { describeCapo } from '../../../components/keys/capo-choices.ts';
import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Chip, ChipRow } from '../../../ui/Chip.tsx';
import { Text } from '../../../ui/Text.tsx';

interface SuggestionFieldsProps {
  form: SongForm;
  onOpenBottomSheet: (sheetName: 'key' | 'capo') => void;
}

/** The title of a bandmate's song, and the only fields that a suggestion holds beside the body. */
export function SuggestionFields({ form, onOpenBottomSheet }: SuggestionFieldsProps): ReactElement {
  const translate = useTranslate();
  const [title, originalKey, fret] = useWatch({
    control: form.control,
    name: ['title', 'originalKey', 'writtenCapoFret'],
  });
  return (
    <>
      <Text preset="title" numberOfLines={2}>
        {title}
      </Text>
      <ChipRow>
        <Chip
          label={translate('sheet.key')}
          value={originalKey ?? undefined}
          icon={originalKey ? undefined : Plus}
          onPress={() => onOpenBottomSheet('key')}
        />
        <Chip label={describeCapo({ fret }, translate)} onPress={() => onOpenBottomSheet('capo')} />
      </ChipRow>
    </>
  );
}
