import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import Pencil from 'lucide-react-native/icons/pencil';

import { renderUi } from '../../test/render-ui.tsx';
import { ActionMenu } from './ActionMenu.tsx';
import { Button } from './Button.tsx';
import { OptionSheet } from './OptionSheet.tsx';
import { StageTheme } from './StageTheme.tsx';
import { DARK_COLORS } from './tokens.ts';

const KEY_OPTIONS = ['G', 'A'].map((key) => ({ value: key, label: key }));

function SongScreen() {
  const [openSheet, setOpenSheet] = useState<'menu' | 'key' | null>(null);
  const [key, setKey] = useState('G');
  const closeSheet = () => setOpenSheet(null);
  return (
    <StageTheme>
      <Button label={`Song in ${key}`} onPress={() => setOpenSheet('menu')} />
      <ActionMenu
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title="Rain Road"
        actions={[{ label: 'Change key', icon: Pencil, onPress: () => setOpenSheet('key') }]}
      />
      <OptionSheet
        isOpen={openSheet === 'key'}
        onClose={closeSheet}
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
