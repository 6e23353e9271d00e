import {
  arrangeSheet,
  getPlayerCapoFret,
  parseSheet,
  type ArrangedSheet,
  type ArrangeOptions,
  type ParsedLine,
} from '@setlist/chords';
import type { Sheet } from '@setlist/protocol';

import { useProfile } from '../account/use-profile.ts';
import { useReadingSettings } from './reading-settings.ts';
import { DEFAULT_SONG_VIEW, useSongView, type SongView } from './use-song-view.ts';

export interface PlayerSheet extends ArrangedSheet {
  /** The body as its author wrote it. */
  sourceLines: readonly ParsedLine[];
  /** The options that `arrangeSheet` turned `sourceLines` into `lines` with. */
  options: ArrangeOptions & { transpose: number; writtenCapoFret: number; playerCapoFret: number };
  view: SongView;
  updateView: (changes: Partial<SongView> | ((view: SongView) => Partial<SongView>)) => void;
}

/**
 * Returns `song` as this player reads it, or undefined until their view has been read. `semitones` replaces the
 * view's own transposition, as in a setlist. `lines` keeps its identity until the shown chords change.
 */
export function usePlayerSheet(song: Sheet & { id: string }, semitones?: number): PlayerSheet | undefined {
  const { preferFlats } = useProfile();
  const { prefersNoCapo } = useReadingSettings();
  const [storedView, replaceView] = useSongView(song.id);
  const view = storedView ?? DEFAULT_SONG_VIEW;

  const { body, writtenCapoFret } = song;
  const { notation } = view;
  const originalKey = song.originalKey ?? view.assumedKey ?? undefined;
  const transpose = semitones ?? view.transpose;
  const accidentals = view.accidentals ?? undefined;
  const playerCapoFret = getPlayerCapoFret({
    playerCapoFret: view.playerCapoFret ?? undefined,
    prefersNoCapo,
    writtenCapoFret,
  });
  const options = {
    originalKey,
    writtenCapoFret,
    playerCapoFret,
    transpose,
    notation,
    preferFlats,
    accidentals,
  };
  const sourceLines = parseSheet(body);
  const arrangedSheet = arrangeSheet(sourceLines, options);

  if (!storedView) return undefined;
  return {
    ...arrangedSheet,
    sourceLines,
    options,
    view,
    updateView: (changes) =>
      replaceView((currentView) => ({
        ...currentView,
        ...(typeof changes === 'function' ? changes(currentView) : changes),
      })),
  };
}
