import { getShapeKey, type Chord, type ShapeNotes } from '@setlist/chords';
import type { ExportDiagrams } from '@setlist/song-formats/writers';
import { omit } from 'es-toolkit/object/omit';
import { useState, type ComponentProps } from 'react';

import { usePlayChord } from '../../components/click/use-play-chord.ts';
import type { ChordDiagramBottomSheet } from '../../components/diagrams/ChordDiagramBottomSheet.tsx';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';

interface ChordDiagram {
  /** Keeps its identity, as `ChordSheet` expects of `onChordPress`. */
  showChord: (chord: Chord) => void;
  diagramProps: ComponentProps<typeof ChordDiagramBottomSheet>;
}

/** Connects a `ChordDiagramBottomSheet` to the tapped chord and the player's settings. */
export function useChordDiagram(options: ExportDiagrams): ChordDiagram {
  const [chord, setChord] = useState<Chord>();
  const { pickedShapes, updateSettings } = useReadingSettings();
  const playChord = usePlayChord();

  function pickShape(notes: ShapeNotes | undefined): void {
    if (!chord) return;
    const key = getShapeKey(chord, options);
    updateSettings({ pickedShapes: notes ? { ...pickedShapes, [key]: notes } : omit(pickedShapes, [key]) });
  }

  return {
    showChord: setChord,
    diagramProps: {
      ...options,
      chord,
      onPick: pickShape,
      onInstrumentChange: (value) => updateSettings({ instrument: value }),
      onLeftHandedChange: (value) => updateSettings({ isLeftHanded: value }),
      onPlay: playChord,
      onClose: () => setChord(undefined),
    },
  };
}
