import { IMPORT_LIMITS } from '@setlist/song-formats';

import { decodeBase64 } from './base64.ts';
import { CHUNK_BYTES, IDLE_TIMEOUT_MS, createPageClient } from './page-client.ts';
import { REQUEST_TIMEOUT_MS } from './page-connection.ts';
import { START_REQUEST_ID, type PageFailureCode, type PageRequest } from './page-protocol.ts';

type Answer = { result: unknown } | { code: PageFailureCode } | 'none';

const FILE = { fileName: 'rain.pdf', bytes: new Uint8Array([1, 2, 3]) };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Returns a client whose page gives the `answers` to each type of request, and else opens one page. */
function createClient(answers: Partial<Record<PageRequest['type'] | 'start', Answer>> = {}) {
  const client = createPageClient(async () => '<html>');
  const requests: PageRequest[] = [];
  client.subscribe(() => {
    const connection = client.getInstance()?.connection;
    function sendAnswer(requestId: number, answer: Answer = { result: 1 }) {
      if (answer === 'none') return;
      connection?.receiveMessage(
        JSON.stringify({ type: 'code' in answer ? 'failure' : 'result', requestId, ...answer }),
      );
    }
    connection?.attachView({
      sendRequest(requestId, request) {
        requests.push(request);
        sendAnswer(requestId, answers[request.type]);
      },
    });
    sendAnswer(START_REQUEST_ID, answers.start);
  });
  const controller = new AbortController();
  return {
    ...client,
    answers,
    requests,
    controller,
    openFile: (file = FILE) => client.openDocument(file, controller.signal),
  };
}

test('a file arrives whole, in chunks', async () => {
  const { openFile, requests } = createClient();
  const bytes = new Uint8Array(CHUNK_BYTES + 300).map((_, index) => index);

  await openFile({ ...FILE, bytes });

  const chunks = requests.flatMap((request) => (request.type === 'writeChunk' ? request : []));
  expect(chunks.map((chunk) => chunk.offset)).toEqual([0, CHUNK_BYTES]);
  expect(chunks.flatMap((chunk) => [...decodeBase64(chunk.base64)]).join()).toBe(bytes.join());
});

test('a chunk waits for the answer to the one before', async () => {
  const { openFile, requests } = createClient({ writeChunk: 'none' });

  void openFile({ ...FILE, bytes: new Uint8Array(2 * CHUNK_BYTES) });
  await jest.advanceTimersByTimeAsync(1);

  expect(requests).toHaveLength(1);
});

test.each([
  ['pdfLocked', { open: { code: 'pdfLocked' } }],
  ['damaged', { open: { code: 'damaged' } }],
  ['pdfReaderOutdated', { start: { code: 'pdfReaderOutdated' } }],
  ['tooManyPages', { open: { result: IMPORT_LIMITS.pdfPages + 1 } }],
] as const)('opening fails with %s', async (code, answers) => {
  await expect(createClient(answers).openFile()).rejects.toMatchObject({ code, fileName: 'rain.pdf' });
});

test('an oversized file is refused without starting the page', async () => {
  const { openFile, getInstance } = createClient();
  const bytes = { length: IMPORT_LIMITS.pdfBytes + 1 } as typeof FILE.bytes;

  await expect(openFile({ ...FILE, bytes })).rejects.toMatchObject({ code: 'tooLarge' });
  expect(getInstance()).toBeUndefined();
});

test.each(['start', 'open'] as const)(
  'no answer to %s fails that file, and the next gets a new page',
  async (type) => {
    const { openFile, answers } = createClient({ [type]: 'none' });

    const failure = openFile().catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    answers[type] = undefined;

    expect(await failure).toMatchObject({ code: 'pdfReaderNotResponding' });
    expect(await openFile()).toMatchObject({ pageCount: 1 });
  },
);

test('the end of the page fails a pending request at once', async () => {
  const { openFile, getInstance } = createClient({ readPage: 'none' });
  const reading = (await openFile()).readPage(0);

  getInstance()!.connection.end('its process ended');

  await expect(reading).rejects.toMatchObject({ code: 'pdfReaderNotResponding' });
});

test('an abort rejects at once, and removes the busy page', async () => {
  const { openFile, controller, getInstance } = createClient({ open: 'none' });
  const opening = openFile();
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();

  await expect(opening).rejects.toMatchObject({ name: 'AbortError' });
  expect(getInstance()).toBeUndefined();
});

test('files that follow each other share one page', async () => {
  const { openFile, getInstance } = createClient();
  (await openFile()).close();
  const instance = getInstance();

  await openFile();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(getInstance()).toBe(instance);
});

test('an idle page is removed', async () => {
  const { openFile, getInstance } = createClient();
  (await openFile()).close();

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(getInstance()).toBeUndefined();
});

test('a rendered page is decoded to bytes', async () => {
  const { openFile } = createClient({ renderPage: { result: { base64: '/9j/', width: 2, height: 3 } } });

  const image = await (await openFile()).renderPage(0, { width: 2 });

  expect(image).toEqual({ bytes: new Uint8Array([0xff, 0xd8, 0xff]), width: 2, height: 3 });
});
