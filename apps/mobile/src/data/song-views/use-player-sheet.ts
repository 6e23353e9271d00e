import {
  arrangeSheet,
  getPlayerCapoFret,
  parseSheet,
  type ArrangedSheet,
  type ArrangeOptions,
  type OrderedSheet,
  type ParsedLine,
} from '@setlist/chords';
import { resolveShift, type Sheet, type Song } from '@setlist/protocol';

import { useLocale } from '../../i18n/use-translate.ts';
import { useProfile } from '../account/use-profile.ts';
import { orderSong, type PlayedItem } from '../songs/order-song.ts';
import { getSheetDialect } from './dialect.ts';
import { buildPartOverrides, resolvePart, type Part } from './part.ts';
import { useReadingSettings } from './reading-settings.ts';
import { DEFAULT_SONG_VIEW, useSongView, type SongView } from './use-song-view.ts';

export interface PlayerSheet extends ArrangedSheet {
  /** The body in its author's key and spelling. */
  sourceLines: readonly ParsedLine[];
  /** The options that `arrangeSheet` turned `sourceLines` into `lines` with. */
  options: ArrangeOptions & Part & { transpose: number; writtenCapoFret: number; playerCapoFret: number };
  /** Set if the sheet is in the order that it is played. */
  playedOrder: OrderedSheet | undefined;
  view: SongView;
  /** Changes the part for this song only. */
  updatePart: (changes: Partial<Part>) => void;
  updateView: (changes: Partial<SongView> | ((view: SongView) => Partial<SongView>)) => void;
}

/** Returns `view` in the same key, with `transpose` counted from the song's current key. */
function resolveView(view: SongView, rewriteSemitones: number): SongView {
  if (view.rewriteSemitones === rewriteSemitones) return view;
  return {
    ...view,
    rewriteSemitones,
    transpose: resolveShift(view.transpose, view.rewriteSemitones, rewriteSemitones),
  };
}

type PlayerSong = Sheet & Pick<Song, 'id' | 'rewriteSemitones' | 'sectionOrder'>;

/** As a hook of its own, it does not parse the body again for a transposition. */
function useSourceSheet(
  song: PlayerSong,
  playedItem: PlayedItem | undefined,
): Pick<PlayerSheet, 'sourceLines' | 'playedOrder'> & Pick<ArrangeOptions, 'simplificationDialect'> {
  const locale = useLocale();
  const { simplifiesChords } = useReadingSettings();
  const playedOrder = playedItem && orderSong(song, playedItem);
  return {
    playedOrder,
    sourceLines: playedOrder?.lines ?? parseSheet(song.body),
    simplificationDialect: simplifiesChords ? getSheetDialect(parseSheet(song.body), locale) : undefined,
  };
}

/**
 * Returns `song` as this player reads it, or undefined until their view has been read. `semitones` replaces the
 * view's own transposition, as in a setlist. With `playedItem`, the sheet is in the order that it is played.
 * `lines` keeps its identity until the shown chords change.
 */
export function usePlayerSheet(
  song: PlayerSong,
  semitones?: number,
  playedItem?: PlayedItem,
): PlayerSheet | undefined {
  const { preferFlats } = useProfile();
  const settings = useReadingSettings();
  const { sourceLines, playedOrder, simplificationDialect } = useSourceSheet(song, playedItem);
  const [storedView, replaceView] = useSongView(song.id);
  const view = resolveView(storedView ?? DEFAULT_SONG_VIEW, song.rewriteSemitones);

  const { writtenCapoFret } = song;
  const { notation, instrumentSemitones } = resolvePart(view, settings);
  const originalKey = song.originalKey ?? view.assumedKey ?? undefined;
  const transpose = semitones ?? view.transpose;
  const accidentals = view.accidentals ?? undefined;
  const playerCapoFret = getPlayerCapoFret({
    playerCapoFret: view.playerCapoFret ?? undefined,
    prefersNoCapo: settings.prefersNoCapo,
    instrumentSemitones,
    writtenCapoFret,
  });
  const options = {
    originalKey,
    writtenCapoFret,
    playerCapoFret,
    transpose,
    notation,
    instrumentSemitones,
    preferFlats,
    accidentals,
    simplificationDialect,
  };
  const arrangedSheet = arrangeSheet(sourceLines, options);

  if (!storedView) return undefined;
  return {
    ...arrangedSheet,
    sourceLines,
    options,
    playedOrder,
    view,
    updatePart: (changes) =>
      replaceView((currentView) => ({ ...currentView, ...buildPartOverrides(changes, settings) })),
    updateView: (changes) =>
      replaceView((currentView) => {
        const resolvedView = resolveView(currentView, song.rewriteSemitones);
        const fields = typeof changes === 'function' ? changes(resolvedView) : changes;
        // A chosen key that resolves to a shift of 0 would no longer count as chosen, so only a new key replaces it.
        return { ...('transpose' in fields ? resolvedView : currentView), ...fields };
      }),
  };
}
