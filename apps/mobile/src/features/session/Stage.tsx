import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { JumpSheet } from './controls/JumpSheet.tsx';
import { KeySheet } from './controls/KeySheet.tsx';
import { OptionsSheet } from './controls/OptionsSheet.tsx';
import { StageFooter } from './controls/StageFooter.tsx';
import { StageHeader } from './controls/StageHeader.tsx';
import { HeadingsPage } from './pages/HeadingsPage.tsx';
import { getIdleControls } from './pages/page-controls.ts';
import { Pager } from './pages/Pager.tsx';
import { SongPage } from './pages/SongPage.tsx';
import { PedalListener } from './pedal/PedalListener.tsx';
import type { QueueItem } from './queue/queue-items.ts';
import { getCurrentPosition, getSemitones } from './queue/queue-state.ts';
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

/** A running session. */
export function Stage({ content, start, settings, onSettingsChange, onExit }: StageProps): ReactElement {
  const translate = useTranslate();
  const stage = useStage(content, start);
  const { queue, currentSong, pageControls } = stage;
  const getItemLabels = useItemLabels(queue);
  const [openSheet, setOpenSheet] = useState<'jump' | 'options' | 'key'>();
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

  function exitSession(): void {
    clearResumePoint();
    onExit();
  }

  function renderPage(item: QueueItem, isCurrent: boolean): ReactElement {
    if (item.kind === 'headings') return <HeadingsPage item={item} />;
    return (
      <SongPage
        item={item}
        source={content.source}
        songSnapshot={isCurrent ? currentSong?.song : undefined}
        semitones={getSemitones(queue, item)}
        settings={settings}
        controls={isCurrent ? pageControls : getIdleControls(pageControls)}
      />
    );
  }

  return (
    <>
      {/* The search field of the jump sheet takes the keyboard focus, and a new listener takes it back. */}
      {openSheet !== 'jump' && <PedalListener onPress={stage.handlePedalPress} />}
      <StageHeader
        stage={stage}
        subtitle={content.source.kind === 'song' ? currentSong?.song.artistName : sourceTitle}
        onExit={exitSession}
        onOptionsPress={() => setOpenSheet('options')}
        onPositionPress={() => setOpenSheet('jump')}
      />
      {settings.showsTempoPulse && bpm ? (
        <TempoPulse key={queue.currentItem.id} bpm={bpm} timeSignature={currentSong.song.timeSignature} />
      ) : null}
      <Pager
        queue={queue}
        renderPage={renderPage}
        fontSize={currentSong?.view.sessionFontSize ?? settings.fontSize}
        onFontSizeChange={(sessionFontSize) => currentSong?.updateView({ sessionFontSize })}
        onSwipe={stage.stepQueue}
        onTap={stage.handleTap}
      />
      <StageFooter stage={stage} isScrollTimed={settings.isScrollTimed} />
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
