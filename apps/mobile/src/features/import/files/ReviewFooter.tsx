import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { formatImportCounts } from './format-import-counts.ts';
import { countEntries, limitToCapacity, type ImportCounts, type ReviewEntry } from './import-review.ts';

interface ReviewFooterProps {
  selectedEntries: readonly ReviewEntry[];
  capacity: ImportCounts;
  onSelectionChange: (selectedKeys: ReadonlySet<string>) => void;
  onSubmit: () => void;
}

/** The Import button or, while `selectedEntries` exceed `capacity`, a button that deselects the excess. */
export function ReviewFooter({
  selectedEntries,
  capacity,
  onSelectionChange,
  onSubmit,
}: ReviewFooterProps): ReactElement {
  const translate = useTranslate();
  const allowedKeys = new Set(limitToCapacity(selectedEntries, capacity).map(({ key }) => key));
  const excessEntries = selectedEntries.filter(({ key }) => !allowedKeys.has(key));

  if (selectedEntries.length === 0) {
    return <Button label={translate('import.review.noSelection')} isDisabled onPress={onSubmit} />;
  }
  if (excessEntries.length > 0) {
    const items = formatImportCounts(countEntries(excessEntries), translate);
    return (
      <>
        <Banner tone="danger" message={translate('import.review.overCapacity')} />
        <Button
          variant="muted"
          label={translate('import.review.deselectExcess', { items })}
          onPress={() => onSelectionChange(allowedKeys)}
        />
      </>
    );
  }
  const items = formatImportCounts(countEntries(selectedEntries), translate);
  return <Button icon={Download} label={translate('import.review.submit', { items })} onPress={onSubmit} />;
}
