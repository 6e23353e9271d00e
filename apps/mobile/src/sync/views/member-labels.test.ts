import { labelMembers } from './member-labels.ts';

test('a name that an earlier member has is numbered', () => {
  const members = [
    { userId: 'c', displayName: 'ana', joinedAt: 3 },
    { userId: 'b', displayName: 'Bruno', joinedAt: 2 },
    { userId: 'a', displayName: 'Ana', joinedAt: 1 },
  ];

  expect(labelMembers(members).map(({ displayName }) => displayName)).toEqual(['Ana', 'Bruno', 'ana (2)']);
});
