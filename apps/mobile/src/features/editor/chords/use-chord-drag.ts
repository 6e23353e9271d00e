import type { ChordPosition } from '@setlist/chords';
import { useRef, useState, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';

/** A finger that moves sooner scrolls the sheet. */
const HOLD_DURATION_MS = 250;

type CellView = ComponentRef<typeof View>;

/** Makes `view` a target of drags. Returns the function that undoes it, as a ref callback does. */
export type CellRegistrar = (view: CellView | null, position: ChordPosition) => (() => void) | undefined;

interface Drag {
  from: ChordPosition;
  to: ChordPosition;
}

interface ChordDrag {
  gesture: ReturnType<typeof usePanGesture>;
  registerCell: CellRegistrar;
  drag: Drag | undefined;
}

/** Tracks a chord that is held and dragged over the registered cells. */
export function useChordDrag(onDrop: (drag: Drag) => void): ChordDrag {
  const [positionsByView] = useState(() => new Map<CellView, ChordPosition>());
  const [drag, setDrag] = useState<Drag>();
  // Gesture events can arrive faster than renders.
  const dragRef = useRef<Drag>(undefined);

  function findPosition(x: number, y: number): ChordPosition | undefined {
    const hits = [...positionsByView].filter(([view]) => {
      const { left, right, top, bottom } = view.getBoundingClientRect();
      return x >= left && x < right && y >= top && y < bottom;
    });
    // A chord is drawn over the syllables that follow its own.
    return (hits.find(([, { symbolIndex }]) => symbolIndex !== undefined) ?? hits[0])?.[1];
  }

  function updateDrag(nextDrag: Drag | undefined): void {
    dragRef.current = nextDrag;
    setDrag(nextDrag);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: ({ absoluteX, absoluteY }) => {
      const from = findPosition(absoluteX, absoluteY);
      if (from?.symbolIndex !== undefined) updateDrag({ from, to: from });
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      const currentDrag = dragRef.current;
      const to = currentDrag && findPosition(absoluteX, absoluteY);
      if (currentDrag && to && to !== currentDrag.to) updateDrag({ ...currentDrag, to });
    },
    onDeactivate: ({ canceled }) => {
      if (dragRef.current && !canceled) onDrop(dragRef.current);
      updateDrag(undefined);
    },
  });

  const registerCell: CellRegistrar = (view, position) => {
    if (!view) return undefined;
    positionsByView.set(view, position);
    return () => void positionsByView.delete(view);
  };

  return { gesture, registerCell, drag };
}
