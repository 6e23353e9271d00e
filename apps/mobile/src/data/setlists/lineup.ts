import { listPeople, type LineupSource, type Performer, type PerformerEdit } from '@setlist/protocol';

export interface PerformerDetail extends Performer {
  /** Null for a member who has left the band or deleted their account. */
  name: string | null;
  colorIndex?: number;
  isGuest: boolean;
}

export function listPerformers(source: LineupSource): PerformerDetail[] {
  const peopleById = new Map(listPeople(source).map((person) => [person.id, person]));
  const memberIds = new Set(source.band?.members.map(({ userId }) => userId));
  return source.lineup.map((performer) => ({
    ...performer,
    name: null,
    ...peopleById.get(performer.id),
    isGuest: performer.guestName !== null && !memberIds.has(performer.id),
  }));
}

/** Returns the performers without former members, whose names are not kept. */
export function listNamedPerformers(source: LineupSource): (PerformerDetail & { name: string })[] {
  return listPerformers(source).flatMap(({ name, ...performer }) => (name ? [{ ...performer, name }] : []));
}

/** Returns the edit that adds `performer` to another lineup, where they have not answered. */
export function buildAdditionEdit({ id, guestName, part }: Omit<Performer, 'attendance'>): PerformerEdit {
  // An absent field leaves a value that a bandmate sets at the same time.
  return { id, isListed: true, ...(guestName !== null && { guestName }), ...(part !== null && { part }) };
}
