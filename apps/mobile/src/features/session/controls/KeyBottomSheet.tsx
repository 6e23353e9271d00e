import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CapoChips } from '../../../components/keys/CapoChips.tsx';
import { KeyPickerBottomSheet } from '../../../components/keys/KeyPickerBottomSheet.tsx';
import { usePlayerSheet } from '../../../data/song-views/use-player-sheet.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { SetlistEditButton } from '../edits/SetlistEditButton.tsx';
import { getCurrentPosition } from '../queue/queue-state.ts';
import type { StageController } from '../state/use-stage.ts';

function CapoControls({ song, semitones }: { song: SongRow; semitones: number }): ReactElement | null {
  const sheet = usePlayerSheet(song, semitones);
  return sheet ? <CapoChips sheet={sheet} /> : null;
}

interface KeyBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  stage: StageController;
  /** Undefined unless the source is a setlist that can be edited. */
  setlistId: string | undefined;
}

/** Picks a temporary key for the current song, and the player's capo. */
export function KeyBottomSheet({
  stage,
  setlistId,
  ...sheetProps
}: KeyBottomSheetProps): ReactElement | null {
  const translate = useTranslate();
  if (!stage.currentSong) return null;
  const { song, view } = stage.currentSong;
  const { semitones } = getCurrentPosition(stage.queue);
  return (
    <KeyPickerBottomSheet
      {...sheetProps}
      subtitle={translate(stage.role.kind === 'leader' ? 'session.key.leaderHint' : 'session.key.hint')}
      originalKey={song.originalKey ?? view.assumedKey}
      accidentals={view.accidentals ?? undefined}
      semitones={semitones}
      onChange={(value) => stage.dispatch({ type: 'changeKey', semitones: value })}
    >
      {setlistId !== undefined && <SetlistEditButton stage={stage} setlistId={setlistId} />}
      {/* It parses the body, so it can fail whenever the page has fallen back to plain text. */}
      <ErrorBoundary fallback={null}>
        {stage.showsPages ? (
          <Banner message={translate('pages.fixedKey')} />
        ) : (
          <CapoControls song={song} semitones={semitones} />
        )}
      </ErrorBoundary>
    </KeyPickerBottomSheet>
  );
}
