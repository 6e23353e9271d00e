import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildUsedKeysQuery, buildUsedTagsQuery } from '../../data/song-list/filter-option-queries.ts';
import type { SongFilter, SongScope } from '../../data/song-list/song-filter.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { KeyFilterOptions } from './KeyFilterOptions.tsx';
import { TagFilterOptions } from './TagFilterOptions.tsx';

export type KeyAndTagFilter = Pick<SongFilter, 'originalKey' | 'tag'>;

interface FilterOptionsProps {
  /** The songs whose keys and tags are offered. */
  scope: SongScope;
  filter: KeyAndTagFilter;
  onChange: (filter: KeyAndTagFilter) => void;
}

function FilterOptions({ scope, filter, onChange }: FilterOptionsProps): ReactElement {
  const translate = useTranslate();
  const keys = useDatabaseQuery(buildUsedKeysQuery(scope));
  const tags = useDatabaseQuery(buildUsedTagsQuery(scope));

  function toggleValue(name: keyof KeyAndTagFilter, value: string): void {
    onChange({ ...filter, [name]: filter[name] === value ? undefined : value });
  }

  if (keys.isError || tags.isError)
    return <ErrorState onRetry={() => Promise.all([keys.refetch(), tags.refetch()])} />;
  if (!keys.data || !tags.data) return <LoadingState />;
  if (keys.data.length + tags.data.length === 0)
    return <Banner message={translate('library.filter.empty')} />;
  return (
    <>
      <TagFilterOptions options={tags.data} value={filter.tag} onChange={(tag) => toggleValue('tag', tag)} />
      <KeyFilterOptions
        options={keys.data}
        value={filter.originalKey}
        onChange={(key) => toggleValue('originalKey', key)}
      />
    </>
  );
}

interface SongFilterBottomSheetProps extends FilterOptionsProps {
  isOpen: boolean;
  /** Shown above the filters. */
  children?: ReactNode;
  onClose: () => void;
}

/** Sets or clears the key and the tag of a song list. A choice closes it. */
export function SongFilterBottomSheet({
  isOpen,
  scope,
  filter,
  children,
  onChange,
  onClose,
}: SongFilterBottomSheetProps): ReactElement {
  const translate = useTranslate();

  function applyFilter(nextFilter: KeyAndTagFilter): void {
    onClose();
    onChange(nextFilter);
  }

  const clearAction = { label: translate('library.filter.clear'), onPress: () => applyFilter({}) };
  return (
    <BottomSheet
      isOpen={isOpen}
      title={translate('library.filter')}
      headerAction={(filter.originalKey ?? filter.tag) ? clearAction : undefined}
      onClose={onClose}
    >
      <View style={styles.sections}>
        {children}
        <FilterOptions scope={scope} filter={filter} onChange={applyFilter} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.lg, paddingTop: SPACING.xs } });
