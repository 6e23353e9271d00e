import { randomUUID } from 'node:crypto';

import { buildLineupMutations, createGuestIdLookup } from './import-lineup.ts';

const bia = { name: 'Bia', part: 'Vocals', attendance: 'pending' } as const;

function importLineup(lineup, items = []) {
  const getGuestId = createGuestIdLookup({ createId: randomUUID });
  const setlist = { name: 'Sunday', kind: 'service', date: null, notes: null, lineup, items } as const;
  return { getGuestId, mutations: buildLineupMutations('setlist', setlist, getGuestId) };
}

test('a performer becomes a guest with their part and answer', () => {
  const { mutations, getGuestId } = importLineup([{ ...bia, attendance: 'declined' }]);

  expect(mutations).toMatchObject([
    { edits: [{ id: getGuestId('Bia'), guestName: 'Bia', part: 'Vocals' }] },
    { performerId: getGuestId('Bia'), attendance: 'declined' },
  ]);
});

test('two performers of one name stay two', () => {
  const { mutations, getGuestId } = importLineup([bia, bia]);

  expect(mutations).toMatchObject([{ edits: [{ id: getGuestId('Bia', 0) }, { id: getGuestId('Bia', 1) }] }]);
});

test('a singer who is not in the lineup is added, so that their name is kept', () => {
  const { mutations } = importLineup(
    [bia],
    [
      { kind: 'song', singerName: 'Sam' },
      { kind: 'song', singerName: 'Bia' },
    ],
  );

  expect(mutations).toMatchObject([{ edits: [{ guestName: 'Bia' }, { guestName: 'Sam' }] }]);
});
