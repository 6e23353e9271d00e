import { KEY_MODES, parseKey, type KeyMode } from '@setlist/chords';
import type { ReactNode } from 'react';

import type { FilterOption } from '../../data/song-list/filter-option-queries.ts';
import { KEY_SPELLING_SEPARATOR } from '../../data/song-list/song-filter.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { OptionGrid } from '../../ui/forms/OptionGrid.tsx';
import { FilterSection, type FilterChoiceProps } from './FilterSection.tsx';

function listOptionsByPitch(options: readonly FilterOption[], mode: KeyMode): FilterOption[] {
  return options
    .flatMap((option) => {
      const [spelling = ''] = option.value.split(KEY_SPELLING_SEPARATOR);
      const key = parseKey(spelling);
      return key?.mode === mode ? [{ ...option, tonic: key.tonic }] : [];
    })
    .sort((first, second) => first.tonic - second.tonic);
}

/** A grid of the major keys in `options`, and one of the minor keys. */
export function KeyFilterOptions({ options, value, onChange }: FilterChoiceProps): ReactNode {
  const translate = useTranslate();
  return KEY_MODES.map((mode) => {
    const modeOptions = listOptionsByPitch(options, mode).map(({ value: key, songCount: count }) => ({
      value: key,
      label: key,
      caption: translate('common.songCount', { count }),
    }));
    if (modeOptions.length === 0) return null;
    const label = translate(`library.filter.key.${mode}`);
    return (
      <FilterSection key={mode} title={label}>
        <OptionGrid label={label} options={modeOptions} value={value} onChange={onChange} />
      </FilterSection>
    );
  });
}
