import type { OrderedSheet } from '@setlist/chords';
import { LIMITS } from '@setlist/protocol';

export interface OrderState {
  names: readonly string[];
  selectedIndex: number | undefined;
}

export type OrderEdit =
  | { type: 'toggleSelection'; index: number }
  | { type: 'add'; name: string }
  | { type: 'move'; step: 1 | -1 }
  | { type: 'repeat' | 'remove' }
  | { type: 'replace'; names: readonly string[] };

/** Returns the order that `sheet` is played in, with one name for each repeat. */
export function listPlayedNames({ playedSections }: OrderedSheet): string[] {
  return playedSections
    .flatMap(({ section, repeatCount }) => Array.from({ length: repeatCount }, () => section.name))
    .slice(0, LIMITS.sectionsPerOrder);
}

/** Inserts `name` after the selection, which moves to it, or else at the end. */
function addName(state: OrderState, name: string): OrderState {
  const { names, selectedIndex } = state;
  if (names.length >= LIMITS.sectionsPerOrder) return state;
  if (selectedIndex === undefined) return { names: [...names, name], selectedIndex };
  const index = selectedIndex + 1;
  return { names: [...names.slice(0, index), name, ...names.slice(index)], selectedIndex: index };
}

export function applyOrderEdit(state: OrderState, edit: OrderEdit): OrderState {
  const { names, selectedIndex } = state;
  if (edit.type === 'add') return addName(state, edit.name);
  if (edit.type === 'replace') return { names: edit.names, selectedIndex: undefined };
  if (edit.type === 'toggleSelection')
    return { names, selectedIndex: edit.index === selectedIndex ? undefined : edit.index };

  const selectedName = selectedIndex === undefined ? undefined : names[selectedIndex];
  if (selectedIndex === undefined || selectedName === undefined) return state;
  if (edit.type === 'repeat') return addName(state, selectedName);
  const otherNames = names.filter((_, index) => index !== selectedIndex);
  if (edit.type !== 'move') return { names: otherNames, selectedIndex: undefined };
  const index = Math.min(Math.max(selectedIndex + edit.step, 0), otherNames.length);
  return {
    names: [...otherNames.slice(0, index), selectedName, ...otherNames.slice(index)],
    selectedIndex: index,
  };
}
