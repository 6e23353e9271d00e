import { getHostName } from './song-details.ts';

test.each([
  'https://www.example.com/watch?v=1',
  'http://example.com?user=a@b.example',
  'https://video.example@example.com/song',
  'https://example.com\\@video.example',
])('the host of %s is example.com', (url) => {
  expect(getHostName(url)).toBe('example.com');
});
