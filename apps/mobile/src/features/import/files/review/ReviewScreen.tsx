import type { ImportError } from '@setlist/song-formats';
import { partition } from 'es-toolkit/array/partition';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';

import { useTranslate } from '../../../../i18n/use-translate.ts';
import { useServices } from '../../../../services/services-context.tsx';
import { Button } from '../../../../ui/Button.tsx';
import { IconButton } from '../../../../ui/IconButton.tsx';
import { Screen } from '../../../../ui/screen/Screen.tsx';
import { TabHeader } from '../../../../ui/screen/TabHeader.tsx';
import { isNewCandidate, listDuplicateCandidates, type ImportReview } from '../import-review.ts';
import type { SongEdit } from '../song-edits.ts';
import { CandidateList } from './CandidateList.tsx';
import { summarizeSongs } from './describe-candidate.ts';
import { FailureList } from './FailureList.tsx';
import { createPdfPreviewer } from './pdf-previewer.ts';
import { buildSelection, DEFAULT_SELECTION, getSelectedKeys } from './review-selection.ts';
import { ReviewFooter } from './ReviewFooter.tsx';
import { REVIEW_TABS, ReviewTabs, type ReviewTab } from './ReviewTabs.tsx';
import { SongReviewBottomSheet } from './SongReviewBottomSheet.tsx';

interface ReviewScreenProps {
  review: ImportReview;
  /** True while `review` lacks the latest edit. */
  isOutdated: boolean;
  /** The selection of an interrupted save. What the user had deselected stays deselected. */
  previousKeys: ReadonlySet<string> | undefined;
  /** The files whose pages failed in that save. */
  saveFailures: readonly ImportError[];
  onEditSong: (key: string, edit: SongEdit) => void;
  onSubmit: (selectedKeys: ReadonlySet<string>) => void;
  onCancel: () => void;
}

export function ReviewScreen(props: ReviewScreenProps): ReactElement {
  const { review, isOutdated, previousKeys, saveFailures, onEditSong, onSubmit, onCancel } = props;
  const { candidates, capacity, repeatedSongCount, songViews } = review;
  const translate = useTranslate();
  const { pdfReader } = useServices();
  const [previewer] = useState(() => createPdfPreviewer(pdfReader));
  const [chosenTab, setChosenTab] = useState<ReviewTab>(saveFailures.length > 0 ? 'failed' : 'new');
  const [openSongKey, setOpenSongKey] = useState<string>();
  const [selection, setSelection] = useState(() =>
    previousKeys
      ? { ...buildSelection(candidates, previousKeys), selectedDuplicateKeys: new Set<string>() }
      : DEFAULT_SELECTION,
  );

  useEffect(() => previewer.close, [previewer]);

  const failures = [...saveFailures, ...review.failures];
  const newCandidates = candidates.filter(isNewCandidate);
  const [doubtfulCandidates, readyCandidates] = partition(
    newCandidates,
    (candidate) => candidate.kind === 'song' && candidate.doubt !== undefined,
  );
  const duplicateCandidates = listDuplicateCandidates(candidates);
  const tabCounts = {
    new: newCandidates.length,
    duplicate: duplicateCandidates.length,
    failed: failures.length,
  };
  const tab = [chosenTab, ...REVIEW_TABS].find((name) => tabCounts[name] > 0) ?? 'new';
  const selectedKeys = getSelectedKeys(candidates, selection);
  const openSong = candidates
    .filter((candidate) => candidate.kind === 'song')
    .find(({ key }) => key === openSongKey);
  const selectKeys = (keys: ReadonlySet<string>): void => setSelection(buildSelection(candidates, keys));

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
        isOutdated={isOutdated}
        onSelectionChange={selectKeys}
        onSubmit={() => onSubmit(selectedKeys)}
      />
    );
  const listProps = { selectedKeys, previewer, onSelectionChange: selectKeys, onOpenSong: setOpenSongKey };
  return (
    <Screen
      header={<TabHeader title={translate('import.review.title')} actions={closeButton} />}
      footer={footer}
    >
      {tabCounts.duplicate + tabCounts.failed > 0 && (
        <ReviewTabs counts={tabCounts} value={tab} onChange={setChosenTab} />
      )}
      {tab === 'new' && (
        <CandidateList
          {...listProps}
          summary={summarizeSongs(newCandidates, repeatedSongCount, translate)}
          sections={[
            {
              title: translate('import.review.doubtful', { count: doubtfulCandidates.length }),
              candidates: doubtfulCandidates,
            },
            { title: translate('import.review.ready'), candidates: readyCandidates },
          ]}
        />
      )}
      {tab === 'duplicate' && (
        <CandidateList
          {...listProps}
          sections={[{ title: translate('import.review.duplicate.hint'), candidates: duplicateCandidates }]}
        />
      )}
      {tab === 'failed' && <FailureList failures={failures} />}
      <SongReviewBottomSheet
        candidate={openSong}
        previewer={previewer}
        onEdit={(edit) => openSong && onEditSong(openSong.key, edit)}
        onClose={() => setOpenSongKey(undefined)}
      />
    </Screen>
  );
}
