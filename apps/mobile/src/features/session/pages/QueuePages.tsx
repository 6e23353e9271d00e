import type { ReactElement } from 'react';

import type { QueueItem } from '../../../data/session/queue-items.ts';
import type { SessionSource } from '../../../data/session/session-source.ts';
import { findSegueTarget } from '../order/use-segue.ts';
import { getSemitones } from '../queue/queue-state.ts';
import type { SessionSettings } from '../session-settings.ts';
import type { StageController } from '../state/use-stage.ts';
import { HeadingsPage } from './HeadingsPage.tsx';
import { Pager } from './Pager.tsx';
import { SongPage } from './SongPage.tsx';

interface QueuePagesProps {
  stage: StageController;
  source: SessionSource;
  settings: SessionSettings;
}

export function QueuePages({ stage, source, settings }: QueuePagesProps): ReactElement {
  const { queue, currentSong, getPageControls } = stage;

  function renderPage(item: QueueItem, isCurrent: boolean): ReactElement {
    if (item.kind === 'headings') return <HeadingsPage item={item} />;
    return (
      <SongPage
        item={item}
        source={source}
        songSnapshot={isCurrent ? currentSong?.song : undefined}
        semitones={getSemitones(queue, item)}
        segueTarget={findSegueTarget(queue, item)}
        settings={settings}
        controls={getPageControls(item)}
      />
    );
  }

  return (
    <Pager
      queue={queue}
      renderPage={renderPage}
      fontSize={currentSong?.view.sessionFontSize ?? stage.shownFontSize ?? settings.fontSize}
      canPinch={!stage.showsPages}
      onFontSizeChange={(sessionFontSize) => currentSong?.updateView({ sessionFontSize })}
      onSwipe={stage.stepQueue}
      onTap={stage.handleTap}
    />
  );
}
