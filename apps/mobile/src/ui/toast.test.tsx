import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderUi } from '../../test/render-ui.tsx';
import { showErrorToast, showToast, showUndoToast, useSuppressToasts } from './toast.ts';

function SessionScreen() {
  useSuppressToasts();
  return null;
}

const ROUTES = { index: () => null, session: SessionScreen };

test('a toast disappears after its timeout', async () => {
  await renderUi(ROUTES);
  await act(() => showToast('Copied'));
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByText('Copied')).toBeNull();
});

test('Undo calls its handler and dismisses the toast', async () => {
  const onUndo = jest.fn();
  const { user } = await renderUi(ROUTES);
  await act(() => showUndoToast('Removed', onUndo));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a message is not shown while toasts are suppressed', async () => {
  await renderUi(ROUTES, { initialUrl: '/session' });

  await act(() => showToast('Copied'));

  expect(screen.queryByText('Copied')).toBeNull();
});

test('an error is deferred until the suppression ends', async () => {
  await renderUi(ROUTES, { initialUrl: '/session' });
  await act(() => showErrorToast('Could not save'));
  expect(screen.queryByRole('alert')).toBeNull();

  await act(() => router.replace('/'));

  expect(screen.getByRole('alert')).toHaveTextContent('Could not save');
});
