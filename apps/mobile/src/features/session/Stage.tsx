import { useCallback, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useTranslate } from '../../i18n/use-translate.ts';
import { JumpSheet } from './controls/JumpSheet.tsx';
import { KeySheet } from './controls/KeySheet.tsx';
import { OptionsSheet } from './controls/OptionsSheet.tsx';
import { StageFooter } from './controls/StageFooter.tsx';
import { StageHeader } from './controls/StageHeader.tsx';
import { useReturnAction } from './controls/use-return-action.ts';
import { QueuePages } from './pages/QueuePages.tsx';
import { PedalListener } from './pedal/PedalListener.tsx';
import { getCurrentPosition } from './queue/queue-state.ts';
import type { SourceContent } from './queue/source-queries.ts';
import { useItemLabels } from './queue/use-item-labels.ts';
import { useSaveResumePoint } from './resume/use-save-resume-point.ts';
import type { SessionSettings } from './session-settings.ts';
import { TempoPulse } from './tempo/TempoPulse.tsx';
import { getSourceTitle } from './use-source-content.ts';
import { useStageMode } from './use-stage-mode.ts';
import { useStage, type SessionStart } from './use-stage.ts';

interface StageProps {
  content: SourceContent;
  /** Read once, on mount. */
  start: SessionStart;
  settings: SessionSettings;
  onSettingsChange: (changes: Partial<SessionSettings>) => void;
  onExit: () => void;
}

/** A running session. It renders several times per song change, so its bars and pages are memoized. */
export function Stage({ content, start, settings, onSettingsChange, onExit }: StageProps): ReactElement {
  const translate = useTranslate();
  const stage = useStage(content, start);
  const { queue, currentSong, pageControls } = stage;
  const returnAction = useReturnAction(stage);
  const getItemLabels = useItemLabels(queue);
  const [openSheet, setOpenSheet] = useState<'jump' | 'options' | 'key'>();
  const openOptionsSheet = useCallback(() => setOpenSheet('options'), []);
  const openJumpSheet = useCallback(() => setOpenSheet('jump'), []);
  const closeSheet = (): void => setOpenSheet(undefined);
  const sourceTitle = getSourceTitle(content, translate);
  const bpm = currentSong?.song.bpm;

  useStageMode();
  const clearResumePoint = useSaveResumePoint({
    source: content.source,
    position: getCurrentPosition(queue),
    role: stage.bandLink.role,
    itemTitle: getItemLabels(queue.currentItem).title,
  });

  // A leader can move a follower to a heading while the key sheet is open.
  if (openSheet === 'key' && !currentSong) closeSheet();

  const exitSession = useLatestCallback(() => {
    clearResumePoint();
    onExit();
  });

  return (
    <>
      {/* The search field of the jump sheet takes the keyboard focus, and a new listener takes it back. */}
      {openSheet !== 'jump' && <PedalListener onPress={stage.handlePedalPress} />}
      <StageHeader
        queue={queue}
        bandStatus={stage.bandLink.status}
        subtitle={content.source.kind === 'song' ? currentSong?.song.artistName : sourceTitle}
        onExit={exitSession}
        onOptionsPress={openOptionsSheet}
        onPositionPress={openJumpSheet}
      />
      {settings.showsTempoPulse && bpm ? (
        <TempoPulse key={queue.currentItem.id} bpm={bpm} timeSignature={currentSong.song.timeSignature} />
      ) : null}
      <QueuePages
        queue={queue}
        currentSong={currentSong}
        pageControls={pageControls}
        source={content.source}
        settings={settings}
        onSwipe={stage.stepQueue}
        onTap={stage.handleTap}
      />
      <StageFooter
        queue={queue}
        currentSong={currentSong}
        pageNumbers={stage.pageNumbers}
        returnAction={returnAction}
        isScrollTimed={settings.isScrollTimed}
        isAutoScrolling={pageControls.isAutoScrolling}
        onStep={stage.stepQueue}
        onPageTurn={stage.handleTap}
        onScrollToggle={stage.toggleAutoScroll}
      />
      <JumpSheet
        isOpen={openSheet === 'jump'}
        onClose={closeSheet}
        title={sourceTitle}
        queue={queue}
        onItemPress={stage.showItem}
      />
      <OptionsSheet
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        stage={stage}
        hasBand={content.target !== null}
        settings={settings}
        onSettingsChange={onSettingsChange}
        onKeyPickerOpen={() => setOpenSheet('key')}
      />
      <KeySheet isOpen={openSheet === 'key'} onClose={closeSheet} stage={stage} />
    </>
  );
}
