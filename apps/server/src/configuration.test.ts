import { readPublicUrl } from './configuration.ts';

test.each([
  [undefined, undefined],
  ['', undefined],
  ['https://Setlist.example/', 'https://setlist.example'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
])('PUBLIC_URL %j is read as %j', (value, expected) => {
  expect(readPublicUrl({ PUBLIC_URL: value })).toBe(expected);
});

test.each([
  'setlist.example',
  'ftp://setlist.example',
  'https://setlist.example/app',
  'https://setlist.example/?a=1',
  'https://user:password@setlist.example',
])('PUBLIC_URL %j is refused', (value) => {
  expect(() => readPublicUrl({ PUBLIC_URL: value })).toThrow('PUBLIC_URL: must');
});
