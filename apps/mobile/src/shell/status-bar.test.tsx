import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../test/builders.ts';
import { renderSession } from '../../test/render-session.ts';
import { renderSignedInApp } from '../../test/render-signed-in-app.ts';

/** Returns `propName` of the innermost top screen that sets it, which is the value that react-native-screens applies. */
function getScreenTrait(propName: string) {
  return screen.container
    .queryAll(({ type, props }) => type === 'RNSScreen' && props[propName] !== undefined)
    .at(-1)?.props[propName];
}

test('a session hides the status bar', async () => {
  await renderSession();

  expect(getScreenTrait('statusBarHidden')).toBe(true);
});

test("the status bar follows the profile's theme, not the system's", async () => {
  const { server } = await renderSignedInApp();
  await waitFor(() => expect(getScreenTrait('statusBarStyle')).toBe('dark'));

  server.putDocument('profile', buildProfile({ theme: 'dark' }));

  await waitFor(() => expect(getScreenTrait('statusBarStyle')).toBe('light'));
});
