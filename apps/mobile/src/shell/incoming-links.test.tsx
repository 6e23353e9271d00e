import { act, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { createFakeServices } from '../../test/fake-services.ts';
import { getNativeModuleMock, writeNativeFile } from '../../test/native-modules.ts';
import { renderSignedInApp } from '../../test/render-signed-in-app.ts';
import { incomingShares } from '../services/files/incoming-shares.ts';

// Replaces the mock of Expo Router's testing library, which subscribes to no link.
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));

const SHARE_URL = 'chordsheet://expo-sharing';
const INVITE_URLS = ['chordsheet://bands/join?code=ABCD2345', 'https://setlist.example/join/ABCD2345'];

const sharingModule = getNativeModuleMock('ExpoSharing');
const urlListeners = new Set<(event: { url: string }) => void>();

jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
  urlListeners.add(listener);
  return { remove: () => urlListeners.delete(listener) };
});

/** Without an `initialUrl`, Expo Router asks expo-linking on iOS and React Native on Android. */
async function launchApp(url: string | null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return renderSignedInApp({ initialUrl: null, services: { ...createFakeServices(), incomingShares } });
}

async function launchInLibrary() {
  const app = await launchApp(null);
  await screen.findByRole('heading', { name: 'Library' });
  return app;
}

function receiveUrl(url: string) {
  return act(async () => {
    for (const listener of [...urlListeners]) listener({ url });
  });
}

function setSharedText(value: string) {
  sharingModule.getSharedPayloads.mockReturnValue([{ shareType: 'text', value }]);
}

test.each(INVITE_URLS)('%s starts the app on the join screen, with its code', async (url) => {
  await launchApp(url);

  expect(await screen.findByDisplayValue('ABCD 2345')).toBeOnTheScreen();
});

test.each(INVITE_URLS)('%s opens the join screen in the running app', async (url) => {
  await launchInLibrary();

  await receiveUrl(url);

  expect(await screen.findByDisplayValue('ABCD 2345')).toBeOnTheScreen();
});

test('a shared file starts the app on its review', async () => {
  const contentUri = writeNativeFile('file:///mock/cache/expo-sharing/1/a.cho', '{title: Last Train}\n[G]Go');
  const payloads = [{ shareType: 'file', originalName: 'a.cho', contentUri }];
  sharingModule.getSharedPayloads.mockReturnValue(payloads);
  sharingModule.getResolvedSharedPayloadsAsync.mockResolvedValue(payloads);

  await launchApp(SHARE_URL);

  expect(await screen.findByRole('checkbox', { name: /Last Train/ })).toBeChecked();
});

test('a second shared text is shown in place of the first', async () => {
  await launchInLibrary();
  setSharedText('[G]First song');
  await receiveUrl(SHARE_URL);
  await screen.findByDisplayValue('[G]First song');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  setSharedText('[D]Second song');
  await receiveUrl(SHARE_URL);

  expect(await screen.findByDisplayValue('[D]Second song')).toBeOnTheScreen();
});
