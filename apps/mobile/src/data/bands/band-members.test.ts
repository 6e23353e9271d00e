import { buildMember } from '../../../test/builders.ts';
import { sortMembers } from './band-members.ts';

test('the owner comes first, then the members by name without case or accents', () => {
  const members = [
    buildMember({ displayName: 'Marta' }),
    buildMember({ displayName: 'Zeca', role: 'owner' }),
    buildMember({ displayName: 'érica' }),
  ];

  expect(sortMembers(members).map((member) => member.displayName)).toEqual(['Zeca', 'érica', 'Marta']);
});
