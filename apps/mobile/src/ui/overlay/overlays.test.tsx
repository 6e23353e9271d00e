import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { renderUi } from '../../../test/render-ui.tsx';
import { Button } from '../Button.tsx';
import { showErrorToast, showToast, showUndoToast, useSuppressToasts } from '../feedback/toast.ts';
import { StageTheme } from '../StageTheme.tsx';
import { DARK_COLORS } from '../tokens.ts';
import { ActionMenu } from './ActionMenu.tsx';
import { OptionBottomSheet } from './OptionBottomSheet.tsx';
import { useConfirm } from './use-confirm.ts';

describe('BottomSheet', () => {
  const KEY_OPTIONS = ['G', 'A'].map((key) => ({ value: key, label: key }));

  function SongScreen() {
    const [openBottomSheet, setOpenBottomSheet] = useState<'menu' | 'key' | null>(null);
    const [key, setKey] = useState('G');
    const closeBottomSheet = () => setOpenBottomSheet(null);
    return (
      <StageTheme>
        <Button label={`Song in ${key}`} onPress={() => setOpenBottomSheet('menu')} />
        <ActionMenu
          isOpen={openBottomSheet === 'menu'}
          onClose={closeBottomSheet}
          title="Rain Road"
          actions={[{ label: 'Change key', icon: Pencil, onPress: () => setOpenBottomSheet('key') }]}
        />
        <OptionBottomSheet
          isOpen={openBottomSheet === 'key'}
          onClose={closeBottomSheet}
          title="Key"
          options={KEY_OPTIONS}
          value={key}
          onChange={setKey}
        />
      </StageTheme>
    );
  }

  async function openMenu() {
    const { user } = await renderUi({ index: SongScreen });
    await user.press(screen.getByRole('button', { name: 'Song in G' }));
    return user;
  }

  async function sendSystemBackAction() {
    const [overlay] = screen.container.queryAll((element) => Boolean(element.props.onAccessibilityEscape));
    if (Platform.OS === 'android') await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else await fireEvent(overlay, 'accessibilityEscape');
  }

  test('an open sheet hides the screen from screen readers', async () => {
    await openMenu();

    expect(screen.queryByRole('button', { name: 'Song in G' })).toBeNull();
  });

  test('opening a sheet dismisses an earlier toast', async () => {
    const { user } = await renderUi({ index: SongScreen });
    await act(() => showToast('Copied'));

    await user.press(screen.getByRole('button', { name: 'Song in G' }));

    expect(screen.queryByText('Copied')).toBeNull();
  });

  test('opening a sheet keeps an earlier Undo button', async () => {
    const { user } = await renderUi({ index: SongScreen });
    await act(() => showUndoToast('Removed', jest.fn()));

    await user.press(screen.getByRole('button', { name: 'Song in G' }));

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('an incoming link closes the sheet', async () => {
    await openMenu();
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

    await act(() => handleUrl({ url: 'chordsheet://bands/join' }));

    expect(screen.getByRole('button', { name: 'Song in G' })).toBeOnTheScreen();
  });

  test('the close button unmounts the sheet after its exit animation', async () => {
    const user = await openMenu();

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await act(() => jest.advanceTimersByTime(1000));

    expect(screen.queryByText('Rain Road', { includeHiddenElements: true })).toBeNull();
  });

  test('the back action of the system closes the sheet', async () => {
    await openMenu();

    await sendSystemBackAction();

    expect(screen.getByRole('button', { name: 'Song in G' })).toBeVisible();
  });

  test('a sheet can reopen during its exit animation', async () => {
    const user = await openMenu();

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await user.press(screen.getByRole('button', { name: 'Song in G' }));
    await act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByRole('heading', { name: 'Rain Road' })).toBeVisible();
  });

  test('a sheet opened from a menu stays open after the menu has closed', async () => {
    const user = await openMenu();

    await user.press(screen.getByRole('button', { name: 'Change key' }));
    await act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByRole('radio', { name: 'G' })).toBeChecked();
  });

  test('choosing an option applies it and closes the sheet', async () => {
    const user = await openMenu();
    await user.press(screen.getByRole('button', { name: 'Change key' }));

    await user.press(screen.getByRole('radio', { name: 'A' }));

    expect(screen.getByRole('button', { name: 'Song in A' })).toBeVisible();
  });

  test('a sheet opened under the stage theme is dark in a light app', async () => {
    await openMenu();

    expect(screen.getByRole('heading', { name: 'Rain Road' })).toHaveStyle({ color: DARK_COLORS.text });
  });
});

describe('useConfirm', () => {
  async function openDialog(requiredText?: string) {
    const onAnswer = jest.fn();
    function BandScreen() {
      const confirmAction = useConfirm();
      const options = { title: 'Delete the band?', confirmLabel: 'Delete', requiredText };
      return <Button label="Delete band" onPress={() => confirmAction(options).then(onAnswer)} />;
    }
    const { user } = await renderUi({ index: BandScreen });
    await user.press(screen.getByRole('button', { name: 'Delete band' }));
    return { user, onAnswer };
  }

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('pressing %s resolves to %s', async (name, expected) => {
    const { user, onAnswer } = await openDialog();

    await user.press(screen.getByRole('button', { name }));

    expect(onAnswer).toHaveBeenCalledWith(expected);
  });

  test('the confirm button is disabled while the required text is incomplete', async () => {
    const { user } = await openDialog('North');

    await user.type(screen.getByLabelText('Type “North” to confirm'), 'Nort');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('the required text matches despite letter case, smart quotes and a trailing space', async () => {
    const { user } = await openDialog("Ana's Trio");

    await user.type(screen.getByLabelText(/to confirm/), 'ana’s trio ');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });
});

describe('toast', () => {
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

  test('a repeated error is shown once', async () => {
    await renderUi(ROUTES);

    await act(() => showErrorToast('Could not save'));
    await act(() => showErrorToast('Could not save'));

    expect(screen.getAllByRole('alert')).toHaveLength(1);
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
});
