import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { useTranslate } from '../../../../i18n/use-translate.ts';
import { Button } from '../../../../ui/Button.tsx';
import { Banner } from '../../../../ui/feedback/Banner.tsx';
import { formatImportCounts } from '../format-import-counts.ts';
import {
  countCandidates,
  limitToCapacity,
  type ImportCounts,
  type ImportCandidate,
} from '../import-review.ts';

interface ReviewFooterProps {
  selectedCandidates: readonly ImportCandidate[];
  capacity: ImportCounts;
  /** The song views that any import of these files adds, also one with no selected candidate. */
  songViewCount: number;
  /** True while the candidates lack the latest edit, and so must not be saved. */
  isOutdated: boolean;
  onSelectionChange: (selectedKeys: ReadonlySet<string>) => void;
  onSubmit: () => void;
}

/** The Import button or, while `selectedCandidates` exceed `capacity`, a button that deselects the excess. */
export function ReviewFooter({
  selectedCandidates,
  capacity,
  songViewCount,
  isOutdated,
  onSelectionChange,
  onSubmit,
}: ReviewFooterProps): ReactElement {
  const translate = useTranslate();
  const allowedKeys = new Set(limitToCapacity(selectedCandidates, capacity).map(({ key }) => key));
  const excessCandidates = selectedCandidates.filter(({ key }) => !allowedKeys.has(key));

  if (selectedCandidates.length === 0 && songViewCount > 0) {
    return (
      <>
        <Banner message={translate('import.review.views', { count: songViewCount })} />
        <Button icon={Download} label={translate('import.review.submitViews')} onPress={onSubmit} />
      </>
    );
  }
  if (selectedCandidates.length === 0) {
    return <Button label={translate('import.review.noSelection')} isDisabled onPress={onSubmit} />;
  }
  if (excessCandidates.length > 0) {
    const items = formatImportCounts(countCandidates(excessCandidates), translate);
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
  const items = formatImportCounts(countCandidates(selectedCandidates), translate);
  return (
    <Button
      icon={Download}
      label={translate('import.review.submit', { items })}
      isDisabled={isOutdated}
      onPress={onSubmit}
    />
  );
}
