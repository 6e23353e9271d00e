import type { SetlistItemDetail } from '../../../../data/setlists/setlist-items.ts';

export interface DragState {
  isDragging: boolean;
  /** The shown items from the start of a drag until its move is stored. */
  snapshot: SetlistItemDetail[] | null;
  /** A row was dropped at another index, and the list has not reported the reorder. */
  isReorderPending: boolean;
  /** Part of each row's key, so that an increment remounts the rows. */
  remountCount: number;
}

export type DragEvent =
  | { type: 'started'; items: SetlistItemDetail[] }
  | { type: 'dropped'; fromIndex: number; toIndex: number }
  | { type: 'reordered'; fromIndex: number; toIndex: number }
  /** The move is stored and the drop animation has ended. */
  | { type: 'settled' };

export const IDLE_DRAG: DragState = {
  isDragging: false,
  snapshot: null,
  isReorderPending: false,
  remountCount: 0,
};

function moveElement<Element>(elements: Element[], fromIndex: number, toIndex: number): Element[] {
  const movedElements = [...elements];
  movedElements.splice(toIndex, 0, ...movedElements.splice(fromIndex, 1));
  return movedElements;
}

export function reduceDrag(state: DragState, event: DragEvent): DragState {
  switch (event.type) {
    case 'started':
      return { ...state, isDragging: true, snapshot: state.snapshot ?? event.items };
    case 'dropped':
      return { ...state, isDragging: false, isReorderPending: event.fromIndex !== event.toIndex };
    case 'reordered':
      return {
        ...state,
        isReorderPending: false,
        snapshot: state.snapshot && moveElement(state.snapshot, event.fromIndex, event.toIndex),
      };
    case 'settled':
      // The list reports no reorder for a row that is released exactly on its slot, and its cells then keep their
      // translations until they remount.
      return {
        ...state,
        isReorderPending: false,
        snapshot: state.isDragging ? state.snapshot : null,
        remountCount: state.remountCount + (state.isReorderPending ? 1 : 0),
      };
  }
}
