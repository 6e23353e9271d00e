import { redirectSystemPath } from './redirect-system-path.ts';

test('the link of an incoming share opens the share screen', () => {
  expect(redirectSystemPath({ path: 'chordsheet://expo-sharing' })).toMatch(
    /^\/import\/share\?receivedAt=\d+$/,
  );
});

test('another link is unchanged', () => {
  const path = 'chordsheet://bands/join?code=K7QD4XNP';

  expect(redirectSystemPath({ path })).toBe(path);
});
