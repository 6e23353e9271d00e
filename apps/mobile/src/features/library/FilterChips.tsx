import { router } from 'expo-router';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useState, type ReactElement } from 'react';

import { USED_KEYS_QUERY, USED_TAGS_QUERY } from '../../data/song-list/filter-option-queries.ts';
import type { SongListOptions } from '../../data/song-list/song-list-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { FilterBottomSheet } from './FilterBottomSheet.tsx';
import { KeyFilterOptions } from './KeyFilterOptions.tsx';
import { TagFilterOptions } from './TagFilterOptions.tsx';

export type SongFilters = Pick<SongListOptions, 'originalKey' | 'tag'>;

interface FilterChipsProps {
  songCount: number;
  filters: SongFilters;
  onChange: (filters: SongFilters) => void;
}

export function FilterChips({ songCount, filters, onChange }: FilterChipsProps): ReactElement {
  const translate = useTranslate();
  const [openFilter, setOpenFilter] = useState<keyof SongFilters | null>(null);
  const { originalKey, tag } = filters;
  return (
    <>
      <ChipRow>
        <Chip
          label={translate('library.filter.all', { count: songCount })}
          isSelected={!originalKey && !tag}
          onPress={() => onChange({})}
        />
        <Chip
          label={translate('artists.title')}
          icon={MicVocal}
          onPress={() => router.navigate('/artists')}
        />
        <Chip
          label={translate('library.filter.key')}
          value={originalKey}
          hasMenu
          isSelected={Boolean(originalKey)}
          onPress={() => setOpenFilter('originalKey')}
        />
        <Chip
          label={tag ?? translate('library.tags')}
          accessibilityLabel={tag && translate('library.filter.tag.selected', { tag })}
          hasMenu
          isSelected={Boolean(tag)}
          onPress={() => setOpenFilter('tag')}
        />
      </ChipRow>
      <FilterBottomSheet
        isOpen={openFilter === 'originalKey'}
        title={translate('library.filter.key.title')}
        emptyMessage={translate('library.filter.key.empty')}
        query={USED_KEYS_QUERY}
        OptionsComponent={KeyFilterOptions}
        value={originalKey}
        onChange={(value) => onChange({ ...filters, originalKey: value })}
        onClose={() => setOpenFilter(null)}
      />
      <FilterBottomSheet
        isOpen={openFilter === 'tag'}
        title={translate('library.filter.tag.title')}
        emptyMessage={translate('library.filter.tag.empty')}
        query={USED_TAGS_QUERY}
        OptionsComponent={TagFilterOptions}
        value={tag}
        onChange={(value) => onChange({ ...filters, tag: value })}
        onClose={() => setOpenFilter(null)}
      />
    </>
  );
}
