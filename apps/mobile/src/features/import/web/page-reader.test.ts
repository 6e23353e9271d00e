import { IMPORT_LIMITS, importSongPage } from '@setlist/song-formats';

import { runPageScript } from '../../../../test/run-page-script.ts';
import { createPageReader } from './page-reader.ts';

const pageReader = createPageReader({ createId: () => 'request-1' });

function readPage(html: string, earlierMessages: string[] = []) {
  return pageReader.readHtml({
    injectJavaScript: (script) =>
      [...earlierMessages, runPageScript(script, html)].forEach(pageReader.handleMessage),
  });
}

beforeEach(() => jest.useFakeTimers());

test('a message that does not answer the request is ignored', async () => {
  expect(await readPage('<pre>G D</pre>', ['advertisement loaded'])).toBe('<pre>G D</pre>');
});

test('a page over the size limit is refused instead of truncated', async () => {
  const html = await readPage(`<pre>G D</pre>${' '.repeat(2 * IMPORT_LIMITS.markupBytes)}`);

  expect(html.length).toBe(IMPORT_LIMITS.markupBytes + 1);
  expect(() => importSongPage({ url: 'https://chords.example', html })).toThrow('exceeds the size limit');
});

test('a page that never answers times out', async () => {
  const reading = pageReader.readHtml({ injectJavaScript: () => {} });

  jest.runAllTimers();

  await expect(reading).rejects.toThrow('did not respond');
});
