import appConfiguration from '../../../../app.json';
import { buildInviteLink, findInviteCode } from './invite-link.ts';

test('an invite link uses the scheme of the app', () => {
  expect(buildInviteLink('K7QD4XNP')).toBe(`${appConfiguration.expo.scheme}://bands/join?code=K7QD4XNP`);
});

test.each([
  'K7QD4XNP',
  ' k7qd-4xnp\n',
  'The code is K7QD 4XNP.',
  buildInviteLink('K7QD4XNP'),
  `Join HARD RUSH with the invite code K7QD 4XNP, or open ${buildInviteLink('K7QD4XNP')}`,
])('the code is found in %j', (text) => {
  expect(findInviteCode(text)).toBe('K7QD4XNP');
});

test.each(['', 'K7QD', 'See you at the rehearsal'])('%j has no code', (text) => {
  expect(findInviteCode(text)).toBeUndefined();
});
