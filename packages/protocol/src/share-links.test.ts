import { getLiveShareLink, getShareLinkExpiry } from './share-links.ts';

const shareLink = { token: 'token', createdBy: 'ana', createdAt: Date.parse('2030-01-01T15:00Z') };

test.each([
  { date: null, expected: '2030-01-31T15:00Z' },
  { date: '2029-06-01', expected: '2030-01-31T15:00Z' },
  { date: '2030-01-23', expected: '2030-01-31T15:00Z' },
  { date: '2030-01-24', expected: '2030-02-01T00:00Z' },
  { date: '2030-06-01', expected: '2030-06-09T00:00Z' },
])('a link to a setlist with the date $date expires at $expected', ({ date, expected }) => {
  expect(getShareLinkExpiry(shareLink, date)).toBe(Date.parse(expected));
});

test('a link is live until the millisecond of its expiry', () => {
  const expiry = getShareLinkExpiry(shareLink, null);

  const links = [expiry - 1, expiry].map((time) => getLiveShareLink({ shareLink, date: null }, time));

  expect(links).toEqual([shareLink, null]);
});
