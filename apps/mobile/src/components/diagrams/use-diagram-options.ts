import { listShapeDefinitions, type ParsedLine } from '@setlist/chords';
import type { ExportDiagrams } from '@setlist/song-formats/writers';

import { useReadingSettings } from '../../data/song-views/reading-settings.ts';
import { useDialect } from './use-dialect.ts';

/** Returns what decides the diagrams of a song's chords for this player, on screen and in print. */
export function useDiagramOptions(sourceLines: readonly ParsedLine[]): ExportDiagrams {
  const { instrument, isLeftHanded, pickedShapes } = useReadingSettings();
  const dialect = useDialect(sourceLines);
  const definitions = listShapeDefinitions(sourceLines);
  return { instrument, isLeftHanded, pickedShapes, dialect, definitions };
}
