import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { SearchField } from '../../ui/forms/SearchField.tsx';

const MAX_SEARCH_LENGTH = 200;

interface SongSearchFieldProps {
  value: string;
  autoFocus?: boolean;
  action?: ReactElement;
  onChangeText: (text: string) => void;
}

export function SongSearchField(props: SongSearchFieldProps): ReactElement {
  const translate = useTranslate();
  return (
    <SearchField
      {...props}
      placeholder={translate('library.search.placeholder')}
      maxLength={MAX_SEARCH_LENGTH}
    />
  );
}
