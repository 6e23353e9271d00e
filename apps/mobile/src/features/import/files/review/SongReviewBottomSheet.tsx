import { LIMITS } from '@setlist/protocol';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../../../i18n/use-translate.ts';
import { Button } from '../../../../ui/Button.tsx';
import { Banner } from '../../../../ui/feedback/Banner.tsx';
import { IconButton } from '../../../../ui/IconButton.tsx';
import { BottomSheet } from '../../../../ui/overlay/BottomSheet.tsx';
import { isNewCandidate, type SongCandidate } from '../import-review.ts';
import type { SongEdit, SongNames } from '../song-edits.ts';
import { ContentSwitches } from './ContentSwitches.tsx';
import { describeDoubt } from './describe-candidate.ts';
import { countOriginalPages } from './OriginalPage.tsx';
import type { PdfPreviewer } from './pdf-previewer.ts';
import { SongComparison } from './SongComparison.tsx';
import { SongNamesForm } from './SongNamesForm.tsx';

function SongNotices({ candidate }: { candidate: SongCandidate }): ReactElement {
  const translate = useTranslate();
  const { doubt, earlierSong } = candidate;
  return (
    <>
      {!isNewCandidate(candidate) && (
        <Banner
          message={translate(
            earlierSong ? 'import.review.repeated.notice' : 'import.review.duplicate.notice',
          )}
        />
      )}
      {doubt && (
        <Banner
          tone={doubt === 'unrecognizedChords' ? 'danger' : 'neutral'}
          message={`${describeDoubt(candidate, translate)}. ${translate(`import.review.doubt.${doubt}.remedy`)}`}
        />
      )}
    </>
  );
}

/** Returns undefined if `names` has no artist, or its title is too long to be one. */
function swapNames({ title, artistName }: SongNames): SongNames | undefined {
  return artistName && title.length <= LIMITS.artistNameLength
    ? { title: artistName, artistName: title }
    : undefined;
}

function canKeepPdfPages(candidate: SongCandidate): boolean {
  const isPdfText = candidate.origin.pdf !== undefined && candidate.song.body !== '';
  return isPdfText && countOriginalPages(candidate) <= LIMITS.pagesPerSong;
}

interface SongReviewBottomSheetProps {
  /** Undefined closes the sheet. */
  candidate: SongCandidate | undefined;
  previewer: PdfPreviewer;
  onEdit: (edit: SongEdit) => void;
  onClose: () => void;
}

export function SongReviewBottomSheet({
  candidate,
  previewer,
  onEdit,
  onClose,
}: SongReviewBottomSheetProps): ReactElement {
  const translate = useTranslate();
  const [isEditingNames, setIsEditingNames] = useState(false);
  const [isDirty, setIsDirty] = useState(false);
  const swappedNames = candidate && swapNames(candidate.song);

  function submitNames(names: SongNames): void {
    onEdit({ names });
    setIsEditingNames(false);
  }

  function closeSheet(): void {
    setIsEditingNames(false);
    onClose();
  }

  const headerButtons = (
    <>
      {swappedNames && (
        <IconButton
          variant="muted"
          icon={ArrowUpDown}
          label={translate('import.review.swapNames')}
          onPress={() => onEdit({ names: swappedNames })}
        />
      )}
      <IconButton
        variant="muted"
        icon={Pencil}
        label={translate('import.review.editNames')}
        onPress={() => setIsEditingNames(true)}
      />
    </>
  );
  const footer = (
    <>
      {candidate && canKeepPdfPages(candidate) && (
        <ContentSwitches content={candidate.content} onChange={(content) => onEdit({ content })} />
      )}
      <Button label={translate('common.done')} onPress={closeSheet} />
    </>
  );
  return (
    <BottomSheet
      isOpen={candidate !== undefined}
      layout="list"
      isWide={candidate !== undefined && canKeepPdfPages(candidate)}
      title={candidate?.song.title ?? ''}
      subtitle={candidate?.song.artistName}
      headerButtons={!isEditingNames && headerButtons}
      footer={!isEditingNames && footer}
      hasUnsavedChanges={isEditingNames && isDirty}
      onClose={closeSheet}
    >
      {candidate && isEditingNames && (
        <SongNamesForm
          names={candidate.song}
          onDirtyChange={setIsDirty}
          onSubmit={submitNames}
          onCancel={() => setIsEditingNames(false)}
        />
      )}
      {candidate && (
        <SongComparison
          candidate={candidate}
          previewer={previewer}
          notices={!isEditingNames && <SongNotices candidate={candidate} />}
        />
      )}
    </BottomSheet>
  );
}
