import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard, Platform } from 'react-native';

import { cafe, rainRoad, renderLibrary } from '../../../test/render-library.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { pressButton } from '../../../test/user-actions.ts';

// e2e/tablet.spec.ts tests the layout. These tests need the native stack, which a browser does not use.

const TABLET_SIZE = { width: 1180, height: 820, scale: 2, fontScale: 1 };

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

beforeAll(() => Dimensions.set({ window: TABLET_SIZE, screen: TABLET_SIZE }));

test('a deep link opens the song beside the Library', async () => {
  await renderSignedInApp({ initialUrl: `/songs/${rainRoad.id}`, documents: { song: [rainRoad] } });

  expect(await findHeading(rainRoad.title)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Rain Road/, selected: true })).toBeOnTheScreen();
});

test('the detail pane has the focus, so a pedal reaches it', async () => {
  const { services } = await renderSignedInApp({ initialUrl: '/settings/pedal' });
  await screen.findByText('Press your pedal');

  await act(async () => services.hardwareKeys.pressKey('PageDown'));

  expect(screen.queryByText('Press your pedal')).toBeNull();
});

test('a session closes the keyboard of a search in the list pane', async () => {
  await renderLibrary();
  await pressButton(/^G.*Rain Road/);
  await findHeading(rainRoad.title);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton(/^Play/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('one press of the back button clears the selection after two songs', async () => {
    await renderLibrary();
    await pressButton(/^G.*Rain Road/);
    await findHeading(rainRoad.title);
    await pressButton(/^Bb.*Café/);
    await findHeading(cafe.title);

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await findHeading('Choose a song')).toBeOnTheScreen();
  });
}
