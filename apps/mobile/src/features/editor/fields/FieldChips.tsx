import { abbreviateLabels } from '@setlist/chords';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { describeCapo } from '../../../components/keys/capo-choices.ts';
import { describeTempo, getHostName } from '../../../components/songs/song-details.ts';
import type { SongForm } from '../../../data/drafts/song-form.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Chip, ChipRow } from '../../../ui/Chip.tsx';
import type { FieldBottomSheetName } from './FieldBottomSheets.tsx';

interface FieldChipProps {
  fieldName: string;
  /** Empty while the field has no value. */
  text: string;
  icon?: LucideIcon;
  onPress: () => void;
}

function FieldChip({ fieldName, text, icon, onPress }: FieldChipProps): ReactElement {
  if (text === '') return <Chip icon={Plus} label={fieldName} onPress={onPress} />;
  return <Chip icon={icon} label={text} accessibilityLabel={`${fieldName}: ${text}`} onPress={onPress} />;
}

interface FieldChipsProps {
  form: SongForm;
  onOpenBottomSheet: (sheetName: FieldBottomSheetName) => void;
}

/** Shows each optional field as a chip that opens its sheet. */
export function FieldChips({ form, onOpenBottomSheet }: FieldChipsProps): ReactElement {
  const translate = useTranslate();
  const [artistName, originalKey, fret, bpm, timeSignature, { minutes, seconds }, tags, referenceUrl] =
    useWatch({
      control: form.control,
      name: [
        'artistName',
        'originalKey',
        'writtenCapoFret',
        'bpm',
        'timeSignature',
        'duration',
        'tags',
        'referenceUrl',
      ],
    });
  const hasPages = useWatch({ control: form.control, name: 'pages' }).length > 0;
  const sectionOrder = useWatch({ control: form.control, name: 'sectionOrder' });
  return (
    <ChipRow>
      <FieldChip
        fieldName={translate('artists.artist')}
        text={artistName ?? ''}
        icon={MicVocal}
        onPress={() => onOpenBottomSheet('artist')}
      />
      <Chip
        label={translate('sheet.key')}
        value={originalKey ?? undefined}
        icon={originalKey ? undefined : Plus}
        onPress={() => onOpenBottomSheet('key')}
      />
      {!hasPages && (
        <Chip icon={Plus} label={translate('pages.title')} onPress={() => onOpenBottomSheet('pages')} />
      )}
      <FieldChip
        fieldName={translate('editor.tempo')}
        text={describeTempo({ bpm, timeSignature }, translate)}
        onPress={() => onOpenBottomSheet('tempo')}
      />
      <FieldChip
        fieldName={translate('editor.capo')}
        text={fret === 0 ? '' : describeCapo({ fret }, translate)}
        onPress={() => onOpenBottomSheet('capo')}
      />
      <FieldChip
        fieldName={translate('order.title')}
        text={abbreviateLabels(sectionOrder ?? []).join(' ')}
        icon={ListOrdered}
        onPress={() => onOpenBottomSheet('order')}
      />
      <FieldChip
        fieldName={translate('editor.duration')}
        text={minutes || seconds ? `${minutes || 0}:${seconds.padStart(2, '0')}` : ''}
        icon={Clock}
        onPress={() => onOpenBottomSheet('duration')}
      />
      <FieldChip
        fieldName={translate('library.tags')}
        text={tags.join(', ')}
        icon={Tag}
        onPress={() => onOpenBottomSheet('tags')}
      />
      <FieldChip
        fieldName={translate('editor.link')}
        text={getHostName(referenceUrl.trim())}
        icon={Link}
        onPress={() => onOpenBottomSheet('link')}
      />
    </ChipRow>
  );
}
