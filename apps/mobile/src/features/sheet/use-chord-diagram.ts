import type { Chord, ParsedLine } from '@setlist/chords';
import { useState, type ComponentProps } from 'react';

import { usePlayChord } from '../../components/click/use-play-chord.ts';
import type { ChordDiagramBottomSheet } from '../../components/diagrams/ChordDiagramBottomSheet.tsx';
import { useDialect } from '../../components/diagrams/use-dialect.ts';
import { useReadingSettings } from '../../data/song-views/reading-settings.ts';

interface ChordDiagram {
  /** Keeps its identity, as `ChordSheet` expects of `onChordPress`. */
  showChord: (chord: Chord) => void;
  diagramProps: ComponentProps<typeof ChordDiagramBottomSheet>;
}

/** Connects a `ChordDiagramBottomSheet` to the tapped chord, the player's instrument and the dialect of `sourceLines`. */
export function useChordDiagram(sourceLines: readonly ParsedLine[]): ChordDiagram {
  const [chord, setChord] = useState<Chord>();
  const dialect = useDialect(sourceLines);
  const { instrument, isLeftHanded, updateSettings } = useReadingSettings();
  const playChord = usePlayChord();
  return {
    showChord: setChord,
    diagramProps: {
      chord,
      dialect,
      instrument,
      isLeftHanded,
      onInstrumentChange: (value) => updateSettings({ instrument: value }),
      onLeftHandedChange: (value) => updateSettings({ isLeftHanded: value }),
      onPlay: playChord,
      onClose: () => setChord(undefined),
    },
  };
}
