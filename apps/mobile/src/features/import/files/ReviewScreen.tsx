import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { TabHeader } from '../../../ui/TabHeader.tsx';
import { EntryList } from './EntryList.tsx';
import { FailureList } from './FailureList.tsx';
import { formatImportCounts } from './format-import-counts.ts';
import { countEntries, isNewEntry, listDuplicateEntries, type ImportReview } from './import-review.ts';
import { REVIEW_TABS, ReviewTabs } from './ReviewTabs.tsx';

interface ReviewScreenProps {
  review: ImportReview;
  /** The selection of an interrupted save. What the user had deselected stays deselected. */
  previousKeys: ReadonlySet<string> | undefined;
  onSubmit: (selectedKeys: ReadonlySet<string>) => void;
  onCancel: () => void;
}

export function ReviewScreen({ review, previousKeys, onSubmit, onCancel }: ReviewScreenProps): ReactElement {
  const translate = useTranslate();
  const { entries, failures, capacity, repeatedSongCount } = review;
  const newEntries = entries.filter(isNewEntry);
  const duplicateEntries = listDuplicateEntries(entries);
  const tabCounts = { new: newEntries.length, duplicate: duplicateEntries.length, failed: failures.length };

  const [tab, setTab] = useState(REVIEW_TABS.find((name) => tabCounts[name] > 0) ?? 'new');
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(
    () => new Set(newEntries.map(({ key }) => key).filter((key) => previousKeys?.has(key) ?? true)),
  );
  const selectedCounts = countEntries(entries.filter(({ key }) => selectedKeys.has(key)));
  const excessCounts = {
    songCount: Math.max(0, selectedCounts.songCount - capacity.songCount),
    setlistCount: Math.max(0, selectedCounts.setlistCount - capacity.setlistCount),
  };
  const isOverCapacity = excessCounts.songCount + excessCounts.setlistCount > 0;

  const closeButton = (
    <IconButton variant="muted" icon={X} label={translate('common.cancel')} onPress={onCancel} />
  );
  const footer =
    entries.length === 0 ? (
      <Button variant="muted" label={translate('common.back')} onPress={onCancel} />
    ) : (
      <>
        {isOverCapacity && (
          <Banner
            tone="danger"
            message={translate('import.review.overCapacity', {
              items: formatImportCounts(excessCounts, translate),
            })}
          />
        )}
        <Button
          icon={Download}
          label={
            selectedKeys.size === 0
              ? translate('import.review.noSelection')
              : translate('import.review.submit', { items: formatImportCounts(selectedCounts, translate) })
          }
          isDisabled={selectedKeys.size === 0 || isOverCapacity}
          onPress={() => onSubmit(selectedKeys)}
        />
      </>
    );
  const selectionProps = { selectedKeys, onSelectionChange: setSelectedKeys };
  return (
    <Screen
      header={<TabHeader title={translate('import.review.title')} actions={closeButton} />}
      footer={footer}
    >
      <ReviewTabs counts={tabCounts} value={tab} onChange={setTab} />
      {tab === 'new' && (
        <EntryList
          entries={newEntries}
          hint={translate('import.review.new.hint', { repeatedSongCount })}
          {...selectionProps}
        />
      )}
      {tab === 'duplicate' && (
        <EntryList
          entries={duplicateEntries}
          hint={translate('import.review.duplicate.hint')}
          {...selectionProps}
        />
      )}
      {tab === 'failed' && <FailureList failures={failures} />}
    </Screen>
  );
}
