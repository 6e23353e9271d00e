import { isSameShift, listTranspositions, type Accidentals } from '@setlist/chords';
import type { ReactElement, ReactNode } from 'react';

import { useProfile } from '../../data/account/use-profile.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { OptionGrid } from '../../ui/forms/OptionGrid.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { KeyChordChip } from '../click/KeyChordChip.tsx';

interface KeyPickerBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** With no key, the choices are semitones. */
  originalKey: string | null;
  semitones: number;
  onChange: (semitones: number) => void;
  subtitle?: string;
  /** The sharps/flats toggle of the song, which overrides the user's default. */
  accidentals?: Accidentals;
  /** Returns what to say under a key, such as who sings in it. It follows "Original". */
  getCaption?: (semitones: number) => string | undefined;
  /** Controls above the keys. */
  header?: ReactNode;
  /** Controls under the keys. Without them, a choice closes the sheet. */
  children?: ReactNode;
}

function KeyGrid({
  originalKey,
  semitones,
  accidentals,
  getCaption,
  onChange,
}: Pick<
  KeyPickerBottomSheetProps,
  'originalKey' | 'semitones' | 'accidentals' | 'getCaption' | 'onChange'
>): ReactElement {
  const translate = useTranslate();
  const { preferFlats } = useProfile();
  const transpositions = listTranspositions(originalKey, preferFlats, accidentals);
  const options = transpositions.map(({ semitones: value, label }) => ({
    value,
    label,
    caption: [value === 0 && translate('sheet.key.original'), getCaption?.(value)].filter(Boolean).join('\n'),
  }));
  const selectedOption = options.find(({ value }) => isSameShift(value, semitones));
  return (
    <>
      <OptionGrid
        label={translate('sheet.key')}
        options={options}
        value={selectedOption?.value}
        onChange={onChange}
      />
      {originalKey && selectedOption ? <KeyChordChip keyName={selectedOption.label} /> : null}
    </>
  );
}

/** Picks the key that a song is played in, as a shift from `originalKey`. */
export function KeyPickerBottomSheet({
  originalKey,
  semitones,
  onChange,
  accidentals,
  getCaption,
  header,
  children,
  subtitle,
  ...sheetProps
}: KeyPickerBottomSheetProps): ReactElement {
  const translate = useTranslate();

  function pickSemitones(value: number): void {
    if (!children) sheetProps.onClose();
    onChange(value);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={translate('sheet.key')}
      subtitle={subtitle ?? (originalKey ? undefined : translate('sheet.key.semitonesHint'))}
      headerAction={
        semitones === 0 ? undefined : { label: translate('sheet.reset'), onPress: () => pickSemitones(0) }
      }
    >
      {header}
      <KeyGrid
        getCaption={getCaption}
        originalKey={originalKey}
        semitones={semitones}
        accidentals={accidentals}
        onChange={pickSemitones}
      />
      {children}
    </BottomSheet>
  );
}
