import type { ComponentType, ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/Banner.tsx';
import { BottomSheet } from '../../ui/BottomSheet.tsx';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { useDatabaseQuery, type DatabaseQuery } from '../account/use-database-query.ts';
import type { FilterOption } from './filter-option-queries.ts';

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

interface FilterSheetProps extends FilterContentProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** Sets or clears one filter of the Library. */
export function FilterSheet({
  isOpen,
  title,
  onClose,
  onChange,
  ...contentProps
}: FilterSheetProps): ReactElement {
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
