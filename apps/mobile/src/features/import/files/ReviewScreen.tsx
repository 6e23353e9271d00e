import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { TabHeader } from '../../../ui/screen/TabHeader.tsx';
import { CandidateList } from './CandidateList.tsx';
import { FailureList } from './FailureList.tsx';
import { isNewCandidate, listDuplicateCandidates, type ImportReview } from './import-review.ts';
import { ReviewFooter } from './ReviewFooter.tsx';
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
  const { candidates, failures, capacity, repeatedSongCount, songViews } = review;
  const newCandidates = candidates.filter(isNewCandidate);
  const duplicateCandidates = listDuplicateCandidates(candidates);
  const tabCounts = {
    new: newCandidates.length,
    duplicate: duplicateCandidates.length,
    failed: failures.length,
  };

  const [tab, setTab] = useState(REVIEW_TABS.find((name) => tabCounts[name] > 0) ?? 'new');
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(
    () => new Set(newCandidates.map(({ key }) => key).filter((key) => previousKeys?.has(key) ?? true)),
  );
  const closeButton = (
    <IconButton variant="muted" icon={X} label={translate('common.cancel')} onPress={onCancel} />
  );
  const footer =
    candidates.length === 0 && songViews.length === 0 ? (
      <Button variant="muted" label={translate('common.back')} onPress={onCancel} />
    ) : (
      <ReviewFooter
        selectedCandidates={candidates.filter(({ key }) => selectedKeys.has(key))}
        capacity={capacity}
        songViewCount={songViews.length}
        onSelectionChange={setSelectedKeys}
        onSubmit={() => onSubmit(selectedKeys)}
      />
    );
  const selectionProps = { selectedKeys, onSelectionChange: setSelectedKeys };
  return (
    <Screen
      header={<TabHeader title={translate('import.review.title')} actions={closeButton} />}
      footer={footer}
    >
      <ReviewTabs counts={tabCounts} value={tab} onChange={setTab} />
      {tab === 'new' && (
        <CandidateList
          candidates={newCandidates}
          hint={translate('import.review.new.hint', { repeatedSongCount })}
          {...selectionProps}
        />
      )}
      {tab === 'duplicate' && (
        <CandidateList
          candidates={duplicateCandidates}
          hint={translate('import.review.duplicate.hint')}
          {...selectionProps}
        />
      )}
      {tab === 'failed' && <FailureList failures={failures} />}
    </Screen>
  );
}
