import type { Band, Performer, PerformerEdit } from '@setlist/protocol';

/** What the names of a setlist's people are read from. */
export interface LineupSource {
  band: Pick<Band, 'members'> | null;
  lineup: readonly Performer[];
}

export interface Person {
  /** A member's user id, or a guest's id in the lineup. */
  id: string;
  name: string;
  /** The index of the avatar's color. A member's is the one that `getMemberMark` gives. */
  colorIndex: number;
}

export interface PerformerDetail extends Performer {
  /** Null for a member who has left the band or deleted their account. */
  name: string | null;
  colorIndex?: number;
  isGuest: boolean;
}

/** Returns the band's members, then the lineup's guests. */
export function listPeople({ band, lineup }: LineupSource): Person[] {
  const members = (band?.members ?? []).map(({ userId, displayName }) => ({ id: userId, name: displayName }));
  const guests = lineup.flatMap(({ id, guestName }) =>
    guestName === null || members.some((member) => member.id === id) ? [] : [{ id, name: guestName }],
  );
  return [...members, ...guests].map((person, colorIndex) => ({ ...person, colorIndex }));
}

export function findPerson(source: LineupSource, personId: string | null | undefined): Person | undefined {
  return listPeople(source).find(({ id }) => id === personId);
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
