import { formatAddress, isWebUrl, resolveAddress } from './web-address.ts';

test.each([
  [' chords.example/rain?key=G ', 'https://chords.example/rain?key=G'],
  ['HTTP://chords.example', 'https://chords.example'],
  ['maré & sol', 'https://duckduckgo.com/?q=mar%C3%A9+%26+sol+chords'],
  ['Mr. Rain', 'https://duckduckgo.com/?q=Mr.+Rain+chords'],
  ['javascript:alert(1)', 'https://duckduckgo.com/?q=javascript%3Aalert%281%29+chords'],
  ['file:///song.txt', 'https://duckduckgo.com/?q=file%3A%2F%2F%2Fsong.txt+chords'],
])('resolves %j to %s', (text, expectedUrl) => {
  expect(resolveAddress(text, 'chords')).toBe(expectedUrl);
});

test.each([
  'intent://open',
  'chordsheet://bands/join',
  'file:///song.txt',
  'data:text/html,https://',
  'tel:1',
])('%s is not a web URL', (url) => {
  expect(isWebUrl(url)).toBe(false);
});

test('the address bar omits user information that imitates a host', () => {
  expect(formatAddress('https://chords.example@other.example/rain/')).toBe('other.example/rain');
});
