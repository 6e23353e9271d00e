import type { ComponentType, ReactElement } from 'react';

import type { FilterOption } from '../../data/song-list/filter-option-queries.ts';
import type { DatabaseQuery } from '../../data/database-query.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';

interface FilterValueProps {
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export interface FilterOptionsProps extends FilterValueProps {
  options: readonly FilterOption[];
}

interface FilterContentProps extends FilterValueProps {
  /** Runs only while the sheet is open. */
  query: DatabaseQuery<FilterOption[]>;
  emptyMessage: string;
  OptionsComponent: ComponentType<FilterOptionsProps>;
}

function FilterContent({
  query,
  emptyMessage,
  OptionsComponent,
  ...valueProps
}: FilterContentProps): ReactElement {
  const { data: options, isError, refetch } = useDatabaseQuery(query);
  if (isError) return <ErrorState onRetry={refetch} />;
  if (!options) return <LoadingState />;
  if (options.length === 0) return <Banner message={emptyMessage} />;
  return <OptionsComponent options={options} {...valueProps} />;
}

interface FilterBottomSheetProps extends FilterContentProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** Sets or clears one filter of the Library. */
export function FilterBottomSheet({
  isOpen,
  title,
  onClose,
  onChange,
  ...contentProps
}: FilterBottomSheetProps): ReactElement {
  const translate = useTranslate();

  function applyFilter(value: string | undefined): void {
    onClose();
    onChange(value);
  }

  const clearAction = { label: translate('library.filter.clear'), onPress: () => applyFilter(undefined) };
  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      headerAction={contentProps.value ? clearAction : undefined}
      onClose={onClose}
    >
      <FilterContent {...contentProps} onChange={applyFilter} />
    </BottomSheet>
  );
}
