import type { Band, Performer } from './entities.ts';

/** What the names of a setlist's people are read from. */
export interface LineupSource {
  band: Pick<Band, 'members'> | null;
  lineup: readonly Performer[];
}

export interface Person {
  /** A member's user id, or a guest's id in the lineup. */
  id: string;
  name: string;
  /** The index of the avatar's color. A member's is the one that the app's `getMemberMark` gives. */
  colorIndex: number;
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
