import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { EmptyState } from '../../ui/feedback/EmptyState.tsx';

interface NoSongsFoundProps {
  searchText: string;
  hasFilters?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function NoSongsFound({ searchText, hasFilters = false, children }: NoSongsFoundProps): ReactElement {
  const translate = useTranslate();
  const message = hasFilters
    ? translate('library.noResults.filters')
    : translate('library.noResults.search', { text: searchText.trim() });
  return (
    <EmptyState icon={SearchX} tone="neutral" title={translate('library.noResults.title')} message={message}>
      {children}
    </EmptyState>
  );
}
