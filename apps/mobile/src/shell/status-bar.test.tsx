import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildProfile, buildSong } from '../../test/builders.ts';
import { renderSession } from '../../test/render-session.ts';
import { renderSignedInApp } from '../../test/render-signed-in-app.ts';
import { buildSessionHref } from '../navigation/session-route.ts';

/** Returns `propName` of the root stack's screen, the only one that iOS asks on both a phone and a tablet. */
function getScreenTrait(propName: string) {
  const [rootScreen] = screen.container.queryAll(({ type }) => type === 'RNSScreen');
  return rootScreen.props[propName];
}

test('a session hides the status bar', async () => {
  await renderSession();

  expect(getScreenTrait('statusBarHidden')).toBe(true);
});

test('the status bar is hidden when a session opens, and shown again when it closes', async () => {
  const song = buildSong();
  await renderSignedInApp({ documents: { song: [song] } });
  await screen.findByRole('heading', { name: 'Library' });

  await act(() => router.navigate(buildSessionHref({ kind: 'song', id: song.id })));
  await waitFor(() => expect(getScreenTrait('statusBarHidden')).toBe(true));

  await act(() => router.back());
  await waitFor(() => expect(getScreenTrait('statusBarHidden')).toBe(false));
});

test("the status bar follows the profile's theme, not the system's", async () => {
  const { server } = await renderSignedInApp();
  await waitFor(() => expect(getScreenTrait('statusBarStyle')).toBe('dark'));

  server.putDocument('profile', buildProfile({ theme: 'dark' }));

  await waitFor(() => expect(getScreenTrait('statusBarStyle')).toBe('light'));
});
