import type { ReactElement } from 'react';

import type { Direction, QueueItem } from '../../../data/session/queue-items.ts';
import type { SessionSource } from '../../../data/session/session-source.ts';
import { getSemitones } from '../queue/queue-state.ts';
import type { SessionSettings } from '../session-settings.ts';
import type { StageController } from '../state/use-stage.ts';
import { HeadingsPage } from './HeadingsPage.tsx';
import { Pager } from './Pager.tsx';
import { SongPage } from './SongPage.tsx';

interface QueuePagesProps extends Pick<StageController, 'queue' | 'currentSong' | 'pageControls'> {
  source: SessionSource;
  settings: SessionSettings;
  onSwipe: (direction: Direction) => void;
  onTap: (direction: Direction) => void;
}

export function QueuePages(props: QueuePagesProps): ReactElement {
  const { queue, currentSong, pageControls, source, settings, ...gestureProps } = props;
  const { onAutoScrollEnd, onDrag } = pageControls;
  // A neighbouring page has no handle and does not move.
  const idleControls = { isAutoScrolling: false, leaderLinePosition: null, onAutoScrollEnd, onDrag };

  function renderPage(item: QueueItem, isCurrent: boolean): ReactElement {
    if (item.kind === 'headings') return <HeadingsPage item={item} />;
    return (
      <SongPage
        item={item}
        source={source}
        songSnapshot={isCurrent ? currentSong?.song : undefined}
        semitones={getSemitones(queue, item)}
        settings={settings}
        controls={isCurrent ? pageControls : idleControls}
      />
    );
  }

  return (
    <Pager
      {...gestureProps}
      queue={queue}
      renderPage={renderPage}
      fontSize={currentSong?.view.sessionFontSize ?? settings.fontSize}
      onFontSizeChange={(sessionFontSize) => currentSong?.updateView({ sessionFontSize })}
    />
  );
}
