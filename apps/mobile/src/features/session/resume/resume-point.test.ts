import { parseLocalValue } from '../../../database/local-values.ts';
import { RESUME_POINT } from './resume-point.ts';

const ID = '00000000-0000-4000-8000-000000000001';
const LEADER_ROLE = { kind: 'leader', lease: { id: ID, replacedId: null } };

test.each([
  [{ kind: 'alone' }, { kind: 'solo' }],
  [{ kind: 'follower' }, { kind: 'follower' }],
  [LEADER_ROLE, LEADER_ROLE],
])('a resume point of version 1 with the role %j opens', (role, expectedRole) => {
  const point = {
    source: { kind: 'setlist', id: ID },
    position: { itemId: ID, songId: ID, semitones: 2 },
    role,
    itemTitle: 'Rain Road',
    savedAt: 1,
  };

  expect(parseLocalValue(RESUME_POINT, JSON.stringify(point))).toEqual({ ...point, role: expectedRole });
});
