import { strFromU8 } from 'fflate';

import { getNativeModuleMock, writeNativeFile } from '../../../test/native-modules.ts';
import { incomingShares } from './incoming-shares.ts';

const nativeModule = getNativeModuleMock('ExpoSharing');

function setPayloads(payloads: object[]) {
  nativeModule.getSharedPayloads.mockReturnValue(payloads);
  nativeModule.getResolvedSharedPayloadsAsync.mockResolvedValue(payloads);
}

function buildFilePayload(originalName: string, uri: string) {
  return { shareType: 'file', originalName, contentUri: writeNativeFile(uri, `content of ${originalName}`) };
}

async function takeFiles() {
  const share = await incomingShares.takeShare();
  return share?.kind === 'files' ? share.files : [];
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.clearSharedPayloads.mockImplementation(() => setPayloads([]));
});

test('without a payload there is no share', async () => {
  setPayloads([]);

  expect(await incomingShares.takeShare()).toBeNull();
});

test('text and a link are joined, and the link is not fetched', async () => {
  setPayloads([
    { shareType: 'text', value: 'Rain Road' },
    { shareType: 'url', value: 'https://chords.example/rain-road' },
  ]);

  expect(await incomingShares.takeShare()).toEqual({
    kind: 'text',
    text: 'Rain Road\nhttps://chords.example/rain-road',
  });
  expect(nativeModule.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('text is taken only once', async () => {
  setPayloads([{ shareType: 'text', value: 'G D' }]);

  await incomingShares.takeShare();

  expect(await incomingShares.takeShare()).toBeNull();
});

test.each([
  ['iOS', 'file:///mock/group/expo-sharing/1/Can%C3%A7%C3%A3o%20%5B2%5D.txt'],
  ['Android', 'file:/mock/cache/expo-sharing/2/Canção%20%5B2%5D.txt'],
])('a file with a URI as %s writes it can be read', async (_platform, uri) => {
  setPayloads([buildFilePayload('Canção [2].txt', uri)]);

  const [file] = await takeFiles();

  expect(file.fileName).toBe('Canção [2].txt');
  expect(strFromU8(await file.readBytes())).toBe('content of Canção [2].txt');
});

test('taking files does not clear them, which would delete them unread', async () => {
  setPayloads([buildFilePayload('a.pdf', 'file:///mock/cache/expo-sharing/3/a.pdf')]);

  await takeFiles();

  expect(nativeModule.clearSharedPayloads).not.toHaveBeenCalled();
});

test('a caption and a link beside a file are left out', async () => {
  setPayloads([
    { shareType: 'text', value: 'For Sunday', contentUri: null },
    { shareType: 'url', value: 'https://chords.example/a.pdf', contentUri: 'https://chords.example/a.pdf' },
    buildFilePayload('a.pdf', 'file:///mock/cache/expo-sharing/4/a.pdf'),
  ]);

  expect(await takeFiles()).toMatchObject([{ fileName: 'a.pdf' }]);
});
