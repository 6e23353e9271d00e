import { buildInviteLink } from '@setlist/protocol';

import appConfiguration from '../../../../app.json';
import { findInviteCode, redirectInviteLink } from './invite-link.ts';

const APP_LINK = buildInviteLink('K7QD4XNP');
const WEB_LINK = buildInviteLink('K7QD4XNP', 'https://setlist.example');

test('without a public URL, an invite link uses the scheme of the app', () => {
  expect(APP_LINK).toBe(`${appConfiguration.expo.scheme}://bands/join?code=K7QD4XNP`);
});

test.each([
  'K7QD4XNP',
  ' k7qd-4xnp\n',
  'The code is K7QD 4XNP.',
  APP_LINK,
  WEB_LINK,
  'https://setlist.example/join/k7qd%204xnp/?lang=pt',
  `Join HARD RUSH with the invite code K7QD 4XNP, or open ${APP_LINK}`,
  `Join HARD RUSH with the invite code K7QD 4XNP, or open ${WEB_LINK}.`,
])('the code is found in %j', (text) => {
  expect(findInviteCode(text)).toBe('K7QD4XNP');
});

test.each(['', 'K7QD', 'See you at the rehearsal', 'https://setlist.example/join/%E0%A4%A'])(
  '%j has no code',
  (text) => {
    expect(findInviteCode(text)).toBeUndefined();
  },
);

test.each([
  [WEB_LINK, '/bands/join?code=K7QD4XNP'],
  ['https://setlist.example/join/k7qd-4xnp?fbclid=1#top', '/bands/join?code=k7qd-4xnp'],
  ['https://setlist.example/join/K7QD%204XNP', '/bands/join?code=K7QD%204XNP'],
])('the incoming link %s opens %s', (url, expectedHref) => {
  expect(redirectInviteLink(url)).toBe(expectedHref);
});

test.each([APP_LINK, 'https://setlist.example/s/K7QD4XNP', `chordsheet://import/web?address=${WEB_LINK}`])(
  'the incoming link %s is not redirected',
  (url) => {
    expect(redirectInviteLink(url)).toBeUndefined();
  },
);
