import { pageStore } from './page-store.ts';

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(async () => {
  await pageStore.deleteDirectory('ana');
  await pageStore.deleteDirectory('rui');
});

test('a written page is listed and read back', async () => {
  const directory = pageStore.openDirectory('ana');

  await directory.writeFile('hash1', BYTES);

  expect(await directory.listHashes()).toEqual(['hash1']);
  expect(await directory.readFile('hash1')).toEqual(BYTES);
});

test('a page is stored outside the cache, which the system may empty', async () => {
  expect(await pageStore.openDirectory('ana').getUri('hash1')).toBe(
    'file:///mock/document/pages/ana/hash1.image',
  );
});

test('a page can be written twice', async () => {
  const directory = pageStore.openDirectory('ana');

  await directory.writeFile('hash1', BYTES);
  await directory.writeFile('hash1', BYTES);

  expect(await directory.listHashes()).toEqual(['hash1']);
});

test('deleting a page twice leaves the other pages', async () => {
  const directory = pageStore.openDirectory('ana');
  await directory.writeFile('hash1', BYTES);
  await directory.writeFile('hash2', BYTES);

  await directory.deleteFile('hash1');
  await directory.deleteFile('hash1');

  expect(await directory.listHashes()).toEqual(['hash2']);
});

test('deleting a user’s directory leaves another user’s pages', async () => {
  await pageStore.openDirectory('ana').writeFile('hash1', BYTES);
  await pageStore.openDirectory('rui').writeFile('hash2', BYTES);

  await pageStore.deleteDirectory('ana');

  expect(await pageStore.openDirectory('ana').listHashes()).toEqual([]);
  expect(await pageStore.openDirectory('rui').listHashes()).toEqual(['hash2']);
});
