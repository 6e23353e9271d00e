import { createHttpLyrics } from './lyrics.ts';

function findLyrics() {
  return createHttpLyrics('https://api.example').findLyrics('token', {
    artist: 'The Lanterns',
    title: 'Rain Road',
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('a lookup times out after 10 seconds', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_, request) => new Promise((_, reject) => request!.signal!.addEventListener('abort', reject)),
    );
  const onRejected = jest.fn();
  findLyrics().catch(onRejected);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test("a Wi-Fi login page's 404 counts as offline, not as a miss", async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('<html>Log in</html>', { status: 404 }));
  jest.useRealTimers();

  await expect(findLyrics()).rejects.toMatchObject({ code: 'offline' });
});
