import { appendSegue, type Segue } from '@setlist/chords';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { isShownAsPages } from '../../../data/pages/song-content.ts';
import type { QueueSong } from '../../../data/session/queue-items.ts';
import type { SessionSource } from '../../../data/session/session-source.ts';
import { usePlayerSheet } from '../../../data/song-views/use-player-sheet.ts';
import { useSongView } from '../../../data/song-views/use-song-view.ts';
import { useSongNote } from '../../../data/songs/use-song-note.ts';
import { useSong } from '../../../data/songs/use-song.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import { useServices } from '../../../services/services-context.tsx';
import { ImageNotes } from '../images/ImageNotes.tsx';
import { ImagePages } from '../images/ImagePages.tsx';
import { useSegue, type SegueTarget } from '../order/use-segue.ts';
import { getScrollRate, type ScrollRate } from '../scroll/auto-scroll.ts';
import type { SessionSettings } from '../session-settings.ts';
import { getPlayableSong } from '../state/use-current-song.ts';
import { MissingSongPage, ReadErrorPage } from './MessagePages.tsx';
import type { PageControls } from './page-controls.ts';
import { PagedSheet } from './PagedSheet.tsx';
import { PlainTextSheet } from './PlainTextSheet.tsx';
import { ScrollingSheet } from './ScrollingSheet.tsx';
import { getSheetSizing, type SheetSizing } from './sheet-sizing.ts';
import { SongNotes } from './SongNotes.tsx';
import { usePageFrame } from './use-page-frame.ts';

interface FormattedSongProps {
  song: SongRow;
  item: QueueSong;
  segue?: Segue;
  privateNote: string;
  semitones: number;
  sizing: SheetSizing;
  rate: ScrollRate;
  controls: PageControls;
}

function FormattedSong(props: FormattedSongProps): ReactElement | null {
  const { song, item, segue, privateNote, semitones, sizing, rate, controls } = props;
  // `item` is replaced when it becomes current, which must not lay the sheet out again.
  const songSheet = usePlayerSheet(song, semitones, { sectionOrder: item.sectionOrder });
  if (!songSheet) return null;

  const header = <SongNotes sheet={songSheet} itemNote={item.note} privateNote={privateNote} />;
  const sheet = segue
    ? { ...songSheet, lines: appendSegue(songSheet.lines, songSheet.sourceLines.length, segue) }
    : songSheet;
  const { isPaged, ...fontSizes } = sizing;
  const sheetProps = { ...fontSizes, sheet, header, controls };
  return isPaged ? <PagedSheet {...sheetProps} /> : <ScrollingSheet {...sheetProps} rate={rate} />;
}

type SegueRenderer = (segue: Segue | undefined) => ReactElement;

function SegueLoader({ target, render }: { target: SegueTarget; render: SegueRenderer }): ReactElement {
  return render(useSegue(target));
}

/** Loads the next song only if there is a `target`. */
function renderWithSegue(target: SegueTarget | undefined, render: SegueRenderer): ReactElement {
  return target ? <SegueLoader target={target} render={render} /> : render(undefined);
}

interface SongPageProps {
  item: QueueSong;
  source: SessionSource;
  /** Replaces the stored song while the page is on screen. */
  songSnapshot?: SongRow;
  semitones: number;
  segueTarget: SegueTarget | undefined;
  settings: SessionSettings;
  controls: PageControls;
}

function StoredSong({
  segueTarget,
  item,
  source,
  songSnapshot,
  semitones,
  settings,
  controls,
}: SongPageProps): ReactElement | null {
  const { data: storedSong, error } = useSong(item.songId);
  const [view] = useSongView(item.songId);
  const privateNote = useSongNote(item.songId);
  const { canPaginate } = usePageFrame();
  const { monitoring } = useServices();
  const song = songSnapshot ?? getPlayableSong(storedSong);
  if (song === undefined && error) throw error;
  if (song === null) return <MissingSongPage item={item} source={source} />;
  if (!song || !view || privateNote.isLoading) return null;
  if (isShownAsPages(song, view)) {
    const header = renderWithSegue(segueTarget, (segue) => (
      <ImageNotes
        song={song}
        semitones={semitones}
        partOverrides={view}
        segue={segue}
        itemNote={item.note}
        privateNote={privateNote.text}
      />
    ));
    return <ImagePages pages={song.pages} header={header} settings={settings} controls={controls} />;
  }

  const sizing = getSheetSizing(settings, view.sessionFontSize, canPaginate && !controls.scrollsInOneColumn);
  const sheetProps = {
    rate: getScrollRate(view.scrollSpeed, song.durationSeconds, settings.isScrollTimed),
    controls,
  };
  const songProps = {
    ...sheetProps,
    song,
    item,
    privateNote: privateNote.text,
    semitones,
    sizing,
  };
  return (
    <ErrorBoundary
      onError={monitoring.reportError}
      fallback={
        <PlainTextSheet
          {...sheetProps}
          body={song.body}
          fontSize={view.sessionFontSize ?? settings.fontSize}
        />
      }
      resetKeys={[song, semitones, view.notation, sizing.isPaged]}
    >
      {renderWithSegue(segueTarget, (segue) => (
        <FormattedSong {...songProps} segue={segue} />
      ))}
    </ErrorBoundary>
  );
}

/** A failed read replaces only its own page, which is usually a neighbour of the song being played. */
export function SongPage(props: SongPageProps): ReactElement {
  const { monitoring } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ReadErrorPage}
      onError={monitoring.reportError}
      resetKeys={[props.songSnapshot]}
    >
      <StoredSong {...props} />
    </ErrorBoundary>
  );
}
