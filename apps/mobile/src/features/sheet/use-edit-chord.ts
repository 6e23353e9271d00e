import { getShapeShift } from '@setlist/chords';
import { useRouter } from 'expo-router';

import type { ChordLongPressHandler } from '../../components/chord-sheet/row-options.ts';
import type { PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import { getChordEditorHref } from '../../navigation/routes.ts';

/** Returns a function that opens a chord of `sheet` in the editor, in the key that is on screen. */
export function useEditChord(songId: string, { options, accidentals }: PlayerSheet): ChordLongPressHandler {
  const router = useRouter();
  const semitones = getShapeShift(options);
  const useFlats = accidentals === 'flats';
  return (location) => router.navigate(getChordEditorHref(songId, { location, semitones, useFlats }));
}
