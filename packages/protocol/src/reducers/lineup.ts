import type { Performer, PerformerEdit } from '../entities.ts';
import type { Mutation } from '../mutations.ts';

export function createPerformer(id: string): Performer {
  return { id, guestName: null, part: null, attendance: 'pending' };
}

function applyPerformerEdit(lineup: Performer[], { id, isListed, ...fields }: PerformerEdit): Performer[] {
  if (isListed === false) return lineup.filter((performer) => performer.id !== id);
  const isAdded = isListed && !lineup.some((performer) => performer.id === id);
  return (isAdded ? [...lineup, createPerformer(id)] : lineup).map((performer) => {
    if (performer.id !== id) return performer;
    const { guestName = performer.guestName, part = performer.part } = fields;
    return { ...performer, guestName, part };
  });
}

export function reduceLineup(lineup: Performer[], mutation: Mutation): Performer[] {
  switch (mutation.name) {
    case 'updateLineup':
      return mutation.edits.reduce(applyPerformerEdit, lineup);
    case 'setAttendance':
      return lineup.map((performer) =>
        performer.id === mutation.performerId ? { ...performer, attendance: mutation.attendance } : performer,
      );
    default:
      return lineup;
  }
}
